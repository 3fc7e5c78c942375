import {expect, type Page} from '@playwright/test';
import {DARK_COLORS, LIGHT_COLORS} from '../../styles/colors';

type ColorScheme = 'dark' | 'light';

/** Retries, because Chromium drops the change event when a render reads the media query first. */
export async function applyColorScheme(page: Page, colorScheme: ColorScheme) {
  const isDark = colorScheme === 'dark';
  const {brand} = isDark ? DARK_COLORS : LIGHT_COLORS;
  await expect(async () => {
    await emulateColorScheme(page, isDark ? 'light' : 'dark');
    await emulateColorScheme(page, colorScheme);
    await page.waitForFunction(hasBackgroundColor, brand, {timeout: 5_000});
  }).toPass();
}

async function emulateColorScheme(page: Page, colorScheme: ColorScheme) {
  await page.emulateMedia({colorScheme});
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Runs in the page. */
function hasBackgroundColor(hexColor: string) {
  // A style declaration converts the colour to the notation of computed styles.
  const {style: expectedStyle} = document.createElement('div');
  expectedStyle.backgroundColor = hexColor;
  return Array.from(document.querySelectorAll('div')).some(
    element =>
      getComputedStyle(element).backgroundColor ===
      expectedStyle.backgroundColor,
  );
}
