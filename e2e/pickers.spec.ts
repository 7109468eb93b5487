import { expect, expectAccessible, test } from './support';

test.use({
  permissions: ['geolocation'],
  geolocation: { latitude: 40.792, longitude: -124.1 },
});

test('a rider goes from where they stand to a station, and finds the pick again', async ({
  page,
  app,
}) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  await app.openOffline('/route');
  await button(/^From,/).click();
  await button('Nearest to me').click();
  const nearest = button(/^Central, \d+ m/);
  await expect(nearest).toBeVisible();
  await expectAccessible(page);
  await nearest.click();

  await page.getByRole('tab', { name: 'Stations' }).click();
  await page.getByRole('searchbox').fill('airport');
  await button(/^Airport,/).click();
  await button('Route to here').click();
  await expect(page).toHaveURL('/route?from=central&to=airport');
  await expect(page.getByTestId('journey-row').first()).toBeVisible();
  const field = await button(/^From, Central, Line/).boundingBox();
  expect(field!.height).toBe(44);

  await page.goto('/route');
  await button(/^To,/).click();
  await expect(page.getByTestId('recent-stations')).toContainText('Central');
});
