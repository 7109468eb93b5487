import {
  findStops,
  findTrip,
  loadStopCalls,
  serviceDayDepartures,
} from '@offline-transit/timetable/queries';
import { dayOf } from '@offline-transit/timetable/time';
import { riderOf } from '../rules/rider';
import { onlyOn, placed, type FeedSpec } from '../support/feed';
import { openFeeds } from '../support/open';

async function built(spec: FeedSpec) {
  const { timetable, report, meta } = await openFeeds(spec);
  return {
    meta,
    notes: report.notes.join('\n'),
    rows: (sql: string) => timetable.sql.all(sql, []),
    /** Clock times, with `~` before approximate ones. */
    async leaving(stop: string, date = '2026-06-01') {
      const stopCalls = await loadStopCalls(
        timetable,
        await findStops(timetable, stop),
      );
      return serviceDayDepartures(stopCalls, dayOf(date)).map(
        ({ at, approximate }) =>
          (approximate ? '~' : '') + timetable.zone.isoText(at).slice(8, 16),
      );
    },
  };
}

const unknownX = { X: { stop_id: 'unused' } };

test.each([
  ['A 23:58 > B 00:03 > C 00:10', '02T00:03', 'restart at midnight'],
  ['A 23:50 > B 23:59/00:01 > C 24:10', '02T00:01', 'restart at midnight'],
  ['A 08:10 > B 08:09 > C 08:20', '01T08:09', 'kept as given'],
  ['A 08:00 > B 00:00 > C 08:20', '~01T08:10', 'out of order'],
  ['A 23:00 > B 00:00 > C 23:20', '~01T23:10', 'out of order'],
  ['A 08:00 > B 18:10 > C 08:20 > D 08:30', '~01T08:10', 'out of order'],
  ['A 08:00 > B 08:10 > X 08:20', '01T08:10', 'unknown stop'],
  [
    'A 08:00 {shape_dist_traveled=0} > B {shape_dist_traveled=1.200,5} > C 08:20 {shape_dist_traveled=4000}',
    '~01T08:10',
    'shape_dist_traveled: "1.200,5"',
  ],
  ['B 08:10 > X 08:20', '01T08:10', 'unknown stop'],
  ['A 08:00 > X 08:10 > B > C 08:20', '~01T08:15', 'unknown stop'],
  [
    'A 08:00 > C 08:20 {stop_sequence=2} > B 08:10 {stop_sequence=2}',
    '01T08:10',
    'ordered by time',
  ],
  [
    'A 08:00 {shape_dist_traveled=0} > B {shape_dist_traveled=3} > C 08:20 {shape_dist_traveled=4}',
    '~01T08:15',
    'Blank times',
  ],
  [
    'A 08:00 {shape_dist_traveled=0} > B {shape_dist_traveled=9} > C 08:20 {shape_dist_traveled=4}',
    '~01T08:10',
    'Blank times',
  ],
])('%s leaves B at %s', async (calls, time, note) => {
  const feed = await built({ trips: [calls], stops: unknownX });
  expect(await feed.leaving('B')).toEqual([time]);
  expect(feed.notes).toContain(note);
});

describe('calls in a row at one stop', () => {
  test.each([
    ['A 09:00 > B 09:20 > B 09:24', []],
    ['A 09:00 > B 09:20 > B', []],
    ['B 09:20 > B 09:22 > B 09:24 > C 09:30', ['01T09:24']],
    ['A 09:00 > B 09:20 > B > C 09:30', ['01T09:20']],
    ['A 09:00 > B > B > C 09:30', ['~01T09:15']],
    ['A 09:00 > B 09:20 {pickup_type=1} > B 09:24 > C 09:30', ['01T09:24']],
    ['B 09:00 > A 09:10 > B 09:20 > C 09:30', ['01T09:00', '01T09:20']],
    ['B 09:00 > X 09:10 > B 09:20 > C 09:30', ['01T09:00', '01T09:20']],
  ])('%s leaves B at %j', async (calls, times) => {
    const feed = await built({ trips: [calls], stops: unknownX });
    expect(await feed.leaving('B')).toEqual(times);
  });

  test('arrive as the first and leave as the last', async () => {
    const rider = await riderOf({
      trips: [
        'A 09:00 > B 09:20/09:21 {pickup_type=1, drop_off_type=3} > B 09:23/09:24 {pickup_type=2, drop_off_type=1} > C 09:30',
      ],
    });
    const { timetable } = rider;
    const [{ tripId, serviceDate }] = (await rider.schedule('A')).departures;
    const { stopTimes } = await findTrip(timetable, tripId, serviceDate);
    expect(stopTimes.map(({ stop }) => stop.id)).toEqual(['A', 'B', 'C']);
    const [{ departure: start }, joined] = stopTimes;
    expect(joined).toMatchObject({
      arrival: start + 20 * 60,
      departure: start + 24 * 60,
      dropOff: 'driver',
      pickup: 'phone',
    });
  });
});

