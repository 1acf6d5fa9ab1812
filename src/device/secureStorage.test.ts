import {NativeModules} from 'react-native';

import {createSecureStorageService} from './secureStorage';

jest.mock('react-native-keychain', () =>
  require('../../test/fakes/nativeModules').loadWithNativeMock(
    'react-native-keychain',
    'RNKeychainManager',
    [
      'getGenericPasswordForOptions',
      'resetGenericPasswordForOptions',
      'setGenericPasswordForOptions',
    ],
  ),
);

const keychain = NativeModules.RNKeychainManager;
const secureStorage = createSecureStorageService();

beforeEach(() => {
  const itemsByService = new Map();
  keychain.setGenericPasswordForOptions.mockImplementation(
    async ({service}, _username, password) =>
      itemsByService.set(service, {password}),
  );
  keychain.getGenericPasswordForOptions.mockImplementation(
    async ({service}) => itemsByService.get(service) ?? false,
  );
  keychain.resetGenericPasswordForOptions.mockImplementation(
    async ({service}) => itemsByService.delete(service),
  );
});

it('reads null for a deleted item', async () => {
  await secureStorage.writeItem('sessionToken', 'token');

  await secureStorage.deleteItem('sessionToken');

  expect(await secureStorage.readItem('sessionToken')).toBeNull();
});

it('stores each item separately', async () => {
  await secureStorage.writeItem('passcode', 'hash');
  await secureStorage.writeItem('sessionToken', 'token');

  expect(await secureStorage.readItem('passcode')).toBe('hash');
});

it('rejects when an item cannot be read', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValue(
    new Error('Decryption failed'),
  );

  await expect(secureStorage.readItem('passcode')).rejects.toThrow(
    'Decryption failed',
  );
});

it.each([
  ['passcode', 'AccessibleWhenUnlocked'],
  ['sessionToken', 'AccessibleAfterFirstUnlockThisDeviceOnly'],
] as const)('stores %s as %s, with no prompt', async (name, accessible) => {
  await secureStorage.writeItem(name, 'value');

  expect(keychain.setGenericPasswordForOptions).toHaveBeenLastCalledWith(
    expect.objectContaining({accessible, storage: 'KeystoreAESGCM_NoAuth'}),
    name,
    'value',
  );
});
