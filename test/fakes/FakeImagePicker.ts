import type {FileService} from '@/services/FileService';
import type {
  ImagePickerResult,
  ImagePickerService,
} from '@/services/ImagePickerService';

import {writeFakeImage} from './FakeImageResizer';

/** Each pick consumes one queued result, and is cancelled if none is queued. */
export interface FakeImagePicker extends ImagePickerService {
  queueResult(result: ImagePickerResult): void;
  /** Queues a pick of new images, labelled "picked 1", "picked 2" and so on. */
  queueImages(imageCount: number): void;
}

export function createFakeImagePicker(files: FileService): FakeImagePicker {
  const queuedPicks: ((maxCount: number) => ImagePickerResult)[] = [];
  const temporaryPaths: string[] = [];

  function writePickedImage(): string {
    const label = `picked ${temporaryPaths.length + 1}`;
    const path = writeFakeImage(files, {label});
    temporaryPaths.push(path);
    return path;
  }

  async function pickImages(maxCount: number): Promise<ImagePickerResult> {
    return queuedPicks.shift()?.(maxCount) ?? {status: 'cancelled'};
  }

  return {
    pickFromLibrary: jest.fn(pickImages),
    captureWithCamera: jest.fn(() => pickImages(1)),
    deleteTemporaryFiles: jest.fn(async () => {
      await Promise.all(temporaryPaths.map(path => files.deletePath(path)));
    }),
    queueResult(result) {
      queuedPicks.push(() => result);
    },
    queueImages(imageCount) {
      queuedPicks.push(maxCount => ({
        status: 'picked',
        paths: Array.from(
          {length: Math.min(imageCount, maxCount)},
          writePickedImage,
        ),
      }));
    },
  };
}
