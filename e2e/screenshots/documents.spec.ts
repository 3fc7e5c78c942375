import {expect, test, type Page} from '@playwright/test';
import {
  captureScreen,
  openPreview,
  setOnline,
  testDisplayVariants,
} from '../support';
import {buildPdfFile, chooseFiles} from '../support/choose-files';
import {removeStoredFiles} from '../support/device-data';
import {getButton} from '../support/get-button';

async function openDocumentsTab(page: Page) {
  await page.getByRole('tab').nth(2).click();
}

async function openDocument(page: Page, title: string) {
  await openDocumentsTab(page);
  await getButton(page, new RegExp(`^${title}`)).click();
  await expect(page.getByRole('heading', {name: title})).toBeVisible();
}

async function openNewDocument(page: Page) {
  await openDocumentsTab(page);
  await getButton(page, /^(Add document|Dokument hinzufügen)$/).click();
}

async function saveNewDocument(page: Page) {
  await openDocumentsTab(page);
  await page.getByRole('radio', {name: 'Sea Lark'}).click();
  await openNewDocument(page);
  await chooseFiles(page, getButton(page, 'PDF or file'), [
    await buildPdfFile('Crew accident cover.pdf'),
  ]);
  await expect(getButton(page, 'Remove page 1')).toBeVisible();
  await getButton(page, 'Save').click();
}

testDisplayVariants('documents', {account: 'demo'}, async page => {
  await openDocumentsTab(page);
  await expect(page.getByText('Boat certificate')).toBeVisible();
});

testDisplayVariants('document-viewer', {account: 'demo'}, page =>
  openDocument(page, 'Hull and liability'),
);

testDisplayVariants('document-edit', {account: 'demo'}, openNewDocument);

test('documents without a boat and without documents', async ({page}) => {
  await openPreview(page, {account: 'empty'});
  await openDocumentsTab(page);
  await expect(page.getByRole('heading', {name: 'No boat yet'})).toBeVisible();
  await captureScreen(page, 'documents-no-boat');

  await getButton(page, 'Add your first boat').click();
  await page.getByLabel('Name', {exact: true}).fill('Sea Lark');
  await getButton(page, 'Save').click();
  await openDocumentsTab(page);
  await expect(page.getByText('No documents yet')).toBeVisible();
  await captureScreen(page, 'documents-empty');
});

for (const account of ['long', 'fleet'] as const) {
  test(`documents of the ${account} account`, async ({page}) => {
    await openPreview(page, {account});
    await openDocumentsTab(page);
    await expect(page.getByLabel('Search documents')).toBeVisible();
    await captureScreen(page, `documents-${account}`);
  });
}

