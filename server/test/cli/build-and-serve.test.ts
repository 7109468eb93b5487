import { once } from 'node:events';
import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { getJson, publisher } from '../http/loopback';
import { BUS_ONLY } from '../publish/published';
import { writeFolder, zipFeed } from '../support/feed';
import { scratchFolder } from '../support/scratch';
import { runCli, startCli } from './run-cli';

const configFile = (settings) =>
  join(writeFolder({ 'metro.json': JSON.stringify(settings) }), 'metro.json');

async function serve(args: string[], env = {}) {
  const child = await startCli(['serve', '--port=0', ...args], env);
  const [line] = await once(createInterface(child.stdout), 'line');
  return { child, url: /http:\S+/.exec(line)![0] };
}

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
