import {test, type Page} from '@playwright/test';
import {captureScreen} from './capture-screen';
import {openPreview, type PreviewOptions} from './preview';

const DISPLAY_VARIANTS = [
  {suffix: 'narrow', viewport: {width: 320, height: 568}},
  {suffix: 'tablet', viewport: {width: 820, height: 1180}},
  {suffix: 'german', locale: 'de-DE'},
  {suffix: 'large-text', fontScale: 2},
];

/**
 * Declares one test for each display variant, which captures `<name>.<variant>`.
 * `navigateToScreen` also runs in German.
 */
export function testDisplayVariants(
  name: string,
  options: PreviewOptions,
  navigateToScreen: (page: Page) => Promise<void>,
) {
  for (const {suffix, viewport, ...variantOptions} of DISPLAY_VARIANTS) {
    test(`${name} (${suffix})`, async ({page}) => {
      if (viewport) {
        await page.setViewportSize(viewport);
      }
      await openPreview(page, {...options, ...variantOptions});
      await navigateToScreen(page);
      await captureScreen(page, `${name}.${suffix}`);
    });
  }
}
