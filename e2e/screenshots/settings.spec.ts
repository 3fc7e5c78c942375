import {expect, test, type Page} from '@playwright/test';
import {
  captureScreen,
  openPreview,
  setOnline,
  testDisplayVariants,
} from '../support';

async function openSettings(page: Page) {
  await page.getByRole('button', {name: /^(Settings|Einstellungen)$/}).click();
  await expect(page.getByRole('switch').first()).toBeVisible();
}

testDisplayVariants('settings', {account: 'demo'}, openSettings);

test('settings', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openSettings(page);
  await captureScreen(page, 'settings');
  await page.getByRole('button', {name: /^Default currency/}).click();
  await captureScreen(page, 'settings-currency');
});

test('notification permission denied', async ({page}) => {
  await openPreview(page, {
    account: 'demo',
    beforeLaunch: services => services.notifications.setPermission(false),
  });
  await openSettings(page);
  await captureScreen(page, 'settings-permission-denied');
});

test('sign out', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openSettings(page);
  await page.getByRole('button', {name: 'Sign out'}).click();
  await captureScreen(page, 'settings-sign-out');
});

test('delete account offline', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openSettings(page);
  await setOnline(page, false);
  await page.getByRole('button', {name: 'Delete account'}).click();
  await captureScreen(page, 'settings-delete-account');
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Delete account'})
    .click();
  await captureScreen(page, 'settings-delete-account-offline');
});
