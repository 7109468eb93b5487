import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from './support';

const SCRIPTS = '_expo/static/js/web';
const SECOND = /\/screens-\w+\.js$/;
const MOST_FIRST_BYTES = 2_500_000;

// Requests that a service worker answers cannot be held up.
test.use({ serviceWorkers: 'block' });

test('first run and Lines need at most 2.5 MB of script, and the rest follows unasked', async ({
  app,
  page,
}) => {
  const loaded = new Set<string>();
  page.on('requestfinished', (request) => loaded.add(request.url()));
  const second = page.waitForRequest(SECOND);
  await page.route(SECOND, () => {});
  await app.install('/', { streets: false });
  await expect(page.getByTestId('line-row').first()).toBeVisible();
  await second;

  const folder = join(process.env.WEB_DIR!, SCRIPTS);
  const sizes = readdirSync(folder)
    .filter((name) => [...loaded].some((url) => url.endsWith(name)))
    .map((name) => statSync(join(folder, name)).size);
  // The app's own, and SQLite's worker.
  expect(sizes.length).toBeGreaterThanOrEqual(2);
  expect(sizes.reduce((a, b) => a + b)).toBeLessThan(MOST_FIRST_BYTES);
});

test('a screen whose script cannot be had says so, and Retry opens it', async ({
  app,
  page,
}) => {
  await page.route(SECOND, (route) => route.fulfill({ body: '' }));
  await app.install('/', { streets: false });
  await page.getByRole('tab', { name: 'Stations' }).click();
  await expect(page.getByText('This screen could not be loaded')).toBeVisible();
  await page.unroute(SECOND);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByTestId('station-row').first()).toBeVisible();
});
