import {runInStagingDirectory} from '@/features/export/stagingDirectory';
import type {BackupSummary} from '@/models/backup';
import {getParentDirectory} from '@/models/filePath';
import {sumSizeBytes} from '@/models/fileSize';
import type {FileService} from '@/services/FileService';

import {type BackupEntries, findBackupEntries} from './archiveListing';
import {IMAGE_DIRECTORY_NAME, getImageEntryPath} from './backupFormat';
import type {BackupFileDependencies} from './createBackupFile';
import {InvalidBackupError} from './errors';
import {type Archive, openArchive} from './openArchive';
import {type OperationControls, processImages} from './operation';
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
  const entries = findBackupEntries(archive.entries);
  const {rootPrefix, dataEntry, imageEntries} = entries;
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

    await extractImages(files, archive, entries, directory, controls);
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

/** One corrupt entry stops the archiver, so the remaining images are then extracted separately. */
async function extractImages(
  files: FileService,
  archive: Archive,
  {rootPrefix, imageEntries}: BackupEntries,
  outputDirectory: string,
  controls: OperationControls,
): Promise<void> {
  async function tryExtractEntry(entryPath: string): Promise<boolean> {
    try {
      await archive.extractEntry(entryPath, outputDirectory);
      return true;
    } catch (error) {
      controls.signal.throwIfAborted();
      if (error instanceof InvalidBackupError) {
        return false;
      }
      throw error;
    }
  }

  controls.onProgress({step: 'extracting'});
  if (await tryExtractEntry(rootPrefix + IMAGE_DIRECTORY_NAME)) {
    return;
  }
  await processImages(
    imageEntries,
    {...controls, step: 'extracting'},
    async ({path}) => {
      if (!(await files.pathExists(`${outputDirectory}/${path}`))) {
        await tryExtractEntry(path);
      }
    },
  );
}
