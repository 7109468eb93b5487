// What shows with no scrolling and no tap.
import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, realMetro, test } from './support';

const COMEDIE = '/station/S5426?mode=rail';
const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });
const groups = (page: Page) => page.getByTestId('next-group');

async function expectAllInView(things: Locator, count: number) {
  await expect(things).toHaveCount(count);
  for (const each of await things.all()) {
    await expect(each).toBeInViewport({ ratio: 1 });
  }
}

async function expectStationInfoInView(page: Page) {
  await expectAllInView(groups(page), 6);
  await expectAllInView(page.getByTestId('drawn-map'), 1);
  await expectAllInView(
    page.getByRole('button', { name: /ing directions/ }),
    2,
  );
}

test.describe('Montpellier', () => {
  test.use({
    metro: realMetro('montpellier'),
    now: '2026-01-22T12:00:00+01:00',
    timezoneId: 'Europe/Paris',
  });

  test('Station Info shows six groups, the map and directions', async ({
    app,
    page,
  }) => {
    await app.install(COMEDIE);
    await expectStationInfoInView(page);
    await expect(groups(page)).toHaveText(Array(6).fill(/\d min$/));

    await page.clock.setSystemTime('2026-01-23T00:20:00+01:00');
    await app.resume();
    await expect(groups(page).first()).toHaveAccessibleName(
      /^Line 1 to Gare Sud de France.*Last left at 00:18\. First 05:03$/,
    );
    await expectStationInfoInView(page);
    await expectAccessible(page);
    await groups(page).last().click();
    await expect(page).toHaveURL(/schedule\/S5426/);
  });

  test('a commuter’s launch shows their times', async ({ app, page }) => {
    await app.install();
    for (const path of [
      COMEDIE,
      '/route?from=S5426&to=S5563',
      '/schedule/S5563?mode=rail&line=1',
    ]) {
      await page.goto(path);
      await button(page, 'Add to Favorites').click();
      await expect(button(page, 'Saved in Favorites')).toBeVisible();
    }
    await page.goto('/lines');
    await page.getByRole('tab', { name: 'Favorites' }).click();
    await expect(groups(page).first()).toBeVisible();

    await app.goOffline('/');
    await expectAllInView(groups(page), 6 + 1);
    await expectAllInView(page.getByTestId('next-journey'), 1);
    await expect(page).toHaveURL(/favorites$/);
    await expect(page.getByTestId('line-row')).toHaveCount(0);
    await expectAccessible(page);
  });
});

test.describe('Okayama', () => {
  test.use({
    metro: realMetro('okayama'),
    now: '2025-07-30T12:00:00+09:00',
    timezoneId: 'Asia/Tokyo',
  });

  test('a hub of 46 lines does not bury its map and directions', async ({
    app,
    page,
  }) => {
    await app.install(
      '/station/station:okayama-chutetsu-bus-2025:18_1?mode=bus',
    );
    await expectStationInfoInView(page);
    await expect(page.getByText('Signed 岡山駅')).toBeVisible();
  });
});
