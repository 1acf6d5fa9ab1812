import {randomUUID} from 'node:crypto';

import type {FakeRequest, FakeResponse, RequestHandler} from './loopbackServer';
import {createErrorResponse, createResponse, parseBody} from './responses';

export type FakeAuth = ReturnType<typeof createFakeAuth>;

export function createFakeAuth() {
  const codesByEmail = new Map<string, string>();
  const userIdsByEmail = new Map<string, string>();
  const userIdsByToken = new Map<string, string>();
  let nextCode = 481_516;

  function createSession(email: string) {
    const userId = userIdsByEmail.get(email) ?? randomUUID();
    const token = randomUUID();
    userIdsByEmail.set(email, userId);
    userIdsByToken.set(token, userId);
    return {token, userId, expiresAt: '2027-01-01T00:00:00Z'};
  }

  function requireSession(
    handler: (
      request: FakeRequest,
      userId: string,
    ) => FakeResponse | Promise<FakeResponse>,
  ): RequestHandler {
    return request => {
      const userId = userIdsByToken.get(request.token ?? '');
      return userId === undefined
        ? createErrorResponse(401, 'unauthorized')
        : handler(request, userId);
    };
  }

  const routes: Record<string, RequestHandler> = {
    'POST /auth/request': request => {
      codesByEmail.set(
        parseBody<'SignInCodeRequest'>(request).email,
        String(nextCode++),
      );
      return createResponse<'SignInCodeResponse'>({
        expiresInSeconds: 600,
        resendAfterSeconds: 30,
      });
    },
    'POST /auth/verify': request => {
      const {email, code} = parseBody<'VerifyCodeRequest'>(request);
      if (codesByEmail.get(email) !== code) {
        return createErrorResponse(400, 'invalid_code');
      }
      codesByEmail.delete(email);
      return createResponse<'SessionResponse'>(createSession(email));
    },
    'POST /auth/sign-out': requireSession(({token}) => {
      userIdsByToken.delete(token!);
      return {status: 204};
    }),
    'DELETE /account': requireSession((_, userId) => {
      deleteEntriesWithValue(userIdsByEmail, userId);
      deleteEntriesWithValue(userIdsByToken, userId);
      return {status: 204};
    }),
  };

  return {
    routes,
    codesByEmail,
    userIdsByEmail,
    userIdsByToken,
    createSession,
    requireSession,
  };
}

function deleteEntriesWithValue(
  entries: Map<string, string>,
  deletedValue: string,
) {
  for (const [key, value] of entries) {
    if (value === deletedValue) {
      entries.delete(key);
    }
  }
}
