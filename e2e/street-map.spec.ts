import { expect, expectAccessible, test } from './support';

const FILE = '/streets/latest.sqlite.gz';

test('a cut street map goes on once the connection returns, and opens offline', async ({
  page,
  app,
  network,
}) => {
  const button = (name: string) => page.getByRole('button', { name });
  network.cutOnce(FILE, 30_000);
  await page.goto('/settings');
  await expect(
    page.getByRole('checkbox', { name: /^Street map/ }),
  ).toBeChecked();
  await expectAccessible(page);
  await button('Download schedule database').click();
  await expect(page.getByRole('alert')).toContainText('interrupted');
  await expectAccessible(page);

  await app.goOffline();
  await expect(page.getByRole('alert')).toContainText('No connection');
  await app.setOnline(true);
  await expect(button('Delete: Street map')).toBeVisible();
  expect(network.requests).toContainEqual({
    url: FILE,
    range: 'bytes=30000-',
    status: 206,
  });

  await app.goOffline();
  await button('Delete: Street map').dblclick({ delay: 100 });
  await expect(button('Download: Street map')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
