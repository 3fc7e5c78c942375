import {
  advanceClock,
  relaunchAccount,
} from '../../__tests__/support/file-account';
import {flushPromises} from '../../__tests__/support/flush-promises';
import {
  buildAttachment,
  buildBoat,
  buildDocument,
  buildPhoto,
} from '../../__tests__/support/record-builders';
import {openTestAccount} from '../../__tests__/support/test-account';
import {uploadFromOtherPhone} from '../../__tests__/support/test-files';
import {createFakeServices, type FakeServices} from '../../dev/fakes';
import {getFileIdFromPath} from '../../models/local-file';
import {ApiError, ConnectionError} from '../../services/api-errors';
import {selectDownloadStatus} from './file-selectors';
import {downloadRequested} from './transfers-slice';

const DOCUMENT = buildDocument();
const PAGE = buildAttachment({
  id: DOCUMENT.attachmentId,
  ownerType: 'document',
  ownerId: DOCUMENT.id,
});
const PHOTO = buildPhoto();

let services: FakeServices;

beforeEach(async () => {
  const oldPhone = createFakeServices();
  await openTestAccount({
    services: oldPhone,
    records: {
      boat: [buildBoat()],
      document: [DOCUMENT],
      attachment: [await uploadFromOtherPhone(oldPhone, PAGE)],
      photo: [await uploadFromOtherPhone(oldPhone, PHOTO)],
    },
  });
  await flushPromises();
  services = createFakeServices({server: oldPhone.server});
});

async function restoreAccount() {
  const account = await openTestAccount({services});
  await flushPromises();
  return account;
}

function listStoredFileIds() {
  return services.fileStorage.listStoredFiles().map(getFileIdFromPath);
}

it('downloads documents, and no photos, after a restore', async () => {
  await restoreAccount();

  expect(listStoredFileIds()).toEqual([PAGE.id]);
});

it('downloads a photo on request', async () => {
  const {store} = await restoreAccount();
  store.dispatch(downloadRequested(PHOTO.id));
  await flushPromises();

  expect(listStoredFileIds()).toContain(PHOTO.id);
});

it('does not upload a downloaded file', async () => {
  await restoreAccount();

  expect(services.fileTransfer.getUploadCount()).toBe(0);
});

it('downloads a page once when it is requested during its background download', async () => {
  services.fileTransfer.setDelay(4000);
  const account = await restoreAccount();
  account.store.dispatch(downloadRequested(PAGE.id));
  await advanceClock(account, 4000);

  expect(services.fileTransfer.getDownloadCount()).toBe(1);
});

it('retries an interrupted download after 30 s', async () => {
  services.fileTransfer.setFailure(new ConnectionError('Interrupted'));
  const account = await restoreAccount();
  services.fileTransfer.setFailure(null);
  await advanceClock(account, 30_000);

  expect(listStoredFileIds()).toEqual([PAGE.id]);
});

it('reports a file that the server does not have', async () => {
  services.fileTransfer.setFailure(new ApiError(404, 'not_found'));
  const {store} = await restoreAccount();

  expect(selectDownloadStatus(store.getState(), PAGE.id)).toEqual({
    state: 'failed',
    failure: 'notFound',
  });
});

it('reports a full disk', async () => {
  services.fileStorage.setDiskFull(true);
  const {store} = await restoreAccount();

  expect(selectDownloadStatus(store.getState(), PAGE.id)).toEqual({
    state: 'failed',
    failure: 'diskFull',
  });
});

it('downloads a document again when its file is missing at launch', async () => {
  const account = await restoreAccount();
  await services.fileStorage.removeFile(
    services.fileStorage.resolveUri('files'),
  );
  await relaunchAccount(account);

  expect(listStoredFileIds()).toEqual([PAGE.id]);
});
