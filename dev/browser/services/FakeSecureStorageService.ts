import type {SecureStorageService} from '@/services/SecureStorageService';

import type {SettingsGetter} from '../previewSettings';
import {simulateFault} from './simulateFault';

const KEY_PREFIX = 'secureStorage.';

export function clearSecureStorage(): void {
  Object.keys(localStorage)
    .filter(key => key.startsWith(KEY_PREFIX))
    .forEach(key => localStorage.removeItem(key));
}

/** Items are in localStorage, so they outlive erased data as iOS items outlive a reinstall. */
export function createFakeSecureStorageService(
  getSettings: SettingsGetter,
): SecureStorageService {
  return {
    async readItem(name) {
      await simulateFault(getSettings, 'secureStorageReads');
      return localStorage.getItem(KEY_PREFIX + name);
    },
    writeItem: async (name, value) =>
      localStorage.setItem(KEY_PREFIX + name, value),
    deleteItem: async name => localStorage.removeItem(KEY_PREFIX + name),
  };
}
