import {URL} from 'react-native-url-polyfill';
import {io} from 'socket.io-client';

const MAX_RETRY_DELAY_MS = 30_000;

/** Events carry no data: each tells the app what to fetch again. */
export interface LiveUpdateListeners {
  onEntitlementChanged: () => void;
  onBackupsChanged: () => void;
  onSessionRevoked: () => void;
}

/** Stays connected until the returned function is called. */
export function subscribeToLiveUpdates(
  baseUrl: string,
  getToken: () => Promise<string | null>,
  listeners: LiveUpdateListeners,
): () => void {
  // Socket.IO would read a path in the URL as a namespace.
  const {origin, pathname} = new URL(`${baseUrl}/socket.io`);
  const socket = io(origin, {
    path: pathname,
    auth: async sendAuth =>
      sendAuth({token: await getToken().catch(() => null)}),
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RETRY_DELAY_MS,
    forceNew: true,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  socket.on('entitlement_changed', listeners.onEntitlementChanged);
  socket.on('backups_changed', listeners.onBackupsChanged);
  socket.on('session_revoked', listeners.onSessionRevoked);
  // The server does not replay the events from before a connection.
  socket.on('connect', () => {
    listeners.onEntitlementChanged();
    listeners.onBackupsChanged();
  });
  socket.on('connect_error', ({message}) => {
    if (message === 'unauthorized') {
      listeners.onSessionRevoked();
    } else if (!socket.active) {
      // Socket.IO retries a failed connection by itself, but not a refused one.
      retryTimer = setTimeout(() => socket.connect(), MAX_RETRY_DELAY_MS);
    }
  });

  return () => {
    clearTimeout(retryTimer);
    socket.disconnect();
  };
}
