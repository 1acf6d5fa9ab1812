import {InsufficientSpaceError} from '@/models/errors';
import {getParentDirectory} from '@/models/filePath';
import type {ImageSize} from '@/models/markerImage';
import type {FileService} from '@/services/FileService';
import type {ResizeOptions} from '@/services/ImageResizerService';
import type {Services} from '@/services/Services';

export type ImageServices = Pick<Services, 'files' | 'imageResizer'>;

/** Far more than one image needs, because Android counts reserved blocks as free. */
const MIN_FREE_SPACE_BYTES = 20 * 1024 * 1024;

/** Rejects with InsufficientSpaceError unless the minimum stays free after writing `sizeBytes`. */
export async function assertFreeSpace(
  files: FileService,
  sizeBytes = 0,
): Promise<void> {
  const requiredBytes = sizeBytes + MIN_FREE_SPACE_BYTES;
  const freeSpaceBytes = await files.getFreeSpaceBytes();
  if (freeSpaceBytes < requiredBytes) {
    throw new InsufficientSpaceError(requiredBytes, freeSpaceBytes);
  }
}

/** Writes a resized JPEG of `sourcePath` to `destinationPath`, which must not exist. */
export async function writeResizedImage(
  {files, imageResizer}: ImageServices,
  sourcePath: string,
  destinationPath: string,
  options: ResizeOptions,
): Promise<ImageSize> {
  // The iOS resizer's error does not identify a full disk.
  await assertFreeSpace(files);

  const {path, width, height} = await imageResizer.resizeToJpeg(
    sourcePath,
    options,
  );
  try {
    await files.createDirectory(getParentDirectory(destinationPath));
    await files.moveFile(path, destinationPath);
  } catch (error) {
    await files.deletePath(path);
    throw error;
  }
  return {width, height};
}
