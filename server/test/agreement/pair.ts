import {
  MODES,
  stationsMatching,
  stopsOf,
  type Line,
  type StationStops,
} from '@offline-transit/timetable/queries';
import type { FeedInput } from '../support/compile';
import { openFeeds } from '../support/open';
import type { Random } from '../support/random';
import { shiftDate } from './plain/clock';
import { PlainSchedule } from './plain/schedule';

/**
 * The same feeds, compiled and read plainly. The plain reading is told only
 * which stops form a station, which `stations.ts` checks by its own rules.
 * @param sample Chooses the only stops of a feed whose trips are read plainly.
 */
export async function openPair(
  input: FeedInput[],
  sample?: (path: string) => Set<string>,
) {
  const { timetable, feeds } = await openFeeds(input);
  const byId = new Map<string, StationStops>();
  for (const mode of MODES) {
    const search = { mode, text: '', limit: 1e9 };
    for (const station of await stationsMatching(timetable, search)) {
      byId.set(station.id, {
        station,
        stops: await stopsOf(timetable, station),
      });
    }
  }
  const stations = [...byId.values()];
  const stationOf = new Map(
    stations.flatMap((stationStops) =>
      stationStops.stops.map((stop) => [stop.id, stationStops]),
    ),
  );
  const sources = feeds.map(({ id, path }) => ({
    path,
    prefix: feeds.length > 1 ? `${id}:` : '',
    through: sample?.(path),
  }));
  const plain = new PlainSchedule(
    sources,
    (id) => stationOf.get(id)!.station.name,
  );
  /** The stops of which every call was read plainly. */
  const known = new Set(
    sample
      ? sources
          .flatMap(({ prefix, through }) =>
            [...through!].map((id) => prefix + id),
          )
          .filter((id) => plain.visits.has(id))
      : plain.visits.keys(),
  );
  return { timetable, plain, stations, stationOf, known };
}

export type Pair = Awaited<ReturnType<typeof openPair>>;

/** The product's line, written as the plain reading keys its own. */
export const lineKey = ({ agency, shortName, longName, type }: Line) =>
  [agency.name, shortName, longName, type].join('|');

/** Mostly a date that a stop's calendars name or span; some lie just outside. */
export function pickDate({ plain }: Pair, stopId: string, random: Random) {
  const { namedDates } = plain.visits.get(stopId)![0].trip.calendar;
  const reach = random.pick([2, 7, 60]);
  return shiftDate(
    random.pick(namedDates),
    random.below(2 * reach + 1) - reach,
  );
}

/** Half are in the small hours, where service days overlap. */
export function pickTime(random: Random) {
  const minutes = random.below(random.pick([4, 24]) * 60);
  return new Date(minutes * 60_000).toISOString().slice(11, 16);
}
