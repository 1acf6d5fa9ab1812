import {runInStagingDirectory} from '@/features/export/stagingDirectory';
import {getParentDirectory} from '@/features/images/imageFiles';
import type {BackupSummary} from '@/models/backup';

import {findBackupEntries} from './archiveListing';
import {
  IMAGE_DIRECTORY_NAME,
  getImageEntryPath,
  sumSizeBytes,
} from './backupFormat';
import type {BackupFileDependencies} from './createBackupFile';
import {openArchive} from './openArchive';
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
  const {notebook, files} = dependencies;
  controls.onProgress({step: 'reading'});
  const archive = await openArchive(dependencies, archivePath, controls.signal);
  const {rootPrefix, dataEntry, imageEntries} = findBackupEntries(
    archive.entries,
  );
  await notebook.imageStore.assertFreeSpace(
    dataEntry.sizeBytes + sumSizeBytes(imageEntries),
  );

  return runInStagingDirectory(files, async directory => {
    await archive.extractEntry(dataEntry.path, directory);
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
    await archive.extractEntry(rootPrefix + IMAGE_DIRECTORY_NAME, directory);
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
