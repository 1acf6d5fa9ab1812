import type {DataSet} from '../previewControls';
import {DEFAULT_SETTINGS} from '../previewSettings';
import {chooseFiles} from '../services/fileDialogs';
import {updateSettings, useSettings} from '../settingsStore';
import {FaultControls} from './FaultControls';
import {LockControls} from './LockControls';
import {MapAppSwitches, SettingSelect, SettingSwitch} from './SettingControls';

import './devPanel.css';

const BILLING_LABELS = {
  success: 'Succeeds',
  cancel: 'Cancelled',
  pending: 'Pending',
  error: 'Fails',
  unavailable: 'Unavailable',
};
const CAMERA_LABELS = {
  available: 'Allowed',
  denied: 'Denied',
  unavailable: 'No camera',
};
const LOCATION_LABELS = {
  notAsked: 'Not asked',
  granted: 'In Chicago',
  denied: 'Denied',
  servicesDisabled: 'Services off',
  slow: 'Slow',
  timeout: 'Timeout',
};

interface DevPanelProps {
  getAppWindow: () => Partial<Window> | null | undefined;
}

export function DevPanel({getAppWindow}: DevPanelProps) {
  const {lastOpenedUrl, lastSharedText} = useSettings();

  const getControls = () => getAppWindow()?.previewControls;
  const restartApp = () => getAppWindow()?.location?.reload();
  const restartWithData = (dataSet: DataSet) =>
    getControls()?.restartWithData(dataSet);
  const deleteImageFiles = () =>
    getControls()?.deleteImageFiles().then(restartApp);

  async function openDocumentInApp() {
    const [file] = await chooseFiles();
    if (file) {
      await getControls()?.receiveDocument(file);
    }
  }

  return (
    <aside className="panel" aria-label="Dev panel">
      <h1>Pinfolio preview</h1>
      <p>
        Hold or right-click the map to add a marker. Streets cover central
        Chicago. Use one tab at a time.
      </p>

      <h2>Data</h2>
      <div className="buttons">
        <button className="primary" onClick={() => restartWithData('everyday')}>
          Load sample data
        </button>
        <button onClick={() => restartWithData('extremes')}>
          Load extremes
        </button>
        <button onClick={deleteImageFiles}>Delete photo files</button>
        <button onClick={() => restartWithData('empty')}>
          Erase everything
        </button>
        <button onClick={openDocumentInApp}>Open with Pinfolio</button>
        <button onClick={() => updateSettings({purchaseToken: null})}>
          Erase purchase
        </button>
        <button onClick={restartApp}>Restart app</button>
        <button onClick={() => updateSettings(DEFAULT_SETTINGS)}>
          Reset switches
        </button>
      </div>

      <h2>Phone</h2>
      <SettingSwitch name="isOffline" label="Offline" />
      <SettingSelect
        name="location"
        label="Location"
        optionLabels={LOCATION_LABELS}
      />
      <SettingSelect
        name="camera"
        label="Camera"
        optionLabels={CAMERA_LABELS}
      />
      <SettingSelect
        name="billingOutcome"
        label="Purchase"
        optionLabels={BILLING_LABELS}
      />
      <SettingSwitch name="hasMapsKey" label="Maps key" />

      <details>
        <summary>Installed map apps</summary>
        <MapAppSwitches />
        <SettingSwitch
          name="hasSystemMapChooser"
          label="Android's app chooser"
        />
      </details>

      <LockControls
        onRunInBackground={durationMs =>
          getControls()?.runInBackground(durationMs)
        }
      />
      <FaultControls />

      <h2>Last opened URL</h2>
      <output>{lastOpenedUrl ?? 'None yet'}</output>
      <h2>Last shared text</h2>
      <output>{lastSharedText ?? 'Nothing yet'}</output>
    </aside>
  );
}
