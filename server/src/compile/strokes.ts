import {
  metresAlong,
  metresBetween,
  onlyPlaced,
  type Point,
} from '@offline-transit/timetable/geo';
import { groupBy, memoize, sortBy, uniq, windowed } from 'es-toolkit';
import type { GtfsStop } from '../gtfs/stops';
import { FlatShape } from './flat-shape';
import type { Pattern } from './patterns';
import { middleOf } from './stop-clusters';

/** An express is taken to pass other stations if that way is no longer than this. */
const LONGEST_DETOUR = 1.2;
/** A shape that never gets this far from a stop only joins the stops. */
const AT_A_STOP_M = 10;
/** Nor is a shape worth drawing whose steps are on average longer than this. */
const LONGEST_STEP_M = 1500;

/** A station, where one mode's vehicles call at it. */
interface Place extends Point {
  row: number;
  neighbours: Set<Place>;
}

export interface LinePath {
  line: number;
  points: Point[];
}

/**
 * Few paths that together draw all of one mode's lines. A pattern without a
 * shape is drawn from station to station, so that both directions coincide.
 */
export function strokesOf(
  patterns: Pattern[],
  shapeOf: (pattern: Pattern) => Point[],
  stationOf: Map<GtfsStop, number>,
): LinePath[] {
  const placesOf = placesFinder(patterns, stationOf);
  const passed = memoize(passedBetween, { getCacheKey: keyOf });
  const drawings = patterns.map((pattern) => {
    const [points, stops] = [shapeOf(pattern), stopsOf(pattern)];
    const shaped = followsTheGround(points, stops);
    const hops = windowed(placesOf(pattern), 2) as Hop[];
    return { line: pattern.line, points, stops, shaped, hops };
  });
  const best = sortBy(drawings, [(d) => !d.shaped, (d) => -d.hops.length]);

  return Object.values(groupBy(best, ({ line }) => line)).flatMap((own) => {
    const drawn = new Set<string>();
    const isNew = (hop: Hop): boolean =>
      hop[0] !== hop[1] &&
      drawn.size < drawn.add(keyOf(hop.toSorted(byRow))).size;
    return own.flatMap(({ line, points, stops, shaped, hops }) => {
      if (shaped) {
        if (hops.filter(isNew).length === 0) return [];
        return {
          line,
          points: FlatShape.through(points).servedPart(stops) ?? points,
        };
      }
      const paths: Place[][] = [];
      for (const [from, to] of hops.flatMap(passed).filter(isNew)) {
        if (paths.at(-1)?.at(-1) === from) paths.at(-1)!.push(to);
        else paths.push([from, to]);
      }
      return paths.map((path) => ({ line, points: path }));
    });
  });
}

type Hop = [from: Place, to: Place];

const keyOf = (hop: Place[]): string => hop.map(({ row }) => row).join();
const byRow = (a: Place, b: Place): number => a.row - b.row;

const stopsOf = ({ calls }: Pattern): GtfsStop[] =>
  onlyPlaced(calls.map(({ stop }) => stop));

function followsTheGround(shape: Point[], stops: Point[]): boolean {
  const isOffStops = (at: Point): boolean =>
    stops.every((stop) => metresBetween(at, stop) > AT_A_STOP_M);
  return (
    metresAlong(shape) < LONGEST_STEP_M * (shape.length - 1) &&
    shape.some(isOffStops)
  );
}

function placesFinder(
  patterns: Pattern[],
  stationOf: Map<GtfsStop, number>,
): (pattern: Pattern) => Place[] {
  const rowOf = (stop: GtfsStop): number => stationOf.get(stop)!;
  const stops = groupBy(uniq(patterns.flatMap(stopsOf)), rowOf);
  const placeAt = memoize((row: number): Place => {
    const { lat, lon } = middleOf(null, stops[row]!);
    return { row, lat, lon, neighbours: new Set() };
  });
  const placesOf = memoize((pattern: Pattern) =>
    stopsOf(pattern).map((stop) => placeAt(rowOf(stop))),
  );
  for (const [from, to] of patterns.flatMap((p) => windowed(placesOf(p), 2))) {
    from!.neighbours.add(to!);
    to!.neighbours.add(from!);
  }
  return placesOf;
}

/** The hop, or the shorter hops by which a train that skips stations must go. */
function passedBetween([from, to]: Hop): Hop[] {
  const direct = metresBetween(from, to);
  const ways = new Map([[from, { metres: 0, places: [from] }]]);
  const open = new Set([from]);
  for (const place of open) {
    open.delete(place);
    const way = ways.get(place)!;
    for (const next of place.neighbours) {
      const step = metresBetween(place, next);
      const metres = way.metres + step;
      if (step >= direct || metres >= (ways.get(next)?.metres ?? Infinity))
        continue;
      if (metres + metresBetween(next, to) > LONGEST_DETOUR * direct) continue;
      ways.set(next, { metres, places: [...way.places, next] });
      open.add(next);
    }
  }
  const hops = windowed(ways.get(to)?.places ?? [], 2) as Hop[];
  return hops.length > 0 ? hops.flatMap(passedBetween) : [[from, to]];
}
