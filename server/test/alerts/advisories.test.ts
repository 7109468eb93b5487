import { backend, getJson, publisher } from '../http/loopback';
import {
  BUS_ONLY,
  TRAM_AND_BUS,
  instant,
  publishFeeds,
} from '../publish/published';
import { encode, said } from '../support/alerts';
import { placed } from '../support/feed';
import { scratchFolder } from '../support/scratch';
import { NOW, advisoriesOf, hours } from './publisher';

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
    url: said(' https://transit.example/works '),
    informedEntity: [
      { routeId: 'T' },
      { stopId: 'A' },
      { stopId: 'A', trip: { tripId: 'T1' } },
      { routeId: 'X', stopId: 'Y' },
      { agencyId: 'AG', routeType: 0 },
    ],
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
      periods: [{ start: null, end: null }],
      subjects: [
        {
          routeId: 'T',
          line: {
            id: 'T',
            label: 'T',
            longName: '',
            agencyName: 'Test Transit',
            mode: 'rail',
          },
        },
        {
          stopId: 'A',
          station: {
            id: 'A',
            name: 'A',
            code: null,
            lat: 34,
            lon: -118,
            modes: ['rail'],
          },
        },
        { routeId: 'X', stopId: 'Y' },
        { agencyId: 'AG', agencyName: 'Test Transit', routeType: 0 },
      ],
      url: 'https://transit.example/works',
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
  expect(
    listed[2].periods.map(({ start, end }) => [hour(start), hour(end)]),
  ).toEqual([
    [-3, -2],
    [2, 3],
    [5, 6],
  ]);
});

test.each([
  ['milliseconds', hours(1) * 1000 + 999, '2026-01-28T13:00:00.000Z'],
  ['the last second of 9999', 253_402_300_799, null],
  ['its last millisecond', 253_402_300_799_999, null],
])('an end in %s is read as such', async (_, end, activeTo) => {
  const activePeriod = [{ start: hours(-1) * 1000, end }];
  expect(await advisoriesOf([{ activePeriod }])).toMatchObject([
    { activeFrom: '2026-01-28T11:00:00.000Z', activeTo },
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
        [{ agencyId: 'AG', trip: { tripId: 'T1' } }],
        [{ routeType: 3, stopId: 'B' }],
      ]),
    ).toEqual([['T'], ['R'], ['T'], ['R', 'T'], [], [], ['R']]);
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
      { routeIds: [], subjects: [{ routeId: 'ferry:R' }] },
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

test('a stop id that several feeds use goes to the feed of the alert’s lines, else of the source', async () => {
  const specs = [
    { id: 'north', trips: ['A 08:00 > N 08:10'], stops: { A: placed(9000) } },
    { ...TRAM_AND_BUS, id: 'city' },
  ];
  const listed = await advisoriesOf(
    [
      { informedEntity: [{ stopId: 'A' }, { stopId: 'C' }] },
      { informedEntity: [{ routeId: 'T' }, { stopId: 'N' }] },
    ],
    specs,
  );
  expect(listed[0].subjects.map(({ station }) => station.id)).toEqual([
    'city:A',
    'city:C',
  ]);
  expect(listed[1].subjects[1]).toEqual({ stopId: 'city:N' });
});
