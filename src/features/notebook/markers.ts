import type {Transaction} from '@/database/database';
import {deleteMarkerRows} from '@/database/deletionRepository';
import {assertPathsReferenced} from '@/database/imageRepository';
import {deleteDraftOfTarget} from '@/database/markerDraftRepository';
import {insertMarkerRows, updateMarkerRows} from '@/database/markerRepository';
import type {MarkerDraftTarget} from '@/models/markerDraft';
import type {MarkerFields} from '@/models/markerForm';
import type {StoredImage} from '@/models/markerImage';

import type {Notebook} from './notebook';

/** Resolves with the marker's id. `fields.images` come from a draft. */
export function createMarker(
  notebook: Notebook,
  mapId: string,
  fields: MarkerFields,
): Promise<string> {
  return runSave(notebook, {mapId}, fields.images, transaction =>
    insertMarkerRows(transaction, mapId, fields, notebook.getTimestamp()),
  );
}

/** Resolves with the id of the marker's map. Files are removed in the background. */
export async function updateMarker(
  notebook: Notebook,
  markerId: string,
  fields: MarkerFields,
): Promise<string> {
  const {mapId, removedImagePaths} = await runSave(
    notebook,
    {markerId},
    fields.images,
    transaction =>
      updateMarkerRows(transaction, markerId, fields, notebook.getTimestamp()),
  );
  notebook.imageStore.removeUnreferencedFiles(removedImagePaths);
  return mapId;
}

/** Moves markers to Recently deleted, which keeps their image files. */
export function deleteMarkers(
  {database, getTimestamp}: Notebook,
  markerIds: readonly string[],
): Promise<void> {
  return database.runTransaction(transaction =>
    deleteMarkerRows(transaction, markerIds, getTimestamp()),
  );
}

/**
 * Deletes the MarkerDraft of `target` in the transaction of `writeRows`, so
 * that a crash cannot leave a draft of a saved marker.
 */
async function runSave<Result>(
  {database, imageStore}: Notebook,
  target: MarkerDraftTarget,
  images: readonly StoredImage[],
  writeRows: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const storedPaths = imageStore.excludeDraftPaths(
    images.map(image => image.relativePath),
  );
  const {result, draftImagePaths} = await database.runTransaction(
    async transaction => {
      // Restoring a backup replaces the files that an open editor still lists.
      await assertPathsReferenced(transaction, storedPaths);
      return {
        result: await writeRows(transaction),
        draftImagePaths: await deleteDraftOfTarget(transaction, target),
      };
    },
  );
  imageStore.removeUnreferencedFiles(draftImagePaths);
  return result;
}
