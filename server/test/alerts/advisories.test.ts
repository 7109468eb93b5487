import { readFileSync } from 'node:fs';
import { transit_realtime as realtime } from 'gtfs-realtime-bindings';
import { AlertPoller } from '../../src/alerts/alert-poller';
import { decodeAlerts } from '../../src/alerts/decode-alerts';
import { backend, getJson, publisher } from '../http/loopback';
import {
  BUS_ONLY,
  TRAM_AND_BUS,
  instant,
  publishFeeds,
} from '../publish/published';
import { scratchFolder } from '../support/scratch';
import { describeShared, sharedPath } from '../support/shared-data';

const NOW = instant('2026-01-28T12:00:00Z');
const hours = (n: number) => NOW + n * 3600;
const said = (text: string) => ({ translation: [{ text }] });

const encode = (alerts) =>
  realtime.FeedMessage.encode({
    header: { gtfsRealtimeVersion: '2.0' },
    entity: alerts.map(({ id = 'a', isDeleted, ...alert }) => ({
      id,
      isDeleted,
      alert: { headerText: said('Works'), ...alert },
    })),
  }).finish();

async function advisoriesOf(alerts, specs = [TRAM_AND_BUS], feed?: string) {
  const dataDir = scratchFolder();
  await publishFeeds(dataDir, specs);
  const source = await publisher((_, response) => response.end(encode(alerts)));
  const url = await backend({
    dataDir,
    alerts: [{ source, feed }],
    now: () => NOW,
  });
  return getJson(`${url}/advisories`);
}

const linesOf = async (selections, specs?, feed?) =>
  (
    await advisoriesOf(
      selections.map((informedEntity) => ({ informedEntity })),
      specs,
      feed,
    )
  ).map(({ routeIds }) => routeIds);

test('an alert becomes an advisory', async () => {
  const alert = {
    descriptionText: said('Use the bus'),
    informedEntity: [{ routeId: 'T' }],
  };
  expect(await advisoriesOf([alert])).toEqual([
    {
      id: 'a',
      title: 'Works',
      body: 'Use the bus',
      routeIds: ['T'],
      activeFrom: null,
      activeTo: null,
      fetchedAt: '2026-01-28T12:00:00.000Z',
    },
  ]);
});

test('the period is the current or the next, and ended alerts are gone', async () => {
  const during = (id, ...spans) => ({
    id,
    activePeriod: spans.map(([from, to]) => ({
      start: hours(from),
      end: hours(to),
    })),
  });
  const listed = await advisoriesOf([
    during('next', [5, 6], [-3, -2], [2, 3]),
    during('ended', [-3, 0]),
    during('joined', [-1, 1], [1, 4], [6, 7]),
    { id: 'open', activePeriod: [{ start: hours(-2), end: 2 ** 62 }] },
    { id: 'deleted', isDeleted: true },
  ]);
  const hour = (iso) => iso && (instant(iso) - NOW) / 3600;
  expect(
    listed.map((each) => [each.id, hour(each.activeFrom), hour(each.activeTo)]),
  ).toEqual([
    ['joined', -1, 4],
    ['open', -2, null],
    ['next', 2, 3],
  ]);
});

test('repeated ids are told apart', async () => {
  expect((await advisoriesOf([{}, {}])).map(({ id }) => id)).toEqual([
    'a',
    'a#2',
  ]);
});

