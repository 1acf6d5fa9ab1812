import type {Database} from '@/database/database';
import {readNotebookSnapshot} from '@/database/notebookRepository';
import type {MapBook} from '@/models/mapBook';
import type {MarkerWithImages} from '@/models/marker';
import type {Tag} from '@/models/tag';

/** Maps and markers are oldest first, so inserting them again keeps their order. */
export function loadNotebookContents(
  database: Database,
): Promise<{mapBooks: MapBook[]; markers: MarkerWithImages[]; tags: Tag[]}> {
  return readNotebookSnapshot(
    database,
    async ({mapBooks, tags, listMarkers}) => {
      const markers: MarkerWithImages[] = [];
      for (const {id} of mapBooks) {
        markers.push(...(await listMarkers(id)));
      }
      return {mapBooks, markers, tags};
    },
  );
}
