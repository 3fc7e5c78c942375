import {
  advanceClock,
  attachReceipt,
  importDraft,
  openFileAccount,
  relaunchAccount,
  type FileAccount,
} from '../../__tests__/support/file-account';
import {flushPromises} from '../../__tests__/support/flush-promises';
import {BOAT_ID} from '../../__tests__/support/record-builders';
import {
  openTestAccount,
  TEST_EMAIL,
} from '../../__tests__/support/test-account';
import {createFakeServices, type FakeServices} from '../../dev/fakes';
import {removeRecord} from '../../models/record-changes';
import {retryStorageWrite} from '../device/device-task';
import {tryCommitChanges} from '../records/try-commit-changes';
import {SYNC_DELAY_MS} from '../sync/sync-task';
import {reconcileFileDirectory, releaseDraftFile} from './file-cleanup';

let account: FileAccount;
let services: FakeServices;

beforeEach(async () => {
  account = await openFileAccount();
  services = account.services;
});

async function deleteAttachment({store}: FileAccount, fileId: string) {
  await store.dispatch(tryCommitChanges([removeRecord('attachment', fileId)]));
  await flushPromises();
}

function countFiles() {
  return {
    device: services.fileStorage.listStoredFiles().length,
    server: services.server.listFiles(TEST_EMAIL).length,
  };
}

describe('a deleted attachment', () => {
  it('is removed from the device and the server', async () => {
    await deleteAttachment(account, await attachReceipt(account));

    expect(countFiles()).toEqual({device: 0, server: 0});
  });

  it('has its running upload cancelled', async () => {
    services.fileTransfer.setDelay(400);
    await deleteAttachment(account, await attachReceipt(account));
    await advanceClock(account, 400);

    expect(countFiles()).toEqual({device: 0, server: 0});
  });

  it('is removed from the device when another phone deletes it', async () => {
    const fileId = await attachReceipt(account);
    await advanceClock(account, SYNC_DELAY_MS);
    const otherPhone = await openTestAccount({
      services: createFakeServices({server: services.server}),
    });
    await flushPromises();

    await deleteAttachment(otherPhone, fileId);
    await advanceClock(otherPhone, SYNC_DELAY_MS);
    await advanceClock(account, SYNC_DELAY_MS);

    expect(countFiles()).toEqual({device: 0, server: 0});
  });
});

describe('a deleted boat', () => {
  beforeEach(async () => {
    const fileId = await attachReceipt(account);
    await advanceClock(account, SYNC_DELAY_MS);
    await account.store.dispatch(
      tryCommitChanges([
        removeRecord('boat', BOAT_ID),
        removeRecord('attachment', fileId),
      ]),
    );
    await flushPromises();
  });

  it('keeps its files on the server until it syncs', () => {
    expect(countFiles()).toEqual({device: 0, server: 1});
  });

  it('has no file left after it syncs', async () => {
    await advanceClock(account, SYNC_DELAY_MS);

    expect(countFiles()).toEqual({device: 0, server: 0});
  });
});

describe('a deletion that could not be stored', () => {
  beforeEach(async () => {
    const fileId = await attachReceipt(account);
    services.storage.setWriteFailure(true);
    await deleteAttachment(account, fileId);
  });

  it('keeps the file', () => {
    expect(countFiles()).toEqual({device: 1, server: 1});
  });

  it('removes the local file once a write succeeds', async () => {
    services.storage.setWriteFailure(false);
    await account.store.dispatch(retryStorageWrite());
    await flushPromises();

    expect(countFiles().device).toBe(0);
  });
});

describe('a draft', () => {
  it('is removed when released unsaved', async () => {
    const draft = await importDraft(account);
    await account.store.dispatch(releaseDraftFile(draft.id));

    expect(countFiles().device).toBe(0);
  });

  it('is removed at the launch after a termination', async () => {
    await importDraft(account);
    await relaunchAccount(account);

    expect(countFiles().device).toBe(0);
  });

  it('survives a launch cleanup that ends while its form is open', async () => {
    await importDraft(account);
    await account.store.dispatch(reconcileFileDirectory());

    expect(countFiles().device).toBe(1);
  });
});

describe('a launch', () => {
  it('keeps a file that is not uploaded', async () => {
    services.connectivity.setOnline(false);
    await attachReceipt(account);
    await relaunchAccount(account);

    expect(countFiles()).toEqual({device: 1, server: 0});
  });

  it('keeps the files of another account', async () => {
    await attachReceipt(account);
    await account.sessionManager.signIn(
      services.server.createSession('crew@example.com'),
    );
    await flushPromises();

    expect(countFiles().device).toBe(1);
  });

  it('removes temporary files', async () => {
    services.fileStorage.writeTemporaryFile(new Uint8Array(8));
    await relaunchAccount(account);

    expect(services.fileStorage.listTemporaryFiles()).toEqual([]);
  });
});
