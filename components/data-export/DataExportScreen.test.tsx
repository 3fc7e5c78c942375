import {screen} from '@testing-library/react-native';
import {
  readSharedText,
  unzipSharedFile,
} from '../../__tests__/support/export-account';
import {
  launchWithRecords,
  openBoatTool,
} from '../../__tests__/support/export-screens';
import {performAction, pressButton} from '../../__tests__/support/interactions';
import {buildBoat} from '../../__tests__/support/record-builders';
import {launchApp, renderApp} from '../../__tests__/support/render-app';
import {
  getOpenSession,
  launchSession,
  TEST_EMAIL,
} from '../../__tests__/support/test-account';
import {createOfflineServices} from '../../__tests__/support/test-files';
import {buildFileBytes} from '../../dev/fakes';
import {createAccount} from '../../models/account';
import {upsertRecord} from '../../models/record-changes';
import {commitChanges} from '../../store/records/commit-changes';
import {SessionStorage} from '../../store/session/session-storage';
import {restoreScreenDismissed} from '../../store/sync/sync-slice';

const RECEIPT_PATH = 'Sea Lark/Receipts/2027-06-14 Water pump.pdf';
const TRANSFER_DELAY_MS = 400;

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
