import {expect, test, type Page} from '@playwright/test';
import {captureScreen, openPreview, testDisplayVariants} from '../support';

/** Presses Home's spend card, which names the month and an amount in any language. */
async function openSummaries(page: Page) {
  await page.getByRole('button', {name: /Jun[ei].*€/}).click();
  await expect(
    page.getByRole('button', {name: /: Jun[ei] 2027$/}),
  ).toBeVisible();
}

async function openYearSummary(page: Page) {
  await openSummaries(page);
  await page.getByRole('radio', {name: /^(Year|Jahr)$/}).click();
}

testDisplayVariants('summaries', {account: 'demo'}, openYearSummary);

test('the summary of a month', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openSummaries(page);
  await page.getByRole('radio', {name: 'Sea Lark'}).click();
  await captureScreen(page, 'summaries-month');
  await page.getByRole('button', {name: /^Danish krone/}).click();
  await captureScreen(page, 'summaries-row-expenses');
});

test('the summary of a year', async ({page}) => {
  await page.setViewportSize({width: 390, height: 1900});
  await openPreview(page, {account: 'demo'});
  await openYearSummary(page);
  await captureScreen(page, 'summaries-year');
});

test('the summary of a period without expenses', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openSummaries(page);
  await page.getByRole('button', {name: /^Period: /}).click();
  await captureScreen(page, 'summaries-month-sheet');
  await page.getByRole('radio', {name: 'December 2027'}).click();
  await captureScreen(page, 'summaries-empty');
});

test('a summary with long text', async ({page}) => {
  await openPreview(page, {account: 'long'});
  await openSummaries(page);
  await captureScreen(page, 'summaries-long-text');
});
