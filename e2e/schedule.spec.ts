import type { Page } from '@playwright/test';
import { sampleCalendar } from '../server/src/sample/calendar';
import { expect, expectAccessible, realMetro, test } from './support';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first();
const departures = (page: Page) =>
  page.getByTestId('departure').filter({ visible: true });

test.describe('Montpellier', () => {
  test.use({
    metro: realMetro('montpellier'),
    now: '2026-01-21T12:00:00+01:00',
    timezoneId: 'Europe/Paris',
  });

  test('Comédie has 556 departures on a Saturday, offline', async ({
    app,
    page,
  }) => {
    await app.openOffline('/stations');
    await page.getByRole('radio', { name: 'Rail' }).click();
    await page.getByRole('searchbox').fill('comedie');
    await button(page, /^Comédie/).click();
    await page.getByRole('button', { name: 'Schedule', exact: true }).click();
    await page.getByLabel('Date', { exact: true }).fill('2026-01-24');
    await page.getByLabel('Time', { exact: true }).fill('04:00');
    await expect(page.getByTestId('day-ends')).toHaveText(
      'Last left at 02:26. First 05:03',
    );
    await button(page, 'Back to now').click();
    await page.getByLabel('Date', { exact: true }).fill('2026-01-24');
    await expect(page.getByTestId('day-ends')).toHaveText(
      'First 05:03 · Last 02:26 (Sun)',
    );
    const summary = page.getByText('556 departures in 6 groups');
    await expect(summary).toBeAttached();
  });
});

test.describe('the sample metro, offline', () => {
  test.use({ now: '2026-10-14T12:00:00-07:00' });

  test('check 2: next Saturday has its first and last marked', async ({
    app,
    page,
  }) => {
    await app.openOffline('/schedule/central');
    for (let day = 0; day < 3; day++) await button(page, 'Next day').click();
    await expect(page.getByText('Sat 17 Oct')).toBeVisible();
    await expect(page.getByTestId('day-ends')).toHaveText(
      /^First\s\d\d:\d\d · Last\s\d\d:\d\d/,
    );
    await expect(departures(page).first()).toHaveText(/^\d\d:\d\dFirst/);
    await expectAccessible(page);
  });

  test('check 3: Rail lists no bus-only stop, and the mode is remembered', async ({
    app,
    page,
  }) => {
    await app.openOffline('/stations');
    await page.getByRole('searchbox').fill('eastfield mall');
    await expect(page.getByText(/^No rail station matches/)).toBeVisible();
    await page.getByRole('radio', { name: 'Bus' }).click();
    await expect(button(page, /^Eastfield Mall/)).toBeVisible();
    await expectAccessible(page);
    await page.reload();
    await expect(page.getByRole('radio', { name: 'Bus' })).toBeChecked();
  });

  test('a holiday says so', async ({ app, page }) => {
    const { holiday } = sampleCalendar('2026-10-14');
    await app.openOffline(`/schedule/central?date=${holiday}`);
    await expect(page.getByText(/^Not a usual Monday/)).toBeVisible();
  });

  test('a line leads to its stop, a trip and back', async ({ app, page }) => {
    await app.openOffline('/lines');
    await page.getByRole('searchbox').fill('red');
    await expect(page.getByTestId('line-row')).toHaveCount(1);
    await expectAccessible(page);
    await button(page, /Red Line/).click();
    await expect(button(page, /^First trip/)).toBeVisible();
    await expect(button(page, /^Last trip/)).toBeVisible();
    await expectAccessible(page);
    await page
      .getByTestId('line-stop')
      .filter({ hasText: 'Central' })
      .first()
      .click();
    await expect(page.getByRole('radio', { name: 'Line R' })).toBeChecked();
    await departures(page).first().click();
    await expect(button(page, /^Central.*Your stop/)).toBeInViewport();
    await expectAccessible(page);
    await page.reload();
    await expect(button(page, /^Central.*Your stop/)).toBeVisible();
    await button(page, 'Back').click();
    await expect(page.getByRole('tab', { name: 'Lines' })).toBeVisible();
  });

  test('the whole day opens at the current hour', async ({ app, page }) => {
    await app.openOffline('/schedule/central');
    await button(page, 'Whole day').click();
    await expect(page.getByTestId('current-hour')).toBeInViewport();
    await expect(page.getByTestId('current-hour')).toContainText(/^12/);
    await expectAccessible(page);

    await page.getByLabel('Time', { exact: true }).fill('23:10');
    await expect(page.getByTestId('current-hour')).toContainText(/^23/);
    await expect(page.getByTestId('current-hour')).toBeInViewport();
  });

  test('Station Info lists where to board', async ({ app, page }) => {
    await app.openOffline('/station/central');
    await expect(button(page, 'Walking directions')).toBeVisible();
    await page.getByRole('radio', { name: /^2\./ }).click();
    await expect(page.getByRole('radio', { name: /^2\./ })).toBeChecked();
    await expectAccessible(page);
  });
});

