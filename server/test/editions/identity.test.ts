import {
  findLine,
  findStation,
  lineRef,
  loadLinePatterns,
  nearestStations,
  rematchLine,
  rematchStation,
  stationRef,
  stationsMatching,
  stopsOf,
} from '@offline-transit/timetable/queries';
import { instant } from '../publish/published';
import { ORIGIN, placed } from '../support/feed';
import { APRIL, MARCH, operator } from './operator';

const BOTH = ['2026-03-25', '2026-04-05'];

async function twoEditions(march, april, options = {}) {
  const metro = operator();
  await metro.build('2026-03-01', { ...MARCH, ...march }, options);
  const before = await metro.open();
  const { report } = await metro.build(
    '2026-03-22',
    { ...APRIL, ...april },
    options,
  );
  const after = await metro.open();
  const names = async (text = '') =>
    (await stationsMatching(after, { mode: 'bus', text, limit: 99 })).map(
      ({ name }) => name,
    );
  return { ...metro, before, after, names, ...report };
}

const stop = (stop_name: string, north: number, rest = {}) => ({
  stop_name,
  ...placed(north),
  ...rest,
});

describe('a stop of both editions', () => {
  test('is one under a new id, and answers to either', async () => {
    const { times, counts, before, after } = await twoEditions(
      { trips: ['100 08:00 > B 08:10'], stops: { 100: stop('Mill', 0) } },
      { trips: ['900 09:00 > B 09:10'], stops: { 900: stop('MILL', 8) } },
    );
    expect(counts).toMatchObject({ stations: 2, stops: 2, patterns: 1 });
    for (const id of ['100', '900'])
      expect(await times(BOTH, id)).toEqual(['08:00', '09:00']);
    const favourite = stationRef(await findStation(before, '100'));
    expect((await rematchStation(after, favourite, 'bus')).id).toBe('900');
  });

  test('is one under a new name, and is found by either', async () => {
    const { names } = await twoEditions(
      { stops: { A: stop('Mill', 0) } },
      { stops: { A: stop('Museum', 60) } },
    );
    expect(await names()).toEqual(['B', 'Museum']);
    expect(await names('mill')).toEqual(['Museum']);
  });

  test('keeps its side of the street when the ids change sides', async () => {
    const { schedule } = await twoEditions(
      {
        trips: ['1 08:00 > B 08:10', '2 08:30 > C 08:40'],
        stops: { 1: stop('Mill', 0), 2: stop('Mill', 20) },
      },
      {
        trips: ['2 09:00 > B 09:10', '1 09:30 > C 09:40'],
        stops: { 2: stop('Mill', 0), 1: stop('Mill', 20) },
      },
    );
    const [march] = (await schedule(BOTH[0], '1')).departures;
    const [april] = (await schedule(BOTH[1], '2')).departures;
    expect([march.group.headsign, march.stop.lat]).toEqual([
      'B',
      april.stop.lat,
    ]);
  });

  test("shows each edition's own platform, in one station that has either's id", async () => {
    const station = (id, platform_code) => ({
      stops: {
        [id]: stop('Central', 0, { location_type: 1 }),
        A: stop('Central', 0, { parent_station: id, platform_code }),
      },
    });
    const { schedule, names } = await twoEditions(
      station('P', '1'),
      station('Q', '2'),
    );
    expect(await names()).toEqual(['B', 'Central']);
    for (const id of ['A', 'P', 'Q']) {
      const days = await Promise.all(BOTH.map((date) => schedule(date, id)));
      expect(days.map(({ departures }) => departures[0].stop.platform)).toEqual(
        ['1', '2'],
      );
    }
  });
});

test("an id that is reused across town means each date's own stop", async () => {
  const { schedule, names, before, after } = await twoEditions(
    { stops: { A: stop('Mill', 0) } },
    { stops: { A: stop('Zoo', 3000) } },
  );
  expect(await names()).toEqual(['B', 'Mill', 'Zoo']);
  const days = await Promise.all(BOTH.map((date) => schedule(date)));
  expect(days.map(({ departures }) => departures[0].stop.name)).toEqual([
    'Mill',
    'Zoo',
  ]);

  const mill = await rematchStation(
    after,
    stationRef(await findStation(before, 'A')),
    'bus',
  );
  expect((await findStation(after, mill.id)).name).toBe('Mill');
  expect(await stopsOf(after, mill)).toMatchObject([{ id: 'A@2026-03-01' }]);
});