describe.each([
  'stop_id=, location_id=Z, start_pickup_drop_off_window=08:10:00',
  'stop_id=, location_group_id=Z',
])('a zone given as {%s}', (columns) => {
  test.each([
    ['A 08:00 > B 08:10 > Z', ['01T08:10']],
    ['B 08:10 > Z > Z', ['01T08:10']],
    ['Z > A 08:00 > B 08:10', []],
    ['B 08:10 > Z > B 08:40', ['01T08:10']],
  ])('%s leaves B at %j', async (calls, times) => {
    const feed = await built({
      trips: [calls.replaceAll('Z', `Z {${columns}}`)],
      stops: { '': { stop_id: 'unused' } },
    });
    expect(await feed.leaving('B')).toEqual(times);
    expect(feed.notes).toMatch(/^f1: On-demand calls.*$/);
  });
});

test('frequencies count from the first stop, also an unknown one', async () => {
  const frequencies = [
    {
      start_time: '23:30:00',
      end_time: '00:30:00',
      headway_secs: 1800,
      exact_times: 1,
    },
  ];
  const feed = await built({
    trips: [{ calls: 'X 00:00 > B 00:10 > C 00:20', frequencies }],
    stops: unknownX,
  });
  expect(await feed.leaving('B')).toEqual(['01T23:40', '02T00:10']);
});

test('of the lesser faults, only an unknown route or service drops a trip', async () => {
  const feed = await built({
    trips: [
      { calls: 'A 08:00 > B 08:10', shape_id: 'gone', direction_id: 'east' },
      { calls: 'A 09:00 > B 09:10', route_id: 'Q' },
      { calls: 'A 10:00 > B 10:10', service_id: 'Z' },
    ],
    stops: { A: { parent_station: 'gone' }, spare: { stop_lat: 'north' } },
    routes: { R: { route_color: 'red' }, Q: { route_id: 'other' } },
    services: { Z: { service_id: 'other' } },
  });
  expect(await feed.leaving('A')).toEqual(['01T08:00']);
  expect(feed.notes.split('\n')).toEqual([
    'f1: Bad colours were ignored (1, such as routes.txt, line 2, column route_color: "red").',
    'f1: Bad parent stations were ignored (1, such as stops.txt, line 2, column parent_station: stop A).',
    'f1: Bad values in optional columns were ignored (1, such as trips.txt, line 2, column direction_id: "east").',
    'f1: Services with dates and no trips, as under a mistyped id, were ignored (1, such as calendar.txt, line 3, column service_id: service other).',
    'f1: Trips of an unknown route were dropped (1, such as trips.txt, line 3, column route_id: "Q").',
    'f1: Trips of an unknown service were dropped (1, such as trips.txt, line 4, column service_id: "Z").',
    'f1: Missing or unreadable shapes are drawn stop to stop (1, such as trips.txt, line 2, column shape_id: shape gone has under two points).',
  ]);
});

test('a date removed under a mistyped service id is reported', async () => {
  const feed = await built({
    trips: [{ calls: 'A 08:00 > B 08:10', service_id: '07' }],
    files: {
      'calendar_dates.txt': [
        { service_id: '7', date: 20260601, exception_type: 2 },
        { service_id: '07', date: 20260602, exception_type: 2 },
      ],
    },
  });
  expect(await feed.leaving('A')).toEqual(['01T08:00']);
  expect(feed.notes).toBe(
    'f1: Dates removed from a service that has none changed nothing (1, such as calendar_dates.txt, line 2, column service_id: service 7).',
  );
});

