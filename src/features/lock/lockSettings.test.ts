import {getLockSettings} from '@/database/lockSettingsRepository';

import {openTestNotebook} from '../../../test/openTestNotebook';
import {failDatabaseStatements} from '../../../test/seed';
import {
  deleteOrphanedSecureItems,
  disableLock,
  enableBiometrics,
  enableLock,
} from './lockSettings';

afterEach(() => jest.restoreAllMocks());

async function createDependencies() {
  const {services, database} = await openTestNotebook();
  services.biometrics.enrolledKind = 'faceId';
  return {services, dependencies: {...services, database}};
}

it('leaves the lock disabled when the record cannot be written', async () => {
  const {dependencies} = await createDependencies();
  dependencies.secureStorage.isWriteFailing = true;

  await expect(enableLock(dependencies, '1234')).rejects.toThrow();

  expect(await getLockSettings(dependencies.database)).toMatchObject({
    enabled: false,
  });
});

it('deletes the record and the biometric item with the lock', async () => {
  const {dependencies} = await createDependencies();
  await enableLock(dependencies, '1234');
  await enableBiometrics(dependencies, 'Prompt');

  await disableLock(dependencies);

  expect(dependencies.secureStorage.items.size).toBe(0);
  expect(dependencies.biometrics.isEnabled).toBe(false);
});

it('deletes the secure items of an earlier installation', async () => {
  const {dependencies} = await createDependencies();
  dependencies.secureStorage.items
    .set('passcode', 'stale')
    .set('sessionToken', 'stale');
  dependencies.biometrics.isEnabled = true;

  await deleteOrphanedSecureItems(dependencies);

  expect(dependencies.secureStorage.items.size).toBe(0);
  expect(dependencies.biometrics.isEnabled).toBe(false);
});

it.each([/FROM lock_settings/, /FROM account/])(
  'deletes no secure item when the query %s fails',
  async pattern => {
    jest.spyOn(console, 'warn').mockImplementation();
    const {services, dependencies} = await createDependencies();
    services.secureStorage.items
      .set('passcode', 'record')
      .set('sessionToken', 'token');
    failDatabaseStatements(services, pattern);

    await deleteOrphanedSecureItems(dependencies);

    expect(services.secureStorage.items.size).toBe(2);
  },
);
