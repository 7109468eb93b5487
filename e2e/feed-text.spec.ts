import { expect, test } from './support';
import { realMetro } from './support/real-feeds';

test.describe('Okayama', () => {
  test.use({
    metro: realMetro('okayama-tram'),
    now: '2025-07-23T09:00:00+09:00',
    timezoneId: 'Asia/Tokyo',
  });
  const EKIMAE = `/schedule/${encodeURIComponent('岡山駅前#0')}`;

  for (const [locale, station, destination] of [
    ['en-GB', 'Okayama Ekimae', /Seikibashi/],
    ['ja-JP', '岡山駅前', /清輝橋/],
  ] as const) {
    test.describe(locale, () => {
      test.use({ locale });
      test(`a phone reads ${station}`, async ({ page, app }) => {
        await app.install(EKIMAE);
        await expect(
          page.getByRole('heading', { name: station }),
        ).toBeVisible();
        await expect(
          page.getByTestId('group').filter({ hasText: destination }),
        ).toBeVisible();
      });
    });
  }
});

test("a journey's leg gives its train's number and access", async ({
  page,
  app,
}) => {
  await app.install(
    '/route?from=northwood&to=stadium&date=2026-10-14&time=05:00',
  );
  await page.getByTestId('journey-row').first().click();
  await expect(page.getByTestId('leg')).toContainText(
    'Train 301 · Wheelchair access',
  );
});
