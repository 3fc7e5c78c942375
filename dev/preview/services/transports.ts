import axios, {type InternalAxiosRequestConfig} from 'axios';
import type {ApiSchemas} from '../../../models/records';
import {getFileRoute} from '../../../services/api-client';
import {
  buildAuthorizationHeader,
  createHttpClient,
} from '../../../services/http-client';
import {createWebSocketService} from '../../../services/web-socket-service';
import {isSampleEmail} from '../../demo/sample-accounts';
import type {FakeServices} from '../../fakes';
import {applyConnectivity} from '../../fakes/event-socket';
import {
  createFakeFileTransfer,
  type FileServer,
} from '../../fakes/file-transfer';
import {createFakeAdapter, getBearerToken} from '../../fakes/http-client';
import {checkOnline} from '../../fakes/network';
import {isFakeToken} from '../../fakes/server/auth-routes';
import {API_PATH} from '../routes';
import {createBlob} from './browser-files';

type Transports = Pick<
  FakeServices,
  'httpClient' | 'fileTransfer' | 'eventSocket'
>;

const API_URL = window.location.origin + API_PATH;

/** Routes the sample accounts to the fake server, and all others to the real one. */
export function createTransports(fakes: FakeServices): Transports {
  return {
    httpClient: createRoutedHttpClient(fakes),
    fileTransfer: createRoutedFileTransfer(fakes),
    eventSocket: createRoutedEventSocket(fakes),
  };
}

function createRoutedHttpClient(fakes: FakeServices): Transports['httpClient'] {
  const sendToFakeServer = createFakeAdapter(fakes);
  const sendToRealServer = axios.getAdapter('xhr');
  const httpClient = createHttpClient(API_URL);
  httpClient.defaults.adapter = async config => {
    checkOnline(fakes.connectivity);
    return isSampleRequest(config)
      ? sendToFakeServer(config)
      : sendToRealServer(config);
  };
  return httpClient;
}

function isSampleRequest(config: InternalAxiosRequestConfig): boolean {
  const token = getBearerToken(config);
  return token
    ? isFakeToken(token)
    : isSampleEmail(JSON.parse(config.data ?? '{}').email);
}

function createRoutedFileTransfer(
  fakes: FakeServices,
): Transports['fileTransfer'] {
  const realServer = createRealFileServer();
  const selectServer = (token: string): FileServer =>
    isFakeToken(token) ? fakes.server : realServer;
  const server: FileServer = {
    uploadFile: (token, upload) =>
      selectServer(token).uploadFile(token, upload),
    downloadFile: (token, storageKey) =>
      selectServer(token).downloadFile(token, storageKey),
  };
  return createFakeFileTransfer({...fakes, server}, fakes.fileStorage);
}

function createRealFileServer(): FileServer {
  const httpClient = createHttpClient(API_URL);
  return {
    async uploadFile(token, {bytes, ...fields}) {
      const response = await httpClient.postForm<ApiSchemas['StoredFile']>(
        '/files',
        {...fields, file: createBlob(bytes, fields.mime)},
        {headers: buildAuthorizationHeader(token)},
      );
      return response.data.storageKey;
    },
    async downloadFile(token, storageKey) {
      const response = await httpClient.get<ArrayBuffer>(
        getFileRoute(storageKey),
        {
          headers: buildAuthorizationHeader(token),
          responseType: 'arraybuffer',
        },
      );
      return new Uint8Array(response.data);
    },
  };
}

function createRoutedEventSocket(
  fakes: FakeServices,
): Transports['eventSocket'] {
  // A browser cannot set a socket's headers, so the proxy moves the token to one.
  const realSocket = applyConnectivity(
    fakes.connectivity,
    createWebSocketService(
      API_URL,
      (url, token) => new WebSocket(`${url}?token=${token}`),
    ),
  );
  return {
    openSocket(token, handlers) {
      const service = isFakeToken(token) ? fakes.eventSocket : realSocket;
      return service.openSocket(token, handlers);
    },
  };
}
