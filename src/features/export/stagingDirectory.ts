import {getParentDirectory} from '@/models/filePath';
import type {FileService} from '@/services/FileService';

import {createExportPath} from './exportFiles';

/** `directory` is inside the exports directory, so the next launch removes it if the process is killed. */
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
