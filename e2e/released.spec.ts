import { createHash } from 'node:crypto';
import type { Page } from '@playwright/test';
import Database from 'better-sqlite3';
import { RELEASES, storedBy } from '../app/test/released/releases';
import { expect, test, type App } from './support';

/** What expo-sqlite's web build keeps ahead of a database in a file of its pool. */
const POOL_HEADER_BYTES = 4096;

/** Puts what a release stored in place of the browser's own, and goes offline. */
async function restore(
  page: Page,
  app: App,
  stored: ReturnType<typeof storedBy>,
) {
  await app.install('/favorites');
  await expect(page.getByText('No favorites yet')).toBeVisible();
  await app.cached();
  // The app lets go of its files once another page of its origin is open.
  await page.route('/db/blank', (route) =>
    route.fulfill({
      contentType: 'text/html',
      body: '<link rel="icon" href="data:,">',
    }),
  );
  await page.goto('/db/blank');
  const data = {
    storage: stored.storage,
    files: [
      { name: stored.scheduleName, bytes: stored.schedule },
      ...stored.maps,
    ].map(({ name, bytes }) => ({ name, bytes: [...bytes] })),
    userDatabase: [...stored.userDatabase],
    skip: POOL_HEADER_BYTES,
  };
  const replace = () =>
    page.evaluate(async ({ storage, files, userDatabase, skip }) => {
      async function write(file: FileSystemFileHandle, parts: BlobPart[]) {
        const writer = await file.createWritable();
        await writer.write(new Blob(parts));
        await writer.close();
      }
      const root = await navigator.storage.getDirectory();
      await root.removeEntry('downloads', { recursive: true });
      const downloads = await root.getDirectoryHandle('downloads', {
        create: true,
      });
      for (const { name, bytes } of files) {
        const file = await downloads.getFileHandle(name, { create: true });
        await write(file, [new Uint8Array(bytes)]);
      }

      const pool = await root.getDirectoryHandle('expo-sqlite');
      for await (const name of pool.keys()) {
        const slot = await pool.getFileHandle(name);
        const head = await (await slot.getFile()).slice(0, skip).arrayBuffer();
        if (!new TextDecoder().decode(head).includes('user.sqlite\0')) continue;
        await write(slot, [head, new Uint8Array(userDatabase)]);
      }
      localStorage.clear();
      Object.assign(localStorage, storage);
    }, data);
  await expect(replace).toPass();
  await app.setOnline(false);
}

for (const release of RELEASES) {
  test(`what release ${release} stored opens whole, offline`, async ({
    page,
    app,
  }) => {
    await restore(page, app, storedBy(release));
    await page.goto('/favorites');
    await expect(page.getByTestId('favorite')).toHaveText([
      /^Central/,
      /Central.*Airport|Red Line/,
      /Central.*Airport|Red Line/,
    ]);
    await expect(page.getByTestId('alarm-banner')).toContainText('Airport');
    await page.goto('/lines');
    await expect(page.getByRole('radio', { name: 'Bus' })).toBeChecked();
    await page.goto('/schedule/central?mode=rail');
    await expect(page.getByTestId('day-ends')).toHaveText(/^First\s05:16/);
  });
}

/** What 0.1.1 stored, after a script has changed its schedule. */
function storedAfter(script: string) {
  const stored = storedBy('0.1.1');
  const schedule = new Database(stored.schedule).exec(script).serialize();
  const sha256 = createHash('sha256').update(schedule).digest('hex');
  const record = JSON.parse(stored.storage['installed-schedule']!);
  stored.storage['installed-schedule'] = JSON.stringify({
    ...record,
    sha256,
    sizeBytes: schedule.length,
  });
  return {
    ...stored,
    schedule,
    scheduleName: `schedule.${sha256.slice(0, 16)}.sqlite`,
  };
}

test('a schedule from before a table and a column were added opens offline', async ({
  page,
  app,
}) => {
  const older = storedAfter('DROP TABLE stroke; ALTER TABLE call DROP dwells');
  await restore(page, app, older);
  await page.goto('/schedule/central?mode=rail&date=2026-10-14&time=05:00');
  await page
    .getByTestId('departure')
    .filter({ hasText: '05:16' })
    .first()
    .click();
  await expect(
    page.getByTestId('trip-stop').filter({ hasText: 'Your stop' }),
  ).toContainText('05:16');
});

test('a schedule that cannot be read offers its details', async ({
  page,
  app,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await restore(page, app, storedAfter('UPDATE pattern SET line = 999'));
  await page.goto('/schedule/central?mode=rail');
  await page.getByRole('button', { name: 'Copy details' }).click();
  await expect(page.getByText('Details copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^App \d+\.\d+\.\d+ on web, schedule 2026-09-01-dbfc0c65\nTypeError: /,
  );
});
