import {NotFoundError} from '@/models/errors';
import type {Preferences} from '@/models/preferences';

import type {DatabaseReader, Transaction} from './database';

export async function getPreferences(
  reader: DatabaseReader,
): Promise<Preferences> {
  const [preferences] = await reader.selectRows<Preferences>(
    `SELECT units, marker_sort AS markerSort, map_type AS mapType,
       last_map_id AS lastMapId
     FROM preferences`,
  );
  if (preferences === undefined) {
    throw new NotFoundError('The preferences table has no row');
  }
  return preferences;
}

export async function updatePreferencesRow(
  transaction: Transaction,
  changes: Partial<Preferences>,
): Promise<void> {
  const {units, markerSort, mapType, lastMapId} = {
    ...(await getPreferences(transaction)),
    ...changes,
  };
  // The subquery yields NULL for a map that was deleted before this write.
  await transaction.execute(
    `UPDATE preferences
     SET units = ?, marker_sort = ?, map_type = ?,
       last_map_id = (SELECT id FROM map_books WHERE id = ?)`,
    [units, markerSort, mapType, lastMapId],
  );
}
