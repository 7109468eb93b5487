import {
  findLine,
  lineRef,
  rematchLine,
  rematchStation,
  stationRef,
  stationsWithin,
} from '@offline-transit/timetable/queries';
import { describeShared, sharedFeeds } from '../support/shared-data';
import { everyDeparture, operator } from './operator';

describeShared("Saskatoon's two editions, built in turn on 5 December", () => {
  let autumn, winter, both;
  beforeAll(async () => {
    const [first, second] = sharedFeeds('saskatoon').map(({ path }) => path);
    const built = async ({ buildAll, open }, feeds) => ({
      ...(await buildAll('2026-12-05', feeds)),
      timetable: await open(),
    });
    const metro = operator();
    autumn = await built(metro, { autumn: first });
    both = await built(metro, { winter: second });
    winter = await built(operator(), { winter: second });
  }, 180_000);

  test('give each date the departures of its edition alone', async () => {
    // A stop of both editions has the newer one's spelling.
    const times = { stopNames: false };
    for (const [date, alone] of Object.entries({
      '2026-12-30': autumn,
      '2027-01-02': autumn,
      '2027-01-03': winter,
      '2027-01-04': winter,
    })) {
      const expected = await everyDeparture(alone.timetable, date, times);
      expect(expected.length).toBeGreaterThan(10_000);
      expect(await everyDeparture(both.timetable, date, times)).toEqual(
        expected,
      );
    }
  });

  test('are smaller than the two apart', () => {
    expect(both.meta.sizeBytes).toBeLessThan(
      autumn.meta.sizeBytes + winter.meta.sizeBytes,
    );
  });

  test("have each line once, under either's id", () => {
    const all = [...autumn.timetable.lines, ...winter.timetable.lines];
    const names = ({ label, longName }) => `${label} ${longName}`;
    expect(both.timetable.lines.map(names).sort()).toEqual(
      [...new Set(all.map(names))].sort(),
    );
    for (const line of all) {
      expect(names(findLine(both.timetable, line.id))).toBe(names(line));
      expect(names(rematchLine(both.timetable, lineRef(line)))).toBe(
        names(line),
      );
    }
  });

  test('have each stop once, and lose no favourite station', async () => {
    const ids = async ({ timetable }) =>
      (await timetable.sql.all('SELECT sourceId FROM stop')).map(
        ({ sourceId }) => sourceId,
      );
    const either = new Set([...(await ids(autumn)), ...(await ids(winter))]);
    expect((await ids(both)).sort()).toEqual([...either].sort());
    for (const station of await stationsWithin(autumn.timetable, 'bus')) {
      expect(
        await rematchStation(both.timetable, stationRef(station), 'bus'),
      ).toBeDefined();
    }
  });
});
