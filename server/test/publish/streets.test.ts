import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { STREETS_FORMAT } from '@offline-transit/timetable/streets';
import { writePbf } from '../../src/osm/write-pbf';
import { publishSample } from '../../src/sample/publish-sample';
import { runCli } from '../cli/run-cli';
import { backend, bytesOf, getJson, publisher } from '../http/loopback';
import { STREET, Town, saved } from '../streets/town';
import { placed, writeFeed } from '../support/feed';
import { scratchFolder } from '../support/scratch';
import { contentsOf, publishFeeds } from './published';

const FEED = { trips: ['A 08:00 > B 08:10', 'B 09:00 > A 09:10'] };
const LATER = { trips: ['A 08:05 > B 08:15', 'B 09:05 > A 09:15'] };
const BROKEN = { trips: ['A 08:00 > B 08:10', 'B 09:00'] };
const FAR = { ...FEED, stops: { A: placed(300_000), B: placed(301_000) } };

/** An extract with one street, which runs north past the stops. */
function extract(name = 'High Street', north = 0) {
  const town = new Town().way(`10,${north} 10,${north + 1000}`, {
    ...STREET,
    name,
  });
  return saved(writePbf(town.elements));
}

let out: string;
const streetFiles = () =>
  Object.entries(contentsOf(out)).filter(([path]) => /^streets/.test(path));

beforeEach(async () => {
  out = scratchFolder();
  await publishFeeds(out, FEED, { streets: extract() });
});

test('a street map is announced, and served as the schedule is', async () => {
  const url = await backend({ dataDir: out });
  const bytes = readFileSync(join(out, 'streets/latest.sqlite'));
  const sha256 = contentsOf(out)['streets/latest.sqlite'];
  expect((await getJson(`${url}/maps/meta`)).streets).toBe(true);
  expect(await getJson(`${url}/streets/meta`)).toMatchObject({
    format: STREETS_FORMAT,
    sizeBytes: bytes.length,
    sha256,
  });
  const rest = await fetch(`${url}/streets/latest.sqlite`, {
    headers: { range: 'bytes=100-' },
  });
  expect([rest.status, rest.headers.get('etag')]).toEqual([206, `"${sha256}"`]);
  expect(await bytesOf(rest)).toEqual(bytes.subarray(100));

  await publishFeeds(out, FEED, { streets: false });
  expect(streetFiles()).toEqual([]);
  expect((await getJson(`${url}/maps/meta`)).streets).toBeUndefined();
  for (const path of ['meta', 'latest.sqlite']) {
    expect((await fetch(`${url}/streets/${path}`)).status).toBe(404);
  }
});

test('an extract is compiled again only for other stops, or by force', async () => {
  const compiles = async (feed, force = false) => {
    const built = await publishFeeds(out, feed, { streets: extract(), force });
    return built.messages.includes('Compiling the street map');
  };
  expect(await compiles(LATER)).toBe(false);
  expect(await compiles(LATER, true)).toBe(true);
  expect(await compiles({ ...LATER, stops: { B: placed(900) } })).toBe(true);
});

test.each([
  ['unchanged', FEED],
  ['kept', BROKEN],
])('a new extract publishes where the schedule is %s', async (status, feed) => {
  const before = contentsOf(out);
  const built = await publishFeeds(out, feed, { streets: extract('Low Road') });
  expect([built.status, built.streets?.status]).toEqual([status, 'published']);
  const after = contentsOf(out);
  expect(
    Object.keys(after).filter((path) => after[path] !== before[path]),
  ).toEqual([
    'streets/latest.sqlite',
    'streets/latest.sqlite.gz',
    'streets/meta',
  ]);
});

describe('a build without an extract', () => {
  test('keeps the street map', async () => {
    const before = streetFiles();
    const { status, streets } = await publishFeeds(out, LATER);
    expect([status, streets?.status]).toEqual(['published', 'kept']);
    expect(streetFiles()).toEqual(before);
  });

  test.each([
    ['of another city', FAR, async () => {}],
    ['damaged', FEED, () => writeFileSync(join(out, 'streets/meta'), '{')],
    ['sample', FEED, () => publishSample({ out, force: true })],
  ])('withdraws one that is %s, and says so', async (why, feed, prepare) => {
    await prepare();
    const { streets, messages } = await publishFeeds(out, feed, {
      force: true,
    });
    expect(messages).toMatch(RegExp(`street map cannot stay.*${why}`));
    expect([streets, streetFiles()]).toEqual([null, []]);
  });
});

test.each([
  ['not an OpenStreetMap PBF', () => __filename],
  ['does not exist', () => join(out, 'missing.osm.pbf')],
  ['lies elsewhere', () => extract('Far Road', 300_000)],
])('an extract that is bad (%s) publishes nothing', async (why, bad) => {
  const before = contentsOf(out);
  await expect(publishFeeds(out, LATER, { streets: bad() })).rejects.toThrow(
    why,
  );
  expect(contentsOf(out)).toEqual(before);
});

test('a host is asked conditionally, and its fault keeps no times waiting', async () => {
  const statuses: number[] = [];
  let up = true;
  const host = await publisher(({ headers }, response) => {
    const status = !up ? 503 : headers['if-none-match'] ? 304 : 200;
    statuses.push(status);
    response.writeHead(status, { etag: '"1"' });
    response.end(status === 200 ? readFileSync(extract('Low Road')) : '');
  });
  const streets = `${host}/secret/city.osm.pbf`;
  await publishFeeds(out, FEED, { streets });
  await publishFeeds(out, FEED, { streets });
  const [schedule, files] = [contentsOf(out)['db/meta'], streetFiles()];
  up = false;
  await expect(publishFeeds(out, LATER, { streets })).rejects.toThrow(
    /^Cannot read [\d.:]+: the server answered 503/,
  );
  expect([statuses, streetFiles()]).toEqual([[200, 304, 503], files]);
  expect(contentsOf(out)['db/meta']).not.toBe(schedule);
});

test('build takes the extract from its options or the config, and reports it', async () => {
  const config = join(scratchFolder(), 'metro.json');
  const feeds = [{ id: 'feed', source: writeFeed(FEED) }];
  writeFileSync(config, JSON.stringify({ feeds, out, streets: extract() }));
  const build = async (...args: string[]) =>
    (await runCli('build', '--config', config, ...args)).stdout;
  expect(await build()).toMatch(/Streets [\d,]+ bytes, unchanged/);
  const json = await build('--streets', extract('Low Road'), '--json');
  expect(JSON.parse(json).streets).toMatchObject({
    status: 'published',
    meta: { sha256: contentsOf(out)['streets/latest.sqlite'] },
  });
  await build('--no-streets');
  expect(streetFiles()).toEqual([]);
});

test('serve refuses an extract without a feed', async () => {
  const { code, stderr } = await runCli('serve', '--streets', extract());
  expect([code, stderr]).toEqual([1, expect.stringContaining('needs --gtfs')]);
});
