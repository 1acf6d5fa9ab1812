import {strToU8, zipSync} from 'fflate';

import {
  FIRST_IMAGE_PATH,
  VERSION_1_ARCHIVE,
  buildArchive,
  readArchiveFiles,
  readDataJson,
} from '../../../test/fixtures/backup/archives';
import {
  createControls,
  listCacheFiles,
  openFixtureDevice,
  openTestDevice,
  readState,
  restoreArchive,
} from '../../../test/fixtures/backup/testDevice';
import {listImageFiles} from '../../../test/seed';

const LOCAL_HEADER_SIZE_BYTES = 30;

function buildArchiveWithCorruptImage() {
  const files = readArchiveFiles();
  const archive = zipSync({
    [FIRST_IMAGE_PATH]: files[FIRST_IMAGE_PATH],
    ...files,
  });
  // The first entry's deflate stream then starts with an invalid block type.
  archive[LOCAL_HEADER_SIZE_BYTES + FIRST_IMAGE_PATH.length] = 0xff;
  return archive;
}

it('restores the other images when one entry cannot be extracted', async () => {
  const summary = await restoreArchive(
    await openTestDevice(),
    buildArchiveWithCorruptImage(),
  );

  expect(summary).toMatchObject({
    counts: {imageCount: 2},
    missingImageCount: 1,
  });
});

it('counts missing images in its one confirmation', async () => {
  const controls = createControls();

  await restoreArchive(
    await openTestDevice(),
    zipSync({'data.json': strToU8(JSON.stringify(readDataJson()))}),
    controls,
  );

  expect(controls.confirmRestore.mock.calls).toEqual([
    [
      {
        counts: {mapCount: 2, markerCount: 3, imageCount: 0},
        missingImageCount: 3,
      },
    ],
  ]);
});

it('asks again when an image does not match its hash', async () => {
  const controls = createControls();

  await restoreArchive(
    await openTestDevice(),
    buildArchive({[FIRST_IMAGE_PATH]: 'damaged'}),
    controls,
  );

  expect(controls.confirmRestore.mock.calls).toMatchObject([
    [{missingImageCount: 0}],
    [{missingImageCount: 1}],
  ]);
});

it('changes nothing when the user declines after the images are staged', async () => {
  const device = await openTestDevice();
  const controls = createControls();
  controls.confirmRestore
    .mockResolvedValueOnce(undefined)
    .mockRejectedValueOnce(new Error('declined'));

  await expect(
    restoreArchive(
      device,
      buildArchive({[FIRST_IMAGE_PATH]: 'damaged'}),
      controls,
    ),
  ).rejects.toThrow('declined');

  expect((await readState(device)).mapBooks).toEqual([]);
  await device.notebook.close();
  expect(await listImageFiles(device.services)).toEqual([]);
});

it('removes the old images and the staging files afterwards', async () => {
  const device = await openFixtureDevice();
  const oldPaths = await listImageFiles(device.services);

  await restoreArchive(device, VERSION_1_ARCHIVE);
  await device.notebook.close();

  const newPaths = await listImageFiles(device.services);
  expect(newPaths).toHaveLength(3);
  expect(newPaths.filter(path => oldPaths.includes(path))).toEqual([]);
  expect(listCacheFiles(device)).toEqual([]);
});
