import {
  packPath,
  type ShapeRow,
  type StrokeRow,
} from '@offline-transit/timetable/format';
import {
  RADIANS,
  bearingBetween,
  metresBetween,
  onlyPlaced,
} from '@offline-transit/timetable/geo';
import { groupBy, memoize, sortBy, sumBy, uniq, windowed } from 'es-toolkit';
import type { GtfsStop } from '../gtfs/stops';
import type { JoinedFeed } from './joined-feed';
import type { Pattern } from './patterns';
import { FlatShape } from './flat-shape';

/** Headings agree where all lie within this many degrees of their mean. */
const HEADING_SPREAD = 50;

export interface Geometry {
  shapes: ShapeRow[];
  shapeOf: Map<Pattern, number>;
  strokes: StrokeRow[];
  /** Null where vehicles leave in different directions. */
  headingOf(stop: GtfsStop): number | null;
}

export function drawPatterns(
  feeds: JoinedFeed[],
  patterns: Pattern[],
  stationOf: Map<GtfsStop, number>,
): Geometry {
  const finders = feeds.map(shapeFinder);
  const shapes: ShapeRow[] = [];
  const rowOf = memoize(
    (path: Omit<ShapeRow, 'id'>) =>
      shapes.push({ id: shapes.length, ...path }) - 1,
    { getCacheKey: JSON.stringify },
  );
  const shapeOf = new Map<Pattern, number>();
  const shaped = new Set<Pattern>();
  const headingsAt = memoize<(stop: GtfsStop) => number[]>(() => []);

  for (const pattern of patterns) {
    const calls = pattern.calls.filter(({ stop }) => stop.placed);
    const stops = calls.map(({ stop }) => stop);
    const flat = stops[0] && finders[pattern.feed]!(pattern.shapeIds, stops);
    if (flat) shaped.add(pattern);
    // Every pattern has a shape, if only of one point that nobody draws.
    const through = stops[0] ? stops : [pattern.calls[0]!.stop];
    const path = packPath((flat ?? FlatShape.through(through)).points());
    shapeOf.set(pattern, rowOf(path));

    const onShape = flat?.headings(stops);
    calls.forEach(({ stop, pickup }, index) => {
      const next = stops[index + 1] ?? stop;
      if (pickup === 1 || metresBetween(stop, next) === 0) return;
      headingsAt(stop).push(onShape?.[index] ?? bearingBetween(stop, next));
    });
  }

  const best = sortBy(patterns, [
    (p) => !shaped.has(p),
    (p) => -p.calls.length,
  ]);
  const byLine = Object.values(groupBy(best, ({ line }) => line));
  const strokes = byLine.flatMap((own) => {
    const drawn = covering(own, stationOf).map((p) => shapeOf.get(p)!);
    return uniq(drawn).map((shape) => ({ line: own[0]!.line, shape }));
  });
  return { shapes, shapeOf, strokes, headingOf: (s) => agreed(headingsAt(s)) };
}

/** Finds the first of the named shapes that passes the stops. */
function shapeFinder({
  shapes,
  notes,
}: JoinedFeed): (ids: string[], stops: GtfsStop[]) => FlatShape | undefined {
  const flatOf = memoize((id: string) => {
    const points = shapes(id);
    return points && FlatShape.through(points);
  });
  const strays = new Set<string>();
  return (ids, stops) => {
    for (const id of ids) {
      const flat = flatOf(id);
      const fitted = flat?.along(stops);
      if (fitted) return fitted;
      if (flat && !strays.has(id)) {
        notes.at('strayShape', { file: 'shapes.txt' }, `shape ${id}`);
      }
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
    const stops = onlyPlaced(calls.map(({ stop }) => stop));
    const stations = stops.map((stop) => stationOf.get(stop)!);
    for (const link of windowed(stations, 2)) links.add(link.sort().join());
    return links.size > before;
  });
}

function agreed(headings: number[]): number | null {
  if (headings.length === 0) return null;
  const east = sumBy(headings, (heading) => Math.sin(heading * RADIANS));
  const north = sumBy(headings, (heading) => Math.cos(heading * RADIANS));
  const mean = Math.atan2(east, north) / RADIANS;
  const least = Math.cos(HEADING_SPREAD * RADIANS);
  return headings.every((each) => Math.cos((each - mean) * RADIANS) >= least)
    ? (Math.round(mean) + 360) % 360
    : null;
}
