import { placed, type FeedSpec } from '../support/feed';
import { networkOf, type More } from './network';
import { WEDNESDAY } from './rider';

async function shown(trips: FeedSpec['trips'], more?: More, when?: string) {
  const rider = await networkOf(trips, more);
  const { list, others, gain } = await rider.route('A', 'Z', when);
  return {
    list: list.map(rider.told),
    others: others.map(rider.told),
    gain,
    walks: others[0]?.walks.map(
      ({ before, from, to, distanceM, walkMin }) =>
        `${before}: ${from.id} > ${to.id}, ${distanceM} m, ${walkMin} min`,
    ),
    times:
      others[0] && [others[0].departure, others[0].arrival].map(rider.clock),
  };
}

/** Trips from A to Z with so many changes, leaving on the hour and taking 55 minutes. */
function chain(changes: number, hour = '08') {
  const stops = ['A', ...'BCDEF'.slice(0, changes), 'Z'];
  return stops.slice(1).map((to, i) => {
    const arrival = to === 'Z' ? 5 : i;
    return `${stops[i]} ${hour}:${i}0 > ${to} ${hour}:${arrival}5`;
  });
}

describe('Other ways', () => {
  test.each([2, 4])('have a journey with %i changes', async (changes) => {
    expect(await shown(chain(changes))).toMatchObject({
      list: [],
      others: [chain(changes).join(', ')],
    });
  });

  test('have none with 5', async () => {
    expect((await shown(chain(5))).others).toEqual([]);
  });

  test('are three at most', async () => {
    const hours = ['10', '11', '12', '13'];
    const { others } = await shown(hours.flatMap((hour) => chain(2, hour)));
    expect(others).toEqual(
      hours.slice(0, 3).map((hour) => chain(2, hour).join(', ')),
    );
  });

  test.each([
    ['A 08:00 > Z 09:00', undefined, 1],
    ['A 08:00 > Z 08:59', undefined, 0],
    ['A 07:55 > Z 08:55', `by ${WEDNESDAY} 09:00`, 1],
    ['A 07:56 > Z 08:55', `by ${WEDNESDAY} 09:00`, 0],
  ])('must gain 5 minutes on %s (%s)', async (direct, when, count) => {
    const { list, others } = await shown([...chain(2), direct], {}, when);
    expect([list, others.length]).toEqual([[direct], count]);
  });

  describe('walk', () => {
    const trips = [
      'B 08:00 > C 08:10',
      'D 08:15 > E 08:30',
      'Z 06:00 > A 06:30',
    ];
    const stops = (first: number, between: number, last: number) => ({
      A: placed(0),
      B: placed(first),
      C: placed(2000),
      D: placed(2000 + between),
      E: placed(5000 - last),
      Z: placed(5000),
    });

    test('up to 400 m at each end and between stops', async () => {
      expect(await shown(trips, { stops: stops(81, 400, 400) })).toMatchObject({
        list: [],
        others: ['B 08:00 > C 08:10, D 08:15 > E 08:30'],
        walks: [
          '0: A > B, 81 m, 2 min',
          '1: C > D, 400 m, 5 min',
          '2: E > Z, 400 m, 5 min',
        ],
        times: ['07:58', '08:35'],
      });
    });

    test.each([
      [401, 80, 80],
      [80, 401, 80],
      [80, 80, 401],
    ])('no further: %i, %i and %i m', async (...metres) => {
      const { others } = await shown(trips, { stops: stops(...metres) });
      expect(others).toEqual([]);
    });

    test('only where there is time to reach the first stop', async () => {
      const more = { stops: stops(81, 80, 80) };
      const { others } = await shown(trips, more, `${WEDNESDAY} 07:59`);
      expect(others).toEqual([]);
    });
  });
});

describe('the other mode', () => {
  const TRAM = 'A 08:00 > Z 08:30';
  const routes = { L1: { route_type: 0 } };

  test.each([
    ['gives the only journey', 'Z 08:00 > A 08:30', 'journey'],
    ['saves 15 minutes', 'A 08:00 > Z 08:45', 'faster'],
    ['saves 14', 'A 08:00 > Z 08:44', undefined],
  ])('stays out where it %s, and its offer is right', async (_, bus, gain) => {
    const found = await shown([TRAM, bus], { routes });
    expect([...found.list, ...found.others]).not.toContain(TRAM);
    expect(found.gain).toBe(gain);
  });

  test('is not offered for what Other ways already gain', async () => {
    const trips = ['A 08:00 > Z 08:50', 'A 08:00 > Z 10:00', ...chain(2)];
    expect((await shown(trips, { routes })).gain).toBeUndefined();
  });

  test('joins in when asked for', async () => {
    const trips = ['A 08:00 > B 08:10', 'B 08:15 > Z 08:30'];
    const rider = await networkOf(trips, { routes });
    expect(await rider.journeys('A', 'Z', undefined, 'all')).toEqual([
      trips.join(', '),
    ]);
  });
});
