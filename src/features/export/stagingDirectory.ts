import {getParentDirectory} from '@/models/filePath';
import type {FileService} from '@/services/FileService';

import {createExportPath} from './exportFiles';

/** The directory is among the exports, so the next launch removes one that a kill leaves. */
export async function runInStagingDirectory<Result>(
  files: FileService,
  callback: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await createExportPath(files, 'staging');
  try {
    await files.createDirectory(directory);
    return await callback(directory);
  } finally {
    await deleteTemporaryPath(files, getParentDirectory(directory));
  }
}

/** Never rejects, because a failed cleanup must not change the outcome of an operation. */
export function deleteTemporaryPath(
  files: FileService,
  path: string,
): Promise<void> {
  return files
    .deletePath(path)
    .catch(error => console.warn(`Failed to delete ${path}`, error));
}
