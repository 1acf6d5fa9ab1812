import {deleteMarkerRows} from '@/database/deletionRepository';
import {deleteDraftOfTarget} from '@/database/markerDraftRepository';
import {insertMarkerRows, updateMarkerRows} from '@/database/markerRepository';
import type {MarkerFields} from '@/models/markerForm';

import type {Notebook} from './notebook';

// A save deletes its MarkerDraft in the same transaction, so that a crash
// cannot leave a draft of a saved marker. Files are removed in the background.

/** Resolves with the marker's id. `fields.images` come from a draft. */
export async function createMarker(
  {database, imageStore, getTimestamp}: Notebook,
  mapId: string,
  fields: MarkerFields,
): Promise<string> {
  const {markerId, draftImagePaths} = await database.runTransaction(
    async transaction => ({
      markerId: await insertMarkerRows(
        transaction,
        mapId,
        fields,
        getTimestamp(),
      ),
      draftImagePaths: await deleteDraftOfTarget(transaction, {mapId}),
    }),
  );
  imageStore.removeUnreferencedFiles(draftImagePaths);
  return markerId;
}

/** Resolves with the id of the marker's map. */
export async function updateMarker(
  {database, imageStore, getTimestamp}: Notebook,
  markerId: string,
  fields: MarkerFields,
): Promise<string> {
  const {mapId, removedImagePaths, draftImagePaths} =
    await database.runTransaction(async transaction => ({
      ...(await updateMarkerRows(
        transaction,
        markerId,
        fields,
        getTimestamp(),
      )),
      draftImagePaths: await deleteDraftOfTarget(transaction, {markerId}),
    }));
  imageStore.removeUnreferencedFiles([
    ...removedImagePaths,
    ...draftImagePaths,
  ]);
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
