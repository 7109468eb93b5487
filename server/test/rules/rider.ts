import {
  findStation,
  findStops,
  loadStopCalls,
  otherModeGain,
  otherWays,
  planJourneys,
  stationsMatching,
  stopSchedule,
  type Departure,
  type Journey,
  type JourneyLimits,
  type JourneySearch,
  type Mode,
} from '@offline-transit/timetable/queries';
import { parseClock } from '@offline-transit/timetable/time';
import type { CompileOptions, FeedInput } from '../support/compile';
import { openFeeds } from '../support/open';

/** An ordinary Wednesday within the default calendar. */
export const WEDNESDAY = '2027-01-06';

/** Compiles feeds, and asks what a rider would. Moments are `DATE HH:MM`. */
export async function riderOf(
  input: FeedInput | FeedInput[],
  options?: CompileOptions,
  languages?: string[],
) {
  const opened = await openFeeds(input, options, languages);
  const { timetable } = opened;
  const { zone } = timetable;

  const instant = (moment: string) => {
    const [date, time = '00:00'] = moment.split(' ');
    return zone.instantOf({ date, minutes: parseClock(time)! });
  };
  const clock = (at: number) => zone.isoText(at).slice(11, 16);
  const moment = (departure?: Pick<Departure, 'at'>) =>
    departure && zone.isoText(departure.at).slice(0, 16).replace('T', ' ');
  const station = async (id: string) => (await findStation(timetable, id))!;
  const stopCalls = async (id: string, mode?: Mode) =>
    loadStopCalls(timetable, (await findStops(timetable, id))!, mode);
  const schedule = async (id: string, from = WEDNESDAY, mode?: Mode) =>
    stopSchedule(await stopCalls(id, mode), instant(from));
  const search = (text: string, mode: Mode = 'bus') =>
    stationsMatching(timetable, { mode, text, limit: 1000 });
  /** @param when A moment to leave at, `by` a moment, or `last` and a date. */
  const journeySearch = async (
    from: string,
    to: string,
    when = `${WEDNESDAY} 07:00`,
    mode: JourneySearch['mode'] = 'bus',
  ): Promise<JourneySearch> => {
    const [, kind, at] = /^(by |last )?(.*)/.exec(when)!;
    const time =
      kind === 'last '
        ? { lastOn: at }
        : kind
          ? { arrivingBy: instant(at) }
          : { leavingAt: instant(at) };
    return { from: await station(from), to: await station(to), mode, ...time };
  };
  const plan = async (
    from: string,
    to: string,
    when?: string,
    mode?: JourneySearch['mode'],
    limits?: Partial<JourneyLimits>,
  ) =>
    planJourneys(timetable, await journeySearch(from, to, when, mode), limits);
  /** `A 08:00 > B 08:10, B 08:15 > C 08:30`, with ` + ` for staying aboard. */
  const told = ({ legs }: Journey) =>
    legs
      .map(({ from, to, departure, arrival, stayAboard }, i) => {
        const joint = i === 0 ? '' : stayAboard ? ' + ' : ', ';
        return `${joint}${from.stop.id} ${clock(departure)} > ${to.stop.id} ${clock(arrival)}`;
      })
      .join('');

  return {
    ...opened,
    instant,
    clock,
    moment,
    station,
    stopCalls,
    schedule,
    plan,
    told,
    /** What Stop Schedule lists, as `HH:MM`. */
    times: async (...question: Parameters<typeof schedule>) =>
      (await schedule(...question)).departures.map(({ at }) => clock(at)),
    /** The names that Stations lists. */
    names: async (text = '', mode?: Mode) =>
      (await search(text, mode)).map(({ name }) => name),
    journeys: async (...question: Parameters<typeof plan>) =>
      (await plan(...question)).journeys.map(told),
    /** All that Route shows: the list, Other ways, and the other mode's offer. */
    async route(...question: Parameters<typeof journeySearch>) {
      const search = await journeySearch(...question);
      const { journeys: list } = await planJourneys(timetable, search);
      const { journeys: others } = await otherWays(timetable, search, list);
      const gain = await otherModeGain(timetable, search, [...list, ...others]);
      return { list, others, gain };
    },
  };
}

export type Rider = Awaited<ReturnType<typeof riderOf>>;

/** A row of calendar.txt for these dates alone, as `YYYYMMDD`. */
export const between = (first: number, last = first) => ({
  start_date: first,
  end_date: last,
});

/** Rows of calendar_dates.txt, each written `S,20270109,1`. */
export const exceptions = (...rows: string[]) => ({
  'calendar_dates.txt': ['service_id,date,exception_type', ...rows].join('\n'),
});