test("favourites hold when their feed's id changes", async () => {
  const { buildAll, open } = operator();
  const tram = { ...MARCH, id: 'tram', trips: ['C 08:00 > D 08:10'] };
  await buildAll('2026-03-01', { secret: MARCH, tram });
  const before = await open();
  await buildAll('2026-03-02', { 'transit.example': MARCH, tram });
  const after = await open();
  const station = stationRef(await findStation(before, 'secret:A'));
  const line = lineRef(findLine(before, 'secret:R'));
  expect((await rematchStation(after, station, 'bus')).id).toBe(
    'transit.example:A',
  );
  expect(rematchLine(after, line).id).toBe('transit.example:R');
});

test('a stop of one edition is nearest only while that runs', async () => {
  const { after } = await twoEditions(
    { trips: ['Old 24:10 > B 24:20'] },
    { trips: ['New 09:00 > B 09:10'], stops: { New: placed(100) } },
  );
  const nearest = async (moment) => {
    const at = instant(`2026-${moment}:00-07:00`);
    const found = await nearestStations(after, ORIGIN, 'bus', { at });
    return found.map(({ station }) => station.name).join();
  };
  expect(await nearest('03-31T23:59')).toBe('Old');
  expect(await nearest('04-01T00:05')).toBe('Old,New');
  expect(await nearest('04-01T00:21')).toBe('New');
});

test("each edition's stop headsigns are judged alone", async () => {
  const showing = (text) => ({
    trips: [`A 08:00 {stop_headsign=${text}} > B 08:10 > C 08:20`],
  });
  const { schedule } = await twoEditions(showing('B'), showing('Airport'));
  const days = await Promise.all(BOTH.map((date) => schedule(date)));
  expect(days.map(({ groups }) => groups[0].group.headsign)).toEqual([
    'C',
    'Airport',
  ]);
});

describe('a line of both editions', () => {
  const lines = (time, routes) => ({
    trips: Object.keys(routes).map((route_id) => ({
      calls: `A ${time} > B 10:00`,
      route_id,
    })),
    routes: Object.fromEntries(
      Object.entries(routes).map(([id, names]) => {
        const [route_short_name, route_long_name] = names.split(' ');
        return [id, { route_short_name, route_long_name }];
      }),
    ),
  });

  test('is one under a new id, long name and agency name', async () => {
    const { before, after } = await twoEditions(
      lines('08:00', { r1: '4 Mill' }),
      {
        ...lines('09:00', { r2: '4 Museum' }),
        id: 'Renamed',
      },
    );
    expect(after.lines).toMatchObject([
      { longName: 'Museum', routeIds: ['r2', 'r1'] },
    ]);
    expect(rematchLine(after, lineRef(before.lines[0]))).toBe(after.lines[0]);
  });

  test("takes the operator's mode by either id", async () => {
    const { after, notes } = await twoEditions(
      lines('08:00', { r1: '4' }),
      lines('09:00', { r2: '4' }),
      {
        modes: { r1: 'rail' },
      },
    );
    expect(after.lines).toMatchObject([{ mode: 'rail' }]);
    expect(notes).toEqual([]);
  });

  test('is what its id means on the date, where ids change hands', async () => {
    const { after } = await twoEditions(
      lines('08:00', { r1: '4', r2: '5' }),
      lines('09:00', { r2: '4', r3: '5' }),
    );
    expect(after.lines.map(({ label }) => label)).toEqual(['4', '5']);
    expect(BOTH.map((date) => findLine(after, 'r2', date).label)).toEqual([
      '5',
      '4',
    ]);
  });

  test('shows on each date the label that its vehicles carry', async () => {
    const { schedule } = await twoEditions(
      lines('08:00', { r: '4 Mill' }),
      lines('09:00', { r: '40 Mill' }),
    );
    const days = await Promise.all(BOTH.map((date) => schedule(date)));
    expect(days.map(({ groups }) => groups[0].group.line.label)).toEqual([
      '4',
      '40',
    ]);
  });

  test('keeps its directions apart when direction_id changes sides', async () => {
    const trips = (out, back, busier) => ({
      trips: [
        { calls: 'A 08:00 > B 08:10 > C 08:20', direction_id: out },
        { calls: 'C 09:00 > B 09:10 > A 09:20', direction_id: back },
        busier,
      ],
    });
    const extra = 'A 10:00 > B 10:10 > C 10:20';
    const { after } = await twoEditions(
      trips(0, 1, { calls: extra, direction_id: 0 }),
      trips(1, 0, { calls: extra, direction_id: 1 }),
    );
    const { directions } = await loadLinePatterns(after, after.lines[0]);
    expect(
      directions.map(({ stations }) =>
        stations.map(({ name }) => name).join(''),
      ),
    ).toEqual(['CBA', 'ABC']);
  });
});
