import { MODE_BITS } from '../format/modes';
import type { Mode } from '../format/modes';
import type { EntranceRow } from '../format/rows';
import {
  EARTH_RADIUS_M,
  METRES_PER_DEGREE,
  bearingBetween,
  closestTo,
  metresBetween,
  spherePoint,
  walkMinutes,
} from '../geo/distance';
import type { Point } from '../geo/distance';
import { POINT_COLUMNS, toStop } from '../network/stop';
import type { Stop, PointRow } from '../network/stop';
import { stationsByRow } from '../network/station';
import type { Timetable } from '../timetable';
import type { StationStops } from './find-stops';

const NEAREST_COUNT = 5;

/** SQLite ranks to within millimetres; a few more let haversine settle ties. */
const SPARE_CANDIDATES = 3;

/** In town the five lie within this, so the rest of a metro goes unranked. */
const USUAL_REACH_M = 1500;

/** A station with its boarding points of one mode, as seen from a position. */
export interface NearbyStation extends StationStops {
  /** The boarding point that was measured. */
  stop: Stop;
  /** Whole metres, in a straight line. */
  distanceM: number;
  walkMin: number;
  /** Degrees from north, from the position to `point`. */
  bearing: number;
}

function measureStop(from: Point, stationStops: StationStops): NearbyStation {
  const stop = closestTo(from, stationStops.stops)!;
  const metres = metresBetween(from, stop);
  return {
    station: stationStops.station,
    stops: stationStops.stops,
    stop,
    distanceM: Math.round(metres),
    walkMin: walkMinutes(metres),
    bearing: bearingBetween(from, stop),
  };
}

/** The nearest stations of a mode, however far, nearest first. */
export async function nearestStations(
  timetable: Timetable,
  from: Point,
  mode: Mode,
  count = NEAREST_COUNT,
): Promise<NearbyStation[]> {
  const near = await nearestInBand(timetable, from, mode, count, USUAL_REACH_M);
  const last = near[count - 1];
  return last && last.distanceM < USUAL_REACH_M
    ? near
    : nearestInBand(timetable, from, mode, count, Math.PI * EARTH_RADIUS_M);
}

/** Ranks only the stops that lie within so many metres north or south. */
async function nearestInBand(
  timetable: Timetable,
  from: Point,
  mode: Mode,
  count: number,
  metres: number,
): Promise<NearbyStation[]> {
  const degrees = metres / METRES_PER_DEGREE;
  const band = [from.lat - degrees, from.lat + degrees];
  const { x, y, z } = spherePoint(from);
  const bit = MODE_BITS[mode];
  // The `+ 0.0` keeps the squares from overflowing as integers, and
  // `+station` keeps SQLite from walking an index where a scan is quicker.
  const rows = await timetable.sql.all<PointRow>(
    `SELECT ${POINT_COLUMNS} FROM stop WHERE modes & ? AND station IN (
       SELECT station FROM stop WHERE modes & ? AND lat BETWEEN ? AND ?
       GROUP BY +station
       ORDER BY min((x - ? + 0.0) * (x - ?) + (y - ? + 0.0) * (y - ?)
         + (z - ? + 0.0) * (z - ?)), station
       LIMIT ?)`,
    [bit, bit, ...band, x, x, y, y, z, z, count + SPARE_CANDIDATES],
  );
  const stations = await stationsByRow(
    timetable,
    rows.map((row) => row.station),
  );
  return [...stations.values()]
    .map((station) =>
      measureStop(from, {
        station,
        stops: rows
          .filter((row) => row.station === station.row)
          .map((row) => toStop(timetable, row, station)),
      }),
    )
    .sort((a, b) => metresBetween(from, a.stop) - metresBetween(from, b.stop))
    .slice(0, count);
}

/**
 * Where to send a rider on foot: the entrance to this boarding point's station
 * that is nearest to `from`, or the point itself where the feed has none.
 */
export async function walkingTarget(
  timetable: Timetable,
  stop: Stop,
  from: Point = stop,
): Promise<Point> {
  const entrances = await timetable.sql.all<EntranceRow>(
    `SELECT entrance.* FROM stop JOIN entrance USING (parentId, feed)
     WHERE stop.id = ?`,
    [stop.row],
  );
  const { lat, lon } = closestTo(from, entrances) ?? stop;
  return { lat, lon };
}
