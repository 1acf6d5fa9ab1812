import axios from 'axios';

import {StorageFullError, translateStorageError} from '@/models/errors';
import type {
  FileTransferService,
  Transfer,
  TransferResponse,
} from '@/services/FileTransferService';

import {type ApiClient, REQUEST_TIMEOUT_MS} from './createApiClient';
import {ApiError, ConnectionError} from './errors';
import type {ApiSchemas} from './schemas';

export interface TransferDependencies {
  api: ApiClient;
  fileTransfer: FileTransferService;
}

interface TransferOptions {
  /** Relative to the API's base URL. */
  url: string;
  path: string;
  signal: AbortSignal;
}

export function uploadFile(
  {api, fileTransfer}: TransferDependencies,
  {url, path, signal}: TransferOptions,
): Promise<void> {
  return api.runAuthorized(headers =>
    runTransfer(signal, onProgress =>
      fileTransfer.uploadFile({
        url: resolveUrl(api, url),
        path,
        headers,
        mimeType: 'application/octet-stream',
        onProgress,
      }),
    ),
  );
}

/** Resolving does not prove that `path` holds the whole file, so the caller verifies it. */
export function downloadFile(
  {api, fileTransfer}: TransferDependencies,
  {url, path, signal}: TransferOptions,
): Promise<void> {
  return api.runAuthorized(headers =>
    runTransfer(signal, onProgress =>
      fileTransfer.downloadFile({
        url: resolveUrl(api, url),
        path,
        headers,
        onProgress,
      }),
    ),
  );
}

function resolveUrl({baseUrl}: ApiClient, url: string): string {
  return axios.getUri({baseURL: baseUrl, url});
}

/** A native transfer may never settle, so an abort and the inactivity timeout reject without it. */
async function runTransfer(
  signal: AbortSignal,
  startTransfer: (onProgress: () => void) => Transfer,
): Promise<void> {
  signal.throwIfAborted();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = true;
  let rejectResponse: (error: Error) => void;

  function stopTransfer(error: Error) {
    rejectResponse(error);
    transfer.cancel();
  }
  function handleAbort() {
    stopTransfer(signal.reason);
  }
  function restartTimer() {
    clearTimeout(timer);
    // An Android upload still reports progress after it is cancelled.
    if (isRunning) {
      timer = setTimeout(
        () =>
          stopTransfer(
            new ConnectionError(`No progress for ${REQUEST_TIMEOUT_MS} ms`),
          ),
        REQUEST_TIMEOUT_MS,
      );
    }
  }

  const transfer = startTransfer(restartTimer);
  const response = new Promise<TransferResponse>((resolve, reject) => {
    rejectResponse = reject;
    transfer.response.then(resolve, error =>
      reject(translateTransferError(error)),
    );
  });
  restartTimer();
  signal.addEventListener('abort', handleAbort);
  try {
    assertSuccess(await response);
  } finally {
    isRunning = false;
    clearTimeout(timer);
    signal.removeEventListener('abort', handleAbort);
  }
}

function translateTransferError(error: Error): Error {
  const storageError = translateStorageError(error);
  return storageError instanceof StorageFullError
    ? storageError
    : new ConnectionError(error.message);
}

function assertSuccess({statusCode, body}: TransferResponse): void {
  if (statusCode === null) {
    throw new ConnectionError('The transfer ended without a response');
  }
  if (statusCode === 401) {
    // A download has no response body to take the code from.
    throw new ApiError(statusCode, {code: 'unauthorized'});
  }
  if (statusCode < 200 || statusCode >= 300) {
    throw new ApiError(statusCode, parseErrorBody(body));
  }
}

/** Returns undefined for an empty body, and for a proxy's HTML. */
function parseErrorBody(body: string): ApiSchemas['ErrorResponse'] | undefined {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}
