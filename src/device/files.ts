import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  hash,
  mkdir,
  moveFile,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type {FileService} from '@/services/FileService';

import {convertPathToUri} from './fileUri';

export function createFileService(): FileService {
  return {
    documentDirectory: DocumentDirectoryPath,
    cacheDirectory: CachesDirectoryPath,
    createDirectory: path => mkdir(path),
    listDirectory: readdir,
    pathExists: exists,
    moveFile,
    deletePath,
    getFileSize: async path => (await stat(path)).size,
    computeSha256: path => hash(path, 'sha256'),
    getFreeSpaceBytes: async () => (await getFSInfo()).freeSpace,
    getFileUri: async path => convertPathToUri(path),
  };
}

async function deletePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    // unlink also rejects for an absent path.
    if (await exists(path)) {
      throw error;
    }
  }
}
