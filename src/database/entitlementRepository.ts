import type {Entitlement} from '@/models/entitlement';

import type {DatabaseReader, Transaction} from './database';

/** The server's last answer for the linked account. */
export async function findEntitlement(
  reader: DatabaseReader,
): Promise<Entitlement | null> {
  const [entitlement] = await reader.selectRows<Entitlement>(
    `SELECT status, product_id AS productId, expires_at AS expiresAt,
       last_checked_at AS lastCheckedAt
     FROM entitlement`,
  );
  return entitlement ?? null;
}

/** Writes nothing if `userId` has signed out since the request was sent. */
export function saveEntitlementRow(
  transaction: Transaction,
  userId: string,
  {status, productId, expiresAt, lastCheckedAt}: Entitlement,
): Promise<void> {
  return transaction.execute(
    `REPLACE INTO entitlement (user_id, status, product_id, expires_at, last_checked_at)
     SELECT user_id, ?, ?, ?, ? FROM account WHERE user_id = ?`,
    [status, productId, expiresAt, lastCheckedAt, userId],
  );
}
