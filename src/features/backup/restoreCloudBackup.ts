import type {CloudBackup} from '@/api/backups';
import {deleteTemporaryPath} from '@/features/export/stagingDirectory';
import type {BackupSummary} from '@/models/backup';

import {assertSchemaVersion} from './backupFormat';
import type {CloudBackupDependencies} from './createCloudBackup';
import {downloadBackup} from './downloadBackup';
import {type RestoreControls, restoreBackup} from './restoreBackup';

/**
 * Verified images stay after a failure or a kill, so calling it again resumes the
 * download. They are named by content, so those of another backup cannot be mistaken for them.
 */
export async function restoreCloudBackup(
  dependencies: CloudBackupDependencies,
  backup: CloudBackup,
  controls: RestoreControls,
): Promise<BackupSummary> {
  const {files} = dependencies;
  assertSchemaVersion(backup.schemaVersion);
  const directory = `${files.cacheDirectory}/backup-download`;
  try {
    const {data, unavailableImageCount} = await downloadBackup(
      dependencies,
      backup,
      directory,
      controls,
    );
    const summary = await restoreBackup(
      dependencies,
      {data, directory, acceptedMissingCount: 0},
      {
        ...controls,
        confirmRestore(stagedSummary) {
          assertDownloadsIntact(stagedSummary, unavailableImageCount);
          return controls.confirmRestore(stagedSummary);
        },
      },
    );
    await deleteTemporaryPath(files, directory);
    return summary;
  } catch (error) {
    if (controls.signal.aborted) {
      await deleteTemporaryPath(files, directory);
    }
    throw error;
  }
}

/** The system can clear the cache, and the user must not be asked to omit an image that the server holds. */
function assertDownloadsIntact(
  {missingImageCount}: BackupSummary,
  unavailableImageCount: number,
): void {
  if (missingImageCount > unavailableImageCount) {
    throw new Error(
      `missingImageCount is ${missingImageCount} after staging; expected ${unavailableImageCount}`,
    );
  }
}
