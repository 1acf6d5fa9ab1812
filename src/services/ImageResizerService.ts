export interface ResizeOptions {
  /** A smaller image is not enlarged. */
  maxEdgePixels: number;
  /** JPEG quality from 0 to 1. */
  quality: number;
}

export interface ResizedImage {
  /** A temporary file that the caller moves or deletes. */
  path: string;
  width: number;
  height: number;
}

export interface ImageResizerService {
  /** Writes an upright JPEG without EXIF data, and keeps the source file. */
  resizeToJpeg(
    sourcePath: string,
    options: ResizeOptions,
  ): Promise<ResizedImage>;
}
