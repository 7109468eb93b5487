import { compileFeeds } from '../support/compile';
import { feedFiles, writeFolder, type FeedSpec } from '../support/feed';

const sound = (count: number) =>
  Array.from({ length: count }, (_, i) => `A ${i}:00 > B ${i}:10 > C ${i}:20`);
const untimed = (count: number) => Array(count).fill('A > B > C');

const calls = 'A 08:00 > B 08:10 > C 08:20';
const hourly = { start_time: '08:00', end_time: '10:00', headway_secs: 3600 };
const withFrequency = (bad: object) => [
  { calls, frequencies: [hourly, { ...hourly, ...bad }] },
];

test.each<[FeedSpec['trips'], string, string]>([
  [
    untimed(1),
    'without a time',
    'stop_times.txt, line 5, column departure_time',
  ],
  [['A 08:00 > B 08:10 > C'], 'without a time', 'stop_times.txt, line 7'],
  [
    ['A 08:00 > B {arrival_time=8h10} > C 08:20'],
    'a bad time',
    'stop_times.txt, line 6, column arrival_time: expected a time such as 08:05:00 or 25:30:00, but found "8h10", in trip T2',
  ],
  [
    ['A 08:00 > B 08:10 > C 07:00'],
    'out of order',
    'stop_times.txt, line 7, column arrival_time',
  ],
  [
    [`${calls} {pickup_type=4}`],
    'pickup',
    'stop_times.txt, line 7, column pickup_type',
  ],
  [
    [`${calls} {drop_off_type=no}`],
    'drop-off',
    'stop_times.txt, line 7, column drop_off_type',
  ],
  [
    [`${calls} {stop_sequence=-1}`],
    'stop_sequence',
    'stop_times.txt, line 7, column stop_sequence',
  ],
  [
    ['A 08:00 > A 09:00 {stop_sequence=1} > B 09:10'],
    'stop_sequence',
    'stop_times.txt, line 6',
  ],
  [
    withFrequency({ headway_secs: 0 }),
    'frequency',
    'frequencies.txt, line 3, column headway_secs',
  ],
  [
    withFrequency({ headway_secs: '3,000' }),
    'frequency',
    'frequencies.txt, line 3, column headway_secs',
  ],
  [
    withFrequency({ end_time: '07:00' }),
    'frequency',
    'frequencies.txt, line 3, column end_time',
  ],
])('%j is dropped alone', async (flawed, kind, place) => {
  const clean = await compileFeeds({ trips: sound(1) });
  const { meta, report } = await compileFeeds({
    trips: [...sound(1), ...flawed],
  });
  expect(meta.sha256).toBe(clean.meta.sha256);
  expect(report.notes).toEqual([
    expect.stringContaining(`dropped (1, such as ${place}`),
  ]);
  expect(report.notes[0]).toContain(kind);
});

test.each([
  ['trips.txt', 'R,S,T2', 'R,S,T2,Main, North'],
  ['trips.txt', 'R,S,T2', 'R,S,'],
  ['stop_times.txt', 'T2,2,', 'T2,2,2,'],
])('a malformed row of %s costs its trip', async (file, from, to) => {
  const files = feedFiles({ trips: sound(2) });
  files[file] = `${files[file]}`.replace(from, to);
  const { meta, report } = await compileFeeds({
    id: 'f1',
    path: writeFolder(files),
  });
  expect(meta).toEqual((await compileFeeds({ trips: sound(1) })).meta);
  expect(report.notes[0]).toContain(
    `malformed row were dropped (1, such as ${file}`,
  );
});

test('both of two trips that clash under one id are dropped', async () => {
  const clashing = ['East', 'West'].map((trip_headsign) => ({
    calls,
    trip_id: 'X',
    trip_headsign,
  }));
  const { report } = await compileFeeds({ trips: [...sound(1), ...clashing] });
  expect(report.counts.trips).toBe(1);
  expect(report.notes).toEqual([
    'f1: Trips that clash under one id were dropped (2, such as trips.txt, line 4, column trip_id: an earlier, different row has this id and service, in trip X).',
  ]);
});

describe('the build', () => {
  test.each([
    [5, 1],
    [6, 114],
  ])('goes on without %i trips beside %i', async (flawed, kept) => {
    const trips = [...untimed(flawed), ...sound(kept)];
    expect((await compileFeeds({ trips })).report.counts.trips).toBe(kept);
  });

  test.each([
    [
      6,
      113,
      '6 of 119 trips cannot be mended, which is more than 5 and more than 5%',
    ],
    [2, 0, '2 of 2 trips cannot be mended, and none is left'],
  ])('stops at %i beside %i', async (flawed, kept, counts) => {
    const trips = [...untimed(flawed), ...sound(kept)];
    await expect(compileFeeds({ trips })).rejects.toThrow(
      `Feed f1, stop_times.txt, line 2, column departure_time: a first or last call needs a time, in trip T1. ${counts}`,
    );
  });

  test('is not stopped by trips that a repair drops', async () => {
    const lost = [
      'A',
      { calls: 'A > B', service_id: 'Z' },
      { calls, route_id: 'Q' },
    ];
    const { report } = await compileFeeds({
      trips: [calls, ...Array(6).fill(lost).flat()],
      routes: { Q: { route_id: 'other' } },
      services: { Z: { service_id: 'other' } },
    });
    expect(report.counts.trips).toBe(1);
  });
});
