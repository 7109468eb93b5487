import type { Mode } from '@offline-transit/timetable/queries';
import type { Magnifying } from './magnifier';

/** The size of names and the weight of lines, by the number of stations. */
const SCALES = [
  { upTo: 60, size: 24, rail: 9, bus: 6 },
  { upTo: 200, size: 17, rail: 7, bus: 5 },
  { upTo: 400, size: 15, rail: 5, bus: 4 },
  { upTo: 2000, size: 13, rail: 4, bus: 4 },
  { upTo: Infinity, size: 13, rail: 2.5, bus: 2.5 },
];

/** In pixels of the side. Many lines need room for their bundles, however few the stations. */
const SIDE = { least: 1400, eachLine: 190, mostForLines: 2800 };
const ROOM_EMS = 7.5;

/** A rail map names every station if it can, and bends the ground more to do so. */
const MODES = {
  rail: {
    growth: 115,
    mostSteps: 36,
    mostLanes: 6,
    markerReach: 12,
    leaders: [1.3, 2.4, 3.6, 5],
    mostNeeded: 1000,
    spares: 'chips',
  },
  bus: {
    growth: 75,
    mostSteps: 6,
    mostLanes: 5,
    markerReach: 5,
    leaders: [1.3],
    mostNeeded: 60,
    spares: 'name',
  },
} as const;

export interface Style extends Magnifying {
  /** The picture's side that the network calls for. */
  side: number;
  /** Of names. */
  size: number;
  /** Of lines. */
  weight: number;
  mostLanes: number;
  /** In lanes: how far a station's marker stretches to touch a line of its own. */
  markerReach: number;
  /** In ems: the lengths of line that may lead to a name. */
  leaders: readonly number[];
  /** Beside the lines' ends, so many names are fitted in by any means. */
  mostNeeded: number;
  /** What a line's end does without, where it has no room for both. */
  spares: 'name' | 'chips';
}

export function styleOf(mode: Mode, stations: number, lines: number): Style {
  const { size, [mode]: weight } = SCALES.find(({ upTo }) => stations <= upTo)!;
  const { growth, ...rest } = MODES[mode];
  const side = Math.max(
    SIDE.least + growth * Math.sqrt(stations),
    Math.min(SIDE.eachLine * lines, SIDE.mostForLines),
  );
  return { ...rest, side, size, weight, room: ROOM_EMS * size };
}
