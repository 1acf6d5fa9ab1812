import type {
  LocationPermission,
  LocationResult,
  LocationService,
} from '@/services/LocationService';

export interface FakeLocation extends LocationService {
  permission: LocationPermission;
  /** The result of `getCurrentLocation`, which also decides the permission. */
  result: LocationResult;
}

export function createFakeLocation(): FakeLocation {
  const location: FakeLocation = {
    permission: 'undetermined',
    result: {
      status: 'found',
      coordinate: {latitude: 41.8827, longitude: -87.6233},
      accuracyMeters: 10,
    },
    getPermission: async () => location.permission,
    getCurrentLocation: jest.fn(async () => {
      location.permission =
        location.result.status === 'denied' ? 'denied' : 'granted';
      return location.result;
    }),
  };
  return location;
}
