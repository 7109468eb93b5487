import { AlertPoller } from '../../src/alerts/alert-poller';
import { advisoryPreparer } from '../../src/alerts/prepare-advisories';
import { readSchedule } from '../../src/release/release';
import { backend, getJson, publisher } from '../http/loopback';
import { BUS_ONLY, TRAM_AND_BUS, publishFeeds } from '../publish/published';
import { encode } from '../support/alerts';
import { scratchFolder } from '../support/scratch';
import { NOW, hours } from './publisher';

const NOW_TEXT = '2026-01-28T12:00:00.000Z';
const MISSING = { source: '/no/such.pb' };

let dataDir: string;
let clock: number;
const now = () => clock;

beforeEach(async () => {
  clock = NOW;
  dataDir = scratchFolder();
  await publishFeeds(dataDir, BUS_ONLY);
});

const answering = async (...replies) => ({
  source: await publisher((_, response) => response.end(replies.shift())),
});

const served = async (...alerts) =>
  `${await backend({ dataDir, alerts, now })}/advisories`;

test.each([
  ['gzip, deflate, br', 'gzip'],
  ['*', 'gzip'],
  ['identity', null],
  ['br, gzip;q=0', null],
])('a client that accepts %s gets the encoding %s', async (accepted, sent) => {
  const url = await served(await answering(encode([{}])));
  const response = await fetch(url, {
    headers: { 'accept-encoding': accepted },
  });
  expect(response.headers.get('content-encoding')).toBe(sent);
  expect(response.headers.get('vary')).toBe('Accept-Encoding');
  expect(response.headers.get('content-type')).toMatch(/^application\/json/);
  expect(await response.json()).toMatchObject([{ title: 'Works' }]);
});

test('an empty list tells any origin when it was read, also in a 304', async () => {
  const url = await served(await answering(encode([])));
  const first = await fetch(url);
  clock += 300;
  const again = await fetch(url, {
    headers: { 'if-none-match': first.headers.get('etag') },
  });
  expect([first.status, again.status]).toEqual([200, 304]);
  for (const { headers } of [first, again]) {
    expect(headers.get('advisories-updated-at')).toBe(NOW_TEXT);
    expect(headers.get('access-control-expose-headers')).toContain(
      'Advisories-Updated-At, Advisories-Unread-Sources',
    );
  }
});

test('a source that was never read is counted, and alone is a 503', async () => {
  const response = await fetch(
    await served(MISSING, await answering(encode([]))),
  );
  expect(response.headers.get('advisories-unread-sources')).toBe('1');
  expect(await response.json()).toEqual([]);
  expect((await fetch(await served(MISSING))).status).toBe(503);
});

test('between polls, the answer follows the clock and the release', async () => {
  const during = (id, start, end) => ({
    id,
    activePeriod: [{ start: NOW + start, end: NOW + end }],
    informedEntity: [{ routeId: 'T' }],
  });
  const url = await served(
    await answering(encode([during('a', -5, 20), during('b', 10, 30)])),
  );
  async function idsAfter(seconds) {
    clock = NOW + seconds;
    return (await getJson(url)).map(({ id }) => id).join();
  }
  expect(await idsAfter(9)).toBe('a,b');
  expect(await idsAfter(10)).toBe('b,a');
  expect(await idsAfter(20)).toBe('b');
  expect(await getJson(url)).toMatchObject([{ routeIds: [] }]);
  await publishFeeds(dataDir, TRAM_AND_BUS);
  expect(await getJson(url)).toMatchObject([{ routeIds: ['T'] }]);
});

test('a failing source keeps its last good list and time, and is reported once', async () => {
  const none = encode([]);
  const sources = [
    await answering(encode([{}]), '<html>Log in</html>', '', none),
    await answering(none, none, none, none),
  ];
  const log = jest.fn();
  const [prepare, schedule] = [advisoryPreparer(), readSchedule(dataDir)];
  const poller = new AlertPoller(sources, {
    now,
    log,
    schedule: () => schedule,
  });
  const answer = async () => prepare(await poller.latest(), schedule, clock);
  async function pollAt(hour) {
    clock = hours(hour);
    await poller.poll();
    const { updatedAt, bytes } = await answer();
    return [updatedAt, JSON.parse(bytes).length];
  }
  for (const hour of [0, 1, 2]) {
    expect(await pollAt(hour)).toEqual([NOW_TEXT, 1]);
  }
  expect(log.mock.calls).toEqual([
    [expect.stringContaining('not GTFS-Realtime')],
  ]);
  expect(await pollAt(3)).toEqual(['2026-01-28T15:00:00.000Z', 0]);
  expect(await answer()).toBe(await answer());
});
