import type {MapBookSummary} from '@/models/mapBook';
import type {Marker, MarkerWithImages} from '@/models/marker';
import type {NotebookCounts} from '@/models/notebookContents';
import type {Tag} from '@/models/tag';

import {
  type Database,
  type DatabaseReader,
  type Transaction,
  selectCount,
} from './database';
import {purgeAllDeletedRows} from './deletedItemRepository';
import {listMapBooks} from './mapBookRepository';
import {listMarkers, listMarkersWithImages} from './markerRepository';
import {listTags} from './tagRepository';

/** Maps and markers are oldest first, so inserting them again keeps their order. */
export interface NotebookSnapshot {
  mapBooks: MapBookSummary[];
  tags: Tag[];
  listMarkers(mapId: string): Promise<MarkerWithImages[]>;
  listMarkersWithoutImages(mapId: string): Promise<Marker[]>;
}

/**
 * Lets `callback` read one state of the notebook a map at a time, so that it
 * need not hold every note in memory. Other database calls wait until it
 * settles, so it must not await the Database or the network.
 */
export function readNotebookSnapshot<Result>(
  database: Database,
  callback: (snapshot: NotebookSnapshot) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async transaction =>
    callback({
      mapBooks: (await listMapBooks(transaction)).reverse(),
      tags: await listTags(transaction),
      listMarkers: mapId => listMarkersWithImages(transaction, mapId),
      listMarkersWithoutImages: async mapId =>
        (await listMarkers(transaction, mapId)).reverse(),
    }),
  );
}

export async function getNotebookCounts(
  reader: DatabaseReader,
): Promise<NotebookCounts> {
  // The reads are queued at once, so no transaction runs between them.
  const [mapCount, markerCount, imageCount] = await Promise.all([
    selectCount(reader, 'SELECT count(*) AS count FROM map_books'),
    selectCount(reader, 'SELECT count(*) AS count FROM markers'),
    selectCount(reader, 'SELECT count(*) AS count FROM marker_images'),
  ]);
  return {mapCount, markerCount, imageCount};
}

/** Includes Recently deleted. Markers, tags, images and the draft go by cascade. */
export async function deleteNotebookRows(
  transaction: Transaction,
): Promise<void> {
  await transaction.execute('DELETE FROM map_books');
  await purgeAllDeletedRows(transaction);
}
