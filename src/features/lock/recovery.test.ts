import {requestSignInCode} from '@/api/auth';
import {createApiClient} from '@/api/createApiClient';
import {findAccount} from '@/database/accountRepository';
import {getLockSettings} from '@/database/lockSettingsRepository';
import {AccountMismatchError} from '@/features/account/errors';
import {storeSession} from '@/features/account/session';

import {openTestNotebook} from '../../../test/openTestNotebook';
import {enableLock} from './lockSettings';
import {disableLockWithCode} from './recovery';

const LINKED_EMAIL = 'owner@example.org';

afterEach(() => jest.restoreAllMocks());

async function createLockedPhone() {
  const {services, notebook, database} = await openTestNotebook();
  const {auth, baseUrl} = services.api;
  const api = createApiClient({
    baseUrl,
    getToken: jest.fn(),
    onUnauthorized: jest.fn(),
  });
  const dependencies = {...services, api, notebook, database};
  const session = auth.createSession(LINKED_EMAIL);
  await storeSession(dependencies, {...session, email: LINKED_EMAIL});
  await enableLock(dependencies, '1234');
  return {
    auth,
    dependencies,
    session,
    isLockEnabled: async () => (await getLockSettings(database)).enabled,
    async recoverWithEmail(email: string) {
      await requestSignInCode(api, {email});
      await disableLockWithCode(
        dependencies,
        email,
        auth.codesByEmail.get(email)!,
      );
    },
  };
}

it('disables the lock with a code for the linked account', async () => {
  const phone = await createLockedPhone();

  await phone.recoverWithEmail(LINKED_EMAIL);

  expect(await phone.isLockEnabled()).toBe(false);
});

it('keeps the lock after an invalid code, although the session is valid', async () => {
  const phone = await createLockedPhone();

  await expect(
    disableLockWithCode(phone.dependencies, LINKED_EMAIL, '000000'),
  ).rejects.toMatchObject({code: 'invalid_code'});

  expect(await phone.isLockEnabled()).toBe(true);
});

it('keeps the lock after a valid code for another address', async () => {
  const phone = await createLockedPhone();

  await expect(phone.recoverWithEmail('other@example.org')).rejects.toThrow(
    AccountMismatchError,
  );

  expect(await phone.isLockEnabled()).toBe(true);
});

it('changes nothing for an account that was recreated under the linked address', async () => {
  const {auth, dependencies, session, ...phone} = await createLockedPhone();
  auth.userIdsByEmail.delete(LINKED_EMAIL);

  await expect(phone.recoverWithEmail(LINKED_EMAIL)).rejects.toThrow(
    AccountMismatchError,
  );

  expect(await phone.isLockEnabled()).toBe(true);
  expect(await findAccount(dependencies.database)).toMatchObject({
    userId: session.userId,
  });
  expect(dependencies.secureStorage.items.get('sessionToken')).toBe(
    session.token,
  );
});

it('disables the lock while secure storage fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const phone = await createLockedPhone();
  phone.dependencies.secureStorage.isReadFailing = true;
  phone.dependencies.secureStorage.isWriteFailing = true;

  await phone.recoverWithEmail(LINKED_EMAIL);

  expect(await phone.isLockEnabled()).toBe(false);
});
