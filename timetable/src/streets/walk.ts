import { uniqBy } from 'es-toolkit/array/uniqBy';
import { apart } from '../drawing/plane';
import type { Mode } from '../format/modes';
import {
  closestTo,
  metresAlong,
  metresBetween,
  wrapDegrees,
  type Point,
} from '../geo/distance';
import type { Stop } from '../network/station';
import { walkingTargets } from '../stations/nearest';
import type { Timetable } from '../tables/timetable';
import { UNIT_M, extentOf, pointOf, tilesOver, unitsOf } from './grid';
import { shortestPath } from './path-search';
import { snap, type Snap } from './snap';
import type { Streets } from './street-file';

/** In a straight line. Nobody walks further to a stop. */
const MAX_WALK_M = 5000;

/** A path may be twice the straight line and this, as to a distant bridge. */
const MAX_DETOUR_M = 3000;

/** Most paths keep this close to their ends, so one SQL call reads it all. */
const USUAL_STRAY_M = 150;

export interface Walk {
  /** Whole metres. */
  distanceM: number;
  /** From the rider's own position to the destination's. */
  path: Point[];
}

function walkAlong(points: Point[]): Walk {
  const path = points.map(({ lat, lon }) => ({ lat, lon: wrapDegrees(lon) }));
  return { distanceM: Math.round(metresAlong(path)), path };
}

/**
 * The shortest walk to any of `to`. Undefined where there is no path, or none
 * that anyone would walk, or an end is off the map.
 */
export async function walkBetween(
  streets: Streets,
  from: Point,
  to: readonly Point[],
): Promise<Walk | undefined> {
  const { grid } = streets;
  const targets = to.filter((at) => metresBetween(from, at) <= MAX_WALK_M);
  if (targets.length === 0) return undefined;
  const places = [from, ...targets].map((point) => unitsOf(grid, point));
  await streets.tilesAt(
    tilesOver(grid, 0, extentOf(places, USUAL_STRAY_M / UNIT_M)),
  );
  const [start, ...snaps] = await Promise.all(
    places.map((place) => snap(streets, place)),
  );
  if (!start) return undefined;
  const ends = snaps.filter(
    (end): end is Snap => end?.footNetwork === start.footNetwork,
  );
  if (ends.length === 0) return undefined;

  const straight = metresBetween(from, closestTo(from, targets)!);
  const limit = (2 * straight + MAX_DETOUR_M) / UNIT_M - start.distance;
  const found = await shortestPath(streets, start, ends, limit);
  if (!found) return undefined;
  const turns = found.points
    .filter((point, at, all) => at === 0 || apart(all[at - 1]!, point) > 0)
    .map((point) => pointOf(grid, point));
  return walkAlong([from, ...turns, targets[snaps.indexOf(found.end)]!]);
}

/**
 * The walk to a stop or its entrances, or to the nearest of several stops.
 * Without streets or a path it is the straight line, and says so.
 * @param mode As `walkingTargets` takes it.
 */
export async function walkToStop(
  timetable: Timetable,
  streets: Streets | null,
  from: Point,
  stop: Stop | Stop[],
  mode?: Mode,
): Promise<Walk & { straight: boolean }> {
  const each = [stop].flat().map((one) => walkingTargets(timetable, one, mode));
  // A station's platforms share its entrances.
  const targets = uniqBy(
    (await Promise.all(each)).flat(),
    ({ lat, lon }) => `${lat} ${lon}`,
  );
  const walk = streets && (await walkBetween(streets, from, targets));
  if (walk) return { ...walk, straight: false };
  return { ...walkAlong([from, closestTo(from, targets)!]), straight: true };
}
