import type { Page } from '@playwright/test';
import { expect, expectAccessible, realMetro, test } from './support';

const nearest = (page: Page) =>
  page.getByRole('button', { name: 'Nearest', exact: true });
const rows = (page: Page) => page.getByTestId('nearest-row');

test('7. location denied: the message shows, and no list', async ({
  app,
  page,
  context,
}) => {
  await app.openOffline('/stations');
  await nearest(page).click();
  await context.grantPermissions([]);
  const message = page.getByText('Allow location to find nearby stations');
  await expect(message).toBeVisible();
  await expect(nearest(page)).toBeDisabled();
  await expect(rows(page)).toHaveCount(0);
  await expect(page.getByTestId('station-row')).toHaveCount(0);
  await expectAccessible(page);

  await context.setGeolocation({ latitude: 40.792, longitude: -124.1 });
  await context.grantPermissions(['geolocation']);
  await expect(message).toBeHidden();
  await expect(rows(page)).toHaveCount(5);
});

test.describe('in Montpellier', () => {
  test.use({
    metro: realMetro('montpellier'),
    now: '2026-01-24T14:00:00+01:00',
    timezoneId: 'Europe/Paris',
    permissions: ['geolocation'],
    geolocation: { latitude: 43.6085, longitude: 3.8795, accuracy: 12 },
  });

  test('8. location allowed: five stations, nearest first', async ({
    app,
    page,
  }) => {
    await app.openOffline('/stations');
    await nearest(page).click();
    await expect(rows(page)).toHaveText([
      /^1Comédie24 m1 min walk/,
      /^2Gare Saint-Roch\d/,
      /^3Observatoire\d/,
      /^4Du Guesclin\d/,
      /^5Gare Saint-Roch - République\d*362 m5 min walk/,
    ]);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await expectAccessible(page);
    }
    await page.getByRole('button', { name: 'All stations' }).click();
    await expect(page.getByTestId('station-row').first()).toBeVisible();
  });
});

test.describe('on a walk', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: 40.7937, longitude: -124.1013 },
  });

  test('Walk and Drive open directions to the station', async ({
    app,
    page,
    context,
  }) => {
    await app.install('/stations');
    await nearest(page).click();
    // Answered here, so that nothing leaves the machine.
    await context.route(/^https:/, (route) => route.fulfill({ body: '' }));
    for (const [name, travel] of [
      ['Walk to Central', 'walking'],
      ['Drive to Central', 'driving'],
    ]) {
      const opened = context.waitForEvent('page');
      await page.getByRole('button', { name, exact: true }).click();
      await expect(await opened).toHaveURL(
        new RegExp(
          `^https://www.google.com/maps/dir/\\?api=1&destination=40\\.7\\d+%2C-124\\.\\d+&travelmode=${travel}$`,
        ),
      );
    }
  });

  test('the list follows, and no request carries the position', async ({
    app,
    page,
    context,
  }) => {
    const sent: string[] = [];
    context.on('request', (request) =>
      sent.push(`${request.url()} ${request.postData() ?? ''}`),
    );
    await app.install('/stations');
    await nearest(page).click();
    const first = rows(page).first();
    const metres = async () =>
      Number(/(\d+) m\n/.exec(await first.innerText())![1]);
    for (const latitude of [40.7927, 40.7917, 40.7907]) {
      const before = await metres();
      await context.setGeolocation({ latitude, longitude: -124.1013 });
      await expect.poll(metres).toBeLessThan(before);
    }
    await first.getByRole('button').first().click();
    await expect(page.getByText('Walking directions')).toBeVisible();
    await expect.poll(() => sent.join()).toContain('/places');
    expect(sent.filter((each) => /40\.79\d7|124\.101/.test(each))).toEqual([]);
  });
});
