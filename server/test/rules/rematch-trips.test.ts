import { findTrip, rematchTrip } from '@offline-transit/timetable/queries';
import { placed } from '../support/feed';
import { riderOf } from './rider';

const stops = Object.fromEntries(
  [...'ABCDEF'].map((id, index) => [id, placed(index * 1000)]),
);

/** The trip at `time` that makes these calls, a minute apart. */
const trip = (text: string) => {
  const [time, calls] = text.split(' ');
  return [...calls]
    .map((id, at) => `${id} ${time.slice(0, 4)}${at}`)
    .join(' > ');
};

test.each([
  ['moves', '08:10 ABCD', ['08:20 ABCD', '08:30 ABCD'], '08:20'],
  ['loses its next stop', '08:10 ABCD', ['08:10 ACD'], '08:10'],
  ['calls there twice', '08:10 ABCAD', ['08:10 ABCAD'], '08:10'],
  ['circles', '08:10 ABCDEFA', ['08:10 AFEDCBA', '08:20 ABCDEFA'], '08:20'],
  ['is left with a short working', '08:10 ABCD', ['08:10 AB'], undefined],
  ['moves too far', '08:10 ABCD', ['08:50 ABCD'], undefined],
])('a trip from A that %s', async (_, old, trips, leaves) => {
  const before = await riderOf({ stops, trips: [trip(old)] });
  const after = await riderOf({ stops, trips: trips.map(trip) });
  const [{ tripId, serviceDate }] = (await before.schedule('A')).departures;
  const earlier = await findTrip(before.timetable, tripId, serviceDate);
  const found = await rematchTrip(after.timetable, earlier!);
  const boarding = found?.stopTimes[found.boardingIndex];
  expect(boarding && after.clock(boarding.departure)).toBe(leaves);
});
