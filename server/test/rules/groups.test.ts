import type { FeedSpec } from '../support/feed';
import { WEDNESDAY, riderOf } from './rider';

async function groupsAt(stop: string, spec: FeedSpec, from = WEDNESDAY) {
  const { groups } = await (await riderOf(spec)).schedule(stop, from);
  return groups.map(
    ({ group: { line, headsign, via, aside } }) =>
      `${line.label}: ${headsign}${via ? ` via ${via}` : ''}${aside ? ` (${aside})` : ''}`,
  );
}

describe('the headsign', () => {
  const trip = (calls: string, trip_headsign = '') => ({
    trips: [{ calls, trip_headsign }],
    stops: {
      C: { stop_name: 'Harbour bay 2', parent_station: 'H' },
      H: { stop_name: 'Harbour', location_type: 1 },
    },
  });

  test("is the call's own, else the trip's", async () => {
    const spec = trip(
      'A 08:00 {stop_headsign=Centre} > B 08:10 > C 08:20',
      'Seafront',
    );
    expect(await groupsAt('A', spec)).toEqual(['R: Centre']);
    expect(await groupsAt('B', spec)).toEqual(['R: Seafront']);
  });

  test("is else the last station's name, not its platform's", async () => {
    const spec = trip('A 08:00 > C 08:20');
    expect(await groupsAt('A', spec)).toEqual(['R: Harbour']);
  });

  test.each(['Outbound', 'NORTHBOUND', 'Sud'])(
    '"%s" is only a direction, and gains that name',
    async (sign) => {
      const spec = trip('A 08:00 > C 08:20', sign);
      expect(await groupsAt('A', spec)).toEqual([`R: ${sign} to Harbour`]);
    },
  );

  test('is left alone where a direction is part of a name', async () => {
    const spec = trip('A 08:00 > C 08:20', 'North Beach');
    expect(await groupsAt('A', spec)).toEqual(['R: North Beach']);
  });

  test('ignores stop headsigns that only name the next stop, and the report says so', async () => {
    const spec = trip(
      'A 08:00 {stop_headsign=B} > B 08:10 {stop_headsign=D} > D 08:15 {stop_headsign=E} > E 08:20',
      'Seafront',
    );
    expect(await groupsAt('A', spec)).toEqual(['R: Seafront']);
    expect((await riderOf(spec)).report.notes.join()).toMatch(/headsign/i);
  });
});

describe('a circle under one headsign', () => {
  const circle = (directions: (number | undefined)[]) => ({
    trips: [
      'A 08:00 > B 08:10 > C 08:20 > D 08:30 > A 08:40',
      'A 08:05 > D 08:15 > C 08:25 > B 08:35 > A 08:45',
    ].map((calls, i) => ({
      calls,
      trip_headsign: 'Circle',
      direction_id: directions[i],
    })),
  });

  test.each([
    ['with', [0, 1]],
    ['without', []],
  ])('is two groups told apart by via, %s direction ids', async (_, ids) => {
    expect(await groupsAt('C', circle(ids))).toEqual([
      'R: Circle via D',
      'R: Circle via B',
    ]);
  });
});

test('groups that share their next stop are told apart where they part', async () => {
  const trips = [
    'A 08:00 > B 08:10 > C 08:20 > D 08:30 > A 08:40',
    'A 08:05 > B 08:15 > D 08:25 > C 08:35 > A 08:45',
  ].map((calls, direction_id) => ({ calls, direction_id }));
  expect(await groupsAt('A', { trips })).toEqual(['R: A via C', 'R: A via D']);
});

describe('two lines of one label that go the same way', () => {
  const trips = [
    { calls: 'A 08:00 > B 08:10', route_id: '1' },
    { calls: 'A 09:00 > B 09:10', route_id: '2' },
  ];
  const routes = (column: string) => ({
    1: { route_short_name: 'R', [column]: 'East' },
    2: { route_short_name: 'R', [column]: 'West' },
  });
  const agencies = ['East', 'West'].map((name) => ({
    agency_id: name,
    agency_name: name,
    agency_timezone: 'America/Los_Angeles',
  }));

  test.each([
    ['agency_id', { 'agency.txt': agencies }],
    ['route_long_name', {}],
  ])('are told apart by %s', async (column, files) => {
    const spec = { trips, routes: routes(column), files };
    expect(await groupsAt('A', spec)).toEqual(['R: B (East)', 'R: B (West)']);
  });
});

test('two directions that go the same way from here are one group, with one last', async () => {
  const rider = await riderOf({
    trips: [
      { calls: 'X 07:50 > A 08:00 > B 08:10', direction_id: 0 },
      { calls: 'Y 21:50 > A 22:00 > B 22:10', direction_id: 1 },
    ],
  });
  const { groups } = await rider.schedule('A');
  expect(groups).toMatchObject([
    {
      group: { headsign: 'B', via: null },
      departures: [{ last: false }, { last: true }],
    },
  ]);
});

test('groups are in the order of the lines, also once one has ended', async () => {
  const trips = [
    { calls: 'A 06:00 > B 06:10', route_id: '1' },
    { calls: 'A 07:00 > B 07:10', route_id: '2' },
    { calls: 'A 14:00 > B 14:10', route_id: '2' },
    { calls: 'A 13:00 > B 13:10', route_id: '3' },
  ];
  expect(await groupsAt('A', { trips }, `${WEDNESDAY} 12:00`)).toEqual([
    '1: B',
    '2: B',
    '3: B',
  ]);
});