test.describe('demo account', () => {
  test.beforeEach(({page}) => openPreview(page, {account: 'demo'}));

  test('document list', async ({page}) => {
    await openDocumentsTab(page);
    await expect(page.getByText('Boat certificate')).toBeVisible();
    await captureScreen(page, 'documents');

    await page.getByLabel('Search documents').fill('liferaft');
    await expect(page.getByText('Nothing found')).toBeVisible();
    await captureScreen(page, 'documents-no-results');
  });

  test('document upload', async ({page}) => {
    await setOnline(page, false);
    await saveNewDocument(page);
    await expect(page.getByText('Waiting to upload')).toBeVisible();
    await captureScreen(page, 'documents-offline');

    await page.evaluate(() => {
      const {connectivity, fileTransfer} = window.hullkeepPreview;
      fileTransfer.setDelay(400_000);
      fileTransfer.setFailure(new Error('Simulated failure'));
      connectivity.setOnline(true);
    });
    await expect(page.getByText('0%', {exact: true})).toBeVisible();
    await page.evaluate(() => window.hullkeepPreview.clock.advanceBy(200_000));
    await captureScreen(page, 'documents-uploading');

    await page.evaluate(() => window.hullkeepPreview.clock.advanceBy(200_000));
    await expect(page.getByText(/^Upload failed/)).toBeVisible();
    await captureScreen(page, 'documents-upload-failed');
  });

  test('viewer with a PDF', async ({page}) => {
    await openDocument(page, 'Hull and liability');
    await expect(page.getByText('Page 1 of 2')).toBeVisible();
    await captureScreen(page, 'document-viewer');

    await getButton(page, 'Delete').click();
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await captureScreen(page, 'document-delete');
  });

  test('viewer and form with a scan', async ({page}) => {
    await openDocument(page, 'Boat certificate');
    await getButton(page, 'Next').click();
    await expect(page.getByText('Page 2 of 2')).toBeVisible();
    await captureScreen(page, 'document-viewer-scan');

    await getButton(page, 'Edit').click();
    await chooseFiles(page, getButton(page, 'PDF or file'), [
      await buildPdfFile('Tonnage certificate 2026.pdf'),
    ]);
    await expect(getButton(page, 'Remove page 3')).toBeInViewport();
    await captureScreen(page, 'document-edit');
  });

  test('form errors', async ({page}) => {
    await openNewDocument(page);
    await captureScreen(page, 'document-new');

    await page.evaluate(() =>
      window.hullkeepPreview.pickers.queueError('cameraDenied'),
    );
    await getButton(page, 'Scan').click();
    await getButton(page, 'Save').click();
    await expect(page.getByText('Enter a title.')).toBeVisible();
    await captureScreen(page, 'document-errors');
  });

  test('failed save', async ({page}) => {
    await page.evaluate(() =>
      window.hullkeepPreview.storage.setWriteFailure(true),
    );
    await saveNewDocument(page);
    await expect(page.getByText(/^Couldn’t save/).first()).toBeVisible();
    await captureScreen(page, 'document-save-failed');
  });

  test('renewal', async ({page}) => {
    await openDocument(page, 'Hull and liability');
    await getButton(page, 'Renew').click();
    await chooseFiles(page, getButton(page, 'PDF or file'), [
      await buildPdfFile('Policy 2027.pdf'),
    ]);
    await expect(getButton(page, 'Remove page 1')).toBeVisible();
    await captureScreen(page, 'document-renew');

    await getButton(page, 'Save').click();
    await getButton(page, /renewed$/).click();
    await expect(getButton(page, 'Open new one')).toBeVisible();
    await captureScreen(page, 'document-viewer-renewed');
  });

  test('documents that are not on the phone', async ({page}) => {
    await removeStoredFiles(page);
    await openDocumentsTab(page);
    await expect(page.getByText(/aren’t on this phone yet/)).toBeVisible();
    await captureScreen(page, 'documents-not-downloaded');

    await openDocument(page, 'Third-party cover');
    await captureScreen(page, 'document-viewer-offline');

    await page.evaluate(() =>
      window.hullkeepPreview.fileTransfer.setDelay(400_000),
    );
    await setOnline(page, true);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await page.evaluate(() => window.hullkeepPreview.clock.advanceBy(200_000));
    await captureScreen(page, 'document-viewer-downloading');
  });

  test('failed download', async ({page}) => {
    await removeStoredFiles(page);
    await page.evaluate(() =>
      window.hullkeepPreview.fileStorage.setDiskFull(true),
    );
    await setOnline(page, true);
    await openDocument(page, 'Third-party cover');
    await expect(getButton(page, 'Try again')).toBeVisible();
    await captureScreen(page, 'document-viewer-download-failed');
  });

  test('unreadable document', async ({page}) => {
    await page.evaluate(() => {
      const {fileStorage} = window.hullkeepPreview;
      for (const path of fileStorage.listStoredFiles()) {
        fileStorage.writeBytes(fileStorage.resolveUri(path), new Uint8Array(8));
      }
    });
    await openDocument(page, 'Radio licence');
    await expect(page.getByText('Can’t show this file')).toBeVisible();
    await captureScreen(page, 'document-viewer-unreadable');
  });
});
