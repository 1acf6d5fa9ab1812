import type {BackupKind, BackupRecord} from '@/models/backup';

import {findAccount} from './accountRepository';
import type {DatabaseReader, Transaction} from './database';

export async function findBackupRecord(
  reader: DatabaseReader,
  kind: BackupKind,
): Promise<BackupRecord | null> {
  const [record] = await reader.selectRows<BackupRecord>(
    `SELECT kind, status, created_at AS createdAt, size_bytes AS sizeBytes
     FROM backups WHERE kind = ?`,
    [kind],
  );
  return record ?? null;
}

/** Skips a cloud record once its account is gone, because the next account would inherit it. */
export async function saveBackupRow(
  transaction: Transaction,
  {kind, status, createdAt, sizeBytes}: BackupRecord,
): Promise<void> {
  const account = kind === 'cloud' ? await findAccount(transaction) : null;
  if (kind === 'cloud' && account === null) {
    return;
  }
  await transaction.execute(
    `INSERT OR REPLACE INTO backups (kind, user_id, status, created_at, size_bytes)
     VALUES (?, ?, ?, ?, ?)`,
    [kind, account?.userId ?? null, status, createdAt, sizeBytes],
  );
}

export function deleteBackupRow(
  transaction: Transaction,
  kind: BackupKind,
): Promise<void> {
  return transaction.execute('DELETE FROM backups WHERE kind = ?', [kind]);
}
