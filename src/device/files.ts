import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  appendFile,
  copyFile,
  exists,
  getFSInfo,
  hash,
  mkdir,
  moveFile,
  read,
  readdir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';

import type {ByteRange, FileService} from '@/services/FileService';

import {convertPathToUri} from './fileUri';

/** Bytes cross from native as base64, so this bounds the size of that string. */
const READ_CHUNK_BYTES = 1024 * 1024;

export function createFileService(): FileService {
  return {
    documentDirectory: DocumentDirectoryPath,
    cacheDirectory: CachesDirectoryPath,
    createDirectory: path => mkdir(path),
    listDirectory: readdir,
    pathExists: exists,
    moveFile,
    copyFile,
    writeText: writeFile,
    appendText: appendFile,
    readBytes,
    deletePath,
    getFileSize: async path => (await stat(path)).size,
    computeSha256: path => hash(path, 'sha256'),
    getFreeSpaceBytes: async () => (await getFSInfo()).freeSpace,
    getFileUri: async path => convertPathToUri(path),
  };
}

async function readBytes(
  path: string,
  {offset, length}: ByteRange = {offset: 0, length: Infinity},
): Promise<Uint8Array> {
  // Android rejects a read at the end of the file.
  const remainingBytes = Math.max(0, (await stat(path)).size - offset);
  const bytes = new Uint8Array(Math.min(length, remainingBytes));
  for (let index = 0; index < bytes.length; index += READ_CHUNK_BYTES) {
    const chunkLength = Math.min(READ_CHUNK_BYTES, bytes.length - index);
    const chunk = await read(path, chunkLength, offset + index, 'base64');
    bytes.set(fromBase64(chunk), index);
  }
  return bytes;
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
