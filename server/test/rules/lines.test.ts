import {
  filterLines,
  findLine,
  lineDay,
  linesOf,
  loadLinePatterns,
} from '@offline-transit/timetable/queries';
import { onlyOn, type FeedSpec, type Row } from '../support/feed';
import { WEDNESDAY, riderOf } from './rider';

/** A feed with one trip on each of these routes. */
const serving = (routes: Record<string, Row>): FeedSpec => ({
  routes,
  trips: Object.keys(routes).map((route_id) => ({
    calls: 'A 08:00 > B 08:10',
    route_id,
  })),
});

const labelsOf = async (spec: FeedSpec) =>
  (await riderOf(spec)).timetable.lines.map((line) => line.label);

describe('modes', () => {
  test('follow the route type, and each keeps its true vehicle', async () => {
    const rail = [0, 1, 2, 5, 6, 7, 12, 100, 117, 400, 405, 900, 1300, 1400];
    const bus = [3, 4, 11, 200, 700, 715, 800, 1000, 1200, 1500];
    const { timetable } = await riderOf(
      serving(
        Object.fromEntries(
          [...rail, ...bus].map((t) => [t, { route_type: t }]),
        ),
      ),
    );
    const typesOf = (mode: 'rail' | 'bus') =>
      filterLines(timetable, mode, '').map((line) => line.type);
    expect([typesOf('rail'), typesOf('bus')]).toEqual([rail, bus]);
    expect(findLine(timetable, '4')?.vehicle).toBe('ferry');
  });

  test('can be overridden by the operator, by route or by type', async () => {
    const { timetable } = await riderOf(
      serving({ boat: { route_type: 4 }, express: {}, local: {} }),
      { modes: { express: 'rail', 'type:4': 'rail' } },
    );
    expect(timetable.lines.map((line) => [line.id, line.mode])).toEqual([
      ['boat', 'rail'],
      ['express', 'rail'],
      ['local', 'bus'],
    ]);
  });

  test("filter a mixed station's lines and departures, and the station list", async () => {
    const rider = await riderOf({
      trips: [
        { calls: 'A 08:00 > B 08:10', route_id: 'T' },
        'A 09:00 > C 09:10',
      ],
      routes: { T: { route_type: 0 } },
    });
    const lines = linesOf(await rider.station('A'), 'rail');
    expect(lines.map((line) => line.label)).toEqual(['T']);
    expect(await rider.times('A', WEDNESDAY, 'rail')).toEqual(['08:00']);
    expect(await rider.times('A', WEDNESDAY, 'bus')).toEqual(['09:00']);
    expect(await rider.names('', 'rail')).toEqual(['A', 'B']);
  });
});

describe('the list of lines', () => {
  test('has one line for routes with the same names and type', async () => {
    const seven = { route_short_name: '7' };
    const { timetable } = await riderOf(
      serving({
        a: seven,
        b: seven,
        c: { ...seven, route_type: 0 },
        d: { ...seven, route_long_name: 'Night' },
      }),
    );
    expect(timetable.lines.map((line) => line.routeIds).sort()).toEqual([
      ['a', 'b'],
      ['c'],
      ['d'],
    ]);
  });

  test("keeps two agencies' lines of one name apart", async () => {
    const feeds = ['East', 'West'].map((id) => ({ id, ...serving({ 7: {} }) }));
    const { timetable } = await riderOf(feeds);
    expect(timetable.lines.map((line) => line.id)).toEqual([
      'East:7',
      'West:7',
    ]);
  });

  test('leaves out lines and stops that no trip uses', async () => {
    const rider = await riderOf({
      trips: ['A 08:00 > B 08:10'],
      routes: { unused: {} },
      stops: { closed: {} },
    });
    expect(rider.timetable.lines.map((line) => line.id)).toEqual(['R']);
    expect(await rider.names()).toEqual(['A', 'B']);
  });

  test('goes by long name where short names are mostly itineraries', async () => {
    const names = (route_short_name: string, route_long_name: string) => ({
      route_short_name,
      route_long_name,
    });
    const spec = serving({
      a: names('Harbour > Centre > Hill', 'Coast'),
      b: names('Hill > Centre > Harbour', 'Coast'),
      c: names('Loop', 'Valley'),
    });
    expect(await labelsOf(spec)).toEqual(['Coast', 'Valley']);
  });

  test('sorts naturally, after the order that the feed gives', async () => {
    const spec = serving({
      10: {},
      2: {},
      B10: {},
      B9: {},
      Z: { route_sort_order: 1 },
      Y: { route_sort_order: 2 },
    });
    expect(await labelsOf(spec)).toEqual(['Z', 'Y', '2', '10', 'B9', 'B10']);
  });

  test('is filtered by typing, with the exact label first', async () => {
    const { timetable } = await riderOf(
      serving({
        1: { route_long_name: 'Pier 12' },
        12: {},
        3: { route_long_name: 'Théâtre' },
      }),
    );
    const found = (text: string) =>
      filterLines(timetable, 'bus', text).map((line) => line.label);
    expect([found('12'), found('theat'), found('%')]).toEqual([
      ['12', '1'],
      ['3'],
      [],
    ]);
  });
});

