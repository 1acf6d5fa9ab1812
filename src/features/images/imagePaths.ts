import {v4 as createUuid} from 'uuid';

import type {FileService} from '@/services/FileService';

const IMAGE_DIRECTORY_NAME = 'images';

/** No path is ever used twice, so a path identifies the content of its file. */
export function createRelativePath(): string {
  return `${IMAGE_DIRECTORY_NAME}/${createUuid()}.jpg`;
}

export function getImagePath(files: FileService, relativePath: string): string {
  return `${files.documentDirectory}/${relativePath}`;
}

export function getThumbnailPath(
  files: FileService,
  relativePath: string,
): string {
  return `${files.cacheDirectory}/thumbnails/${relativePath}`;
}

/** Returns the `relativePath` of every image that has a file or a thumbnail. */
export async function listStoredPaths(files: FileService): Promise<string[]> {
  const directories = [
    getImagePath(files, IMAGE_DIRECTORY_NAME),
    getThumbnailPath(files, IMAGE_DIRECTORY_NAME),
  ];
  const listings = await Promise.all(
    directories.map(async directory =>
      (await files.pathExists(directory)) ? files.listDirectory(directory) : [],
    ),
  );
  const fileNames = [...new Set(listings.flat())];
  return fileNames.map(fileName => `${IMAGE_DIRECTORY_NAME}/${fileName}`);
}
