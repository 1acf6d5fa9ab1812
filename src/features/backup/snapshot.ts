import {readNotebookSnapshot} from '@/database/notebookRepository';
import {runInStagingDirectory} from '@/features/export/stagingDirectory';
import {getImagePath} from '@/features/images/imagePaths';
import type {StoredImage} from '@/models/markerImage';
import type {FileService} from '@/services/FileService';

import {
  DATA_FILE_NAME,
  MAX_DATA_SIZE_BYTES,
  assertFileSize,
} from './backupFormat';
import {EmptyBackupError} from './errors';
import {listImagePaths} from './listImagePaths';
import {
  type BackupStorage,
  type OperationControls,
  processImages,
} from './operation';
import {type WrittenData, writeBackupData} from './writeBackupData';

export interface BackupSnapshot extends WrittenData {
  /** A staging directory that holds only data.json. */
  directory: string;
  dataPath: string;
  dataSizeBytes: number;
}

class DamagedImagesError extends Error {
  readonly name = 'DamagedImagesError';
  readonly relativePaths: string[];

  constructor(relativePaths: string[]) {
    super(`${relativePaths.length} image files do not match their sha256`);
    this.relativePaths = relativePaths;
  }
}

/**
 * Calls `callback` with one consistent state of the notebook, whose image files
 * stay until it settles. Images without a file are left out and counted. If
 * `verifyImages` finds damaged ones, `callback` runs again without them.
 */
export async function runWithSnapshot<Result>(
  storage: BackupStorage,
  controls: OperationControls,
  callback: (snapshot: BackupSnapshot) => Promise<Result>,
  damagedPaths: readonly string[] = [],
): Promise<Result> {
  controls.onProgress({step: 'reading'});
  try {
    return await storage.notebook.imageStore.runWithRemovalDeferred(() =>
      runInStagingDirectory(storage.files, async directory =>
        callback(
          await writeSnapshot(
            storage,
            directory,
            damagedPaths,
            controls.signal,
          ),
        ),
      ),
    );
  } catch (error) {
    if (error instanceof DamagedImagesError) {
      return runWithSnapshot(storage, controls, callback, [
        ...damagedPaths,
        ...error.relativePaths,
      ]);
    }
    throw error;
  }
}

/** For a `runWithSnapshot` callback, before it copies or uploads `images`. */
export async function verifyImages(
  files: FileService,
  images: readonly StoredImage[],
  controls: OperationControls,
): Promise<void> {
  const damagedPaths: string[] = [];
  await processImages(images, {...controls, step: 'checking'}, async image => {
    if (!(await isImageIntact(files, image))) {
      damagedPaths.push(image.relativePath);
    }
  });
  if (damagedPaths.length > 0) {
    throw new DamagedImagesError(damagedPaths);
  }
}

/** An unreadable file counts as damaged, because it would otherwise fail every backup. */
async function isImageIntact(
  files: FileService,
  {relativePath, sha256}: StoredImage,
): Promise<boolean> {
  const actualSha256 = await files
    .computeSha256(getImagePath(files, relativePath))
    .catch(() => null);
  return actualSha256 === sha256;
}

function writeSnapshot(
  {notebook, files}: BackupStorage,
  directory: string,
  damagedPaths: readonly string[],
  signal: AbortSignal,
): Promise<BackupSnapshot> {
  return readNotebookSnapshot(notebook.database, async snapshot => {
    if (snapshot.mapBooks.length === 0) {
      throw new EmptyBackupError();
    }
    function listMarkers(mapId: string) {
      signal.throwIfAborted();
      return snapshot.listMarkers(mapId);
    }
    // A file is written before its row, so this listing covers every row of the snapshot.
    const availablePaths = await listImagePaths(files, files.documentDirectory);
    damagedPaths.forEach(path => availablePaths.delete(path));
    const dataPath = `${directory}/${DATA_FILE_NAME}`;
    const data = await writeBackupData(
      files,
      dataPath,
      {...snapshot, listMarkers},
      availablePaths,
    );
    const dataSizeBytes = await files.getFileSize(dataPath);
    assertFileSize(dataSizeBytes, MAX_DATA_SIZE_BYTES);
    return {...data, directory, dataPath, dataSizeBytes};
  });
}
