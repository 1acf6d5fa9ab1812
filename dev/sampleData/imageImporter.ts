import type {ImageDraft} from '@/features/images/imageStore';
import type {StoredImage} from '@/models/markerImage';
import type {FileService} from '@/services/FileService';

import {SAMPLE_IMAGES, type SampleImage, type SampleImageName} from './images';

/** Resolves with the path of a new temporary file, which the importer deletes. */
export type ImageCopier = (image: SampleImage) => Promise<string>;

export interface ImageImporter {
  /** Stores one new file for each name, because rows never share a file. */
  importImages(imageNames: SampleImageName[]): Promise<StoredImage[]>;
  /** Releases the draft and deletes the temporary files. */
  release(): Promise<void>;
}

export function createImageImporter(
  files: FileService,
  draft: ImageDraft,
  copyImageToTemporaryFile: ImageCopier,
): ImageImporter {
  const temporaryPaths = new Map<SampleImageName, string>();
  return {
    async importImages(imageNames) {
      const images: StoredImage[] = [];
      for (const name of imageNames) {
        const path =
          temporaryPaths.get(name) ??
          (await copyImageToTemporaryFile(SAMPLE_IMAGES[name]));
        temporaryPaths.set(name, path);
        images.push(await draft.importImage(path));
      }
      return images;
    },
    async release() {
      await draft.release();
      for (const path of temporaryPaths.values()) {
        await files.deletePath(path);
      }
    },
  };
}
