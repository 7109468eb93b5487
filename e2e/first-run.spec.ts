import type { Page } from '@playwright/test';
import { expect, expectAccessible, metaOf, SAMPLE, test } from './support';

const download = (page: Page) =>
  page.getByRole('button', { name: 'Download schedule database' });
const redLine = (page: Page) => page.getByRole('button', { name: /Red Line/ });

test('check 1: a fresh install offline asks to connect, and has no tabs', async ({
  page,
  app,
}) => {
  // A browser gets the app itself, as a phone does from a store.
  await page.goto('/');
  for (const path of ['/', '/stations']) {
    await app.goOffline(path);
    await expect(
      page.getByText('Connect once to download schedules'),
    ).toBeVisible();
    await expect(page.getByRole('button')).toHaveText(['Retry']);
    await expect(page.getByRole('tab')).toHaveCount(0);
  }
  await expectAccessible(page);

  await app.setOnline(true);
  await page.getByRole('button', { name: 'Retry' }).click();
  await download(page).click();
  await expect(page.getByRole('tab')).toHaveCount(5);
});

test('names the metro and its size, and Download leads to Lines', async ({
  page,
}) => {
  await page.goto('/');
  const kilobytes = Math.ceil(metaOf(SAMPLE).gzip!.sizeBytes / 1000);
  await expect(page.getByText(`Download size: ${kilobytes} KB`)).toBeVisible();
  await expect(page.getByText('Alder Bay Transit')).toBeVisible();
  await expect(page.getByText('Fictional sample metro')).toBeVisible();
  await expect(page).toHaveTitle('Offline Transit');
  await expectAccessible(page);

  await download(page).click();
  await expect(page).toHaveURL('/lines');
  await expect(redLine(page)).toBeVisible();
  await expect(page.getByRole('tab', { includeHidden: true })).toHaveCount(5);
  await redLine(page).click();
  await expect(page).toHaveURL('/line/red');
  await page.goBack();
  await expect(page).toHaveURL('/lines');
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});

test('a cut download goes on after a reload', async ({ page, network }) => {
  network.cutOnce('/db/latest.sqlite.gz', 20_000);
  await page.goto('/');
  await download(page).click();
  await expect(
    page.getByRole('progressbar', { name: /Downloading/ }),
  ).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('interrupted');

  await page.reload();
  await download(page).click();
  await expect(redLine(page)).toBeVisible();
  expect(network.requests).toContainEqual({
    url: '/db/latest.sqlite.gz',
    range: 'bytes=20000-',
    status: 206,
  });
});

test('a link opens after the download, and Back leads to Lines', async ({
  page,
  app,
}) => {
  await app.install('/station/central?mode=rail');
  await expect(page.getByRole('heading', { name: /Central/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page).toHaveURL('/lines');
  await expect(redLine(page)).toBeVisible();
});

test('any address opens offline, even an unknown one', async ({
  page,
  app,
}) => {
  await app.openOffline('/line/red');
  await expect(page.getByRole('heading', { name: 'Line R' })).toBeVisible();

  await page.goto('/no/such/page');
  await page.getByRole('button', { name: 'Go to Lines' }).click();
  await expect(redLine(page)).toBeVisible();
});

test('a damaged schedule leads back to First run', async ({ page, app }) => {
  await app.install();
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('downloads');
    for await (const name of folder.keys()) {
      const file = await folder.getFileHandle(name);
      const writer = await file.createWritable({ keepExistingData: true });
      await writer.write({ type: 'write', position: 20_000, data: 'damage' });
      await writer.close();
    }
  });
  await page.reload();
  await expect(page.getByText('can no longer be read')).toBeVisible();
  await download(page).click();
  await expect(redLine(page)).toBeVisible();
});

test('a second tab is told why it waits, and opens when the first closes', async ({
  page,
  context,
  app,
}) => {
  await app.install();
  const second = await context.newPage();
  await second.goto('/lines');
  await expect(
    second.getByText('The app is open in another tab'),
  ).toBeVisible();
  await page.close();
  await expect(redLine(second)).toBeVisible();
});

test('a browser without storage is told so', async ({ page }) => {
  await page.addInitScript(() =>
    Reflect.deleteProperty(globalThis, 'FileSystemFileHandle'),
  );
  await page.goto('/');
  await expect(page.getByText(/Open the https address/)).toBeVisible();
});

test('SQLite that never starts ends in a message', async ({ page }) => {
  await page.addInitScript(() => {
    Worker.prototype.postMessage = () => void (document.title = 'Opening');
  });
  await page.goto('/');
  const fetched = page.waitForResponse(/latest\.sqlite/);
  await download(page).click();
  await (await fetched).finished();
  await expect(page).toHaveTitle('Opening');
  // The schedule's minute starts only once it is unpacked and checked.
  await expect(async () => {
    await page.clock.fastForward('01:00');
    expect(await page.getByRole('alert').allInnerTexts()).toEqual([
      expect.stringContaining('could not be opened'),
    ]);
  }).toPass();
});
