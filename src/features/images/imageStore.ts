import pLimit from 'p-limit';

import type {Database} from '@/database/database';
import {
  filterUnreferencedPaths,
  findImageSize,
} from '@/database/imageRepository';
import {NotFoundError} from '@/models/errors';
import type {ImageSize} from '@/models/markerImage';

import {type ImageDraft, createImageDrafts} from './imageDraft';
import {type ImageServices, assertFreeSpace} from './imageFiles';
import {getImagePath, getThumbnailPath, listStoredPaths} from './imagePaths';
import {type ThumbnailCache, createThumbnailCache} from './thumbnailCache';

export type {ImageDraft};

/** Bounds the time for which one reference check holds the database queue. */
const PATHS_PER_BATCH = 500;

export interface ImageStore extends ThumbnailCache {
  createDraft(): ImageDraft;
  /** Returns the members of `relativePaths` that no unreleased ImageDraft holds. */
  excludeDraftPaths(relativePaths: readonly string[]): string[];
  /** Rejects with NotFoundError if the file is missing. */
  getImageUri(relativePath: string): Promise<string>;
  /** Rejects with InsufficientSpaceError unless `sizeBytes` more can be stored. */
  assertFreeSpace(sizeBytes: number): Promise<void>;
  /**
   * Deletes each of `candidatePaths` (by default, every stored file) that no
   * row or draft refers to, and its thumbnail. It never rejects, because the
   * next launch repeats a failed removal.
   */
  removeUnreferencedFiles(candidatePaths?: readonly string[]): Promise<void>;
  /**
   * Keeps the file of every row that `callback` reads until it settles. A
   * removal requested meanwhile resolves at once and takes effect afterwards.
   */
  runWithRemovalDeferred<Result>(
    callback: () => Promise<Result>,
  ): Promise<Result>;
  /** Waits for queued removals and ignores later ones, so the database can close. */
  close(): Promise<void>;
}

export function createImageStore(
  services: ImageServices,
  database: Database,
): ImageStore {
  const {files} = services;
  const {createDraft, findDraftImage} = createImageDrafts(
    services,
    removeUnreferencedFiles,
  );
  const enqueueRemoval = pLimit(1);
  const deferredPathLists: string[][] = [];
  let deferralCount = 0;
  let isClosed = false;

  async function removeUnreferencedFiles(
    candidatePaths?: readonly string[],
  ): Promise<void> {
    if (isClosed || candidatePaths?.length === 0) {
      return;
    }
    await enqueueRemoval(async () => {
      const paths = candidatePaths ?? (await listStoredPaths(files));
      for (let index = 0; index < paths.length; index += PATHS_PER_BATCH) {
        await removeBatch(paths.slice(index, index + PATHS_PER_BATCH));
      }
    }).catch(logRemovalFailure);
  }

  async function removeBatch(paths: readonly string[]): Promise<void> {
    // A reference passes from a draft to a row and never back, so checking
    // drafts before rows cannot miss a file that is saved in between.
    const unreferencedPaths = await filterUnreferencedPaths(
      database,
      excludeDraftPaths(paths),
    );
    // A deferral that starts after this check cannot read a row for these paths.
    if (deferralCount > 0) {
      deferredPathLists.push(unreferencedPaths);
      return;
    }
    for (const path of unreferencedPaths) {
      await deleteImage(path).catch(logRemovalFailure);
    }
  }

  function excludeDraftPaths(relativePaths: readonly string[]): string[] {
    return relativePaths.filter(path => findDraftImage(path) === undefined);
  }

  async function deleteImage(relativePath: string): Promise<void> {
    await files.deletePath(getImagePath(files, relativePath));
    await files.deletePath(getThumbnailPath(files, relativePath));
  }

  async function getImageSize(relativePath: string): Promise<ImageSize> {
    const size = await (findDraftImage(relativePath) ??
      findImageSize(database, relativePath));
    if (size === null) {
      throw new NotFoundError(`No row or draft refers to ${relativePath}`);
    }
    return size;
  }

  return {
    ...createThumbnailCache(services, getImageSize),
    createDraft,
    excludeDraftPaths,
    removeUnreferencedFiles,
    assertFreeSpace: sizeBytes => assertFreeSpace(files, sizeBytes),
    async getImageUri(relativePath) {
      const imagePath = getImagePath(files, relativePath);
      if (!(await files.pathExists(imagePath))) {
        throw new NotFoundError(`No file exists at ${imagePath}`);
      }
      return files.getFileUri(imagePath);
    },
    async runWithRemovalDeferred(callback) {
      deferralCount += 1;
      try {
        return await callback();
      } finally {
        deferralCount -= 1;
        removeUnreferencedFiles(deferredPathLists.splice(0).flat());
      }
    },
    close() {
      isClosed = true;
      return enqueueRemoval(() => undefined);
    },
  };
}

function logRemovalFailure(error: unknown): void {
  console.warn('Failed to remove unreferenced image files', error);
}