test('a borrowed position and an unreadable optional file are reported', async () => {
  const feed = await built({
    trips: ['A 08:00 > B 08:10'],
    stops: {
      A: { parent_station: 'P', stop_lat: 'n/a' },
      P: { location_type: 1 },
    },
    files: { 'transfers.txt': 'from,to\nA,B\n' },
  });
  expect(feed.notes.split('\n')).toEqual([
    'f1: Optional files whose header names no known column were ignored (1, such as transfers.txt: expected from_stop_id, to_stop_id, transfer_type, min_transfer_time, from_route_id, to_route_id, from_trip_id, to_trip_id).',
    `f1: Stops without a usable position take their parent's (1, such as stops.txt, line 2, column stop_lat: expected degrees from -90 to 90, but found "n/a", at stop A).`,
  ]);
});

test('a trip listed under two services runs on both', async () => {
  const calls = 'A 08:00 > B 08:10';
  const feed = await built({
    trips: ['M', 'W'].map((service_id) => ({
      calls,
      trip_id: 'T',
      service_id,
    })),
    services: { M: onlyOn('monday'), W: onlyOn('wednesday') },
  });
  expect(await feed.leaving('A', '2026-06-01')).toEqual(['01T08:00']);
  expect(await feed.leaving('A', '2026-06-02')).toEqual([]);
  expect(await feed.leaving('A', '2026-06-03')).toEqual(['03T08:00']);
});

test('a calendar for all time is cut to 1970-2099', async () => {
  const { meta } = await built({
    trips: ['A 08:00 > B 08:10'],
    services: { S: { start_date: '00010101', end_date: 99991231 } },
  });
  expect(meta).toMatchObject({
    validFrom: '1970-01-01',
    validUntil: '2099-12-31',
  });
});

test('a depot run takes the direction that it runs in', async () => {
  const back = 'D 09:00 > C 09:10 > B 09:20 > A 09:30';
  const feed = await built({
    trips: [
      {
        calls: 'A 08:00 > B 08:10 > C 08:20 > D 08:30 > E 08:40',
        direction_id: 0,
      },
      { calls: `E 08:50 > ${back}`, direction_id: 1 },
      { calls: back, direction_id: 0, trip_headsign: 'Depot' },
    ],
  });
  expect(
    await feed.rows('SELECT headsign, direction FROM pattern ORDER BY 1'),
  ).toEqual([
    { headsign: 'A', direction: 1 },
    { headsign: 'Depot', direction: 1 },
    { headsign: 'E', direction: 0 },
  ]);
  expect(feed.notes).toContain('against their direction_id');
});

test.each([
  ["St. John's", 'ST JOHNS', ["St. John's"]],
  ['La Raza_1', 'La Raza_1_3', ['La Raza']],
  ['Hub Bay 1', 'Hub (B)', ['Hub']],
  ['16th & K', '16th & L', ['16th & K', '16th & L']],
  ['5 Av/6 St', '6 Av/5 St', ['5 Av/6 St', '6 Av/5 St']],
])('%s beside %s', async (a, b, names) => {
  const feed = await built({
    trips: ['A 08:00 > Z 08:10', 'B 09:00 > Z 09:10'],
    stops: { A: { stop_name: a }, B: { stop_name: b, ...placed(40) } },
  });
  expect(await feed.rows("SELECT name FROM station WHERE name <> 'Z'")).toEqual(
    names.map((name) => ({ name })),
  );
});

test.each(['__proto__', 'constructor', '7'])(
  'an id or a name "%s" is text like any other',
  async (text) => {
    const rider = await riderOf({
      trips: [{ calls: `${text} 08:00 > B 08:10`, trip_headsign: text }],
      files: {
        'agency.txt': [{ agency_name: text, agency_timezone: 'Europe/Paris' }],
      },
    });
    const [{ group, stop }] = (await rider.schedule(text)).departures;
    expect([stop.station.name, group.headsign, group.line.agency.name]).toEqual(
      [text, text, text],
    );
  },
);
