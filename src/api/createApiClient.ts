import axios, {type AxiosRequestConfig, isAxiosError} from 'axios';

import {ApiError, ConnectionError, hasErrorCode} from './errors';

export const REQUEST_TIMEOUT_MS = 30_000;

export type AuthorizationHeaders = {Authorization: string};

interface ApiClientOptions {
  baseUrl: string;
  getToken: () => Promise<string | null>;
  /** Called with the token that the server rejected. */
  onUnauthorized: (token: string) => Promise<void>;
}

/** Requests reject with ApiError or ConnectionError. */
export interface ApiClient {
  baseUrl: string;
  /** Sends no token, so the server cannot tie the request to an account. */
  sendRequest<Body>(request: AxiosRequestConfig): Promise<Body>;
  sendAuthorizedRequest<Body>(request: AxiosRequestConfig): Promise<Body>;
  /** For an authorized request on another transport, such as a file transfer. */
  runAuthorized<Result>(
    send: (headers: AuthorizationHeaders) => Promise<Result>,
  ): Promise<Result>;
}

export function createApiClient({
  baseUrl,
  getToken,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  const http = axios.create({baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS});

  async function sendRequest<Body>(request: AxiosRequestConfig): Promise<Body> {
    try {
      return (await http.request<Body>(request)).data;
    } catch (error) {
      throw translateAxiosError(error);
    }
  }

  async function runAuthorized<Result>(
    send: (headers: AuthorizationHeaders) => Promise<Result>,
  ): Promise<Result> {
    const token = await getToken();
    if (token === null) {
      throw new ApiError(401, {
        code: 'unauthorized',
        message: 'No session token is stored',
      });
    }
    try {
      return await send(createAuthorizationHeaders(token));
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) {
        await onUnauthorized(token);
      }
      throw error;
    }
  }

  return {
    baseUrl,
    sendRequest,
    runAuthorized,
    sendAuthorizedRequest: request =>
      runAuthorized(headers => sendRequest({...request, headers})),
  };
}

export function createAuthorizationHeaders(
  token: string,
): AuthorizationHeaders {
  return {Authorization: `Bearer ${token}`};
}

/** An AxiosError holds the request's headers and body, so it is not kept as the cause. */
function translateAxiosError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  const {response, message} = error;
  return response
    ? new ApiError(response.status, response.data)
    : new ConnectionError(message);
}
