import ImageResizer from '@bam.tech/react-native-image-resizer';

import type {ImageResizerService} from '@/services/ImageResizerService';

import {convertPathToUri} from './fileUri';

// The library applies the EXIF orientation itself.
const ROTATION_DEGREES = 0;
// null selects the cache directory.
const OUTPUT_DIRECTORY = null;
const KEEPS_EXIF = false;

export function createImageResizerService(): ImageResizerService {
  return {
    async resizeToJpeg(sourcePath, {maxEdgePixels, quality}) {
      const qualityPercent = Math.round(quality * 100);
      const {path, width, height} = await ImageResizer.createResizedImage(
        convertPathToUri(sourcePath),
        maxEdgePixels,
        maxEdgePixels,
        'JPEG',
        qualityPercent,
        ROTATION_DEGREES,
        OUTPUT_DIRECTORY,
        KEEPS_EXIF,
        {mode: 'contain', onlyScaleDown: true},
      );
      return {path, width, height};
    },
  };
}
