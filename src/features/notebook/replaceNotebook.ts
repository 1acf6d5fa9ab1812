import {insertMapBooks} from '@/database/mapBookRepository';
import {insertMarkers} from '@/database/markerInsertion';
import {deleteNotebookRows} from '@/database/notebookRepository';
import type {NewMapBook, NewMarker} from '@/models/notebookContents';

import type {Notebook} from './notebook';

/**
 * Replaces every map and marker in one transaction, which also clears Recently
 * deleted and the marker draft. The images come from an unreleased ImageDraft.
 * Resolves at the commit; the old image files are removed in the background.
 */
export async function replaceNotebook(
  {database, imageStore, getTimestamp}: Notebook,
  contents: {mapBooks: readonly NewMapBook[]; markers: readonly NewMarker[]},
  onProgress?: (insertedMarkerCount: number) => void,
): Promise<void> {
  const timestamp = getTimestamp();
  await database.runTransaction(async transaction => {
    await deleteNotebookRows(transaction);
    await insertMapBooks(transaction, contents.mapBooks, timestamp);
    await insertMarkers(transaction, contents.markers, timestamp, onProgress);
  });
  imageStore.removeUnreferencedFiles();
}
