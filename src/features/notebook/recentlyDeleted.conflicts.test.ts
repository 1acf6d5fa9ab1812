import {findMarker} from '@/database/markerRepository';
import {NotFoundError} from '@/models/errors';

import {buildMapBookFields} from '../../../test/fields';
import {
  deleteMarker,
  openNotebookWithMarker,
  restoreMarker,
} from '../../../test/recentlyDeleted';
import {seedMapBook, seedMapBooks, seedMarkers} from '../../../test/seed';
import {deleteMapBook, updateMapBook} from './mapBooks';
import {
  loadRecentlyDeleted,
  purgeDeletedItems,
  restoreMapBook,
  restoreMarkers,
} from './recentlyDeleted';

it('keeps a map deleted while 100 others exist', async () => {
  const {services, notebook, mapId} = await openNotebookWithMarker();
  await deleteMapBook(notebook, mapId);
  await seedMapBooks(services, 100);

  await expect(restoreMapBook(notebook, mapId)).rejects.toMatchObject({
    limitName: 'mapBooks',
  });

  expect(await loadRecentlyDeleted(notebook)).toMatchObject([{markerCount: 1}]);
});

it('keeps a marker deleted while its map is full', async () => {
  const {services, notebook, mapId, marker} = await openNotebookWithMarker();
  await deleteMarker(notebook, marker.id);
  await seedMarkers(services, mapId, 100);

  await expect(restoreMarker(notebook, marker.id)).rejects.toMatchObject({
    limitName: 'markers',
  });

  expect(await loadRecentlyDeleted(notebook)).toMatchObject([
    {mapStatus: 'full'},
  ]);
});

describe('a marker that was deleted before its map', () => {
  async function openWithBothDeleted() {
    const context = await openNotebookWithMarker();
    await deleteMarker(context.notebook, context.marker.id);
    context.services.clock.advanceTime(1);
    await deleteMapBook(context.notebook, context.mapId);
    return context;
  }

  it('cannot be restored into the deleted map', async () => {
    const {notebook, marker} = await openWithBothDeleted();

    await expect(restoreMarker(notebook, marker.id)).rejects.toBeInstanceOf(
      NotFoundError,
    );

    expect(await loadRecentlyDeleted(notebook)).toMatchObject([
      {kind: 'mapBook'},
      {mapStatus: 'deleted'},
    ]);
  });

  it('stays deleted when the map is restored', async () => {
    const {notebook, mapId} = await openWithBothDeleted();

    await restoreMapBook(notebook, mapId);

    expect(await loadRecentlyDeleted(notebook)).toMatchObject([
      {mapStatus: 'available'},
    ]);
  });

  it('keeps the name of the map after the map is purged', async () => {
    const {notebook, mapId} = await openWithBothDeleted();

    await purgeDeletedItems(notebook, [mapId]);

    expect(await loadRecentlyDeleted(notebook)).toMatchObject([
      {mapName: 'Tokyo coffee', mapStatus: 'purged'},
    ]);
  });

  it('has the last name of a map that was renamed in between', async () => {
    const {notebook, mapId, marker} = await openNotebookWithMarker();
    await deleteMarker(notebook, marker.id);
    await updateMapBook(notebook, mapId, buildMapBookFields({name: 'Kyoto'}));

    await deleteMapBook(notebook, mapId);

    expect(await loadRecentlyDeleted(notebook)).toMatchObject([
      {name: 'Kyoto'},
      {mapName: 'Kyoto'},
    ]);
  });

  it('can be restored into another map', async () => {
    const {services, notebook, database, marker} = await openWithBothDeleted();
    const {id: mapId} = await seedMapBook(services);

    await restoreMarkers(notebook, {markerIds: [marker.id], mapId});

    expect(await findMarker(database, marker.id)).toEqual({...marker, mapId});
  });
});
