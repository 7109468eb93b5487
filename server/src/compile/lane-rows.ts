import {
  fallbackColors,
  metresFrom,
  pointAt,
  projector,
} from '@offline-transit/timetable/drawing';
import {
  MODES,
  packLane,
  type LaneRow,
  type LineRecord,
} from '@offline-transit/timetable/format';
import { lanesOf } from '../lanes/lanes';
import type { LinePath } from './strokes';

/**
 * In metres, for the scales that `laneLevelAt` gives each level. From afar,
 * tracks lie too close together for wide bundles.
 */
const LEVELS = [
  { reach: 25, widest: 56, lanes: { rail: 5, bus: 4 } },
  { reach: 120, widest: 360, lanes: { rail: 5, bus: 3 } },
  { reach: 700, widest: 2400, lanes: { rail: 3, bus: 1 } },
];
const DETAIL = 0.15;
/** A phone draws each step of a curve, and there are thousands of them. */
const SHARPEST_TURN = Math.PI / 4;

/** The lines side by side, at each level. A lane goes by its colour's first line. */
export function laneRows(strokes: LinePath[], lines: LineRecord[]): LaneRow[] {
  const fallbacks = fallbackColors(lines);
  const colors = lines.map((line) => line.color ?? fallbacks.get(line)!);
  return MODES.flatMap((mode) => {
    const own = strokes.filter(({ line }) => lines[line]!.mode === mode);
    if (!own[0]) return [];
    const view = metresFrom(own[0].points[0]!);
    const tracks = own.map(({ line, points }) => ({
      color: colors[line]!,
      path: points.map(projector(view)),
    }));
    const lineOf = new Map(
      own.toReversed().map(({ line }) => [colors[line], line]),
    );
    return LEVELS.flatMap(({ reach, widest, lanes }, level) =>
      lanesOf(tracks, {
        mostLanes: lanes[mode],
        reach,
        widest,
        detail: DETAIL * reach,
        radius: 0,
        sharpestTurn: SHARPEST_TURN,
      }).map(({ color, path, shifts }) => ({
        level,
        line: lineOf.get(color)!,
        ...packLane({ points: path.map((at) => pointAt(view, at)), shifts }),
      })),
    );
  });
}
