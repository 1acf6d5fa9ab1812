import {waitFor} from '@testing-library/react-native';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {Server} from 'socket.io';

import {subscribeToLiveUpdates} from './liveUpdates';

let server: Server;
let baseUrl: string;
let unsubscribe: () => void;

beforeEach(async () => {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  baseUrl = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}/api`;
  server = new Server(httpServer, {
    path: '/api/socket.io',
    transports: ['websocket'],
  });
  server.use(({handshake}, next) =>
    next(
      handshake.auth.token === 'valid' ? undefined : new Error('unauthorized'),
    ),
  );
});

afterEach(async () => {
  unsubscribe();
  await server.close();
});

function subscribeWithToken(token: string) {
  const listeners = {
    onEntitlementChanged: jest.fn(),
    onBackupsChanged: jest.fn(),
    onSessionRevoked: jest.fn(),
  };
  unsubscribe = subscribeToLiveUpdates(baseUrl, async () => token, listeners);
  return listeners;
}

it('asks for a refetch on connecting', async () => {
  const listeners = subscribeWithToken('valid');

  await waitFor(() =>
    expect(listeners.onEntitlementChanged).toHaveBeenCalled(),
  );
});

it.each([
  ['entitlement_changed', 'onEntitlementChanged'],
  ['backups_changed', 'onBackupsChanged'],
  ['session_revoked', 'onSessionRevoked'],
] as const)('forwards %s to %s', async (eventName, listenerName) => {
  const listeners = subscribeWithToken('valid');
  await waitFor(() => expect(listeners.onBackupsChanged).toHaveBeenCalled());
  jest.clearAllMocks();

  server.emit(eventName);

  await waitFor(() => expect(listeners[listenerName]).toHaveBeenCalledTimes(1));
});

it('treats a refused token as a revoked session', async () => {
  const listeners = subscribeWithToken('revoked');

  await waitFor(() => expect(listeners.onSessionRevoked).toHaveBeenCalled());
});
