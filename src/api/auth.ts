import {type ApiClient, createAuthorizationHeaders} from './createApiClient';
import type {ApiSchemas} from './schemas';

export function requestSignInCode(
  api: ApiClient,
  data: ApiSchemas['SignInCodeRequest'],
): Promise<ApiSchemas['SignInCodeResponse']> {
  return api.sendRequest({method: 'POST', url: '/auth/request', data});
}

export function verifySignInCode(
  api: ApiClient,
  data: ApiSchemas['VerifyCodeRequest'],
): Promise<ApiSchemas['SessionResponse']> {
  return api.sendRequest({method: 'POST', url: '/auth/verify', data});
}

export function revokeToken(api: ApiClient, token: string): Promise<void> {
  return api.sendRequest({
    method: 'POST',
    url: '/auth/sign-out',
    headers: createAuthorizationHeaders(token),
  });
}

export function deleteServerAccount(api: ApiClient): Promise<void> {
  return api.sendAuthorizedRequest({method: 'DELETE', url: '/account'});
}
