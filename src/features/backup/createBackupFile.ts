import dayjs from 'dayjs';

import {exportArchive} from '@/features/export/exportArchive';
import {getImagePath} from '@/features/images/imagePaths';
import type {BackupSummary} from '@/models/backup';
import {sumSizeBytes} from '@/models/fileSize';
import type {DocumentService} from '@/services/DocumentService';
import type {OutgoingFile} from '@/services/ShareService';
import type {ZipService} from '@/services/ZipService';

import {
  IMAGE_DIRECTORY_NAME,
  getDistinctImages,
  getImageEntryPath,
} from './backupFormat';
import {
  type BackupStorage,
  type OperationControls,
  processImages,
  recordBackup,
} from './operation';
import {runWithSnapshot, verifyImages} from './snapshot';

export interface BackupFileDependencies extends BackupStorage {
  zip: ZipService;
}

export interface BackupFile extends OutgoingFile, BackupSummary {
  fileName: string;
  sizeBytes: number;
}

/** Writes the zip into the exports directory, from where it can be saved or shared. */
export function createBackupFile(
  dependencies: BackupFileDependencies,
  controls: OperationControls,
): Promise<BackupFile> {
  const {notebook, files} = dependencies;
  return runWithSnapshot(dependencies, controls, async snapshot => {
    const {directory, dataSizeBytes, counts, missingImageCount} = snapshot;
    const images = getDistinctImages(snapshot.images);
    const contentSizeBytes = dataSizeBytes + sumSizeBytes(images);
    // Once for the staged copies and once for the archive.
    await notebook.imageStore.assertFreeSpace(2 * contentSizeBytes);

    await verifyImages(files, images, controls);
    await files.createDirectory(`${directory}/${IMAGE_DIRECTORY_NAME}`);
    await processImages(
      images,
      {...controls, step: 'copying', totalCount: counts.imageCount},
      image =>
        files.copyFile(
          getImagePath(files, image.relativePath),
          `${directory}/${getImageEntryPath(image.sha256)}`,
        ),
    );

    controls.onProgress({step: 'archiving'});
    const fileName = `Pinfolio-${dayjs(notebook.getTimestamp()).format('YYYY-MM-DD-HHmm')}.zip`;
    const path = await exportArchive(dependencies, {
      directory,
      contentSizeBytes,
      fileName,
      signal: controls.signal,
    });
    const sizeBytes = await files.getFileSize(path);
    return {
      path,
      fileName,
      mimeType: 'application/zip',
      sizeBytes,
      counts,
      missingImageCount,
    };
  });
}

/** Only "Save as" counts as the last backup, because a share does not prove delivery. */
export async function saveBackupFile(
  {notebook, documents}: BackupStorage & {documents: DocumentService},
  file: BackupFile,
): Promise<'saved' | 'cancelled'> {
  const result = await documents.saveDocument(file);
  if (result === 'saved') {
    await recordBackup(notebook, {
      kind: 'localFile',
      status: 'done',
      sizeBytes: file.sizeBytes,
    });
  }
  return result;
}
