import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {join} from 'node:path';

import type {ByteRange, FileService} from '@/services/FileService';

export interface NodeFileService extends FileService {
  /** The result of `getFreeSpaceBytes`. */
  freeSpaceBytes: number;
}

/**
 * Real files under `rootDirectory`. The calls are synchronous underneath, so
 * no I/O is pending when a test ends.
 */
export function createNodeFileService(rootDirectory: string): NodeFileService {
  const files: NodeFileService = {
    documentDirectory: join(rootDirectory, 'documents'),
    cacheDirectory: join(rootDirectory, 'cache'),
    freeSpaceBytes: 10 * 1024 ** 3,
    async createDirectory(path) {
      fs.mkdirSync(path, {recursive: true});
    },
    listDirectory: async path => [...fs.readdirSync(path)],
    pathExists: async path => fs.existsSync(path),
    async moveFile(sourcePath, destinationPath) {
      // Unlike rename, link fails when the destination exists, as iOS does.
      fs.linkSync(sourcePath, destinationPath);
      fs.unlinkSync(sourcePath);
    },
    copyFile: async (sourcePath, destinationPath) =>
      fs.copyFileSync(sourcePath, destinationPath, fs.constants.COPYFILE_EXCL),
    writeText: async (path, text) => fs.writeFileSync(path, text),
    appendText: async (path, text) => fs.appendFileSync(path, text),
    readBytes: async (path, range) =>
      readRange(path, range ?? {offset: 0, length: fs.statSync(path).size}),
    deletePath: async path => fs.rmSync(path, {recursive: true, force: true}),
    getFileSize: async path => fs.statSync(path).size,
    computeSha256: async path =>
      createHash('sha256').update(fs.readFileSync(path)).digest('hex'),
    getFreeSpaceBytes: async () => files.freeSpaceBytes,
    getFileUri: async path => `file://${path}`,
  };
  fs.mkdirSync(files.documentDirectory);
  fs.mkdirSync(files.cacheDirectory);
  return files;
}

function readRange(path: string, {offset, length}: ByteRange): Uint8Array {
  const bytes = new Uint8Array(length);
  const descriptor = fs.openSync(path, 'r');
  try {
    return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
  } finally {
    fs.closeSync(descriptor);
  }
}
