import {strFromU8} from 'fflate';
import {rmSync, writeFileSync} from 'node:fs';

import {getImagePath} from '@/features/images/imagePaths';
import {createMarker} from '@/features/notebook/markers';
import {replaceNotebook} from '@/features/notebook/replaceNotebook';
import {InsufficientSpaceError} from '@/models/errors';

import {seedEntitledSession} from '../../../test/account';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {buildMapBookFields, buildMarkerFields} from '../../../test/fields';
import {
  readArchiveFiles,
  readDataJson,
} from '../../../test/fixtures/backup/archives';
import {
  createControls,
  exportArchive,
  listCacheFiles,
  openFixtureDevice,
  openTestDevice,
} from '../../../test/fixtures/backup/testDevice';
import {seedDeletedMapBook, seedMapBook, seedMarker} from '../../../test/seed';
import {createBackupFile} from './createBackupFile';
import {EmptyBackupError} from './errors';

it('writes the files of the version 1 fixture byte for byte', async () => {
  const device = await openFixtureDevice();

  expect(readArchiveFiles(await exportArchive(device))).toEqual(
    readArchiveFiles(),
  );
});

it('writes the same data.json whatever the account, the entitlement and the time', async () => {
  const services = createFakeServices();
  await seedEntitledSession(services);
  const device = await openFixtureDevice(services);
  services.clock.advanceTime(60_000);

  const files = readArchiveFiles(await exportArchive(device));

  expect(strFromU8(files['data.json'])).toBe(
    strFromU8(readArchiveFiles()['data.json']),
  );
});

it('omits Recently deleted', async () => {
  const services = createFakeServices();
  await seedMapBook(services, {name: 'Kept'});
  await seedDeletedMapBook(services, (await seedMapBook(services)).id);

  const {maps} = readDataJson(
    await exportArchive(await openTestDevice(services)),
  );

  expect(maps).toMatchObject([{name: 'Kept'}]);
});

it('keeps its snapshot when everything is deleted during the backup', async () => {
  const device = await openFixtureDevice();
  jest
    .spyOn(device.files, 'getFreeSpaceBytes')
    .mockImplementationOnce(async () => {
      await replaceNotebook(device.notebook, {mapBooks: [], markers: []});
      await device.notebook.imageStore.removeUnreferencedFiles();
      return device.files.freeSpaceBytes;
    });

  expect(readArchiveFiles(await exportArchive(device))).toEqual(
    readArchiveFiles(),
  );
});

it('writes notes that span several chunks', async () => {
  const device = await openTestDevice();
  const note = '🚋'.repeat(5000);
  await replaceNotebook(device.notebook, {
    mapBooks: [{...buildMapBookFields(), id: 'map'}],
    markers: Array(60).fill({...buildMarkerFields({note}), mapId: 'map'}),
  });

  const {markers} = readDataJson(await exportArchive(device));

  expect(markers.filter(marker => marker.note === note)).toHaveLength(60);
});

it.each([
  ['missing', (path: string) => rmSync(path)],
  ['damaged', (path: string) => writeFileSync(path, 'damaged')],
])('omits and counts an image whose file is %s', async (_, breakFile) => {
  const services = createFakeServices();
  const {images} = await seedMarker(
    services,
    (await seedMapBook(services)).id,
    {imageCount: 2},
  );
  breakFile(getImagePath(services.files, images[0].relativePath));

  const file = await createBackupFile(
    await openTestDevice(services),
    createControls(),
  );

  expect(file).toMatchObject({counts: {imageCount: 1}, missingImageCount: 1});
  expect(
    readDataJson(await services.files.readBytes(file.path)).markers[0].images,
  ).toMatchObject([{id: images[1].id}]);
});

it('omits and counts an image whose file cannot be read', async () => {
  const device = await openFixtureDevice();
  jest
    .spyOn(device.files, 'computeSha256')
    .mockRejectedValueOnce(new Error('EIO'));

  const file = await createBackupFile(device, createControls());

  expect(file).toMatchObject({counts: {imageCount: 2}, missingImageCount: 1});
});

it('omits and counts an image that was stored empty', async () => {
  const device = await openFixtureDevice();
  const path = `${device.files.cacheDirectory}/empty.jpg`;
  writeFileSync(path, '');
  const image = await device.notebook.imageStore
    .createDraft()
    .adoptImage(path, {width: 1, height: 1});
  await createMarker(
    device.notebook,
    readDataJson().maps[0].id,
    buildMarkerFields({images: [image]}),
  );

  const file = await createBackupFile(device, createControls());

  expect(file).toMatchObject({counts: {imageCount: 3}, missingImageCount: 1});
});

it('rejects a data.json that is too large to restore', async () => {
  const device = await openFixtureDevice();
  jest.spyOn(device.files, 'getFileSize').mockResolvedValue(257 * 1024 ** 2);

  await expect(exportArchive(device)).rejects.toMatchObject({
    problem: {kind: 'fileTooLarge'},
  });
});

it('rejects an empty notebook', async () => {
  await expect(exportArchive(await openTestDevice())).rejects.toThrow(
    EmptyBackupError,
  );
});

it('rejects when there is too little free space', async () => {
  const device = await openFixtureDevice();
  device.files.freeSpaceBytes = 1000;

  await expect(exportArchive(device)).rejects.toThrow(InsufficientSpaceError);
});

it('rejects and deletes an archive in which the archiver skipped entries', async () => {
  const device = await openFixtureDevice();
  const {createArchive} = device.zip;
  device.zip.createArchive = async (directory, path) => {
    rmSync(`${directory}/images`, {recursive: true});
    await createArchive(directory, path);
  };

  await expect(exportArchive(device)).rejects.toThrow(/^Archive entries total/);
  expect(listCacheFiles(device)).toEqual([]);
});

it('leaves no file after a cancel', async () => {
  const device = await openFixtureDevice();
  const controller = new AbortController();
  const controls = createControls(controller.signal);
  controls.onProgress.mockImplementation(
    ({step}) => step === 'copying' && controller.abort(),
  );

  await expect(createBackupFile(device, controls)).rejects.toMatchObject({
    name: 'AbortError',
  });
  expect(listCacheFiles(device)).toEqual([]);
});
