import {findMarker} from '@/database/markerRepository';
import {getNotebookCounts} from '@/database/notebookRepository';
import {NotFoundError} from '@/models/errors';
import type {Marker} from '@/models/marker';

import {loadNotebookContents} from '../../../test/loadNotebookContents';
import {
  deleteMarker,
  openNotebookWithMarker,
  restoreMarker,
} from '../../../test/recentlyDeleted';
import {
  listImageFiles,
  seedMarkers,
  simulateFullDatabase,
} from '../../../test/seed';
import {deleteMapBook} from './mapBooks';
import {deleteMarkers} from './markers';
import {
  loadRecentlyDeleted,
  purgeAllDeletedItems,
  purgeDeletedItems,
  restoreMapBook,
  restoreMarkers,
} from './recentlyDeleted';
import {searchNotebook} from './search';

const THIRTY_DAYS_MS = 30 * 24 * 60 * 60 * 1000;

describe.each([
  {
    kind: 'mapBook',
    getId: (marker: Marker) => marker.mapId,
    deleteItem: deleteMapBook,
    restoreItem: restoreMapBook,
  },
  {
    kind: 'marker',
    getId: (marker: Marker) => marker.id,
    deleteItem: deleteMarker,
    restoreItem: restoreMarker,
  },
])('a deleted $kind', ({kind, getId, deleteItem, restoreItem}) => {
  async function openWithDeletedItem() {
    const context = await openNotebookWithMarker();
    const id = getId(context.marker);
    await deleteItem(context.notebook, id);
    return {...context, id};
  }

  it('is listed as one item', async () => {
    const {notebook, id} = await openWithDeletedItem();

    expect(await loadRecentlyDeleted(notebook)).toMatchObject([
      {kind, id, imageCount: 2, deletedAt: '2026-05-01T12:00:00.000Z'},
    ]);
  });

  it('is absent from snapshots, tags, counts and search', async () => {
    const {database} = await openWithDeletedItem();

    expect(await loadNotebookContents(database)).toMatchObject({
      markers: [],
      tags: [],
    });
    expect(await getNotebookCounts(database)).toMatchObject({
      markerCount: 0,
      imageCount: 0,
    });
    expect((await searchNotebook(database, 'coffee')).markers).toEqual([]);
  });

  it('is restored with its image files until 30 days have passed', async () => {
    const {services, notebook, database, imageStore, marker, id} =
      await openWithDeletedItem();
    services.clock.advanceTime(THIRTY_DAYS_MS - 1);
    await loadRecentlyDeleted(notebook);
    await imageStore.removeUnreferencedFiles();

    await restoreItem(notebook, id);

    expect(await findMarker(database, marker.id)).toEqual(marker);
    expect(await listImageFiles(services)).toHaveLength(2);
  });

  it('can be restored twice without an error', async () => {
    const {notebook, id} = await openWithDeletedItem();

    await Promise.all([restoreItem(notebook, id), restoreItem(notebook, id)]);

    expect(await loadRecentlyDeleted(notebook)).toEqual([]);
  });

  it('is purged with its files when the list is read after 30 days', async () => {
    const {services, notebook, imageStore} = await openWithDeletedItem();
    services.clock.advanceTime(THIRTY_DAYS_MS);

    const items = await loadRecentlyDeleted(notebook);

    await imageStore.close();
    expect(items).toEqual([]);
    expect(await listImageFiles(services)).toEqual([]);
  });

  it('is listed when its purge fails on a full disk', async () => {
    const {services, notebook, id} = await openWithDeletedItem();
    services.clock.advanceTime(THIRTY_DAYS_MS);
    simulateFullDatabase(services);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    expect(await loadRecentlyDeleted(notebook)).toMatchObject([{id}]);
  });

  it('is kept when the clock is set back and then corrected', async () => {
    const {services, notebook, id} = await openWithDeletedItem();
    services.clock.setCurrentDate(new Date('2001-01-01T00:00:00Z'));
    await loadRecentlyDeleted(notebook);

    services.clock.setCurrentDate(new Date('2026-05-02T12:00:00Z'));

    expect(await loadRecentlyDeleted(notebook)).toMatchObject([{id}]);
  });

  it('loses its files when all items are purged', async () => {
    const {services, notebook, imageStore} = await openWithDeletedItem();

    await purgeAllDeletedItems(notebook);

    await imageStore.close();
    expect(await listImageFiles(services)).toEqual([]);
  });

  it('cannot be restored after it is purged', async () => {
    const {notebook, id} = await openWithDeletedItem();

    await purgeDeletedItems(notebook, [id]);

    await expect(restoreItem(notebook, id)).rejects.toBeInstanceOf(
      NotFoundError,
    );
  });
});

it('undoes a bulk deletion', async () => {
  const {services, notebook, database, mapId} = await openNotebookWithMarker();
  await seedMarkers(services, mapId, 50);
  const contents = await loadNotebookContents(database);
  const markerIds = contents.markers.slice(10, 30).map(marker => marker.id);
  await deleteMarkers(notebook, markerIds);

  await restoreMarkers(notebook, {markerIds});

  expect(await loadNotebookContents(database)).toEqual(contents);
});
