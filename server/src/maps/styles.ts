import type { Mode } from '@offline-transit/timetable/queries';
import type { Magnifying } from './magnifier';

/** The size of names and the weight of lines, by the number of stations. */
const SCALES = [
  { upTo: 60, size: 24, weight: 9 },
  { upTo: 200, size: 17, weight: 7 },
  { upTo: 400, size: 15, weight: 5 },
  { upTo: 2000, size: 13, weight: 4 },
  { upTo: Infinity, size: 13, weight: 2.5 },
];

/** A rail map names every station if it can, and bends the ground more to do so. */
const MODES = {
  rail: {
    growth: 115,
    mostSteps: 36,
    mostLanes: 6,
    mostNeeded: 1000,
    spares: 'chips',
    leaders: [1.3, 2.4, 3.6, 5],
  },
  bus: {
    growth: 75,
    mostSteps: 6,
    mostLanes: 4,
    mostNeeded: 60,
    spares: 'name',
    leaders: [1.3],
  },
} as const;

export interface Style extends Magnifying {
  /** The picture's side that the stations call for. */
  side: number;
  /** Of names. */
  size: number;
  /** Of lines. */
  weight: number;
  mostLanes: number;
  /** In ems: the lengths of line that may lead to a name. */
  leaders: readonly number[];
  /** Beside the lines' ends, so many names are fitted in by any means. */
  mostNeeded: number;
  /** What a line's end does without, where it has no room for both. */
  spares: 'name' | 'chips';
}

export function styleOf(mode: Mode, stations: number): Style {
  const { size, weight } = SCALES.find(({ upTo }) => stations <= upTo)!;
  const { growth, ...rest } = MODES[mode];
  const side = 1400 + growth * Math.sqrt(stations);
  return { ...rest, side, size, weight, room: 7.5 * size };
}
