import type { Mode } from '../format/modes';
import {
  EARTH_RADIUS_M,
  bearingBetween,
  closestTo,
  metresBetween,
  walkMinutes,
  type Point,
} from '../geo/distance';
import {
  boardingStops,
  type Station,
  type StationStops,
  type Stop,
} from '../network/station';
import { entrancesOf, stopsNear, type StopsNear } from '../tables/stops';
import type { Timetable } from '../tables/timetable';

const NEAREST_COUNT = 5;

/** A few more than are wanted let haversine settle SQLite's ties. */
const SPARE_CANDIDATES = 3;

/** Ever wider searches. In town the first does, and the rest goes unranked. */
const REACHES = [
  { metres: 1500, among: 100 },
  { metres: Math.PI * EARTH_RADIUS_M, among: 100 },
  { metres: Math.PI * EARTH_RADIUS_M, among: -1 },
];

/** A station with its stops of one mode, as seen from a position. */
export interface NearbyStation extends StationStops {
  /** The one that was measured: the nearest with departures. */
  stop: Stop;
  /** Whole metres, in a straight line. */
  distanceM: number;
  walkMin: number;
  /** Degrees from north, from the position to `stop`. */
  bearing: number;
}

/** The stops' stations by their nearest `counted` stop, nearest first. */
function measured(
  from: Point,
  stops: Stop[],
  counted: Stop[],
  count: number,
): NearbyStation[] {
  const seen = new Set<Station>();
  return counted
    .map((stop) => ({ stop, metres: metresBetween(from, stop) }))
    .sort((a, b) => a.metres - b.metres)
    .filter(({ stop }) => !seen.has(stop.station) && seen.add(stop.station))
    .slice(0, count)
    .map(({ stop, metres }) => ({
      station: stop.station,
      stops: stops.filter(({ station }) => station === stop.station),
      stop,
      distanceM: Math.round(metres),
      walkMin: walkMinutes(metres),
      bearing: bearingBetween(from, stop),
    }));
}

/**
 * The nearest stations with departures in a mode, however far, nearest first.
 * With `at`, only stops that are served by then, and still are, count.
 */
export async function nearestStations(
  timetable: Timetable,
  from: Point,
  mode: Mode,
  {
    count = NEAREST_COUNT,
    at,
    arrivals,
  }: Partial<Pick<StopsNear, 'count' | 'at' | 'arrivals'>> = {},
): Promise<NearbyStation[]> {
  const wanted = { from, mode, at, arrivals, count: count + SPARE_CANDIDATES };
  let near: NearbyStation[] = [];
  for (const reach of REACHES) {
    const stops = await stopsNear(timetable, { ...wanted, ...reach });
    near = measured(
      from,
      stops,
      arrivals ? stops : boardingStops(stops, mode),
      count,
    );
    if ((near[count - 1]?.distanceM ?? Infinity) < reach.metres) break;
  }
  return near;
}

/**
 * Where a walk to a stop may end: for rail at its station's entrances, where the
 * feed has them, and otherwise at the stop itself.
 *
 * @param mode The rider's, which decides at a stop of both.
 */
export async function walkingTargets(
  timetable: Timetable,
  stop: Stop,
  mode: Mode = 'rail',
): Promise<Point[]> {
  const byRail = mode === 'rail' && stop.modes.includes(mode);
  const entrances = byRail ? await entrancesOf(timetable, stop) : [];
  const targets: Point[] = entrances[0] ? entrances : [stop];
  return targets.map(({ lat, lon }) => ({ lat, lon }));
}

/** The one of `walkingTargets` that is nearest to `from`. */
export async function walkingTarget(
  timetable: Timetable,
  stop: Stop,
  from: Point = stop,
  mode?: Mode,
): Promise<Point> {
  return closestTo(from, await walkingTargets(timetable, stop, mode))!;
}
