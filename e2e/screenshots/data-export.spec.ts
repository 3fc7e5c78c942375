import {expect, test, type Page} from '@playwright/test';
import {PRINT_PATH} from '../../dev/preview/routes';
import {
  captureScreen,
  openPreview,
  setOnline,
  testDisplayVariants,
} from '../support';
import {removeStoredFiles, removeStoredRecords} from '../support/device-data';
import {clickButton, openBoatDetail} from './boat-navigation';

const PRINT_TIMEOUT_MS = 60_000;

async function openAccountExport(page: Page) {
  await clickButton(page, /^(Settings|Einstellungen)$/);
  await clickButton(page, /export/i);
  await expect(page.getByRole('button', {name: /ZIP/})).toBeVisible();
}

async function openServiceHistory(page: Page, boatName = 'Sea Lark') {
  await openBoatDetail(page, boatName);
  await clickButton(page, /PDF/);
  await expect(page.getByRole('switch')).toHaveCount(3);
}

/** Saves `screenshots/<name>.pdf`, with costs and receipts. */
async function createPdf(page: Page, name: string) {
  await page.getByRole('switch', {name: 'Costs'}).click();
  await page.getByRole('switch', {name: 'Receipt images'}).click();
  await clickButton(page, 'Create PDF');
  await expect(page.getByLabel('PDF document')).toHaveAttribute(
    'aria-busy',
    'false',
    {timeout: PRINT_TIMEOUT_MS},
  );
  const download = page.waitForEvent('download');
  await clickButton(page, 'Share PDF');
  await (await download).saveAs(`screenshots/${name}.pdf`);
}

testDisplayVariants('export', {account: 'demo'}, openAccountExport);
testDisplayVariants('service-history', {account: 'demo'}, openServiceHistory);

test('export', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openAccountExport(page);
  await captureScreen(page, 'export');
  await clickButton(page, 'Create ZIP file');
  await expect(page.getByText('Your export is ready')).toBeVisible();
  await captureScreen(page, 'export-ready');
  const download = page.waitForEvent('download');
  await clickButton(page, 'Share ZIP file');
  await (await download).saveAs('screenshots/export.zip');
});

test('export without a boat', async ({page}) => {
  await openPreview(page, {account: 'empty'});
  await clickButton(page, 'Settings');
  await clickButton(page, /^Export everything/);
  await expect(page.getByText('Once you have a boat')).toBeVisible();
  await captureScreen(page, 'export-no-boat');
});

test('export with a full disk', async ({page}) => {
  await openPreview(page, {account: 'long'});
  await openBoatDetail(page, 'Wandering');
  await clickButton(page, /^Export records/);
  await page.evaluate(() =>
    window.hullkeepPreview.fileStorage.setDiskFull(true),
  );
  await clickButton(page, 'Create ZIP file');
  await expect(page.getByText('storage is too full')).toBeVisible();
  await captureScreen(page, 'export-disk-full');
});

test('export with missing files', async ({page}) => {
  await openPreview(page, {
    account: 'demo',
    beforeLaunch: services => services.fileTransfer.setDelay(60_000),
  });
  await removeStoredFiles(page);
  await openAccountExport(page);
  await captureScreen(page, 'export-offline');
  await clickButton(page, 'Create ZIP file');
  await expect(page.getByText('files are missing')).toBeVisible();
  await captureScreen(page, 'export-incomplete');
  await setOnline(page, true);
  await clickButton(page, 'Try again');
  await expect(page.getByText('Downloading files')).toBeVisible();
  await page.evaluate(() => window.hullkeepPreview.clock.advanceBy(60_000));
  await captureScreen(page, 'export-downloading');
});

test('export during a restore', async ({page}) => {
  await openPreview(page, {account: 'fleet'});
  await removeStoredRecords(page);
  await page.evaluate(() =>
    window.hullkeepPreview.server.setResponseDelay(50_000),
  );
  await setOnline(page, true);
  await expect(async () => {
    await page.evaluate(() => window.hullkeepPreview.clock.advanceBy(50_000));
    await expect(page.getByText(/^[3-9]\d%/)).toBeVisible({timeout: 1000});
  }).toPass();
  await clickButton(page, 'Continue in the background');
  await openAccountExport(page);
  await expect(page.getByText('still being restored')).toBeVisible();
  await captureScreen(page, 'export-restoring');
});

test('service history', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openServiceHistory(page);
  await captureScreen(page, 'service-history');
  await createPdf(page, 'service-history');
  await captureScreen(page, 'service-history-ready');
});

test('service history with long text', async ({page}) => {
  await openPreview(page, {account: 'long'});
  await openServiceHistory(page, 'Wandering');
  await createPdf(page, 'service-history-long');
  await clickButton(page, 'Details');
  await captureScreen(page, 'service-history-omitted');
});

test('service history without a preview', async ({page}) => {
  await page.route(PRINT_PATH, route => route.fulfill({body: 'Not a PDF'}));
  await openPreview(page, {account: 'demo'});
  await openServiceHistory(page);
  await clickButton(page, 'Create PDF');
  await expect(page.getByText('It can’t be shown here')).toBeVisible();
  await captureScreen(page, 'service-history-no-preview');
});
