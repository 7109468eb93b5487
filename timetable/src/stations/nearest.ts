import type { Mode } from '../format/modes';
import {
  EARTH_RADIUS_M,
  bearingBetween,
  closestTo,
  metresBetween,
  walkMinutes,
  type Point,
} from '../geo/distance';
import type { StationStops, Stop } from '../network/station';
import { entrancesOf, stopsNear } from '../tables/stops';
import type { Timetable } from '../tables/timetable';
import type { Instant } from '../time/dates';

const NEAREST_COUNT = 5;

/** A few more than are wanted let haversine settle SQLite's ties. */
const SPARE_CANDIDATES = 3;

/** In town the five lie within this, so the rest of a metro goes unranked. */
const USUAL_REACH_M = 1500;

/** A station with its stops of one mode, as seen from a position. */
export interface NearbyStation extends StationStops {
  /** The one that was measured. */
  stop: Stop;
  /** Whole metres, in a straight line. */
  distanceM: number;
  walkMin: number;
  /** Degrees from north, from the position to `stop`. */
  bearing: number;
}

function measured(from: Point, stops: Stop[]): NearbyStation {
  const stop = closestTo(from, stops)!;
  const metres = metresBetween(from, stop);
  return {
    station: stop.station,
    stops,
    stop,
    distanceM: Math.round(metres),
    walkMin: walkMinutes(metres),
    bearing: bearingBetween(from, stop),
  };
}

/**
 * The nearest stations of a mode, however far, nearest first. With `at`, only
 * stops that are served by then, and still are, count.
 */
export async function nearestStations(
  timetable: Timetable,
  from: Point,
  mode: Mode,
  { count = NEAREST_COUNT, at }: { count?: number; at?: Instant } = {},
): Promise<NearbyStation[]> {
  const within = async (metres: number): Promise<NearbyStation[]> => {
    const wanted = count + SPARE_CANDIDATES;
    const stops = await stopsNear(timetable, from, mode, wanted, metres, at);
    return [...new Set(stops.map((stop) => stop.station))]
      .map((station) => stops.filter((stop) => stop.station === station))
      .map((own) => measured(from, own))
      .sort((a, b) => metresBetween(from, a.stop) - metresBetween(from, b.stop))
      .slice(0, count);
  };
  const near = await within(USUAL_REACH_M);
  const last = near[count - 1];
  return last && last.distanceM < USUAL_REACH_M
    ? near
    : within(Math.PI * EARTH_RADIUS_M);
}

/**
 * Where to send a rider on foot: the entrance to this stop's station that is
 * nearest to `from`, or the stop itself where the feed has none.
 */
export async function walkingTarget(
  timetable: Timetable,
  stop: Stop,
  from: Point = stop,
): Promise<Point> {
  const entrances = await entrancesOf(timetable, stop);
  const { lat, lon } = closestTo(from, entrances) ?? stop;
  return { lat, lon };
}
