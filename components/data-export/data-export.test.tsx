import {screen} from '@testing-library/react-native';
import {openBoatDetail} from '../../__tests__/support/boat-interactions';
import {
  createRestoredServices,
  readSharedText,
  unzipSharedFile,
} from '../../__tests__/support/export-account';
import {
  flushPendingWork,
  performAction,
  pressButton,
  pressControl,
} from '../../__tests__/support/interactions';
import {
  BOAT_ID,
  buildAttachment,
  buildBoat,
  buildOtherBoat,
  buildService,
} from '../../__tests__/support/record-builders';
import {launchApp, renderApp} from '../../__tests__/support/render-app';
import {
  getOpenSession,
  launchSession,
  openTestAccount,
  TEST_EMAIL,
} from '../../__tests__/support/test-account';
import {createOfflineServices} from '../../__tests__/support/test-files';
import {buildFileBytes, createFakeServices} from '../../dev/fakes';
import {createAccount} from '../../models/account';
import {upsertRecord} from '../../models/record-changes';
import {deleteBoat} from '../../store/boats/boat-thunks';
import {commitChanges} from '../../store/records/commit-changes';
import {SessionStorage} from '../../store/session/session-storage';
import {restoreScreenDismissed} from '../../store/sync/sync-slice';
import {SYNC_DELAY_MS} from '../../store/sync/sync-task';

const RECEIPT_PATH = 'Sea Lark/Receipts/2027-06-14 Water pump.pdf';
const TRANSFER_DELAY_MS = 400;

/** Sea Lark has one service, whose PDF receipt is only on the server. */
async function launchWithRecords() {
  const otherBoat = buildOtherBoat();
  const service = buildService({costCents: 24_000});
  const records = {
    boat: [buildBoat(), otherBoat],
    service: [service, buildService({boatId: otherBoat.id, title: 'Outboard'})],
    attachment: [buildAttachment({ownerType: 'service', ownerId: service.id})],
  };
  return launchApp(await createRestoredServices({records}));
}

/** An offline phone with one boat, whose restore continues in the background. */
async function launchDuringRestore() {
  const services = createOfflineServices();
  const {token, user} = services.server.createSession(TEST_EMAIL);
  await new SessionStorage(services).activateAccount(
    createAccount(user, 0),
    token,
  );
  const sessionManager = await launchSession(services);
  const {store} = getOpenSession(sessionManager).accountStore;
  store.dispatch(restoreScreenDismissed());
  await store.dispatch(commitChanges([upsertRecord('boat', buildBoat())]));
  await sessionManager.closeSession();
  await launchApp(services);
}

async function openAccountExport() {
  const services = await launchWithRecords();
  await pressButton('Settings');
  await pressButton(/^Export everything/);
  return services;
}

async function openBoatTool(name: RegExp) {
  const services = await launchWithRecords();
  await openBoatDetail();
  await pressButton(name);
  return services;
}

async function shareZip() {
  await pressButton('Create ZIP file');
  await pressButton('Share ZIP file');
}

async function startSlowExport() {
  const services = await openAccountExport();
  services.fileTransfer.setDelay(TRANSFER_DELAY_MS);
  await pressButton('Create ZIP file');
  return services;
}

