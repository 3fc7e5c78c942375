import {expect, type Page} from '@playwright/test';
import {setOnline} from './preview';

/** Relaunches offline with every record and no file. */
export async function removeStoredFiles(page: Page) {
  await expect(page.getByRole('tab').first()).toBeVisible();
  await setOnline(page, false);
  await page.evaluate(() => {
    const {fileStorage} = window.hullkeepPreview;
    return fileStorage.removeFile(fileStorage.resolveUri('files'));
  });
  await page.reload();
  await expect(page.getByRole('tab').first()).toBeVisible();
}

/** Relaunches offline and signed in, before the first restore. */
export async function removeStoredRecords(page: Page) {
  await expect(page.getByLabel('Backup status: Backed up')).toBeVisible();
  await setOnline(page, false);
  await page.evaluate(async () => {
    const {storage} = window.hullkeepPreview;
    for (const databaseName of Object.keys(storage.getSnapshot())) {
      if (databaseName !== 'device') {
        await storage.openStorage(databaseName).clear();
      }
    }
  });
  await page.goto('/?locale=en-GB');
  await expect(page.getByText('Couldn’t fetch your records')).toBeVisible();
}
