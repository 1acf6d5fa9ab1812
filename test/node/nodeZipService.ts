import {readdirSync, writeFileSync} from 'node:fs';
import {join, relative} from 'node:path';

import type {FileService} from '@/services/FileService';
import type {ZipService} from '@/services/ZipService';

import {createFflateZipService} from '../../dev/fflateZipService';

export function createNodeZipService(files: FileService): ZipService {
  return createFflateZipService(files, {
    listFileTree: async directory =>
      readdirSync(directory, {recursive: true, withFileTypes: true})
        .filter(entry => entry.isFile())
        .map(entry => relative(directory, join(entry.parentPath, entry.name))),
    writeBytes: async (path, bytes) => writeFileSync(path, bytes),
  });
}
