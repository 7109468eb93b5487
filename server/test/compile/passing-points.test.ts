import { findTrip } from '@offline-transit/timetable/queries';
import { WEDNESDAY, riderOf, type Rider } from '../rules/rider';
import { placed } from '../support/feed';

const CLOSED = '{pickup_type=1, drop_off_type=1}';

/** The first trip from a stop, with `x` where nobody may get off or on. */
async function tripFrom(rider: Rider, stop: string) {
  const [{ tripId }] = (await rider.schedule(stop)).departures;
  const { stopTimes } = await findTrip(rider.timetable, tripId, WEDNESDAY);
  const time = (at: number, how: string) =>
    how === 'none' ? 'x' : rider.clock(at);
  return stopTimes
    .map(
      ({ stop, arrival, dropOff, departure, pickup }) =>
        `${stop.id} ${time(arrival, dropOff)}/${time(departure, pickup)}`,
    )
    .join(' > ');
}

test('a point where no trip picks up or sets down is in no list or trip', async () => {
  const rider = await riderOf({
    trips: [`A 08:00 > Yard 08:05 ${CLOSED} > B 08:10/08:12 > C 08:20`],
  });
  expect(await rider.names()).toEqual(['A', 'B', 'C']);
  expect(await rider.station('Yard')).toBeUndefined();
  expect(await tripFrom(rider, 'A')).toBe(
    'A x/08:00 > B 08:10/08:12 > C 08:20/x',
  );
  expect(rider.report.notes.join()).toMatch(/no trip picks up.*stop Yard/);
});

test('a stop that some trip serves stays in those that pass it', async () => {
  const rider = await riderOf({
    trips: [`A 08:00 > B 08:05 ${CLOSED} > C 08:10`, 'A 09:00 > B 09:05'],
  });
  expect(await tripFrom(rider, 'A')).toBe('A x/08:00 > B x/x > C 08:10/x');
});

test('a trip from and to a yard begins and ends at its stops', async () => {
  const rider = await riderOf({
    trips: [
      'Out 07:50 {pickup_type=1} > A 08:00 > B 08:10 > In 08:20 {drop_off_type=1}',
    ],
  });
  expect(await tripFrom(rider, 'A')).toBe('A x/08:00 > B 08:10/x');
  expect(await rider.times('B')).toEqual([]);
  expect((await rider.schedule('A')).groups[0].group.headsign).toBe('B');
});

test('its time still places blank ones, and starts frequencies', async () => {
  const calls = `Yard 00:00 ${CLOSED} > A 00:10 > B > Bridge 00:14 ${CLOSED} > C 00:50`;
  const every = { start_time: '11:00', end_time: '12:00', headway_secs: 1800 };
  const rider = await riderOf({ trips: [{ calls, frequencies: [every] }] });
  expect(await rider.times('A')).toEqual(['11:10', '11:40']);
  expect(await rider.times('B')).toEqual(['11:12', '11:42']);
});

test('calls at one stop on either side of it are one call', async () => {
  const rider = await riderOf({
    trips: [`A 08:00 > B 08:10 > Loop 08:12 ${CLOSED} > B 08:15 > C 08:20`],
  });
  expect(await tripFrom(rider, 'A')).toBe(
    'A x/08:00 > B 08:10/08:15 > C 08:20/x',
  );
});

test('a trip that goes on from it on demand still departs', async () => {
  const zone = 'Z {stop_id=, location_id=Z}';
  const rider = await riderOf({
    trips: [`A 08:00 > Yard 08:05 ${CLOSED} > ${zone}`],
    stops: { '': { stop_id: 'unused' } },
  });
  expect(await rider.times('A')).toEqual(['08:00']);
});

test('a stop whose trips lead only to such a point goes too', async () => {
  const rider = await riderOf({
    trips: ['A 08:00 > B 08:10', `Staff 09:00 > Yard 09:10 ${CLOSED}`],
    stops: { Yard: placed(50) },
  });
  expect(await rider.names()).toEqual(['A', 'B']);
});

test('a feed of nothing else is refused', async () => {
  const trips = [`A 08:00 ${CLOSED} > B 08:10 ${CLOSED}`];
  await expect(riderOf({ trips })).rejects.toThrow(/no trip takes riders/);
});