test.describe('a small feed, offline', () => {
  test.use({
    metro: {
      feeds: [
        {
          trips: [
            { calls: 'A 08:00 > B 08:10', service_id: 'S' },
            { calls: 'A 09:00 > B 09:10', service_id: 'X' },
            { calls: 'A 25:30 > B 25:40', service_id: 'S' },
            { calls: 'A 26:30 > B 26:40', service_id: 'S' },
          ],
          files: {
            'calendar_dates.txt': [
              { service_id: 'X', date: '20261021', exception_type: 2 },
            ],
          },
        },
      ],
    },
    now: '2026-10-14T23:58:00-07:00',
  });

  test('check 4: a removed service is absent on that date', async ({
    app,
    page,
  }) => {
    await app.openOffline('/schedule/A?date=2026-10-20&time=04:00');
    await expect(departures(page)).toHaveText([
      /^08:00/,
      /^09:00/,
      /^01:30/,
      /^02:30/,
    ]);
    await button(page, 'Next day').click();
    await expect(departures(page)).toHaveText([/^08:00/, /^01:30/, /^02:30/]);
  });

  test('Now counts down and moves on across midnight', async ({
    app,
    page,
  }) => {
    await app.openOffline('/schedule/A');
    await expect(page.getByTestId('wait')).toHaveText('1 h 32 min');
    await expect(departures(page).first()).toHaveText('01:30Thu');
    await page.clock.fastForward('10:00');
    await expect(page.getByTestId('wait')).toHaveText('1 h 22 min');
    await expect(departures(page).first()).toHaveText('01:30Wed night');
  });

  test('a date that is not covered shows no time', async ({ app, page }) => {
    await app.openOffline('/schedule/A?date=2028-01-12&time=07:00');
    await expect(
      page.getByText(/covers 1 Jan 2026 to 31 Dec 2027/),
    ).toBeVisible();
    await expect(departures(page)).toHaveCount(0);
    await button(page, 'Show Wed 29 Dec').click();
    await expect(departures(page).first()).toContainText('08:00');
  });

  test('a terminus and an unknown stop say why they are empty', async ({
    app,
    page,
  }) => {
    await app.openOffline('/schedule/B');
    await expect(page.getByText(/^Arrivals only/)).toBeVisible();
    await page.goto('/schedule/nowhere');
    await expect(
      page.getByText('This stop is not in the schedule'),
    ).toBeVisible();
  });

  test.describe('on a device in Taipei', () => {
    test.use({ timezoneId: 'Asia/Taipei' });

    test('the hour that clocks repeat is told apart', async ({ app, page }) => {
      await app.openOffline('/schedule/A?date=2026-10-31&time=23:00');
      await expect(
        page.getByText(/Times are in America\/Los_Angeles/),
      ).toBeVisible();
      await expect(departures(page)).toHaveText([
        /^01:30Sun · before clocks go back/,
        /^01:30Sun · Last · after clocks go back/,
      ]);
    });
  });

  test.describe('after it has run out', () => {
    test.use({ now: '2028-02-01T12:00:00-08:00' });

    test('every screen with times says so', async ({ app, page }) => {
      await app.openOffline();
      for (const path of ['/schedule/A', '/station/A', '/line/R']) {
        await page.goto(path);
        await expect(page.getByText('Schedule may be outdated')).toBeVisible();
      }
    });
  });
});

test.describe('Okayama', () => {
  test.use({
    metro: realMetro('okayama'),
    now: '2025-07-30T12:00:00+09:00',
    timezoneId: 'Asia/Tokyo',
    locale: 'ja-JP',
  });

  test('a stop whose id holds # and Japanese opens, also from its link', async ({
    app,
    page,
  }) => {
    await app.openOffline('/stations');
    await page.getByRole('searchbox').fill('緑道');
    await button(page, /^西川緑道公園/).click();
    await page.getByRole('button', { name: 'Schedule', exact: true }).click();
    await expect(page.getByTestId('day-ends')).toBeVisible();
    await page.reload();
    await expect(departures(page).first()).toContainText('12:0');
  });
});
