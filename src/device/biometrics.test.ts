import {NativeModules, Platform} from 'react-native';

import {createBiometricsService} from './biometrics';

jest.mock('react-native-keychain', () =>
  require('../../test/fakes/nativeModules').loadWithNativeMock(
    'react-native-keychain',
    'RNKeychainManager',
    [
      'getSupportedBiometryType',
      'getGenericPasswordForOptions',
      'resetGenericPasswordForOptions',
      'setGenericPasswordForOptions',
    ],
  ),
);

const {
  getSupportedBiometryType,
  getGenericPasswordForOptions: readItem,
  resetGenericPasswordForOptions: deleteItem,
  setGenericPasswordForOptions: writeItem,
} = NativeModules.RNKeychainManager;
const biometrics = createBiometricsService();
const CANCEL_ERROR = {code: 'E_AUTH_CANCELED'};

beforeEach(() => {
  let item: {password: string} | false = false;
  readItem.mockReset().mockImplementation(async () => item);
  deleteItem.mockImplementation(async () => (item = false));
  writeItem.mockImplementation(
    async (_options, _username, password) => (item = {password}),
  );
  jest.replaceProperty(Platform, 'OS', 'ios');
});

it.each([
  ['FaceID', 'faceId'],
  ['Fingerprint', 'fingerprint'],
  [null, null],
])('reports biometry type %s as %s', async (biometryType, expected) => {
  getSupportedBiometryType.mockResolvedValue(biometryType);

  expect(await biometrics.getEnrolledKind()).toBe(expected);
});

it('authenticates after it is enabled', async () => {
  await biometrics.enable('Confirm');

  expect(await biometrics.authenticate('Unlock')).toBe(true);
});

it('does not authenticate after it is disabled', async () => {
  await biometrics.enable('Confirm');
  await biometrics.disable();

  expect(await biometrics.authenticate('Unlock')).toBe(false);
});

it('does not authenticate when the prompt is cancelled', async () => {
  await biometrics.enable('Confirm');
  readItem.mockRejectedValueOnce(CANCEL_ERROR);

  expect(await biometrics.authenticate('Unlock')).toBe(false);
});

it('writes the sentinel to storage that requires biometrics', async () => {
  await biometrics.enable('Confirm');

  expect(writeItem.mock.lastCall[0]).toMatchObject({
    accessControl: 'BiometryCurrentSet',
    storage: 'KeystoreAESGCM',
  });
});

it.each([
  {os: 'ios', promptingCall: readItem},
  {os: 'android', promptingCall: writeItem},
] as const)(
  'stays disabled on $os when the first prompt is cancelled',
  async ({os, promptingCall}) => {
    jest.replaceProperty(Platform, 'OS', os);
    promptingCall.mockRejectedValueOnce(CANCEL_ERROR);

    expect(await biometrics.enable('Confirm')).toBe(false);
    expect(await biometrics.authenticate('Unlock')).toBe(false);
  },
);

it('does not prompt a second time when enabled on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await biometrics.enable('Confirm');

  expect(readItem).not.toHaveBeenCalled();
});
