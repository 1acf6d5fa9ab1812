import {writeFileSync} from 'node:fs';

import {fetchBackups} from '@/api/backups';
import {ConnectionError} from '@/api/errors';
import {findBackupRecord} from '@/database/backupRepository';
import {signOut} from '@/features/account/session';
import {getImagePath} from '@/features/images/imagePaths';
import {InsufficientSpaceError} from '@/models/errors';

import {seedPaidSession, seedSession} from '../../../test/account';
import {
  disconnectRoute,
  installFakeBackups,
} from '../../../test/fakeApi/FakeBackups';
import type {FakeApi} from '../../../test/fakeApi/createFakeApi';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {
  createControls,
  listCacheFiles,
  openTestDevice,
  readState,
} from '../../../test/fixtures/backup/testDevice';
import {seedMapBook, seedMarker} from '../../../test/seed';
import {createCloudBackup} from './createCloudBackup';
import {restoreCloudBackup} from './restoreCloudBackup';

/** A paid device with one marker and ten images. */
async function openSourceDevice() {
  const services = createFakeServices();
  const server = installFakeBackups(services.api);
  await seedPaidSession(services);
  const {id: mapId} = await seedMapBook(services);
  const {images} = await seedMarker(services, mapId, {imageCount: 10});
  return {
    source: await openTestDevice(services),
    api: services.api,
    server,
    mapId,
    images,
  };
}

/** Also backs it up, and signs in on an empty device. */
async function openBothDevices() {
  const context = await openSourceDevice();
  await createCloudBackup(context.source, createControls());
  const target = await openTestDevice(createFakeServices({api: context.api}));
  await seedSession(target.services);
  const [backup] = await fetchBackups(target.api);
  context.api.requests.length = 0;
  return {...context, target, backup};
}

function countRequests(api: FakeApi, pattern: RegExp) {
  return api.requests.filter(({operation}) => pattern.test(operation)).length;
}

describe('createCloudBackup', () => {
  it('uploads nothing for an unchanged notebook', async () => {
    const {source, api} = await openBothDevices();

    await createCloudBackup(source, createControls());

    expect(countRequests(api, /^PUT/)).toBe(0);
  });

  it('uploads only the image that the server lacks', async () => {
    const {source, api, mapId} = await openBothDevices();
    await seedMarker(source.services, mapId, {imageCount: 11});

    await createCloudBackup(source, createControls());

    expect(countRequests(api, /^PUT .*images/)).toBe(1);
  });

  it.each(['android', 'ios'] as const)(
    'resumes after a lost connection and a restart on %s',
    async platform => {
      const {source, api} = await openSourceDevice();
      source.fileTransfer.platform = platform;
      const reconnect = disconnectRoute(api, 'PUT /backups/*/images/*', 7);
      await expect(createCloudBackup(source, createControls())).rejects.toThrow(
        ConnectionError,
      );
      await source.notebook.close();
      reconnect();
      api.requests.length = 0;

      await createCloudBackup(
        await openTestDevice(source.services),
        createControls(),
      );

      expect(countRequests(api, /^PUT/)).toBe(3);
      expect(await fetchBackups(source.api)).toMatchObject([{imageCount: 10}]);
    },
  );

  it('runs four uploads at a time and starts no more after a failure', async () => {
    const {source, api} = await openSourceDevice();
    disconnectRoute(api, 'PUT /backups/*/images/*');

    await expect(createCloudBackup(source, createControls())).rejects.toThrow(
      ConnectionError,
    );

    expect(countRequests(api, /^PUT .*images/)).toBe(4);
  });

  it('neither completes nor records a cancelled backup', async () => {
    const {source} = await openSourceDevice();
    const controller = new AbortController();
    const controls = createControls(controller.signal);
    controls.onProgress.mockImplementation(
      ({step}) => step === 'uploading' && controller.abort(),
    );

    await expect(createCloudBackup(source, controls)).rejects.toMatchObject({
      name: 'AbortError',
    });

    expect(await fetchBackups(source.api)).toEqual([]);
    expect(
      await findBackupRecord(source.notebook.database, 'cloud'),
    ).toBeNull();
  });

  it('keeps no record after signing out', async () => {
    const {source} = await openBothDevices();

    await signOut({...source, secureStorage: source.services.secureStorage});

    expect(
      await findBackupRecord(source.notebook.database, 'cloud'),
    ).toBeNull();
  });

  it('omits and counts a damaged image', async () => {
    const {source, images} = await openSourceDevice();
    writeFileSync(
      getImagePath(source.files, images[0].relativePath),
      'damaged',
    );

    const {missingImageCount} = await createCloudBackup(
      source,
      createControls(),
    );

    expect(missingImageCount).toBe(1);
    expect(await fetchBackups(source.api)).toMatchObject([{imageCount: 9}]);
  });
});

describe('restoreCloudBackup', () => {
  it('resumes after a lost connection and a restart', async () => {
    const {source, target, api, backup} = await openBothDevices();
    const reconnect = disconnectRoute(api, 'GET /backups/*/images/*', 7);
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
      restoreCloudBackup(
        target,
        {...backup, schemaVersion: 2},
        createControls(),
      ),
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
});
