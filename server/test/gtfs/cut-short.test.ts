import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { csv, feedFiles, onlyOn, writeFolder } from '../support/feed';
import { readTripsOf } from './read-trips';

// Every id, number and time here begins another that would do as well.
const files = feedFiles({
  trips: [
    {
      calls: '9 07:00 > 1 07:10',
      trip_id: 'first',
      route_id: 'R',
      service_id: 'S',
    },
    ...['T12', 'T1'].map((trip_id, hour) => ({
      trip_id,
      route_id: `R${hour}`,
      service_id: `S${hour}`,
      trip_headsign: 'Gare, "Comédie"',
      calls: [
        `9 1${hour}:00:30 {stop_sequence=10, stop_headsign=駅"}`,
        `12 1${hour}:01:10/1${hour}:01:40 {stop_sequence=20}`,
        `123 1${hour}:02:10/1${hour}:02:40 {stop_sequence=130}`,
      ].join(' > '),
    })),
    { calls: '9 20:00 > 1 20:10', trip_id: 'T' },
  ],
  services: {
    S0: onlyOn('monday'),
    S1: onlyOn('friday'),
  },
});

/** Each time that a rider could be told, with its line, days and next stops. */
async function timesIn(path: string) {
  const { routePatterns, notes } = await readTripsOf(path);
  const times = routePatterns.flatMap(({ route, calls, trips }) =>
    trips.flatMap(({ service, start, timing }) =>
      calls.map((_, at) =>
        [
          route.id,
          service.weekdays,
          calls.slice(0, at + 1).map(({ stop }) => stop.id),
          start + timing[at],
          timing[calls.length + at],
        ].join(' '),
      ),
    ),
  );
  return { times, notes: notes.sentences() };
}

const endingIn = (file: string, column: string) =>
  csv(
    parse<Record<string, string>>(files[file], { columns: true }).map(
      ({ [column]: last, ...rest }) => ({ ...rest, [column]: last }),
    ),
  );

test.each([
  ...[
    'trip_id',
    'stop_id',
    'stop_sequence',
    'arrival_time',
    'departure_time',
    'stop_headsign',
  ].map((column) => ['stop_times.txt', column]),
  ...['trip_id', 'route_id', 'service_id', 'trip_headsign'].map((column) => [
    'trips.txt',
    column,
  ]),
])(
  '%s that ends in %s, cut at any byte before its last trip, gives no wrong time',
  async (file, column) => {
    const folder = writeFolder(files);
    const whole = (await timesIn(folder)).times;
    const text = endingIn(file, column);
    const bytes = Buffer.from(text);
    const firstRows = text.split('\n', file === 'trips.txt' ? 3 : 4).join('\n');
    const lastRows = text.split('\n').slice(file === 'trips.txt' ? -2 : -3);
    const lastTrip = bytes.length - Buffer.byteLength(lastRows.join('\n'));
    let reported = 0;
    for (let end = Buffer.byteLength(firstRows); end < lastTrip; end++) {
      writeFileSync(join(folder, file), bytes.subarray(0, end));
      const { times, notes } = await timesIn(folder);
      const wrong = times.filter((time) => !whole.includes(time));
      expect({ end, wrong }).toEqual({ end, wrong: [] });
      if (notes.some((note) => note.includes(`cut off were dropped`)))
        reported++;
    }
    expect(reported).toBeGreaterThan(10);

    writeFileSync(join(folder, file), text.trimEnd());
    expect(await timesIn(folder)).toEqual({ times: whole, notes: [] });
  },
);

test('a last stop that other trips confirm needs no line break after it', async () => {
  const { 'stop_times.txt': text, ...rest } = feedFiles({
    trips: ['12 07:00 > 9 07:10 > 1 07:20', '12 08:00 > 9 08:10 > 1 08:20'],
  });
  const unended = { ...rest, 'stop_times.txt': `${text}`.trimEnd() };
  const { times, notes } = await timesIn(writeFolder(unended));
  expect([times.length, notes]).toEqual([6, []]);
});