describe("a line's detail", () => {
  async function detailOf(spec: FeedSpec) {
    const rider = await riderOf(spec);
    const linePatterns = await loadLinePatterns(
      rider.timetable,
      rider.timetable.lines[0],
    );
    const ways = linePatterns.directions.map(
      ({ destinations, via, stations }) =>
        `to ${destinations.join(' or ')}${via ? ` via ${via}` : ''}: ${stations.map(({ name }) => name).join('')}`,
    );
    return { rider, linePatterns, ways };
  }

  test('names directions by destination, without direction ids too', async () => {
    const { ways } = await detailOf({
      trips: ['A 08:00 > B 08:10 > C 08:20', 'C 09:00 > B 09:10 > A 09:20'],
    });
    expect(ways.sort()).toEqual(['to A: CBA', 'to C: ABC']);
  });

  test('shows every stop of every branch, each branch in one piece', async () => {
    const { linePatterns, ways } = await detailOf({
      trips: [
        'A 08:00 > B 08:10 > C 08:20 > D 08:30',
        'A 09:00 > B 09:10 > C 09:20 > D 09:30',
        'A 10:00 > B 10:10 > X 10:20 > Y 10:30',
      ],
    });
    expect(ways).toEqual(['to D or Y: ABCDXY']);
    const { stops } = lineDay(
      linePatterns,
      linePatterns.directions[0],
      WEDNESDAY,
    );
    expect(stops[3].leadsToNext).toBe(false);
    expect(stops[4].branchesFrom?.name).toBe('B');
  });

  test('places stops that only some trips make, and is not named by a short working', async () => {
    const { ways } = await detailOf({
      trips: [
        'A 08:00 > C 08:20 > E 08:40',
        'A 09:00 > B 09:10 > C 09:20',
        'C 10:00 > D 10:10 > E 10:20',
      ],
    });
    expect(ways).toEqual(['to E: ABCDE']);
  });

  test('lists a stop once, though the busiest trips leave its place open', async () => {
    const [viaC, viaB] = ['C', 'B'].map(
      (id) => `A 08:00 > ${id} 08:10 > D 08:20`,
    );
    const all = 'A 09:00 > B 09:10 > C 09:20 > D 09:30';
    const again = (calls: string) => ({ calls, service_id: 'U' });
    const { ways } = await detailOf({
      trips: [
        viaC,
        again(viaC),
        viaC.replace('08:00', '07:00'),
        viaB,
        again(viaB),
        all,
      ],
      services: { S: onlyOn('monday'), U: onlyOn('sunday') },
    });
    expect(ways).toEqual(['to D: ABCD']);
  });

  test('lists a loop back to its start', async () => {
    const { ways } = await detailOf({
      trips: ['A 08:00 > B 08:10 > C 08:20 > D 08:30 > A 08:40'],
    });
    expect(ways).toEqual(['to A via C: ABCDA']);
  });

  test("gives a date's first and last trip, with where each starts and ends", async () => {
    const { rider, linePatterns } = await detailOf({
      trips: [
        'B 05:00 > C 05:10',
        'A 12:00 > B 12:10 > C 12:20',
        'A 24:30 > B 24:40',
        { calls: 'A 26:00 > B 26:10', service_id: 'U' },
      ],
      services: { U: onlyOn('saturday') },
    });
    const { first, last } = lineDay(
      linePatterns,
      linePatterns.directions[0],
      WEDNESDAY,
    );
    expect(
      [first!, last!].map(
        ({ from, to, at, arrival }) =>
          `${from.name} ${rider.clock(at)} > ${to.name} ${rider.clock(arrival)}`,
      ),
    ).toEqual(['B 05:00 > C 05:10', 'A 00:30 > B 00:40']);
  });

  test('counts once a trip that overlapping services repeat', async () => {
    const calls = 'A 08:00 > B 08:10';
    const { linePatterns } = await detailOf({
      trips: [calls, { calls, service_id: 'U' }],
    });
    expect(
      lineDay(linePatterns, linePatterns.directions[0], WEDNESDAY).tripCount,
    ).toBe(1);
  });
});
