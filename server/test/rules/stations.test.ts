import { findStops } from '@offline-transit/timetable/queries';
import { placed, type FeedSpec, type Row } from '../support/feed';
import { riderOf } from './rider';

const named = (stop_name: string, north: number, more: Row = {}) => ({
  stop_name,
  ...placed(north),
  ...more,
});
const parent = (name: string, north: number) =>
  named(name, north, { location_type: 1 });

/** Each boarding point has its own trip, to a terminus far away. */
function separately(stops: Record<string, Row>): FeedSpec {
  return {
    stops: { ...stops, Z: named('Terminus', -20_000) },
    trips: Object.keys(stops)
      .filter((id) => !stops[id].location_type)
      .map((id) => `${id} 08:00 > Z 09:00`),
  };
}

/** These ids grouped by station, such as `ab c`. */
async function grouping(ids: string, spec: FeedSpec) {
  const rider = await riderOf(spec);
  const groups = new Map<string, string>();
  for (const id of ids) {
    const station = await rider.station(id);
    groups.set(station.id, (groups.get(station.id) ?? '') + id);
  }
  return [...groups.values()].join(' ');
}

test('stops of one name close together are a station, and a namesake far off is another', async () => {
  const spec = separately({
    a: named('Main & 1st (NB)', 0),
    b: named('1st & Main', 25),
    c: named('Main & 1st', 5000),
  });
  expect(await grouping('abc', spec)).toBe('ab c');
});

test.each([
  ['Comédie', 'COMEDIE', 'ab'],
  ["St. John's", 'St Johns', 'ab'],
  ['FLATBUSH AV/CHURCH AV', 'CHURCH AV/FLATBUSH AV', 'ab'],
  ['Market Square Northbound', 'Market Square (SB)', 'ab'],
  ['Transit Center Bay 1', 'Transit Center - Bay 12', 'ab'],
  ['Town Hall A', 'Town Hall B', 'ab'],
  ['Town Hall_1', 'Town Hall_2', 'ab'],
  ['METRO (ORIENTE)', 'METRO (PONIENTE)', 'ab'],
  ['FERRY/RAMP C S46 & S96', 'FERRY/RAMP D', 'ab'],
  ['Plaza / Lane 1', 'Plaza/Bay 3', 'ab'],
  ['Airport - Gate 2 12, 14', 'Airport', 'ab'],
  ['Park Lane A', 'Park Lane', 'ab'],
  ['86 ST/BAY 20 ST', '86 ST/BAY 22 ST', 'a b'],
  ['BAY RIDGE AV/6 AV', 'BAY RIDGE AV/7 AV', 'a b'],
  ['FRONT ST/DOCK ST', 'FRONT ST/BAY ST', 'a b'],
  ['Front St & Dock St', 'Front St & Bay Rd', 'a b'],
  ['TREMONT AV/LANE AV', 'TREMONT AV', 'a b'],
  ['Airport/Terminal B', 'Airport/Gate B', 'a b'],
  ['Av J', 'Av K', 'a b'],
  ['Ocean Pkwy/Avenue J', 'Ocean Pkwy/Avenue K', 'a b'],
  ['Main & 1st', 'Main & 2nd', 'a b'],
  ['Pier 11', 'Pier 17', 'a b'],
  ['Gare', 'Gare Routière', 'a b'],
])('"%s" beside "%s" groups as "%s"', async (first, second, groups) => {
  const spec = separately({ a: named(first, 0), b: named(second, 40) });
  expect(await grouping('ab', spec)).toBe(groups);
});

test('a station of bays goes by their shared name, and each keeps its label', async () => {
  const labels = ['FERRY/RAMP A', 'FERRY/RAMP B', 'FERRY/RAMP B S51 & S81'];
  const [a, b, c] = labels.map((label, i) => named(label, i * 40));
  const { timetable, station } = await riderOf(separately({ a, b, c }));
  const ferry = await findStops(timetable, (await station('c')).id);
  expect(ferry.station.name).toBe('FERRY');
  expect(ferry.stops.map(({ name }) => name)).toEqual(labels);
});

test('every pair in a station is within 300 m, so no chain forms', async () => {
  const spec = separately({
    a: named('Long Road', 0),
    b: named('Long Road', 190),
    c: named('Long Road', 390),
  });
  expect(await grouping('abc', spec)).toBe('ab c');
});

test.each([
  [140, 'ab'],
  [160, 'a b'],
])(
  'namesakes called at in a row, %d m apart, group as "%s"',
  async (m, groups) => {
    const spec = {
      stops: { a: named('Park', 0), b: named('Park', m) },
      trips: ['a 08:00 > b 08:01 > Z 09:00'],
    };
    expect(await grouping('ab', spec)).toBe(groups);
  },
);

