import {deleteServerAccount, revokeToken, verifySignInCode} from '@/api/auth';
import type {ApiClient} from '@/api/createApiClient';
import {
  deleteAccountRow,
  findAccount,
  saveAccountRow,
} from '@/database/accountRepository';
import type {Notebook} from '@/features/notebook/notebook';
import type {Account, Session} from '@/models/account';
import type {SecureStorageService} from '@/services/SecureStorageService';

export interface SessionDependencies {
  api: ApiClient;
  notebook: Notebook;
  secureStorage: SecureStorageService;
}

type SessionStorage = Omit<SessionDependencies, 'api'>;

/** A token without an account row is never used. An earlier installation or a failed deletion can leave one. */
export async function readSessionToken({
  notebook,
  secureStorage,
}: SessionStorage): Promise<string | null> {
  const account = await findAccount(notebook.database);
  return account && secureStorage.readItem('sessionToken');
}

export async function readSession({
  notebook,
  secureStorage,
}: SessionStorage): Promise<Session> {
  const account = await findAccount(notebook.database);
  if (account === null) {
    return {status: 'signedOut', account};
  }
  // Signing in again replaces a token that cannot be read.
  const token = await secureStorage.readItem('sessionToken').catch(() => null);
  return {status: token === null ? 'expired' : 'signedIn', account};
}

export async function signIn(
  dependencies: SessionDependencies,
  email: string,
  code: string,
): Promise<Account> {
  const {token, userId} = await verifySignInCode(dependencies.api, {
    email,
    code,
  });
  return storeSession(dependencies, {userId, email, token});
}

/** Links the account to this phone, in place of any other. */
export async function storeSession(
  {notebook, secureStorage}: SessionStorage,
  {userId, email, token}: {userId: string; email: string; token: string},
): Promise<Account> {
  const account = {userId, email, signedInAt: notebook.getTimestamp()};
  // In this order, an interruption never pairs one account with another's token.
  await secureStorage.deleteItem('sessionToken');
  await notebook.database.runTransaction(transaction =>
    saveAccountRow(transaction, account),
  );
  await secureStorage.writeItem('sessionToken', token);
  return account;
}

/** Works offline. The phone then no longer holds the token, which expires on the server. */
export async function signOut(
  dependencies: SessionDependencies,
): Promise<void> {
  const token = await readSessionToken(dependencies).catch(() => null);
  await unlinkAccount(dependencies);
  if (token !== null) {
    revokeTokenInBackground(dependencies.api, token);
  }
}

export function revokeTokenInBackground(api: ApiClient, token: string): void {
  revokeToken(api, token).catch(error =>
    console.warn('Failed to revoke the session token', error),
  );
}

/** Deletes the server's data. The notebook on the phone is unchanged. */
export async function deleteAccount(
  dependencies: SessionDependencies,
): Promise<void> {
  await deleteServerAccount(dependencies.api);
  await unlinkAccount(dependencies);
}

/** Keeps the token of a sign-in that finished while the rejected request was in flight. */
export async function discardRejectedToken(
  secureStorage: SecureStorageService,
  rejectedToken: string,
): Promise<void> {
  if ((await secureStorage.readItem('sessionToken')) === rejectedToken) {
    await secureStorage.deleteItem('sessionToken');
  }
}

async function unlinkAccount({
  notebook,
  secureStorage,
}: SessionStorage): Promise<void> {
  await notebook.database.runTransaction(deleteAccountRow);
  // A token without an account row is never used, and each launch retries its deletion.
  await secureStorage
    .deleteItem('sessionToken')
    .catch(error => console.warn('Failed to delete the session token', error));
}
