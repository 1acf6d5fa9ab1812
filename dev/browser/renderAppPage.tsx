import type {Root} from 'react-dom/client';

import {PreviewApp} from './PreviewApp';

import './appPage.css';

import {countPendingOperations} from './pendingOperations';
import {DATA_SETS, type DataSet} from './previewControls';
import {deleteImageFiles, replaceData} from './previewData';
import {receiveDocument} from './services/BrowserDocumentService';
import {runInBackground} from './services/FakeAppLifecycleService';
import {clearSecureStorage} from './services/FakeSecureStorageService';
import {getSettings, updateSettings} from './settingsStore';

/** Applies `?data=DATA_SET&settings=JSON` once: a reload does not repeat it. */
async function applyQueryParameters(root: Root): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  history.replaceState(null, '', location.pathname);

  updateSettings(JSON.parse(parameters.get('settings') ?? '{}'));
  const dataSet = DATA_SETS.find(name => name === parameters.get('data'));
  if (dataSet !== undefined) {
    root.render(<p className="preview-status">Preparing the preview…</p>);
    await replaceData(dataSet);
  }
}

function restartWithData(dataSet: DataSet): void {
  history.replaceState(null, '', `?data=${dataSet}`);
  location.reload();
}

export async function renderAppPage(root: Root): Promise<void> {
  const fontLoads = Array.from(document.fonts, font => font.load());
  await Promise.all([applyQueryParameters(root), ...fontLoads]);

  root.render(<PreviewApp />);
  window.previewControls = {
    getSettings,
    updateSettings,
    restartWithData,
    deleteImageFiles,
    clearSecureStorage,
    runInBackground,
    receiveDocument,
    countPendingOperations,
  };
}
