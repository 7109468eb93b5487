import {
  expect,
  expectAccessible,
  realMetro,
  sharedPath,
  test,
} from './support';

const ELEVATOR = 'Elevator out of service at Foundry';

test('check 11: offline, the cached advisories show with "Last updated"', async ({
  app,
  page,
}) => {
  await app.install('/settings');
  await expect(page.getByText(/^This metro is fictional/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Advisories' }).click();
  await expect(page.getByTestId('advisory')).toHaveCount(3);

  await page.clock.fastForward('02:00:00');
  await app.goOffline();
  await expect(page.getByText('Advisories could not be updated')).toBeVisible();
  await expect(page.getByText('Last updated 14 Oct 2026, 12:00')).toBeVisible();
  await expect(page.getByTestId('advisory')).toHaveCount(3);
  await expect(
    page.getByTestId('advisory').filter({ hasText: ELEVATOR }),
  ).toContainText('11 Oct 2026, 07:00 to 24 Oct 2026, 07:00');
  await expectAccessible(page);
});

test('a line has a banner only while an advisory is in force on it', async ({
  app,
  page,
}) => {
  const view = page.getByRole('button', { name: /^Advisory, / });
  await app.install('/line/red');
  await view.click();
  await expect(page.getByRole('heading', { name: ELEVATOR })).toBeVisible();
  for (const unaffected of ['blue', 'f']) {
    await page.goto(`/line/${unaffected}`);
    await expect(
      page.getByRole('button', { name: 'Add to Favorites' }),
    ).toBeVisible();
    await expect(view).toBeHidden();
  }
});

test('nearby places need a connection, and Retry brings them', async ({
  app,
  page,
}) => {
  await app.openOffline('/station/central?mode=rail');
  await expect(page.getByText('Nearby places need a connection')).toBeVisible();
  await app.setOnline(true);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByTestId('place').first()).toHaveText(/\d+ m$/);
});

test.describe('Montpellier', () => {
  test.use({
    metro: realMetro('montpellier'),
    now: '2025-03-12T12:00:00+01:00',
    timezoneId: 'Europe/Paris',
    serverOptions: {
      alerts: [{ source: sharedPath('alerts/montpellier-tam-2025-03-12.pb') }],
      places: {
        source: sharedPath('places/montpellier-restaurants-bars.geojson'),
        credit: '© OpenStreetMap contributors',
      },
    },
  });

  test('real alerts and places show', async ({ app, backend, page }) => {
    const listed: { title: string }[] = await (
      await fetch(`${backend.url}/advisories`)
    ).json();
    await app.install('/settings/advisories');
    await expect(page.getByTestId('advisory').first()).toContainText(
      listed[0]!.title,
    );

    await page.goto('/stations');
    await page.getByRole('searchbox').fill('comedie');
    await page
      .getByRole('button', { name: /^Comédie/ })
      .first()
      .click();
    await expect(page.getByTestId('place')).toHaveCount(20);
    await expect(page.getByText(/^Rated/)).toHaveCount(0);
    await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();
  });
});
