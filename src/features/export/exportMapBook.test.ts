import * as fc from 'fast-check';
import {globSync, readFileSync} from 'node:fs';
import {basename} from 'node:path';

import {getImagePath} from '@/features/images/imagePaths';

import {readFakeImage} from '../../../test/fakes/FakeImageResizer';
import {
  type FakeServices,
  createFakeServices,
} from '../../../test/fakes/createFakeServices';
import {
  mapBookArbitrary,
  markerArbitrary,
} from '../../../test/fixtures/import/arbitraries';
import {runWithNotebook, seedMapBook, seedMarker} from '../../../test/seed';
import {
  buildControls,
  buildFakeImage,
  importDocument,
  readNotebook,
} from '../../../test/transfer';
import {exportKmz} from './exportMapBook';

function shareKmz(
  services: FakeServices,
  mapId: string,
  controls = buildControls(),
) {
  return runWithNotebook(services, notebook =>
    exportKmz(notebook, services, mapId, controls),
  );
}

async function seedMapWithImages(name?: string) {
  const services = createFakeServices();
  const {id: mapId} = await seedMapBook(services, name ? {name} : {});
  const {images} = await seedMarker(services, mapId, {imageCount: 2});
  return {services, mapId, images};
}

function listExportedFiles({files}: FakeServices) {
  return globSync(`${files.cacheDirectory}/exports/**/*.*`).map(path =>
    basename(path),
  );
}

/** Gives each image its own content, so that an exchange of two images is detected. */
async function seedLabeledMarker(
  services: FakeServices,
  mapId: string,
  {imageLabels, ...fields},
) {
  const {images} = await seedMarker(services, mapId, {
    ...fields,
    imageCount: imageLabels.length,
  });
  for (const [index, {relativePath}] of images.entries()) {
    await services.files.writeText(
      getImagePath(services.files, relativePath),
      buildFakeImage(imageLabels[index]),
    );
  }
}

it('transfers any map with its images to another phone', async () => {
  const markersArbitrary = fc
    .array(markerArbitrary, {minLength: 1, maxLength: 4})
    .map(markers =>
      markers.map(({imagePaths, ...fields}, index) => ({
        ...fields,
        imageLabels: imagePaths.map(path => `${index} ${path}`),
      })),
    );

  await fc.assert(
    fc.asyncProperty(
      mapBookArbitrary,
      markersArbitrary,
      async (mapBook, markers) => {
        const sender = createFakeServices();
        const receiver = createFakeServices({api: sender.api});
        const {id: mapId} = await seedMapBook(sender, mapBook);
        for (const marker of markers) {
          await seedLabeledMarker(sender, mapId, marker);
        }

        await importDocument(
          receiver,
          readFileSync((await shareKmz(sender, mapId)).path),
        );

        const received = await readNotebook(receiver);
        expect(received.mapBooks).toMatchObject([{...mapBook}]);
        expect(
          received.markers.map(marker => ({
            ...marker,
            imageLabels: marker.images.map(
              ({relativePath}) =>
                readFakeImage(getImagePath(receiver.files, relativePath)).label,
            ),
          })),
        ).toMatchObject(markers);
      },
    ),
    {seed: 6, numRuns: 20},
  );
});

it('leaves only the archive, under a safe name', async () => {
  const {services, mapId} = await seedMapWithImages('Spain/Portugal?');

  await shareKmz(services, mapId);

  expect(listExportedFiles(services)).toEqual(['Spain Portugal.kmz']);
});

it('omits and counts an image whose file is missing', async () => {
  const {services, mapId, images} = await seedMapWithImages();
  await services.files.deletePath(
    getImagePath(services.files, images[0].relativePath),
  );

  const {path, missingImageCount} = await shareKmz(services, mapId);

  expect(missingImageCount).toBe(1);
  expect(
    (await services.zip.listEntries(path)).map(entry => entry.path),
  ).toEqual(['doc.kml', 'files/2.jpg']);
});

it('rejects an archive that lacks an entry', async () => {
  const {services, mapId} = await seedMapWithImages();
  const {listEntries} = services.zip;
  jest
    .spyOn(services.zip, 'listEntries')
    .mockImplementation(async path => (await listEntries(path)).slice(1));

  await expect(shareKmz(services, mapId)).rejects.toThrow(
    'Archive entries total',
  );
});

it('leaves no file when cancelled', async () => {
  const {services, mapId} = await seedMapWithImages();
  const controller = new AbortController();
  const controls = {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };

  await expect(shareKmz(services, mapId, controls)).rejects.toMatchObject({
    name: 'AbortError',
  });

  expect(listExportedFiles(services)).toEqual([]);
});
