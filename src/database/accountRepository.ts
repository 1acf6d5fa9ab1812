import type {Account} from '@/models/account';

import type {DatabaseReader, Transaction} from './database';

export async function findAccount(
  reader: DatabaseReader,
): Promise<Account | null> {
  const [account] = await reader.selectRows<Account>(
    'SELECT user_id AS userId, email, signed_in_at AS signedInAt FROM account',
  );
  return account ?? null;
}

/** Replacing another user's row cascades to the rows that refer to that user. */
export async function saveAccountRow(
  transaction: Transaction,
  {userId, email, signedInAt}: Account,
): Promise<void> {
  await transaction.execute('DELETE FROM account WHERE user_id <> ?', [userId]);
  await transaction.execute(
    `INSERT INTO account (id, user_id, email, signed_in_at) VALUES (1, ?, ?, ?)
     ON CONFLICT DO UPDATE SET signed_in_at = excluded.signed_in_at`,
    [userId, email, signedInAt],
  );
}

export function deleteAccountRow(transaction: Transaction): Promise<void> {
  return transaction.execute('DELETE FROM account');
}
