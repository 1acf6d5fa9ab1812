import {deleteMapBookRows} from '@/database/deletionRepository';
import {insertMapBookRow, updateMapBookRow} from '@/database/mapBookRepository';
import type {MapBook} from '@/models/mapBook';
import type {MapBookFields} from '@/models/mapBookForm';

import type {Notebook} from './notebook';

export function createMapBook(
  notebook: Notebook,
  fields: MapBookFields,
): Promise<MapBook> {
  return notebook.database.runTransaction(transaction =>
    insertMapBookRow(transaction, fields, notebook.getTimestamp()),
  );
}

export function updateMapBook(
  notebook: Notebook,
  mapId: string,
  fields: MapBookFields,
): Promise<void> {
  return notebook.database.runTransaction(transaction =>
    updateMapBookRow(transaction, mapId, fields, notebook.getTimestamp()),
  );
}

/** Moves a map and its markers to Recently deleted, which keeps their image files. */
export function deleteMapBook(
  notebook: Notebook,
  mapId: string,
): Promise<void> {
  return notebook.database.runTransaction(transaction =>
    deleteMapBookRows(transaction, mapId, notebook.getTimestamp()),
  );
}
