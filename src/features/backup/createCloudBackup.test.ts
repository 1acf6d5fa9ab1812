import {writeFileSync} from 'node:fs';

import {fetchBackups} from '@/api/backups';
import {ConnectionError} from '@/api/errors';
import {deleteAccountRow} from '@/database/accountRepository';
import {findBackupRecord} from '@/database/backupRepository';
import {getImagePath} from '@/features/images/imagePaths';

import {disconnectRoute} from '../../../test/fakeApi/FakeBackups';
import {
  countRequests,
  openBothDevices,
  openSourceDevice,
} from '../../../test/fixtures/backup/cloudDevices';
import {
  createControls,
  openTestDevice,
} from '../../../test/fixtures/backup/testDevice';
import {seedMarker} from '../../../test/seed';
import {createCloudBackup} from './createCloudBackup';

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
  expect(await findBackupRecord(source.notebook.database, 'cloud')).toBeNull();
});

it('deletes the record with its account', async () => {
  const {source} = await openBothDevices();

  await source.notebook.database.runTransaction(deleteAccountRow);

  expect(await findBackupRecord(source.notebook.database, 'cloud')).toBeNull();
});

it('omits and counts a damaged image', async () => {
  const {source, images} = await openSourceDevice();
  writeFileSync(getImagePath(source.files, images[0].relativePath), 'damaged');

  const {missingImageCount} = await createCloudBackup(source, createControls());

  expect(missingImageCount).toBe(1);
  expect(await fetchBackups(source.api)).toMatchObject([{imageCount: 9}]);
});

it('keeps no record when the account is unlinked during the upload', async () => {
  const {source, api} = await openSourceDevice();
  api.routes['PUT /backups/*/data'] = async () => {
    await source.notebook.database.runTransaction(deleteAccountRow);
    return 'disconnect';
  };

  await expect(createCloudBackup(source, createControls())).rejects.toThrow(
    ConnectionError,
  );

  expect(await findBackupRecord(source.notebook.database, 'cloud')).toBeNull();
});
