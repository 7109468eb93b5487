import {
  expect,
  expectAccessible,
  metaOf,
  REVISED_SAMPLE,
  SAMPLE,
  test,
} from './support';

const FILE = '/db/latest.sqlite.gz';

test('check 10: a cut sync keeps the old version, and a later one resumes', async ({
  page,
  app,
  backend,
  network,
}) => {
  const [old, revised] = [metaOf(SAMPLE), metaOf(REVISED_SAMPLE)];
  const half = Math.floor(revised.gzip!.sizeBytes / 2);
  const sync = page.getByRole('button', { name: 'Sync', exact: true });
  await app.install('/settings');
  let pageLoads = 0;
  page.on('load', () => pageLoads++);

  backend.publish(REVISED_SAMPLE);
  await page.getByRole('button', { name: 'Check for update' }).click();
  await expect(page.getByText('A newer schedule is available')).toBeVisible();

  network.cutOnce(FILE, half);
  await sync.click();
  await expect(page.getByRole('alert')).toContainText('interrupted');
  await expect(page.getByText(`Version ${old.version}`)).toBeVisible();
  await expectAccessible(page);

  await sync.click();
  await expect(page.getByText(`Version ${revised.version}`)).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(network.requests.filter(({ url }) => url === FILE).at(-1)).toEqual({
    url: FILE,
    range: `bytes=${half}-`,
    status: 206,
  });
  expect(pageLoads).toBe(0);

  await app.goOffline();
  await expect(page.getByText(`Version ${revised.version}`)).toBeVisible();
});

test('the gear marks a newer schedule, and screens follow the sync', async ({
  page,
  app,
  backend,
}) => {
  const marked = page.getByRole('button', { name: /a newer schedule/ });
  const closingStop = page.getByRole('button', { name: /^Quarry Gate/ });
  await app.install();
  backend.publish(REVISED_SAMPLE);
  await page.clock.fastForward('01:00:01');
  await page.goto('/stations');
  await expect(marked).toBeVisible();
  await page.getByText('Bus', { exact: true }).click();
  await page.getByPlaceholder(/Search/).fill('quarry');
  await expect(closingStop).toBeVisible();

  await page.getByRole('button', { name: 'Sync', exact: true }).click();
  await expect(page.getByText('Schedule updated')).toBeVisible();
  await expect(page.getByPlaceholder(/Search/)).toHaveValue('quarry');
  await expect(closingStop).toHaveCount(0);
  await page.getByPlaceholder(/Search/).clear();
  await expect(
    page.getByRole('button', { name: 'Settings', exact: true }),
  ).toBeVisible();
});

test.describe('where a sync gives every id another meaning', () => {
  const feed = ([A = '', B = '', R = '', Q = '']: string, minutes: string) => ({
    stops: { [A]: { stop_name: 'Alder' }, [B]: { stop_name: 'Birch' } },
    routes: { [R]: { route_short_name: 4 }, [Q]: { route_short_name: 7 } },
    trips: [
      { route_id: R, calls: `${A} 13:${minutes} > ${B} 14:00` },
      { route_id: Q, calls: `${A} 15:${minutes} > ${B} 16:00` },
    ],
  });
  test.use({ metro: { feeds: [feed('ABRQ', '00')] } });

  test('the browser’s Back still finds each screen beneath', async ({
    page,
    app,
    backend,
  }) => {
    const button = (name: string | RegExp) =>
      page.getByRole('button', { name });
    await app.install('/line/R');
    await button(/^Alder/).click();
    await button(/^Line 4 to Birch, 13:00/).click();
    backend.publish({ feeds: [feed('BAQR', '05')] });
    await page.clock.fastForward('01:00:01');
    await app.resume();
    await button('Sync').click();
    await expect(button('Alder, 13:05, Your stop')).toBeVisible();

    await page.goBack();
    await expect(page).toHaveURL('/schedule/B?mode=bus&line=Q&direction=0');
    await expect(button(/^Line 4 to Birch, 13:05/)).toBeVisible();
    await page.goBack();
    await expect(page.getByRole('heading', { name: 'Line 4' })).toBeVisible();
    await expect(page.getByTestId('own-ends')).toContainText('First 13:05');
    await expect(page).toHaveURL('/line/Q');
  });
});
