import type {
  SecureItemName,
  SecureStorageService,
} from '@/services/SecureStorageService';

export interface FakeSecureStorage extends SecureStorageService {
  items: Map<SecureItemName, string>;
  /** While true, `readItem` rejects. */
  isReadFailing: boolean;
  /** While true, `writeItem` and `deleteItem` reject. */
  isWriteFailing: boolean;
}

export function createFakeSecureStorage(): FakeSecureStorage {
  const storage: FakeSecureStorage = {
    items: new Map(),
    isReadFailing: false,
    isWriteFailing: false,
    async readItem(name) {
      if (storage.isReadFailing) {
        throw new Error(`Simulated failure to read item ${name}`);
      }
      return storage.items.get(name) ?? null;
    },
    async writeItem(name, value) {
      if (storage.isWriteFailing) {
        throw new Error(`Simulated failure to write item ${name}`);
      }
      storage.items.set(name, value);
    },
    async deleteItem(name) {
      if (storage.isWriteFailing) {
        throw new Error(`Simulated failure to delete item ${name}`);
      }
      storage.items.delete(name);
    },
  };
  return storage;
}
