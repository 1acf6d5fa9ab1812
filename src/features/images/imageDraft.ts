import pLimit, {type LimitFunction} from 'p-limit';

import {translateStorageError} from '@/models/errors';
import {getParentDirectory} from '@/models/filePath';
import type {ImageSize, StoredImage} from '@/models/markerImage';
import type {FileService} from '@/services/FileService';

import {type ImageServices, writeResizedImage} from './imageFiles';
import {createRelativePath, getImagePath} from './imagePaths';

const IMAGE_RESIZE_OPTIONS = {maxEdgePixels: 2048, quality: 0.8};
const MAX_CONCURRENT_FILE_OPERATIONS = 4;

/** Holds the references to new files until a row refers to them. */
export interface ImageDraft {
  /** Stores a resized copy of `sourcePath`. */
  importImage(sourcePath: string): Promise<StoredImage>;
  /** Moves the JPEG at `sourcePath` into the store, with its bytes unchanged. */
  adoptImage(sourcePath: string, size: ImageSize): Promise<StoredImage>;
  /** Duplicates a stored image. If its file is missing, so is the copy's. */
  copyImage(image: StoredImage): Promise<StoredImage>;
  /**
   * Cancels queued writes and removes the files that no row refers to. A
   * transaction that is already queued completes before that check.
   */
  release(): Promise<void>;
}

export interface ImageDrafts {
  createDraft(): ImageDraft;
  /** Returns the write of an unreleased draft, which may be pending. */
  findDraftImage(relativePath: string): Promise<StoredImage> | undefined;
}

export function createImageDrafts(
  services: ImageServices,
  onRelease: (relativePaths: string[]) => Promise<void>,
): ImageDrafts {
  const {files} = services;
  // Decoding a camera image takes up to 200 MB, so imports run one at a time.
  const enqueueImport = pLimit(1);
  const enqueueFileOperation = pLimit(MAX_CONCURRENT_FILE_OPERATIONS);
  const writesByPath = new Map<string, Promise<StoredImage>>();

  function createDraft(): ImageDraft {
    const relativePaths: string[] = [];
    let isReleased = false;

    function addImage(
      enqueue: LimitFunction,
      writeImage: (relativePath: string) => Promise<StoredImage>,
    ): Promise<StoredImage> {
      const relativePath = createRelativePath();
      const write = enqueue(async () => {
        if (isReleased) {
          throw new Error(`ImageDraft is released; skipped ${relativePath}`);
        }
        try {
          return await writeImage(relativePath);
        } catch (error) {
          throw translateStorageError(error);
        }
      });
      relativePaths.push(relativePath);
      writesByPath.set(relativePath, write);
      return write;
    }

    return {
      importImage: sourcePath =>
        addImage(enqueueImport, path =>
          storeResizedImage(services, sourcePath, path),
        ),
      adoptImage: (sourcePath, size) =>
        addImage(enqueueFileOperation, path =>
          storeMovedImage(files, sourcePath, size, path),
        ),
      copyImage: image =>
        addImage(enqueueFileOperation, path =>
          storeCopiedImage(files, image, path),
        ),
      async release() {
        isReleased = true;
        await Promise.allSettled(
          relativePaths.map(path => writesByPath.get(path)),
        );
        relativePaths.forEach(path => writesByPath.delete(path));
        await onRelease(relativePaths);
      },
    };
  }

  return {createDraft, findDraftImage: path => writesByPath.get(path)};
}

async function storeResizedImage(
  services: ImageServices,
  sourcePath: string,
  relativePath: string,
): Promise<StoredImage> {
  const size = await writeResizedImage(
    services,
    sourcePath,
    getImagePath(services.files, relativePath),
    IMAGE_RESIZE_OPTIONS,
  );
  return describeImageFile(services.files, relativePath, size);
}

async function storeMovedImage(
  files: FileService,
  sourcePath: string,
  size: ImageSize,
  relativePath: string,
): Promise<StoredImage> {
  const imagePath = getImagePath(files, relativePath);
  await files.createDirectory(getParentDirectory(imagePath));
  await files.moveFile(sourcePath, imagePath);
  return describeImageFile(files, relativePath, size);
}

async function storeCopiedImage(
  files: FileService,
  image: StoredImage,
  relativePath: string,
): Promise<StoredImage> {
  const sourcePath = getImagePath(files, image.relativePath);
  if (await files.pathExists(sourcePath)) {
    await files.copyFile(sourcePath, getImagePath(files, relativePath));
  }
  const {width, height, sizeBytes, sha256} = image;
  return {relativePath, width, height, sizeBytes, sha256};
}

async function describeImageFile(
  files: FileService,
  relativePath: string,
  {width, height}: ImageSize,
): Promise<StoredImage> {
  const imagePath = getImagePath(files, relativePath);
  return {
    relativePath,
    width,
    height,
    sizeBytes: await files.getFileSize(imagePath),
    sha256: await files.computeSha256(imagePath),
  };
}
