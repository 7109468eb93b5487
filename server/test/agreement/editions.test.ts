import { operator } from '../editions/operator';
import { describeShared, sharedFeeds } from '../support/shared-data';
import { expectSameJourneys } from './journeys';
import { pairOf } from './pair';
import { readStops } from './plain/stops';

describeShared("Saskatoon's two editions in one file", () => {
  test('journeys agree with brute force on both sides of the turn', async () => {
    const paths = sharedFeeds('saskatoon').map(({ path }) => path);
    const metro = operator();
    await metro.buildAll('2026-12-05', { saskatoon: paths });
    // Their calendars do not overlap, and a stop of both is as the later has it.
    const stops = new Map(paths.flatMap((path) => [...readStops(path, '')]));
    const pair = await pairOf(
      await metro.open(),
      paths.map((path) => ({ path, prefix: '', stops })),
    );
    const dates = ['2026-12-30', '2027-01-02', '2027-01-03', '2027-01-04'];
    await expectSameJourneys(pair, 8, dates);
  }, 600_000);
});
