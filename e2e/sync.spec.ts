import {expect, test, type Browser, type Page} from '@playwright/test';
import {generateEmail, openPreview, setOnline, signIn} from './support';
import {buildPdfFile, chooseFiles} from './support/choose-files';
import {getButton} from './support/get-button';

/** Signs in on a page that shares no storage with any other. */
async function openDevice(browser: Browser, email: string) {
  const page = await browser.newPage();
  await openPreview(page);
  await signIn(page, email);
  return page;
}

async function addFirstBoat(page: Page) {
  await getButton(page, 'Add your first boat').click();
  await page.getByLabel('Name', {exact: true}).fill('Sea Lark');
  await getButton(page, 'Save').click();
}

async function addDocument(page: Page, title: string) {
  await page.getByRole('tab', {name: 'Documents'}).click();
  await getButton(page, 'Add document').first().click();
  await chooseFiles(page, getButton(page, 'PDF or file'), [
    await buildPdfFile(`${title}.pdf`),
  ]);
  await expect(getButton(page, 'Remove page 1')).toBeVisible();
  await getButton(page, 'Save').click();
}

test.afterEach(({browser}) =>
  Promise.all(browser.contexts().map(context => context.close())),
);

test('a change appears in another browser without a reload', async ({
  browser,
}) => {
  const email = generateEmail();
  const phone = await openDevice(browser, email);
  const tablet = await openDevice(browser, email);
  await expect(getButton(tablet, 'Add your first boat')).toBeVisible();

  await addFirstBoat(phone);

  await expect(tablet.getByRole('radio', {name: 'Sea Lark'})).toBeVisible();
});

test('a fresh browser restores an account and opens its document offline', async ({
  browser,
}) => {
  const email = generateEmail();
  const oldPhone = await openDevice(browser, email);
  await addFirstBoat(oldPhone);
  await getButton(oldPhone, 'Back').click();
  await addDocument(oldPhone, 'Policy');
  await oldPhone.getByRole('tab', {name: 'Home'}).click();
  await expect(getButton(oldPhone, 'Backup status: Backed up')).toBeVisible();
  await oldPhone.close();

  const newPhone = await openDevice(browser, email);
  await newPhone.getByRole('tab', {name: 'Documents'}).click();
  await expect(getButton(newPhone, /^Policy/)).toBeVisible();
  await expect(newPhone.getByText(/on this phone yet/)).toHaveCount(0);
  await setOnline(newPhone, false);
  await getButton(newPhone, /^Policy/).click();

  await expect(newPhone.getByLabel('PDF document')).toBeVisible();
});
