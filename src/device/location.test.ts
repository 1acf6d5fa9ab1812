import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  PERMISSIONS,
  type Permission,
  type PermissionStatus,
  checkMultiple,
  requestMultiple,
} from 'react-native-permissions';

import {createLocationService} from './location';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const ERROR_CODES = {PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3};
const POSITION = {coords: {latitude: 41.88, longitude: -87.63, accuracy: 12}};
const FOUND_RESULT = {
  status: 'found',
  coordinate: {latitude: 41.88, longitude: -87.63},
  accuracyMeters: 12,
};

type PositionOutcome = keyof typeof ERROR_CODES | 'SUCCESS';

function mockPermissions(
  statuses: Partial<Record<Permission, PermissionStatus>>,
) {
  const response = statuses as Record<Permission, PermissionStatus>;
  jest.mocked(checkMultiple).mockResolvedValue(response);
  jest.mocked(requestMultiple).mockResolvedValue(response);
}

function createIosService(status: PermissionStatus) {
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockPermissions({[PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]: status});
  return createLocationService();
}

function createAndroidService(
  statuses: Record<'coarse' | 'fine', PermissionStatus>,
) {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockPermissions({
    [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: statuses.coarse,
    [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: statuses.fine,
  });
  return createLocationService();
}

function mockPosition(
  outcomes: Record<'highAccuracy' | 'lowAccuracy', PositionOutcome>,
) {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation((onSuccess, onError, options) => {
      const outcome = options?.enableHighAccuracy
        ? outcomes.highAccuracy
        : outcomes.lowAccuracy;
      if (outcome === 'SUCCESS') {
        onSuccess(POSITION as GeolocationResponse);
      } else {
        onError?.({
          ...ERROR_CODES,
          code: ERROR_CODES[outcome],
          message: outcome,
        });
      }
    });
}

beforeEach(() => {
  jest.resetAllMocks();
});

describe('getPermission', () => {
  it.each([
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['granted', 'granted'],
  ] as const)('maps the iOS status %s to %s', async (status, expected) => {
    await expect(createIosService(status).getPermission()).resolves.toBe(
      expected,
    );
  });

  it('shows no prompt', async () => {
    await createIosService('denied').getPermission();

    expect(requestMultiple).not.toHaveBeenCalled();
  });

  it('accepts a coarse-only grant on Android', async () => {
    const location = createAndroidService({coarse: 'granted', fine: 'denied'});

    await expect(location.getPermission()).resolves.toBe('granted');
  });

  it('reports a denial on Android after a denied request', async () => {
    const location = createAndroidService({coarse: 'denied', fine: 'denied'});

    await location.getCurrentLocation();

    await expect(location.getPermission()).resolves.toBe('denied');
  });
});

describe('getCurrentLocation', () => {
  it('requests no position when the permission is denied', async () => {
    const location = createIosService('blocked');

    await expect(location.getCurrentLocation()).resolves.toEqual({
      status: 'denied',
    });
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  it('requests the permission when none is granted', async () => {
    await createIosService('denied').getCurrentLocation();

    expect(requestMultiple).toHaveBeenCalledWith([
      PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
    ]);
  });

  it('requests no permission after a coarse-only grant on Android', async () => {
    const location = createAndroidService({coarse: 'granted', fine: 'denied'});
    mockPosition({highAccuracy: 'SUCCESS', lowAccuracy: 'SUCCESS'});

    await location.getCurrentLocation();

    expect(requestMultiple).not.toHaveBeenCalled();
  });

  it('limits the timeout and the age of a cached position', async () => {
    mockPosition({highAccuracy: 'SUCCESS', lowAccuracy: 'SUCCESS'});

    await createIosService('granted').getCurrentLocation();

    expect(Geolocation.getCurrentPosition).toHaveBeenCalledWith(
      expect.any(Function),
      expect.any(Function),
      {enableHighAccuracy: true, timeout: 10_000, maximumAge: 10_000},
    );
  });

  it.each([
    ['SUCCESS', FOUND_RESULT],
    ['PERMISSION_DENIED', {status: 'denied'}],
    ['POSITION_UNAVAILABLE', {status: 'timeout'}],
    ['TIMEOUT', {status: 'timeout'}],
  ] as const)('maps %s on iOS to %j', async (outcome, expected) => {
    const location = createIosService('granted');
    mockPosition({highAccuracy: outcome, lowAccuracy: outcome});

    await expect(location.getCurrentLocation()).resolves.toEqual(expected);
  });

  it('reports disabled location services on Android', async () => {
    const location = createAndroidService({coarse: 'granted', fine: 'granted'});
    mockPosition({
      highAccuracy: 'POSITION_UNAVAILABLE',
      lowAccuracy: 'POSITION_UNAVAILABLE',
    });

    await expect(location.getCurrentLocation()).resolves.toEqual({
      status: 'servicesDisabled',
    });
  });

  it('uses the network provider with a coarse-only grant on Android', async () => {
    const location = createAndroidService({coarse: 'granted', fine: 'denied'});
    mockPosition({
      highAccuracy: 'POSITION_UNAVAILABLE',
      lowAccuracy: 'SUCCESS',
    });

    await expect(location.getCurrentLocation()).resolves.toEqual(FOUND_RESULT);
  });

  it('uses the network provider after a GPS timeout on Android', async () => {
    const location = createAndroidService({coarse: 'granted', fine: 'granted'});
    mockPosition({highAccuracy: 'TIMEOUT', lowAccuracy: 'SUCCESS'});

    await expect(location.getCurrentLocation()).resolves.toEqual(FOUND_RESULT);
  });
});
