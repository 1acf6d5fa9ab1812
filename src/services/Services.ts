import type {ComponentType, PropsWithChildren} from 'react';

import type {AppLifecycleService} from './AppLifecycleService';
import type {BillingService} from './BillingService';
import type {BiometricsService} from './BiometricsService';
import type {ClipboardService} from './ClipboardService';
import type {ClockService} from './ClockService';
import type {Configuration} from './Configuration';
import type {ConnectivityService} from './ConnectivityService';
import type {DatabaseService} from './DatabaseService';
import type {DocumentService} from './DocumentService';
import type {ExternalLinkService} from './ExternalLinkService';
import type {FileService} from './FileService';
import type {FileTransferService} from './FileTransferService';
import type {ImagePickerService} from './ImagePickerService';
import type {ImageResizerService} from './ImageResizerService';
import type {LocationService} from './LocationService';
import type {MapCanvasProps} from './MapCanvas';
import type {PanoramaProps} from './Panorama';
import type {SecureStorageService} from './SecureStorageService';
import type {ShareService} from './ShareService';
import type {SplashScreenService} from './SplashScreenService';
import type {ZipService} from './ZipService';

/** Every capability of the phone that the app uses. An entry point supplies it. */
export interface Services {
  appLifecycle: AppLifecycleService;
  billing: BillingService;
  biometrics: BiometricsService;
  clipboard: ClipboardService;
  clock: ClockService;
  configuration: Configuration;
  connectivity: ConnectivityService;
  database: DatabaseService;
  documents: DocumentService;
  externalLinks: ExternalLinkService;
  files: FileService;
  fileTransfer: FileTransferService;
  imagePicker: ImagePickerService;
  imageResizer: ImageResizerService;
  location: LocationService;
  secureStorage: SecureStorageService;
  share: ShareService;
  splashScreen: SplashScreenService;
  zip: ZipService;
  MapCanvas: ComponentType<MapCanvasProps>;
  Panorama: ComponentType<PanoramaProps>;
  /** Provides the insets and frame contexts of react-native-safe-area-context. */
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}
