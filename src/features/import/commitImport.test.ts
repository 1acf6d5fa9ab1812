import {StorageFullError} from '@/models/errors';

import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {
  buildKml,
  buildPlacemark,
  buildPlacemarks,
  buildZip,
} from '../../../test/fixtures/import/generatedFiles';
import {
  listImageFiles,
  seedMapBook,
  seedMarker,
  simulateFullDatabase,
} from '../../../test/seed';
import {
  buildControls,
  buildFakeImage,
  importDocument,
  readNotebook,
} from '../../../test/transfer';

const EMPTY_NOTEBOOK = {mapBooks: [], markers: [], tags: []};

function buildKmz(firstImage = buildFakeImage('first')) {
  return buildZip({
    'doc.kml': buildKml(
      'Porto',
      buildPlacemark('Bridge', {imagePaths: ['a.jpg', 'b.jpg']}),
    ),
    'a.jpg': firstImage,
    'b.jpg': buildFakeImage('second'),
  });
}

it('attaches resized images', async () => {
  const services = createFakeServices();

  await importDocument(services, buildKmz());

  expect((await readNotebook(services)).markers).toMatchObject([
    {title: 'Bridge', images: [{width: 2048}, {width: 2048}]},
  ]);
});

it('reports an unreadable image and imports the rest', async () => {
  const services = createFakeServices();

  const outcome = await importDocument(services, buildKmz('not an image'));

  expect(outcome.failedImageTitles).toEqual(['Bridge']);
  expect((await readNotebook(services)).markers).toMatchObject([
    {imageCount: 1},
  ]);
});

it('keeps the markers of an existing map', async () => {
  const services = createFakeServices();
  const {id: mapId} = await seedMapBook(services);
  await seedMarker(services, mapId);

  await importDocument(services, buildKmz(), {
    destination: {kind: 'existingMap', mapId},
  });

  expect(await readNotebook(services)).toMatchObject({
    mapBooks: [{name: 'Tokyo coffee'}],
    markers: [{title: 'Corner Roastery'}, {title: 'Bridge'}],
  });
});

it('leaves only the staged document among the import files', async () => {
  const services = createFakeServices();

  await importDocument(services, buildKmz('not an image'));

  expect(
    await services.files.listDirectory(
      `${services.files.cacheDirectory}/imports`,
    ),
  ).toHaveLength(1);
});

it('leaves no row or image when the commit fails', async () => {
  const services = createFakeServices();
  await readNotebook(services);
  const restoreDatabase = simulateFullDatabase(services);

  await expect(importDocument(services, buildKmz())).rejects.toThrow(
    StorageFullError,
  );

  restoreDatabase();
  expect(await readNotebook(services)).toEqual(EMPTY_NOTEBOOK);
  expect(await listImageFiles(services)).toEqual([]);
});

it('imports nothing when there is no space for an image', async () => {
  const services = createFakeServices();
  jest.spyOn(services.files, 'getFreeSpaceBytes').mockResolvedValue(0);

  await expect(importDocument(services, buildKmz())).rejects.toThrow(
    StorageFullError,
  );

  expect(await readNotebook(services)).toEqual(EMPTY_NOTEBOOK);
});

it('rolls back when cancelled between two batches of markers', async () => {
  const services = createFakeServices();
  const controller = new AbortController();
  const controls = buildControls({
    signal: controller.signal,
    onProgress: progress =>
      progress?.completedCount === 500 && controller.abort(),
  });

  await expect(
    importDocument(services, buildKml('Porto', buildPlacemarks(501)), {
      controls,
    }),
  ).rejects.toMatchObject({name: 'AbortError'});

  expect(await readNotebook(services)).toEqual(EMPTY_NOTEBOOK);
});

it('reports the progress of images and then of markers', async () => {
  const onProgress = jest.fn();

  await importDocument(createFakeServices(), buildKmz(), {
    controls: buildControls({onProgress}),
  });

  expect(onProgress.mock.calls.flat()).toEqual([
    {itemKind: 'image', completedCount: 0, totalCount: 2},
    {itemKind: 'image', completedCount: 1, totalCount: 2},
    {itemKind: 'marker', completedCount: 0, totalCount: 1},
    {itemKind: 'marker', completedCount: 1, totalCount: 1},
  ]);
});
