import {exists, readFile} from '@dr.pogodin/react-native-fs';
import type {AxiosInstance} from 'axios';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type {ApiSchemas} from '../../models/records';
import {getFileRoute} from '../api-client';
import {ApiError, ConnectionError, type ApiErrorCode} from '../api-errors';
import {FileError} from '../file-error';
import type {
  DownloadRequest,
  FileTransferService,
  UploadRequest,
} from '../file-transfer-service';
import {buildAuthorizationHeader} from '../http-client';
import {
  allocateTemporaryPath,
  convertPathToUri,
  convertUriToPath,
  getFileSizeBytes,
  removePath,
  requireFreeSpace,
  runFileOperation,
} from './file-system';
import {assertNotAborted, runWithInactivityTimeout} from './inactivity-timeout';

export function createFileTransferService(
  httpClient: AxiosInstance,
): FileTransferService {
  return {
    uploadFile: (token, request) =>
      runWithInactivityTimeout(request, timedRequest =>
        uploadFile(httpClient, token, timedRequest),
      ),
    downloadFile: (token, request) => {
      const url = httpClient.getUri({url: getFileRoute(request.storageKey)});
      return runWithInactivityTimeout(request, timedRequest =>
        downloadFile(url, token, timedRequest),
      );
    },
  };
}

async function uploadFile(
  httpClient: AxiosInstance,
  token: string,
  {id, ownerType, ownerId, mime, uri, signal, onProgress}: UploadRequest,
): Promise<string> {
  // React Native reports a missing file as a network error, which is retried.
  if (!(await runFileOperation(() => exists(convertUriToPath(uri))))) {
    throw new FileError('unreadable');
  }
  const form = new FormData();
  form.append('id', id);
  form.append('ownerType', ownerType);
  form.append('ownerId', ownerId);
  form.append('mime', mime);
  form.append('file', {uri, name: id, type: mime});
  const response = await httpClient.post<ApiSchemas['StoredFile']>(
    '/files',
    form,
    {
      headers: buildAuthorizationHeader(token),
      timeout: 0,
      signal,
      onUploadProgress: event => onProgress(event.progress ?? 0),
    },
  );
  return response.data.storageKey;
}

async function downloadFile(
  url: string,
  token: string,
  request: DownloadRequest,
): Promise<string> {
  // blob-util reports a full disk as an interrupted download.
  await runFileOperation(() => requireFreeSpace(request.expectedSizeBytes));
  const path = await runFileOperation(allocateTemporaryPath);
  try {
    const status = await fetchToPath(url, token, path, request);
    if (status !== 200) {
      throw new ApiError(status, await readErrorCode(path));
    }
    const sizeBytes = await runFileOperation(() => getFileSizeBytes(path));
    if (sizeBytes !== request.expectedSizeBytes) {
      throw new ConnectionError(
        `Downloaded ${sizeBytes} bytes, expected ${request.expectedSizeBytes}`,
      );
    }
    return convertPathToUri(path);
  } catch (error) {
    await runFileOperation(() => removePath(path));
    throw error;
  }
}

/** Writes the response body to `path`, whatever the status, and resolves with the status. */
async function fetchToPath(
  url: string,
  token: string,
  path: string,
  {expectedSizeBytes, signal, onProgress}: DownloadRequest,
): Promise<number> {
  assertNotAborted(signal);
  const task = ReactNativeBlobUtil.config({path})
    .fetch('GET', url, buildAuthorizationHeader(token))
    .progress(receivedBytes =>
      onProgress(Math.min(receivedBytes / expectedSizeBytes, 1)),
    );
  signal.addEventListener('abort', () => task.cancel());
  try {
    return (await task).info().status;
  } catch {
    throw new ConnectionError('Download got no complete response');
  }
}

async function readErrorCode(bodyPath: string): Promise<ApiErrorCode | null> {
  try {
    return JSON.parse(await readFile(bodyPath, 'utf8')).errorCode ?? null;
  } catch {
    return null;
  }
}
