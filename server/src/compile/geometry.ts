import {
  MODES,
  packPath,
  type LaneRow,
  type LineRecord,
  type ShapeRow,
  type StrokeRow,
} from '@offline-transit/timetable/format';
import {
  RADIANS,
  bearingBetween,
  metresBetween,
  type Point,
} from '@offline-transit/timetable/geo';
import { memoize, sumBy } from 'es-toolkit';
import type { GtfsStop } from '../gtfs/stops';
import type { JoinedFeed } from './joined-feed';
import type { Pattern } from './patterns';
import { FlatShape } from './flat-shape';
import { laneRows } from './lane-rows';
import { strokesOf } from './strokes';

/** Headings agree where all lie within this many degrees of their mean. */
const HEADING_SPREAD = 50;

export interface Geometry {
  shapes: ShapeRow[];
  shapeOf: Map<Pattern, number>;
  strokes: StrokeRow[];
  lanes: LaneRow[];
  /** Null where vehicles leave in different directions. */
  headingOf(stop: GtfsStop): number | null;
}

export function drawPatterns(
  feeds: JoinedFeed[],
  patterns: Pattern[],
  lines: LineRecord[],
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
  const pointsOf = new Map<Pattern, Point[]>();
  const headingsAt = memoize<(stop: GtfsStop) => number[]>(() => []);

  for (const pattern of patterns) {
    const calls = pattern.calls.filter(({ stop }) => stop.placed);
    const stops = calls.map(({ stop }) => stop);
    const flat = stops[0] && finders[pattern.feed]!(pattern.shapeIds, stops);
    // Every pattern has a shape, if only of one point that nobody draws.
    const through = stops[0] ? stops : [pattern.calls[0]!.stop];
    const points = (flat ?? FlatShape.through(through)).points();
    pointsOf.set(pattern, points);
    shapeOf.set(pattern, rowOf(packPath(points)));

    const onShape = flat?.headings(stops);
    calls.forEach(({ stop, pickup }, index) => {
      const next = stops[index + 1] ?? stop;
      if (pickup === 1 || metresBetween(stop, next) === 0) return;
      headingsAt(stop).push(onShape?.[index] ?? bearingBetween(stop, next));
    });
  }

  const paths = MODES.flatMap((mode) =>
    strokesOf(
      patterns.filter(({ line }) => lines[line]!.mode === mode),
      (pattern) => pointsOf.get(pattern)!,
      stationOf,
    ),
  );
  return {
    strokes: paths.map(({ line, points }) => ({
      line,
      shape: rowOf(packPath(points)),
    })),
    lanes: laneRows(paths, lines),
    shapes,
    shapeOf,
    headingOf: (stop) => agreed(headingsAt(stop)),
  };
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
