import {
  findStops,
  loadStopCalls,
  MODES,
  stationsMatching,
  stopsOf,
  type Timetable,
} from '@offline-transit/timetable/queries';
import { openFeeds } from '../support/open';
import { describeShared, sharedFeeds } from '../support/shared-data';
import { readRows } from './plain/tables';
import { readTranslations } from './plain/translations';

const everyStation = async (timetable: Timetable) =>
  (
    await Promise.all(
      MODES.map((mode) =>
        stationsMatching(timetable, { mode, text: '', limit: -1 }),
      ),
    )
  ).flat();

/** Each name, with the translations that the feed ships for it. */
async function namesShown(
  feed: { id: string; path: string },
  language: string,
) {
  const { timetable } = await openFeeds(feed, {}, [language]);
  const shipped = readTranslations(feed.path, language);
  const names = timetable.lines.map(({ longName, signed }) => ({
    shown: longName,
    allowed: shipped('route_long_name', signed.longName),
  }));
  for (const { stop_id, stop_name } of readRows(feed.path, 'stops.txt')) {
    const found = await findStops(timetable, stop_id);
    if (!found) continue;
    names.push({
      shown: found.stops[0].name,
      allowed: shipped('stop_name', stop_name),
    });
    for (const { group } of (await loadStopCalls(timetable, found)).calls) {
      names.push({
        shown: group.headsign,
        allowed: shipped('trip_headsign', group.signedHeadsign),
      });
    }
  }
  return names.filter(({ allowed }) => allowed.length > 0);
}

describeShared("Okayama's translations against a plain reading", () => {
  test.each([
    ['okayama-chutetsu', 'en'],
    ['okayama-okaden', 'en'],
    ['okayama-ryobi', 'en'],
    ['okayama-tram', 'en'],
    ['okayama-tram', 'zh-TW'],
  ])(
    '%s shows all that it ships in %s',
    async (prefix, language) => {
      const names = await namesShown(sharedFeeds(prefix)[0], language);
      expect(names.length).toBeGreaterThan(15);
      expect(
        names.filter(({ shown, allowed }) => !allowed.includes(shown)),
      ).toEqual([]);
    },
    60_000,
  );

  test('together, every station reads in English and is found by both names', async () => {
    const { timetable } = await openFeeds(sharedFeeds('okayama'), {}, [
      'en-US',
    ]);
    const stations = await everyStation(timetable);
    expect(stations.length).toBeGreaterThan(900);
    expect(stations.filter(({ name }) => !/[a-z]/i.test(name))).toEqual([]);
    for (const { id, name, signedName, modes } of stations.filter(
      (_, at) => at % 10 === 0,
    )) {
      for (const text of [name, signedName]) {
        const found = await stationsMatching(timetable, {
          mode: modes[0],
          text,
          limit: 500,
        });
        expect([text, found.some((each) => each.id === id)]).toEqual([
          text,
          true,
        ]);
      }
    }
  }, 60_000);

  test('a Japanese phone shows every name as signed', async () => {
    const { timetable } = await openFeeds(sharedFeeds('okayama'), {}, [
      'ja-JP',
      'en',
    ]);
    const stations = await everyStation(timetable);
    const stops = await Promise.all(
      stations.map((each) => stopsOf(timetable, each)),
    );
    expect(
      [...stations, ...stops.flat()].filter(
        ({ name, signedName }) => name !== signedName,
      ),
    ).toEqual([]);
  }, 60_000);
});
