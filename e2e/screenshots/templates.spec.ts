import {expect, test, type Page} from '@playwright/test';
import {captureScreen, openPreview, testDisplayVariants} from '../support';

async function openBoatTool(page: Page, boatName: RegExp, toolName: RegExp) {
  await page.getByRole('button', {name: /^(Boats|Boote)$/}).click();
  await page.getByRole('button', {name: boatName}).first().click();
  await page.getByRole('button', {name: toolName}).click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
}

function openStarterSchedule(page: Page) {
  return openBoatTool(page, /^Kittiwake/, /^(Starter schedule|Wartungsplan)/);
}

testDisplayVariants('starter-schedule', {account: 'demo'}, openStarterSchedule);

test('starter schedule', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openStarterSchedule(page);
  await captureScreen(page, 'starter-schedule');
  await page.getByRole('button', {name: 'Adjust: Replace spark plugs'}).click();
  await captureScreen(page, 'starter-schedule-timing');
});

test('copy reminders', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openBoatTool(page, /^Sea Lark/, /^Copy reminders/);
  await captureScreen(page, 'copy-reminders');
});

test('copy reminders to a fleet', async ({page}) => {
  await openPreview(page, {account: 'fleet'});
  await openBoatTool(page, /overdue/, /^Copy reminders/);
  await page.getByRole('button', {name: 'Add reminders'}).click();
  await captureScreen(page, 'copy-reminders-error');
  await page.getByRole('checkbox', {name: 'All other boats'}).click();
  await captureScreen(page, 'copy-reminders-fleet');
});
