import type {ImageDraft} from '@/features/images/imageStore';
import type {ImageFile} from '@/models/markerImage';
import type {FileService} from '@/services/FileService';

import {SAMPLE_PHOTOS, type SamplePhoto, type SamplePhotoName} from './photos';

/** Resolves with the path of a new temporary file, which the importer deletes. */
export type PhotoCopier = (photo: SamplePhoto) => Promise<string>;

export interface PhotoImporter {
  /** Stores one new file for each name, because rows never share a file. */
  importPhotos(photoNames: SamplePhotoName[]): Promise<ImageFile[]>;
  /** Releases the draft and deletes the temporary files. */
  release(): Promise<void>;
}

export function createPhotoImporter(
  files: FileService,
  draft: ImageDraft,
  copyPhotoToTemporaryFile: PhotoCopier,
): PhotoImporter {
  const temporaryPaths = new Map<SamplePhotoName, string>();
  return {
    async importPhotos(photoNames) {
      const images: ImageFile[] = [];
      for (const name of photoNames) {
        const path =
          temporaryPaths.get(name) ??
          (await copyPhotoToTemporaryFile(SAMPLE_PHOTOS[name]));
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
