import Geolocation, {
  type GeolocationError,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  PERMISSIONS,
  type Permission,
  RESULTS,
  checkMultiple,
  requestMultiple,
} from 'react-native-permissions';

import type {LocationResult, LocationService} from '@/services/LocationService';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 10_000;

const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PERMISSIONS.ANDROID;

export function createLocationService(): LocationService {
  const permissions: Permission[] =
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
      : [ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION];
  // On Android a check gives the same status before a request and after a denial.
  let wasRequestDenied = false;

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  return {
    async getPermission() {
      const statuses = Object.values(await checkMultiple(permissions));
      if (statuses.includes(RESULTS.GRANTED)) {
        return 'granted';
      }
      return wasRequestDenied || statuses.includes(RESULTS.BLOCKED)
        ? 'denied'
        : 'undetermined';
    },

    async getCurrentLocation() {
      // With a coarse-only grant, each request would ask for precise location again.
      const checkedStatuses = await checkMultiple(permissions);
      const statuses = Object.values(checkedStatuses).includes(RESULTS.GRANTED)
        ? checkedStatuses
        : await requestMultiple(permissions);
      wasRequestDenied = !Object.values(statuses).includes(RESULTS.GRANTED);
      if (wasRequestDenied) {
        return {status: 'denied'};
      }
      return Platform.OS === 'ios'
        ? requestPosition({enableHighAccuracy: true})
        : requestAndroidPosition(
            statuses[ACCESS_FINE_LOCATION] === RESULTS.GRANTED,
          );
    },
  };
}

/**
 * On Android high accuracy means GPS only, which fails with a coarse-only grant
 * and times out indoors. Low accuracy uses the network provider.
 */
async function requestAndroidPosition(
  hasFinePermission: boolean,
): Promise<LocationResult> {
  if (hasFinePermission) {
    const result = await requestPosition({enableHighAccuracy: true});
    if (result.status !== 'timeout') {
      return result;
    }
  }
  return requestPosition({enableHighAccuracy: false});
}

function requestPosition(options: {
  enableHighAccuracy: boolean;
}): Promise<LocationResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({coords: {latitude, longitude, accuracy}}) =>
        resolve({
          status: 'found',
          coordinate: {latitude, longitude},
          accuracyMeters: accuracy,
        }),
      error => resolve(parsePositionError(error)),
      {
        ...options,
        timeout: POSITION_TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    );
  });
}

function parsePositionError(error: GeolocationError): LocationResult {
  if (error.code === error.PERMISSION_DENIED) {
    return {status: 'denied'};
  }
  // On iOS POSITION_UNAVAILABLE means no fix; disabled services appear as a denial.
  if (error.code === error.POSITION_UNAVAILABLE && Platform.OS === 'android') {
    return {status: 'servicesDisabled'};
  }
  return {status: 'timeout'};
}
