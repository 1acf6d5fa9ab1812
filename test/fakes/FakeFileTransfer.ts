import {existsSync, rmSync} from 'node:fs';
import {devNull} from 'node:os';
import {dirname} from 'node:path';

import type {
  FileTransferService,
  Transfer,
  TransferRequest,
  UploadRequest,
} from '@/services/FileTransferService';

import {createNodeFileTransferService} from '../node/nodeFileTransferService';

/** Real HTTP, with the failure behavior of react-native-fs on `platform`. */
export interface FakeFileTransfer extends FileTransferService {
  platform: 'ios' | 'android';
}

const {uploadFile, downloadFile} = createNodeFileTransferService();

export function createFakeFileTransfer(): FakeFileTransfer {
  const fileTransfer: FakeFileTransfer = {
    platform: 'android',
    uploadFile: request =>
      fileTransfer.platform === 'ios'
        ? uploadAsIos(request)
        : uploadAsAndroid(request),
    downloadFile: request =>
      fileTransfer.platform === 'ios'
        ? downloadAsIos(request)
        : downloadFile(request),
  };
  return fileTransfer;
}

function uploadAsAndroid(request: UploadRequest): Transfer {
  return {response: uploadFile(request).response, cancel: () => undefined};
}

function uploadAsIos(request: UploadRequest): Transfer {
  const {response, cancel} = uploadFile(request);
  return {
    response: response.catch(() => ({statusCode: null, body: ''})),
    cancel,
  };
}

function downloadAsIos(request: TransferRequest): Transfer {
  const path = existsSync(dirname(request.path)) ? request.path : devNull;
  const {response, cancel} = downloadFile({...request, path});
  return {
    response: response.catch(() => {
      rmSync(request.path, {force: true});
      return new Promise(() => undefined);
    }),
    cancel,
  };
}
