import {runInStagingDirectory} from '@/features/export/stagingDirectory';
import {getParentDirectory} from '@/features/images/imageFiles';
import type {BackupSummary} from '@/models/backup';
import {StorageFullError, translateStorageError} from '@/models/errors';

import {findBackupEntries} from './archiveListing';
import {
  IMAGE_DIRECTORY_NAME,
  getImageEntryPath,
  sumSizeBytes,
} from './backupFormat';
import type {BackupFileDependencies} from './createBackupFile';
import {InvalidBackupError} from './errors';
import {readBackupData} from './readBackupData';
import {
  type RestoreControls,
  assertSpaceForRestore,
  listImages,
  restoreBackup,
  summarizeBackup,
} from './restoreBackup';

/** Asks for confirmation once the backup is valid, before it extracts the images. */
export async function restoreBackupFile(
  dependencies: BackupFileDependencies,
  archivePath: string,
  controls: RestoreControls,
): Promise<BackupSummary> {
  const {notebook, files, zip} = dependencies;
  controls.onProgress({step: 'reading'});
  const {rootPrefix, dataEntry, imageEntries} = findBackupEntries(
    await zip.listEntries(archivePath).catch(throwArchiveError),
  );
  await notebook.imageStore.assertFreeSpace(
    dataEntry.sizeBytes + sumSizeBytes(imageEntries),
  );

  return runInStagingDirectory(files, async directory => {
    const extractEntry = (entryPath: string) =>
      zip
        .extractEntries(archivePath, directory, [entryPath], controls.signal)
        .catch(throwArchiveError);

    await extractEntry(dataEntry.path);
    const dataPath = `${directory}/${dataEntry.path}`;
    const data = await readBackupData(files, dataPath);
    const entryPaths = new Set(imageEntries.map(entry => entry.path));
    const listedImages = listImages(data).filter(image =>
      entryPaths.has(rootPrefix + getImageEntryPath(image.sha256)),
    );
    await assertSpaceForRestore(notebook, data, sumSizeBytes(listedImages));
    const summary = summarizeBackup(data, listedImages.length);
    await controls.confirmRestore(summary);

    controls.onProgress({step: 'extracting'});
    await extractEntry(rootPrefix + IMAGE_DIRECTORY_NAME);
    return restoreBackup(
      dependencies,
      {
        data,
        directory: getParentDirectory(dataPath),
        acceptedMissingCount: summary.missingImageCount,
      },
      controls,
    );
  });
}

function throwArchiveError(error: unknown): never {
  const cause = translateStorageError(error);
  throw cause instanceof StorageFullError
    ? cause
    : new InvalidBackupError({kind: 'unreadableArchive'}, {cause});
}
