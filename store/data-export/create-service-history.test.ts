import {
  buildExpectedJob,
  buildReceipts,
  openExportAccount,
  SERVICE,
} from '../../__tests__/support/export-jobs';
import {
  BOAT_ID,
  buildBoat,
  buildExpense,
  buildOtherBoat,
  buildPhoto,
  buildReminder,
  buildService,
} from '../../__tests__/support/record-builders';
import {type TestAccountOptions} from '../../__tests__/support/test-account';
import {createFakeServices} from '../../dev/fakes';
import {type ExportRequest} from '../../models/data-export/export-job';

const REPORT = {
  kind: 'serviceHistory',
  boatId: BOAT_ID,
  options: {includesNotes: true, includesCosts: true, includesReceipts: true},
} as const;

async function openAccount(
  records: TestAccountOptions['records'],
  services = createFakeServices(),
) {
  const {runExport} = await openExportAccount(records, services);

  async function printReport(request: ExportRequest = REPORT) {
    await runExport(request);
    return services.printing.listPrintedDocuments()[0];
  }

  return {services, runExport, printReport};
}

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
