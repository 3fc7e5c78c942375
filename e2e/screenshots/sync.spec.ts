import {expect, test, type Page} from '@playwright/test';
import {
  captureScreen,
  openPreview,
  setOnline,
  testDisplayVariants,
} from '../support';
import {removeStoredRecords} from '../support/device-data';

async function openBackupScreen(page: Page) {
  await page.getByRole('button', {name: /^(Backup|Sicherung).*: /}).click();
  await expect(
    page.getByRole('button', {name: /^(Close|Schließen)$/}),
  ).toBeVisible();
}

async function captureState(page: Page, heading: string, name: string) {
  await expect(page.getByRole('heading', {name: heading})).toBeVisible();
  await captureScreen(page, name);
}

test('backed up', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openBackupScreen(page);
  await captureState(page, 'Backed up', 'backup-done');
});

test('waiting', async ({page}) => {
  await openPreview(page, {
    account: 'demo',
    beforeLaunch: ({server}) => server.setResponseDelay(50_000),
  });
  await openBackupScreen(page);
  await captureState(page, 'Backing up', 'backup-waiting');
});

test('offline', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openBackupScreen(page);
  await setOnline(page, false);
  await page.getByRole('button', {name: 'Back up now'}).click();
  await captureState(page, 'Offline', 'backup-offline');
});

test('server unreachable', async ({page}) => {
  await openPreview(page, {
    account: 'demo',
    beforeLaunch: ({server}) => server.setResponseDelay(60_000),
  });
  await openBackupScreen(page);
  await page.evaluate(() => window.hullkeepPreview.clock.advanceBy(60_000));
  await captureState(page, 'Can’t reach your backup', 'backup-unreachable');
});

test('signed out', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await openBackupScreen(page);
  await page.evaluate(() => {
    window.hullkeepPreview.server.revokeTokens('demo@hullkeep.test');
  });
  await page.getByRole('button', {name: 'Back up now'}).click();
  await page.getByRole('button', {name: 'Continue offline'}).click();
  await captureState(page, 'Signed out', 'backup-signed-out');
});

test('storage full', async ({page}) => {
  await openPreview(page, {
    account: 'demo',
    beforeLaunch: ({server}) => server.setResponseDelay(50_000),
  });
  await openBackupScreen(page);
  await page.evaluate(() => {
    window.hullkeepPreview.storage.setWriteFailure(true);
    window.hullkeepPreview.clock.advanceBy(50_000);
  });
  await captureState(page, 'Backup paused', 'backup-storage-full');
});

test('refused records', async ({page}) => {
  await openPreview(page, {
    account: 'demo',
    beforeLaunch: ({httpClient, server}) => {
      httpClient.interceptors.request.use(config => {
        for (const {type, id} of config.data?.changes ?? []) {
          server.setRejection(
            id,
            type === 'document' ? 'record_limit_reached' : null,
          );
        }
        return config;
      });
    },
  });
  await openBackupScreen(page);
  await captureState(page, 'Backup incomplete', 'backup-refused');
});

test('restore progress', async ({page}) => {
  await openPreview(page, {account: 'fleet'});
  await removeStoredRecords(page);
  await page.evaluate(() =>
    window.hullkeepPreview.server.setResponseDelay(50_000),
  );
  await setOnline(page, true);
  await expect(async () => {
    await page.evaluate(() => window.hullkeepPreview.clock.advanceBy(50_000));
    await expect(page.getByText(/^[3-9]\d%/)).toBeVisible({timeout: 1000});
  }).toPass();
  await captureState(page, 'Restoring your records', 'restore-progress');
  await page.getByRole('button', {name: 'Continue in the background'}).click();
  await openBackupScreen(page);
  await captureState(page, 'Restoring', 'backup-restoring');
});

test('restore failure', async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await removeStoredRecords(page);
  await captureState(page, 'Couldn’t fetch your records', 'restore-failure');
  await page.getByRole('button', {name: 'Use what’s on this phone'}).click();
  await captureState(page, 'Your records aren’t here yet', 'restore-postponed');
});

testDisplayVariants('backup', {account: 'demo'}, openBackupScreen);
