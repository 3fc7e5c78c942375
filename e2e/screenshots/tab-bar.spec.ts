import {expect, test} from '@playwright/test';
import {captureScreen, openPreview} from '../support';

test.use({viewport: {width: 320, height: 568}});

for (const locale of ['en-GB', 'de-DE', 'es-ES', 'fr-FR', 'it-IT', 'nl-NL']) {
  test(`every tab label fits at 320 wide in ${locale}`, async ({page}) => {
    await openPreview(page, {account: 'demo', locale});
    const labels = page.getByRole('tab').getByText(/\p{Letter}/u);
    await expect(labels).toHaveCount(5);
    // Home's shortcuts repeat the labels.
    await page.getByRole('button').last().scrollIntoViewIfNeeded();
    await captureScreen(page, `tab-bar.${locale}`);

    const truncatedLabels = await labels.evaluateAll(elements =>
      elements
        .filter(element => element.scrollWidth > element.clientWidth)
        .map(element => element.textContent),
    );
    expect(truncatedLabels).toEqual([]);
  });
}
