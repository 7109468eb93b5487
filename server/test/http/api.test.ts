import { once } from 'node:events';
import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { publishSample } from '../../src/sample/publish-sample';
import { startCli } from '../cli/run-cli';
import {
  BUS_ONLY,
  TRAM_AND_BUS,
  publishFeeds,
  sha256,
} from '../publish/published';
import { scratchFolder } from '../support/scratch';
import { backend, bytesOf, getJson } from './loopback';

let dataDir: string;
let url: string;
const file = (path: string) => readFileSync(join(dataDir, path));

beforeEach(async () => {
  dataDir = scratchFolder();
  await publishFeeds(dataDir, TRAM_AND_BUS);
  url = await backend({ dataDir });
});

test('listens on loopback', () => {
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
});

test.each(['db/meta', 'maps/meta'])(
  '%s is the file, uncached',
  async (path) => {
    const response = await fetch(`${url}/${path}`);
    expect(response.headers.get('cache-control')).toBe('no-cache');
    expect(await response.text()).toBe(file(path).toString().trim());
  },
);

describe.each(['db/latest.sqlite', 'db/latest.sqlite.gz', 'maps/rail.png'])(
  '%s',
  (path) => {
    const get = (headers = {}, method = 'GET') =>
      fetch(`${url}/${path}`, { headers, method });
    const etag = () => `"${sha256(file(path))}"`;

    test('comes unencoded, with its hash as a strong ETag', async () => {
      const response = await get({ 'accept-encoding': 'gzip, br' });
      expect(response.headers.get('etag')).toBe(etag());
      expect(response.headers.get('content-encoding')).toBeNull();
      expect((await bytesOf(response)).equals(file(path))).toBe(true);
      expect((await get({ 'if-none-match': etag() })).status).toBe(304);
      const head = await get({}, 'HEAD');
      expect(head.headers.get('content-length')).toBe(`${file(path).length}`);
    });

    test.each([
      ['bytes=10-19', 10, 20],
      ['bytes=100-', 100, undefined],
      ['bytes=100-99999999', 100, undefined],
      ['bytes=-7', -7, undefined],
    ])('answers %s', async (range, start, end) => {
      const response = await get({ range, 'if-range': etag() });
      const { length } = file(path);
      const piece = file(path).subarray(start, end);
      const first = (start + length) % length;
      expect(response.status).toBe(206);
      expect(response.headers.get('content-range')).toBe(
        `bytes ${first}-${first + piece.length - 1}/${length}`,
      );
      expect((await bytesOf(response)).equals(piece)).toBe(true);
    });

    test.each([
      { range: 'bytes=10-', 'if-range': '"earlier"' },
      { range: 'bytes=0-1,5-6' },
      { range: 'lines=1-2' },
    ])('comes whole for %j', async (headers) => {
      const response = await get(headers);
      expect(response.status).toBe(200);
      expect((await bytesOf(response)).equals(file(path))).toBe(true);
    });

    test('refuses a range past its end', async () => {
      const { length } = file(path);
      const response = await get({ range: `bytes=${length}-` });
      expect(response.status).toBe(416);
      expect(response.headers.get('content-range')).toBe(`bytes */${length}`);
    });

    test('can be resumed from another origin', async () => {
      const preflight = await get({}, 'OPTIONS');
      expect(preflight.status).toBe(204);
      expect(preflight.headers.get('access-control-allow-headers')).toBe('*');
      const { headers } = await get({}, 'HEAD');
      expect(headers.get('access-control-allow-origin')).toBe('*');
      expect(headers.get('access-control-expose-headers')).toContain(
        'ETag, Content-Range',
      );
    });
  },
);

test('a new version is served at once, without the map that it lacks', async () => {
  const { meta } = await publishFeeds(dataDir, BUS_ONLY);
  expect(await getJson(`${url}/db/meta`)).toEqual(meta);
  expect((await getJson(`${url}/maps/meta`)).rail).toBeNull();
  expect((await fetch(`${url}/maps/rail.png`)).status).toBe(404);
});

test('the gzipped copy is the schedule, and is announced', async () => {
  const gzip = await bytesOf(await fetch(`${url}/db/latest.sqlite.gz`));
  expect(gunzipSync(gzip).equals(file('db/latest.sqlite'))).toBe(true);
  expect((await getJson(`${url}/db/meta`)).gzip).toEqual({
    sizeBytes: gzip.length,
    sha256: sha256(gzip),
  });
});

test.each([
  ['left out', rmSync],
  ['half copied', (path) => truncateSync(path, 100)],
])(
  'a folder whose gzipped copy is %s is served without it',
  async (_, spoil) => {
    spoil(join(dataDir, 'db/latest.sqlite.gz'));
    const other = await backend({ dataDir });
    expect((await fetch(`${other}/db/latest.sqlite.gz`)).status).toBe(404);
    expect((await fetch(`${other}/db/latest.sqlite`)).status).toBe(200);
  },
);

test('a half-copied file is never served', async () => {
  const whole = file('db/latest.sqlite');
  writeFileSync(join(dataDir, 'db/latest.sqlite'), whole.subarray(0, 4096));
  const served = await bytesOf(await fetch(`${url}/db/latest.sqlite`));
  expect(served.equals(whole)).toBe(true);
  await expect(backend({ dataDir })).rejects.toThrow(/damaged.*does not match/);
});

test('advisories and places are empty where none are configured', async () => {
  expect(await getJson(`${url}/advisories`)).toEqual([]);
  expect(await getJson(`${url}/places?lat=34&lon=-118`)).toEqual([]);
});

test.each([
  '',
  'lat=1',
  'lat=&lon=',
  'lat=91&lon=0',
  'lat=0&lon=-181',
  'lat=NaN&lon=0',
  'lat=0x1&lon=0',
  'lat=1&lat=2&lon=0',
])('/places?%s is a 400', async (query) => {
  expect((await fetch(`${url}/places?${query}`)).status).toBe(400);
});

test('200 clients each get one whole version during a publish', async () => {
  const before = await publishSample({
    out: dataDir,
    today: '2020-01-15',
    force: true,
  });
  const build = await startCli(['build', '--sample', '--out', dataDir]);
  let building = true;
  const exited = once(build, 'exit').finally(() => (building = false));

  // As the app does: a first piece, then the rest if the file is still the same.
  async function download() {
    const get = (headers) => fetch(`${url}/db/latest.sqlite`, { headers });
    const first = await get({ range: 'bytes=0-9999' });
    const start = await bytesOf(first);
    const rest = await get({
      range: 'bytes=10000-',
      'if-range': first.headers.get('etag'),
    });
    const kept = rest.status === 206 ? [start] : [];
    const hash = sha256(Buffer.concat([...kept, await bytesOf(rest)]));
    expect(rest.headers.get('etag')).toBe(`"${hash}"`);
    return hash;
  }

  const received = new Set();
  const client = async () => {
    while (building) received.add(await download());
    received.add(await download());
  };
  await Promise.all(Array.from({ length: 200 }, client));
  expect(await exited).toEqual([0, null]);
  const after = await getJson(`${url}/db/meta`);
  expect([...received]).toEqual([before.meta.sha256, after.sha256]);
});
