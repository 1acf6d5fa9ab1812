import {waitFor} from '@testing-library/react-native';

import {findMapBook} from '@/database/mapBookRepository';
import {findMarker, listMarkers} from '@/database/markerRepository';
import {NotFoundError, StorageFullError} from '@/models/errors';

import {buildMapBookFields, buildMarkerFields} from '../../../test/fields';
import {openTestNotebook} from '../../../test/openTestNotebook';
import {
  listImageFiles,
  seedMarker,
  seedMarkers,
  simulateFullDatabase,
} from '../../../test/seed';
import {createMarker, deleteMarkers, updateMarker} from './markers';
import {replaceNotebook} from './replaceNotebook';

it('stores every field of a marker as text or number', async () => {
  const {notebook, database, mapId} = await openTestNotebook();
  const fields = buildMarkerFields({
    title: "'); DROP TABLE markers; --",
    note: '大地原点 😀\n"100%"',
    phone: '0123',
    website: 'https://münchen.de',
    latitude: -33.8568123,
    longitude: 180,
    iconId: 'coffee',
    tags: ['work', '"a\\b"', '007'],
  });

  const markerId = await createMarker(notebook, mapId, fields);

  expect(await findMarker(database, markerId)).toMatchObject(fields);
});

it('lists markers newest first', async () => {
  const {services, database, mapId} = await openTestNotebook();
  await seedMarkers(services, mapId, 2);
  services.clock.advanceTime(1);
  await seedMarker(services, mapId, {title: 'Newest'});

  expect(await listMarkers(database, mapId)).toMatchObject([
    {title: 'Newest'},
    {title: 'Marker 2'},
    {title: 'Marker 1'},
  ]);
});

it.each([
  ['updated', updateMarker],
  ['deleted', deleteMarkers],
])(
  "sets the map's updatedAt when a marker is %s",
  async (_name, changeMarker) => {
    const {services, notebook, database, mapId} = await openTestNotebook();
    const marker = await seedMarker(services, mapId);
    services.clock.advanceTime(60_000);

    await changeMarker(notebook, marker.id, buildMarkerFields());

    expect(await findMapBook(database, mapId)).toMatchObject({
      updatedAt: '2026-05-01T12:01:00.000Z',
    });
  },
);

it('accepts only one of two concurrent markers when the map has 99', async () => {
  const {services, notebook, mapId} = await openTestNotebook();
  await seedMarkers(services, mapId, 99);

  const results = await Promise.allSettled([
    createMarker(notebook, mapId, buildMarkerFields()),
    createMarker(notebook, mapId, buildMarkerFields()),
  ]);

  expect(results).toMatchObject([
    {status: 'fulfilled'},
    {reason: {limitName: 'markers'}},
  ]);
});

it('rejects an image when the marker has 100', async () => {
  const {services, notebook, imageStore, mapId} = await openTestNotebook();
  const marker = await seedMarker(services, mapId, {imageCount: 100});
  const images = [
    ...marker.images,
    await imageStore.createDraft().copyImage(marker.images[0]!),
  ];

  const update = updateMarker(notebook, marker.id, {...marker, images});

  await expect(update).rejects.toMatchObject({limitName: 'images'});
});

it('rejects an edit whose images were replaced after it began', async () => {
  const {services, notebook, imageStore, mapId} = await openTestNotebook();
  const marker = await seedMarker(services, mapId, {imageCount: 1});
  const draft = imageStore.createDraft();
  const restoredImage = await draft.copyImage(marker.images[0]!);
  await replaceNotebook(notebook, {
    mapBooks: [{...buildMapBookFields(), id: mapId}],
    markers: [{...marker, images: [restoredImage]}],
  });
  await draft.release();

  const update = updateMarker(notebook, marker.id, marker);

  await expect(update).rejects.toBeInstanceOf(NotFoundError);
  expect(await listImageFiles(services)).toEqual([restoredImage.relativePath]);
});

it('rejects a marker for a map that does not exist', async () => {
  const {notebook} = await openTestNotebook();

  await expect(
    createMarker(notebook, 'missing', buildMarkerFields()),
  ).rejects.toBeInstanceOf(NotFoundError);
});

it('rejects an update of a marker that does not exist', async () => {
  const {notebook} = await openTestNotebook();

  await expect(
    updateMarker(notebook, 'missing', buildMarkerFields()),
  ).rejects.toBeInstanceOf(NotFoundError);
});

it('rejects an image file that another marker owns', async () => {
  const {services, notebook, mapId} = await openTestNotebook();
  const marker = await seedMarker(services, mapId, {imageCount: 1});

  await expect(createMarker(notebook, mapId, marker)).rejects.toThrow('UNIQUE');
});

it('reorders images and makes the first one the cover', async () => {
  const {services, notebook, database, mapId} = await openTestNotebook();
  const marker = await seedMarker(services, mapId, {imageCount: 2});
  const [first, second] = marker.images;

  await updateMarker(notebook, marker.id, {
    ...marker,
    images: [second!, first!],
  });

  expect(await findMarker(database, marker.id)).toMatchObject({
    coverImagePath: second!.relativePath,
    images: [
      {id: second!.id, sortIndex: 0},
      {id: first!.id, sortIndex: 1},
    ],
  });
});

it('deletes the file of an image that an update removes', async () => {
  const {services, notebook, mapId} = await openTestNotebook();
  const marker = await seedMarker(services, mapId, {imageCount: 2});
  const retainedImage = marker.images[1]!;

  await updateMarker(notebook, marker.id, {...marker, images: [retainedImage]});

  await waitFor(async () =>
    expect(await listImageFiles(services)).toEqual([
      retainedImage.relativePath,
    ]),
  );
});

it('keeps the image files of a deleted marker', async () => {
  const {services, notebook, imageStore, mapId} = await openTestNotebook();
  const marker = await seedMarker(services, mapId, {imageCount: 2});

  await deleteMarkers(notebook, [marker.id]);

  await imageStore.removeUnreferencedFiles();
  expect(await listImageFiles(services)).toHaveLength(2);
});

it('keeps the rows and files when an update fails on a full disk', async () => {
  const {services, notebook, database, imageStore, mapId} =
    await openTestNotebook();
  const marker = await seedMarker(services, mapId, {
    imageCount: 2,
    tags: ['food'],
  });
  simulateFullDatabase(services);

  const update = updateMarker(
    notebook,
    marker.id,
    buildMarkerFields({title: 'New'}),
  );

  await expect(update).rejects.toBeInstanceOf(StorageFullError);
  await imageStore.removeUnreferencedFiles();
  expect(await findMarker(database, marker.id)).toEqual(marker);
  expect(await listImageFiles(services)).toHaveLength(2);
});
