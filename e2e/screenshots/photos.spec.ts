import {expect, test, type Page} from '@playwright/test';
import {
  captureScreen,
  openPreview,
  setOnline,
  testDisplayVariants,
} from '../support';
import {buildPdfFile, chooseFiles} from '../support/choose-files';
import {getButton} from '../support/get-button';

async function openPhotosSection(page: Page) {
  await getButton(page, /^(Boats|Boote)$/).click();
  await getButton(page, /^Sea Lark/).click();
  await getButton(
    page,
    /^(Add photo|Foto hinzufügen)/,
  ).scrollIntoViewIfNeeded();
}

async function openSecondPhoto(page: Page) {
  await openPhotosSection(page);
  await getButton(page, /^(Photo|Foto) 2/).click();
}

async function addPhoto(page: Page, buffer: Buffer) {
  await getButton(page, /^Add photo/).click();
  await chooseFiles(page, getButton(page, 'Choose from library'), [
    {name: 'photo.png', mimeType: 'image/png', buffer},
  ]);
}

testDisplayVariants('photo-viewer', {account: 'demo'}, openSecondPhoto);

test.describe('demo account', () => {
  test.beforeEach(({page}) => openPreview(page, {account: 'demo'}));

  test('photo strip', async ({page}) => {
    await openPhotosSection(page);
    await setOnline(page, false);
    await addPhoto(page, await getButton(page, 'Photo 2').screenshot());
    await expect(page.getByText('Waiting to upload')).toBeVisible();
    await captureScreen(page, 'photos-queued');

    await page.evaluate(() => {
      const {connectivity, fileTransfer} = window.hullkeepPreview;
      fileTransfer.setFailure(new Error('Simulated failure'));
      connectivity.setOnline(true);
    });
    await addPhoto(page, Buffer.from('Not an image'));
    await page.getByText(/^Only JPEG/).scrollIntoViewIfNeeded();
    await captureScreen(page, 'photos-failed');
  });

  test('photo viewer', async ({page}) => {
    await openSecondPhoto(page);
    await captureScreen(page, 'photo-viewer');

    await getButton(page, 'Delete').click();
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await captureScreen(page, 'photo-delete');
  });

  test('receipts', async ({page}) => {
    await page.evaluate(() =>
      window.hullkeepPreview.fileTransfer.setDelay(400_000),
    );
    await page.getByRole('tab').nth(1).click();
    await page.getByRole('radio', {name: 'History'}).click();
    const serviceRow = page.getByRole('button', {name: /€/}).first();
    await serviceRow.click();
    await getButton(page, 'Add receipt').click();
    await chooseFiles(page, getButton(page, 'Choose a file'), [
      await buildPdfFile('Parts list.pdf'),
    ]);
    await getButton(page, /^Parts list/).click();
    await expect(page.getByText('Page 1 of 1')).toBeVisible();
    await captureScreen(page, 'receipt-viewer');

    await getButton(page, 'Close').click();
    await getButton(page, 'Save').click();
    await serviceRow.click();
    await page.evaluate(() => window.hullkeepPreview.clock.advanceBy(200_000));
    await getButton(page, 'Add receipt').scrollIntoViewIfNeeded();
    await captureScreen(page, 'receipts');
  });
});
