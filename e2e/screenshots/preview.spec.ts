import {expect, test, type Page} from '@playwright/test';
import {captureScreen, openPreview, testDisplayVariants} from '../support';

async function waitForTabs(page: Page) {
  await expect(page.getByRole('tablist')).toBeVisible();
}

test('the demo account at launch', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await waitForTabs(page);
  await captureScreen(page, 'launch');
});

testDisplayVariants('launch', {account: 'demo'}, waitForTabs);
