import type {Coordinate} from '@/models/coordinate';

export type LocationPermission = 'undetermined' | 'granted' | 'denied';

export type LocationResult =
  | {status: 'found'; coordinate: Coordinate; accuracyMeters: number}
  | {status: 'denied'}
  | {status: 'servicesDisabled'}
  | {status: 'timeout'};

export interface LocationService {
  /** Never shows a prompt. */
  getPermission(): Promise<LocationPermission>;
  /** Requests the permission if necessary, then a fresh position. */
  getCurrentLocation(): Promise<LocationResult>;
}
