import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, REVISED_SAMPLE, test } from './support';

const EMPTY = 'Star a station or route to keep it here.';
const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name });
const rows = (page: Page) => page.getByTestId('favorite');

async function star(page: Page, ...paths: string[]) {
  for (const path of paths) {
    await page.goto(path);
    await button(page, 'Add to Favorites').click();
    await expect(button(page, 'Saved in Favorites')).toBeVisible();
  }
  await page.goto('/favorites');
  await expect(rows(page)).toHaveCount(paths.length);
}

/** Moves a finger from the middle of `from`. */
async function slide(from: Locator, dx: number, dy: number) {
  await from.click({ trial: true });
  const box = (await from.boundingBox())!;
  const page = from.page();
  const browser = await page.context().newCDPSession(page);
  const at = (part: number) => [
    {
      x: box.x + box.width / 2 + dx * part,
      y: box.y + box.height / 2 + dy * part,
    },
  ];
  await browser.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: at(0),
  });
  await page.waitForTimeout(300);
  for (let step = 1; step <= 15; step++) {
    await browser.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: at(step / 15),
    });
  }
  await browser.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('check 9: a second star says "Already saved", and a swipe deletes it', async ({
  app,
  page,
}) => {
  await app.openOffline('/station/central?mode=rail');
  await button(page, 'Add to Favorites').click();
  await button(page, 'Saved in Favorites').click();
  await expect(page.getByText('Already saved')).toBeVisible();

  await page.goto('/favorites');
  await expect(rows(page)).toHaveCount(1);
  await expectAccessible(page);
  await slide(rows(page), -180, 0);
  await expect(page.getByText(EMPTY)).toBeVisible();
  await page.reload();
  await expect(page.getByText(EMPTY)).toBeVisible();
});

test('the order changes by dragging or by buttons, and is kept', async ({
  app,
  page,
}) => {
  await app.install();
  await star(
    page,
    '/station/central?mode=rail',
    '/line/red',
    '/station/airport?mode=rail',
  );
  await button(page, /^Move or remove .*Airport/).click();
  await button(page, 'Move up').click();
  await expect(rows(page)).toHaveText([/^Central/, /^Airport/, /Red/]);

  const [top, bottom] = await Promise.all(
    [rows(page).first(), rows(page).last()].map((row) => row.boundingBox()),
  );
  const past = bottom!.y + bottom!.height - (top!.y + top!.height);
  await slide(page.getByTestId('drag-handle').first(), 0, past);
  await expect(rows(page)).toHaveText([/^Airport/, /Red/, /^Central/]);

  await button(page, /^Move or remove .*Red/).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(rows(page)).toHaveText([/^Airport/, /^Central/]);
  await button(page, 'Undo').click();
  await expect(rows(page)).toHaveCount(3);
  await page.reload();
  await expect(rows(page)).toHaveText([/^Airport/, /Red/, /^Central/]);
});

test('a saved route reopens with its stops and mode', async ({ app, page }) => {
  await app.install();
  await star(
    page,
    '/route?from=central&to=airport',
    '/route?from=airport&to=central',
  );
  await page.goto('/lines');
  await page.getByRole('radio', { name: 'Bus' }).click();
  await page.getByRole('tab', { name: 'Favorites' }).click();
  await button(page, /^Airport.* to Central/).click();
  await expect(page).toHaveURL(/route\?from=airport&to=central/);
  await expect(page.getByRole('radio', { name: 'Rail' })).toBeChecked();
});

test('after a sync, only a stop that vanished is "No longer served"', async ({
  app,
  backend,
  page,
}) => {
  await app.install('/stations');
  await page.getByRole('radio', { name: 'Bus' }).click();
  await page.getByRole('searchbox').fill('quarry');
  await button(page, /^Quarry Gate/).click();
  await page.waitForURL(/\/station\//);
  await star(page, page.url(), '/station/central?mode=rail');
  await expect(button(page, /^Quarry Gate/)).toBeVisible();
  backend.publish(REVISED_SAMPLE);
  await button(page, /^Settings/).click();
  await page.getByRole('button', { name: 'Sync', exact: true }).click();
  await button(page, 'Back').click();

  await expect(rows(page).first()).toHaveText(/Quarry Gate.*No longer served/);
  await expect(rows(page).last()).not.toContainText('No longer served');
  await expectAccessible(page);
  await slide(rows(page).first(), -180, 0);
  await expect(rows(page)).toHaveCount(1);
  await button(page, /^Central/).click();
  await expect(page).toHaveURL(/station\/central/);
});
