import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { wholeTables } from '@offline-transit/timetable/queries';
import { placed, type FeedSpec } from '../support/feed';
import { storedRules } from '../support/transfers';
import { edition, operator } from './operator';

/** R goes on from B as S, and U leaves from C. */
const month = (
  start: number,
  transfers: string[],
  rest: Partial<FeedSpec> = {},
) =>
  edition('', start, start + 29, {
    trips: [
      { calls: 'A 08:00 > B 08:10', block_id: 1 },
      { calls: 'B 08:12 > D 08:20', route_id: 'S', block_id: 1 },
      { calls: 'C 08:20 > E 08:30', route_id: 'U' },
    ],
    transfers,
    ...rest,
  });

const EVERY_KIND = ['B > B 2 300', 'B#T1 > B#T2 1', 'B/R > C/U 3', 'D > E 0'];
const STORED = [
  'B > B 300',
  'B#R@08:00 > B#S@08:12 usual',
  'B/R > C/U never',
  'D > E link',
];
const APRIL = month(20260401, EVERY_KIND);
const JUNE = month(20260601, ['B > B 2 240', 'B/R > C/U 3', '#T1 > #T2 5']);

describe.each([
  ['stored', false],
  ['read back from the published file', true],
])('with editions that are %s', (_, lose) => {
  async function published(...feeds: FeedSpec[]) {
    const metro = operator();
    for (const feed of feeds) {
      if (lose)
        rmSync(join(metro.out, '.editions'), { recursive: true, force: true });
      await metro.build('2026-03-25', feed);
    }
    return metro.open();
  }

  test("each one's rules hold on its own dates", async () => {
    const timetable = await published(APRIL, JUNE, month(20260901, []));
    expect(await storedRules(timetable, '2026-04-30')).toMatchObject({
      transfers: STORED,
      continuations: ['R@08:00 > S@08:12'],
    });
    expect(await storedRules(timetable, '2026-06-01')).toMatchObject({
      transfers: ['B > B 240', 'B/R > C/U never'],
      continuations: [],
    });
    expect(await storedRules(timetable, '2026-09-01')).toMatchObject({
      transfers: [],
      continuations: ['R@08:00 > S@08:12'],
    });
  });

  test('a rule that all share is stored once, without dates', async () => {
    const rules = ['B > B 2 300', 'B/R > C/U 3', 'D > E 0'];
    const timetable = await published(
      month(20260401, rules),
      month(20260601, rules),
    );
    const { transfer } = await wholeTables(timetable);
    expect(transfer.map(({ service }) => service)).toEqual([null, null, null]);
  });

  test('a rule follows its stop and route to their new ids', async () => {
    const renamed = month(20260601, [], {
      trips: [{ calls: 'A 08:00 > B2 08:10', route_id: 'R2' }],
      stops: { B2: { stop_name: 'B' } },
      routes: { R2: { route_short_name: 'R' } },
    });
    const timetable = await published(month(20260401, ['B/R > B 3']), renamed);
    expect((await storedRules(timetable, '2026-04-01')).transfers).toEqual([
      'B2/R > B2 never',
    ]);
  });

  test("a rule has a row for each station that its parent's stops end up in", async () => {
    const platforms = { B: placed(1000), C: placed(1200) };
    const together = {
      P: { location_type: 1, ...placed(1100) },
      B: { ...platforms.B, parent_station: 'P' },
      C: { ...platforms.C, parent_station: 'P' },
    };
    const timetable = await published(
      month(20260401, ['P > A 3'], { stops: together }),
      month(20260601, [], { stops: platforms }),
    );
    expect((await storedRules(timetable)).transfers).toEqual([
      'B > A never',
      'C > A never',
    ]);
  });
});

test("a feed that is read back takes none of another feed's rules", async () => {
  const metro = operator();
  // Its D is one station with the other feed's.
  const one = month(20260401, ['C > C 3'], {
    trips: ['C 08:00 > D 08:10'],
    stops: { C: placed(3000), D: placed(2000) },
  });
  const feeds = { one, two: APRIL };
  await metro.buildAll('2026-03-25', feeds);
  const before = await storedRules(await metro.open(), '2026-04-02');
  rmSync(join(metro.out, '.editions'), { recursive: true });
  await metro.buildAll('2026-03-26', { one: JUNE, two: JUNE });
  expect(before.transfers).toEqual([...STORED, 'C > C never'].sort());
  expect(await storedRules(await metro.open(), '2026-04-02')).toEqual(before);
});
