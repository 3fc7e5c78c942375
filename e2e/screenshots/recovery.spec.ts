import {expect, test} from '@playwright/test';
import {captureScreen, openPreview} from '../support';

test('launch', async ({page}) => {
  await openPreview(page, {
    beforeLaunch: services => services.storage.setReadDelay(600_000),
  });
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScreen(page, 'launch');
});

test('unreadable storage', async ({page}) => {
  await openPreview(page, {
    account: 'empty',
    beforeLaunch: services => {
      const {openStorage} = services;
      services.openStorage = name =>
        name === 'device'
          ? openStorage(name)
          : {
              ...openStorage(name),
              getMany: () => Promise.reject(new Error('Storage read failed')),
            };
    },
  });
  await expect(
    page.getByRole('button', {name: 'Restore from backup'}),
  ).toBeVisible();
  await captureScreen(page, 'storage-unreadable');
});

test('rendering error', async ({page}) => {
  await openPreview(page, {
    account: 'demo',
    beforeLaunch: services => {
      services.views.DateTimePicker = () => {
        throw new Error('DateTimePicker failed to render');
      };
    },
  });
  await page.getByRole('button', {name: 'Add expense'}).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'recovery');
});
