import {
  advanceClock,
  attachReceipt,
  openFileAccount,
  relaunchAccount,
  type FileAccount,
} from '../../__tests__/support/file-account';
import {flushPromises} from '../../__tests__/support/flush-promises';
import {listStoredRecords} from '../../__tests__/support/stored-records';
import {TEST_EMAIL} from '../../__tests__/support/test-account';
import type {FakeServices} from '../../dev/fakes';
import {ApiError} from '../../services/api-errors';
import {SYNC_DELAY_MS} from '../sync/sync-task';
import {uploadsRequeued} from './local-files-reducer';
import {retryFailedUploads} from './upload-queue';
import {
  selectRefusedUploads,
  selectUploadStatus,
  selectWaitingUploadCount,
} from './upload-selectors';

const ONE_DAY_MS = 86_400_000;

let account: FileAccount;
let services: FakeServices;
let fileId: string;

beforeEach(async () => {
  account = await openFileAccount();
  services = account.services;
});

function getUploadStatus() {
  return selectUploadStatus(account.store.getState(), fileId);
}

function setOnline(isOnline: boolean) {
  services.connectivity.setOnline(isOnline);
  return flushPromises();
}

function retryUploads() {
  account.store.dispatch(retryFailedUploads());
  return flushPromises();
}

describe('with a connection', () => {
  beforeEach(async () => {
    fileId = await attachReceipt(account);
  });

  it('stores the storage key', () => {
    const [serverFile] = services.server.listFiles(TEST_EMAIL);

    expect(listStoredRecords(services, 'attachment')).toMatchObject([
      {storageKey: serverFile?.storageKey},
    ]);
  });

  it('syncs the storage key', async () => {
    await advanceClock(account, SYNC_DELAY_MS);

    expect(
      services.server.listRecords(TEST_EMAIL).find(({id}) => id === fileId),
    ).toMatchObject({data: {storageKey: expect.any(String)}});
  });

  it('does not upload again after a relaunch', async () => {
    await relaunchAccount(account);

    expect(services.fileTransfer.getUploadCount()).toBe(1);
  });

  it('uploads a requeued file again', async () => {
    account.store.dispatch(uploadsRequeued([fileId]));
    await flushPromises();

    expect(services.fileTransfer.getUploadCount()).toBe(2);
  });
});

describe('with a slow connection', () => {
  beforeEach(async () => {
    services.fileTransfer.setDelay(4000);
    fileId = await attachReceipt(account);
  });

  it('reports progress', async () => {
    await advanceClock(account, 2000);

    expect(getUploadStatus()).toEqual({state: 'uploading', fraction: 0.5});
  });

  it('uploads one file at a time', async () => {
    await attachReceipt(account);

    expect(services.fileTransfer.getUploadCount()).toBe(1);
  });

  it('starts the next file when one ends', async () => {
    await attachReceipt(account);
    await advanceClock(account, 4000);

    expect(services.fileTransfer.getUploadCount()).toBe(2);
  });

  it('queues the file again when the connection is lost', async () => {
    await setOnline(false);

    expect(getUploadStatus()).toEqual({state: 'queued'});
  });

  it('aborts the upload at sign-out', async () => {
    await account.sessionManager.signOut();
    await advanceClock(account, 4000);

    expect(services.server.listFiles(TEST_EMAIL)).toEqual([]);
  });
});

