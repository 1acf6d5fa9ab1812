import type {FileService} from '@/services/FileService';

import {trackOperation} from '../pendingOperations';
import type {SettingsGetter} from '../previewSettings';
import {
  CACHE_DIRECTORY,
  DOCUMENT_DIRECTORY,
  appendText,
  deletePath,
  getDirectory,
  moveFile,
  pathExists,
  readFile,
  writeFile,
} from './opfs';

const FREE_SPACE_BYTES = 32 * 1024 ** 3;

export function createBrowserFileService(
  getSettings: SettingsGetter,
): FileService {
  function assertFreeSpace(path: string): void {
    if (getSettings().isStorageFull) {
      throw new Error(`ENOSPC: no space left on device, ${path}`);
    }
  }

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    async createDirectory(path) {
      await trackOperation(getDirectory(path, {create: true}));
    },
    async listDirectory(path) {
      const directory = await getDirectory(path);
      return Array.fromAsync(directory.keys());
    },
    pathExists: path => trackOperation(pathExists(path)),
    async moveFile(sourcePath, destinationPath) {
      if (destinationPath.startsWith(DOCUMENT_DIRECTORY)) {
        assertFreeSpace(destinationPath);
      }
      await trackOperation(moveFile(sourcePath, destinationPath));
    },
    async copyFile(sourcePath, destinationPath) {
      assertFreeSpace(destinationPath);
      const file = await readFile(sourcePath);
      await trackOperation(writeFile(destinationPath, file));
    },
    async writeText(path, text) {
      assertFreeSpace(path);
      await trackOperation(writeFile(path, text));
    },
    async appendText(path, text) {
      assertFreeSpace(path);
      await trackOperation(appendText(path, text));
    },
    async readBytes(path, range) {
      const file = await readFile(path);
      const content = range
        ? file.slice(range.offset, range.offset + range.length)
        : file;
      return new Uint8Array(await trackOperation(content.arrayBuffer()));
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
