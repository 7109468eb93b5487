import { findStation, planJourneys } from '@offline-transit/timetable/queries';
import { APRIL, MARCH, operator } from '../editions/operator';
import { instant } from '../publish/published';

const trips = ['A 08:00 > B 08:10', 'B 08:13 > Z 08:30', 'B 08:20 > Z 08:40'];
const minimum = { transfer_type: 2, min_transfer_time: 300 };
const files = {
  'transfers.txt': [{ from_stop_id: 'B', to_stop_id: 'B', ...minimum }],
};

test.each([
  [
    'the eve of its edition',
    [MARCH, { ...APRIL, files }],
    { leavingAt: instant('2026-03-31T22:00-07:00') },
    '2026-04-01T08:40',
  ],
  [
    'the morning after its edition',
    [{ ...MARCH, files }, APRIL],
    { arrivingBy: instant('2026-04-01T06:00-07:00') },
    '2026-03-31T08:40',
  ],
])('a minimum holds when asked on %s', async (_, editions, when, arrival) => {
  const metro = operator();
  const feed = editions.map((edition) => ({ ...edition, trips }));
  await metro.build('2026-03-20', feed);
  const timetable = await metro.open();
  const { journeys } = await planJourneys(timetable, {
    from: (await findStation(timetable, 'A'))!,
    to: (await findStation(timetable, 'Z'))!,
    mode: 'bus',
    ...when,
  });
  expect(journeys.map((journey) => journey.arrival)).toEqual([
    instant(`${arrival}-07:00`),
  ]);
});
