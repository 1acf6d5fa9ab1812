import type {TransferResponse} from '@/services/FileTransferService';

import {createApiClient} from './createApiClient';
import {downloadFile} from './transfers';

/** Without `response`, the native transfer never settles. */
async function startDownload(
  response = new Promise<TransferResponse>(() => undefined),
) {
  const cancel = jest.fn();
  const onUnauthorized = jest.fn();
  const onRejected = jest.fn();
  const fileTransfer = {
    downloadFile: jest.fn().mockReturnValue({response, cancel}),
    uploadFile: jest.fn(),
  };
  const api = createApiClient({
    baseUrl: 'https://api.example.org/',
    getToken: async () => 'token',
    onUnauthorized,
  });
  const controller = new AbortController();
  downloadFile(
    {api, fileTransfer},
    {url: '/file', path: '/cache/file', signal: controller.signal},
  ).catch(onRejected);
  await jest.advanceTimersByTimeAsync(0);
  const [request] = fileTransfer.downloadFile.mock.calls[0];
  return {request, controller, cancel, onRejected, onUnauthorized};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends the token to the absolute URL', async () => {
  const {request} = await startDownload();

  expect(request).toMatchObject({
    url: 'https://api.example.org/file',
    headers: {Authorization: 'Bearer token'},
  });
});

it('fails and cancels after 30 s without progress', async () => {
  const {cancel, onRejected} = await startDownload();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(onRejected).toHaveBeenCalledWith(
    expect.objectContaining({name: 'ConnectionError'}),
  );
  expect(cancel).toHaveBeenCalled();
});

it('restarts the timeout on progress', async () => {
  const {request, onRejected} = await startDownload();

  await jest.advanceTimersByTimeAsync(29_000);
  request.onProgress(1);
  await jest.advanceTimersByTimeAsync(29_000);

  expect(onRejected).not.toHaveBeenCalled();
});

it('rejects on an abort although the native transfer never settles', async () => {
  const {controller, cancel, onRejected} = await startDownload();

  controller.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(onRejected).toHaveBeenCalledWith(controller.signal.reason);
  expect(cancel).toHaveBeenCalled();
});

it('ends the session on a 401 without a body', async () => {
  const {onUnauthorized} = await startDownload(
    Promise.resolve({statusCode: 401, body: ''}),
  );

  expect(onUnauthorized).toHaveBeenCalledWith('token');
});

it.each([
  [{statusCode: null, body: ''}, {name: 'ConnectionError'}],
  [
    {statusCode: 400, body: '{"code":"hash_mismatch"}'},
    {status: 400, code: 'hash_mismatch'},
  ],
  [
    {statusCode: 502, body: '<html>'},
    {status: 502, code: undefined},
  ],
])('rejects the response %j with %j', async (response, expectedError) => {
  const {onRejected} = await startDownload(Promise.resolve(response));

  expect(onRejected).toHaveBeenCalledWith(
    expect.objectContaining(expectedError),
  );
});
