// From a GTFS-Realtime file, through the backend, to the rider's screen.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { runFolder } from '../app/test/support/metro';
import { encode, said, type AlertSpec } from '../server/test/support/alerts';
import { expect, expectAccessible, test } from './support';

/** Has the backend read these from a GTFS-Realtime file. */
function serveAlerts(...alerts: AlertSpec[]) {
  test.use({
    async serverOptions({ serverOptions }, provide) {
      const source = join(runFolder(), 'alerts.pb');
      writeFileSync(source, encode(alerts));
      await provide({ ...serverOptions, alerts: [{ source }] });
    },
  });
}

test.describe('a station that closes on five nights', () => {
  const LINK = 'http://127.0.0.1/works';
  const at = (day: number, hour: string) =>
    Date.parse(`2026-10-${day}T${hour}:00:00-07:00`);
  serveAlerts({
    headerText: said('Station closed'),
    descriptionText: said('<p>Use <Market St></p>'),
    url: said(LINK),
    informedEntity: [{ stopId: 'central' }],
    activePeriod: [14, 15, 16, 17, 18].map((day) => ({
      start: at(day, '22'),
      end: at(day + 1, '04'),
    })),
  });

  test('is named, links to its page, and is closed on the second night offline', async ({
    app,
    page,
    context,
    network,
  }) => {
    await context.route(LINK, (route) => route.fulfill({ body: 'Works' }));
    await app.install('/settings/advisories');
    const card = page.getByTestId('advisory');
    await expect(card).toContainText('Station closedCentralUpcoming');
    await expect(card).toContainText('Use <Market St>');
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Refresh' }).click();
    await expect
      .poll(() => network.requests)
      .toContainEqual({ url: '/advisories', status: 304 });
    await expect(page.getByText(/could not be updated/)).toBeHidden();

    const opened = context.waitForEvent('page');
    await page.getByRole('button', { name: /^More information/ }).click();
    await expect(await opened).toHaveURL(LINK);

    await page.clock.setSystemTime(at(15, '23'));
    await app.goOffline();
    await expect(card).toContainText(
      'Station closedCentral15 Oct 2026, 22:00 to 16 Oct 2026, 04:00',
    );
  });
});

test.describe('an empty alert file', () => {
  serveAlerts();

  test('is as old as its last good reading', async ({ app, page }) => {
    await app.install();
    await page.clock.fastForward('05:00');
    await page.goto('/settings/advisories');
    await expect(page.getByText('No advisories')).toBeVisible();
    await expect(
      page.getByText('Last updated 14 Oct 2026, 12:00'),
    ).toBeVisible();
  });
});

test.describe('an edition in which two lines swap ids', () => {
  const edition = (four: string, seven: string) => ({
    feeds: [
      {
        trips: [
          { calls: 'A 08:00 > B 08:10', route_id: four },
          { calls: 'C 08:00 > D 08:10', route_id: seven },
        ],
        routes: {
          [four]: { route_short_name: '4' },
          [seven]: { route_short_name: '7' },
        },
      },
    ],
  });
  test.use({ metro: edition('a', 'b') });
  serveAlerts({
    headerText: null,
    effect: 1,
    informedEntity: [{ routeId: 'b' }],
  });

  test('leaves the banner on the right line without a sync', async ({
    app,
    page,
    backend,
  }) => {
    await app.install();
    backend.publish(edition('b', 'a'));
    await page.goto('/line/a');
    await expect(page.getByRole('heading', { name: 'Line 4' })).toBeVisible();
    await expect(page.getByText('No service on line 4')).toBeVisible();
    await page.goto('/line/b');
    await expect(page.getByRole('heading', { name: 'Line 7' })).toBeVisible();
    await expect(page.getByText(/on this line/)).toBeHidden();
  });
});
