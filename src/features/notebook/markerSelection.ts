import {
  assertMarkerCapacity,
  setMapBookUpdatedAt,
} from '@/database/mapBookRepository';
import {insertMarkers} from '@/database/markerInsertion';
import {findMarkersWithImages} from '@/database/markerRepository';
import {
  type IconChanges,
  type MarkerMove,
  addTagRows,
  moveMarkerRows,
  removeTagRows,
  updateIconColumns,
} from '@/database/markerSelectionRepository';
import type {ImageDraft} from '@/features/images/imageStore';
import type {MarkerWithImages} from '@/models/marker';
import type {NewMarker} from '@/models/notebookContents';
import {tagSchema} from '@/models/tagForm';

import type {Notebook} from './notebook';

interface MarkerSelection {
  markerIds: readonly string[];
}

export type MarkerCopy = MarkerSelection & {mapId: string};
export type TagAddition = MarkerSelection & {displayName: string};
export type TagRemoval = MarkerSelection & {tagName: string};
export type IconUpdate = MarkerSelection & IconChanges;

export function moveMarkers(
  {database, getTimestamp}: Notebook,
  move: MarkerMove,
): Promise<void> {
  return database.runTransaction(transaction =>
    moveMarkerRows(transaction, move, getTimestamp()),
  );
}

/** Each copy gets image files of its own. */
export function copyMarkers(
  notebook: Notebook,
  {markerIds, mapId}: MarkerCopy,
): Promise<void> {
  const {database, imageStore} = notebook;
  return imageStore.runWithRemovalDeferred(async () => {
    const originals = await database.runTransaction(transaction =>
      findMarkersWithImages(transaction, markerIds),
    );
    // The insertion checks again. This check precedes the slow file copies.
    await assertMarkerCapacity(
      database,
      originals.map(() => mapId),
    );
    const sizeBytes = originals
      .flatMap(marker => marker.images)
      .reduce((total, image) => total + image.sizeBytes, 0);
    if (sizeBytes > 0) {
      await imageStore.assertFreeSpace(sizeBytes);
    }

    const draft = imageStore.createDraft();
    try {
      await insertCopies(notebook, draft, originals, mapId);
    } finally {
      await draft.release();
    }
  });
}

export function addTag(
  {database, getTimestamp}: Notebook,
  {markerIds, displayName}: TagAddition,
): Promise<void> {
  return database.runTransaction(transaction =>
    addTagRows(
      transaction,
      markerIds,
      tagSchema.parse(displayName),
      getTimestamp(),
    ),
  );
}

export function removeTag(
  {database, getTimestamp}: Notebook,
  {markerIds, tagName}: TagRemoval,
): Promise<void> {
  return database.runTransaction(transaction =>
    removeTagRows(transaction, markerIds, tagName, getTimestamp()),
  );
}

export function setMarkerIcons(
  {database, getTimestamp}: Notebook,
  {markerIds, ...changes}: IconUpdate,
): Promise<void> {
  return database.runTransaction(transaction =>
    updateIconColumns(transaction, markerIds, changes, getTimestamp()),
  );
}

async function insertCopies(
  {database, getTimestamp}: Notebook,
  draft: ImageDraft,
  originals: readonly MarkerWithImages[],
  mapId: string,
): Promise<void> {
  const timestamp = getTimestamp();
  const copies: NewMarker[] = [];
  for (const original of originals) {
    copies.push({
      ...original,
      id: undefined,
      mapId,
      createdAt: timestamp,
      updatedAt: timestamp,
      images: await Promise.all(original.images.map(draft.copyImage)),
    });
  }
  await database.runTransaction(async transaction => {
    await setMapBookUpdatedAt(transaction, mapId, timestamp);
    await insertMarkers(transaction, copies, timestamp);
  });
}
