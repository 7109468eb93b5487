import { readFileSync } from 'node:fs';
import { sortBy } from 'es-toolkit';
import { compileFeeds } from '../support/compile';
import { feedFiles, placed, writeFolder, type FeedSpec } from '../support/feed';
import { openFeeds } from '../support/open';
import { storedRules } from '../support/transfers';

/** R comes in at platform P1 of P. S leaves from P2, and U from the stop C. */
const NETWORK: FeedSpec = {
  trips: [
    { calls: 'A 08:00 > P1 08:10' },
    { calls: 'A 09:00 > P1 09:10' },
    { calls: 'P2 08:15 > B 08:30', route_id: 'S' },
    { calls: 'C 08:20 > D 08:30', route_id: 'U' },
  ],
  stops: {
    P: { location_type: 1, ...placed(1000) },
    P1: { parent_station: 'P', ...placed(1000) },
    P2: { parent_station: 'P', ...placed(1010) },
  },
};

async function compiled(transfers: string[], rest: Partial<FeedSpec> = {}) {
  const { timetable, report } = await openFeeds({
    ...NETWORK,
    ...rest,
    transfers,
  });
  return { ...(await storedRules(timetable)), notes: report.notes };
}

test.each([
  ['a parent is given as its stops', ['P > P 2 300'], ['P1+P2 > P1+P2 300']],
  [
    'a minimum counts on any type',
    ['P1 > P2 0 200', 'P2 > P1 1 400', 'P1 > C  30'],
    ['P1 > C 30', 'P1 > P2 200', 'P2 > P1 400'],
  ],
  [
    'type 3 forbids, whatever its minimum',
    ['P1 > P2 3 60', 'P1 > C 3 x'],
    ['P1 > C never', 'P1 > P2 never'],
  ],
  [
    'a whole line is given as the line',
    ['P1/R > P2/S 3'],
    ['P1/R > P2/S never'],
  ],
  [
    'a trip goes before its route',
    ['P1/S#T2 > P2 3'],
    ['P1#R@09:00 > P2 never'],
  ],
  [
    'a repeated row is stored once',
    ['P1 > P2 3', 'P1 > P2 3'],
    ['P1 > P2 never'],
  ],
  [
    'a row that changes nothing is left out',
    ['P1 > P2 0', 'P1#T1 > P2#T3 1', 'P > P', 'P2 > P1 2 120'],
    [],
  ],
  [
    'a short minimum stays where it replaces a walk',
    ['P1 > C 2 0'],
    ['P1 > C 0'],
  ],
  [
    'such rows leave one link',
    ['P1 > C 0', 'C > P2 0', 'P1#T1 > C#T4 1'],
    ['C > P1+P2 link'],
  ],
  [
    'a link that another row makes is left out',
    ['P1 > C 0', 'C > P2 2 60'],
    ['C > P2 60'],
  ],
  [
    'a forbidding row makes no link',
    ['P2 > C 0', 'P1 > C 3'],
    ['C > P1+P2 link', 'P1 > C never'],
  ],
  [
    'a row stays that overrides a wider one',
    ['P > P 2 300', 'P1#T1 > P2#T3 1', 'P2 > P1 2 0'],
    ['P1#R@08:00 > P2#S@08:15 usual', 'P1+P2 > P1+P2 300', 'P2 > P1 0'],
  ],
  [
    'but not one that a narrower overrides',
    ['P > P 0', 'P1 > P2 3'],
    ['P1 > P2 never'],
  ],
  [
    'nor one about the other way',
    ['P1 > P2 3', 'P2#T3 > P1#T1 1'],
    ['P1 > P2 never'],
  ],
  [
    'of equal ranks, a walk may be the stricter',
    ['P1 > C 0', 'P1 > C 2 130'],
    ['P1 > C 130', 'P1 > C usual'],
  ],
])('%s', async (_, rows, transfers) => {
  expect(await compiled(rows)).toMatchObject({ transfers, notes: [] });
});

test('ranks go by trips, then routes, then stops over stations', async () => {
  const ends = [
    'P#T1 > P#T3',
    'P1#T1 > P2/S',
    'P#T1 > P/S',
    'P1 > P2#T3',
    'P#T1 > P',
    'P1/R > P2/S',
    'P/R > P/S',
    'P1/R > P2',
    'P > P/S',
    'P1 > P2',
    'P > P2',
    'P > P',
  ];
  const minimums = ends.map((_, at) => 200 + at);
  const { ranks } = await compiled(
    ends.map((text, at) => `${text} 2 ${minimums[at]}`),
  );
  const ranked = sortBy(Object.entries(ranks), [([, rank]) => -rank]);
  expect(ranked.map(([text]) => Number(text.slice(-3)))).toEqual(minimums);
  expect(new Set(Object.values(ranks)).size).toBe(ends.length);
});

test('a route that is part of its line is given as its trips', async () => {
  const { transfers } = await compiled(['P1/R2 > P2/S 3'], {
    trips: [...NETWORK.trips, { calls: 'A 08:30 > P1 08:40', route_id: 'R2' }],
    routes: { R2: { route_short_name: 'R' } },
  });
  expect(transfers).toEqual(['P1#R@08:30 > P2/S never']);
});

