import {expect, test, type Page} from '@playwright/test';
import {captureScreen, openPreview, testDisplayVariants} from '../support';

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', {name, exact: true}).last().click();
}

async function openUpcoming(page: Page) {
  const tab = page.getByRole('tab').nth(1);
  await tab.click();
  await expect(tab).toHaveAttribute('aria-selected', 'true');
}

async function openHistory(page: Page) {
  await openUpcoming(page);
  await page.getByRole('radio').last().click();
}

async function openNewForm(page: Page, name: 'New reminder' | 'Log service') {
  await openUpcoming(page);
  await pressButton(page, 'Add');
  await page.getByRole('dialog').getByRole('button', {name}).click();
}

async function openOilReminder(page: Page) {
  await pressButton(page, /^Engine oil and filter/);
}

async function markOilReminderDone(page: Page) {
  await pressButton(page, /: Engine oil and filter/);
}

async function addFirstBoat(page: Page) {
  await pressButton(page, 'Add your first boat');
  await page.getByLabel('Name', {exact: true}).fill('Sea Lark');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
}

test('the lists', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openUpcoming(page);
  await captureScreen(page, 'maintenance-upcoming');
  await page.getByRole('searchbox').fill('propeller');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await captureScreen(page, 'maintenance-no-results');
  await openHistory(page);
  await captureScreen(page, 'maintenance-history');
  await pressButton(page, 'Add');
  await captureScreen(page, 'maintenance-add-menu');
});

test('no boat yet', async ({page}) => {
  await openPreview(page, {account: 'empty'});
  await openUpcoming(page);
  await captureScreen(page, 'maintenance-no-boat');
});

test('a boat without records', async ({page}) => {
  await openPreview(page, {account: 'empty'});
  await addFirstBoat(page);
  await captureScreen(page, 'maintenance-next-due-empty');
  await openUpcoming(page);
  await captureScreen(page, 'maintenance-upcoming-empty');
  await openHistory(page);
  await captureScreen(page, 'maintenance-history-empty');
  await openNewForm(page, 'New reminder');
  await captureScreen(page, 'reminder-no-engine');
});

test('the permission is denied', async ({page}) => {
  await openPreview(page, {
    account: 'demo',
    beforeLaunch: services => services.notifications.setPermission(false),
  });
  await openUpcoming(page);
  await captureScreen(page, 'maintenance-permission-denied');
});

for (const account of ['fleet', 'long'] as const) {
  test(`the ${account} account`, async ({page}) => {
    await openPreview(page, {account});
    await page
      .getByRole('button', {name: /^Done: /})
      .first()
      .click();
    await captureScreen(page, `service-${account}`);
    await pressButton(page, 'Cancel');
    await openUpcoming(page);
    await captureScreen(page, `maintenance-upcoming-${account}`);
    await page
      .getByRole('button', {name: /Overdue/})
      .first()
      .click();
    await captureScreen(page, `reminder-${account}`);
    await pressButton(page, 'Cancel');
    await openHistory(page);
    await captureScreen(page, `maintenance-history-${account}`);
  });
}

test('a new reminder', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await page.getByRole('radio', {name: 'Sea Lark'}).click();
  await openNewForm(page, 'New reminder');
  await captureScreen(page, 'reminder-new');
  await pressButton(page, 'Save');
  await captureScreen(page, 'reminder-errors');
  await page.getByLabel('Title').fill('Oil change');
  await page.getByLabel('Every (months)').fill('12');
  await page.getByLabel('Every (hours)').fill('150');
  await captureScreen(page, 'reminder-filled');
});

test('a new reminder under All boats', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openNewForm(page, 'New reminder');
  await page.getByRole('radio', {name: 'Kittiwake'}).last().click();
  await captureScreen(page, 'reminder-new-all-boats');
});

test('an existing reminder', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openOilReminder(page);
  await captureScreen(page, 'reminder-edit');
  await pressButton(page, 'Delete reminder');
  await captureScreen(page, 'reminder-delete');
});

test('marking a reminder done', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await markOilReminderDone(page);
  await page.getByRole('textbox', {name: /^Engine hours/}).fill('1,260.0');
  await page.getByLabel('Cost').fill('240.00');
  await page.getByLabel('Notes').fill('15W-40, 2.8 L. New drain washer.');
  await captureScreen(page, 'service-mark-done');
  await page.getByRole('checkbox').last().click();
  await page.mouse.wheel(0, 1000);
  await captureScreen(page, 'service-also-done');
  await pressButton(page, 'Save');
  await expect(page.getByText('Saved to History')).toBeVisible();
  await captureScreen(page, 'service-saved');
});

test('a new service', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await page.getByRole('radio', {name: 'Sea Lark'}).click();
  await openNewForm(page, 'Log service');
  await captureScreen(page, 'service-new');
  await page.getByLabel('Cost').fill('12abc');
  await pressButton(page, 'Save');
  await captureScreen(page, 'service-errors');
});

test('a slow save', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await markOilReminderDone(page);
  await page.evaluate(() =>
    window.hullkeepPreview.storage.setWriteDelay(600_000),
  );
  await pressButton(page, 'Save');
  await captureScreen(page, 'service-saving');
});

test('a failed save', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await markOilReminderDone(page);
  await page.evaluate(() =>
    window.hullkeepPreview.storage.setWriteFailure(true),
  );
  await pressButton(page, 'Save');
  await expect(page.getByText(/Couldn’t save/)).toBeVisible();
  await captureScreen(page, 'service-save-failed');
});

test('an existing service', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openHistory(page);
  await page.getByRole('searchbox').fill('Engine oil and filter');
  await expect(page.getByText('Rig inspection')).toBeHidden();
  await page
    .getByRole('button', {name: /^Engine oil and filter/})
    .first()
    .click();
  await captureScreen(page, 'service-edit');
  await page.getByLabel('Cost').fill('');
  await captureScreen(page, 'service-cost-cleared');
  await pressButton(page, 'Delete service');
  await captureScreen(page, 'service-delete');
  await pressButton(page, 'Delete both');
  await captureScreen(page, 'service-reopen');
});

testDisplayVariants('maintenance-upcoming', {account: 'demo'}, openUpcoming);
testDisplayVariants('maintenance-history', {account: 'demo'}, openHistory);
testDisplayVariants('reminder-edit', {account: 'demo'}, openOilReminder);
testDisplayVariants(
  'service-mark-done',
  {account: 'demo'},
  markOilReminderDone,
);
