// What Nearest shows with no scrolling, and how a rider moves about in it.
import type { Locator, Page } from '@playwright/test';
import { expect, realMetro, test, type App } from './support';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const rows = (page: Page) => page.getByTestId('nearest-row');
const pins = (page: Page) => page.getByTestId('map-pin');
const unfolded = (page: Page) => page.getByRole('button', { expanded: true });
const boxOf = async (thing: Locator) => (await thing.boundingBox())!;
const panelTop = async (page: Page) =>
  Math.round((await boxOf(page.getByTestId('panel'))).y);

async function openNearest(app: App, page: Page) {
  await app.install('/stations');
  await button(page, 'Nearest').click();
  await expect(rows(page)).toHaveCount(5);
}

/** An iPhone's status bar and home bar. */
async function addInsets(page: Page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 47, bottom: 34 },
  });
}

/** Each is whole, between the search and the panel. */
async function expectPinsClear(page: Page) {
  await expect(pins(page)).toHaveCount(5);
  await expect(async () => {
    const search = await boxOf(page.getByRole('searchbox'));
    const foot = await panelTop(page);
    for (const pin of await pins(page).all()) {
      const { x, y, width, height } = await boxOf(pin);
      expect(x).toBeGreaterThanOrEqual(0);
      expect(x + width).toBeLessThanOrEqual(page.viewportSize()!.width);
      expect(y).toBeGreaterThanOrEqual(search.y + search.height);
      expect(y + height).toBeLessThanOrEqual(foot);
    }
  }).toPass({ timeout: 5000 });
}

async function forEachChoice(page: Page, check: () => Promise<void>) {
  for (const index of [0, 1, 2, 3, 4]) {
    const row = rows(page).nth(index);
    if (index > 0) await row.getByRole('button').click();
    const walk = row.getByRole('button', { name: /^Walk to/ });
    await expect(walk).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('map-walk').first()).toBeAttached();
    await expectPinsClear(page);
    await check();
  }
}

const expectAllFive = (page: Page) =>
  forEachChoice(page, async () => {
    for (const row of await rows(page).all()) {
      await expect(row).toBeInViewport({ ratio: 1 });
    }
  });

test.use({
  permissions: ['geolocation'],
  geolocation: { latitude: 40.7937, longitude: -124.1013 },
});

test('all five show, with an advisory and a phone’s insets', async ({
  app,
  page,
}) => {
  await page
    .context()
    .setGeolocation({ latitude: 40.781, longitude: -124.097 });
  await addInsets(page);
  await openNearest(app, page);
  await expect(rows(page).first()).toContainText('Elevator out of service');
  await expectAllFive(page);
});

test('a pin chooses, the panel drags, and Nearest starts from the top', async ({
  app,
  page,
}) => {
  await openNearest(app, page);
  await expectPinsClear(page);
  const rest = await panelTop(page);
  const pin = await boxOf(pins(page).filter({ hasText: '3' }));
  await page.mouse.click(pin.x + pin.width / 2, pin.y + pin.height / 2);
  await expect(unfolded(page)).toHaveAccessibleName(/^Market Hall/);
  const label = await boxOf(page.locator('svg').getByText('City Hall').last());
  await page.mouse.click(label.x + label.width / 2, label.y + label.height / 2);
  await expect(unfolded(page)).toHaveAccessibleName(/^City Hall/);

  const drag = async (x: number, from: number, to: number) => {
    await page.mouse.move(x, from);
    await page.mouse.down();
    await page.mouse.move(x, to, { steps: 8 });
    await page.mouse.up();
  };
  await drag(100, 90, rest - 10);
  await drag(195, (await panelTop(page)) + 10, 700);
  await expect.poll(() => panelTop(page)).toBeGreaterThan(550);
  await expect(rows(page).first()).not.toBeInViewport({ ratio: 0.5 });
  await expect(unfolded(page)).toBeInViewport({ ratio: 1 });

  await button(page, 'Nearest').click();
  await expect(unfolded(page)).toHaveAccessibleName(/^Central/);
  await expect.poll(() => panelTop(page)).toBe(rest);
  await expect(rows(page).first()).toBeInViewport({ ratio: 1 });
  await expectPinsClear(page);

  const search = page.getByRole('searchbox');
  await search.pressSequentially('old');
  await expect(page.getByTestId('station-row')).toHaveText([/^Old Town/]);
  for (const key of Array(3).fill('Backspace')) await page.keyboard.press(key);
  await expect(rows(page)).toHaveCount(5);
  await expect(search).toBeFocused();
});

test('under a lowered panel, the walk fills the map', async ({ app, page }) => {
  await openNearest(app, page);
  const walk = page.getByTestId('map-walk').first();
  await button(page, 'Raise the panel over the map').click();
  await button(page, 'Lower the panel to show the map').click();
  await expect
    .poll(async () => (await boxOf(walk)).height)
    .toBeGreaterThan(200);
  const { y, height } = await boxOf(walk);
  await expect.poll(() => panelTop(page)).toBeGreaterThan(y + height);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('no pin is hidden, and the chosen station comes into view', async ({
    app,
    page,
  }) => {
    await openNearest(app, page);
    await forEachChoice(page, () => expect(unfolded(page)).toBeInViewport());
  });
});

test.describe('in Montpellier', () => {
  test.use({
    metro: realMetro('montpellier'),
    now: '2026-01-22T12:00:00+01:00',
    timezoneId: 'Europe/Paris',
    geolocation: { latitude: 43.6085, longitude: 3.8795 },
  });

  test('all five show, by day and by night, for trams and buses', async ({
    app,
    page,
  }) => {
    await addInsets(page);
    await openNearest(app, page);
    await expectAllFive(page);

    await page.clock.setSystemTime('2026-01-23T00:20:00+01:00');
    for (const name of ['Rail', 'Bus']) {
      await page.goto('/stations');
      await page.getByRole('radio', { name }).click();
      await button(page, 'Nearest').click();
      await expectAllFive(page);
    }
  });
});
