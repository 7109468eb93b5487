import { once } from 'node:events';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { getJson, publisher } from '../http/loopback';
import { TRAM_AND_BUS, contentsOf } from '../publish/published';
import { encode } from '../support/alerts';
import { zipFeed } from '../support/feed';
import { configFile, runCli, runCliWith, serve } from './run-cli';

const ALWAYS = {
  services: { S: { start_date: 20200101, end_date: 20991231 } },
};
const WHOLE = { ...TRAM_AND_BUS, ...ALWAYS };
const BROKEN = { trips: ['A 08:00 > B 08:10', 'B 08:15'], ...ALWAYS };

const problemsAt = async (url: string) =>
  (await getJson(`${url}/health`)).problems.map(({ message }) => message);

describe('sources that take keys', () => {
  const KEYS = { FEED_KEY: 'secret-1\n', ALERT_KEY: 'secret-2' };

  async function keyed(settings = {}) {
    const zip = readFileSync(zipFeed(WHOLE));
    const asked: string[] = [];
    const host = await publisher(({ url, headers }, response) => {
      const status = headers['if-none-match'] ? 304 : 200;
      asked.push(`${url} ${headers['x-api-key']} ${status}`);
      response.writeHead(status, { etag: '"1"' });
      response.end(url === '/bus.zip' ? zip : encode([{}]));
    });
    const source = (path: string, name: string) => ({
      source: host + path,
      headers: { 'x-api-key': `\${${name}}` },
    });
    const config = configFile({
      feeds: source('/bus.zip', 'FEED_KEY'),
      alerts: source('/alerts', 'ALERT_KEY'),
      ...settings,
    });
    return { args: ['--config', config], out: join(config, '../out'), asked };
  }

  test('keep their folder when a key changes, and leave no key in it', async () => {
    const { args, asked } = await keyed();
    const first = await serve(args, KEYS);
    expect(await getJson(`${first.url}/advisories`)).toHaveLength(1);
    first.child.kill('SIGTERM');
    expect(await once(first.child, 'exit')).toEqual([0, null]);

    const again = await serve(args, { ...KEYS, FEED_KEY: 'secret-3' });
    await again.logged('Unchanged');
    expect(again.data).toBe(first.data);
    expect(asked.filter((line) => !line.includes('secret-2'))).toEqual([
      '/bus.zip secret-1 200',
      '/bus.zip secret-3 304',
    ]);
    for (const path of Object.keys(contentsOf(again.data))) {
      expect(path + readFileSync(join(again.data, path))).not.toContain(
        'secret',
      );
    }
  });

  test('ask at the start for the keys that the command needs', async () => {
    const { args, out, asked } = await keyed({ out: 'out' });
    const { FEED_KEY, ALERT_KEY } = KEYS;
    for (const [env, command, name] of [
      [{ ALERT_KEY }, 'build', 'FEED_KEY'],
      [{ ALERT_KEY }, 'serve', 'FEED_KEY'],
      [{ FEED_KEY }, 'serve', 'ALERT_KEY'],
    ] as const) {
      const { code, stderr } = await runCliWith(env, command, ...args);
      expect([code, asked]).toEqual([1, []]);
      expect(stderr).toContain(`variable ${name} is empty or not set`);
    }
    expect(readdirSync(join(out, '..'))).toEqual(['metro.json']);

    expect((await runCliWith({ FEED_KEY }, 'build', ...args)).code).toBe(0);
    const { url } = await serve([...args, '--data', out], { ALERT_KEY });
    expect(await problemsAt(url)).toEqual([]);
  });
});

describe('health', () => {
  test('follows the builds that run beside the server', async () => {
    const out = join(configFile({}), '../out');
    const build = (source: string, ...more: string[]) =>
      runCli(
        'build',
        '--config',
        configFile({ feeds: { id: 'bus', source }, out }),
        ...more,
      );
    await build(zipFeed(WHOLE));
    const { url } = await serve(['--data', out]);

    await build('/no/such.zip');
    expect(await problemsAt(url)).toEqual(['The last build failed.']);
    await build(zipFeed(BROKEN));
    expect(await problemsAt(url)).toEqual([
      'The update of the feed "bus" is held.',
    ]);
    await build(zipFeed(BROKEN), '--force');
    expect(await problemsAt(url)).toEqual([]);
  });

  test("knows of the server's own build that left no record", async () => {
    const config = configFile({ feeds: zipFeed(WHOLE), out: 'out' });
    await runCli('build', '--config', config);
    const killer = join(config, '../killer.js');
    writeFileSync(
      killer,
      `if (process.argv[2] === 'build') process.kill(process.pid, 'SIGKILL')`,
    );
    const { url, logged } = await serve(['--config', config], {
      NODE_OPTIONS: `--require "${killer}"`,
    });
    await logged('stopped by SIGKILL');
    expect(await problemsAt(url)).toEqual(['The last build failed.']);
  });
});
