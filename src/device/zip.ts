import {
  BEST_SPEED,
  ErrorCodes,
  listContents,
  unzip,
  zip,
} from 'react-native-zip-archive';

import type {ZipService} from '@/services/ZipService';

export function createZipService(): ZipService {
  return {
    async createArchive(sourceDirectory, archivePath, signal) {
      // Most of the bytes are JPEG, which a higher level does not shrink.
      const options = {compressionLevel: BEST_SPEED, signal};
      await zip(sourceDirectory, archivePath, options);
    },
    async listEntries(archivePath) {
      const entries = await listContents(archivePath);
      return entries.map(({path, size, isDirectory}) => ({
        path,
        sizeBytes: size,
        isDirectory,
      }));
    },
    async extractEntries(archivePath, outputDirectory, entryPaths, signal) {
      const options = {entries: [...entryPaths], signal};
      await unzip(archivePath, outputDirectory, options).catch(
        ignoreEmptySelection,
      );
    },
  };
}

/** unzip rejects with INVALID_ARGS when `entries` is empty or matches nothing. */
function ignoreEmptySelection(error: {code?: string}): void {
  if (error.code !== ErrorCodes.INVALID_ARGS) {
    throw error;
  }
}
