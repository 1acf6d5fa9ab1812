import type {
  ImagePickerResult,
  ImagePickerService,
} from '@/services/ImagePickerService';

import type {SettingsGetter} from '../previewSettings';
import {chooseFiles} from './fileDialogs';
import {deletePath, writeTemporaryFile} from './opfs';

const PICKER_DIRECTORY = '/picker';

async function pickImages(maxCount: number): Promise<ImagePickerResult> {
  const files = await chooseFiles({accept: 'image/*', multiple: maxCount > 1});
  if (files.length === 0) {
    return {status: 'cancelled'};
  }
  const paths = await Promise.all(
    files
      .slice(0, maxCount)
      .map(file => writeTemporaryFile(file, PICKER_DIRECTORY)),
  );
  return {status: 'picked', paths};
}

/** The library and the camera both open a file chooser. */
export function createBrowserImagePickerService(
  getSettings: SettingsGetter,
): ImagePickerService {
  return {
    pickFromLibrary: pickImages,
    async captureWithCamera() {
      switch (getSettings().camera) {
        case 'denied':
          return {status: 'cameraDenied'};
        case 'unavailable':
          return {status: 'cameraUnavailable'};
        case 'available':
          return pickImages(1);
      }
    },
    deleteTemporaryFiles: () => deletePath(PICKER_DIRECTORY),
  };
}
