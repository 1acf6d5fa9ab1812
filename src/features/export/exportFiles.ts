import {v4 as createUuid} from 'uuid';

import type {FileService} from '@/services/FileService';

/** Returns an unused path that ends in `fileName`, from which the file can be shared. */
export async function createExportPath(
  files: FileService,
  fileName: string,
): Promise<string> {
  const directory = `${getExportsDirectory(files)}/${createUuid()}`;
  await files.createDirectory(directory);
  return `${directory}/${fileName}`;
}

/** Runs at launch, because another app may read a shared file long after the share sheet closes. */
export function deleteExportedFiles(files: FileService): Promise<void> {
  return files.deletePath(getExportsDirectory(files));
}

function getExportsDirectory(files: FileService): string {
  return `${files.cacheDirectory}/exports`;
}
