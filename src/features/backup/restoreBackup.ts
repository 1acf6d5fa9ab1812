import type {ImageDraft} from '@/features/images/imageStore';
import type {Notebook} from '@/features/notebook/notebook';
import {replaceNotebook} from '@/features/notebook/replaceNotebook';
import type {BackupSummary} from '@/models/backup';
import type {StoredImage} from '@/models/markerImage';
import type {FileService} from '@/services/FileService';

import {type BackupImage, getImageEntryPath} from './backupFormat';
import {listImagePaths} from './listImagePaths';
import {
  type BackupStorage,
  type OperationControls,
  processImages,
} from './operation';
import type {BackupData} from './readBackupData';

/** The rows and their search texts, once in the write-ahead log and once in the database. */
const DATABASE_BYTES_PER_DATA_BYTE = 4;

export interface RestoreControls extends OperationControls {
  /** Resolves to continue, and rejects to stop with nothing changed. */
  confirmRestore: (summary: BackupSummary) => Promise<void>;
}

interface StagedBackup {
  data: BackupData;
  /** Holds the backup's image directory. */
  directory: string;
  /** The user has accepted this many missing images, and is asked again if there are more. */
  acceptedMissingCount: number;
}

/**
 * Replaces the notebook with `data`, moving its images out of `directory`.
 * Until the commit, the new files are unreferenced and the old ones untouched;
 * a launch removes whichever set has no rows.
 */
export function restoreBackup(
  {notebook, files}: BackupStorage,
  {data, directory, acceptedMissingCount}: StagedBackup,
  controls: RestoreControls,
): Promise<BackupSummary> {
  return notebook.imageStore.runWithRemovalDeferred(async () => {
    const draft = notebook.imageStore.createDraft();
    try {
      const filesById = await stageImages(
        files,
        draft,
        listImages(data),
        directory,
        controls,
      );
      const summary = summarizeBackup(data, filesById.size);
      if (summary.missingImageCount > acceptedMissingCount) {
        await controls.confirmRestore(summary);
      }
      const markers = data.markers.map(marker => ({
        ...marker,
        images: marker.images.flatMap(({id, width, height, createdAt}) => {
          const file = filesById.get(id);
          return file ? [{...file, id, width, height, createdAt}] : [];
        }),
      }));
      controls.signal.throwIfAborted();
      controls.onProgress({step: 'replacing'});
      await replaceNotebook(notebook, {mapBooks: data.mapBooks, markers});
      return summary;
    } finally {
      await draft.release();
    }
  });
}

export function listImages(data: BackupData): BackupImage[] {
  return data.markers.flatMap(marker => marker.images);
}

export function summarizeBackup(
  data: BackupData,
  availableImageCount: number,
): BackupSummary {
  return {
    counts: {
      mapCount: data.mapBooks.length,
      markerCount: data.markers.length,
      imageCount: availableImageCount,
    },
    missingImageCount: listImages(data).length - availableImageCount,
  };
}

/** The old data stays until the commit, so its space does not count as free. */
export function assertSpaceForRestore(
  {imageStore}: Notebook,
  data: BackupData,
  imageSizeBytes: number,
): Promise<void> {
  return imageStore.assertFreeSpace(
    data.sizeBytes * DATABASE_BYTES_PER_DATA_BYTE + imageSizeBytes,
  );
}

/** Returns the stored file of each image by its id, without the missing and damaged ones. */
async function stageImages(
  files: FileService,
  draft: ImageDraft,
  images: BackupImage[],
  directory: string,
  controls: OperationControls,
): Promise<Map<string, StoredImage>> {
  const entryPaths = await listImagePaths(files, directory);
  const firstFilesByHash = new Map<string, Promise<StoredImage>>();
  const filesById = new Map<string, StoredImage>();

  /** Equal images share a file in a backup, but each row owns one. */
  async function storeImage(image: BackupImage): Promise<StoredImage> {
    const firstFile = firstFilesByHash.get(image.sha256);
    if (firstFile !== undefined) {
      return draft.copyImage(await firstFile);
    }
    const file = draft.adoptImage(
      `${directory}/${getImageEntryPath(image.sha256)}`,
      image,
    );
    firstFilesByHash.set(image.sha256, file);
    return file;
  }

  const presentImages = images.filter(image =>
    entryPaths.has(getImageEntryPath(image.sha256)),
  );
  await processImages(
    presentImages,
    {...controls, step: 'checking'},
    async image => {
      const file = await storeImage(image);
      if (file.sha256 === image.sha256) {
        filesById.set(image.id, file);
      }
    },
  );
  return filesById;
}
