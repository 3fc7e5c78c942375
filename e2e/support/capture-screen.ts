import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {applyColorScheme} from './color-scheme';

const FAILING_IMPACTS = ['serious', 'critical'];

/**
 * Saves `screenshots/<name>.light.png` and `.dark.png`. A serious or critical
 * accessibility violation fails the test, after both are saved.
 */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await applyColorScheme(page, colorScheme);
    await waitForRendering(page);
    await page.screenshot({
      path: `screenshots/${name}.${colorScheme}.png`,
      animations: 'disabled',
    });
    expect
      .soft(
        await listViolations(page),
        `Accessibility of ${name}.${colorScheme}`,
      )
      .toEqual([]);
  }
}

async function waitForRendering(page: Page) {
  await expect(page.locator('.pdf-view[aria-busy=true]')).toHaveCount(0);
  await page.evaluate(waitForStableDom, {quietMs: 150, timeoutMs: 2_000});
  await page.evaluate(async () => {
    await document.fonts.ready;
    await Promise.allSettled(
      Array.from(document.images, image => image.decode()),
    );
  });
}

/** Runs in the page. An endless animation changes the DOM until `timeoutMs`. */
function waitForStableDom({quietMs, timeoutMs}: Record<string, number>) {
  return new Promise<void>(resolve => {
    let quietTimerId = setTimeout(stopWaiting, quietMs);
    const observer = new MutationObserver(() => {
      clearTimeout(quietTimerId);
      quietTimerId = setTimeout(stopWaiting, quietMs);
    });
    function stopWaiting() {
      observer.disconnect();
      resolve();
    }
    observer.observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    setTimeout(stopWaiting, timeoutMs);
  });
}

async function listViolations(page: Page) {
  // Legacy mode avoids opening a second page, which only frames need.
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({id, nodes}) =>
      nodes.map(({html, failureSummary}) => ({rule: id, html, failureSummary})),
    );
}
