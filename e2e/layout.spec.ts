import type { Page } from '@playwright/test';
import { expect, realMetro, test, type App } from './support';

const shown = (page: Page, id: string) =>
  page.getByTestId(id).filter({ visible: true });
const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

/** Text that runs off a side of the window, where nothing scrolls that way. */
const cutText = (page: Page) =>
  page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      !!element &&
      (getComputedStyle(element).overflowX === 'auto' ||
        scrollsSideways(element.parentElement));
    const texts = [...document.querySelectorAll('[role=main] [dir=auto]')];
    if (texts.length === 0) throw new Error('No text was found');
    return texts
      .filter((text) => text.checkVisibility() && !scrollsSideways(text))
      .filter((text) => {
        const range = document.createRange();
        range.selectNodeContents(text);
        const { left, right } = range.getBoundingClientRect();
        return left < 0 || right > innerWidth;
      })
      .map((text) => text.textContent);
  });

/** Goes from the nearest stations to a trip and a line, as a rider would. */
async function tour(app: App, page: Page) {
  const expectWhole = async (row: string) => {
    await expect(shown(page, row).first()).toBeVisible();
    expect(await cutText(page), `beside ${row}`).toEqual([]);
  };
  await app.openOffline('/stations');
  await expectWhole('station-row');
  await button(page, 'Nearest').click();
  await expectWhole('nearest-row');
  await shown(page, 'nearest-row').first().getByRole('button').first().click();
  await expectWhole('next-group');
  await button(page, 'Schedule').click();
  await expectWhole('group');
  await button(page, 'Whole day').click();
  await expectWhole('current-hour');
  await expect(shown(page, 'current-hour')).toBeInViewport();
  await expect(shown(page, 'poster-title')).toBeInViewport();
  await shown(page, 'current-hour').getByRole('button').first().click();
  await expectWhole('trip-stop');
  await page.goto('/lines');
  await expectWhole('line-row');
  await shown(page, 'line-row').first().click();
  await expectWhole('line-stop');
}

test.use({
  permissions: ['geolocation'],
  geolocation: { latitude: 40.7937, longitude: -124.1013 },
});

test.describe('on a 320-wide phone', () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'en-US' });
  test('no text is cut off', ({ app, page }) => tour(app, page));
});

test('at 200% text, no text is cut off', async ({ app, page, context }) => {
  const browser = await context.newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await tour(app, page);
  const name = shown(page, 'line-stop').first().locator('[dir=auto]').first();
  await expect(name).toHaveCSS('font-size', '34px');
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1200, height: 800 } });

  test('the nearest stations are a column beside the map', async ({
    app,
    page,
  }) => {
    await app.openOffline('/stations');
    await button(page, 'Nearest').click();
    const row = await shown(page, 'nearest-row').first().boundingBox();
    const map = await page.getByLabel('Map of lines').boundingBox();
    expect(row!.x + row!.width).toBeLessThanOrEqual(400);
    expect(map).toMatchObject({ x: 400, width: 800 });
  });
});

test.describe('in Brooklyn', () => {
  test.use({
    metro: realMetro('nyc/nyc-2026-bus-bk'),
    now: '2026-10-07T14:00:00-04:00',
    timezoneId: 'America/New_York',
  });

  test('the list of stops scrolls on, and keeps few rows', async ({
    app,
    page,
  }) => {
    await app.openOffline('/stations');
    const rows = shown(page, 'station-row');
    await rows.first().hover();
    const seen = new Set<string>();
    await expect
      .poll(
        async () => {
          await page.mouse.wheel(0, 1000);
          for (const name of await rows.allInnerTexts()) seen.add(name);
          return seen.size;
        },
        { intervals: [20], timeout: 60_000 },
      )
      .toBeGreaterThan(300);
    expect(await rows.count()).toBeLessThan(60);
  });
});
