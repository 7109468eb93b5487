import type { Line } from '@offline-transit/timetable/queries';
import type { Instant } from '@offline-transit/timetable/time';

export interface Advisory {
  id: string;
  title: string;
  body: string;
  routeIds: string[];
  activeFrom: Instant | null;
  activeTo: Instant | null;
}

export interface AdvisoryList {
  advisories: Advisory[];
  updatedAt: Instant;
}

export function phaseOf(
  { activeFrom, activeTo }: Advisory,
  now: Instant,
): 'upcoming' | 'current' | 'ended' {
  if (activeTo !== null && activeTo <= now) return 'ended';
  return activeFrom !== null && activeFrom > now ? 'upcoming' : 'current';
}

export function affects({ routeIds }: Advisory, line: Line): boolean {
  return line.routeIds.some((id) => routeIds.includes(id));
}

/** The line's own advisories, then the rest, each in the order given. */
export function lineFirst(
  advisories: readonly Advisory[],
  line: Line | undefined,
): Advisory[] {
  const rank = (each: Advisory): number =>
    Number(!!line && affects(each, line));
  return [...advisories].sort((a, b) => rank(b) - rank(a));
}
