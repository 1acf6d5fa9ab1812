import {rmSync} from 'node:fs';

import {fetchBackups} from '@/api/backups';
import {ConnectionError} from '@/api/errors';
import {InsufficientSpaceError} from '@/models/errors';

import {disconnectRoute} from '../../../test/fakeApi/FakeBackups';
import {VERSION_1_ARCHIVE} from '../../../test/fixtures/backup/archives';
import {
  countRequests,
  openBothDevices,
} from '../../../test/fixtures/backup/cloudDevices';
import {
  createControls,
  listCacheFiles,
  openTestDevice,
  readState,
  restoreArchive,
} from '../../../test/fixtures/backup/testDevice';
import {createCloudBackup} from './createCloudBackup';
import {restoreCloudBackup} from './restoreCloudBackup';

const IMAGE_DOWNLOAD_ROUTE = 'GET /backups/*/images/*';

it('resumes after a lost connection and a restart', async () => {
  const {source, target, api, backup} = await openBothDevices();
  const reconnect = disconnectRoute(api, IMAGE_DOWNLOAD_ROUTE, 7);
  await expect(
    restoreCloudBackup(target, backup, createControls()),
  ).rejects.toThrow(ConnectionError);
  await target.notebook.close();
  reconnect();
  api.requests.length = 0;
  const restartedTarget = await openTestDevice(target.services);

  await restoreCloudBackup(restartedTarget, backup, createControls());

  expect(countRequests(api, /^GET .*images/)).toBe(3);
  expect(await readState(restartedTarget)).toEqual(await readState(source));
});

it('leaves no downloaded file in the cache', async () => {
  const {target, backup} = await openBothDevices();

  await restoreCloudBackup(target, backup, createControls());

  expect(listCacheFiles(target)).toEqual([]);
});

it('reads only data.json into memory', async () => {
  const {target, backup} = await openBothDevices();
  const readBytes = jest.spyOn(target.files, 'readBytes');

  await restoreCloudBackup(target, backup, createControls());

  expect(new Set(readBytes.mock.calls.map(([path]) => path)).size).toBe(1);
});

it('asks before restoring without an image that the server lost', async () => {
  const {target, backup, server, images} = await openBothDevices();
  server.filesByHash.delete(images[0].sha256);
  const controls = createControls();

  await restoreCloudBackup(target, backup, controls);

  expect(controls.confirmRestore.mock.calls).toMatchObject([
    [{counts: {imageCount: 9}, missingImageCount: 1}],
  ]);
});

it('asks before restoring without an image that does not match its hash', async () => {
  const {target, backup, server, images} = await openBothDevices();
  server.filesByHash.set(images[0].sha256, Buffer.from('damaged'));
  const controls = createControls();

  await restoreCloudBackup(target, backup, controls);

  expect(controls.confirmRestore.mock.calls).toMatchObject([
    [{missingImageCount: 1}],
  ]);
});

it('rejects a data.json that does not match its hash', async () => {
  const {target, backup, server} = await openBothDevices();
  server.filesByHash.set(
    backup.data.sha256,
    Buffer.from('{"schemaVersion":1,"maps":[],"markers":[]}'),
  );

  await expect(
    restoreCloudBackup(target, backup, createControls()),
  ).rejects.toMatchObject({problem: {kind: 'unreadableData'}});
});

it('rejects when the backup is deleted during the download', async () => {
  const {target, backup, server} = await openBothDevices();
  const controls = createControls();
  controls.onProgress.mockImplementation(
    ({images}) => images && server.backupsById.clear(),
  );

  await expect(
    restoreCloudBackup(target, backup, controls),
  ).rejects.toMatchObject({status: 404});
});

it('rejects a newer schemaVersion before any download', async () => {
  const {target, api, backup} = await openBothDevices();

  await expect(
    restoreCloudBackup(target, {...backup, schemaVersion: 2}, createControls()),
  ).rejects.toMatchObject({problem: {kind: 'newerVersion'}});
  expect(api.requests).toEqual([]);
});

it('rejects when there is too little free space', async () => {
  const {target, backup} = await openBothDevices();
  target.files.freeSpaceBytes = 1000;

  await expect(
    restoreCloudBackup(target, backup, createControls()),
  ).rejects.toThrow(InsufficientSpaceError);
});

it('ignores the images that an interrupted restore of another backup left', async () => {
  const {source, target, api, backup} = await openBothDevices();
  const reconnect = disconnectRoute(api, IMAGE_DOWNLOAD_ROUTE, 7);
  await expect(
    restoreCloudBackup(target, backup, createControls()),
  ).rejects.toThrow(ConnectionError);
  reconnect();
  await restoreArchive(source, VERSION_1_ARCHIVE);
  await createCloudBackup(source, createControls());
  const [otherBackup] = await fetchBackups(target.api);

  await restoreCloudBackup(target, otherBackup, createControls());

  expect(await readState(target)).toEqual(await readState(source));
});

it('downloads an image again after a truncated transfer', async () => {
  const {target, api, backup} = await openBothDevices();
  api.routes[IMAGE_DOWNLOAD_ROUTE] = jest
    .fn(api.routes[IMAGE_DOWNLOAD_ROUTE])
    .mockReturnValueOnce({status: 200, body: Buffer.from('truncated')});

  const summary = await restoreCloudBackup(target, backup, createControls());

  expect(summary.missingImageCount).toBe(0);
});

it('reports a lost connection when each transfer is truncated at another offset', async () => {
  const {target, api, backup} = await openBothDevices();
  let sizeBytes = 0;
  api.routes[IMAGE_DOWNLOAD_ROUTE] = () => ({
    status: 200,
    body: Buffer.alloc(++sizeBytes),
  });

  await expect(
    restoreCloudBackup(target, backup, createControls()),
  ).rejects.toThrow(ConnectionError);
});

it('rejects without asking when the system removes a downloaded image', async () => {
  const {target, backup, images} = await openBothDevices();
  const imagePath = `${target.files.cacheDirectory}/backup-download/images/${images[0].sha256}.jpg`;
  const controls = createControls();
  controls.onProgress.mockImplementation(progress => {
    if (
      progress.step === 'downloading' &&
      progress.images?.completedCount === 10
    ) {
      rmSync(imagePath);
    }
  });

  await expect(restoreCloudBackup(target, backup, controls)).rejects.toThrow(
    'missingImageCount is 1 after staging; expected 0',
  );
  expect(controls.confirmRestore).not.toHaveBeenCalled();
});
