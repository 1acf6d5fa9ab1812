import type {Services} from '@/services/Services';

import {FakePanorama} from '../../FakePanorama';
import {BrowserMapCanvas} from '../map/BrowserMapCanvas';
import type {SettingsGetter} from '../previewSettings';
import {subscribeToSettings} from '../settingsStore';
import {createBrowserDatabaseService} from './BrowserDatabaseService';
import {createBrowserFileService} from './BrowserFileService';
import {createBrowserImagePickerService} from './BrowserImagePickerService';
import {createBrowserImageResizerService} from './BrowserImageResizerService';
import {createFakeExternalLinkService} from './FakeExternalLinkService';
import {createFakeLocationService} from './FakeLocationService';
import {FakeSafeAreaProvider} from './FakeSafeAreaProvider';
import {createFakeSecureStorageService} from './FakeSecureStorageService';
import {createPreviewConfiguration} from './previewConfiguration';

export function createBrowserServices(getSettings: SettingsGetter): Services {
  return {
    clipboard: {
      copyText: text => navigator.clipboard.writeText(text).catch(console.warn),
    },
    clock: {
      getCurrentDate: () => new Date(),
      getMonotonicTimeMs: () => performance.now(),
    },
    configuration: createPreviewConfiguration(getSettings()),
    connectivity: {
      isOnline: () => !getSettings().isOffline,
      subscribe: subscribeToSettings,
    },
    database: createBrowserDatabaseService(getSettings),
    externalLinks: createFakeExternalLinkService(getSettings),
    files: createBrowserFileService(getSettings),
    imagePicker: createBrowserImagePickerService(getSettings),
    imageResizer: createBrowserImageResizerService(getSettings),
    location: createFakeLocationService(getSettings),
    secureStorage: createFakeSecureStorageService(getSettings),
    splashScreen: {hideSplashScreen: () => Promise.resolve()},
    MapCanvas: BrowserMapCanvas,
    Panorama: FakePanorama,
    SafeAreaProvider: FakeSafeAreaProvider,
  };
}
