import {v4 as createUuid} from 'uuid';

import {
  type CloudBackup,
  fetchBackups,
  getBackupDataUrl,
  getBackupImageUrl,
} from '@/api/backups';
import {ApiError} from '@/api/errors';
import {downloadFile} from '@/api/transfers';
import {
  deleteTemporaryPath,
  runInStagingDirectory,
} from '@/features/export/stagingDirectory';
import type {BackupSummary} from '@/models/backup';

import {
  IMAGE_DIRECTORY_NAME,
  SCHEMA_VERSION,
  getDistinctImages,
  getImageEntryPath,
  sumSizeBytes,
} from './backupFormat';
import type {CloudBackupDependencies} from './createCloudBackup';
import {InvalidBackupError} from './errors';
import {type OperationControls, processImages} from './operation';
import {type BackupData, readBackupData} from './readBackupData';
import {
  type RestoreControls,
  assertSpaceForRestore,
  listImages,
  restoreBackup,
} from './restoreBackup';
import {listImagePaths} from './snapshot';

/** Verified images stay after a failure or a kill, so calling it again resumes the download. */
export async function restoreCloudBackup(
  dependencies: CloudBackupDependencies,
  backup: CloudBackup,
  controls: RestoreControls,
): Promise<BackupSummary> {
  const {files} = dependencies;
  if (backup.schemaVersion > SCHEMA_VERSION) {
    throw new InvalidBackupError({
      kind: 'newerVersion',
      schemaVersion: backup.schemaVersion,
    });
  }
  const downloadDirectory = `${files.cacheDirectory}/backup-download`;
  try {
    const data = await downloadBackup(
      dependencies,
      backup,
      downloadDirectory,
      controls,
    );
    const summary = await restoreBackup(
      dependencies,
      {data, directory: downloadDirectory, acceptedMissingCount: 0},
      controls,
    );
    await deleteTemporaryPath(files, downloadDirectory);
    return summary;
  } catch (error) {
    if (controls.signal.aborted) {
      await deleteTemporaryPath(files, downloadDirectory);
    }
    throw error;
  }
}

function downloadBackup(
  dependencies: CloudBackupDependencies,
  backup: CloudBackup,
  downloadDirectory: string,
  controls: OperationControls,
): Promise<BackupData> {
  const {files, notebook} = dependencies;
  return runInStagingDirectory(files, async stagingDirectory => {
    /** Resolves with null for a damaged file. */
    async function downloadVerifiedFile(url: string, sha256: string) {
      const path = `${stagingDirectory}/${createUuid()}`;
      await downloadFile(dependencies, {url, path, signal: controls.signal});
      return (await files.computeSha256(path)) === sha256 ? path : null;
    }

    controls.onProgress({step: 'downloading'});
    await notebook.imageStore.assertFreeSpace(backup.data.sizeBytes);
    const dataPath = await downloadVerifiedFile(
      getBackupDataUrl(backup.id),
      backup.data.sha256,
    );
    if (dataPath === null) {
      throw new InvalidBackupError({kind: 'unreadableData'});
    }
    const data = await readBackupData(files, dataPath);

    const images = listImages(data);
    const distinctImages = getDistinctImages(images);
    const downloadedPaths = await listImagePaths(files, downloadDirectory);
    const pendingImages = distinctImages.filter(
      image => !downloadedPaths.has(getImageEntryPath(image.sha256)),
    );
    const duplicateSizeBytes =
      sumSizeBytes(images) - sumSizeBytes(distinctImages);
    await assertSpaceForRestore(
      notebook,
      data,
      sumSizeBytes(pendingImages) + duplicateSizeBytes,
    );

    await files.createDirectory(`${downloadDirectory}/${IMAGE_DIRECTORY_NAME}`);
    await processImages(
      pendingImages,
      {...controls, step: 'downloading', totalCount: images.length},
      async ({sha256}) => {
        try {
          const path = await downloadVerifiedFile(
            getBackupImageUrl(backup.id, sha256),
            sha256,
          );
          if (path !== null) {
            await files.moveFile(
              path,
              `${downloadDirectory}/${getImageEntryPath(sha256)}`,
            );
          }
        } catch (error) {
          if (!(await isImageMissing(dependencies, backup.id, error))) {
            throw error;
          }
        }
      },
    );
    return data;
  });
}

/** A download has no error code, so only the list distinguishes a missing image from a deleted backup. */
async function isImageMissing(
  {api}: CloudBackupDependencies,
  backupId: string,
  error: unknown,
): Promise<boolean> {
  return (
    error instanceof ApiError &&
    error.status === 404 &&
    (await fetchBackups(api)).some(({id}) => id === backupId)
  );
}
