import type {
  FileTransferService,
  Transfer,
  TransferRequest,
  TransferResponse,
  UploadRequest,
} from '@/services/FileTransferService';

import type {SettingsGetter} from '../previewSettings';
import {readFile, writeFile} from './opfs';
import {simulateFault} from './simulateFault';

async function putFile(
  {url, path, headers, mimeType, onProgress}: UploadRequest,
  signal: AbortSignal,
): Promise<TransferResponse> {
  const file = await readFile(path);
  const response = await fetch(url, {
    method: 'PUT',
    headers: {...headers, 'Content-Type': mimeType},
    body: file,
    signal,
  });
  onProgress(file.size);
  return {statusCode: response.status, body: await response.text()};
}

async function getFile(
  {url, path, headers, onProgress}: TransferRequest,
  signal: AbortSignal,
): Promise<TransferResponse> {
  const response = await fetch(url, {headers, signal});
  if (response.ok) {
    const content = await response.blob();
    await writeFile(path, content);
    onProgress(content.size);
  }
  return {statusCode: response.status, body: ''};
}

/** Reports progress once for each file. */
export function createBrowserFileTransferService(
  getSettings: SettingsGetter,
): FileTransferService {
  async function simulateNetwork(): Promise<void> {
    await simulateFault(getSettings, 'fileTransfers');
    if (getSettings().isOffline) {
      throw new Error('Simulated failure: isOffline is true');
    }
  }

  function startTransfer(
    sendRequest: (signal: AbortSignal) => Promise<TransferResponse>,
  ): Transfer {
    const controller = new AbortController();
    return {
      response: simulateNetwork().then(() => sendRequest(controller.signal)),
      cancel: () => controller.abort(),
    };
  }

  return {
    uploadFile: request => startTransfer(signal => putFile(request, signal)),
    downloadFile: request => startTransfer(signal => getFile(request, signal)),
  };
}
