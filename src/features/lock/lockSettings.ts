import {findAccount} from '@/database/accountRepository';
import type {Database} from '@/database/database';
import {
  getLockSettings,
  updateLockSettingsRow,
} from '@/database/lockSettingsRepository';
import type {LockSettings} from '@/models/lock';
import type {Services} from '@/services/Services';

import {writePasscodeRecord} from './passcodeRecord';

export interface LockDependencies extends Pick<
  Services,
  'biometrics' | 'clock' | 'secureStorage'
> {
  database: Database;
}

export function updateLockSettings(
  database: Database,
  changes: Partial<LockSettings>,
): Promise<void> {
  return database.runTransaction(transaction =>
    updateLockSettingsRow(transaction, changes),
  );
}

export async function enableLock(
  {database, secureStorage}: LockDependencies,
  passcode: string,
): Promise<void> {
  // In this order, an interruption never leaves the lock enabled without a record.
  await writePasscodeRecord(secureStorage, passcode);
  await updateLockSettings(database, {enabled: true});
}

export function changePasscode(
  {secureStorage}: LockDependencies,
  passcode: string,
): Promise<void> {
  return writePasscodeRecord(secureStorage, passcode);
}

/** Succeeds even if secure storage fails, because only the database enables the lock. */
export async function disableLock(
  dependencies: LockDependencies,
): Promise<void> {
  await updateLockSettings(dependencies.database, {
    enabled: false,
    biometricsEnabled: false,
    failedAttempts: 0,
  });
  await deleteOrphanedSecureItems(dependencies);
}

/** Resolves with false if the system prompt is cancelled or fails. */
export async function enableBiometrics(
  {biometrics, database}: LockDependencies,
  promptTitle: string,
): Promise<boolean> {
  const isEnabled = await biometrics.enable(promptTitle);
  await updateLockSettings(database, {biometricsEnabled: isEnabled});
  return isEnabled;
}

export async function disableBiometrics(
  dependencies: LockDependencies,
): Promise<void> {
  await updateLockSettings(dependencies.database, {biometricsEnabled: false});
  await deleteOrphanedSecureItems(dependencies);
}

/**
 * Deletes the secure items that no row refers to, such as those that iOS keeps
 * over a reinstall. Never rejects: an orphan is unused, and each launch retries.
 */
export async function deleteOrphanedSecureItems({
  biometrics,
  database,
  secureStorage,
}: LockDependencies): Promise<void> {
  try {
    const {enabled, biometricsEnabled} = await getLockSettings(database);
    const account = await findAccount(database);
    await Promise.all([
      !enabled && secureStorage.deleteItem('passcode'),
      !biometricsEnabled && biometrics.disable(),
      account === null && secureStorage.deleteItem('sessionToken'),
    ]);
  } catch (error) {
    console.warn('Failed to delete orphaned secure items', error);
  }
}
