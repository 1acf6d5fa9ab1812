import {readdir, unlink} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';

import {createFileService} from './files';
import {createImagePickerService} from './imagePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  TemporaryDirectoryPath: '/tmp',
  readdir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const imagePicker = createImagePickerService(createFileService());

beforeEach(() => {
  jest.resetAllMocks();
});

describe('pickFromLibrary', () => {
  it('resolves with decoded paths', async () => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({assets: [{uri: 'file:///tmp/a%201.jpg'}]});

    await expect(imagePicker.pickFromLibrary(5)).resolves.toEqual({
      status: 'picked',
      paths: ['/tmp/a 1.jpg'],
    });
  });

  it('truncates a selection that exceeds maxCount', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({
      assets: [{uri: 'file:///tmp/a.jpg'}, {uri: 'file:///tmp/b.jpg'}],
    });

    await expect(imagePicker.pickFromLibrary(1)).resolves.toEqual({
      status: 'picked',
      paths: ['/tmp/a.jpg'],
    });
  });

  it('rejects a maxCount of 0, which the library treats as unlimited', async () => {
    await expect(imagePicker.pickFromLibrary(0)).rejects.toThrow(
      'maxCount must be positive, received 0',
    );
  });

  it('reports a cancellation', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});

    await expect(imagePicker.pickFromLibrary(5)).resolves.toEqual({
      status: 'cancelled',
    });
  });

  it('rejects when the library resolves with an errorCode', async () => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({errorCode: 'others', errorMessage: 'Activity error'});

    await expect(imagePicker.pickFromLibrary(5)).rejects.toThrow(
      'Image picker failed with errorCode others: Activity error',
    );
  });
});

describe('captureWithCamera', () => {
  it('reports a denial on iOS without opening the camera', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest.mocked(request).mockResolvedValue('blocked');

    await expect(imagePicker.captureWithCamera()).resolves.toEqual({
      status: 'cameraDenied',
    });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it('reports a missing camera', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest.mocked(request).mockResolvedValue('granted');
    jest
      .mocked(launchCamera)
      .mockResolvedValue({errorCode: 'camera_unavailable'});

    await expect(imagePicker.captureWithCamera()).resolves.toEqual({
      status: 'cameraUnavailable',
    });
  });

  it('captures on Android without a permission request', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .mocked(launchCamera)
      .mockResolvedValue({assets: [{uri: 'file:///tmp/a.jpg'}]});

    await expect(imagePicker.captureWithCamera()).resolves.toEqual({
      status: 'picked',
      paths: ['/tmp/a.jpg'],
    });
    expect(request).not.toHaveBeenCalled();
  });
});

describe('deleteTemporaryFiles', () => {
  it.each([
    ['ios', '3F2504E0-4F89-41D3-9A0C-0305E82C3301.jpg'],
    ['android', 'rn_image_picker_lib_temp_3f2504e0.jpg'],
  ] as const)("deletes only the picker's copies on %s", async (os, name) => {
    jest.replaceProperty(Platform, 'OS', os);
    jest
      .mocked(readdir)
      .mockResolvedValue([
        name,
        'thumbnails',
        '3f2504e0-4f89-41d3-9a0c-0305e82c3301.JPEG',
      ]);

    await imagePicker.deleteTemporaryFiles();

    expect(jest.mocked(unlink).mock.calls).toEqual([[`/tmp/${name}`]]);
  });
});
