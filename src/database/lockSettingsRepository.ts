import {NotFoundError} from '@/models/errors';
import type {LockSettings} from '@/models/lock';

import type {DatabaseReader, Transaction} from './database';

export async function getLockSettings(
  reader: DatabaseReader,
): Promise<LockSettings> {
  const [row] = await reader.selectRows<Record<keyof LockSettings, number>>(
    `SELECT enabled, biometrics_enabled AS biometricsEnabled,
       failed_attempts AS failedAttempts
     FROM lock_settings`,
  );
  if (row === undefined) {
    throw new NotFoundError('The lock_settings table has no row');
  }
  return {
    enabled: Boolean(row.enabled),
    biometricsEnabled: Boolean(row.biometricsEnabled),
    failedAttempts: row.failedAttempts,
  };
}

export async function updateLockSettingsRow(
  transaction: Transaction,
  changes: Partial<LockSettings>,
): Promise<void> {
  const {enabled, biometricsEnabled, failedAttempts} = {
    ...(await getLockSettings(transaction)),
    ...changes,
  };
  await transaction.execute(
    'UPDATE lock_settings SET enabled = ?, biometrics_enabled = ?, failed_attempts = ?',
    [Number(enabled), Number(biometricsEnabled), failedAttempts],
  );
}
