import { journeys } from './network';
import { between, riderOf } from './rider';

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
  const routes = { L1: { route_type: 0 } };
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

describe('a trip with a change', () => {
  const change = ['A 08:00 > B 08:10', 'B 08:12 > Z 08:30'];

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

  test('between two vehicles shows once, even if they meet again a lap later', async () => {
    expect(
      await journeys([
        'A 08:00 > B 08:10 > A 08:20 > B 08:30',
        'B 08:15 > Z 08:25 > B 08:35 > Z 08:45',
      ]),
    ).toEqual(['A 08:00 > B 08:10, B 08:15 > Z 08:25']);
  });

  test('takes the vehicle that overtakes, on either leg', async () => {
    const trips = [
      { calls: 'A 08:00 > B 08:40', route_id: 'X' },
      { calls: 'A 08:05 > B 08:15', route_id: 'X' },
      { calls: 'B 08:20 > Z 09:30', route_id: 'Y' },
      { calls: 'B 08:25 > Z 08:35', route_id: 'Y' },
    ];
    expect(await journeys(trips)).toEqual([
      'A 08:05 > B 08:15, B 08:25 > Z 08:35',
    ]);
  });

  test('never waits a night for a vehicle that a later start would catch', async () => {
    const services = { S: between(20270106, 20270107) };
    const trips = [
      'A 08:00 > B 08:10',
      'A 20:00 > B 20:10',
      'B 08:20 > Z 08:30',
    ];
    expect(await journeys(trips, { services })).toEqual([
      `${trips[0]}, ${trips[2]}`,
    ]);
  });

  test("can be to the next service day's trip, across midnight", async () => {
    const services = { S: between(20270106, 20270107) };
    const trips = ['A 23:50 > B 24:10', 'B 00:15 > Z 00:30'];
    expect(await journeys(trips, { services })).toEqual([
      'A 23:50 > B 00:10, B 00:15 > Z 00:30',
    ]);
  });
});

test("after midnight, the day before's trips are still found", async () => {
  expect(await journeys(['A 25:00 > Z 25:30'], {}, '2027-01-07 00:30')).toEqual(
    ['A 01:00 > Z 01:30'],
  );
});

test('a trip is listed if it leaves within 24 hours', async () => {
  const trips = ['A 07:00 > Z 07:30', 'A 07:01 > Z 07:31'];
  expect(await journeys(trips, {}, '2027-01-05 07:00')).toEqual([trips[0]]);
});

test("a change to the next day's trip is timed across a change of the clocks", async () => {
  // Sunday's times count from 01:00, so its 01:12 is Saturday's 26:12.
  const trips = [
    { calls: 'A 25:50 > B 26:10', service_id: 'Sat' },
    { calls: 'B 01:11 > Z 01:20', service_id: 'Sun' },
    { calls: 'B 01:12 > Z 01:30', service_id: 'Sun' },
  ];
  const services = { Sat: between(20261031), Sun: between(20261101) };
  expect(await journeys(trips, { services }, '2026-11-01 00:00')).toEqual([
    'A 01:50 > B 01:10, B 01:12 > Z 01:30',
  ]);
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
