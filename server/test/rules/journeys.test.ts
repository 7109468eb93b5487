import {
  findLegs,
  legPath,
  wholeLeg,
} from '@offline-transit/timetable/queries';
import { placed, point, type FeedSpec } from '../support/feed';
import { WEDNESDAY, between, riderOf } from './rider';

/** From A to Z on a single service day, each trip on a line of its own. */
async function journeys(
  trips: string[],
  more: Partial<FeedSpec> = {},
  at?: string,
) {
  const rider = await riderOf({
    trips: trips.map((calls, i) => ({ calls, route_id: `L${i}` })),
    services: { S: between(20270106) },
    ...more,
  });
  return rider.journeys('A', 'Z', at);
}

test('direct trips are sorted by arrival, five at most, from the chosen minute', async () => {
  const hourly = [10, 11, 12, 13].map((h) => `A ${h}:00 > Z ${h}:30`);
  const [slow, fast] = ['A 07:00 > Z 09:00', 'A 08:00 > Z 08:30'];
  expect(await journeys(['A 06:59 > Z 07:30', slow, fast, ...hourly])).toEqual([
    fast,
    slow,
    ...hourly.slice(0, 3),
  ]);
});

test('a rider leaves at the departure time and arrives at the arrival time', async () => {
  expect(
    await journeys(['X 07:50 > A 08:00/08:05 > Z 08:20/08:25 > Y 08:30']),
  ).toEqual(['A 08:05 > Z 08:20']);
});

test.each([
  ['runs the other way', ['Z 08:00 > A 08:30']],
  ['does not pick up', ['X 07:50 > A 08:00 {pickup_type=1} > Z 08:30']],
  ['does not set down', ['A 08:00 > Z 08:30 {drop_off_type=1} > Y 08:40']],
  [
    'does not set down at the change',
    ['A 08:00 > B 08:10 {drop_off_type=1} > C 08:15', 'B 08:20 > Z 08:30'],
  ],
  [
    'does not pick up at the change',
    ['A 08:00 > B 08:10', 'B 08:20 {pickup_type=1} > Z 08:30'],
  ],
  [
    'needs two changes',
    ['A 08:00 > B 08:10', 'B 08:20 > C 08:30', 'C 08:40 > Z 08:50'],
  ],
])('there is no journey on what %s', async (_, trips) => {
  expect(await journeys(trips)).toEqual([]);
});

test("the other mode's trips are not used", async () => {
  const routes = { L0: { route_type: 0 } };
  const trips = ['A 08:00 > Z 08:10', 'A 09:00 > Z 09:30'];
  expect(await journeys(trips, { routes })).toEqual([trips[1]]);
});

test('a loop is boarded at its last pass before the destination', async () => {
  expect(
    await journeys([
      'A 08:00 > B 08:10 > A 08:20 > Z 08:30 > A 08:40 > Z 08:50',
    ]),
  ).toEqual(['A 08:20 > Z 08:30']);
});

describe('a change', () => {
  const change = ['A 08:00 > B 08:10', 'B 08:12 > Z 08:30'];

  test('takes at least two minutes', async () => {
    expect(await journeys([...change, 'B 08:11:59 > Z 08:20'])).toEqual([
      change.join(', '),
    ]);
  });

  test('is not listed where a direct trip leaves as late and arrives as early', async () => {
    const direct = 'A 08:00 > Z 08:30';
    expect(await journeys([...change, direct])).toEqual([direct]);
  });

  test.each([
    ['leaves later', 'A 07:59 > Z 08:20'],
    ['arrives earlier', 'A 08:10 > Z 08:31'],
  ])('is listed where it %s than the direct trip', async (_, direct) => {
    expect(await journeys([...change, direct])).toContain(change.join(', '));
  });

  test('never pushes the earliest direct trip out of the five', async () => {
    const changes = [10, 11, 12, 13, 14, 15].flatMap((h) => [
      `A ${h}:00 > B ${h}:10`,
      `B ${h}:20 > Z ${h}:30`,
    ]);
    const found = await journeys([...changes, 'A 22:00 > Z 23:00']);
    expect(found).toHaveLength(5);
    expect(found[4]).toBe('A 22:00 > Z 23:00');
  });

  test('between two vehicles shows once, wherever else they meet', async () => {
    expect(
      await journeys([
        'A 08:00 > B 08:10 > C 08:20',
        'B 08:15 > C 08:25 > Z 08:40',
      ]),
    ).toHaveLength(1);
  });

  test("can be to the next service day's trip, across midnight", async () => {
    const services = { S: between(20270106, 20270107) };
    const trips = ['A 23:50 > B 24:10', 'B 00:15 > Z 00:30'];
    expect(await journeys(trips, { services })).toEqual([
      'A 23:50 > B 00:10, B 00:15 > Z 00:30',
    ]);
  });

  describe('between points 250 m apart', () => {
    const trips = [
      'A 08:00 > B1 08:10',
      'B2 08:12 > Z 08:30',
      'B2 08:14 > Z 08:40',
    ];
    const stops = (columns: object) => ({
      P: { location_type: 1, ...placed(1000) },
      B1: { stop_name: 'Bridge', ...placed(1000), ...columns },
      B2: { stop_name: 'Bridge', ...placed(1250), ...columns },
    });

    test('takes two minutes inside a parent station', async () => {
      expect(
        await journeys(trips, { stops: stops({ parent_station: 'P' }) }),
      ).toEqual([`${trips[0]}, ${trips[1]}`]);
    });

    test('takes the walk otherwise', async () => {
      expect(await journeys(trips, { stops: stops({}) })).toEqual([
        `${trips[0]}, ${trips[2]}`,
      ]);
    });
  });
});

