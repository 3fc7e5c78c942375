import {createRestoredServices} from '../../__tests__/support/export-account';
import {flushPromises} from '../../__tests__/support/flush-promises';
import {
  BOAT_ID,
  buildAttachment,
  buildBoat,
  buildExpense,
  buildOtherBoat,
  buildPhoto,
  buildReminder,
  buildService,
} from '../../__tests__/support/record-builders';
import {
  getOpenSession,
  launchSession,
  type TestAccountOptions,
} from '../../__tests__/support/test-account';
import {createFakeServices} from '../../dev/fakes';
import {
  getJobKey,
  type ExportRequest,
} from '../../models/data-export/export-job';
import {removeRecord, upsertRecord} from '../../models/record-changes';
import type {Attachment} from '../../models/records';
import {ApiError, ConnectionError} from '../../services/api-errors';
import {commitChanges} from '../records/commit-changes';
import {
  exportDismissed,
  exportRequested,
  selectExportJob,
} from './export-jobs-slice';

const ARCHIVE: ExportRequest = {kind: 'archive', boatId: null};
const REPORT = {
  kind: 'serviceHistory',
  boatId: BOAT_ID,
  options: {includesNotes: true, includesCosts: true, includesReceipts: true},
} as const;
const SERVICE = buildService();
const TRANSFER_DELAY_MS = 400;

async function openAccount(
  records: TestAccountOptions['records'] = {},
  services = createFakeServices(),
) {
  await createRestoredServices({
    services,
    records: {boat: [buildBoat()], service: [SERVICE], ...records},
  });
  const sessionManager = await launchSession(services);
  const {store} = getOpenSession(sessionManager).accountStore;
  await flushPromises();

  function getJob(request: ExportRequest) {
    return selectExportJob(store.getState(), getJobKey(request));
  }

  async function runExport(request: ExportRequest) {
    store.dispatch(exportRequested(request));
    await flushPromises();
    return getJob(request);
  }

  async function printReport(request: ExportRequest = REPORT) {
    await runExport(request);
    return services.printing.listPrintedDocuments()[0];
  }

  return {services, sessionManager, store, getJob, runExport, printReport};
}

function buildReceipts(count: number, overrides: Partial<Attachment> = {}) {
  return Array.from({length: count}, (_, sortIndex) =>
    buildAttachment({
      ownerType: 'service',
      ownerId: SERVICE.id,
      mime: 'image/jpeg',
      sortIndex,
      ...overrides,
    }),
  );
}

function buildExpectedJob(...omissionReasons: string[]) {
  return {
    status: 'ready',
    result: {omittedFiles: omissionReasons.map(reason => ({reason}))},
  };
}

