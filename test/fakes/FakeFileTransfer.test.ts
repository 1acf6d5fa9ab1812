import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';

import {type RequestHandler, mountHandler} from '../fakeApi/loopbackServer';
import {createTemporaryDirectory} from '../node/temporaryDirectory';
import {createFakeFileTransfer} from './FakeFileTransfer';

function setUpTransfer(platform: 'ios' | 'android', handler: RequestHandler) {
  const fileTransfer = Object.assign(createFakeFileTransfer(), {platform});
  const path = `${createTemporaryDirectory()}/file`;
  const request = {
    url: `${mountHandler(handler)}/file`,
    path,
    headers: {},
    mimeType: 'text/plain',
    onProgress: jest.fn(),
  };
  return {
    path,
    startUpload() {
      writeFileSync(path, 'content');
      return fileTransfer.uploadFile(request);
    },
    startDownload: (destinationPath = path) =>
      fileTransfer.downloadFile({...request, path: destinationPath}),
  };
}

const echoBody: RequestHandler = ({body}) => ({status: 200, body});
const sendContent: RequestHandler = () => ({
  status: 200,
  body: Buffer.from('content'),
});
const dropConnection: RequestHandler = () => 'disconnect';

describe.each(['ios', 'android'] as const)(
  'on either platform (%s)',
  platform => {
    it('uploads the bytes of the file', async () => {
      const {startUpload} = setUpTransfer(platform, echoBody);

      expect(await startUpload().response).toEqual({
        statusCode: 200,
        body: 'content',
      });
    });

    it('downloads to the path', async () => {
      const {path, startDownload} = setUpTransfer(platform, sendContent);

      await startDownload().response;

      expect(readFileSync(path, 'utf8')).toBe('content');
    });

    it('resolves and writes no file for a refused download', async () => {
      const {path, startDownload} = setUpTransfer(platform, () => ({
        status: 404,
      }));

      expect((await startDownload().response).statusCode).toBe(404);
      expect(existsSync(path)).toBe(false);
    });
  },
);

describe('on iOS', () => {
  it('resolves a disconnected upload with no status', async () => {
    const {startUpload} = setUpTransfer('ios', dropConnection);

    expect((await startUpload().response).statusCode).toBeNull();
  });

  it('does not settle a disconnected download', async () => {
    const {response} = setUpTransfer('ios', dropConnection).startDownload();

    expect(await Promise.race([response, sleep(100, 'pending')])).toBe(
      'pending',
    );
  });

  it('reports 200 for a download into a missing directory', async () => {
    const {path, startDownload} = setUpTransfer('ios', sendContent);

    expect((await startDownload(`${path}/child`).response).statusCode).toBe(
      200,
    );
  });
});

describe('on Android', () => {
  it('rejects a disconnected upload', async () => {
    const {startUpload} = setUpTransfer('android', dropConnection);

    await expect(startUpload().response).rejects.toMatchObject({
      code: 'ECONNRESET',
    });
  });

  it('completes a cancelled upload', async () => {
    const transfer = setUpTransfer('android', echoBody).startUpload();

    transfer.cancel();

    expect((await transfer.response).statusCode).toBe(200);
  });

  it('rejects a download into a missing directory', async () => {
    const {path, startDownload} = setUpTransfer('android', sendContent);

    await expect(startDownload(`${path}/child`).response).rejects.toMatchObject(
      {code: 'ENOENT'},
    );
  });
});
