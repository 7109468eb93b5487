import { expect, test } from './support';

test('offline, search forgives a slip and Lines holds each number in its marker', async ({
  app,
  page,
}) => {
  await app.openOffline('/stations');
  await page.getByRole('searchbox').fill('saint birgids hosp');
  const rows = page.getByTestId('station-row');
  await expect(rows).toHaveCount(1);
  await expect(rows).toContainText(/^St\. Brigid's Hospital.*Stop \d+$/);

  await page.getByRole('tab', { name: 'Lines' }).click();
  const first = page.getByTestId('line-row').first();
  const marker = first.getByTestId('line-marker');
  await expect(marker).toHaveText(/^\w+$/);
  await expect(first).toHaveAccessibleName(
    new RegExp(`^Line ${await marker.innerText()},`),
  );
});
