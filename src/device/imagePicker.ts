import {TemporaryDirectoryPath} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import {PERMISSIONS, RESULTS, request} from 'react-native-permissions';

import type {FileService} from '@/services/FileService';
import type {
  ImagePickerResult,
  ImagePickerService,
} from '@/services/ImagePickerService';

import {convertUriToPath} from './fileUri';

// Copies are matched by name, because Android makes some that it does not report.
const ANDROID_COPY_NAME = /^rn_image_picker_lib_temp_/;
const IOS_COPY_NAME = /^[0-9A-F-]{36}\.(jpg|png|gif)$/;

export function createImagePickerService(
  files: FileService,
): ImagePickerService {
  return {
    pickFromLibrary,
    captureWithCamera,
    deleteTemporaryFiles: () => deleteTemporaryFiles(files),
  };
}

async function pickFromLibrary(maxCount: number): Promise<ImagePickerResult> {
  // A selectionLimit of 0 means unlimited.
  if (maxCount < 1) {
    throw new RangeError(`maxCount must be positive, received ${maxCount}`);
  }
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
  });
  return parseResponse(response, maxCount);
}

async function captureWithCamera(): Promise<ImagePickerResult> {
  // On iOS launchCamera does not report a denial. Android's camera intent needs
  // no permission as long as the manifest does not declare CAMERA.
  if (
    Platform.OS === 'ios' &&
    (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.GRANTED
  ) {
    return {status: 'cameraDenied'};
  }
  const response = await launchCamera({
    mediaType: 'photo',
    presentationStyle: 'fullScreen',
  });
  return parseResponse(response, 1);
}

function parseResponse(
  {assets = [], didCancel, errorCode, errorMessage}: ImagePickerResponse,
  maxCount: number,
): ImagePickerResult {
  if (didCancel) {
    return {status: 'cancelled'};
  }
  if (errorCode === 'camera_unavailable') {
    return {status: 'cameraUnavailable'};
  }
  if (errorCode !== undefined) {
    throw new Error(
      `Image picker failed with errorCode ${errorCode}: ${errorMessage ?? 'no errorMessage'}`,
    );
  }
  // Android's fallback picker can ignore selectionLimit.
  const paths = assets
    .slice(0, maxCount)
    .map(({uri = ''}) => convertUriToPath(uri));
  return {status: 'picked', paths};
}

async function deleteTemporaryFiles(files: FileService): Promise<void> {
  const namePattern = Platform.OS === 'ios' ? IOS_COPY_NAME : ANDROID_COPY_NAME;
  const names = await files.listDirectory(TemporaryDirectoryPath);
  await Promise.all(
    names
      .filter(name => namePattern.test(name))
      .map(name => files.deletePath(`${TemporaryDirectoryPath}/${name}`)),
  );
}