test('a trip is found after frequencies are expanded and equal trips merged', async () => {
  const hourly = {
    start_time: '07:30:00',
    end_time: '09:00:00',
    headway_secs: 3600,
  };
  const { transfers } = await compiled(['P1#T5 > P2 2 300', 'P1#T6 > P2 3'], {
    trips: [
      ...NETWORK.trips,
      { calls: 'A 00:00 > P1 00:10', frequencies: [hourly] },
      'A 09:00 > P1 09:10',
    ],
  });
  expect(transfers).toEqual([
    'P1#R@07:30#R@08:30 > P2 300',
    'P1#R@09:00 > P2 never',
  ]);
});

test("a dropped trip's row decides nothing, and still links", async () => {
  const { transfers } = await compiled(
    ['P1#T5 > P2 3', 'P1#T5 > C 2 300', 'unused > C 2 300'],
    {
      trips: [...NETWORK.trips, 'A 10:00 > P1'],
      stops: { ...NETWORK.stops, unused: {} },
    },
  );
  expect(transfers).toEqual(['C > P1+P2 link']);
});

test('a platform stands for its boarding areas', async () => {
  const { transfers } = await compiled(['P1 > P2 3'], {
    trips: [...NETWORK.trips, 'A 10:00 > front 10:10'],
    stops: {
      ...NETWORK.stops,
      front: { location_type: 4, parent_station: 'P1' },
    },
  });
  expect(transfers).toEqual(['P1+front > P2 never']);
});

test.each([
  ['X > C 2 300', 'from_stop_id: expected an id from stops.txt, but found "X"'],
  ['P1 > #T4 1', 'to_stop_id: expected an id, but found a blank'],
  [
    'P1/X > C 3',
    'from_route_id: expected an id from routes.txt, but found "X"',
  ],
  ['P1 > C#X 3', 'to_trip_id: expected an id from trips.txt, but found "X"'],
  ['P1 > C 4', 'from_trip_id: expected an id, but found a blank'],
  [
    'P1 > C 6',
    'transfer_type: expected a whole number from 0 to 5, but found "6"',
  ],
  ...['-60', '86401', '5min', '1.5'].map((time) => [
    `P1 > C 2 ${time}`,
    `min_transfer_time: expected a whole number from 0 to 86400, but found "${time}"`,
  ]),
])('the bad row %s costs only itself', async (row, cause) => {
  expect(await compiled([row, 'P1 > P2 2 300'])).toMatchObject({
    transfers: ['P1 > P2 300'],
    notes: [
      `f1: Bad transfers were ignored (1, such as transfers.txt, line 2, column ${cause}).`,
    ],
  });
});

test.each(['P1,C,2,300,more\n', 'P1,C'])(
  'so does the malformed row %j',
  async (row) => {
    const text = `from_stop_id,to_stop_id,transfer_type,min_transfer_time\nP1,P2,2,300\n${row}`;
    expect(
      await compiled([], { files: { 'transfers.txt': text } }),
    ).toMatchObject({
      transfers: ['P1 > P2 300'],
      notes: [
        expect.stringContaining(
          'Bad transfers were ignored (1, such as transfers.txt, line 3:',
        ),
      ],
    });
  },
);

test('too many that would be stored are refused', async () => {
  const text = `from_stop_id,to_stop_id,transfer_type\n${'P1,C,3\n'.repeat(500_001)}`;
  await expect(
    compiled([], { files: { 'transfers.txt': text } }),
  ).rejects.toThrow(
    'transfers.txt: over the limit of 500,000 transfers that can change an answer',
  );
});

test('a minimum that is missing is reported, and its row still links', async () => {
  expect(await compiled(['P1 > C 2'])).toMatchObject({
    transfers: ['C > P1+P2 link'],
    notes: [expect.stringContaining('need a minimum and give none')],
  });
});

test('ids and blocks are unique only inside their feed', async () => {
  const feed = (route_id: string, calls: string, transfers: string[]) => ({
    trips: [{ calls, route_id, block_id: 1 }],
    transfers,
  });
  const { timetable } = await openFeeds([
    feed('R', 'A 08:00 > B 08:10', ['B#T1 > B 3']),
    feed('S', 'B 08:12 > C 08:20', ['B > B#T1 2 300']),
  ]);
  expect(await storedRules(timetable)).toMatchObject({
    transfers: ['B > B#S@08:12 300', 'B#R@08:00 > B never'],
    continuations: [],
  });
});

test('the order of rows leaves no trace', async () => {
  const files = feedFiles({
    ...NETWORK,
    trips: [
      ...NETWORK.trips,
      { calls: 'A 10:00 > C 10:10', block_id: 1 },
      { calls: 'C 10:10 > D 10:20', block_id: 1 },
      { calls: 'D 10:21 > B 10:22 > A 10:2', block_id: 1 },
      { calls: 'D 10:24 > B 10:30', block_id: 1 },
    ],
    transfers: [
      'P > P 2 300',
      'P1#T1 > P2#T3 1',
      'P2 > C 0',
      'C > P1 0',
      'A > B 3',
      '#T1 > #T4 4',
      '#T1 > #T3 4',
    ],
  });
  const reversed = Object.entries(files).map(([name, text]) => {
    const [header, ...rows] = String(text).trimEnd().split('\n');
    return [name, `${[header, ...rows.reverse()].join('\n')}\n`];
  });
  const bytesOf = async (each) =>
    readFileSync(
      (await compileFeeds({ id: 'f', path: writeFolder(each) })).file,
    );
  expect(
    (await bytesOf(Object.fromEntries(reversed))).equals(await bytesOf(files)),
  ).toBe(true);
});