describe('offline', () => {
  beforeEach(async () => {
    await setOnline(false);
    fileId = await attachReceipt(account);
  });

  it('keeps the file queued', async () => {
    await advanceClock(account, ONE_DAY_MS);

    expect(getUploadStatus()).toEqual({state: 'queued'});
  });

  it('counts the file as waiting', () => {
    expect(selectWaitingUploadCount(account.store.getState())).toBe(1);
  });

  it('uploads on reconnection', async () => {
    await setOnline(true);

    expect(getUploadStatus()).toEqual({state: 'done'});
  });

  it('uploads once after a relaunch, a 401 and a sign-in', async () => {
    services.server.revokeTokens(TEST_EMAIL);
    account = await relaunchAccount(account);
    await setOnline(true);
    await account.sessionManager.signIn(
      services.server.createSession(TEST_EMAIL),
    );
    await flushPromises();

    expect(services.server.listFiles(TEST_EMAIL)).toMatchObject([{id: fileId}]);
  });

  it('gives up on a file that has disappeared from the device', async () => {
    await services.fileStorage.removeFile(
      services.fileStorage.resolveUri('files'),
    );
    await setOnline(true);

    expect(getUploadStatus()).toEqual({state: 'failed', failure: 'unreadable'});
  });
});

describe('after a 503', () => {
  beforeEach(async () => {
    services.fileTransfer.setFailure(new ApiError(503, 'unavailable'));
    fileId = await attachReceipt(account);
  });

  it('marks the upload failed', () => {
    expect(getUploadStatus()).toEqual({state: 'failed', failure: 'connection'});
  });

  it('retries after 30 s, 2 min and 10 min, and then stops', async () => {
    const attemptCounts = [];
    for (const durationMs of [29_999, 1, 119_999, 1, 599_999, 1, ONE_DAY_MS]) {
      await advanceClock(account, durationMs);
      attemptCounts.push(services.fileTransfer.getUploadCount());
    }

    expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
  });

  it('retries at the next launch', async () => {
    await relaunchAccount(account);

    expect(services.fileTransfer.getUploadCount()).toBe(2);
  });

  it('retries on foreground', async () => {
    services.lifecycle.setForeground(false);
    services.lifecycle.setForeground(true);
    await flushPromises();

    expect(services.fileTransfer.getUploadCount()).toBe(2);
  });

  it('retries on request', async () => {
    await retryUploads();

    expect(services.fileTransfer.getUploadCount()).toBe(2);
  });

  it('does not hold up the next file', async () => {
    services.fileTransfer.setFailure(null);
    const nextFileId = await attachReceipt(account);

    expect(services.server.listFiles(TEST_EMAIL)).toMatchObject([
      {id: nextFileId},
    ]);
  });
});

describe.each([
  {error: new ApiError(413, 'file_too_large'), failure: 'tooLarge'},
  {error: new ApiError(413, 'quota_exceeded'), failure: 'quotaExceeded'},
  {
    error: new ApiError(415, 'unsupported_media_type'),
    failure: 'unsupportedType',
  },
])('after the refusal $failure', ({error, failure}) => {
  beforeEach(async () => {
    services.fileTransfer.setFailure(error);
    fileId = await attachReceipt(account);
    await advanceClock(account, ONE_DAY_MS);
    account = await relaunchAccount(account);
  });

  it('keeps the reason', () => {
    expect(getUploadStatus()).toEqual({state: 'failed', failure});
  });

  it('does not retry', () => {
    expect(services.fileTransfer.getUploadCount()).toBe(1);
  });

  it('keeps the local file', () => {
    expect(services.fileStorage.listStoredFiles()).toHaveLength(1);
  });

  it('counts the file as refused', () => {
    expect(selectRefusedUploads(account.store.getState())).toHaveLength(1);
  });
});

it('retries a quota refusal on request', async () => {
  services.fileTransfer.setFailure(new ApiError(413, 'quota_exceeded'));
  fileId = await attachReceipt(account);
  services.fileTransfer.setFailure(null);
  await retryUploads();

  expect(getUploadStatus()).toEqual({state: 'done'});
});

it('retries after a 410, because a pull can give the file a new owner', async () => {
  services.fileTransfer.setFailure(new ApiError(410, 'record_deleted'));
  fileId = await attachReceipt(account);
  services.fileTransfer.setFailure(null);
  await advanceClock(account, 30_000);

  expect(services.server.listFiles(TEST_EMAIL)).toMatchObject([{id: fileId}]);
});
