import {expect, test, type Page} from '@playwright/test';
import {
  captureScreen,
  openPreview,
  setOnline,
  testDisplayVariants,
} from '../support';

async function submitEmail(page: Page, email = 'empty@hullkeep.test') {
  await page.getByRole('textbox').fill(email);
  await page.keyboard.press('Enter');
}

async function openCodeStep(page: Page) {
  await submitEmail(page);
  await expect(page.getByRole('textbox')).toHaveCount(6);
  await page.keyboard.type('482');
}

testDisplayVariants('sign-in-code', {}, openCodeStep);

test('e-mail', async ({page}) => {
  await openPreview(page);
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await captureScreen(page, 'sign-in-email');
});

test('invalid e-mail', async ({page}) => {
  await openPreview(page);
  await submitEmail(page, 'skipper@example');
  await captureScreen(page, 'sign-in-email-invalid');
});

test('offline', async ({page}) => {
  await openPreview(page);
  await setOnline(page, false);
  await submitEmail(page);
  await captureScreen(page, 'sign-in-offline');
});

test('code', async ({page}) => {
  await openPreview(page);
  await openCodeStep(page);
  await captureScreen(page, 'sign-in-code');
});

test('wrong code', async ({page}) => {
  await openPreview(page);
  await openCodeStep(page);
  await page.evaluate(() => window.hullkeepPreview.clock.advanceBy(3_600_000));
  await page.keyboard.type('000');
  await expect(
    page.getByRole('button', {name: 'Send a new code'}),
  ).toBeVisible();
  await captureScreen(page, 'sign-in-code-wrong');
});

test('sign-in that cannot be stored', async ({page}) => {
  await openPreview(page);
  await submitEmail(page);
  await expect(page.getByRole('textbox')).toHaveCount(6);
  const code = await page.evaluate(() => {
    window.hullkeepPreview.storage.setWriteFailure(true);
    return window.hullkeepPreview.server.getLoginCode('empty@hullkeep.test');
  });
  await page.keyboard.type(String(code));
  await expect(page.getByRole('button', {name: 'Try again'})).toBeVisible();
  await captureScreen(page, 'sign-in-save-failed');
});

test('expired session', async ({page}) => {
  await openPreview(page, {
    account: 'demo',
    beforeLaunch: services => services.tokenStorage.removeToken(),
  });
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await captureScreen(page, 'sign-in-expired');
  await page.getByRole('button', {name: 'Continue offline'}).click();
  await captureScreen(page, 'home-signed-out');
});
