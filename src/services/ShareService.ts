/** A file that leaves the app under the last segment of its path. */
export interface OutgoingFile {
  /** Must be inside `cacheDirectory`, the only one that Android shares from. */
  path: string;
  mimeType: string;
}

/** Each method also resolves on a cancel: the result does not prove delivery. */
export interface ShareService {
  /** The receiving app may read the file later, so delete it at a later launch. */
  shareFile(file: OutgoingFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
