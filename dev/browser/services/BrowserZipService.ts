import type {FileService} from '@/services/FileService';
import type {ZipService} from '@/services/ZipService';

import {createFflateZipService} from '../../fflateZipService';
import type {SettingsGetter} from '../previewSettings';
import {listFileTree, writeFile} from './opfs';
import {simulateFault} from './simulateFault';

export function createBrowserZipService(
  getSettings: SettingsGetter,
  files: FileService,
): ZipService {
  return createFflateZipService(files, {
    listFileTree,
    async writeBytes(path, bytes) {
      await simulateFault(getSettings, 'archiving');
      await writeFile(path, new Uint8Array(bytes));
    },
  });
}
