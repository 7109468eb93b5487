import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';
import { drag, spreadFingers } from './support/gestures';

const boxOf = async (locator: Locator) => (await locator.boundingBox())!;
const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name });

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
  const opened = await boxOf(image);
  const zoom = async () => (await boxOf(image)).width / opened.width;
  const view = await boxOf(page.getByRole('img', { name: 'Rail system map' }));
  expect(opened.x).toBeLessThan(view.x + 1);
  expect(opened.y).toBeLessThan(view.y + 1);
  expect(opened.y + opened.height).toBeGreaterThan(view.y + view.height - 1);

  for (let tap = 0; tap < 3; tap++) await button(page, 'Zoom out').click();
  await expect
    .poll(() => boxOf(image))
    .toMatchObject({ x: expect.closeTo(0), width: expect.closeTo(view.width) });
  await button(page, 'Recentre the map').click();

  await button(page, 'Zoom in').click();
  await expect.poll(zoom).toBeCloseTo(2);
  const before = await boxOf(image);
  await drag(page, { x: 120, y: 0 });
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
