import type {DestinationMap} from '@/models/destinationMap';
import type {TitledCoordinate} from '@/models/mapAppLinks';

import type {DatabaseReader} from './database';
import {listMapBooks} from './mapBookRepository';

/** Returns every map, most recently updated first. */
export async function listDestinationMaps(
  reader: DatabaseReader,
): Promise<DestinationMap[]> {
  // Both reads are queued at once, so no transaction runs between them.
  const [mapBooks, markers] = await Promise.all([
    listMapBooks(reader),
    reader.selectRows<TitledCoordinate & {mapId: string}>(
      'SELECT map_id AS mapId, title, latitude, longitude FROM markers',
    ),
  ]);
  const mapsById = new Map<string, DestinationMap>(
    mapBooks.map(mapBook => [mapBook.id, {...mapBook, markers: []}]),
  );
  for (const marker of markers) {
    mapsById.get(marker.mapId)?.markers.push(marker);
  }
  return [...mapsById.values()];
}
