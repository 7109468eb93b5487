import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, realMetro, test } from './support';

const COMEDIE = '/schedule/S5426?mode=rail';
const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) =>
  page.getByLabel(name, { exact: true });
const group = (page: Page, place: string) =>
  page.getByTestId('group').filter({ hasText: place });

/** The texts of those that show whole without scrolling, from the top. */
const inView = (rows: Locator) =>
  rows.evaluateAll((all) =>
    all
      .map((row) => ({ row, box: row.getBoundingClientRect() }))
      .filter(({ box }) => box.top >= 0 && box.bottom <= innerHeight)
      .sort((a, b) => a.box.top - b.box.top)
      .map(({ row }) => row.textContent!),
  );

async function openAt(page: Page, now: string, path: string) {
  await page.clock.setSystemTime(new Date(now));
  await page.goto(path);
}

test.describe('at Comédie', () => {
  test.use({
    metro: realMetro('montpellier'),
    now: '2026-01-24T12:00:00+01:00',
    timezoneId: 'Europe/Paris',
  });

  test('all six groups show at a glance, and keep their places', async ({
    app,
    page,
  }) => {
    await app.openOffline(COMEDIE);
    const groups = page.getByTestId('group');
    const places = async () =>
      (await inView(groups)).map((text) => text.slice(0, 6));
    await expect.poll(places).toHaveLength(6);
    for (const text of await inView(groups)) {
      expect(text).toMatch(/(\d\d:\d\d){3}last \d\d:\d\d/);
    }
    const before = await places();
    await page.clock.fastForward('07:00');
    await expect(groups.first()).toContainText('now12:07');
    expect(await places()).toEqual(before);
    await expectAccessible(page);

    await openAt(page, '2026-01-25T00:20:00+01:00', COMEDIE);
    await expect.poll(places).toEqual(before);
  });

  test('the date arrows never move', async ({ app, page }) => {
    await app.openOffline(COMEDIE);
    const arrows = () =>
      Promise.all(
        ['Previous day', 'Next day'].map((name) =>
          button(page, name).boundingBox(),
        ),
      );
    const first = await arrows();
    for (const change of [
      () => button(page, 'Next day').click(),
      () => field(page, 'Time').fill('23:58'),
      () => field(page, 'Date').fill('2027-09-29'),
      () => button(page, 'Whole day').click(),
      () => button(page, 'Back to now').click(),
    ]) {
      await change();
      expect(await arrows()).toEqual(first);
    }
  });

  test('after midnight, each direction has its own night', async ({
    app,
    page,
  }) => {
    await app.install();
    await openAt(page, '2026-01-25T00:30:00+01:00', COMEDIE);
    await expect(page.getByTestId('day-ends')).toContainText(
      'Last tonight 02:26',
    );
    await expect(group(page, 'Mosson')).toContainText('Saturday’s service');

    await openAt(page, '2026-01-23T00:20:00+01:00', COMEDIE);
    const last = (place: string) =>
      group(page, place).getByTestId('group-last');
    await expect(last('Gare Sud')).toHaveText(
      'Last left at 00:18. First 05:03',
    );
    await expect(last('Mosson')).toHaveText('Last tonight 01:17. First 05:15');
    expect((await inView(page.getByTestId('group'))).length).toBeGreaterThan(4);

    await button(page, 'Whole day').click();
    const night = page.getByTestId('current-hour');
    await expect(night).toHaveText('00Thu night0318');
    await expect(night).toBeInViewport();
    await expect(night.getByText('18')).toHaveCSS(
      'color',
      'rgb(102, 102, 107)',
    );
  });

  test('a small hour picked late in the evening is the coming night', async ({
    app,
    page,
  }) => {
    await app.install();
    await openAt(page, '2026-01-25T23:50:00+01:00', COMEDIE);
    await field(page, 'Time').fill('00:30');
    await expect(field(page, 'Date')).toHaveValue('2026-01-26');
    await expect(group(page, 'Mosson')).toContainText('Last tonight 01:17');

    await page.goto('/route?from=S5426&to=S5563');
    await field(page, 'Time').fill('01:30');
    await expect(page.getByTestId('journey-row').first()).toHaveText(/^05:13/);
  });

  test.describe('on a small phone', () => {
    test.use({ viewport: { width: 360, height: 640 } });

    test('the times have most of the screen', async ({ app, page }) => {
      await app.openOffline(COMEDIE);
      await expect
        .poll(async () => (await inView(page.getByTestId('group'))).length)
        .toBeGreaterThan(3);
      await page.getByRole('radio', { name: 'Line 2' }).click();
      await button(page, 'Whole day').click();
      await expect(page.getByTestId('poster-key')).toContainText(
        'a = to Notre-Dame de Sablassou',
      );
      const table = await page.getByTestId('poster').boundingBox();
      expect(table!.height).toBeGreaterThan(300);
    });
  });
});

test.describe('at Times Sq-42 St', () => {
  test.use({
    metro: realMetro('nyc/nyc-2026-subway'),
    now: '2026-09-24T00:20:00-04:00',
    timezoneId: 'America/New_York',
  });

  test('line 1 runs all night, and a chosen chip is in view', async ({
    app,
    page,
  }) => {
    await app.openOffline('/schedule/127?line=1');
    await expect(page.getByTestId('day-ends')).toContainText('Runs all night');
    await expect(group(page, 'South Ferry')).toContainText('Runs all night');
    await expect(page.getByLabel(/Last of the day/)).toHaveCount(0);

    await page.goto('/schedule/127?line=7X');
    await expect(page.getByRole('radio', { name: 'Line 7X' })).toBeInViewport({
      ratio: 1,
    });
  });
});
