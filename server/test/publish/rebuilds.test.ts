import { keepRebuilding } from '../../src/publish/rebuilds';
import { readSchedule } from '../../src/release/release';
import { edition, operator } from '../editions/operator';

afterEach(() => jest.useRealTimers());

/** When it builds in the hours after 15:00 on 28 January. */
async function buildTimes(editions, hours: number, results: boolean[] = []) {
  const { out, build } = operator();
  await build('2026-01-28', editions);
  const { header } = readSchedule(out);
  jest.useFakeTimers({ now: new Date('2026-01-28T15:00:00-08:00') });
  const runs: string[] = [];
  const rebuild = async () => {
    runs.push(new Date().toLocaleString('sv', { timeZone: header.timezone }));
    return results.shift() ?? true;
  };
  keepRebuilding({ rebuild, header: () => header, succeeded: true });
  await jest.advanceTimersByTimeAsync(hours * 3_600_000);
  return runs;
}

test("rebuilds after the agency's midnight, and hourly while that fails", async () => {
  const year = [edition('08:00', 20260101, 20261231)];
  expect(await buildTimes(year, 72, [true, false, false])).toEqual([
    '2026-01-29 00:01:00',
    '2026-01-30 00:01:00',
    '2026-01-30 01:01:00',
    '2026-01-30 02:01:00',
    '2026-01-31 00:01:00',
  ]);
});

test.each([
  ['has run out', [[20250101, 20250131]], 3],
  ['ends in 7 days', [[20260101, 20260204]], 3],
  ['ends in 8 days', [[20260101, 20260205]], 0],
  [
    'has its next edition',
    [
      [20260101, 20260131],
      [20260201, 20260228],
    ],
    0,
  ],
  [
    'has a gap before its next edition',
    [
      [20260101, 20260131],
      [20260210, 20260228],
    ],
    3,
  ],
])(
  'in three hours, a feed that %s (%j) is tried %i times',
  async (_, dates, count) => {
    const editions = dates.map(([first, last]) =>
      edition('08:00', first, last),
    );
    expect(await buildTimes(editions, 3)).toHaveLength(count);
  },
);
