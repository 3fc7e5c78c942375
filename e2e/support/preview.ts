import {expect, type Page} from '@playwright/test';
import type {SampleAccountName} from '../../dev/demo/sample-accounts';
import type {FakeServices} from '../../dev/fakes';

const START_TIME = '2027-06-14T10:00';
const LAUNCH_TIMEOUT_MS = 60_000;

export interface PreviewOptions {
  /** Without an account, the app opens on the sign-in screen. */
  account?: SampleAccountName;
  locale?: string;
  fontScale?: number;
  /** Runs in the page before each launch, so it cannot use the spec's variables. */
  beforeLaunch?: (services: FakeServices) => void;
}

/** Opens the app at 10:00 on 14 June 2027. The clock runs from there. */
export async function openPreview(
  page: Page,
  {account, locale = 'en-GB', fontScale = 1, beforeLaunch}: PreviewOptions = {},
) {
  const parameters = new URLSearchParams({
    now: START_TIME,
    locale,
    fontScale: String(fontScale),
    ...(account && {account}),
  });
  if (beforeLaunch) {
    await page.addInitScript(`window.hullkeepBeforeLaunch = ${beforeLaunch}`);
  }
  page.on('pageerror', error =>
    expect.soft(error.stack, 'Uncaught error in the page').toBeNull(),
  );
  await page.goto(`/?${parameters}`);
  await page.waitForFunction(() => 'hullkeepPreview' in window, null, {
    timeout: LAUNCH_TIMEOUT_MS,
  });
}

/** The state survives `page.reload()`. */
export async function setOnline(page: Page, isOnline: boolean) {
  await page.waitForFunction(() => 'hullkeepPreview' in window);
  await page.evaluate(
    value => window.hullkeepPreview.connectivity.setOnline(value),
    isOnline,
  );
}

/** Confirms the open date picker with `YYYY-MM-DD` or `YYYY-MM-DD HH:mm`. */
export async function pickDate(page: Page, value: string) {
  await page.getByLabel('Date picker').fill(value.replace(' ', 'T'));
  await page.getByTestId('date-picker-confirm').click();
}