describe('ZIP export', () => {
  it('offers to add a boat when there is none', async () => {
    await renderApp();
    await pressButton('Settings');
    await pressButton(/^Export everything/);

    expect(screen.getByText(/^Once you have a boat/)).toBeOnTheScreen();
  });

  it('warns that the restore has not finished', async () => {
    await launchDuringRestore();
    await pressButton('Settings');
    await pressButton(/^Export everything/);

    expect(screen.getByText(/still being restored/)).toBeOnTheScreen();
  });

  it('says how much it will download', async () => {
    await openAccountExport();

    expect(
      screen.getByText(/^1 file \(1 KB\) isn’t on this phone yet/),
    ).toBeOnTheScreen();
  });

  it('includes a file that was only on the server', async () => {
    const services = await openAccountExport();

    await shareZip();

    expect(unzipSharedFile(services)[RECEIPT_PATH]).toEqual(
      buildFileBytes('application/pdf', 1024),
    );
  });

  it('shares one boat’s records under its name', async () => {
    const services = await openBoatTool(/^Export records/);

    await shareZip();

    expect(services.sharing.listSharedFiles()).toMatchObject([
      {fileName: 'Sea Lark export 2027-06-14.zip', mime: 'application/zip'},
    ]);
    expect(
      readSharedText(services, 'Services.csv').match(/Water pump|Outboard/g),
    ).toEqual(['Water pump']);
  });

  it('warns before an offline export that will miss a file', async () => {
    const services = await openAccountExport();

    await performAction(() => services.connectivity.setOnline(false));

    expect(screen.getByText(/can’t be downloaded now/)).toBeOnTheScreen();
  });

  it('names a missing file on the screen and in the ZIP file', async () => {
    const services = await openAccountExport();
    await performAction(() => services.connectivity.setOnline(false));

    await shareZip();

    expect(screen.getByText('2027-06-14 Water pump.pdf')).toBeOnTheScreen();
    expect(readSharedText(services, 'Missing files.txt')).toContain(
      `${RECEIPT_PATH} (Not downloaded: you were offline)`,
    );
  });

  it('completes on another try with a connection', async () => {
    const services = await openAccountExport();
    await performAction(() => services.connectivity.setOnline(false));
    await pressButton('Create ZIP file');

    await performAction(() => services.connectivity.setOnline(true));
    await pressButton('Try again');

    expect(screen.getByText('Your export is ready')).toBeOnTheScreen();
  });

  it('shows its progress', async () => {
    const services = await startSlowExport();

    await performAction(() => services.clock.advanceBy(TRANSFER_DELAY_MS / 2));

    expect(
      screen.getByRole('progressbar', {name: 'Downloading files'}),
    ).toHaveAccessibilityValue({now: 50});
  });

  it('leaves no file when cancelled', async () => {
    const services = await startSlowExport();

    await pressButton('Cancel export');
    await performAction(() => services.clock.advanceBy(TRANSFER_DELAY_MS));

    expect(
      screen.getByRole('button', {name: 'Create ZIP file'}),
    ).toBeOnTheScreen();
    expect(services.fileStorage.listTemporaryFiles()).toEqual([]);
  });

  it('announces an export that ends after its screen closed', async () => {
    const services = await startSlowExport();

    await pressButton('Close');
    await performAction(() => services.clock.advanceBy(TRANSFER_DELAY_MS));

    expect(screen.getByText('Your export is ready')).toBeOnTheScreen();
  });

  it('keeps that export for the next visit', async () => {
    const services = await startSlowExport();
    await pressButton('Close');
    await performAction(() => services.clock.advanceBy(TRANSFER_DELAY_MS));

    await pressButton(/^Export everything/);

    expect(
      screen.getByRole('button', {name: 'Share ZIP file'}),
    ).toBeOnTheScreen();
  });

  it('starts afresh after a result was seen and closed', async () => {
    await openAccountExport();
    await shareZip();

    await pressButton('Close');
    await pressButton(/^Export everything/);

    expect(
      screen.getByRole('button', {name: 'Create ZIP file'}),
    ).toBeOnTheScreen();
  });

  it('keeps a shared file for its recipient after the screen closes', async () => {
    const services = await openAccountExport();
    await shareZip();

    await pressButton('Close');

    expect(services.fileStorage.listTemporaryFiles()).toHaveLength(1);
  });

  it('says that the disk is full', async () => {
    const services = await openAccountExport();
    services.fileStorage.setDiskFull(true);

    await pressButton('Create ZIP file');

    expect(screen.getByRole('alert')).toHaveTextContent(/storage is too full/);
  });

  it('says that sharing failed', async () => {
    const services = await openAccountExport();
    await pressButton('Create ZIP file');
    await services.fileStorage.clearTemporaryFiles();

    await pressButton('Share ZIP file');

    expect(screen.getByText(/^Couldn’t share this file/)).toBeOnTheScreen();
  });
});

describe('service history', () => {
  it('shows the PDF and shares it under the boat’s name', async () => {
    const services = await openBoatTool(/^Service history PDF/);

    await pressButton('Create PDF');
    await pressButton('Share PDF');

    expect(screen.getByLabelText('PDF document')).toBeOnTheScreen();
    expect(services.sharing.listSharedFiles()).toMatchObject([
      {
        fileName: 'Sea Lark service history 2027-06-14.pdf',
        mime: 'application/pdf',
      },
    ]);
  });

  it('has costs only after they are switched on', async () => {
    const services = await openBoatTool(/^Service history PDF/);
    await pressButton('Create PDF');

    await pressButton('Change');
    await pressControl('switch', 'Costs');
    await pressButton('Create PDF');

    expect(
      services.printing
        .listPrintedDocuments()
        .map(({html}) => html.includes('€240.00')),
    ).toEqual([false, true]);
  });

  it('names a receipt that the PDF does not show', async () => {
    await openBoatTool(/^Service history PDF/);
    await pressControl('switch', 'Receipt images');
    await pressButton('Create PDF');

    await pressButton('Details');

    expect(screen.getByText('Receipt for Water pump')).toBeOnTheScreen();
  });

  it('states the image limit before it applies', async () => {
    const service = buildService();
    const attachment = Array.from({length: 61}, () =>
      buildAttachment({
        ownerType: 'service',
        ownerId: service.id,
        mime: 'image/jpeg',
      }),
    );
    await renderApp({
      records: {boat: [buildBoat()], service: [service], attachment},
    });
    await openBoatDetail();
    await pressButton(/^Service history PDF/);

    await pressControl('switch', 'Receipt images');

    expect(screen.getByText(/newest 60 receipt images/)).toBeOnTheScreen();
  });

  it('says so when another phone deletes the boat', async () => {
    const {server} = await openBoatTool(/^Service history PDF/);
    const otherPhone = await openTestAccount({
      services: createFakeServices({server}),
    });
    await flushPendingWork();

    await otherPhone.store.dispatch(deleteBoat(BOAT_ID));
    await performAction(() =>
      otherPhone.services.clock.advanceBy(SYNC_DELAY_MS),
    );

    expect(screen.getByText('Boat deleted')).toBeOnTheScreen();
  });

  it('offers to share a PDF that it cannot display', async () => {
    const {fileStorage, printing} = await openBoatTool(/^Service history PDF/);
    jest
      .spyOn(printing, 'printToPdf')
      .mockResolvedValue(fileStorage.writeTemporaryFile(new Uint8Array(8)));

    await pressButton('Create PDF');

    expect(screen.getByText(/^It can’t be shown here/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Share PDF'})).toBeEnabled();
  });

  it('says that printing failed', async () => {
    const services = await openBoatTool(/^Service history PDF/);
    jest
      .spyOn(services.printing, 'printToPdf')
      .mockRejectedValue(new Error('Rendering failed'));

    await pressButton('Create PDF');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^The export didn’t finish/,
    );
  });
});
