/** An immutable JPEG in app storage. */
export interface ImageFile {
  /** Relative to the document directory, whose path changes on iOS updates. */
  relativePath: string;
  width: number;
  height: number;
  sizeBytes: number;
  sha256: string;
}

export interface MarkerImage extends ImageFile {
  id: string;
  markerId: string;
  sortIndex: number;
  createdAt: string;
}
