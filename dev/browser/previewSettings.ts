import type {AppLifecycleState} from '@/services/AppLifecycleService';

import type {FakeBillingState} from '../FakeBilling';
import {DEV_SERVER_PORT} from '../devServer';

export type OperationMode = 'normal' | 'slow' | 'failing';

export type LocationMode =
  'notAsked' | 'granted' | 'denied' | 'servicesDisabled' | 'slow' | 'timeout';

/** The simulated state of the phone. The dev panel and Playwright both set it. */
export interface PreviewSettings extends FakeBillingState {
  apiBaseUrl: string;
  isOffline: boolean;
  hasMapsKey: boolean;
  isStorageFull: boolean;
  /** The first location request changes `notAsked` to `granted`. */
  location: LocationMode;
  camera: 'available' | 'denied' | 'unavailable';
  lifecycleState: AppLifecycleState;
  /** Added to wall time and to monotonic time. */
  clockOffsetMs: number;
  biometricKind: 'none' | 'faceId' | 'touchId' | 'fingerprint';
  isBiometricRecognized: boolean;
  /** With null, the app reads the browser's clipboard. */
  clipboardText: string | null;
  /** The URL schemes of the installed map apps. */
  installedMapSchemes: string[];
  hasSystemMapChooser: boolean;
  isLinkFailing: boolean;
  databaseOpen: OperationMode;
  databaseReads: OperationMode;
  databaseWrites: OperationMode;
  /** `databaseReads` and `databaseWrites` apply to SQL that matches this regular expression. */
  faultSqlPattern: string;
  imageProcessing: OperationMode;
  secureStorageReads: OperationMode;
  archiving: OperationMode;
  fileTransfers: OperationMode;
  billingRequests: OperationMode;
  /** A slow operation takes this long, or until its mode changes. */
  slowDelayMs: number;
  /** Written by the app's external link service. */
  lastOpenedUrl: string | null;
  /** Written by the app's share service. */
  lastSharedText: string | null;
}

export type SettingsGetter = () => PreviewSettings;

export const DEFAULT_SETTINGS: PreviewSettings = {
  apiBaseUrl: `http://localhost:${DEV_SERVER_PORT}`,
  isOffline: false,
  hasMapsKey: true,
  isStorageFull: false,
  location: 'notAsked',
  camera: 'available',
  lifecycleState: 'active',
  clockOffsetMs: 0,
  biometricKind: 'none',
  isBiometricRecognized: true,
  clipboardText: null,
  billingOutcome: 'success',
  purchaseToken: null,
  installedMapSchemes: ['maps', 'comgooglemaps', 'waze'],
  hasSystemMapChooser: false,
  isLinkFailing: false,
  databaseOpen: 'normal',
  databaseReads: 'normal',
  databaseWrites: 'normal',
  faultSqlPattern: '\\b(map_books|markers)\\b',
  imageProcessing: 'normal',
  secureStorageReads: 'normal',
  archiving: 'normal',
  fileTransfers: 'normal',
  billingRequests: 'normal',
  slowDelayMs: 3000,
  lastOpenedUrl: null,
  lastSharedText: null,
};
