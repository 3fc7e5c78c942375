import {expect, test, type Page} from '@playwright/test';
import {
  captureScreen,
  openPreview,
  pickDate,
  testDisplayVariants,
} from '../support';

async function openTrips(page: Page) {
  await page.getByRole('tab').nth(3).click();
  await expect(page.getByText(/GPS/)).toBeVisible();
}

async function openTrip(page: Page) {
  await openTrips(page);
  await page
    .getByRole('button', {name: /Marstal .* Kiel/})
    .first()
    .click();
  await expect(page.getByRole('radio', {name: 'gal'})).toBeAttached();
}

testDisplayVariants('trips', {account: 'demo'}, openTrips);
testDisplayVariants('trip-edit', {account: 'demo'}, openTrip);

test('trips', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openTrips(page);
  await page.getByRole('radio', {name: 'Sea Lark'}).click();
  await captureScreen(page, 'trips');
  await page.getByRole('searchbox').fill('Marstal');
  await expect(page.getByText('2 trips')).toBeVisible();
  await captureScreen(page, 'trips-search');
  await page.getByRole('searchbox').fill('Oslo');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await captureScreen(page, 'trips-no-results');
});

test('trips of a new account', async ({page}) => {
  await openPreview(page, {account: 'empty'});
  await openTrips(page);
  await captureScreen(page, 'trips-no-boat');
  await page.getByRole('button', {name: 'Add your first boat'}).click();
  await page.getByLabel('Name', {exact: true}).fill('Sea Lark');
  await page.getByRole('button', {name: 'Save'}).click();
  await openTrips(page);
  await captureScreen(page, 'trips-empty');
});

test('trips with long text', async ({page}) => {
  await openPreview(page, {account: 'long'});
  await openTrips(page);
  await captureScreen(page, 'trips-long-text');
});

test('a new trip', async ({page}) => {
  await openPreview(page, {
    account: 'demo',
    beforeLaunch: services => services.location.setResult({status: 'denied'}),
  });
  await openTrips(page);
  await page.getByRole('radio', {name: 'Kittiwake'}).click();
  await page.getByRole('button', {name: 'Log trip'}).click();
  await expect(page.getByLabel('To', {exact: true})).toBeFocused();
  await captureScreen(page, 'trip-new');

  await page
    .getByRole('button', {name: 'Use current position for the start'})
    .click();
  await page.getByRole('button', {name: /^End: /}).click();
  await pickDate(page, '2027-06-14 08:30');
  await page.getByRole('button', {name: 'Save'}).click();
  await page
    .getByText('The end can’t be before the start.')
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'trip-new-errors');
});

test('a new trip under All boats', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await page.getByRole('button', {name: 'Log trip'}).click();
  await page.getByRole('radio', {name: 'Sea Lark'}).last().click();
  await expect(page.getByLabel('To', {exact: true})).toBeFocused();
  await page
    .getByRole('button', {name: 'Use current position for the start'})
    .click();
  await captureScreen(page, 'trip-new-all-boats');
});

test('a stored trip', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openTrip(page);
  const deleteButton = page.getByRole('button', {name: 'Delete trip'});
  await deleteButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'trip-edit');
  await deleteButton.click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'trip-delete');
});
