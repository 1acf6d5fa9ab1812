import {v4 as createUuid} from 'uuid';

import {NotFoundError, assertWithinLimit} from '@/models/errors';
import type {MapBook, MapBookSummary} from '@/models/mapBook';
import type {MapBookFields} from '@/models/mapBookForm';

import {type DatabaseReader, type Transaction, selectCount} from './database';

const SELECT_MAP_BOOKS = `
  SELECT id, name, purpose, colour,
    created_at AS createdAt, updated_at AS updatedAt,
    (SELECT count(*) FROM markers WHERE map_id = map_books.id) AS markerCount
  FROM map_books`;

/** Returns every map, most recently updated first. */
export function listMapBooks(
  reader: DatabaseReader,
): Promise<MapBookSummary[]> {
  return reader.selectRows(
    `${SELECT_MAP_BOOKS} ORDER BY updated_at DESC, rowid DESC`,
  );
}

export async function findMapBook(
  reader: DatabaseReader,
  mapId: string,
): Promise<MapBookSummary | null> {
  const [mapBook] = await reader.selectRows<MapBookSummary>(
    `${SELECT_MAP_BOOKS} WHERE id = ?`,
    [mapId],
  );
  return mapBook ?? null;
}

export async function insertMapBookRow(
  transaction: Transaction,
  {name, purpose, colour}: MapBookFields,
  timestamp: string,
): Promise<MapBook> {
  const mapBookCount = await selectCount(
    transaction,
    'SELECT count(*) AS count FROM map_books',
  );
  assertWithinLimit('mapBooks', mapBookCount + 1);

  const id = createUuid();
  await transaction.execute(
    `INSERT INTO map_books (id, name, purpose, colour, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, name, purpose, colour, timestamp, timestamp],
  );
  return {
    id,
    name,
    purpose,
    colour,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export async function updateMapBookRow(
  transaction: Transaction,
  mapId: string,
  {name, purpose, colour}: MapBookFields,
  timestamp: string,
): Promise<void> {
  await setMapBookUpdatedAt(transaction, mapId, timestamp);
  await transaction.execute(
    'UPDATE map_books SET name = ?, purpose = ?, colour = ? WHERE id = ?',
    [name, purpose, colour, mapId],
  );
}

/** Rejects with NotFoundError if the map does not exist. */
export async function setMapBookUpdatedAt(
  transaction: Transaction,
  mapId: string,
  timestamp: string,
): Promise<void> {
  const updatedRows = await transaction.selectRows(
    'UPDATE map_books SET updated_at = ? WHERE id = ? RETURNING id',
    [timestamp, mapId],
  );
  if (updatedRows.length === 0) {
    throw new NotFoundError(`No MapBook has id ${mapId}`);
  }
}

/** Cascades to the map's markers, and to their tag and image rows. */
export function deleteMapBookRow(
  transaction: Transaction,
  mapId: string,
): Promise<void> {
  return transaction.execute('DELETE FROM map_books WHERE id = ?', [mapId]);
}
