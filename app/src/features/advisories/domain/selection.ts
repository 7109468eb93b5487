// Which advisories each screen shows, and in what order.
import type { Advisory } from '@offline-transit/timetable/contract';
import {
  MODES,
  type Mode,
  type Timetable,
} from '@offline-transit/timetable/queries';
import {
  dayOf,
  type Instant,
  type IsoDate,
} from '@offline-transit/timetable/time';
import { difference } from 'es-toolkit/array/difference';
import { sortBy } from 'es-toolkit/array/sortBy';
import { PHASES, firstInForce, standingAt } from './periods';
import { concernsMode } from './subjects';

export interface Dated {
  /** When it comes into force, or null if it is from the outset. */
  startsAt: Instant | null;
}

/**
 * Those in force at some time on a date, earliest first. Today begins now.
 *
 * @param through Lengthens the date to an instant after its midnight.
 */
export function advisoriesOn<T extends { advisory: Advisory }>(
  { zone }: Timetable,
  all: readonly T[],
  date: IsoDate,
  now: Instant,
  through: Instant = -Infinity,
): (T & Dated)[] {
  const isToday = zone.wallTime(now).date === date;
  const from = isToday ? now : zone.midnight(dayOf(date));
  const until = zone.midnight(dayOf(date) + 1);
  const starts = all
    .map((each) => ({ each, at: firstInForce(each.advisory, from) }))
    .filter(({ at }) => at < until || at <= through);
  return sortBy(starts, ['at']).map(({ each, at }) => ({
    ...each,
    startsAt: at > from ? at : null,
  }));
}

export interface ListedAdvisory {
  advisory: Advisory;
  /** Set on the first of those that concern only this other mode. */
  opensMode: Mode | undefined;
}

/**
 * Those whose ids are `first`, then the rest of their or the rider's mode, then
 * the other mode's. Within a mode, those in force lead and ended ones come last.
 */
export function listedAdvisories(
  timetable: Timetable,
  advisories: readonly Advisory[],
  { first, now, ...rider }: { first: string[]; mode: Mode; now: Instant },
): ListedAdvisory[] {
  const own = first.flatMap((id) => advisories.filter((a) => a.id === id));
  const mode =
    [rider.mode, ...MODES].find((each) =>
      own.every((advisory) => concernsMode(timetable, advisory, each)),
    ) ?? rider.mode;
  const rest = sortBy(
    difference(advisories, own).map((advisory) => ({
      advisory,
      otherMode: !concernsMode(timetable, advisory, mode),
      phase: PHASES.indexOf(standingAt(advisory, now).phase),
    })),
    ['otherMode', 'phase'],
  );
  const opening = rest.find(({ otherMode }) => otherMode)?.advisory;
  const other = MODES.find((each) => each !== mode);
  return [...own, ...rest.map(({ advisory }) => advisory)].map((advisory) => ({
    advisory,
    opensMode: advisory === opening ? other : undefined,
  }));
}
