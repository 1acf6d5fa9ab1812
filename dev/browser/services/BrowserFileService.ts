import type {FileService} from '@/services/FileService';

import {trackOperation} from '../pendingOperations';
import type {SettingsGetter} from '../previewSettings';
import {deletePath, getDirectory, moveFile, pathExists, readFile} from './opfs';

const DOCUMENT_DIRECTORY = '/documents';
const FREE_SPACE_BYTES = 32 * 1024 ** 3;

export function createBrowserFileService(
  getSettings: SettingsGetter,
): FileService {
  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: '/cache',
    async createDirectory(path) {
      await trackOperation(getDirectory(path, {create: true}));
    },
    async listDirectory(path) {
      const directory = await getDirectory(path);
      return Array.fromAsync(directory.keys());
    },
    pathExists: path => trackOperation(pathExists(path)),
    async moveFile(sourcePath, destinationPath) {
      if (
        getSettings().isStorageFull &&
        destinationPath.startsWith(DOCUMENT_DIRECTORY)
      ) {
        throw new Error(`ENOSPC: no space left on device, ${destinationPath}`);
      }
      await trackOperation(moveFile(sourcePath, destinationPath));
    },
    deletePath,
    getFileSize: async path => (await readFile(path)).size,
    async computeSha256(path) {
      const file = await readFile(path);
      const digest = await crypto.subtle.digest(
        'SHA-256',
        await file.arrayBuffer(),
      );
      return Array.from(new Uint8Array(digest), byte =>
        byte.toString(16).padStart(2, '0'),
      ).join('');
    },
    getFreeSpaceBytes: async () =>
      getSettings().isStorageFull ? 0 : FREE_SPACE_BYTES,
    getFileUri: async path =>
      URL.createObjectURL(await trackOperation(readFile(path))),
  };
}
