import {
  deleteMarkerDraftRows,
  replaceMarkerDraftRows,
} from '@/database/markerDraftRepository';
import type {MarkerDraft} from '@/models/markerDraft';

import type {Notebook} from './notebook';

/** Replaces the stored draft. Its image files then survive a launch. */
export async function saveMarkerDraft(
  {database, imageStore}: Notebook,
  draft: MarkerDraft,
): Promise<void> {
  const previousImagePaths = await database.runTransaction(transaction =>
    replaceMarkerDraftRows(transaction, draft),
  );
  imageStore.removeUnreferencedFiles(previousImagePaths);
}

export async function clearMarkerDraft({
  database,
  imageStore,
}: Notebook): Promise<void> {
  const imagePaths = await database.runTransaction(deleteMarkerDraftRows);
  imageStore.removeUnreferencedFiles(imagePaths);
}
