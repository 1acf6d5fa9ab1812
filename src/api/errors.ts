import type {ApiSchemas} from './schemas';

export type ApiErrorCode = ApiSchemas['ErrorCode'];

/** The server answered with an error status. */
export class ApiError extends Error {
  readonly name = 'ApiError';
  readonly status: number;
  /** Undefined if the answer came from a proxy. */
  readonly code: ApiErrorCode | undefined;

  constructor(status: number, body?: Partial<ApiSchemas['ErrorResponse']>) {
    super(`HTTP ${status}: ${body?.message ?? 'no error body'}`);
    this.status = status;
    this.code = body?.code;
  }
}

/** No answer arrived, or none within the timeout. */
export class ConnectionError extends Error {
  readonly name = 'ConnectionError';
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
