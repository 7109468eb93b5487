import {
  findStops,
  findTrip,
  stopsOf,
} from '@offline-transit/timetable/queries';
import type { FeedSpec } from '../support/feed';
import { between, riderOf } from './rider';

const departuresOf = async (feed: FeedSpec, stop = 'A') =>
  (await (await riderOf(feed)).schedule(stop)).departures;

describe("a trip's name and access", () => {
  const said = ({ tripName, wheelchair }) => [tripName, wheelchair];

  test('are its own among those of its pattern, and null where unknown', async () => {
    const rider = await riderOf({
      trips: [
        { calls: 'A 10:00 > B 10:10', wheelchair_accessible: 0 },
        {
          calls: 'A 09:00 > B 09:10',
          trip_short_name: '8843',
          wheelchair_accessible: 2,
        },
        {
          calls: 'A 08:00 > B 08:10',
          trip_short_name: '8841',
          wheelchair_accessible: 1,
        },
      ],
    });
    const { departures } = await rider.schedule('A');
    expect(departures.map(said)).toEqual([
      ['8841', true],
      ['8843', false],
      [null, null],
    ]);
    const { tripId, serviceDate } = departures[1];
    expect(await findTrip(rider.timetable, tripId, serviceDate)).toMatchObject({
      name: '8843',
      wheelchair: false,
    });
  });

  test('hold for each run of a frequency', async () => {
    const frequencies = [
      { start_time: '08:00:00', end_time: '09:00:00', headway_secs: 1800 },
    ];
    const trip = {
      calls: 'A 00:00 > B 00:10',
      trip_short_name: 'X',
      wheelchair_accessible: 1,
      frequencies,
    };
    expect((await departuresOf({ trips: [trip] })).map(said)).toEqual([
      ['X', true],
      ['X', true],
    ]);
  });

  test('do not make a repeated trip show twice', async () => {
    const calls = 'A 08:00 > B 08:10';
    const trips = ['1', '2'].map((name) => ({ calls, trip_short_name: name }));
    expect((await departuresOf({ trips })).map(said)).toEqual([['1', null]]);
  });

  test("are unknown where a trip's rows differ in them, and it still runs", async () => {
    const rows = [
      'route_id,service_id,trip_id,trip_short_name,wheelchair_accessible',
      'R,S,T1,7,1',
      'R,S,T1,7,2',
      '',
    ];
    const feed = {
      trips: ['A 08:00 > B 08:10'],
      files: { 'trips.txt': rows.join('\n') },
    };
    expect((await departuresOf(feed)).map(said)).toEqual([['7', null]]);
  });

  test('cost only themselves when bad, as does a timepoint, and are reported', async () => {
    const rider = await riderOf({
      trips: [
        {
          calls: 'A 08:00 {timepoint=no} > B 08:10',
          trip_short_name: 'x'.repeat(1001),
          wheelchair_accessible: 'yes',
        },
      ],
    });
    expect((await rider.schedule('A')).departures).toMatchObject([
      { tripName: null, wheelchair: null, approximate: false },
    ]);
    expect(rider.report.notes).toEqual([
      expect.stringMatching(
        /\(1, such as stop_times.txt, line 2, column timepoint: "no"/,
      ),
      expect.stringMatching(/\(2, such as trips.txt, line 2, column /),
    ]);
  });
});

describe('timepoint', () => {
  const trips = (...cells: string[]) =>
    cells.map(
      (cell, at) =>
        `A 1${at}:00 > B 1${at}:05 {timepoint=${cell}} > C 1${at}:10`,
    );

  test('0 marks that time of that trip alone, and a blank is exact', async () => {
    const feed = { trips: trips('0', '1', '', '0') };
    const marks = async (stop: string) =>
      (await departuresOf(feed, stop)).map((each) => each.approximate);
    expect(await marks('B')).toEqual([true, false, false, true]);
    expect(await marks('A')).toEqual([false, false, false, false]);
  });

  test("changes no trip's id", async () => {
    const ids = async (...cells: string[]) =>
      (await departuresOf({ trips: trips(...cells) }, 'B')).map(
        (each) => each.tripId,
      );
    expect(await ids('0', '1')).toEqual(await ids('', ''));
    expect(await ids('0', '0')).toEqual(await ids('', ''));
  });
});

test("a stop that does not say takes its platform's or its station's access", async () => {
  const child = (
    parent_station: string,
    wheelchair_boarding: number | string,
  ) => ({ parent_station, wheelchair_boarding });
  const { timetable, station } = await riderOf({
    trips: [
      'A 08:00 > Z 08:10',
      'B 08:00 > Z 08:10',
      'C 08:00 > Z 08:10',
      'D 08:00 > Z 08:10',
    ],
    stops: {
      P: { location_type: 1, wheelchair_boarding: 1 },
      A: child('P', 0),
      B: child('P', ''),
      C: child('P', 2),
      D: { ...child('C', 0), location_type: 4 },
    },
  });
  const stops = await stopsOf(timetable, await station('P'));
  expect(stops.map((stop) => stop.wheelchair)).toEqual([
    true,
    true,
    false,
    false,
  ]);
  expect((await station('P')).wheelchair).toBeNull();
  expect((await findStops(timetable, 'Z'))!.stops[0].wheelchair).toBeNull();
});

test("a station's calls are a week's, however its feed lists the dates", async () => {
  const { station } = await riderOf({
    trips: [
      { calls: 'A 08:00 > B 08:10', service_id: 'whole' },
      { calls: 'C 08:00 > B 08:10', service_id: 'early' },
      { calls: 'C 08:00 > B 08:10', service_id: 'late' },
    ],
    services: {
      whole: between(20270104, 20270117),
      early: between(20270104, 20270110),
      late: between(20270111, 20270117),
    },
  });
  const stations = await Promise.all(['A', 'B', 'C'].map(station));
  expect(stations.map(({ calls }) => calls)).toEqual([7, 14, 7]);
});
