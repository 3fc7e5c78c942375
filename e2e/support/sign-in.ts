import {randomUUID} from 'node:crypto';
import {expect, type APIRequestContext, type Page} from '@playwright/test';
import {API_PATH, MAILBOX_PATH} from '../../dev/preview/routes';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Signs in on the real server, from the sign-in screen. */
export async function signIn(page: Page, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  const code = await receiveLoginCode(page.request, email, () =>
    page.getByRole('button', {name: 'Send code'}).click(),
  );

  const firstCell = page.getByLabel(/^(Digit 1 of 6|Sign-in code)/).first();
  await firstCell.click();
  await page.keyboard.type(code);
  await expect(firstCell).toBeHidden();
}

/** Signs in without the app, for a test that calls the API with `headers`. */
export async function createServerSession(
  request: APIRequestContext,
  email: string,
) {
  const code = await receiveLoginCode(request, email, () =>
    request.post(`${API_PATH}/auth/request`, {
      data: {email},
      failOnStatusCode: true,
    }),
  );
  const response = await request.post(`${API_PATH}/auth/verify`, {
    data: {email, code},
    failOnStatusCode: true,
  });
  const {token} = await response.json();
  return {token, headers: {Authorization: `Bearer ${token}`}};
}

async function receiveLoginCode(
  request: APIRequestContext,
  email: string,
  requestCode: () => Promise<unknown>,
) {
  async function readCode(): Promise<string> {
    const response = await request.get(`${MAILBOX_PATH}/login-code`, {
      params: {email},
    });
    return response.ok() ? (await response.json()).code : '';
  }

  const previousCode = await readCode();
  await requestCode();
  await expect.poll(readCode).not.toBe(previousCode);
  return readCode();
}
