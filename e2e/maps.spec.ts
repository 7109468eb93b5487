import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';

const boxOf = async (locator: Locator) => (await locator.boundingBox())!;
const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name });

async function drag(page: Page, x: number, y: number) {
  await page.mouse.move(195, 400);
  await page.mouse.down();
  await page.mouse.move(195 + x, 400 + y, { steps: 12 });
  await page.mouse.up();
}

async function spreadFingers(page: Page) {
  const browser = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    await browser.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side, id) => ({
        id,
        x: 195 + side * (30 + 9 * step),
        y: 420,
      })),
    });
  }
  await browser.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('check 12: a downloaded rail map pans and zooms offline', async ({
  app,
  page,
}) => {
  await app.install('/map');
  await button(page, /^Download \(\d/).click();
  const image = page.getByTestId('zoomable-image');
  await expect(image).toBeVisible();

  await app.goOffline('/map');
  await expect
    .poll(() =>
      image
        .locator('img')
        .evaluate((img: HTMLImageElement) => img.naturalWidth),
    )
    .toBeGreaterThan(1000);
  await expectAccessible(page);
  const whole = await boxOf(image);
  const zoom = async () => (await boxOf(image)).width / whole.width;

  await button(page, 'Zoom in').click();
  await expect.poll(zoom).toBeCloseTo(2);
  const before = await boxOf(image);
  await drag(page, 120, 0);
  await expect
    .poll(async () => (await boxOf(image)).x - before.x)
    .toBeGreaterThan(80);

  await button(page, 'Recentre the map').click();
  await expect.poll(zoom).toBeCloseTo(1);
  await spreadFingers(page);
  await expect.poll(zoom).toBeGreaterThan(1.5);
});

test('a map that failed to download says why, and can be fetched and deleted later', async ({
  app,
  page,
}) => {
  await app.openOffline('/map');
  await button(page, 'Download').click();
  await expect(page.getByRole('alert')).toContainText(/connection/i);

  await app.setOnline(true);
  await button(page, 'Download').click();
  await expect(page.getByTestId('zoomable-image')).toBeVisible();

  await page.goto('/settings');
  await button(page, 'Delete: Rail system map').click();
  await expect(button(page, 'Download: Rail system map')).toBeVisible();
});

test('the stop map moves offline, and a station opens from it', async ({
  app,
  page,
}) => {
  await app.openOffline('/map');
  await page.getByRole('radio', { name: 'Stop map' }).click();
  // The busiest station is drawn last, on top.
  const station = page
    .getByRole('img', { name: 'Map of lines' })
    .locator('circle')
    .last();
  const before = await boxOf(station);
  await expectAccessible(page);

  await drag(page, 0, 90);
  await expect
    .poll(async () => (await boxOf(station)).y - before.y)
    .toBeGreaterThan(60);
  await button(page, 'Zoom in').click();
  await expect(page.getByTestId('drawn-map')).toContainText('Central');

  const { x, y } = await boxOf(station);
  await page.touchscreen.tap(x + 4, y + 4);
  await expect(page).toHaveURL(/\/station\/central/);
});
