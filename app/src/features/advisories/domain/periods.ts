import {
  periodsLeft,
  type Advisory,
  type Period,
} from '@offline-transit/timetable/contract';
import type { Instant } from '@offline-transit/timetable/time';

/** In the order that the list has them. */
export const PHASES = ['current', 'upcoming', 'ended'] as const;

export interface Standing {
  phase: (typeof PHASES)[number];
  /** The one in force, else the next, else the last. */
  period: Period;
  later: Period[];
}

export function standingAt({ periods }: Advisory, at: Instant): Standing {
  const [period, ...later] = periodsLeft(periods, at);
  if (!period) {
    return { phase: 'ended', period: periods[periods.length - 1]!, later };
  }
  const phase = (period.start ?? at) > at ? 'upcoming' : 'current';
  return { phase, period, later };
}

/** The first instant from `from` on at which it is in force, or Infinity. */
export function firstInForce(advisory: Advisory, from: Instant): Instant {
  const { phase, period } = standingAt(advisory, from);
  return phase === 'ended' ? Infinity : Math.max(from, period.start ?? from);
}
