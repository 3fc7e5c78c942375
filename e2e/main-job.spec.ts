import {expect, test, type Page} from '@playwright/test';
import {generateEmail, openPreview, signIn} from './support';

function clickButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true}).click();
}

function fillField(page: Page, name: string | RegExp, text: string) {
  return page.getByRole('textbox', {name, exact: true}).fill(text);
}

function openTab(page: Page, name: string) {
  return page.getByRole('tab', {name}).click();
}

async function addBoatWithEngine(page: Page) {
  await clickButton(page, 'Add your first boat');
  await fillField(page, 'Name', 'Sea Lark');
  await clickButton(page, 'Save');
  await page
    .getByRole('button', {name: /^Add engine/})
    .first()
    .click();
  await fillField(page, 'Make', 'Yanmar');
  await fillField(page, /hours/i, '100');
  await clickButton(page, 'Save');
  await clickButton(page, 'Back');
}

async function addOilChangeReminder(page: Page) {
  await openTab(page, 'Maintenance');
  await clickButton(page, 'New reminder');
  await fillField(page, 'Title', 'Oil change');
  await fillField(page, 'Every (months)', '12');
  await fillField(page, 'Every (hours)', '150');
  await clickButton(page, 'Save');
  await openTab(page, 'Home');
}

test('a new user goes from sign-in to a logged service that survives a restart', async ({
  page,
}) => {
  await openPreview(page);
  await signIn(page, generateEmail());
  await addBoatWithEngine(page);
  await addOilChangeReminder(page);

  await test.step('the alert arrives a week before the due date', async () => {
    await page.evaluate(() =>
      window.hullkeepPreview.clock.advanceTo(new Date('2028-06-07T09:00')),
    );
    await expect(page.getByText('Sea Lark: Due in 7 days')).toBeVisible();
  });

  await test.step('the reminder is marked done', async () => {
    await clickButton(page, 'Done: Oil change');
    await clickButton(page, 'Save');
    await expect(page.getByRole('button', {name: 'Save'})).toBeHidden();
  });

  await test.step('the successor and the service are there after a restart', async () => {
    await page.reload();
    await openTab(page, 'Maintenance');
    await expect(
      page.getByRole('button', {name: /^Oil change.*Upcoming.*150/}),
    ).toBeVisible();
    await page.getByRole('radio', {name: 'History'}).click();
    await expect(page.getByRole('heading', {name: /2028/})).toBeVisible();
    await expect(page.getByRole('button', {name: /Oil change/})).toBeVisible();
  });
});

test('the real server refuses a wrong code with an inline error', async ({
  page,
}) => {
  await openPreview(page);
  // The request is dropped, so the address has no code that could match.
  await page.route('**/auth/request', route => route.fulfill({status: 202}));
  await fillField(page, 'E-mail address', generateEmail());
  await clickButton(page, 'Send code');

  await page.getByLabel('Sign-in code').first().fill('123 456');

  await expect(page.getByRole('alert')).toHaveText(/wrong or has expired/);
});
