import {NativeModules} from 'react-native';

import {createZipService} from './zip';

jest.mock('react-native-zip-archive', () =>
  require('../../test/fakes/nativeModules').loadWithNativeMock(
    'react-native-zip-archive',
    'RNZipArchive',
    ['addListener', 'removeListeners', 'listContents', 'unzip', 'zipFolder'],
  ),
);

const {listContents, unzip, zipFolder} = NativeModules.RNZipArchive;
const zip = createZipService();

it('archives a directory at the fastest compression level', async () => {
  await zip.createArchive('/staging', '/a.zip');

  expect(zipFolder).toHaveBeenCalledWith('/staging', '/a.zip', 1);
});

it('rejects when the signal is aborted', async () => {
  await expect(
    zip.createArchive('/staging', '/a.zip', AbortSignal.abort()),
  ).rejects.toMatchObject({code: 'ERR_CANCELLED'});
});

it('lists entries with their expanded sizes', async () => {
  listContents.mockResolvedValue([
    {path: 'data.json', size: 900, compressedSize: 90, isDirectory: false},
  ]);

  expect(await zip.listEntries('/a.zip')).toEqual([
    {path: 'data.json', sizeBytes: 900, isDirectory: false},
  ]);
});

it('extracts only the selected entries', async () => {
  await zip.extractEntries('/a.zip', '/output', ['images']);

  expect(unzip).toHaveBeenCalledWith('/a.zip', '/output', 'UTF-8', ['images']);
});

it.each([[[]], [['images']]])(
  'resolves when the selection %j matches nothing',
  async entryPaths => {
    unzip.mockRejectedValue({code: 'ERR_INVALID_ARGS'});

    await expect(
      zip.extractEntries('/a.zip', '/output', entryPaths),
    ).resolves.toBeUndefined();
  },
);

it('rejects for an unsafe entry path', async () => {
  unzip.mockRejectedValue({code: 'ERR_UNSAFE_PATH'});

  await expect(
    zip.extractEntries('/a.zip', '/output', ['images']),
  ).rejects.toEqual({code: 'ERR_UNSAFE_PATH'});
});
