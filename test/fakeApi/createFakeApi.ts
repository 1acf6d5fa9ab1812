import {createFakeAuth} from './FakeAuth';
import {createFakeEntitlements} from './FakeEntitlements';
import {
  type FakeRequest,
  type RequestHandler,
  mountHandler,
} from './loopbackServer';
import {createErrorResponse} from './responses';

export type FakeApi = ReturnType<typeof createFakeApi>;

/** The server's API over HTTP on loopback, with its state in memory. */
export function createFakeApi() {
  const auth = createFakeAuth();
  const entitlements = createFakeEntitlements(auth);
  const requests: FakeRequest[] = [];
  /** A test may add or replace a route. `*` matches one path segment, and the first match wins. */
  const routes: Record<string, RequestHandler> = {
    ...auth.routes,
    ...entitlements.routes,
  };

  const baseUrl = mountHandler(request => {
    requests.push(request);
    const route = Object.entries(routes).find(([pattern]) =>
      new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`).test(
        request.operation,
      ),
    );
    return route ? route[1](request) : createErrorResponse(404, 'not_found');
  });

  return {baseUrl, auth, entitlements, requests, routes};
}
