import {BEST_SPEED, listContents, unzip, zip} from 'react-native-zip-archive';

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
      // unzip rejects an empty list.
      if (entryPaths.length > 0) {
        const options = {entries: [...entryPaths], signal};
        await unzip(archivePath, outputDirectory, options);
      }
    },
  };
}
