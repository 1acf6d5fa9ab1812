import pLimit from 'p-limit';

import type {Database} from '@/database/database';
import {
  filterUnreferencedPaths,
  findImageSize,
} from '@/database/imageRepository';
import {NotFoundError, translateStorageError} from '@/models/errors';
import type {ImageFile, ImageSize} from '@/models/markerImage';

import {type ImageServices, writeResizedImage} from './imageFiles';
import {
  createRelativePath,
  getImagePath,
  getThumbnailPath,
  listStoredPaths,
} from './imagePaths';
import {type ThumbnailCache, createThumbnailCache} from './thumbnailCache';

const IMAGE_RESIZE_OPTIONS = {maxEdgePixels: 2048, quality: 0.8};

/** Holds the references to new files until a row refers to them. */
export interface ImageDraft {
  /** Stores a resized copy of `sourcePath`. */
  importImage(sourcePath: string): Promise<ImageFile>;
  /**
   * Cancels queued imports and removes the files that no row refers to. A
   * transaction that is already queued completes before that check.
   */
  release(): Promise<void>;
}

export interface ImageStore extends ThumbnailCache {
  createDraft(): ImageDraft;
  /** Rejects with NotFoundError if the file is missing. */
  getImageUri(relativePath: string): Promise<string>;
  /**
   * Deletes each of `candidatePaths` (by default, every stored file) that no
   * row or draft refers to, and its thumbnail. It never rejects, because the
   * next launch repeats a failed removal.
   */
  removeUnreferencedFiles(candidatePaths?: readonly string[]): Promise<void>;
  /** Waits for queued removals and ignores later ones, so the database can close. */
  close(): Promise<void>;
}

export function createImageStore(
  services: ImageServices,
  database: Database,
): ImageStore {
  const {files} = services;
  // Decoding a camera image takes up to 200 MB, so imports run one at a time.
  const enqueueImport = pLimit(1);
  const enqueueRemoval = pLimit(1);
  /** The imports of unreleased drafts, by `relativePath`. */
  const draftImports = new Map<string, Promise<ImageFile>>();
  let isClosed = false;

  function createDraft(): ImageDraft {
    const relativePaths: string[] = [];
    let isReleased = false;
    return {
      importImage(sourcePath) {
        const relativePath = createRelativePath();
        const imageImport = enqueueImport(() => {
          if (isReleased) {
            throw new Error(`ImageDraft is released; skipped ${sourcePath}`);
          }
          return storeImage(services, sourcePath, relativePath);
        });
        relativePaths.push(relativePath);
        draftImports.set(relativePath, imageImport);
        return imageImport;
      },
      async release() {
        isReleased = true;
        await Promise.allSettled(
          relativePaths.map(path => draftImports.get(path)),
        );
        relativePaths.forEach(path => draftImports.delete(path));
        await removeUnreferencedFiles(relativePaths);
      },
    };
  }

  async function removeUnreferencedFiles(
    candidatePaths?: readonly string[],
  ): Promise<void> {
    if (isClosed || candidatePaths?.length === 0) {
      return;
    }
    await enqueueRemoval(async () => {
      const paths = candidatePaths ?? (await listStoredPaths(files));
      // A reference passes from a draft to a row and never back, so checking
      // drafts before rows cannot miss a file that is saved in between.
      const nonDraftPaths = paths.filter(path => !draftImports.has(path));
      const unreferencedPaths = await filterUnreferencedPaths(
        database,
        nonDraftPaths,
      );
      for (const path of unreferencedPaths) {
        await deleteImage(path).catch(logRemovalFailure);
      }
    }).catch(logRemovalFailure);
  }

  async function deleteImage(relativePath: string): Promise<void> {
    await files.deletePath(getImagePath(files, relativePath));
    await files.deletePath(getThumbnailPath(files, relativePath));
  }

  async function getImageSize(relativePath: string): Promise<ImageSize> {
    const size = await (draftImports.get(relativePath) ??
      findImageSize(database, relativePath));
    if (size === null) {
      throw new NotFoundError(`No row or draft refers to ${relativePath}`);
    }
    return size;
  }

  return {
    ...createThumbnailCache(services, getImageSize),
    createDraft,
    removeUnreferencedFiles,
    async getImageUri(relativePath) {
      const imagePath = getImagePath(files, relativePath);
      if (!(await files.pathExists(imagePath))) {
        throw new NotFoundError(`No file exists at ${imagePath}`);
      }
      return files.getFileUri(imagePath);
    },
    close() {
      isClosed = true;
      return enqueueRemoval(() => undefined);
    },
  };
}

async function storeImage(
  services: ImageServices,
  sourcePath: string,
  relativePath: string,
): Promise<ImageFile> {
  const {files} = services;
  const imagePath = getImagePath(files, relativePath);
  try {
    const size = await writeResizedImage(
      services,
      sourcePath,
      imagePath,
      IMAGE_RESIZE_OPTIONS,
    );
    return {
      ...size,
      relativePath,
      sizeBytes: await files.getFileSize(imagePath),
      sha256: await files.computeSha256(imagePath),
    };
  } catch (error) {
    throw translateStorageError(error);
  }
}

function logRemovalFailure(error: unknown): void {
  console.warn('Failed to remove unreferenced image files', error);
}
