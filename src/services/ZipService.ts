export interface ZipEntry {
  /** Untrusted, with `/` separators. */
  path: string;
  /** The expanded size that the archive declares. Extraction does not enforce it. */
  sizeBytes: number;
  /** An archive need not have entries for its directories. */
  isDirectory: boolean;
}

/** An aborted `signal` rejects the call. After a rejection the caller deletes partial output. */
export interface ZipService {
  /**
   * Archives the contents of `sourceDirectory`. `archivePath` must not exist,
   * because Android adds to an existing archive, and its directory must. iOS
   * ignores an entry that it fails to write, so verify with `listEntries`.
   */
  createArchive(
    sourceDirectory: string,
    archivePath: string,
    signal?: AbortSignal,
  ): Promise<void>;
  /** Rejects if the file is not a complete zip archive. */
  listEntries(archivePath: string): Promise<ZipEntry[]>;
  /**
   * Writes each entry to `${outputDirectory}/${entry.path}`, creating
   * directories. A directory in `entryPaths` selects its tree; keep the list
   * short, because matching is quadratic. A path that matches nothing is
   * ignored. Rejects if a selected entry would leave `outputDirectory`.
   */
  extractEntries(
    archivePath: string,
    outputDirectory: string,
    entryPaths: readonly string[],
    signal?: AbortSignal,
  ): Promise<void>;
}
