export interface ByteRange {
  offset: number;
  length: number;
}

/** All paths are absolute, without a `file://` scheme or percent-encoding. */
export interface FileService {
  /** Persistent and private to the app. Its path can change between launches. */
  documentDirectory: string;
  /** The system may empty this directory at any time. */
  cacheDirectory: string;
  /** Creates missing parents, and succeeds if the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Resolves with the names of the directory's direct entries. */
  listDirectory(path: string): Promise<string[]>;
  pathExists(path: string): Promise<boolean>;
  /** `destinationPath` must not exist: iOS rejects and Android overwrites. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `destinationPath` must not exist, and its directory must. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Creates or replaces a UTF-8 file. Memory use is many times the size of `text`. */
  writeText(path: string, text: string): Promise<void>;
  /** Creates the file if necessary. Write a large file in chunks of about 250 KB that split no surrogate pair. */
  appendText(path: string, text: string): Promise<void>;
  /** Reads the whole file without `range`. The result is shorter, or empty, at the end of the file. */
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** Deletes a file or a directory tree, and succeeds if the path is absent. */
  deletePath(path: string): Promise<void>;
  getFileSize(path: string): Promise<number>;
  /** Resolves with the digest in lower-case hexadecimal. */
  computeSha256(path: string): Promise<string>;
  getFreeSpaceBytes(): Promise<number>;
  /** Resolves with a URI that `Image` can load. */
  getFileUri(path: string): Promise<string>;
}
