import {v4 as createUuid} from 'uuid';

import {NotFoundError, assertWithinLimit} from '@/models/errors';
import type {MapBook, MapBookSummary} from '@/models/mapBook';
import type {MapBookFields} from '@/models/mapBookForm';
import type {NewMapBook} from '@/models/notebookContents';

import {
  type DatabaseReader,
  IN_JSON_ARRAY,
  type Transaction,
  insertRows,
  selectCount,
} from './database';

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

/** `timestamp` is the default of `createdAt` and `updatedAt`. */
export async function insertMapBooks(
  transaction: Transaction,
  newMapBooks: readonly NewMapBook[],
  timestamp: string,
): Promise<MapBook[]> {
  const existingCount = await selectCount(
    transaction,
    'SELECT count(*) AS count FROM map_books',
  );
  assertWithinLimit('mapBooks', {
    existingCount,
    addedCount: newMapBooks.length,
  });

  const mapBooks = newMapBooks.map(mapBook =>
    applyDefaults(mapBook, timestamp),
  );
  await insertRows(
    transaction,
    'INSERT INTO map_books (id, name, purpose, colour, created_at, updated_at)',
    mapBooks.map(({id, name, purpose, colour, createdAt, updatedAt}) => [
      id,
      name,
      purpose,
      colour,
      createdAt,
      updatedAt,
    ]),
  );
  return mapBooks;
}

export async function insertMapBookRow(
  transaction: Transaction,
  fields: MapBookFields,
  timestamp: string,
): Promise<MapBook> {
  const mapBook = applyDefaults(fields, timestamp);
  await insertMapBooks(transaction, [mapBook], timestamp);
  return mapBook;
}

/**
 * `mapIds` has one entry for each marker to add. Rejects with NotFoundError or
 * LimitExceededError unless every map exists and can hold its new markers.
 */
export async function assertMarkerCapacity(
  reader: DatabaseReader,
  mapIds: readonly string[],
): Promise<void> {
  const addedCounts = new Map<string, number>();
  for (const mapId of mapIds) {
    addedCounts.set(mapId, (addedCounts.get(mapId) ?? 0) + 1);
  }
  const mapBooks = await reader.selectRows<MapBookSummary>(
    `${SELECT_MAP_BOOKS} WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify([...addedCounts.keys()])],
  );
  for (const [mapId, addedCount] of addedCounts) {
    const mapBook = mapBooks.find(({id}) => id === mapId);
    if (mapBook === undefined) {
      throw new NotFoundError(`No MapBook has id ${mapId}`);
    }
    assertWithinLimit('markers', {
      existingCount: mapBook.markerCount,
      addedCount,
      itemName: mapBook.name,
    });
  }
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

/** Sets `updatedAt` of each map that holds one of the markers. */
export function setParentMapsUpdatedAt(
  transaction: Transaction,
  markerIds: readonly string[],
  timestamp: string,
): Promise<void> {
  return transaction.execute(
    `UPDATE map_books SET updated_at = ?
     WHERE id IN (SELECT map_id FROM markers WHERE id ${IN_JSON_ARRAY})`,
    [timestamp, JSON.stringify(markerIds)],
  );
}

function applyDefaults(mapBook: NewMapBook, timestamp: string): MapBook {
  return {
    id: mapBook.id ?? createUuid(),
    name: mapBook.name,
    purpose: mapBook.purpose,
    colour: mapBook.colour,
    createdAt: mapBook.createdAt ?? timestamp,
    updatedAt: mapBook.updatedAt ?? timestamp,
  };
}