describe('affected lines', () => {
  test('are named by route, trip, type or agency', async () => {
    expect(
      await linesOf([
        [{ routeId: 'T', stopId: 'A' }, { routeId: 'T' }, { routeId: 'X' }],
        [{ trip: { routeId: 'R' } }],
        [{ routeType: 0 }],
        [{ agencyId: 'AG' }],
        [{ agencyId: 'AG', stopId: 'A' }],
      ]),
    ).toEqual([['T'], ['R'], ['T'], ['R', 'T'], []]);
  });

  test('go by the line that a route was merged into', async () => {
    const spec = {
      trips: [
        'A 08:00 > B 08:10',
        { calls: 'B 09:00 > A 09:10', route_id: 'R2' },
      ],
      routes: { R2: { route_short_name: 'R' } },
    };
    expect(await linesOf([[{ routeId: 'R2' }]], [spec])).toEqual([['R']]);
  });

  test('cannot be sought in a feed that does not exist', async () => {
    await expect(linesOf([], undefined, 'typo')).rejects.toThrow(
      'there is no feed "typo"',
    );
  });

  test('may be sought in a feed that is still being built', async () => {
    const dataDir = scratchFolder();
    await publishFeeds(dataDir, BUS_ONLY);
    const source = await publisher((_, response) =>
      response.end(encode([{ informedEntity: [{ routeId: 'R' }] }])),
    );
    const alerts = [{ source, feed: 'ferry' }];
    const url = await backend({ dataDir, alerts, feedIds: ['feed', 'ferry'] });
    expect(await getJson(`${url}/advisories`)).toMatchObject([
      { routeIds: [] },
    ]);
  });

  test('follow an agency into each of its feeds', async () => {
    const specs = ['north', 'south'].map((id) => ({ ...BUS_ONLY, id }));
    const selections = [[{ agencyId: 'AG' }]];
    expect(await linesOf(selections, specs, 'south')).toEqual([['south:R']]);
  });

  test('stay in one feed where several use a route id', async () => {
    const specs = [
      { id: 'north', trips: ['A 08:00 > B 08:10'] },
      { ...TRAM_AND_BUS, id: 'city' },
    ];
    const selections = [[{ routeId: 'R' }], [{ routeId: 'T' }]];
    expect(await linesOf(selections, specs)).toEqual([['city:R'], ['city:T']]);
    expect(await linesOf(selections, specs, 'north')).toEqual([
      ['north:R'],
      [],
    ]);
  });
});

describe('the text', () => {
  const bodyOf = (translation, language?) =>
    decodeAlerts(encode([{ descriptionText: { translation } }]), language)[0]
      .body;

  test('is in the wanted language, plain before HTML, else the first', () => {
    const texts = ['fr', 'en-html', 'en-US', 'de'].map((language) => ({
      language,
      text: language,
    }));
    expect(bodyOf(texts)).toBe('en-US');
    expect(bodyOf(texts, 'de')).toBe('de');
    expect(bodyOf(texts, 'ja')).toBe('fr');
  });

  test.each([
    [
      '<p>Caf&eacute; <b>closed</b></p><p>Use<br>Main</p>',
      'Café closed\n\nUse\nMain',
    ],
    [
      'Waits of <5 min & more > none\r\nSorry',
      'Waits of <5 min & more > none\nSorry',
    ],
  ])('%j is plain', (text, plain) => {
    expect(bodyOf([{ text }])).toBe(plain);
  });
});

describe('a failing source', () => {
  test('leaves the last good list with its time, and is reported once', async () => {
    const replies = [encode([{}]), '<html>Log in</html>', '', encode([])];
    const source = await publisher((_, response) =>
      response.end(replies.shift()),
    );
    let clock = NOW;
    const log = jest.fn();
    const poller = new AlertPoller([{ source }], { now: () => clock++, log });
    for (let poll = 0; poll < 3; poll++) await poller.poll();
    expect(await poller.latest()).toMatchObject([
      { fetchedAt: NOW, alerts: [{ id: 'a' }] },
    ]);
    expect(log.mock.calls).toEqual([
      [expect.stringContaining('not GTFS-Realtime')],
    ]);
    await poller.poll();
    expect(await poller.latest()).toMatchObject([{ alerts: [] }]);
  });

  test('that was never read is a 503, not an empty list', async () => {
    const dataDir = scratchFolder();
    await publishFeeds(dataDir, TRAM_AND_BUS);
    const url = await backend({ dataDir, alerts: [{ source: '/no/such.pb' }] });
    expect((await fetch(`${url}/advisories`)).status).toBe(503);
  });
});

describeShared('real alerts', () => {
  const read = (name) =>
    decodeAlerts(readFileSync(sharedPath(`alerts/${name}.pb`)));

  test.each([
    'bc-transit-2025-06-01',
    'montpellier-tam-2025-03-12',
    'nyc-subway-2024-01-20',
  ])('%s reads as plain text', (name) => {
    const alerts = read(name);
    expect(alerts.length).toBeGreaterThan(0);
    for (const { title, body } of alerts) {
      expect(title + body).not.toMatch(/<\/?\w+[^>]*>|&\w+;/);
    }
  });

  test('may be none', () => {
    expect(read('montpellier-tam-empty')).toEqual([]);
  });
});
