import {listMapBookImagePaths} from '@/database/imageRepository';
import {
  deleteMapBookRow,
  insertMapBookRow,
  updateMapBookRow,
} from '@/database/mapBookRepository';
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

/** Resolves at the commit. The image files, up to 10,000, are removed in the background. */
export async function deleteMapBook(
  notebook: Notebook,
  mapId: string,
): Promise<void> {
  const {database, imageStore} = notebook;
  const removedImagePaths = await database.runTransaction(async transaction => {
    const imagePaths = await listMapBookImagePaths(transaction, mapId);
    await deleteMapBookRow(transaction, mapId);
    return imagePaths;
  });
  imageStore.removeUnreferencedFiles(removedImagePaths);
}
