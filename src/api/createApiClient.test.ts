import axios from 'axios';

import {createFakeApi} from '../../test/fakeApi/createFakeApi';
import {deleteServerAccount, requestSignInCode} from './auth';
import {createApiClient} from './createApiClient';
import {ConnectionError} from './errors';

function createClient(token: string | null) {
  const server = createFakeApi();
  const onUnauthorized = jest.fn();
  const api = createApiClient({
    baseUrl: server.baseUrl,
    getToken: async () => token,
    onUnauthorized,
  });
  return {server, api, onUnauthorized};
}

afterEach(() => jest.restoreAllMocks());

it('sends no token with a public request', async () => {
  const {server, api} = createClient('secret');

  await requestSignInCode(api, {email: 'user@example.org'});

  expect(server.requests).toMatchObject([{token: undefined}]);
});

it('reports the token that the server rejected', async () => {
  const {api, onUnauthorized} = createClient('revoked');

  await expect(deleteServerAccount(api)).rejects.toMatchObject({status: 401});

  expect(onUnauthorized).toHaveBeenCalledWith('revoked');
});

it('rejects an authorized request without contacting the server when no token is stored', async () => {
  const {server, api} = createClient(null);

  await expect(deleteServerAccount(api)).rejects.toMatchObject({
    code: 'unauthorized',
  });

  expect(server.requests).toEqual([]);
});

it('rejects with ConnectionError after 30 seconds without an answer', async () => {
  jest.replaceProperty(axios.defaults, 'adapter', [
    config =>
      Promise.reject(
        new axios.AxiosError(
          `timeout of ${config.timeout}ms exceeded`,
          'ECONNABORTED',
        ),
      ),
  ]);
  const {api} = createClient('secret');

  await expect(deleteServerAccount(api)).rejects.toStrictEqual(
    new ConnectionError('timeout of 30000ms exceeded'),
  );
});
