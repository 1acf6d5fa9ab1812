export type SecureItemName = 'passcode' | 'sessionToken';

/** The Keychain or Keystore. On iOS its items outlive a reinstall. */
export interface SecureStorageService {
  /** Resolves with null only if the item is definitely absent, and rejects if it cannot be read. */
  readItem(name: SecureItemName): Promise<string | null>;
  writeItem(name: SecureItemName, value: string): Promise<void>;
  /** Succeeds if the item is absent. */
  deleteItem(name: SecureItemName): Promise<void>;
}
