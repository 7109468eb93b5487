import {
  MODES,
  stationsMatching,
  stopsOf,
  type Line,
  type Station,
  type StationStops,
  type Timetable,
} from '@offline-transit/timetable/queries';
import type { FeedInput } from '../support/compile';
import { openFeeds } from '../support/open';
import type { Random } from '../support/random';
import { shiftDate } from './plain/clock';
import type { FeedSource } from './plain/feed';
import { PlainSchedule } from './plain/schedule';
import { stationKey } from './plain/stations';

/**
 * The same feeds, compiled and read plainly. The product's stations serve only
 * to put questions to it and to translate its answers.
 * @param sample Chooses the only stops of a feed whose times are read plainly.
 */
export async function openPair(
  input: FeedInput[],
  sample?: (path: string) => Set<string>,
) {
  const { timetable, feeds } = await openFeeds(input);
  return pairOf(
    timetable,
    feeds.map(({ id, path }) => ({
      path,
      prefix: feeds.length > 1 ? `${id}:` : '',
      through: sample?.(path),
    })),
  );
}

/** An open schedule, beside the plain reading of what it was built from. */
export async function pairOf(timetable: Timetable, sources: FeedSource[]) {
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
  const product = {
    stations,
    byStopId: new Map(
      stations.flatMap((each) => each.stops.map(({ id }) => [id, each])),
    ),
    /** A station, written as the plain reading keys its own. */
    keyOf: ({ id }: Station) => stationKey(byId.get(id)!.stops),
  };

  const plain = new PlainSchedule(sources);
  /** The stops of which every time was read plainly. */
  const known = new Set(
    sources[0].through
      ? sources
          .flatMap(({ prefix, through }) =>
            [...through!].map((id) => prefix + id),
          )
          .filter((id) => plain.visits.has(id))
      : plain.visits.keys(),
  );
  return { timetable, product, plain, known };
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
