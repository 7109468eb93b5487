import { changesOf } from '@offline-transit/timetable/queries';
import { journeys, networkOf } from './network';
import { between } from './rider';

const IN = 'A 08:00 > B 08:10';
const OUT = 'B 08:11 > Z 08:30';

const block = (...trips: string[]) =>
  trips.map((calls) => ({ calls, block_id: 'V' }));
const linked = (type: number) => ({ transfers: [`,,${type},,,,T1,T2`] });

test("a block's next trip needs no minutes, and names its own line", async () => {
  const rider = await networkOf(block(IN, OUT), { transfers: ['B,B,2,300'] });
  const [journey] = (await rider.plan('A', 'Z')).journeys;
  expect(changesOf(journey)).toBe(0);
  expect(journey.legs).toMatchObject([
    { stayAboard: false, trip: { line: { label: 'L1' } } },
    { stayAboard: true, changeSeconds: 0, trip: { line: { label: 'L2' } } },
  ]);
});

test.each([
  ['at once', 'B 08:10 > Z 08:30', ' + '],
  ['after 5 minutes', 'B 08:15 > Z 08:30', ' + '],
  ['any later, with a change', 'B 08:15:01 > Z 08:30', ', '],
])("a block's next trip is ridden %s", async (_, next, joint) => {
  expect(await journeys(block(IN, next))).toEqual([
    IN + joint + next.replace(':01', ''),
  ]);
});

test.each([
  ['belongs to no block', [IN, OUT], {}],
  ['leaves from another stop', block(IN, 'C 08:11 > Z 08:30'), {}],
  [
    'turns back',
    block(
      'A 08:00 > C 08:05 > B 08:10',
      'B 08:11 > C 08:12 {pickup_type=1} > Z 08:30',
    ),
    {},
  ],
  ['is ruled out by type 5', block(IN, OUT), linked(5)],
  [
    'runs on another day',
    [...block(IN), { ...block(OUT)[0], service_id: 'Old' }],
    { services: { S: between(20270106), Old: between(20270105) } },
  ],
  [
    'is of the other mode',
    block(IN, OUT),
    { routes: { L2: { route_type: 0 } } },
  ],
])('nobody stays aboard for a trip that %s', async (_, trips, more) => {
  expect(await journeys(trips, more)).toEqual([]);
});

test('type 4 needs no block, and allows a longer wait', async () => {
  const next = 'B 08:25 > Z 08:30';
  expect(await journeys([IN, next], linked(4))).toEqual([`${IN} + ${next}`]);
});

test("type 4 can lead to the next service day's trip", async () => {
  const more = { ...linked(4), services: { S: between(20270106, 20270107) } };
  expect(
    await journeys(['A 23:50 > B 24:10', 'B 00:11 > Z 00:30'], more),
  ).toEqual(['A 23:50 > B 00:10 + B 00:11 > Z 00:30']);
});

test('nobody need get off or on where the trips meet', async () => {
  const trips = block(
    `${IN} {drop_off_type=1}`,
    'B 08:11 {pickup_type=1} > Z 08:30',
  );
  expect(await journeys([...trips, 'B 09:00 > C 09:10'])).toEqual([
    `${IN} + ${OUT}`,
  ]);
});

test('it leaves the one change of the list free', async () => {
  const [second, third] = ['B 08:11 > C 08:20', 'C 08:21 > D 08:30'];
  const last = 'D 08:35 > Z 08:50';
  expect(await journeys([...block(IN, second, third), last])).toEqual([
    `${IN} + ${second} + ${third}, ${last}`,
  ]);
});

test('a ride through is direct, so it is listed though overtaken', async () => {
  const fast = 'A 08:05 > Z 08:20';
  expect(await journeys([...block(IN, OUT), fast])).toEqual([
    fast,
    `${IN} + ${OUT}`,
  ]);
});
