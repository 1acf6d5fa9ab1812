import {
  getNotebookCounts,
  readNotebookSnapshot,
} from '@/database/notebookRepository';

import {loadNotebookContents} from '../../../test/loadNotebookContents';
import {openTestNotebook} from '../../../test/openTestNotebook';
import {
  failDatabaseStatements,
  listImageFiles,
  seedMapBook,
  seedMarker,
  seedMarkers,
} from '../../../test/seed';
import {deleteMapBook} from './mapBooks';
import {deleteMarkers} from './markers';
import {loadRecentlyDeleted} from './recentlyDeleted';
import {replaceNotebook} from './replaceNotebook';

const EMPTY_CONTENTS = {mapBooks: [], markers: []};

async function openSeededNotebook() {
  const context = await openTestNotebook();
  const {services, mapId} = context;
  const marker = await seedMarker(services, mapId, {
    note: '😀',
    latitude: 0.1 + 0.2,
    tags: ['Work', 'food'],
    imageCount: 3,
  });
  const {id: otherMapId} = await seedMapBook(services, {name: 'Lisbon'});
  await seedMarkers(services, otherMapId, 4);
  return {...context, marker, otherMapId};
}

describe('snapshot', () => {
  it('holds markers oldest first, with their tags and ordered images', async () => {
    const {database, marker} = await openSeededNotebook();

    const {markers} = await loadNotebookContents(database);

    expect(markers).toMatchObject([
      marker,
      {title: 'Marker 1'},
      {title: 'Marker 2'},
      {title: 'Marker 3'},
      {title: 'Marker 4'},
    ]);
  });

  it('does not see a write that starts while it is read', async () => {
    const {notebook, database, mapId} = await openSeededNotebook();

    const [markers] = await Promise.all([
      readNotebookSnapshot(database, ({listMarkers}) => listMarkers(mapId)),
      deleteMapBook(notebook, mapId),
    ]);

    expect(markers).toHaveLength(1);
  });
});

describe('replaceNotebook', () => {
  it('reproduces a snapshot, with its ids, timestamps and order', async () => {
    const contents = await loadNotebookContents(
      (await openSeededNotebook()).database,
    );
    const {services, notebook, database} = await openSeededNotebook();
    services.clock.advanceTime(60_000);

    await replaceNotebook(notebook, contents);

    expect(await loadNotebookContents(database)).toEqual(contents);
  });

  it('clears Recently deleted', async () => {
    const {notebook, marker, otherMapId} = await openSeededNotebook();
    await deleteMarkers(notebook, [marker.id]);
    await deleteMapBook(notebook, otherMapId);

    await replaceNotebook(notebook, EMPTY_CONTENTS);

    expect(await loadRecentlyDeleted(notebook)).toEqual([]);
  });

  it('removes the old image files', async () => {
    const {services, notebook, imageStore} = await openSeededNotebook();

    await replaceNotebook(notebook, EMPTY_CONTENTS);

    await imageStore.close();
    expect(await listImageFiles(services)).toEqual([]);
  });

  it('keeps the old rows and files when the commit fails', async () => {
    const {services, notebook, database, imageStore} =
      await openSeededNotebook();
    failDatabaseStatements(services, /^COMMIT/);

    await expect(replaceNotebook(notebook, EMPTY_CONTENTS)).rejects.toThrow(
      'disk I/O error',
    );

    await imageStore.removeUnreferencedFiles();
    expect(await getNotebookCounts(database)).toEqual({
      mapCount: 2,
      markerCount: 5,
      imageCount: 3,
    });
    expect(await listImageFiles(services)).toHaveLength(3);
  });
});
