import type { Page } from '@playwright/test';
import {
  expect,
  expectAccessible,
  fakeNotifications,
  realMetro,
  test,
} from './support';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name });

async function pick(page: Page, end: 'From' | 'To', name: string) {
  await button(page, new RegExp(`^${end},`)).click();
  await page.getByRole('searchbox').fill(name);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .first()
    .click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

const LATER = '/route?from=central&to=airport&date=2026-10-14&time=13:00';

async function openAlarmSetup(page: Page) {
  await page.getByTestId('journey-row').first().click();
  await button(page, 'Set arrival alarm').click();
}

test('check 5: the same stop at both ends is refused, with no search', async ({
  page,
  app,
}) => {
  await app.openOffline('/route');
  await pick(page, 'From', 'Central');
  await pick(page, 'To', 'Central');
  await expect(page.getByText('Choose two different stops')).toBeVisible();
  await expect(page.getByTestId('journey-row')).toHaveCount(0);

  await pick(page, 'To', 'Airport');
  await expect(page.getByTestId('journey-row')).toHaveCount(5);
  await expectAccessible(page);
  await button(page, 'Swap From and To').click();
  await expect(button(page, /^From, Airport/)).toBeVisible();
});

test('check 6: an alarm fires five minutes before the arrival, after a reload too', async ({
  page,
  app,
}) => {
  await fakeNotifications(page, 'granted');
  await app.openOffline(LATER);
  const row = await page
    .getByTestId('journey-row')
    .first()
    .getAttribute('aria-label');
  const arrival = /arrives (\d\d:\d\d)/.exec(row!)![1];
  const rings = Date.parse(`2026-10-14T${arrival}:00-07:00`) - 5 * 60_000;
  await openAlarmSetup(page);
  await expect(page.getByText('5 min before arrival')).toBeVisible();
  await expect(page.getByText('based on the schedule')).toBeVisible();
  await expect(page.getByText('Keep this page open')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Confirm alarm').click();

  const banner = page.getByTestId('alarm-banner');
  const shown = () => page.evaluate(() => shownNotifications);
  await expect(banner).toContainText(`at ${arrival}`);
  await page.reload();
  await expect(banner).toContainText('Alarm in 1 h');
  await page.clock.pauseAt(rings - 1000);
  await expect(banner).toContainText('Alarm in 1 min');
  expect(await shown()).toEqual([]);

  // The schedule may hold seconds that the screen leaves out.
  await page.clock.runFor(60_000);
  await page.clock.resume();
  await expect(banner).toContainText('Alarm fired');
  expect(await shown()).toMatchObject([
    { title: expect.stringMatching(/^Airport.* in 5 min$/) },
  ]);
});

test('a cancelled alarm never rings', async ({ page, app }) => {
  await fakeNotifications(page, 'granted');
  await app.openOffline(LATER);
  await openAlarmSetup(page);
  await button(page, 'Confirm alarm').click();
  await page
    .getByTestId('alarm-banner')
    .getByRole('button', { name: 'Cancel alarm' })
    .click();
  await expect(page.getByTestId('alarm-banner')).toHaveCount(0);
  await page.clock.fastForward('03:00:00');
  expect(await page.evaluate(() => shownNotifications)).toEqual([]);
});

test('with notifications blocked, the alarm is not set', async ({
  page,
  app,
}) => {
  await fakeNotifications(page, 'denied');
  await app.install(LATER);
  await openAlarmSetup(page);
  await button(page, 'Confirm alarm').click();
  await expect(page.getByRole('alert')).toContainText('The alarm is not set');
  await expect(page.getByTestId('alarm-banner')).toHaveCount(0);
});

test('an alarm whose page was closed does not claim to have fired', async ({
  page,
  context,
  app,
}) => {
  await fakeNotifications(page, 'granted');
  await app.install(LATER);
  await openAlarmSetup(page);
  await button(page, 'Confirm alarm').click();
  const banner = page.getByTestId('alarm-banner');
  await expect(page.getByText('Alarm set for')).toBeVisible();
  const arrival = /at (\d\d:\d\d)/.exec(await banner.innerText())![1];

  await page.close();
  await context.clock.setSystemTime(
    Date.parse(`2026-10-14T${arrival}:00-07:00`) - 3 * 60_000,
  );
  const reopened = await context.newPage();
  await fakeNotifications(reopened, 'granted');
  await reopened.goto('/lines');
  await expect(reopened.getByText('This alarm could not ring')).toBeVisible();
  expect(await reopened.evaluate(() => shownNotifications)).toEqual([]);
});

test.describe('Montpellier', () => {
  test.use({
    metro: realMetro('montpellier'),
    now: '2026-01-23T12:00:00+01:00',
    timezoneId: 'Europe/Paris',
  });

  test('five trips show without scrolling, and a change is on the map', async ({
    page,
    app,
  }) => {
    await app.install('/route?from=S5563&to=S5291');
    const rows = page.getByTestId('journey-row');
    await expect(rows.first()).toHaveAccessibleName(
      /^Leaves 12:12, arrives 13:08/,
    );
    await expect(rows.nth(4)).toBeInViewport({ ratio: 1 });
    await button(page, 'Later').click();
    await expect(rows).toHaveCount(10);

    await rows.first().click();
    await expect(page.getByText(/^3 min to change/)).toBeInViewport();
    const map = page.getByTestId('drawn-map');
    await expect(map).toContainText('Corum');
    await expect(map.getByTestId('map-walk')).toHaveCount(0);
    await expectAccessible(page);
    await button(page, 'Back').click();
    await expect(rows.nth(9)).toBeVisible();

    await page.goto('/route?from=S5311&to=S5291');
    await rows.first().click();
    await expect(page.getByText('Walk to Gare Saint-Roch')).toBeInViewport();
    await expect(map.getByTestId('map-walk')).toHaveCount(1);
  });
});

test.describe("New York's subway", () => {
  test.use({
    metro: realMetro('nyc/nyc-2026-subway'),
    now: '2026-10-06T08:00:00-04:00',
    timezoneId: 'America/New_York',
    viewport: { width: 360, height: 640 },
  });

  test('a far better way shows without scrolling on a small phone', async ({
    page,
    app,
  }) => {
    await app.install('/route?from=G26&to=414');
    await expect(
      page.getByText(/^Another way arrives at 08:/),
    ).toBeInViewport();
    await expectAccessible(page);
    await button(page, 'Show').click();
    await expect(page.getByTestId('leg').nth(2)).toBeAttached();
  });
});
