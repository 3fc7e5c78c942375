import {expect, test} from '@playwright/test';
import {captureScreen, openPreview, testDisplayVariants} from '../support';
import {addFirstBoat, clickButton, openBoatDetail} from './boat-navigation';

test('home for all boats, one engine and twin engines', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await page.getByRole('radio', {name: 'All boats'}).click();
  await captureScreen(page, 'home-all-boats');
  await page.getByRole('radio', {name: 'Sea Lark'}).click();
  await captureScreen(page, 'home');
  await page.getByRole('radio', {name: 'Kittiwake'}).click();
  await captureScreen(page, 'home-twin-engines');
});

test('home with an old reading', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await page.getByRole('radio', {name: 'Sea Lark'}).click();
  await page.evaluate(() =>
    window.hullkeepPreview.clock.advanceTo(new Date('2027-07-20T10:00')),
  );
  await expect(page.getByText(/last read 39 days ago/)).toBeVisible();
  await captureScreen(page, 'home-old-reading');
});

test('home without a boat, with a new boat and with an archived boat', async ({
  page,
}) => {
  await openPreview(page, {account: 'empty'});
  await expect(page.getByText('Welcome aboard')).toBeVisible();
  await captureScreen(page, 'home-empty');
  await addFirstBoat(page);
  await clickButton(page, 'Back');
  await captureScreen(page, 'home-new-boat');
  await openBoatDetail(page, 'Sea Lark');
  await clickButton(page, /^Archive boat/);
  await page.getByRole('tab', {name: 'Home'}).click();
  await expect(
    page.getByRole('heading', {name: 'No boat in use'}),
  ).toBeVisible();
  await captureScreen(page, 'home-all-archived');
});

for (const account of ['fleet', 'long'] as const) {
  test(`home for the ${account} account`, async ({page}) => {
    await openPreview(page, {account});
    await expect(page.getByText('Next due')).toBeVisible();
    await captureScreen(page, `home-${account}`);
  });
}

testDisplayVariants('home', {account: 'demo'}, page =>
  page.getByRole('radio', {name: 'Kittiwake'}).click(),
);

testDisplayVariants('home-end', {account: 'demo'}, page =>
  page
    .getByRole('button', {name: /^(Settings|Einstellungen)$/})
    .scrollIntoViewIfNeeded(),
);
