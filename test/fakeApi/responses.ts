import type {ApiSchemas} from '@/api/schemas';

import type {FakeRequest, FakeResponse} from './loopbackServer';

export function parseBody<Name extends keyof ApiSchemas>(
  request: FakeRequest,
): ApiSchemas[Name] {
  return JSON.parse(request.body.toString());
}

export function createResponse<Name extends keyof ApiSchemas>(
  body: ApiSchemas[Name],
  status = 200,
): FakeResponse {
  return {status, body};
}

export function createErrorResponse(
  status: number,
  code: ApiSchemas['ErrorCode'],
): FakeResponse {
  return createResponse<'ErrorResponse'>({code, message: code}, status);
}
