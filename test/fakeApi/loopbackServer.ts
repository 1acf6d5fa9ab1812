import {once} from 'node:events';
import {
  type IncomingMessage,
  type ServerResponse,
  createServer,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';

export interface FakeRequest {
  /** The method and path, such as "POST /auth/verify". */
  operation: string;
  query: Record<string, string>;
  token: string | undefined;
  body: Buffer;
}

/** A Buffer body is sent as it is, and any other as JSON. */
export type FakeResponse = {status: number; body?: unknown} | 'disconnect';

export type RequestHandler = (
  request: FakeRequest,
) => FakeResponse | Promise<FakeResponse>;

/** By the first path segment, so that a late request never reaches the next test's handler. */
const handlers: RequestHandler[] = [];

const server = createServer(dispatchRequest);
// No WebSocket is served, so every test also shows that the app works without one.
server.on('upgrade', (_, socket) => socket.destroy());

export async function startLoopbackServer(): Promise<void> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
}

export function stopLoopbackServer(): void {
  server.close();
  server.closeAllConnections();
}

/** Returns the base URL of `handler`. */
export function mountHandler(handler: RequestHandler): string {
  const {port} = server.address() as AddressInfo;
  handlers.push(handler);
  return `http://127.0.0.1:${port}/${handlers.length - 1}`;
}

async function dispatchRequest(
  request: IncomingMessage,
  response: ServerResponse,
) {
  const url = new URL(request.url!, 'http://127.0.0.1');
  const [, handlerIndex, ...segments] = url.pathname.split('/');
  // Reading the body rejects when the client cancels an upload.
  const body = await buffer(request).catch(() => null);
  const result =
    body &&
    (await handlers[Number(handlerIndex)]?.({
      operation: `${request.method} /${segments.join('/')}`,
      query: Object.fromEntries(url.searchParams),
      token: request.headers.authorization?.replace('Bearer ', ''),
      body,
    }));

  if (!result || result === 'disconnect') {
    response.destroy();
  } else {
    response.writeHead(result.status, {Connection: 'close'});
    response.end(
      Buffer.isBuffer(result.body) ? result.body : JSON.stringify(result.body),
    );
  }
}
