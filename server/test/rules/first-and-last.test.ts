import {
  findLine,
  onlyLine,
  stopSchedule,
  type DayView,
} from '@offline-transit/timetable/queries';
import { onlyOn } from '../support/feed';
import { WEDNESDAY, riderOf, type Rider } from './rider';

const ends = (rider: Rider, { serviceDay }: DayView) =>
  [serviceDay[0], serviceDay.at(-1)].map(rider.moment);

const daily = ['A 06:00 > B 06:10', 'A 23:40 > B 23:50', 'A 25:00 > B 25:10'];

test.each(['00:00', '12:00', '23:59'])(
  'first and last belong to the service day, asked at %s',
  async (time) => {
    const rider = await riderOf({ trips: daily });
    const schedule = await rider.schedule('A', `${WEDNESDAY} ${time}`);
    const wanted = ['2027-01-06 06:00', '2027-01-07 01:00'];
    expect(ends(rider, schedule)).toEqual(wanted);
    expect(ends(rider, schedule.groups[0])).toEqual(wanted);
    expect(schedule.serviceDay.map((d) => [d.first, d.last])).toEqual([
      [true, false],
      [false, false],
      [false, true],
    ]);
  },
);

test('they count only what a rider can board', async () => {
  const rider = await riderOf({
    trips: [
      'A 05:00 {pickup_type=1} > B 05:10',
      'A 06:00 > B 06:10',
      'A 22:00 > B 22:10',
      'B 23:00 > A 23:10',
    ],
  });
  expect(ends(rider, await rider.schedule('A'))).toEqual([
    '2027-01-06 06:00',
    '2027-01-06 22:00',
  ]);
});

test("a stop's first and last follow the mode and line filters", async () => {
  const rider = await riderOf({
    trips: [
      { calls: 'A 05:00 > B 05:10', route_id: 'tram' },
      { calls: 'A 06:00 > B 06:10', route_id: '1' },
      { calls: 'A 07:00 > B 07:10', route_id: '2' },
      { calls: 'A 21:00 > B 21:10', route_id: '1' },
      { calls: 'A 22:00 > B 22:10', route_id: '2' },
    ],
    routes: { tram: { route_type: 0 } },
  });
  const buses = await rider.stopCalls('A', 'bus');
  const lineOne = onlyLine(buses, findLine(rider.timetable, '1')!);
  const noon = rider.instant(`${WEDNESDAY} 12:00`);
  expect(
    [buses, lineOne].map((stopCalls) =>
      ends(rider, stopSchedule(stopCalls, noon)),
    ),
  ).toEqual([
    ['2027-01-06 06:00', '2027-01-06 22:00'],
    ['2027-01-06 06:00', '2027-01-06 21:00'],
  ]);
});

test("the night's last keeps its mark where the next day's service repeats it", async () => {
  const rider = await riderOf({
    trips: [
      'A 23:00 > B 23:10',
      'A 24:30 > B 24:40',
      { calls: 'A 00:30 > B 00:40', service_id: 'U' },
      { calls: 'A 09:00 > B 09:10', service_id: 'U' },
    ],
    services: { S: onlyOn('tuesday'), U: onlyOn('wednesday') },
  });
  const { departures, ends } = await rider.schedule('A');
  expect(departures.map(({ at }) => rider.clock(at))).toEqual([
    '00:30',
    '09:00',
  ]);
  expect(departures[0]).toBe(ends.last);
});

test('a short working is last to its own end, but not the last of the line', async () => {
  const rider = await riderOf({
    trips: [
      { calls: 'A 21:32 > B 21:40', direction_id: 0 },
      { calls: 'A 23:00 > B 23:10 > C 23:20', direction_id: 0 },
      { calls: 'C 21:00 > A 22:00 > D 22:10', direction_id: 1 },
    ],
  });
  const { departures } = await rider.schedule('A');
  expect(
    departures.map((d) => [d.group.headsign, d.last, d.lastOfLine]),
  ).toEqual([
    ['B', true, false],
    ['D', true, true],
    ['C', true, true],
  ]);
});
