import {listMarkerImages} from '@/database/imageRepository';
import {
  deleteMarkerRows,
  insertMarkerRows,
  updateMarkerRows,
} from '@/database/markerRepository';
import type {MarkerFields} from '@/models/markerForm';

import type {Notebook} from './notebook';

/** Resolves with the marker's id. `fields.images` come from an unreleased ImageDraft. */
export function createMarker(
  notebook: Notebook,
  mapId: string,
  fields: MarkerFields,
): Promise<string> {
  return notebook.database.runTransaction(transaction =>
    insertMarkerRows(transaction, mapId, fields, notebook.getTimestamp()),
  );
}

/** Resolves with the id of the marker's map. Image files are removed in the background. */
export async function updateMarker(
  notebook: Notebook,
  markerId: string,
  fields: MarkerFields,
): Promise<string> {
  const {mapId, removedImagePaths} = await notebook.database.runTransaction(
    transaction =>
      updateMarkerRows(transaction, markerId, fields, notebook.getTimestamp()),
  );
  notebook.imageStore.removeUnreferencedFiles(removedImagePaths);
  return mapId;
}

/**
 * Resolves with the id of the marker's map, or null if the marker was already
 * deleted. Image files are removed in the background.
 */
export async function deleteMarker(
  notebook: Notebook,
  markerId: string,
): Promise<string | null> {
  const {database, imageStore} = notebook;
  const timestamp = notebook.getTimestamp();
  const {images, mapId} = await database.runTransaction(async transaction => ({
    images: await listMarkerImages(transaction, markerId),
    mapId: await deleteMarkerRows(transaction, markerId, timestamp),
  }));
  imageStore.removeUnreferencedFiles(images.map(image => image.relativePath));
  return mapId;
}