describe('archive', () => {
  it('weights download progress by file size', async () => {
    const {services, runExport, getJob} = await openAccount({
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
    const {store, runExport} = await openAccount();
    await store.dispatch(commitChanges([upsertRecord('photo', buildPhoto())]));

    expect(await runExport(ARCHIVE)).toMatchObject(
      buildExpectedJob('notUploaded'),
    );
  });

  it('reports a file that is gone from the device', async () => {
    const {services, runExport} = await openAccount({photo: [buildPhoto()]});
    const {fileStorage} = services;
    await runExport(ARCHIVE);
    await fileStorage.removeFile(fileStorage.resolveUri('files'));

    expect(await runExport(ARCHIVE)).toMatchObject(
      buildExpectedJob('unreadable'),
    );
  });

  it('reports a file that the server refuses', async () => {
    const {services, runExport} = await openAccount({photo: [buildPhoto()]});
    services.fileTransfer.setFailure(new ApiError(404, 'not_found'));

    expect(await runExport(ARCHIVE)).toMatchObject(
      buildExpectedJob('downloadFailed'),
    );
  });

  it.each([
    ['continues after refusals', new ApiError(404, 'not_found'), 5],
    ['stops after two connection errors', new ConnectionError('Timeout'), 2],
  ])('downloading %s', async (_name, error, expectedDownloadCount) => {
    const {services, runExport} = await openAccount({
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
    const {services, store, runExport, getJob} = await openAccount({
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
    const {services, runExport} = await openAccount({photo: [buildPhoto()]});
    services.fileStorage.setDiskFull(true);

    expect(await runExport(ARCHIVE)).toEqual({
      status: 'failed',
      failure: 'diskFull',
    });
  });

  it('removes its temporary file when dismissed', async () => {
    const {services, store, runExport} = await openAccount();
    await runExport(ARCHIVE);
    expect(services.fileStorage.listTemporaryFiles()).toHaveLength(1);

    store.dispatch(exportDismissed(getJobKey(ARCHIVE)));

    expect(services.fileStorage.listTemporaryFiles()).toEqual([]);
  });

  it('writes no file after the account closes', async () => {
    const {services, sessionManager, runExport} = await openAccount({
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

describe('service history', () => {
  it.each([
    ['DE', 'a4'],
    ['US', 'letter'],
    ['CA', 'letter'],
  ])('prints in %s on %s', async (countryCode, expectedPaperSize) => {
    const {printReport} = await openAccount(
      {},
      createFakeServices({locale: {countryCode}}),
    );

    expect((await printReport()).paperSize).toBe(expectedPaperSize);
  });

  it('has no record of another boat', async () => {
    const otherBoat = buildOtherBoat();
    const otherFields = {boatId: otherBoat.id, title: 'Outboard'};
    const {printReport} = await openAccount({
      boat: [buildBoat(), otherBoat],
      service: [buildService(otherFields)],
      reminder: [buildReminder(otherFields)],
    });

    expect((await printReport()).html).not.toContain('Outboard');
  });

  it('embeds the cover photo', async () => {
    const {printReport} = await openAccount({photo: [buildPhoto()]});

    expect((await printReport()).html).toContain(
      '<img class="cover" src="data:image/jpeg;base64,',
    );
  });

  it('downloads no receipt when receipts are off', async () => {
    const {services, printReport} = await openAccount({
      attachment: buildReceipts(1),
    });

    await printReport({
      ...REPORT,
      options: {...REPORT.options, includesReceipts: false},
    });

    expect(services.fileTransfer.getDownloadCount()).toBe(0);
  });

  it('embeds the receipt of a linked expense', async () => {
    const expense = buildExpense({sourceType: 'service', sourceId: SERVICE.id});
    const {printReport} = await openAccount({
      service: [{...SERVICE, expenseId: expense.id}],
      expense: [expense],
      attachment: buildReceipts(1, {ownerType: 'expense', ownerId: expense.id}),
    });

    expect((await printReport()).html.match(/<figure>/g)).toHaveLength(1);
  });

  it('says that a PDF receipt is not shown', async () => {
    const {printReport} = await openAccount({
      attachment: buildReceipts(1, {mime: 'application/pdf'}),
    });

    expect((await printReport()).html).toContain(
      '1 receipt is a PDF file, which can’t be shown in this document.',
    );
  });

  it('says that an undecodable receipt is not shown', async () => {
    const {services, printReport} = await openAccount({
      attachment: buildReceipts(1),
    });
    services.images.setUndecodable(true);

    expect((await printReport()).html).toContain('1 receipt wasn’t available');
  });

  it('states the count limit when it leaves images out', async () => {
    const {printReport} = await openAccount({attachment: buildReceipts(62)});

    const {html} = await printReport();

    expect(html.match(/<figure>/g)).toHaveLength(60);
    expect(html).toContain(
      '2 older receipts aren’t shown, because this document holds at most 60 images or 9 MB of them.',
    );
  });

  it('leaves out the images above the size limit', async () => {
    const {runExport} = await openAccount({
      attachment: buildReceipts(3, {sizeBytes: 3.5 * 1024 * 1024}),
    });

    expect(await runExport(REPORT)).toMatchObject(
      buildExpectedJob('overLimit'),
    );
  });

  it('leaves no scaled image behind', async () => {
    const {services, printReport} = await openAccount({
      attachment: buildReceipts(2),
    });

    const {uri} = await printReport();

    expect(services.fileStorage.listTemporaryFiles()).toEqual([uri]);
  });
});
