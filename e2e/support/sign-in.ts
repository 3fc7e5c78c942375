import {randomUUID} from 'node:crypto';
import {expect, type Page} from '@playwright/test';
import {MAILBOX_PATH} from '../../dev/preview/routes';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Signs in on the real server, from the sign-in screen. */
export async function signIn(page: Page, email: string) {
  const previousCode = await readLoginCode(page, email);
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', {name: 'Send code'}).click();
  await expect.poll(() => readLoginCode(page, email)).not.toBe(previousCode);

  const firstCell = page.getByLabel(/^(Digit 1 of 6|Sign-in code)/).first();
  await firstCell.click();
  await page.keyboard.type(await readLoginCode(page, email));
  await expect(firstCell).toBeHidden();
}

/** Returns an empty string until a message for `email` has arrived. */
async function readLoginCode(page: Page, email: string): Promise<string> {
  const response = await page.request.get(`${MAILBOX_PATH}/login-code`, {
    params: {email},
  });
  return response.ok() ? (await response.json()).code : '';
}
