import { MODES, MODE_BITS, type Mode } from '../format/modes';
import type { Placeable } from '../geo/placed';
import type { Instant } from '../time/dates';
import type { Line } from './line';

/** A place as a rider means it, with all of its stops. */
export interface Station extends Placeable {
  /** Its place in this file alone. Never store it. */
  row: number;
  id: string;
  /** In the rider's language, where the feed has it. */
  name: string;
  signedName: string;
  code: string | null;
  modes: Mode[];
  /** Of every mode; see `linesOf`. */
  lines: Line[];
  /** Null where the feed does not say. */
  wheelchair: boolean | null;
  /** The vehicles that call in an average week; 0 in an older file. */
  calls: number;
}

export function modesIn(mode: Mode | 'all'): readonly Mode[] {
  return mode === 'all' ? MODES : [mode];
}

export function modeBits(mode: Mode | 'all'): number {
  return modesIn(mode).reduce((bits, each) => bits | MODE_BITS[each], 0);
}

export function linesOf(station: Station, mode: Mode | 'all'): Line[] {
  return station.lines.filter((line) => modesIn(mode).includes(line.mode));
}

/** A platform or a pole. */
export interface Stop extends Placeable {
  /** Its place in this file alone. Never store it. */
  row: number;
  id: string;
  station: Station;
  /** The feed's own parent station. */
  parentId: string | null;
  name: string;
  signedName: string;
  code: string | null;
  platform: string | null;
  /** Degrees from north in which vehicles leave, where they agree. */
  heading: number | null;
  /** Finite where an earlier, or a later, edition lacks the stop. */
  servedFrom: Instant;
  servedUntil: Instant;
  modes: Mode[];
  /** Those of `modes` in which it has departures. */
  boardingModes: Mode[];
  wheelchair: boolean | null;
}

/** The stops that have departures in a mode. */
export function boardingStops(stops: readonly Stop[], mode: Mode): Stop[] {
  return stops.filter((stop) => stop.boardingModes.includes(mode));
}

/** A station with some or all of its stops. */
export interface StationStops {
  station: Station;
  stops: Stop[];
}
