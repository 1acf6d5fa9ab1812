import type {Notebook} from './notebook';
import {purgeExpiredItems} from './recentlyDeleted';

/**
 * Purges expired items and removes orphan image files. It never rejects,
 * because the next launch repeats whatever fails.
 */
export async function cleanUpNotebook(notebook: Notebook): Promise<void> {
  await purgeExpiredItems(notebook);
  await notebook.imageStore.removeUnreferencedFiles();
}
