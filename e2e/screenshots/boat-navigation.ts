import type {Page} from '@playwright/test';

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true}).first().click();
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
