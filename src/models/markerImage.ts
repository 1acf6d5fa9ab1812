/** In pixels. */
export interface ImageSize {
  width: number;
  height: number;
}

/** An immutable JPEG in app storage. */
export interface StoredImage extends ImageSize {
  /** Relative to the document directory, whose path changes on iOS updates. */
  relativePath: string;
  sizeBytes: number;
  sha256: string;
}

export interface MarkerImage extends StoredImage {
  id: string;
  markerId: string;
  sortIndex: number;
  createdAt: string;
}
