import { ADVISORIES, type Advisory } from '@offline-transit/timetable/contract';
import type { Line } from '@offline-transit/timetable/queries';
import type { Instant } from '@offline-transit/timetable/time';
import { sortBy } from 'es-toolkit/array/sortBy';
import { currentInstant, fetchJson, type Attempt } from '@/core/domain';

export interface AdvisoryList {
  advisories: Advisory[];
  updatedAt: Instant;
}

/** The list is as old as its oldest part: the backend outlives failed polls. */
export function fetchAdvisories(): Attempt<AdvisoryList> {
  return fetchJson('/advisories', ADVISORIES).map((advisories) => ({
    advisories,
    updatedAt: Math.min(
      currentInstant(),
      ...advisories.map((a) => a.fetchedAt),
    ),
  }));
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
  return sortBy(advisories, [(each) => !(line && affects(each, line))]);
}
