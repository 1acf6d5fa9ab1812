import {findMapBook, listMapBooks} from '@/database/mapBookRepository';
import {findMarker} from '@/database/markerRepository';
import {NotFoundError} from '@/models/errors';

import {buildMapBookFields} from '../../../test/fields';
import {openTestNotebook} from '../../../test/openTestNotebook';
import {seedMapBooks, seedMarker} from '../../../test/seed';
import {createMapBook, deleteMapBook, updateMapBook} from './mapBooks';

it('updates the fields and updatedAt of a map', async () => {
  const {services, notebook, database, mapId} = await openTestNotebook();
  const fields = {name: 'Lisbon', purpose: 'In May', colour: '#12853F'};
  services.clock.advanceTime(60_000);

  await updateMapBook(notebook, mapId, fields);

  expect(await findMapBook(database, mapId)).toEqual({
    ...fields,
    id: mapId,
    markerCount: 0,
    createdAt: '2026-05-01T12:00:00.000Z',
    updatedAt: '2026-05-01T12:01:00.000Z',
  });
});

it('lists the most recently updated map first', async () => {
  const {services, database, mapId} = await openTestNotebook();
  await seedMapBooks(services, 1);
  services.clock.advanceTime(60_000);

  await seedMarker(services, mapId);

  expect(await listMapBooks(database)).toMatchObject([
    {name: 'Tokyo coffee', markerCount: 1},
    {name: 'Map 1', markerCount: 0},
  ]);
});

it('accepts only one of two concurrent maps when 99 exist', async () => {
  const {services, notebook} = await openTestNotebook();
  await seedMapBooks(services, 98);

  const results = await Promise.allSettled([
    createMapBook(notebook, buildMapBookFields()),
    createMapBook(notebook, buildMapBookFields()),
  ]);

  expect(results).toMatchObject([
    {status: 'fulfilled'},
    {reason: {limitName: 'mapBooks'}},
  ]);
});

it('rejects an update of a deleted map', async () => {
  const {notebook, mapId} = await openTestNotebook();
  await deleteMapBook(notebook, mapId);

  await expect(
    updateMapBook(notebook, mapId, buildMapBookFields()),
  ).rejects.toBeInstanceOf(NotFoundError);
});

it('deletes the markers of a deleted map', async () => {
  const {services, notebook, database, mapId} = await openTestNotebook();
  const marker = await seedMarker(services, mapId, {imageCount: 2});

  await deleteMapBook(notebook, mapId);

  expect(await findMarker(database, marker.id)).toBeNull();
});
