import {v4 as createUuid} from 'uuid';

import {
  type CloudBackup,
  fetchBackups,
  getBackupDataUrl,
  getBackupImageUrl,
} from '@/api/backups';
import {ApiError, ConnectionError} from '@/api/errors';
import {downloadFile} from '@/api/transfers';
import {runInStagingDirectory} from '@/features/export/stagingDirectory';
import {sumSizeBytes} from '@/models/fileSize';

import {
  IMAGE_DIRECTORY_NAME,
  getDistinctImages,
  getImageEntryPath,
} from './backupFormat';
import type {CloudBackupDependencies} from './createCloudBackup';
import {InvalidBackupError} from './errors';
import {listImagePaths} from './listImagePaths';
import {type OperationControls, processImages} from './operation';
import {type BackupData, readBackupData} from './readBackupData';
import {assertSpaceForRestore, listImages} from './restoreBackup';

interface DownloadedBackup {
  data: BackupData;
  /** Image records whose file is absent or damaged on the server. */
  unavailableImageCount: number;
}

interface DownloadContext extends CloudBackupDependencies, OperationControls {
  backup: CloudBackup;
  /** Holds each file until it is verified. */
  stagingDirectory: string;
}

/** Reads data.json, and downloads the images that `outputDirectory` lacks. */
export function downloadBackup(
  dependencies: CloudBackupDependencies,
  backup: CloudBackup,
  outputDirectory: string,
  controls: OperationControls,
): Promise<DownloadedBackup> {
  return runInStagingDirectory(dependencies.files, async stagingDirectory => {
    const context = {...dependencies, ...controls, backup, stagingDirectory};
    const data = await downloadData(context);
    const unavailableHashes = await downloadImages(
      context,
      data,
      outputDirectory,
    );
    const unavailableImages = listImages(data).filter(image =>
      unavailableHashes.has(image.sha256),
    );
    return {data, unavailableImageCount: unavailableImages.length};
  });
}

async function downloadData(context: DownloadContext): Promise<BackupData> {
  const {backup, files, notebook, onProgress} = context;
  onProgress({step: 'downloading'});
  await notebook.imageStore.assertFreeSpace(backup.data.sizeBytes);
  const path = await downloadVerifiedFile(
    context,
    getBackupDataUrl(backup.id),
    backup.data.sha256,
  );
  if (path === null) {
    throw new InvalidBackupError({kind: 'unreadableData'});
  }
  return readBackupData(files, path);
}

/** Resolves with the hashes of the images that are absent or damaged on the server. */
async function downloadImages(
  context: DownloadContext,
  data: BackupData,
  outputDirectory: string,
): Promise<Set<string>> {
  const {files, notebook, signal, onProgress} = context;
  const images = listImages(data);
  const distinctImages = getDistinctImages(images);
  const downloadedPaths = await listImagePaths(files, outputDirectory);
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

  const unavailableHashes = new Set<string>();
  await files.createDirectory(`${outputDirectory}/${IMAGE_DIRECTORY_NAME}`);
  await processImages(
    pendingImages,
    {signal, onProgress, step: 'downloading', totalCount: images.length},
    async ({sha256}) => {
      const path = await downloadImage(context, sha256);
      if (path === null) {
        unavailableHashes.add(sha256);
      } else {
        await files.moveFile(
          path,
          `${outputDirectory}/${getImageEntryPath(sha256)}`,
        );
      }
    },
  );
  return unavailableHashes;
}

/** Resolves with null if the image is absent or damaged on the server. */
async function downloadImage(
  context: DownloadContext,
  sha256: string,
): Promise<string | null> {
  const {api, backup} = context;
  try {
    return await downloadVerifiedFile(
      context,
      getBackupImageUrl(backup.id, sha256),
      sha256,
    );
  } catch (error) {
    // A download has no error code, so only the list distinguishes an absent image from a deleted backup.
    const isImageAbsent =
      error instanceof ApiError &&
      error.status === 404 &&
      (await fetchBackups(api)).some(({id}) => id === backup.id);
    if (isImageAbsent) {
      return null;
    }
    throw error;
  }
}

/**
 * Resolves with the file's path, or with null if it is damaged on the server.
 * An interrupted transfer can also resolve, so only two equal mismatches prove damage.
 */
async function downloadVerifiedFile(
  context: DownloadContext,
  url: string,
  expectedSha256: string,
): Promise<string | null> {
  const firstFile = await downloadStagingFile(context, url);
  if (firstFile.sha256 === expectedSha256) {
    return firstFile.path;
  }
  const secondFile = await downloadStagingFile(context, url);
  if (secondFile.sha256 === expectedSha256) {
    return secondFile.path;
  }
  if (secondFile.sha256 === firstFile.sha256) {
    return null;
  }
  throw new ConnectionError(`Two downloads of ${url} differ in sha256`);
}

async function downloadStagingFile(
  context: DownloadContext,
  url: string,
): Promise<{path: string; sha256: string}> {
  const {files, signal, stagingDirectory} = context;
  const path = `${stagingDirectory}/${createUuid()}`;
  await downloadFile(context, {url, path, signal});
  return {path, sha256: await files.computeSha256(path)};
}
