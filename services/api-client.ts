import type {AxiosRequestConfig} from 'axios';
import type {ApiSchemas} from '../models/records';
import {ApiError} from './api-errors';
import type {AppServices} from './app-services';
import type {EventSocketHandlers} from './event-socket-service';
import type {DownloadRequest, UploadRequest} from './file-transfer-service';
import {buildAuthorizationHeader} from './http-client';
import type {Unsubscribe} from './subscription';

// Android applies the timeout to the whole call, and a full page of records
// takes longer than the default on a weak connection.
const RECORD_TRANSFER_TIMEOUT_MS = 60_000;

export interface Credentials {
  /** Rejects with `ConnectionError` while the account has no usable token. */
  getToken(): Promise<string>;
  onUnauthorized(refusedToken: string, error: ApiError): void;
}

/** The authenticated API of one account. Calls reject with `ApiError` or `ConnectionError`. */
export interface ApiClient {
  refreshToken(): Promise<ApiSchemas['Session']>;
  getAccount(): Promise<ApiSchemas['User']>;
  updateAccount(
    update: ApiSchemas['AccountUpdate'],
  ): Promise<ApiSchemas['User']>;
  deleteAccount(): Promise<void>;
  pullRecords(
    sinceRevision: number,
    limit: number,
  ): Promise<ApiSchemas['RecordPage']>;
  pushRecords(
    request: ApiSchemas['PushRequest'],
  ): Promise<ApiSchemas['PushResponse']>;
  uploadFile(request: UploadRequest): Promise<string>;
  downloadFile(request: DownloadRequest): Promise<string>;
  deleteFile(storageKey: string): Promise<void>;
  openEventSocket(handlers: EventSocketHandlers): Promise<Unsubscribe>;
}

type Transports = Pick<
  AppServices,
  'httpClient' | 'fileTransfer' | 'eventSocket'
>;

export function createApiClient(
  {httpClient, fileTransfer, eventSocket}: Transports,
  credentials: Credentials,
): ApiClient {
  async function callWithToken<Result>(
    call: (token: string) => Promise<Result>,
  ): Promise<Result> {
    const token = await credentials.getToken();
    try {
      return await call(token);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) {
        credentials.onUnauthorized(token, error);
      }
      throw error;
    }
  }

  function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    return callWithToken(async token => {
      const headers = buildAuthorizationHeader(token);
      const response = await httpClient.request<Body>({...config, headers});
      return response.data;
    });
  }

  return {
    refreshToken: () => sendRequest({method: 'POST', url: '/auth/refresh'}),
    getAccount: () => sendRequest({method: 'GET', url: '/account'}),
    updateAccount: data =>
      sendRequest({method: 'PATCH', url: '/account', data}),
    deleteAccount: () => sendRequest({method: 'DELETE', url: '/account'}),
    pullRecords: (sinceRevision, limit) =>
      sendRequest({
        method: 'GET',
        url: '/records',
        params: {sinceRevision, limit},
        timeout: RECORD_TRANSFER_TIMEOUT_MS,
      }),
    pushRecords: data =>
      sendRequest({
        method: 'POST',
        url: '/records',
        data,
        timeout: RECORD_TRANSFER_TIMEOUT_MS,
      }),
    uploadFile: request =>
      callWithToken(token => fileTransfer.uploadFile(token, request)),
    downloadFile: request =>
      callWithToken(token => fileTransfer.downloadFile(token, request)),
    deleteFile: storageKey =>
      sendRequest({method: 'DELETE', url: getFileRoute(storageKey)}),
    openEventSocket: async handlers =>
      eventSocket.openSocket(await credentials.getToken(), handlers),
  };
}

export function getFileRoute(storageKey: string): string {
  return `/files/${encodeURIComponent(storageKey)}`;
}
