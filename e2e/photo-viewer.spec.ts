import {expect, test, type Page} from '@playwright/test';
import {openPreview} from './support';
import {getButton} from './support/get-button';

function getPhotoBounds(page: Page, photoNumber: number) {
  return page.getByRole('img', {name: `Photo ${photoNumber} of`}).boundingBox();
}

test.use({viewport: {width: 400, height: 800}});

test.beforeEach(async ({page}) => {
  await openPreview(page, {account: 'demo'});
  await getButton(page, 'Boats').click();
  await getButton(page, /^Sea Lark/).click();
  await getButton(page, 'Photo 2').click();
  await expect
    .poll(() => getPhotoBounds(page, 2))
    .toMatchObject({x: 0, width: 400});
});

test('scrolling sideways shows the next photo', async ({page}) => {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(400, 0);

  await expect.poll(() => getPhotoBounds(page, 3)).toMatchObject({x: 0});
});

test('a double tap zooms in', async ({page}) => {
  await page.mouse.dblclick(200, 400);

  await expect.poll(() => getPhotoBounds(page, 2)).toMatchObject({width: 1000});
});

test('a pinch zooms in', async ({page}) => {
  const session = await page.context().newCDPSession(page);
  for (const distance of [20, 40, 60, 80, 100, 120, 140, 160]) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {id: 0, x: 200, y: 400 - distance},
        {id: 1, x: 200, y: 400 + distance},
      ],
    });
  }

  await expect
    .poll(async () => (await getPhotoBounds(page, 2))?.width)
    .toBeGreaterThan(600);
});
