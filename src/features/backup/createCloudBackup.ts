import {
  type CloudBackup,
  completeBackup,
  fetchBackups,
  fetchMissingFiles,
  getBackupDataUrl,
  getBackupImageUrl,
  startBackup,
} from '@/api/backups';
import {ApiError} from '@/api/errors';
import type {ApiSchemas} from '@/api/schemas';
import {type TransferDependencies, uploadFile} from '@/api/transfers';
import {deleteBackupRow} from '@/database/backupRepository';
import {getImagePath} from '@/features/images/imagePaths';
import {
  type BackupRecord,
  type BackupSummary,
  isMuchSmaller,
} from '@/models/backup';
import type {NotebookCounts} from '@/models/notebookContents';
import type {FileService} from '@/services/FileService';

import {SCHEMA_VERSION, getDistinctImages} from './backupFormat';
import {
  type BackupStorage,
  type OperationControls,
  processImages,
  recordBackup,
} from './operation';
import {type BackupSnapshot, runWithSnapshot, verifyImages} from './snapshot';

export const MAX_CLOUD_IMAGE_COUNT = 50_000;

export type CloudBackupDependencies = BackupStorage & TransferDependencies;

export interface CloudBackupControls extends OperationControls {
  /** Resolves to continue, and rejects to stop before anything is uploaded. */
  confirmSmallerBackup: (
    counts: NotebookCounts,
    latestBackup: CloudBackup,
  ) => Promise<void>;
}

/** Uploads only the files that the server lacks, so calling it again resumes a failed backup. */
export async function createCloudBackup(
  dependencies: CloudBackupDependencies,
  controls: CloudBackupControls,
): Promise<BackupSummary> {
  const {api, files, notebook} = dependencies;
  const [latestBackup] = await fetchBackups(api);

  return runWithSnapshot(dependencies, controls, async snapshot => {
    const {counts, missingImageCount} = snapshot;
    if (latestBackup !== undefined && isMuchSmaller(counts, latestBackup)) {
      await controls.confirmSmallerBackup(counts, latestBackup);
    }
    const manifest = await createManifest(files, snapshot);
    controls.signal.throwIfAborted();
    const {id, sizeBytes} = await startBackup(api, manifest);
    const recordStatus = (status: BackupRecord['status']) =>
      recordBackup(notebook, {kind: 'cloud', status, sizeBytes});

    await recordStatus('uploading');
    try {
      await uploadMissingFiles(dependencies, id, snapshot, controls);
      controls.signal.throwIfAborted();
      await completeBackup(api, id);
    } catch (error) {
      if (controls.signal.aborted) {
        await notebook.database.runTransaction(transaction =>
          deleteBackupRow(transaction, 'cloud'),
        );
      } else {
        await recordStatus('failed');
      }
      throw error;
    }
    await recordStatus('done');
    return {counts, missingImageCount};
  });
}

async function createManifest(
  files: FileService,
  {counts, dataPath, dataSizeBytes, images}: BackupSnapshot,
): Promise<ApiSchemas['BackupManifest']> {
  const distinctImages = getDistinctImages(images);
  if (distinctImages.length > MAX_CLOUD_IMAGE_COUNT) {
    // The server refuses a much longer manifest by its size alone, without this code.
    throw new ApiError(413, {
      code: 'too_many_images',
      message: `images has ${distinctImages.length} entries; maximum is ${MAX_CLOUD_IMAGE_COUNT}`,
    });
  }
  return {
    schemaVersion: SCHEMA_VERSION,
    ...counts,
    data: {
      sha256: await files.computeSha256(dataPath),
      sizeBytes: dataSizeBytes,
    },
    images: distinctImages.map(({sha256, sizeBytes}) => ({sha256, sizeBytes})),
  };
}

async function uploadMissingFiles(
  dependencies: CloudBackupDependencies,
  backupId: string,
  snapshot: BackupSnapshot,
  controls: OperationControls,
): Promise<void> {
  const {api, files} = dependencies;
  const {signal} = controls;
  const {isDataMissing, imageIds} = await fetchMissingFiles(api, backupId);
  const missingHashes = new Set(imageIds);
  const images = getDistinctImages(snapshot.images).filter(image =>
    missingHashes.has(image.sha256),
  );
  await verifyImages(files, images, controls);

  controls.onProgress({step: 'uploading'});
  if (isDataMissing) {
    await uploadFile(dependencies, {
      url: getBackupDataUrl(backupId),
      path: snapshot.dataPath,
      signal,
    });
  }
  await processImages(
    images,
    {...controls, step: 'uploading', totalCount: snapshot.counts.imageCount},
    image =>
      uploadFile(dependencies, {
        url: getBackupImageUrl(backupId, image.sha256),
        path: getImagePath(files, image.relativePath),
        signal,
      }),
  );
}
