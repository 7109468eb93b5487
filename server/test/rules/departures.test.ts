import { findTrip } from '@offline-transit/timetable/queries';
import { placed, type FeedSpec } from '../support/feed';
import { WEDNESDAY, exceptions, riderOf } from './rider';

describe('what counts as a departure', () => {
  test("a trip's last call is none, even where it began", async () => {
    const rider = await riderOf({ trips: ['A 08:00 > B 08:15 > A 08:30'] });
    expect(await rider.times('A')).toEqual(['08:00']);
  });

  test('a stop passed twice on the way has two', async () => {
    const rider = await riderOf({
      trips: ['A 08:00 > B 08:10 > C 08:20 > B 08:30 > D 08:40'],
    });
    expect(await rider.times('B')).toEqual(['08:10', '08:30']);
  });

  test('a vehicle that waits shows when it leaves', async () => {
    const rider = await riderOf({
      trips: ['A 08:00 > B 08:10/08:14 > C 08:20'],
    });
    expect(await rider.times('B')).toEqual(['08:14']);
  });

  test('no pick-up is none, and pick-up on request is labelled', async () => {
    const rider = await riderOf({
      trips: [0, 1, 2, 3].map(
        (type) => `A 0${type}:00 {pickup_type=${type}} > B 09:00`,
      ),
    });
    const { departures } = await rider.schedule('A');
    expect(departures.map((d) => [rider.clock(d.at), d.pickup])).toEqual([
      ['00:00', 'regular'],
      ['02:00', 'phone'],
      ['03:00', 'driver'],
    ]);
  });

  test('the trips of a removed service are absent on that date alone', async () => {
    const rider = await riderOf({
      trips: [
        'A 08:00 > B 08:10',
        { calls: 'A 09:00 > B 09:10', service_id: 'U' },
      ],
      files: exceptions('S,20270106,2'),
    });
    expect(await rider.times('A')).toEqual(['09:00']);
    expect(await rider.times('A', '2027-01-07')).toEqual(['08:00', '09:00']);
  });
});

describe('repeats', () => {
  test('a trip that two overlapping services repeat shows once', async () => {
    const calls = 'A 08:00 > B 08:10';
    const rider = await riderOf({ trips: [calls, { calls, service_id: 'U' }] });
    expect(await rider.times('A')).toEqual(['08:00']);
  });

  test('the same instant shows again for another line, headsign or platform', async () => {
    const rider = await riderOf({
      trips: [
        'A1 08:00 > B 08:10',
        'A2 08:00 > B 08:10',
        'A1 08:00 > B 08:10 > C 08:20',
        { calls: 'A1 08:00 > B 08:10', route_id: 'other' },
      ],
      stops: {
        A: { location_type: 1, ...placed(0) },
        A1: { parent_station: 'A' },
        A2: { parent_station: 'A', ...placed(10) },
      },
    });
    expect(await rider.times('A')).toHaveLength(4);
    expect(await rider.times('A2')).toHaveLength(1);
  });
});

describe('frequencies', () => {
  const shuttle = (exact_times?: number): FeedSpec => ({
    trips: [
      {
        calls: 'A 00:00 > B 00:30 > C 00:40',
        frequencies: [
          {
            start_time: '11:00:00',
            end_time: '11:45:00',
            headway_secs: 1800,
            exact_times,
          },
          {
            start_time: '23:30:00',
            end_time: '24:10:00',
            headway_secs: 1200,
            exact_times,
          },
        ],
      },
    ],
  });

  test('start at the first stop, up to but not including their end', async () => {
    const rider = await riderOf(shuttle());
    const { serviceDay } = await rider.schedule('B');
    expect(serviceDay.map(rider.moment)).toEqual([
      '2027-01-06 11:30',
      '2027-01-06 12:00',
      '2027-01-07 00:00',
      '2027-01-07 00:20',
    ]);
  });

  test.each([
    [undefined, true, 1800],
    [0, true, 1800],
    [1, false, 0],
  ])('with exact_times %s, approximate is %s', async (exact, rough, every) => {
    const rider = await riderOf(shuttle(exact));
    const { departures } = await rider.schedule('B', `${WEDNESDAY} 11:00`);
    expect(departures[0]).toMatchObject({ approximate: rough, headway: every });
  });
});

describe('blank times', () => {
  const timeAtC = async (spec: FeedSpec) => {
    const rider = await riderOf(spec);
    const [departure] = (await rider.schedule('C')).departures;
    const [exact] = (await rider.schedule('B')).departures;
    expect([departure.approximate, exact.approximate]).toEqual([true, false]);
    return rider.clock(departure.at);
  };

  test('midway between two stops are midway between their times', async () => {
    expect(await timeAtC({ trips: ['B 08:10 > C > D 08:20'] })).toBe('08:15');
  });

  test('follow distance, from leaving one stop to reaching the next', async () => {
    const trips = ['B 08:00/08:10 > C > D 08:20/08:50 > E 09:00'];
    expect(await timeAtC({ trips, stops: { C: placed(400) } })).toBe('08:12');
  });

  test("follow the feed's own distances where it gives them", async () => {
    const along = (km: number) => `{shape_dist_traveled=${km}}`;
    const trips = [
      `B 08:10 ${along(0)} > C ${along(8)} > D 08:20 ${along(10)}`,
    ];
    expect(await timeAtC({ trips })).toBe('08:18');
  });
});

describe("a departure's trip", () => {
  const loop = {
    trips: ['A 23:50 > B 24:00/24:02 > C 24:10 > B 24:20 > D 24:30'],
  };

  test("has every call, and opens at the rider's own", async () => {
    const rider = await riderOf(loop);
    const [, { tripId, serviceDate }] = (await rider.schedule('B')).departures;
    const trip = (await findTrip(rider.timetable, tripId, serviceDate))!;
    expect(trip).toMatchObject({ boardingIndex: 3, serviceDate: '2027-01-05' });
    expect(
      trip.stopTimes.map(
        ({ stop, arrival, departure }) =>
          `${stop.id} ${rider.clock(arrival)} ${rider.clock(departure)}`,
      ),
    ).toEqual([
      'A 23:50 23:50',
      'B 00:00 00:02',
      'C 00:10 00:10',
      'B 00:20 00:20',
      'D 00:30 00:30',
    ]);
  });

  test('outlives a sync that changes only other trips', async () => {
    const [before, after] = await Promise.all([
      riderOf(loop),
      riderOf({
        trips: [{ calls: 'D 05:00 > A 05:10', route_id: '1' }, ...loop.trips],
      }),
    ]);
    const [{ tripId, serviceDate, at }] = (await before.schedule('C'))
      .departures;
    const trip = await findTrip(after.timetable, tripId, serviceDate);
    expect(trip?.stopTimes[2].departure).toBe(at);
  });

  test('is not found on a date that it does not run, nor by a mangled link', async () => {
    const rider = await riderOf(loop);
    const [{ tripId }] = (await rider.schedule('A')).departures;
    const [key] = tripId.split('-');
    for (const [id, date] of [
      [tripId, '2030-01-01'],
      [tripId, 'soon'],
      [`${key}-99-0`, WEDNESDAY],
      [key, WEDNESDAY],
      ['', WEDNESDAY],
    ]) {
      expect(await findTrip(rider.timetable, id, date)).toBeUndefined();
    }
  });
});
