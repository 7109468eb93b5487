import { rebuildDaily } from '../../src/publish/daily';

const header = () => ({ timezone: 'Asia/Tokyo', offsets: [[0, 9 * 3600]] });

afterEach(() => jest.useRealTimers());

test("rebuilds after the agency's midnight, and hourly while that fails", async () => {
  jest.useFakeTimers({ now: new Date('2026-01-28T15:00:00+09:00') });
  const results = [true, false, false, true, true];
  const runs: string[] = [];
  const rebuild = async () => {
    runs.push(new Date().toLocaleString('sv', { timeZone: 'Asia/Tokyo' }));
    return results.shift();
  };
  rebuildDaily({ rebuild, header, succeeded: true });
  await jest.advanceTimersByTimeAsync(3 * 86_400_000);
  expect(runs).toEqual([
    '2026-01-29 00:01:00',
    '2026-01-30 00:01:00',
    '2026-01-30 01:01:00',
    '2026-01-30 02:01:00',
    '2026-01-31 00:01:00',
  ]);
});
