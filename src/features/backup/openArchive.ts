import {StorageFullError, translateStorageError} from '@/models/errors';
import {getParentDirectory} from '@/models/filePath';
import type {Services} from '@/services/Services';
import type {ZipEntry} from '@/services/ZipService';

import {InvalidBackupError} from './errors';

export interface Archive {
  entries: ZipEntry[];
  /** Extracts one file or directory tree. Check the paths of `entries` first. */
  extractEntry(entryPath: string, outputDirectory: string): Promise<void>;
}

/** Presents every path with `/` separators, although Windows PowerShell writes backslashes. */
export async function openArchive(
  {files, zip}: Pick<Services, 'files' | 'zip'>,
  archivePath: string,
  signal: AbortSignal,
): Promise<Archive> {
  const storedEntries = await zip
    .listEntries(archivePath)
    .catch(throwArchiveError);
  const entries = storedEntries.map(entry => ({
    ...entry,
    storedPath: entry.path,
    path: entry.path.replaceAll('\\', '/'),
    isDirectory: entry.isDirectory || entry.path.endsWith('\\'),
  }));
  const renamedEntries = entries.filter(
    ({path, storedPath, isDirectory}) => path !== storedPath && !isDirectory,
  );

  async function extractEntry(entryPath: string, outputDirectory: string) {
    await zip
      .extractEntries(archivePath, outputDirectory, [entryPath], signal)
      .catch(throwArchiveError);
    // Both platforms select by either separator, but iOS keeps a backslash in the file's name.
    for (const {path, storedPath} of renamedEntries) {
      const sourcePath = `${outputDirectory}/${storedPath}`;
      const destinationPath = `${outputDirectory}/${path}`;
      if (path.startsWith(entryPath) && (await files.pathExists(sourcePath))) {
        await files.createDirectory(getParentDirectory(destinationPath));
        await files.moveFile(sourcePath, destinationPath);
      }
    }
  }

  return {entries, extractEntry};
}

function throwArchiveError(error: unknown): never {
  const cause = translateStorageError(error);
  throw cause instanceof StorageFullError
    ? cause
    : new InvalidBackupError({kind: 'unreadableArchive'}, {cause});
}
