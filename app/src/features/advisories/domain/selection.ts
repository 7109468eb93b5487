// Which advisories each screen shows, and in what order.
import type { Advisory } from '@offline-transit/timetable/contract';
import {
  MODES,
  type Line,
  type Mode,
  type Timetable,
} from '@offline-transit/timetable/queries';
import {
  dayOf,
  type Instant,
  type IsoDate,
} from '@offline-transit/timetable/time';
import { sortBy } from 'es-toolkit/array/sortBy';
import { PHASES, firstInForce, standingAt } from './periods';
import { concernsMode, namedLines } from './subjects';

export interface DatedAdvisory {
  advisory: Advisory;
  /** When it comes into force, or null if it is from the outset. */
  startsAt: Instant | null;
}

/** Those in force at some time on a date, earliest first. Today begins now. */
export function advisoriesOn(
  { zone }: Timetable,
  advisories: readonly Advisory[],
  date: IsoDate,
  now: Instant,
): DatedAdvisory[] {
  const isToday = zone.wallTime(now).date === date;
  const from = isToday ? now : zone.midnight(dayOf(date));
  const until = zone.midnight(dayOf(date) + 1);
  const starts = advisories
    .map((advisory) => ({ advisory, at: firstInForce(advisory, from) }))
    .filter(({ at }) => at < until);
  return sortBy(starts, ['at']).map(({ advisory, at }) => ({
    advisory,
    startsAt: at > from ? at : null,
  }));
}

export function lineAdvisories(
  timetable: Timetable,
  advisories: readonly Advisory[],
  line: Line,
): Advisory[] {
  return advisories.filter((advisory) =>
    namedLines(timetable, advisory).includes(line),
  );
}

export interface ListedAdvisory {
  advisory: Advisory;
  /** Set on the first of those that concern only this other mode. */
  opensMode: Mode | undefined;
}

/**
 * The line's own, then the rest of its or the rider's mode, then the other
 * mode's. Within each, those in force come first and ended ones last.
 */
export function listedAdvisories(
  timetable: Timetable,
  advisories: readonly Advisory[],
  { line, now, ...rider }: { line?: Line; mode: Mode; now: Instant },
): ListedAdvisory[] {
  const { mode } = line ?? rider;
  const own = line ? lineAdvisories(timetable, advisories, line) : [];
  const ranked = sortBy(
    advisories.map((advisory) => ({
      advisory,
      otherMode: !concernsMode(timetable, advisory, mode),
      otherLine: !own.includes(advisory),
      phase: PHASES.indexOf(standingAt(advisory, now).phase),
    })),
    ['otherMode', 'otherLine', 'phase'],
  );
  const opening = ranked.find(({ otherMode }) => otherMode)?.advisory;
  const other = MODES.find((each) => each !== mode);
  return ranked.map(({ advisory }) => ({
    advisory,
    opensMode: advisory === opening ? other : undefined,
  }));
}
