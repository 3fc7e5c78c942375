import type {AxiosInstance} from 'axios';
import type {ApiSchemas} from '../models/records';
import {buildAuthorizationHeader} from './http-client';

export async function requestLoginCode(
  httpClient: AxiosInstance,
  request: ApiSchemas['LoginCodeRequest'],
): Promise<void> {
  await httpClient.post('/auth/request', request);
}

export async function verifyLoginCode(
  httpClient: AxiosInstance,
  verification: ApiSchemas['LoginCodeVerification'],
): Promise<ApiSchemas['Session']> {
  const response = await httpClient.post<ApiSchemas['Session']>(
    '/auth/verify',
    verification,
  );
  return response.data;
}

export async function revokeToken(
  httpClient: AxiosInstance,
  token: string,
): Promise<void> {
  await httpClient.post('/auth/logout', undefined, {
    headers: buildAuthorizationHeader(token),
  });
}
