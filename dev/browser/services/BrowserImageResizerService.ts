import type {
  ImageResizerService,
  ResizeOptions,
  ResizedImage,
} from '@/services/ImageResizerService';

import {trackOperation} from '../pendingOperations';
import type {SettingsGetter} from '../previewSettings';
import {readFile, writeTemporaryFile} from './opfs';
import {simulateFault} from './simulateFault';

async function resizeOnCanvas(
  sourcePath: string,
  {maxEdgePixels, quality}: ResizeOptions,
): Promise<ResizedImage> {
  const bitmap = await createImageBitmap(await readFile(sourcePath));
  const scale = Math.min(
    1,
    maxEdgePixels / Math.max(bitmap.width, bitmap.height),
  );
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));

  const canvas = new OffscreenCanvas(width, height);
  // The pixels are read back at once, so a GPU canvas would only add two copies.
  const context = canvas.getContext('2d', {willReadFrequently: true});
  if (context === null) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality});
  return {path: await writeTemporaryFile(jpeg), width, height};
}

export function createBrowserImageResizerService(
  getSettings: SettingsGetter,
): ImageResizerService {
  return {
    async resizeToJpeg(sourcePath, options) {
      await simulateFault(getSettings, 'imageProcessing');
      return trackOperation(resizeOnCanvas(sourcePath, options));
    },
  };
}
