import {
  findStops,
  loadStopCalls,
  MODES,
  serviceDayDepartures,
  stationsMatching,
  stopSchedule,
  stopsOf,
  type Timetable,
} from '@offline-transit/timetable/queries';
import { dayOf, parseClock } from '@offline-transit/timetable/time';
import { openScheduleFile } from '../../src/release/open-schedule';
import { readSchedule } from '../../src/release/release';
import { instant, publishFeeds } from '../publish/published';
import { writeFeed, type FeedSpec } from '../support/feed';
import { scratchFolder } from '../support/scratch';

/** One trip from A at `time`, daily between two dates written `YYYYMMDD`. */
export const edition = (
  time: string,
  start_date: number,
  end_date: number,
  rest: Partial<FeedSpec> = {},
): FeedSpec => ({
  trips: [`A ${time} > B ${time.slice(0, 3)}59`],
  services: { S: { start_date, end_date } },
  ...rest,
});

export const MARCH = edition('08:00', 20260301, 20260331);
export const APRIL = edition('09:00', 20260401, 20260430);

/** Builds into one folder again and again, and asks what a rider would. */
export function operator(out = scratchFolder()) {
  const open = async (languages?: string[]) =>
    (await openScheduleFile(readSchedule(out).bytes, languages)).timetable;

  /** @param moment `DATE`, or `DATE HH:MM`. */
  async function schedule(moment: string, stop = 'A') {
    const [date, time = '00:00'] = moment.split(' ');
    const timetable = await open();
    const stops = (await findStops(timetable, stop, date))!;
    const from = timetable.zone.instantOf({ date, minutes: parseClock(time)! });
    return stopSchedule(await loadStopCalls(timetable, stops), from);
  }

  /** Around the agency's noon. A feed is a spec, a path or a list of them. */
  const buildAll = (
    date: string,
    feeds: Record<string, unknown>,
    options = {},
  ) =>
    publishFeeds(out, [], {
      feeds: Object.entries(feeds).map(([id, specs]) => ({
        id,
        source: [specs]
          .flat()
          .map((spec) => (typeof spec === 'string' ? spec : writeFeed(spec))),
      })),
      now: instant(`${date}T12:00:00-07:00`),
      ...options,
    });

  return {
    out,
    open,
    schedule,
    buildAll,
    build: (date: string, feed: unknown, options = {}) =>
      buildAll(date, { feed }, options),
    /** For each moment, what Stop Schedule lists: `08:00 08:30`. */
    async times(moments: string[], stop?: string) {
      const { zone } = await open();
      const listed = async (moment: string) =>
        (await schedule(moment, stop)).departures
          .map(({ at }) => zone.isoText(at).slice(11, 16))
          .join(' ');
      return Promise.all(moments.map(listed));
    },
  };
}

/** A service day's departures from all stops, as sorted lines of text. */
export async function everyDeparture(
  timetable: Timetable,
  date: string,
  { stopNames = true } = {},
) {
  const lines: string[] = [];
  for (const mode of MODES) {
    const all = { mode, text: '', limit: -1 };
    for (const station of await stationsMatching(timetable, all)) {
      const stops = await stopsOf(timetable, station);
      const calls = await loadStopCalls(timetable, { station, stops }, mode);
      for (const each of serviceDayDepartures(calls, dayOf(date))) {
        const { stop, at, group, pickup, approximate, headway, first, last } =
          each;
        const marks = [
          pickup,
          approximate,
          headway,
          first,
          last,
          each.tripName,
          each.wheelchair,
          stopNames && stop.name,
        ];
        lines.push(
          [stop.id, at, group.line.label, group.headsign, marks].join(),
        );
      }
    }
  }
  return lines.sort();
}
