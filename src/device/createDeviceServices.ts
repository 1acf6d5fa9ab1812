import {SafeAreaProvider} from 'react-native-safe-area-context';

import type {Services} from '@/services/Services';

import {createAppLifecycleService} from './appLifecycle';
import {createBillingService} from './billing';
import {createBiometricsService} from './biometrics';
import {createClipboardService} from './clipboard';
import {createClockService} from './clock';
import {readConfiguration} from './configuration';
import {createConnectivityService} from './connectivity';
import {createDatabaseService} from './database';
import {createDocumentService} from './documents';
import {createExternalLinkService} from './externalLinks';
import {createFileTransferService} from './fileTransfer';
import {createFileService} from './files';
import {createImagePickerService} from './imagePicker';
import {createImageResizerService} from './imageResizer';
import {createLocationService} from './location';
import {GoogleMapCanvas} from './map/GoogleMapCanvas';
import {GooglePanorama} from './panorama/GooglePanorama';
import {createSecureStorageService} from './secureStorage';
import {createShareService} from './share';
import {createSplashScreenService} from './splashScreen';
import {createZipService} from './zip';

/** Configures native modules and subscribes to them, so call it once. */
export function createDeviceServices(): Services {
  const files = createFileService();
  return {
    appLifecycle: createAppLifecycleService(),
    billing: createBillingService(),
    biometrics: createBiometricsService(),
    clipboard: createClipboardService(),
    clock: createClockService(),
    configuration: readConfiguration(),
    connectivity: createConnectivityService(),
    database: createDatabaseService(),
    documents: createDocumentService(files),
    externalLinks: createExternalLinkService(),
    files,
    fileTransfer: createFileTransferService(),
    imagePicker: createImagePickerService(files),
    imageResizer: createImageResizerService(),
    location: createLocationService(),
    secureStorage: createSecureStorageService(),
    share: createShareService(),
    splashScreen: createSplashScreenService(),
    zip: createZipService(),
    MapCanvas: GoogleMapCanvas,
    Panorama: GooglePanorama,
    SafeAreaProvider,
  };
}
