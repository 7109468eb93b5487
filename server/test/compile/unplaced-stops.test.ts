import { metresBetween } from '@offline-transit/timetable/geo';
import {
  legPath,
  wholeLeg,
  nearestStations,
  networkCorners,
  rematchStation,
  stationRef,
  stationsWithin,
  stopsOf,
  strokesWithin,
  walkingTarget,
} from '@offline-transit/timetable/queries';
import { systemMap } from '../../src/maps/system-map';
import { drawn } from '../maps/drawn';
import { WEDNESDAY, riderOf, type Rider } from '../rules/rider';
import { placed, point, type Row } from '../support/feed';

const at = (stop_lat: number | string, stop_lon: number | string) => ({
  stop_lat,
  stop_lon,
});
const NOWHERE = at(0, 0);

const stopOf = async ({ timetable, station }: Rider, id: string) =>
  (await stopsOf(timetable, await station(id))).find((s) => s.id === id);

describe.each([
  ['at 0,0', 43.6, 3.9, NOWHERE],
  ['with blank coordinates', 43.6, 3.9, at('', '')],
  ['that is swapped', 43.6, 3.9, at(3.9, 43.62)],
  ['that is swapped, and so out of range', 34, -118, at(-118, 34.02)],
  ['that is swapped, and only 170 km off', 30, 31.2, at(31.2, 30.02)],
])('a stop %s', (_, lat, lon, wrong) => {
  const north = (steps: number) => ({ lat: lat + steps / 100, lon });
  const row = (steps: number) => at(north(steps).lat, lon);
  const onTheLine = (each: { lat: number; lon: number }) =>
    metresBetween(each, north(3)) < 3400;
  let rider: Rider;

  beforeAll(async () => {
    rider = await riderOf({
      trips: ['A 08:00 > B > Lost > D > E 08:30', 'Lost 09:00 > E 09:20'],
      stops: { A: row(0), B: row(1), Lost: wrong, D: row(5), E: row(6) },
    });
  });

  test('keeps its times, is found by search, and is reported', async () => {
    expect(await rider.times('Lost')).toEqual(['08:15', '09:00']);
    expect(await rider.names('lost')).toEqual(['Lost']);
    expect(rider.report.notes[0]).toMatch(
      /on no map \(1, such as stops.txt, line 4, column stop_lat: .*, at stop Lost/,
    );
  });

  test('bends no interpolated time and no heading', async () => {
    expect(await rider.times('B')).toEqual(['08:05']);
    expect(await rider.times('D')).toEqual(['08:25']);
    expect((await stopOf(rider, 'B')).heading).toBe(0);
    expect((await stopOf(rider, 'Lost')).heading).toBeNull();
  });

  test('is never nearest', async () => {
    for (const from of [north(1), { lat: 0, lon: 0 }]) {
      const near = await nearestStations(rider.timetable, from, 'bus');
      expect(
        near
          .map(({ stop }) => stop.id)
          .sort()
          .join(),
      ).toBe('A,B,D');
    }
  });

  test('is on no map', async () => {
    const { timetable } = rider;
    expect(await stationsWithin(timetable, 'bus')).toHaveLength(4);
    expect(await networkCorners(timetable, 'bus')).toEqual([
      north(0),
      north(6),
    ]);
    const strokes = await strokesWithin(timetable, 'bus');
    expect(strokes.map(({ points }) => points.every(onTheLine))).toEqual([
      true,
    ]);
    const map = await systemMap(timetable, 'bus');
    const { texts } = drawn(map);
    expect(texts).toContain('D');
    expect(texts.join()).not.toContain('Lost');
  });

  test.each([
    ['A', 'Lost', [0, 1]],
    ['Lost', 'E', [5, 6]],
    ['D', 'E', [5, 6]],
    ['B', 'Lost', [1]],
  ])(
    'leaves the leg from %s to %s a path through %j',
    async (from, to, steps) => {
      const { journeys } = await rider.plan(from, to, WEDNESDAY, 'bus');
      const path = await legPath(
        rider.timetable,
        await wholeLeg(rider.timetable, journeys[0].legs[0]),
      );
      expect(path.map((each) => each.lat)).toEqual(
        steps.map((step) => expect.closeTo(north(step).lat, 4)),
      );
    },
  );

  test('lies within the network for an app that cannot tell', async () => {
    const rows = await rider.timetable.sql.all(
      'SELECT lat, lon FROM stop UNION ALL SELECT lat, lon FROM station',
    );
    expect(rows.filter(onTheLine)).toHaveLength(10);
  });
});

test.each<[string, Record<string, Row>, boolean]>([
  ['far off, but not swapped', { X: at(48.85, 2.35) }, true],
  [
    'swapped, like the stop before it',
    { C: at(3.9, 43.62), X: at(3.9, 43.63) },
    false,
  ],
  [
    'swapped, like its parent',
    {
      X: { ...at(3.9, 43.63), parent_station: 'P' },
      P: { ...at(3.9, 43.63), location_type: 1 },
    },
    false,
  ],
  [
    'blank, under a swapped parent',
    {
      X: { ...at('', ''), parent_station: 'P' },
      P: { ...at(3.9, 43.63), location_type: 1 },
    },
    false,
  ],
])('a stop that is %s', async (_, stops, isPlaced) => {
  const [A, B, C, D] = [43.6, 43.61, 43.62, 43.64].map((lat) => at(lat, 3.9));
  const rider = await riderOf({
    trips: ['A 08:00 > B 08:05 > C 08:10 > X 08:20 > D 08:30'],
    stops: { A, B, C, D, ...stops },
  });
  expect((await stopOf(rider, 'X')).placed).toBe(isPlaced);
});

test('a last stop without a position lies the usual distance on', async () => {
  const rider = await riderOf({
    trips: ['A 08:00 > B > C > Lost 08:30'],
    stops: { A: placed(0), B: placed(1000), C: placed(4000), Lost: NOWHERE },
  });
  expect([await rider.times('B'), await rider.times('C')]).toEqual([
    ['08:05'],
    ['08:20'],
  ]);
});

test.each(['A 08:00 > Lost > A 08:20', 'Lost 08:00 > A > Lost 08:20'])(
  '%s, with nothing to measure, is spaced evenly',
  async (calls) => {
    const rider = await riderOf({ trips: [calls], stops: { Lost: NOWHERE } });
    expect(await rider.times(calls.split(' > ')[1])).toEqual(['08:10']);
  },
);

test('where latitude and longitude are alike, a long line is not swapped', async () => {
  const steps = [
    -8, -7, -6, -5, -4, -4, -4, -4, -4, -3, -3, -3, -2, -1, 0, 1, 2, 3, 4, 5,
  ];
  const { report } = await riderOf({
    trips: [steps.map((_, i) => `s${i} 08:${10 + i}`).join(' > ')],
    stops: Object.fromEntries(
      steps.map((step, i) => [`s${i}`, at(31 + step / 20, 31 - step / 20)]),
    ),
  });
  expect(report.notes).toEqual([]);
});

test.each([NOWHERE, at(3.9, 43.62)])(
  "a stop and an entrance at %j give way to their parent's position",
  async (wrong) => {
    const child = { ...wrong, parent_station: 'P' };
    const rider = await riderOf({
      trips: ['A 08:00 > B 08:05 > X 08:10'],
      stops: {
        A: at(43.6, 3.9),
        B: at(43.61, 3.9),
        X: child,
        door: { ...child, location_type: 2 },
        P: { ...at(43.62, 3.9), location_type: 1 },
      },
    });
    const stop = await stopOf(rider, 'X');
    expect(stop.placed).toBe(true);
    expect(await walkingTarget(rider.timetable, stop)).toEqual({
      lat: 43.62,
      lon: 3.9,
    });
  },
);

test('a line with no position at all keeps its times, and joins no namesake', async () => {
  const rider = await riderOf({
    trips: ['A 08:00 > B 08:10', { calls: 'X 09:00 > Y 09:10', route_id: 'Q' }],
    stops: { X: { ...NOWHERE, stop_name: 'B' }, Y: NOWHERE },
    routes: { Q: { route_type: 0 } },
  });
  expect(await rider.times('X')).toEqual(['09:00']);
  expect(await rider.station('B')).toMatchObject({
    modes: ['bus'],
    lat: expect.closeTo(point(1000).lat, 6),
  });
  expect(await strokesWithin(rider.timetable, 'rail')).toEqual([]);
});

describe('a saved station', () => {
  const lost = { stop_name: 'Harbour', ...NOWHERE };
  const found = { ...lost, ...placed(9000) };
  const coded = { stop_code: '67' };
  const network = (stops: Record<string, Row>, north: number) =>
    riderOf({
      trips: Object.keys(stops).map((id) => `${id} 08:00 > Z 08:10`),
      stops: { ...stops, Z: placed(north) },
    });

  test.each<[string, Row, Record<string, Row>, string | undefined]>([
    ['still has no position', lost, { H: lost }, 'H'],
    ['still has none, under a new id', lost, { N: lost }, 'N'],
    ['gains a position', lost, { H: found }, 'H'],
    [
      'gains one and a new id',
      { ...lost, ...coded },
      { N: { ...found, ...coded } },
      'N',
    ],
    ['loses its position', found, { H: lost }, 'H'],
    [
      'gives its id to another',
      lost,
      { H: { ...lost, stop_name: 'Zoo' } },
      undefined,
    ],
    ['closes, and a namesake stays', found, { N: lost }, undefined],
  ])('%s', async (_, before, after, id) => {
    const ref = stationRef(
      await (await network({ H: before }, 0)).station('H'),
    );
    const { timetable } = await network(after, 2000);
    expect((await rematchStation(timetable, ref, 'bus'))?.id).toBe(id);
  });
});
