import axios, {type AxiosInstance} from 'axios';
import type {ApiSchemas} from '../models/records';
import {ApiError, ConnectionError} from './api-errors';

const REQUEST_TIMEOUT_MS = 10_000;

/** Creates an axios instance that rejects with `ApiError` or `ConnectionError`. */
export function createHttpClient(apiUrl: string): AxiosInstance {
  const httpClient = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
  });
  httpClient.interceptors.response.use(undefined, error => {
    throw convertAxiosError(error);
  });
  return httpClient;
}

export function buildAuthorizationHeader(token: string): {
  Authorization: string;
} {
  return {Authorization: `Bearer ${token}`};
}

function convertAxiosError(error: unknown): unknown {
  if (!axios.isAxiosError<Partial<ApiSchemas['Error']> | null>(error)) {
    return error;
  }
  if (!error.response) {
    return new ConnectionError(`Request got no response: ${error.code}`);
  }
  return new ApiError(
    error.response.status,
    error.response.data?.errorCode ?? null,
  );
}
