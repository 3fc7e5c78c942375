import {
  buildExpectedJob,
  buildReceipts,
  openExportAccount,
} from '../../__tests__/support/export-jobs';
import {flushPromises} from '../../__tests__/support/flush-promises';
import {buildPhoto} from '../../__tests__/support/record-builders';
import {
  getJobKey,
  type ExportRequest,
} from '../../models/data-export/export-job';
import {removeRecord, upsertRecord} from '../../models/record-changes';
import {ApiError, ConnectionError} from '../../services/api-errors';
import {commitChanges} from '../records/commit-changes';
import {exportDismissed} from './export-jobs-slice';

const ARCHIVE: ExportRequest = {kind: 'archive', boatId: null};
const TRANSFER_DELAY_MS = 400;

describe('archive', () => {
  it('weights download progress by file size', async () => {
    const {services, runExport, getJob} = await openExportAccount({
      photo: [buildPhoto({sizeBytes: 3000})],
      attachment: buildReceipts(1, {sizeBytes: 1000}),
    });
    services.fileTransfer.setDelay(TRANSFER_DELAY_MS);
    await runExport(ARCHIVE);

    services.clock.advanceBy(TRANSFER_DELAY_MS);
    await flushPromises();

    expect(getJob(ARCHIVE)).toEqual({
      status: 'running',
      stage: 'downloading',
      percentage: 75,
    });
  });

  it('reports a file that another device has not uploaded', async () => {
    const {store, runExport} = await openExportAccount();
    await store.dispatch(commitChanges([upsertRecord('photo', buildPhoto())]));

    expect(await runExport(ARCHIVE)).toMatchObject(
      buildExpectedJob('notUploaded'),
    );
  });

  it('reports a file that is gone from the device', async () => {
    const {services, runExport} = await openExportAccount({
      photo: [buildPhoto()],
    });
    const {fileStorage} = services;
    await runExport(ARCHIVE);
    await fileStorage.removeFile(fileStorage.resolveUri('files'));

    expect(await runExport(ARCHIVE)).toMatchObject(
      buildExpectedJob('unreadable'),
    );
  });

  it('reports a file that the server refuses', async () => {
    const {services, runExport} = await openExportAccount({
      photo: [buildPhoto()],
    });
    services.fileTransfer.setFailure(new ApiError(404, 'not_found'));

    expect(await runExport(ARCHIVE)).toMatchObject(
      buildExpectedJob('downloadFailed'),
    );
  });

  it.each([
    ['continues after refusals', new ApiError(404, 'not_found'), 5],
    ['stops after two connection errors', new ConnectionError('Timeout'), 2],
  ])('downloading %s', async (_name, error, expectedDownloadCount) => {
    const {services, runExport} = await openExportAccount({
      attachment: buildReceipts(5),
    });
    services.fileTransfer.setFailure(error);

    await runExport(ARCHIVE);

    expect(services.fileTransfer.getDownloadCount()).toBe(
      expectedDownloadCount,
    );
  });

  it('does not report a file that is deleted during its download', async () => {
    const photo = buildPhoto();
    const {services, store, runExport, getJob} = await openExportAccount({
      photo: [photo],
    });
    services.fileTransfer.setDelay(TRANSFER_DELAY_MS);
    await runExport(ARCHIVE);

    await store.dispatch(commitChanges([removeRecord('photo', photo.id)]));
    services.clock.advanceBy(TRANSFER_DELAY_MS);
    await flushPromises();

    expect(getJob(ARCHIVE)).toMatchObject(buildExpectedJob());
  });

  it('fails when a download fills the disk', async () => {
    const {services, runExport} = await openExportAccount({
      photo: [buildPhoto()],
    });
    services.fileStorage.setDiskFull(true);

    expect(await runExport(ARCHIVE)).toEqual({
      status: 'failed',
      failure: 'diskFull',
    });
  });

  it('removes its temporary file when dismissed', async () => {
    const {services, store, runExport} = await openExportAccount();
    await runExport(ARCHIVE);
    expect(services.fileStorage.listTemporaryFiles()).toHaveLength(1);

    store.dispatch(exportDismissed(getJobKey(ARCHIVE)));

    expect(services.fileStorage.listTemporaryFiles()).toEqual([]);
  });

  it('writes no file after the account closes', async () => {
    const {services, sessionManager, runExport} = await openExportAccount({
      photo: [buildPhoto()],
    });
    services.fileTransfer.setDelay(TRANSFER_DELAY_MS);
    await runExport(ARCHIVE);

    await sessionManager.closeSession();
    services.clock.advanceBy(TRANSFER_DELAY_MS);
    await flushPromises();

    expect(services.fileStorage.listTemporaryFiles()).toEqual([]);
    expect(services.fileStorage.listStoredFiles()).toEqual([]);
  });
});
