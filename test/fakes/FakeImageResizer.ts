import {randomUUID} from 'node:crypto';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import type {FileService} from '@/services/FileService';
import type {ImageResizerService} from '@/services/ImageResizerService';

/** The content of a fake image file, stored as JSON. */
export interface FakeImage {
  /** Survives resizing, so a test can tell which source a file came from. */
  label: string;
  width: number;
  height: number;
}

/** Writes a fake image into the cache directory and returns its path. */
export function writeFakeImage(
  files: FileService,
  {label = 'image', width = 4032, height = 3024}: Partial<FakeImage> = {},
): string {
  const path = join(files.cacheDirectory, `${randomUUID()}.jpg`);
  mkdirSync(files.cacheDirectory, {recursive: true});
  writeFileSync(path, JSON.stringify({label, width, height}));
  return path;
}

/** `location` is a path or a `file://` URI. */
export function readFakeImage(location: string): FakeImage {
  return JSON.parse(readFileSync(location.replace('file://', ''), 'utf8'));
}

/** Rejects for a source file that is missing or is not a fake image. */
export function createFakeImageResizer(
  files: FileService,
): ImageResizerService {
  return {
    async resizeToJpeg(sourcePath, {maxEdgePixels}) {
      const {label, width, height} = readFakeImage(sourcePath);
      const scale = Math.min(1, maxEdgePixels / Math.max(width, height));
      const size = {
        width: Math.round(width * scale),
        height: Math.round(height * scale),
      };
      return {path: writeFakeImage(files, {label, ...size}), ...size};
    },
  };
}
