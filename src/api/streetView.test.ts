import {inspect} from 'node:util';

import {
  type FakeResponse,
  mountHandler,
} from '../../test/fakeApi/loopbackServer';
import {findPanoramaId} from './streetView';

const COORDINATE = {latitude: 35.68124, longitude: 139.76713};

function mountMetadataEndpoint(response: FakeResponse) {
  const handler = jest.fn().mockReturnValue(response);
  const configuration = {
    metadataUrl: mountHandler(handler),
    metadataKey: 'test-key',
  };
  return {handler, configuration};
}

function findPanoramaIdFor(response: FakeResponse) {
  return findPanoramaId(
    mountMetadataEndpoint(response).configuration,
    COORDINATE,
  );
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation().mockClear();
});

it('asks for an outdoor panorama within 50 m', async () => {
  const {handler, configuration} = mountMetadataEndpoint({
    status: 200,
    body: {status: 'ZERO_RESULTS'},
  });

  await findPanoramaId(configuration, COORDINATE);

  expect(handler.mock.calls[0][0].query).toEqual({
    location: '35.68124,139.76713',
    radius: '50',
    source: 'outdoor',
    key: 'test-key',
  });
});

it('resolves with the panorama id for OK', async () => {
  const body = {status: 'OK', pano_id: 'panorama-1'};

  expect(await findPanoramaIdFor({status: 200, body})).toBe('panorama-1');
});

it.each(['ZERO_RESULTS', 'NOT_FOUND'])(
  'resolves with null for %s',
  async status => {
    expect(await findPanoramaIdFor({status: 200, body: {status}})).toBeNull();
  },
);

it.each([
  'REQUEST_DENIED',
  'OVER_QUERY_LIMIT',
  'INVALID_REQUEST',
  'UNKNOWN_ERROR',
  'UNDOCUMENTED_STATUS',
])('rejects for %s and logs only the status', async status => {
  const body = {status, error_message: 'The key test-key is invalid'};

  await expect(findPanoramaIdFor({status: 200, body})).rejects.toThrow(status);

  expect(jest.mocked(console.warn).mock.calls).toEqual([
    [`Street View metadata request failed: HTTP 200, status ${status}`],
  ]);
});

it.each([
  ['OK without a panorama id', {status: 200, body: {status: 'OK'}}],
  ['an HTML error page', {status: 403, body: Buffer.from('<html></html>')}],
])('rejects for %s', async (_, response) => {
  await expect(findPanoramaIdFor(response)).rejects.toThrow(
    'metadata request failed',
  );
});

it('keeps the key and the position out of a connection error', async () => {
  const error = await findPanoramaIdFor('disconnect').catch(reason => reason);

  expect(error.name).toBe('ConnectionError');
  expect(inspect(error, {depth: null})).not.toMatch(/test-key|35\.68124/);
});

it('sends no request without a key', async () => {
  const {handler, configuration} = mountMetadataEndpoint({status: 200});

  await expect(
    findPanoramaId({...configuration, metadataKey: ''}, COORDINATE),
  ).rejects.toThrow('metadataKey is empty');

  expect(handler).not.toHaveBeenCalled();
});
