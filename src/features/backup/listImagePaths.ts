import type {FileService} from '@/services/FileService';

import {IMAGE_DIRECTORY_NAME} from './backupFormat';

/** Returns the paths, relative to `rootDirectory`, of the files in its image directory. */
export async function listImagePaths(
  files: FileService,
  rootDirectory: string,
): Promise<Set<string>> {
  const directory = `${rootDirectory}/${IMAGE_DIRECTORY_NAME}`;
  const fileNames = (await files.pathExists(directory))
    ? await files.listDirectory(directory)
    : [];
  return new Set(
    fileNames.map(fileName => `${IMAGE_DIRECTORY_NAME}/${fileName}`),
  );
}
