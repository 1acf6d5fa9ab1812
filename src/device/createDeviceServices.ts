import {SafeAreaProvider} from 'react-native-safe-area-context';

import type {Services} from '@/services/Services';

import {createClipboardService} from './clipboard';
import {createClockService} from './clock';
import {readConfiguration} from './configuration';
import {createConnectivityService} from './connectivity';
import {createDatabaseService} from './database';
import {createExternalLinkService} from './externalLinks';
import {createFileService} from './files';
import {createImagePickerService} from './imagePicker';
import {createImageResizerService} from './imageResizer';
import {createLocationService} from './location';
import {GoogleMapCanvas} from './map/GoogleMapCanvas';
import {GooglePanorama} from './panorama/GooglePanorama';
import {createSecureStorageService} from './secureStorage';
import {createSplashScreenService} from './splashScreen';

/** Configures native modules and subscribes to them, so call it once. */
export function createDeviceServices(): Services {
  const files = createFileService();
  return {
    clipboard: createClipboardService(),
    clock: createClockService(),
    configuration: readConfiguration(),
    connectivity: createConnectivityService(),
    database: createDatabaseService(),
    externalLinks: createExternalLinkService(),
    files,
    imagePicker: createImagePickerService(files),
    imageResizer: createImageResizerService(),
    location: createLocationService(),
    secureStorage: createSecureStorageService(),
    splashScreen: createSplashScreenService(),
    MapCanvas: GoogleMapCanvas,
    Panorama: GooglePanorama,
    SafeAreaProvider,
  };
}
