import {expect, test} from '@playwright/test';
import {captureScreen, openPreview, testDisplayVariants} from '../support';
import {
  addFirstBoat,
  clickButton,
  openBoatDetail,
  openBoatList,
} from './boat-navigation';

for (const account of ['demo', 'fleet', 'long'] as const) {
  test(`boat list for the ${account} account`, async ({page}) => {
    await openPreview(page, {account});
    await openBoatList(page);
    await captureScreen(page, `boats-${account}`);
  });
}

test('boat list without a search result', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openBoatList(page);
  await page.getByRole('searchbox').fill('Nautilus');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await captureScreen(page, 'boats-no-results');
});

test('boat detail, deletion and archiving', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openBoatDetail(page, 'Sea Lark');
  await captureScreen(page, 'boat-detail');
  await page
    .getByRole('button', {name: 'Delete boat'})
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'boat-detail-end');
  await clickButton(page, 'Delete boat');
  await captureScreen(page, 'boat-delete');
  await clickButton(page, 'Archive instead');
  await page.getByText(/^Archived on/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'boat-detail-archived');
  await clickButton(page, 'Back');
  await captureScreen(page, 'boats-archived');
});

test('boat detail with long text', async ({page}) => {
  await openPreview(page, {account: 'long'});
  await openBoatDetail(page, 'this year');
  await captureScreen(page, 'boat-detail-long');
});

test('boat form', async ({page}) => {
  await openPreview(page, {account: 'empty'});
  await clickButton(page, 'Add your first boat');
  await captureScreen(page, 'boat-form-new');
  await page.getByLabel('Year').fill('09');
  await clickButton(page, 'Save');
  await captureScreen(page, 'boat-form-errors');
  await page.getByLabel('Name', {exact: true}).fill('Sea Lark');
  await page.getByLabel('Year').clear();
  await clickButton(page, 'Save');
  await expect(page.getByRole('heading', {name: 'Engines'})).toBeVisible();
  await captureScreen(page, 'boat-detail-new');
});

test('boat form while saving', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openBoatDetail(page, 'Sea Lark');
  await clickButton(page, 'Edit');
  await page.evaluate(() =>
    window.hullkeepPreview.storage.setWriteDelay(600_000),
  );
  await clickButton(page, 'Save');
  await captureScreen(page, 'boat-form-saving');
});

test('boat list after the last boat is deleted', async ({page}) => {
  await openPreview(page, {account: 'empty'});
  await addFirstBoat(page);
  await clickButton(page, 'Back');
  await openBoatDetail(page, 'Sea Lark');
  await clickButton(page, 'Delete boat');
  await clickButton(page, 'Delete');
  await page
    .locator('[aria-hidden=true]', {hasText: 'Sea Lark deleted'})
    .waitFor();
  await captureScreen(page, 'boats-empty');
});

test('boat form after a failed save', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openBoatDetail(page, 'Sea Lark');
  await clickButton(page, 'Edit');
  await page.getByLabel('Home port').fill('Laboe');
  await page.evaluate(() =>
    window.hullkeepPreview.storage.setWriteFailure(true),
  );
  await clickButton(page, 'Save');
  await captureScreen(page, 'boat-form-save-failed');
});

testDisplayVariants('boats', {account: 'demo'}, openBoatList);
testDisplayVariants('boat-detail', {account: 'demo'}, page =>
  openBoatDetail(page, 'Kittiwake'),
);
testDisplayVariants('boat-form', {account: 'empty'}, page =>
  clickButton(page, /first boat|erstes Boot/i),
);
