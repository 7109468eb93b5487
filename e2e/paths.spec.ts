import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, realMetro, test } from './support';

const shown = (page: Page, id: string) =>
  page.getByTestId(id).filter({ visible: true });
const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name });
const boxOf = async (locator: Locator) => (await locator.boundingBox())!;
const panelTop = async (page: Page) =>
  Math.round((await boxOf(shown(page, 'panel'))).y);

async function expectWhole(rows: Locator, count: number) {
  for (let at = 0; at < count; at++) {
    await expect(rows.nth(at)).toBeInViewport({ ratio: 1 });
  }
}

/** The bold path lies wholly in the part of the map that shows. */
async function expectFramed(page: Page) {
  const path = shown(page, 'drawn-map').locator('path[stroke-width="6"]');
  await expect(async () => {
    const { x, y, width, height } = await boxOf(path);
    const top = await panelTop(page);
    expect([x > 0, x + width < 390, y > 0, y + height < top]).not.toContain(
      false,
    );
    expect(Math.max(width / 390, height / top)).toBeGreaterThan(0.5);
  }).toPass({ timeout: 15_000 });
}

test('the panel rests by a drag or a tap, and its list ends in view', async ({
  app,
  page,
}) => {
  await app.install('/line/red');
  const handle = button(page, /the panel/);
  const list = shown(page, 'line-stops');
  const end = list.getByTestId('line-stop').last();
  const expectRest = async (label: RegExp, from: number, to: number) => {
    await expect(handle).toHaveAccessibleName(label);
    await expect.poll(() => panelTop(page)).toBeGreaterThanOrEqual(from);
    await expect.poll(() => panelTop(page)).toBeLessThanOrEqual(to);
    await expect(async () => {
      await page.mouse.move(100, 820);
      await page.mouse.wheel(0, 5000);
      await expect(end).toBeInViewport({ ratio: 1, timeout: 500 });
    }).toPass({ timeout: 15_000 });
  };
  await expectRest(/over the map/, 215, 225);
  await expectFramed(page);

  const { x, y } = await boxOf(handle);
  await page.mouse.move(x + 40, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 400, { steps: 12 });
  await page.mouse.up();
  await expectRest(/halfway/, 600, 680);
  await expectFramed(page);

  await handle.tap();
  await expectRest(/over the map/, 215, 225);
  await handle.press('Enter');
  await expectRest(/show the map/, 0, 10);
});

test.describe('in Montpellier', () => {
  test.use({
    metro: realMetro('montpellier'),
    now: '2026-01-25T00:20:00+01:00',
    timezoneId: 'Europe/Paris',
  });

  test('line 1 gives the night’s trams, and their trip sets an alarm', async ({
    app,
    page,
  }) => {
    await app.install('/line/1');
    await expect(shown(page, 'remaining-trips')).toHaveText(
      /^Still leaving Mosson\s*00:31\s*00:46$/,
    );
    await expectWhole(button(page, /^(Last tonight 00:46|First 05:44)/), 2);
    await expectWhole(button(page, /^Sunday’s service, Last 23:46/), 1);
    await expectWhole(shown(page, 'line-stop'), 4);
    await expectFramed(page);
    await expectAccessible(page);

    const arrows = () =>
      Promise.all(
        ['Previous day', 'Next day'].map((name) => boxOf(button(page, name))),
      );
    const before = await arrows();
    await button(page, 'Next day').click();
    await expectWhole(button(page, /^(First|Last) trip/), 2);
    await expectWhole(shown(page, 'line-stop'), 5);
    expect(await arrows()).toEqual(before);
    await button(page, 'Previous day').click();

    await button(page, /^Still leaving Mosson, 00:31/).click();
    await expect(page.getByRole('heading')).toHaveText('Gare Sud de France');
    await expectWhole(shown(page, 'trip-stop'), 6);
    await expectFramed(page);
    await expectAccessible(page);
    await button(page, /^Set arrival alarm for Saint-Paul/).click();
    await expect(
      page.getByText('Arrives at Saint-Paul at 00:37'),
    ).toBeVisible();
  });
});

test.describe('in New York', () => {
  test.use({
    metro: realMetro('nyc/nyc-2026-subway'),
    now: '2026-09-24T00:20:00-04:00',
    timezoneId: 'America/New_York',
  });

  test('line 1 runs all night', async ({ app, page }) => {
    await app.install('/line/1');
    const ends = shown(page, 'trip-ends');
    await expect(ends).toContainText('Runs all night');
    await expect(ends).not.toContainText(/Last (tonight|left)/);
    await expectWhole(shown(page, 'line-stop'), 4);
  });

  test('a covered list draws no more rows, and Back finds its place', async ({
    app,
    page,
  }) => {
    await app.install('/line/A');
    const rows = page.getByTestId('line-stop');
    const stop = rows.filter({ hasText: 'Broadway Junction' });
    await rows.first().hover();
    await page.mouse.wheel(0, 1500);
    await stop.hover();
    const before = await boxOf(stop);
    await stop.click();
    await expect(shown(page, 'departure').first()).toBeVisible();
    expect(await rows.count()).toBeLessThan(40);
    await button(page, /^Back$/).click();
    await expect.poll(() => boxOf(stop)).toEqual(before);
  });
});
