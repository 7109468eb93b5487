import { expect, expectAccessible, realMetro, test } from './support';

const AUTUMN = realMetro('saskatoon-2026');
const WINTER = realMetro('saskatoon-2027');
const now = '2026-12-05T12:00:00-06:00';

// Line 18 is route 14815 in the autumn, and 14945 in the winter.
const [LINE, STATION] = ['/line/14815', '/station/5748'];
const NOTE = 'New timetable from 3 January';

test.use({ metro: AUTUMN, now, timezoneId: 'America/Regina' });

test('one sync in December gives Saskatoon’s old times, and then its new', async ({
  app,
  backend,
  page,
}) => {
  const button = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true });
  await app.install();
  for (const path of [STATION, LINE]) {
    await page.goto(path);
    await button('Add to Favorites').click();
    await expect(button('Add to Favorites')).toBeHidden();
  }

  backend.publish({ builds: [AUTUMN, WINTER], now });
  await page.clock.fastForward('01:00:01');
  await page.reload();
  await expect(page.getByText('A newer schedule is available')).toBeVisible();
  await expectAccessible(page);
  await button('Sync').click();
  await expect(page.getByText('Schedule updated')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Line 18' })).toBeVisible();

  for (const [date, time, notes] of [
    ['2026-12-30', '12:10', 0],
    ['2027-01-04', '12:12', 1],
  ] as const) {
    await page.clock.setSystemTime(`${date}T12:00:00-06:00`);
    await app.goOffline('/favorites');
    await button(/^Boychuk \/ Arnason/).click();
    await expect(
      page.getByRole('group', { name: /^Line 18 to University/ }).first(),
    ).toHaveAccessibleName(new RegExp(`^[^,]+, (about )?${time}`));
    await expect(page.getByText(NOTE)).toHaveCount(notes);
    await expect(page.getByTestId('sync-line')).toHaveCount(0);
    await button('Back').click();
    await button(/^18 /).click();
    await expect(page.getByText(/^First trip/)).toBeVisible();
    await expect(page.getByText(NOTE)).toHaveCount(notes);
  }
});

test('an open line follows the app’s own sync to a file without its id', async ({
  app,
  backend,
  page,
}) => {
  await app.install();
  await page.clock.setSystemTime('2027-01-04T12:00:00-06:00');
  await app.goOffline(LINE);
  await expect(page.getByText(/^No schedule for Monday/)).toBeVisible();
  await expect(page.getByText('Schedule may be outdated')).toBeVisible();
  await expectAccessible(page);

  backend.publish(WINTER);
  await app.setOnline(true);
  await app.resume();
  await expect(page.getByText(/^First trip/)).toBeVisible();
  await expect(page).toHaveURL('/line/14945');
  await app.goOffline();
  await expect(page.getByRole('heading', { name: 'Line 18' })).toBeVisible();
});
