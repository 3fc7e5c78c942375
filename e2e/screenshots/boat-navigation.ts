import type {Page} from '@playwright/test';
import {getButton} from '../support/get-button';

export function clickButton(page: Page, name: string | RegExp) {
  return getButton(page, name).first().click();
}

export function openBoatList(page: Page) {
  return clickButton(page, /^(Boats|Boote)$/);
}

/** Opens the first boat whose card contains `cardText`. */
export async function openBoatDetail(page: Page, cardText: string) {
  await openBoatList(page);
  await page.getByRole('searchbox').waitFor();
  await clickButton(page, new RegExp(cardText));
}

/** Starts on an empty Home and ends on Boat detail. */
export async function addFirstBoat(page: Page) {
  await clickButton(page, 'Add your first boat');
  await page.getByLabel('Name', {exact: true}).fill('Sea Lark');
  await clickButton(page, 'Save');
  await getButton(page, 'Delete boat').waitFor();
}
