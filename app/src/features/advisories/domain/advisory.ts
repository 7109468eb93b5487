import type { Advisory } from '@offline-transit/timetable/contract';
import type { Line } from '@offline-transit/timetable/queries';
import type { Instant } from '@offline-transit/timetable/time';
import { ResultAsync } from 'neverthrow';
import { adapterSlot, currentInstant, type Failure } from '@/core/domain';

export interface AdvisoryList {
  advisories: Advisory[];
  updatedAt: Instant;
}

export type AdvisorySource = () => ResultAsync<Advisory[], Failure>;

export const advisorySource = adapterSlot<AdvisorySource>('advisories');

/** The list is as old as its oldest part: the backend outlives failed polls. */
export function fetchAdvisories(): ResultAsync<AdvisoryList, Failure> {
  const read = advisorySource.get();
  return read().map((advisories) => ({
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
  const rank = (each: Advisory): number =>
    Number(!!line && affects(each, line));
  return [...advisories].sort((a, b) => rank(b) - rank(a));
}
