import {getImagePath} from '@/features/images/imagePaths';
import {createSafeFileName} from '@/models/fileName';
import type {StoredImage} from '@/models/markerImage';
import type {FileService} from '@/services/FileService';
import type {OutgoingFile} from '@/services/ShareService';

import {createExportPath} from './exportFiles';

/** Copies `image` to a path from which it can be shared, named after its marker. */
export async function exportImage(
  files: FileService,
  image: StoredImage,
  markerTitle: string,
): Promise<OutgoingFile> {
  const path = await createExportPath(
    files,
    createSafeFileName(markerTitle, '.jpg'),
  );
  await files.copyFile(getImagePath(files, image.relativePath), path);
  return {path, mimeType: 'image/jpeg'};
}
