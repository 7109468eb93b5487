import {
  packPath,
  type ShapeRow,
  type StrokeRow,
} from '@offline-transit/timetable/format';
import {
  RADIANS,
  bearingBetween,
  metresBetween,
} from '@offline-transit/timetable/geo';
import type { GtfsStop } from '../gtfs/stops';
import { getOrAdd, groupBy, pairsOf } from './collections';
import type { FeedTrips } from './feed-trips';
import { sortedBy } from './order';
import type { Pattern } from './patterns';
import { FlatShape } from './flat-shape';

/** Headings agree where all lie within this many degrees of their mean. */
const HEADING_SPREAD = 50;

export interface Geometry {
  shapes: ShapeRow[];
  shapeOf: Map<Pattern, number>;
  strokes: StrokeRow[];
  /** Null where vehicles leave in different directions. */
  headingOf: Map<GtfsStop, number | null>;
}

export function drawPatterns(
  feeds: FeedTrips[],
  patterns: Pattern[],
  stationOf: Map<GtfsStop, number>,
): Geometry {
  const finders = feeds.map(shapeFinder);
  const shapes = new Map<string, ShapeRow>();
  const shapeOf = new Map<Pattern, number>();
  const shaped = new Set<Pattern>();
  const headings = new Map<GtfsStop, number[]>();

  for (const pattern of patterns) {
    const stops = pattern.calls.map(({ stop }) => stop);
    const flat = finders[pattern.feed]!(pattern.shapeIds, stops);
    if (flat) shaped.add(pattern);
    const path = packPath((flat ?? FlatShape.through(stops)).points());
    const shape = getOrAdd(shapes, JSON.stringify(path), () => ({
      id: shapes.size,
      ...path,
    }));
    shapeOf.set(pattern, shape.id);

    const onShape = flat?.headings(stops);
    pairsOf(pattern.calls).forEach(([{ stop, pickup }, next], index) => {
      if (pickup === 1 || metresBetween(stop, next.stop) === 0) return;
      getOrAdd(headings, stop, () => []).push(
        onShape?.[index] ?? bearingBetween(stop, next.stop),
      );
    });
  }

  const strokes = [...groupBy(patterns, ({ line }) => line)].flatMap(
    ([line, own]) => {
      const best = sortedBy(own, (p) => [+!shaped.has(p), -p.calls.length]);
      const drawn = covering(best, stationOf).map((p) => shapeOf.get(p)!);
      return [...new Set(drawn)].map((shape) => ({ line, shape }));
    },
  );
  return {
    shapes: [...shapes.values()],
    shapeOf,
    strokes,
    headingOf: new Map(Array.from(headings, ([s, all]) => [s, agreed(all)])),
  };
}

/** Finds the first of the named shapes that passes the stops. */
function shapeFinder({
  shapes,
  notes,
}: FeedTrips): (ids: string[], stops: GtfsStop[]) => FlatShape | undefined {
  const flats = new Map<string, FlatShape | null>();
  const strays = new Set<string>();
  return (ids, stops) => {
    for (const id of ids) {
      const flat = getOrAdd(flats, id, () => {
        const points = shapes(id);
        if (!points) notes.add('missingShape', id);
        return points ? FlatShape.through(points) : null;
      });
      const fitted = flat?.along(stops);
      if (fitted) return fitted;
      if (flat && !strays.has(id)) notes.add('strayShape', id);
      strays.add(id);
    }
    return undefined;
  };
}

/** The patterns that each add a link between stations to those before them. */
function covering(
  patterns: Pattern[],
  stationOf: Map<GtfsStop, number>,
): Pattern[] {
  const links = new Set<string>();
  return patterns.filter(({ calls }) => {
    const before = links.size;
    for (const [a, b] of pairsOf(calls.map((c) => stationOf.get(c.stop)!))) {
      links.add(`${Math.min(a, b)} ${Math.max(a, b)}`);
    }
    return links.size > before;
  });
}

function agreed(headings: number[]): number | null {
  let [east, north] = [0, 0];
  for (const heading of headings) {
    east += Math.sin(heading * RADIANS);
    north += Math.cos(heading * RADIANS);
  }
  const mean = Math.atan2(east, north) / RADIANS;
  const least = Math.cos(HEADING_SPREAD * RADIANS);
  return headings.every((each) => Math.cos((each - mean) * RADIANS) >= least)
    ? (Math.round(mean) + 360) % 360
    : null;
}
