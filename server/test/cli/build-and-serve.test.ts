import { once } from 'node:events';
import { readFileSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { getJson, publisher } from '../http/loopback';
import { BUS_ONLY, TRAM_AND_BUS, contentsOf } from '../publish/published';
import { zipFeed } from '../support/feed';
import { scratchFolder } from '../support/scratch';
import { configFile, runCli, serve } from './run-cli';

test('build takes the rest from its config, and prints only JSON', async () => {
  const config = configFile({
    name: 'Our Metro',
    feeds: [zipFeed(BUS_ONLY)],
    modes: { R: 'rail' },
    out: 'public',
  });
  const { code, stdout } = await runCli('build', '--config', config, '--json');
  expect(code).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({
    status: 'published',
    meta: { name: 'Our Metro' },
  });
  expect(readdirSync(join(config, '../public/maps'))).toEqual([
    'meta',
    'rail.png',
  ]);
});

test.each([
  ['build --gtfs a.zip', 'Give --out'],
  ['build --out DIR', 'Give --gtfs'],
  ['build --gtfs /no/such.zip --out DIR', '/no/such.zip'],
  ['serve --gtfs /no/such.zip --port 0', '/no/such.zip'],
  ['serve --data DIR --port 0', 'holds no schedule'],
  ['nearest --data DIR --lat 0 --lon 0 --mode bus', 'holds no schedule'],
])('%s fails with its cause', async (line, cause) => {
  const args = line
    .split(' ')
    .map((arg) => (arg === 'DIR' ? scratchFolder() : arg));
  const { code, stdout, stderr } = await runCli(...args);
  expect([code, stdout]).toEqual([1, '']);
  expect(stderr).toContain(cause);
  expect(stderr).not.toMatch(/^\s+at /m);
});

test('serve runs the sample metro by default, and leaves nothing behind', async () => {
  const TMPDIR = scratchFolder();
  const { child, url } = await serve([], { TMPDIR });
  expect((await getJson(`${url}/db/meta`)).sample).toBe(true);
  child.kill('SIGINT');
  await once(child, 'exit');
  expect(readdirSync(TMPDIR)).toEqual([]);
});

describe('serve with a feed at a URL', () => {
  const ALWAYS = {
    services: { S: { start_date: 20200101, end_date: 20991231 } },
  };
  const WHOLE = { ...TRAM_AND_BUS, ...ALWAYS };
  const BROKEN = { trips: ['A 08:00 > B 08:10', 'B 08:15'], ...ALWAYS };

  /** Serves once, and stops. The host then hangs until it is given a feed. */
  async function servedBefore() {
    let give;
    let feed = Promise.resolve(WHOLE);
    const host = await publisher(async (_, response) =>
      response.end(readFileSync(zipFeed(await feed))),
    );
    const args = ['--gtfs', `${host}/bus.zip`];
    const first = await serve(args);
    first.child.kill();
    feed = new Promise((resolve) => (give = resolve));
    return { ...first, args, give };
  }

  test('remembers what it published, and listens while the host hangs', async () => {
    const { args, meta, data } = await servedBefore();
    const again = await serve(args);
    expect(await getJson(`${again.url}/db/meta`)).toEqual(meta);
    expect(await again.logged('Publishing into')).toContain(data);
    expect((await servedBefore()).data).not.toBe(data);
  });

  test('holds a broken update until a forced build beside it', async () => {
    const { args, meta, data, give } = await servedBefore();
    const { url, logged } = await serve(args);
    give(BROKEN);
    expect(await logged('is held')).toContain('drops 1 of its 2 trips');
    expect(await getJson(`${url}/db/meta`)).toEqual(meta);

    const { stdout } = await runCli(
      'build',
      ...args,
      '--out',
      data,
      '--force',
      '--json',
    );
    expect(JSON.parse(stdout)).toMatchObject({
      status: 'published',
      meta: await getJson(`${url}/db/meta`),
    });
  });
});

test('build refuses the sample over a real metro', async () => {
  const out = scratchFolder();
  await runCli('build', '--gtfs', zipFeed(BUS_ONLY), '--out', out);
  const before = contentsOf(out);
  const { code, stderr } = await runCli('build', '--sample', '--out', out);
  const recorded = { '.editions/last-build.json': expect.any(String) };
  expect([code, contentsOf(out)]).toEqual([1, { ...before, ...recorded }]);
  expect(stderr).toContain('holds a real metro');
});

test('serve starts on its last build when a feed is out of reach', async () => {
  const feed = zipFeed(BUS_ONLY);
  const config = configFile({ feeds: [feed], out: 'public' });
  const first = await serve(['--config', config]);
  rmSync(feed);
  const second = await serve(['--config', config]);
  expect(await getJson(`${second.url}/db/meta`)).toEqual(
    await getJson(`${first.url}/db/meta`),
  );
});

test('serve says when its port is taken', async () => {
  const { port } = new URL(await publisher(() => {}));
  const { code, stderr } = await runCli('serve', '--port', port);
  expect(code).toBe(1);
  expect(stderr).toContain(`Port ${port} is in use`);
});