test("after midnight, the day before's trips are still found", async () => {
  expect(await journeys(['A 25:00 > Z 25:30'], {}, '2027-01-07 00:30')).toEqual(
    ['A 01:00 > Z 01:30'],
  );
});

test('two platforms of one station are the same place, with no journey', async () => {
  const rider = await riderOf({
    trips: ['A1 08:00 > B 08:10 > A2 08:20'],
    stops: {
      A: { location_type: 1 },
      A1: { parent_station: 'A' },
      A2: { parent_station: 'A' },
    },
  });
  expect((await rider.station('A1')).id).toBe((await rider.station('A2')).id);
  expect(await rider.journeys('A1', 'A2')).toEqual([]);
});

describe('a leg', () => {
  const calls = 'X 07:50 > A 08:00 > Z 08:10 > Y 08:20';
  async function legOf(spec: FeedSpec) {
    const rider = await riderOf(spec);
    const { journeys } = await rider.plan('A', 'Z', WEDNESDAY, 'bus');
    return { rider, leg: await wholeLeg(rider.timetable, journeys[0].legs[0]) };
  }
  const near = (north: number, east = 0) => ({
    lat: expect.closeTo(point(north, east).lat, 4),
    lon: expect.closeTo(point(north, east).lon, 4),
  });

  test('is drawn along the ridden part of its shape', async () => {
    const corners = [
      [0, 0],
      [1200, 0],
      [1500, 400],
      [1800, 0],
      [3000, 0],
    ];
    const shapes = corners.map(([north, east], shape_pt_sequence) => ({
      shape_id: 'bend',
      shape_pt_sequence,
      shape_pt_lat: point(north, east).lat,
      shape_pt_lon: point(north, east).lon,
    }));
    const { rider, leg } = await legOf({
      trips: [{ calls, shape_id: 'bend' }],
      files: { 'shapes.txt': shapes },
    });
    expect(await legPath(rider.timetable, leg)).toEqual([
      near(1000),
      near(1200),
      near(1500, 400),
      near(1800),
      near(2000),
    ]);
  });

  test('is drawn from stop to stop without a shape', async () => {
    const { rider, leg } = await legOf({ trips: [calls] });
    const path = await legPath(rider.timetable, leg);
    expect([path[0], path.at(-1)]).toEqual([near(1000), near(2000)]);
  });

  test('is found again after a sync, unless it now leaves at another time', async () => {
    const { leg } = await legOf({ trips: [calls] });
    const arrivalIn = async (trips: string | string[], within = 0) => {
      const rider = await riderOf({ trips: [trips].flat() });
      const search = {
        from: await rider.station('A'),
        to: await rider.station('Z'),
        line: rider.timetable.lines[0],
        departureAt: leg.departure,
        arrivalAt: leg.arrival,
      };
      const { legs } = await findLegs(rider.timetable, [search], within);
      return legs && rider.clock(legs[0].arrival);
    };
    expect(await arrivalIn('A 08:00 > Z 08:13')).toBe('08:13');
    expect(await arrivalIn('A 08:01 > Z 08:10')).toBeUndefined();
    const shifted = ['A 07:57 > Z 08:07', 'A 08:05 > Z 08:10'];
    expect(await arrivalIn(shifted, 300)).toBe('08:07');
    expect(await arrivalIn(shifted, 120)).toBeUndefined();
  });
});
