import {
  listDeletedItems,
  listExpiredItemIds,
  purgeAllDeletedRows,
  purgeDeletedRows,
} from '@/database/deletedItemRepository';
import {
  restoreMapBookRows,
  restoreMarkerRows,
} from '@/database/deletionRepository';
import {type DeletedItem, getRetentionCutoff} from '@/models/deletedItem';

import type {Notebook} from './notebook';

export interface MarkerRestoration {
  markerIds: readonly string[];
  /** By default, each marker returns to its original map. */
  mapId?: string;
}

export async function loadRecentlyDeleted(
  notebook: Notebook,
): Promise<DeletedItem[]> {
  await purgeExpiredItems(notebook);
  return listDeletedItems(notebook.database);
}

/** Also restores the markers that were deleted with the map. */
export function restoreMapBook(
  {database, getTimestamp}: Notebook,
  mapId: string,
): Promise<void> {
  return database.runTransaction(transaction =>
    restoreMapBookRows(transaction, mapId, getTimestamp()),
  );
}

/** Rejects with LimitExceededError if the map is full, or NotFoundError if it is deleted. */
export function restoreMarkers(
  {database, getTimestamp}: Notebook,
  {markerIds, mapId}: MarkerRestoration,
): Promise<void> {
  return database.runTransaction(transaction =>
    restoreMarkerRows(transaction, markerIds, mapId, getTimestamp()),
  );
}

/** Resolves at the commit. The image files are removed in the background. */
export async function purgeDeletedItems(
  {database, imageStore}: Notebook,
  itemIds: readonly string[],
): Promise<void> {
  const imagePaths = await database.runTransaction(transaction =>
    purgeDeletedRows(transaction, itemIds),
  );
  imageStore.removeUnreferencedFiles(imagePaths);
}

export async function purgeAllDeletedItems({
  database,
  imageStore,
}: Notebook): Promise<void> {
  await database.runTransaction(purgeAllDeletedRows);
  imageStore.removeUnreferencedFiles();
}

/** Never rejects, so that the list also loads while the disk is full. */
export async function purgeExpiredItems(notebook: Notebook): Promise<void> {
  try {
    const itemIds = await listExpiredItemIds(
      notebook.database,
      getRetentionCutoff(notebook.getTimestamp()),
    );
    if (itemIds.length > 0) {
      await purgeDeletedItems(notebook, itemIds);
    }
  } catch (error) {
    console.warn('Failed to purge expired items', error);
  }
}
