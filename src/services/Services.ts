import type {ComponentType, PropsWithChildren} from 'react';

import type {ClipboardService} from './ClipboardService';
import type {ClockService} from './ClockService';
import type {Configuration} from './Configuration';
import type {ConnectivityService} from './ConnectivityService';
import type {DatabaseService} from './DatabaseService';
import type {ExternalLinkService} from './ExternalLinkService';
import type {FileService} from './FileService';
import type {ImagePickerService} from './ImagePickerService';
import type {ImageResizerService} from './ImageResizerService';
import type {LocationService} from './LocationService';
import type {MapCanvasProps} from './MapCanvas';
import type {PanoramaProps} from './Panorama';
import type {SecureStorageService} from './SecureStorageService';
import type {SplashScreenService} from './SplashScreenService';

/** Every capability of the phone that the app uses. An entry point supplies it. */
export interface Services {
  clipboard: ClipboardService;
  clock: ClockService;
  configuration: Configuration;
  connectivity: ConnectivityService;
  database: DatabaseService;
  externalLinks: ExternalLinkService;
  files: FileService;
  imagePicker: ImagePickerService;
  imageResizer: ImageResizerService;
  location: LocationService;
  secureStorage: SecureStorageService;
  splashScreen: SplashScreenService;
  MapCanvas: ComponentType<MapCanvasProps>;
  Panorama: ComponentType<PanoramaProps>;
  /** Provides the insets and frame contexts of react-native-safe-area-context. */
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}
