import { startServer } from '../server/src/http/start-server';
import { publishedFolder } from '../app/test/support/metro';
import { expect, expectAccessible, SAMPLE, test } from './support';

const NAME = 'Tram & <Bus>';

test.use({ serverOptions: { name: 'Metro', color: '#FFD500' } });

test('a changed brand reaches a returning browser, and stays offline', async ({
  page,
  app,
  backend,
}) => {
  const button = page.getByRole('button', { name: /Download|Retry/ });
  await page.goto('/');
  await expect(button).toHaveCSS('background-color', 'rgb(255, 213, 0)');
  await expectAccessible(page);
  await app.cached();

  await backend.close();
  const rebranded = await startServer({
    dataDir: publishedFolder(SAMPLE),
    webDir: process.env.WEB_DIR,
    port: Number(new URL(backend.url).port),
    name: NAME,
    color: '#002060',
  });
  await page.evaluate(async () => {
    const { serviceWorker } = navigator;
    const changed = new Promise((done) => {
      serviceWorker.oncontrollerchange = done;
    });
    await (await serviceWorker.ready).update();
    await changed;
  });
  await rebranded.close();

  await app.goOffline('/lines');
  await expect(page).toHaveTitle(NAME);
  await expect(page.getByRole('heading', { name: NAME })).toBeVisible();
  await expect(button).toHaveCSS('background-color', 'rgb(0, 32, 96)');
  await expectAccessible(page);
  const [icon, manifest] = await page.evaluate(() =>
    Promise.all(
      ['icon', 'manifest'].map(async (rel) => {
        const link = document.querySelector<HTMLLinkElement>(`[rel=${rel}]`);
        return (await fetch(link!.href)).text();
      }),
    ),
  );
  expect(icon).toContain('#002060');
  expect(JSON.parse(manifest!).name).toBe(NAME);
});

test('/health gets past the service worker', async ({ browser, backend }) => {
  // A page of its own, since a browser logs that JSON has no favicon.
  const page = await browser.newPage();
  await page.goto(backend.url);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  for (const path of ['/health', '/health/', '/health?full']) {
    const reply = await page.goto(backend.url + path);
    expect(await reply!.json()).toHaveProperty('ok');
  }
  await page.close();
});
