import {
  type UploadResultT,
  downloadFile,
  stopDownload,
  stopUpload,
  uploadFiles,
} from '@dr.pogodin/react-native-fs';

import type {
  FileTransferService,
  Transfer,
  TransferRequest,
  UploadRequest,
} from '@/services/FileTransferService';

/** Longer than the caller's timeout. The defaults, 5 s and 15 s, would fire before it. */
const NATIVE_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_MS = 250;

export function createFileTransferService(): FileTransferService {
  return {uploadFile: startUpload, downloadFile: startDownload};
}

function startUpload({
  url,
  path,
  headers,
  mimeType,
  onProgress,
}: UploadRequest): Transfer {
  const {jobId, promise} = uploadFiles({
    toUrl: url,
    method: 'PUT',
    binaryStreamOnly: true,
    // Android takes the content type from the headers, and iOS from filetype.
    headers: {...headers, 'Content-Type': mimeType},
    files: [{filename: 'upload', filepath: path, filetype: mimeType}],
    progress(event) {
      // Each listener receives the events of every upload.
      if (event.jobId === jobId) {
        onProgress(event.totalBytesSent);
      }
    },
  });
  return {
    response: promise.catch(extractErrorResult).then(({statusCode, body}) => ({
      statusCode: statusCode || null,
      body: body ?? '',
    })),
    cancel: () => stopUpload(jobId),
  };
}

/** uploadFiles rejects for a status of 400 or more, with the response in `result`. */
function extractErrorResult(error: {result?: UploadResultT}): UploadResultT {
  if (error.result === undefined) {
    throw error;
  }
  return error.result;
}

function startDownload({
  url,
  path,
  headers,
  onProgress,
}: TransferRequest): Transfer {
  const {jobId, promise} = downloadFile({
    fromUrl: url,
    toFile: path,
    headers,
    // The iOS URL cache would keep a copy of the user's data.
    cacheable: false,
    connectionTimeout: NATIVE_TIMEOUT_MS,
    readTimeout: NATIVE_TIMEOUT_MS,
    progressInterval: PROGRESS_INTERVAL_MS,
    progress: event => onProgress(event.bytesWritten),
  });
  return {
    response: promise.then(({statusCode}) => ({statusCode, body: ''})),
    cancel: () => stopDownload(jobId),
  };
}
