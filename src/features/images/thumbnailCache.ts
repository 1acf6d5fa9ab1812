import pLimit from 'p-limit';

import type {ImageSize} from '@/models/markerImage';

import {type ImageServices, writeResizedImage} from './imageFiles';
import {getImagePath, getThumbnailPath} from './imagePaths';

/** Square tiles crop the long edge, so the short edge determines their sharpness. */
const SHORT_EDGE_PIXELS = 320;
/** Bounds the decoded size of a panorama's thumbnail. */
const MAX_LONG_EDGE_PIXELS = 960;
const JPEG_QUALITY = 0.8;
/** Each resize holds a decoded image of up to 16 MB. */
const MAX_CONCURRENT_RESIZES = 2;

export interface ThumbnailCache {
  /** Generates the thumbnail if its file is absent, and resolves with its URI. */
  getThumbnailUri(relativePath: string): Promise<string>;
}

export function createThumbnailCache(
  services: ImageServices,
  getImageSize: (relativePath: string) => Promise<ImageSize>,
): ThumbnailCache {
  const {files} = services;
  const enqueueResize = pLimit(MAX_CONCURRENT_RESIZES);
  const pendingRequests = new Map<string, Promise<string>>();

  async function writeThumbnail(relativePath: string): Promise<void> {
    const maxEdgePixels = getLongEdgePixels(await getImageSize(relativePath));
    await writeResizedImage(
      services,
      getImagePath(files, relativePath),
      getThumbnailPath(files, relativePath),
      {maxEdgePixels, quality: JPEG_QUALITY},
    );
  }

  async function loadThumbnailUri(relativePath: string): Promise<string> {
    const thumbnailPath = getThumbnailPath(files, relativePath);
    if (!(await files.pathExists(thumbnailPath))) {
      await enqueueResize(() => writeThumbnail(relativePath));
    }
    return files.getFileUri(thumbnailPath);
  }

  return {
    getThumbnailUri(relativePath) {
      let request = pendingRequests.get(relativePath);
      if (request === undefined) {
        request = loadThumbnailUri(relativePath).finally(() =>
          pendingRequests.delete(relativePath),
        );
        pendingRequests.set(relativePath, request);
      }
      return request;
    },
  };
}

function getLongEdgePixels({width, height}: ImageSize): number {
  const aspectRatio = Math.max(width, height) / Math.min(width, height);
  return Math.min(
    Math.ceil(SHORT_EDGE_PIXELS * aspectRatio),
    MAX_LONG_EDGE_PIXELS,
  );
}
