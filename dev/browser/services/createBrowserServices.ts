import type {Services} from '@/services/Services';

import {FakePanorama} from '../../FakePanorama';
import {BrowserMapCanvas} from '../map/BrowserMapCanvas';
import type {SettingsGetter} from '../previewSettings';
import {subscribeToSettings, updateSettings} from '../settingsStore';
import {createBrowserDatabaseService} from './BrowserDatabaseService';
import {createBrowserDocumentService} from './BrowserDocumentService';
import {createBrowserFileService} from './BrowserFileService';
import {createBrowserFileTransferService} from './BrowserFileTransferService';
import {createBrowserImagePickerService} from './BrowserImagePickerService';
import {createBrowserImageResizerService} from './BrowserImageResizerService';
import {createBrowserZipService} from './BrowserZipService';
import {createFakeAppLifecycleService} from './FakeAppLifecycleService';
import {createFakeBillingService} from './FakeBillingService';
import {createFakeBiometricsService} from './FakeBiometricsService';
import {createFakeExternalLinkService} from './FakeExternalLinkService';
import {createFakeLocationService} from './FakeLocationService';
import {FakeSafeAreaProvider} from './FakeSafeAreaProvider';
import {createFakeSecureStorageService} from './FakeSecureStorageService';
import {startDownload} from './fileDialogs';
import {createPreviewConfiguration} from './previewConfiguration';

export function createBrowserServices(getSettings: SettingsGetter): Services {
  const files = createBrowserFileService(getSettings);
  return {
    appLifecycle: createFakeAppLifecycleService(),
    billing: createFakeBillingService(getSettings),
    biometrics: createFakeBiometricsService(getSettings),
    clipboard: {
      copyText: text => navigator.clipboard.writeText(text).catch(console.warn),
      readText: async () =>
        getSettings().clipboardText ?? navigator.clipboard.readText(),
    },
    clock: {
      getCurrentDate: () => new Date(Date.now() + getSettings().clockOffsetMs),
      getMonotonicTimeMs: () => performance.now() + getSettings().clockOffsetMs,
    },
    configuration: createPreviewConfiguration(getSettings()),
    connectivity: {
      isOnline: () => !getSettings().isOffline,
      subscribe: subscribeToSettings,
    },
    database: createBrowserDatabaseService(getSettings),
    documents: createBrowserDocumentService(),
    externalLinks: createFakeExternalLinkService(getSettings),
    files,
    fileTransfer: createBrowserFileTransferService(getSettings),
    imagePicker: createBrowserImagePickerService(getSettings),
    imageResizer: createBrowserImageResizerService(getSettings),
    location: createFakeLocationService(getSettings),
    secureStorage: createFakeSecureStorageService(getSettings),
    share: {
      shareFile: startDownload,
      shareText: async text => updateSettings({lastSharedText: text}),
    },
    splashScreen: {hideSplashScreen: () => Promise.resolve()},
    zip: createBrowserZipService(getSettings, files),
    MapCanvas: BrowserMapCanvas,
    Panorama: FakePanorama,
    SafeAreaProvider: FakeSafeAreaProvider,
  };
}
