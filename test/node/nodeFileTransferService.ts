import {createReadStream, createWriteStream, statSync} from 'node:fs';
import http from 'node:http';
import {Transform} from 'node:stream';
import {text} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';

import type {
  FileTransferService,
  Transfer,
  TransferRequest,
  TransferResponse,
  UploadRequest,
} from '@/services/FileTransferService';

/** Streams over real HTTP. Every failure rejects: it has neither platform's quirks. */
export function createNodeFileTransferService(): FileTransferService {
  return {
    uploadFile: request => startTransfer(signal => putFile(request, signal)),
    downloadFile: request => startTransfer(signal => getFile(request, signal)),
  };
}

function startTransfer(
  sendRequest: (signal: AbortSignal) => Promise<TransferResponse>,
): Transfer {
  const controller = new AbortController();
  return {
    response: sendRequest(controller.signal),
    cancel: () => controller.abort(),
  };
}

async function putFile(
  {url, path, headers, mimeType, onProgress}: UploadRequest,
  signal: AbortSignal,
): Promise<TransferResponse> {
  const request = http.request(url, {
    method: 'PUT',
    headers: {
      ...headers,
      'Content-Type': mimeType,
      'Content-Length': statSync(path).size,
    },
    signal,
  });
  // pipeline would reject when the server responds before the body ends.
  createReadStream(path, {signal})
    .on('error', error => request.destroy(error))
    .pipe(createByteCounter(onProgress))
    .pipe(request);
  const response = await receiveResponse(request);
  return {statusCode: response.statusCode!, body: await text(response)};
}

async function getFile(
  {url, path, headers, onProgress}: TransferRequest,
  signal: AbortSignal,
): Promise<TransferResponse> {
  const response = await receiveResponse(http.get(url, {headers, signal}));
  const statusCode = response.statusCode!;
  if (statusCode < 300) {
    await pipeline(
      response,
      createByteCounter(onProgress),
      createWriteStream(path),
    );
  } else {
    response.resume();
  }
  return {statusCode, body: ''};
}

function receiveResponse(
  request: http.ClientRequest,
): Promise<http.IncomingMessage> {
  return new Promise((resolve, reject) => {
    request.on('response', resolve).on('error', reject);
  });
}

function createByteCounter(onProgress: TransferRequest['onProgress']) {
  let transferredBytes = 0;
  return new Transform({
    transform(chunk: Buffer, _encoding, callback) {
      transferredBytes += chunk.length;
      onProgress(transferredBytes);
      callback(null, chunk);
    },
  });
}
