import {test, type Page} from '@playwright/test';
import {captureScreen, openPreview, testDisplayVariants} from '../support';
import {addFirstBoat, clickButton, openBoatDetail} from './boat-navigation';

async function openDemoEngine(page: Page) {
  await openBoatDetail(page, 'Sea Lark');
  await clickButton(page, /^Yanmar/);
}

test('new engine', async ({page}) => {
  await openPreview(page, {account: 'empty'});
  await addFirstBoat(page);
  await clickButton(page, 'Add engine');
  await captureScreen(page, 'engine-new');
});

test('engine form and deletion', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openDemoEngine(page);
  await captureScreen(page, 'engine-edit');
  await clickButton(page, 'Delete engine');
  await captureScreen(page, 'engine-delete');
});

test('twin engine without a position', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openBoatDetail(page, 'Sea Lark');
  await clickButton(page, 'Add engine');
  await clickButton(page, 'Save');
  await captureScreen(page, 'engine-new-error');
});

test('engine readings', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openDemoEngine(page);
  await clickButton(page, /^Show all/);
  await captureScreen(page, 'engine-readings');
});

test('reading correction', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openDemoEngine(page);
  await clickButton(page, 'Update hours');
  await page.getByRole('textbox', {name: 'Engine hours'}).fill('126.5');
  await captureScreen(page, 'engine-hours-lower');
  await clickButton(page, 'Save');
  await page.getByText(/but a later one is lower/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'engine-edit-typo');
  await clickButton(page, /^14 Jun 2027/);
  await captureScreen(page, 'engine-reading-edit');
});

test('meter replacement', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openDemoEngine(page);
  await clickButton(page, /^Meter replaced/);
  await captureScreen(page, 'engine-meter-form');
  await clickButton(page, 'Save');
  await page.getByRole('button', {name: 'Undo'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'engine-meter-replaced');
  await clickButton(page, 'Update hours');
  await page.getByRole('textbox', {name: 'Engine hours'}).fill('30');
  await captureScreen(page, 'engine-hours-new-meter');
});

for (const account of ['demo', 'fleet', 'long'] as const) {
  test(`hours of the ${account} account`, async ({page}) => {
    await openPreview(page, {account});
    await page.getByRole('radio', {name: 'All boats'}).click();
    await clickButton(page, 'Update hours');
    await captureScreen(page, `engine-hours-${account}`);
  });
}

testDisplayVariants('engine-edit', {account: 'demo'}, openDemoEngine);
