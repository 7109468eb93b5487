import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';
import { drag, spreadFingers } from './support/gestures';

test.use({
  permissions: ['geolocation'],
  geolocation: { latitude: 40.792, longitude: -124.103 },
});

const button = (page: Page, name: string) => page.getByRole('button', { name });
const map = (page: Page) => page.getByTestId('drawn-map');

async function middleOf(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

test.beforeEach(async ({ app, page }) => {
  await app.openOffline('/map');
  await page.getByRole('radio', { name: 'Street map' }).click();
  await expect(page.getByTestId('map-streets')).toBeVisible();
});

test('offline, street names come as the rider zooms in, and a name opens its station', async ({
  page,
}) => {
  await expect(map(page)).toContainText('© OpenStreetMap contributors');
  await expectAccessible(page);
  const { x, y } = await middleOf(page.getByTestId('map-rider'));
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, -900);
  await expect(page.getByTestId('map-street-names')).toContainText(/Street/);

  const name = await middleOf(map(page).getByText('Central').last());
  await page.touchscreen.tap(name.x, name.y);
  await expect(page).toHaveURL(/\/station\/central/);
});

test('a drag moves the picture without drawing it again', async ({ page }) => {
  const rider = page.getByTestId('map-rider');
  const before = await middleOf(rider);
  const drawing = map(page).locator('svg').first();
  const drawn = await drawing.innerHTML();
  await drag(
    page,
    { x: 0, y: 90 },
    {
      async held() {
        await expect
          .poll(async () => (await middleOf(rider)).y - before.y)
          .toBeGreaterThan(60);
        expect(await drawing.innerHTML()).toBe(drawn);
      },
    },
  );

  await button(page, 'Recentre the map').click();
  await expect
    .poll(async () => (await middleOf(rider)).y)
    .toBeCloseTo(before.y, 0);
});

test('a pinch away from the middle zooms about the fingers', async ({
  page,
}) => {
  // Beside a column, the map starts far from the window's corner.
  await page.setViewportSize({ width: 1100, height: 700 });
  await page.getByRole('tab', { name: 'Stations' }).click();
  const rider = page.getByTestId('map-rider').filter({ visible: true }).last();
  const lines = page
    .getByTestId('map-stations')
    .filter({ visible: true })
    .last();
  await drag(page, { x: -120, y: -150 }, { from: { x: 900, y: 500 } });
  const [at, before] = [await middleOf(rider), (await lines.boundingBox())!];
  await spreadFingers(page, at);
  await expect
    .poll(async () => (await lines.boundingBox())!.width)
    .toBeGreaterThan(1.5 * before.width);
  const after = await middleOf(rider);
  expect(Math.hypot(after.x - at.x, after.y - at.y)).toBeLessThan(12);
});

test('in Nearest, Zoom in closes on the walk and not on what the panel covers', async ({
  page,
}) => {
  await page.getByRole('tab', { name: 'Stations' }).click();
  await button(page, 'Nearest').click();
  await expect(page.getByTestId('walk-summary')).toContainText('on foot');
  const walk = page.getByTestId('map-walk');
  const [at, { width }] = [await middleOf(walk), (await walk.boundingBox())!];
  await button(page, 'Zoom in').last().click();
  await expect
    .poll(async () => (await walk.boundingBox())!.width)
    .toBeGreaterThan(1.5 * width);
  const after = await middleOf(walk);
  expect(Math.hypot(after.x - at.x, after.y - at.y)).toBeLessThan(12);
});
