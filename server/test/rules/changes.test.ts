import { placed } from '../support/feed';
import { networkOf, type More } from './network';

/**
 * The minutes that a change takes from T1 at B1 to line `Y` at B2, which leaves
 * every minute. Undefined where there is no journey.
 */
async function minutesToChange(more: More) {
  const onward = [1, 2, 3, 4, 5, 6, 7, 8, 9].map((minute) => ({
    calls: `B2 08:1${minute} > Z 08:3${minute}`,
    route_id: 'Y',
  }));
  const rider = await networkOf(['A 08:00 > B1 08:10', ...onward], more);
  const [first, second] = (await rider.plan('A', 'Z')).journeys[0]?.legs ?? [];
  return first && (second.departure - first.arrival) / 60;
}

/** B1 and B2, 250 m apart, which is a walk of 4 minutes. */
const apart = (columns: object = {}, second = columns) => ({
  P: { location_type: 1, ...placed(1000) },
  Q: { location_type: 1, ...placed(1250) },
  B1: { ...placed(1000), ...columns },
  B2: { ...placed(1250), ...second },
});
const PARENT = apart({ parent_station: 'P' });
const NAMESAKES = apart({ stop_name: 'Bridge' });
const TWO_PARENTS = apart({ parent_station: 'P' }, { parent_station: 'Q' });

test('a change takes two whole minutes', async () => {
  const trips = ['A 08:00 > B 08:10', 'B 08:12 > Z 08:30'];
  const rider = await networkOf([...trips, 'B 08:11:59 > Z 08:20']);
  expect(await rider.journeys('A', 'Z')).toEqual([trips.join(', ')]);
});

test('with B,B,2,300, a train 4 minutes later is not offered', async () => {
  const trips = ['A 08:00 > B 08:10', 'B 08:15 > Z 08:30'];
  const rider = await networkOf([...trips, 'B 08:14 > Z 08:20'], {
    transfers: ['B,B,2,300'],
  });
  const [journey, ...others] = (await rider.plan('A', 'Z')).journeys;
  expect([rider.told(journey), others]).toEqual([trips.join(', '), []]);
  expect(journey.legs.map((leg) => leg.changeSeconds)).toEqual([0, 300]);
});

test.each([
  ['inside a parent station', PARENT, [], 2],
  ['between namesakes, as the walk', NAMESAKES, [], 4],
  ['between stations that nothing links', apart(), [], undefined],
  ['between linked stops, as the walk', apart(), ['B1,B2,0'], 4],
  ['between stops linked the other way', apart(), ['B2,B1,2,420'], 4],
  ['between linked parents', TWO_PARENTS, ['P,Q,2,360'], 6],
  ['with a minimum under the walk', apart(), ['B1,B2,2,180'], 3],
  ['with a minimum under 2 minutes', apart(), ['B1,B2,2,0'], 2],
  ['that is timed', PARENT, ['B1,B2,1'], 2],
  ["with the parent's minimum", PARENT, ['P,P,2,301'], 6],
  ['that is forbidden', PARENT, ['P,P,3'], undefined],
  ['that is forbidden the other way', PARENT, ['B2,B1,3'], 2],
  ['linked only by a row that forbids', apart(), ['B2,B1,3'], undefined],
  ['linked only through a third', apart(), ['B1,A,0', 'A,B2,0'], undefined],
])('a change %s', async (_, stops, transfers, minutes) => {
  expect(await minutesToChange({ stops, transfers })).toBe(minutes);
});

describe('the most specific row wins', () => {
  // Each is more specific, and laxer, than the one before it.
  const ROWS = [
    ['stations', 'P,P,3', undefined],
    ['stops', 'B1,B2,2,480', 8],
    ['one route', 'P,P,2,420,,Y', 7],
    ['both routes', 'P,P,2,360,L1,Y', 6],
    ['one trip', 'P,P,2,300,,,T1', 5],
    ['a trip and a route', 'P,P,2,240,,Y,T1', 4],
    ['both trips', 'P,P,1,,,,T1,T3', 2],
  ] as const;

  test.each(ROWS)('%s', async (_, row, minutes) => {
    const rows = ROWS.map(([, each]) => each);
    const transfers = rows.slice(0, rows.indexOf(row) + 1);
    expect(await minutesToChange({ stops: PARENT, transfers })).toBe(minutes);
  });

  test.each([
    ['a trip can be forbidden alone', ['P,P,3,,,,T1,T3'], 3],
    ["another route's row does not count", ['P,P,2,420,Y,Y'], 2],
    ['of two equals, the longer', ['P,P,2,180,L1', 'P,P,2,300,,Y'], 5],
  ])('%s', async (_, transfers, minutes) => {
    expect(await minutesToChange({ stops: PARENT, transfers })).toBe(minutes);
  });
});

test('a forbidden change is not offered as a walk', async () => {
  const trips = ['A 08:00 > B1 08:10', 'B2 08:20 > Z 08:30'];
  const othersWith = async (transfers: string[]) => {
    const stops = { ...apart(), Z: placed(5000) };
    const rider = await networkOf(trips, { stops, transfers });
    return (await rider.route('A', 'Z')).others.map(rider.told);
  };
  expect(await othersWith([])).toEqual([trips.join(', ')]);
  expect(await othersWith(['B1,B2,3'])).toEqual([]);
});
