import type { Point } from '../geo/distance';
import { Column, pack } from './packed';
import { packPath, unpackPath } from './paths';
import type { LaneRow } from './rows';

/** The metres a pixel beyond which a view draws level 1, and level 2. */
const LEVEL_STARTS = [14, 90];
const STEPS_PER_LANE = 12;

/** Lanes are stored three times over, ever coarser. */
export function laneLevelAt(metresPerPixel: number): number {
  return LEVEL_STARTS.filter((start) => metresPerPixel > start).length;
}

export interface LanePath {
  points: Point[];
  /** For each point, the way to its lane, in lanes' widths. */
  shifts: { x: number; y: number }[];
}

type PackedLane = Omit<LaneRow, 'level' | 'line'>;

export function packLane({ points, shifts }: LanePath): PackedLane {
  const steps = shifts.flatMap(({ x, y }) => [x, y]);
  const rounded = steps.map((lanes) => Math.round(lanes * STEPS_PER_LANE));
  const shifted = rounded.some((step) => step !== 0);
  return { ...packPath(points), shifts: shifted ? pack(rounded) : null };
}

/** A lane that is alone all along its track has no shifts. */
export function unpackLane(row: Omit<PackedLane, 'north' | 'east'>): LanePath {
  const shifts: LanePath['shifts'] = [];
  const steps = row.shifts === null ? undefined : new Column(row.shifts);
  for (let i = 0; steps && i < steps.length; i += 2) {
    shifts.push({
      x: steps.get(i) / STEPS_PER_LANE,
      y: steps.get(i + 1) / STEPS_PER_LANE,
    });
  }
  return { points: unpackPath(row), shifts };
}
