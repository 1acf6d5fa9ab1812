import {verifySignInCode} from '@/api/auth';
import {findAccount} from '@/database/accountRepository';
import {AccountMismatchError} from '@/features/account/errors';
import {
  type SessionDependencies,
  revokeTokenInBackground,
  storeSession,
} from '@/features/account/session';

import {type LockDependencies, disableLock} from './lockSettings';

/** Disables the lock if `code` signs in to the account that is linked to this phone. */
export async function disableLockWithCode(
  dependencies: LockDependencies & SessionDependencies,
  email: string,
  code: string,
): Promise<void> {
  const {api, database} = dependencies;
  const linkedAccount = await findAccount(database);
  const {token, userId} = await verifySignInCode(api, {email, code});
  // The address is not enough: after an account is deleted, it signs in to a new one.
  if (userId !== linkedAccount?.userId) {
    revokeTokenInBackground(api, token);
    throw new AccountMismatchError(
      'The verified userId differs from the linked userId',
    );
  }
  await disableLock(dependencies);
  // Recovery is also the remedy for broken secure storage, so it cannot depend on a write there.
  await storeSession(dependencies, {userId, email, token}).catch(error =>
    console.warn('Failed to store the session after recovery', error),
  );
}
