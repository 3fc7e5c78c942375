import {writeFileSync} from 'node:fs';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {getFSInfo} from '../../__tests__/native/mock-react-native-fs';
import {
  listCacheFileNames,
  readFileText,
  writeCacheFile,
} from '../../__tests__/native/test-files';
import {ConnectionError} from '../api-errors';
import {createHttpClient} from '../http-client';
import {createFileTransferService} from './file-transfer-service';

jest.mock('react-native-blob-util', () => ({config: jest.fn()}));

const sendRequest = jest.fn(async _config => ({
  status: 201,
  data: {storageKey: 'key-1'},
}));
const httpClient = createHttpClient('https://api.hullkeep.test');
httpClient.defaults.adapter = sendRequest;
const fileTransfer = createFileTransferService(httpClient);

describe('uploadFile', () => {
  function uploadFile(overrides = {}) {
    return fileTransfer.uploadFile('token-1', {
      id: 'attachment-1',
      ownerType: 'document',
      ownerId: 'document-1',
      mime: 'application/pdf',
      uri: writeCacheFile('a.pdf', 'policy'),
      signal: new AbortController().signal,
      onProgress: jest.fn(),
      ...overrides,
    });
  }

  it('resolves with the storage key', async () => {
    expect(await uploadFile()).toBe('key-1');
  });

  it('sends the file after the other parts', async () => {
    await uploadFile();

    const [{data}] = sendRequest.mock.lastCall;
    expect([...data.keys()]).toEqual([
      'id',
      'ownerType',
      'ownerId',
      'mime',
      'file',
    ]);
  });

  it('sends the bearer token', async () => {
    await uploadFile();

    expect(sendRequest.mock.lastCall[0].headers.Authorization).toBe(
      'Bearer token-1',
    );
  });

  it('turns off the request timeout', async () => {
    await uploadFile();

    expect(sendRequest.mock.lastCall[0].timeout).toBe(0);
  });

  it('rejects a missing file as unreadable', async () => {
    await expect(
      uploadFile({uri: 'file:///missing.pdf'}),
    ).rejects.toMatchObject({code: 'unreadable'});
  });
});

describe('downloadFile', () => {
  const fetchUrl = jest.fn();

  /** With a null `status`, the body arrives but the response never ends. */
  function mockResponse(status: number | null, body: string) {
    jest.mocked(ReactNativeBlobUtil.config).mockImplementation(({path}) => {
      let cancel;
      let reportProgress;
      const task = new Promise((resolve, reject) => {
        cancel = () => reject(new Error('canceled'));
        setImmediate(() => {
          writeFileSync(path, body);
          reportProgress(body.length);
          if (status !== null) {
            resolve({info: () => ({status})});
          }
        });
      });
      task.cancel = cancel;
      task.progress = listener => {
        reportProgress = listener;
        return task;
      };
      return {fetch: fetchUrl.mockReturnValue(task)};
    });
  }

  function downloadFile(overrides = {}) {
    return fileTransfer.downloadFile('token-1', {
      storageKey: 'key-1',
      expectedSizeBytes: 6,
      signal: new AbortController().signal,
      onProgress: jest.fn(),
      ...overrides,
    });
  }

  it('resolves with the downloaded file', async () => {
    mockResponse(200, 'policy');

    expect(readFileText(await downloadFile())).toBe('policy');
  });

  it('requests the file with the bearer token', async () => {
    mockResponse(200, 'policy');

    await downloadFile();

    expect(fetchUrl).toHaveBeenLastCalledWith(
      'GET',
      'https://api.hullkeep.test/files/key-1',
      {Authorization: 'Bearer token-1'},
    );
  });

  it('rejects an API error with its errorCode', async () => {
    mockResponse(401, '{"errorCode":"account_deleted"}');

    await expect(downloadFile()).rejects.toMatchObject({
      status: 401,
      errorCode: 'account_deleted',
    });
  });

  it('rejects a proxy error with a null errorCode', async () => {
    mockResponse(502, '<html>');

    await expect(downloadFile()).rejects.toMatchObject({
      status: 502,
      errorCode: null,
    });
  });

  it('leaves no file after an incomplete download', async () => {
    mockResponse(200, 'pol');

    await expect(downloadFile()).rejects.toThrow(ConnectionError);
    expect(listCacheFileNames()).toEqual([]);
  });

  it('cancels a running download when the caller aborts', async () => {
    mockResponse(null, 'pol');
    const controller = new AbortController();

    const download = downloadFile({
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(download).rejects.toThrow(ConnectionError);
  });

  it('rejects a file larger than the free space', async () => {
    getFSInfo.mockResolvedValueOnce({freeSpace: 5});

    await expect(downloadFile()).rejects.toMatchObject({code: 'diskFull'});
  });
});
