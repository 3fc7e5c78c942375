import {expect, test, type Page} from '@playwright/test';
import {captureScreen, openPreview, testDisplayVariants} from '../support';

async function openExpenses(page: Page) {
  await page.getByRole('tab').nth(4).click();
}

async function openServiceExpense(page: Page) {
  await openExpenses(page);
  await page.getByRole('searchbox').fill('Impeller 240.00');
  // The list reuses its rows, so a click during the update can open another expense.
  await expect(page.getByText(/^1\s(expense|Ausgabe)/)).toBeVisible();
  await page
    .getByRole('button', {name: /^Impeller and coolant.*240[.,]00/})
    .click();
  await expect(page.getByRole('button', {name: /: EUR$/})).toBeVisible();
}

async function openNewExpense(page: Page) {
  await page.getByRole('button', {name: /^(Add expense|Ausgabe \S+)$/}).click();
  await expect(page.getByRole('button', {name: /: EUR$/})).toBeVisible();
}

testDisplayVariants('expense-new', {account: 'demo'}, openNewExpense);
testDisplayVariants('expenses', {account: 'demo'}, openExpenses);
testDisplayVariants('expense-edit', {account: 'demo'}, openServiceExpense);

test('expenses', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openExpenses(page);
  await captureScreen(page, 'expenses');
  await page.getByRole('button', {name: /^Period: /}).click();
  await captureScreen(page, 'expenses-month-sheet');
  await page.getByRole('radio', {name: 'December 2027'}).click();
  await captureScreen(page, 'expenses-no-match');
  await page.getByRole('button', {name: /^Category: /}).click();
  await captureScreen(page, 'expenses-category-sheet');
});

test('expenses of a new account', async ({page}) => {
  await openPreview(page, {account: 'empty'});
  await openExpenses(page);
  await captureScreen(page, 'expenses-no-boat');
  await page.getByRole('button', {name: 'Add your first boat'}).click();
  await page.getByLabel('Name', {exact: true}).fill('Sea Lark');
  await page.getByRole('button', {name: 'Save'}).click();
  await openExpenses(page);
  await captureScreen(page, 'expenses-empty');
});

test('expenses with long text', async ({page}) => {
  await openPreview(page, {account: 'long'});
  await openExpenses(page);
  await captureScreen(page, 'expenses-long-text');
});

test('a new expense', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openExpenses(page);
  await page.getByRole('button', {name: 'Add expense'}).click();
  await expect(page.getByLabel('Amount')).toBeFocused();
  await captureScreen(page, 'expense-new');
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByText('Enter the amount.')).toBeVisible();
  await captureScreen(page, 'expense-new-errors');
});

test('the expense of a service', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openServiceExpense(page);
  await captureScreen(page, 'expense-edit');
  await page.getByRole('button', {name: 'Delete expense'}).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'expense-delete');
});
