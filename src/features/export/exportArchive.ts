import {sumSizeBytes} from '@/models/fileSize';
import type {Services} from '@/services/Services';

import {createExportPath} from './exportFiles';
import {deleteTemporaryPath} from './stagingDirectory';

interface ArchiveRequest {
  directory: string;
  /** The total size of the files in `directory`. */
  contentSizeBytes: number;
  fileName: string;
  signal: AbortSignal;
}

/** Resolves with the path of a complete archive of `directory`, from which it can be shared. */
export async function exportArchive(
  {files, zip}: Pick<Services, 'files' | 'zip'>,
  {directory, contentSizeBytes, fileName, signal}: ArchiveRequest,
): Promise<string> {
  const path = await createExportPath(files, fileName);
  try {
    await zip.createArchive(directory, path, signal);
    // The iOS archiver skips an entry that it fails to write, and still succeeds.
    const entries = await zip.listEntries(path);
    const sizeBytes = sumSizeBytes(entries.filter(entry => !entry.isDirectory));
    if (sizeBytes !== contentSizeBytes) {
      throw new Error(
        `Archive entries total ${sizeBytes} bytes; expected ${contentSizeBytes}`,
      );
    }
    return path;
  } catch (error) {
    await deleteTemporaryPath(files, path);
    throw error;
  }
}