describe('parent stations', () => {
  const transfer = (from_stop_id: string, to_stop_id: string) => ({
    from_stop_id,
    to_stop_id,
    transfer_type: 2,
  });
  const twoParents = (metres: number) =>
    separately({
      P: parent('Canal St', 0),
      Q: parent('Canal St', metres),
      a: named('Canal St', 0, { parent_station: 'P' }),
      b: named('Canal St', metres, { parent_station: 'Q' }),
    });

  test('hold their children, whatever their names and distance', async () => {
    const spec = separately({
      P: parent('Central', 0),
      a: named('Platform 1', 0, { parent_station: 'P' }),
      b: named('Coach stand', 450, { parent_station: 'P' }),
    });
    expect(await grouping('Pab', spec)).toBe('Pab');
    expect(await (await riderOf(spec)).names()).toEqual([
      'Central',
      'Terminus',
    ]);
  });

  test('of one name join only within 150 m', async () => {
    expect(await grouping('ab', twoParents(140))).toBe('ab');
    expect(await grouping('ab', twoParents(200))).toBe('a b');
  });

  test.each([200, 400, 1500])(
    'of one name that a transfer links are one, at %d m',
    async (metres) => {
      const files = { 'transfers.txt': [transfer('P', 'Q')] };
      expect(await grouping('ab', { ...twoParents(metres), files })).toBe('ab');
    },
  );

  test('that are linked join before a bus stop at one end can part them', async () => {
    const spec = separately({
      ...twoParents(400).stops,
      c: named('Canal St', -20),
    });
    const files = { 'transfers.txt': [transfer('P', 'Q')] };
    expect(await grouping('abc', { ...spec, files })).toBe('ab c');
  });

  test.each([
    ['one way each', ['a 08:00 > Z 09:00', 'Z 08:00 > b 09:00'], 200, 'ab'],
    ['one way each', ['a 08:00 > Z 09:00', 'Z 08:00 > b 09:00'], 310, 'a b'],
    [
      'both ways',
      ['Z 08:00 > a > Z 09:00', 'Z 08:00 > b > Z 09:00'],
      200,
      'a b',
    ],
  ])(
    'of one name, served %s as in %j and %d m apart, group as "%s"',
    async (_, trips, metres, groups) => {
      expect(await grouping('ab', { ...twoParents(metres), trips })).toBe(
        groups,
      );
    },
  );

  test('have entrances and nodes that are never stations, and may lack a place', async () => {
    const inside = { parent_station: 'P' };
    const rider = await riderOf(
      separately({
        P: parent('Central', 0),
        a: named('Central', 0, inside),
        e: named('Side door', 50, { ...inside, location_type: 2 }),
        n: { ...inside, location_type: 3, stop_lat: '', stop_lon: '' },
      }),
    );
    expect(await rider.names()).toEqual(['Central', 'Terminus']);
  });
});

test('each boarding point keeps its own name, code, heading and position', async () => {
  const { timetable, station } = await riderOf({
    stops: {
      a: named('Main & 1st (NB)', 0, { stop_code: '101' }),
      b: named('1st & Main', 25, { stop_code: '102' }),
      N: placed(900),
      S: placed(-900),
    },
    trips: ['a 08:00 > N 08:10', 'b 08:00 > S 08:10'],
  });
  const { stops } = (await findStops(timetable, (await station('a')).id))!;
  expect(stops).toMatchObject([
    { id: 'a', name: 'Main & 1st (NB)', code: '101', heading: 0 },
    { id: 'b', name: '1st & Main', code: '102', heading: 180 },
  ]);
  expect(stops[1].lat).toBeCloseTo(+placed(25).stop_lat, 6);
});

describe('across feeds', () => {
  const twoFeeds = (name: string, metres: number) =>
    riderOf([
      { id: 'x', ...separately({ 1: named('Harbour', 0) }) },
      { id: 'y', ...separately({ 1: named(name, metres) }) },
    ]);

  test('stops of one name and place are one station', async () => {
    const rider = await twoFeeds('HARBOUR', 30);
    expect((await rider.station('x:1')).id).toBe(
      (await rider.station('y:1')).id,
    );
  });

  test('the same id names different stops', async () => {
    const rider = await twoFeeds('Hill', 10_000);
    expect((await rider.station('x:1')).name).toBe('Harbour');
    expect((await rider.station('y:1')).name).toBe('Hill');
    expect(await rider.station('1')).toBeUndefined();
  });
});

test('ids are text, so 1, 01 and 1.0 are three stops', async () => {
  const rider = await riderOf({ trips: ['1 08:00 > 01 08:10 > 1.0 08:20'] });
  expect(await rider.times('01')).toEqual(['08:10']);
  expect(await rider.names()).toHaveLength(3);
});
