import {NativeModules} from 'react-native';

import {createFileTransferService} from './fileTransfer';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../test/fakes/nativeModules').loadWithNativeMock(
    '@dr.pogodin/react-native-fs',
    'ReactNativeFs',
    [
      'downloadFile',
      'onDownloadProgress',
      'onUploadProgress',
      'stopDownload',
      'uploadFiles',
    ],
  ),
);

const nativeFs = NativeModules.ReactNativeFs;
const {uploadFile, downloadFile} = createFileTransferService();
const request = {
  url: 'http://localhost/image',
  path: '/images/a.jpg',
  headers: {Authorization: 'Bearer token'},
  mimeType: 'image/jpeg',
  onProgress: jest.fn(),
};

beforeEach(() => {
  jest.resetAllMocks();
  nativeFs.onUploadProgress.mockReturnValue({remove: jest.fn()});
  nativeFs.onDownloadProgress.mockReturnValue({remove: jest.fn()});
  nativeFs.uploadFiles.mockResolvedValue({statusCode: 204, body: ''});
  nativeFs.downloadFile.mockResolvedValue({statusCode: 200});
});

it('uploads the file as the raw body of a PUT request', () => {
  uploadFile(request);

  expect(nativeFs.uploadFiles.mock.lastCall[0]).toMatchObject({
    method: 'PUT',
    binaryStreamOnly: true,
    headers: {Authorization: 'Bearer token', 'Content-Type': 'image/jpeg'},
    files: [{filepath: '/images/a.jpg', filetype: 'image/jpeg'}],
  });
});

it('resolves with the status and body of a refused upload', async () => {
  nativeFs.uploadFiles.mockResolvedValue({statusCode: 413, body: '{}'});

  expect(await uploadFile(request).response).toEqual({
    statusCode: 413,
    body: '{}',
  });
});

it('resolves with a null status for an iOS transport failure', async () => {
  nativeFs.uploadFiles.mockResolvedValue({jobId: 1});

  expect(await uploadFile(request).response).toEqual({
    statusCode: null,
    body: '',
  });
});

it('rejects for an Android transport failure', async () => {
  nativeFs.uploadFiles.mockRejectedValue(new Error('Connection reset'));

  await expect(uploadFile(request).response).rejects.toThrow(
    'Connection reset',
  );
});

it('ignores the progress of other uploads', () => {
  uploadFile(request);
  const [{jobId}] = nativeFs.uploadFiles.mock.lastCall;
  const [emitProgress] = nativeFs.onUploadProgress.mock.lastCall;

  emitProgress({jobId, totalBytesSent: 10});
  emitProgress({jobId: jobId + 1, totalBytesSent: 99});

  expect(request.onProgress.mock.calls).toEqual([[10]]);
});

it('resolves with the status of a refused download', async () => {
  nativeFs.downloadFile.mockResolvedValue({statusCode: 401});

  expect((await downloadFile(request).response).statusCode).toBe(401);
});

it('keeps a download out of the URL cache', () => {
  downloadFile(request);

  expect(nativeFs.downloadFile.mock.lastCall[0].cacheable).toBe(false);
});

it('stops only the cancelled download', () => {
  const transfer = downloadFile(request);
  const [{jobId}] = nativeFs.downloadFile.mock.lastCall;
  downloadFile(request);

  transfer.cancel();

  expect(nativeFs.stopDownload.mock.calls).toEqual([[jobId]]);
});
