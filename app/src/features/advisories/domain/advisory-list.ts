import {
  ADVISORIES,
  UNREAD_SOURCES_HEADER,
  UPDATED_AT_HEADER,
  wholeAdvisory,
  type Advisory,
} from '@offline-transit/timetable/contract';
import type { Instant } from '@offline-transit/timetable/time';
import { currentInstant, fetchAnswer, type Attempt } from '@/core/domain';

export interface AdvisoryList {
  advisories: Advisory[];
  updatedAt: Instant;
  /** True where the backend has never read one of its sources. */
  partial?: boolean;
  etag?: string;
}

/** The list is as old as its oldest part: the backend outlives failed polls. */
export function fetchAdvisories(
  cached: AdvisoryList | null,
): Attempt<AdvisoryList> {
  const held = cached?.etag
    ? { value: cached.advisories, etag: cached.etag }
    : undefined;
  return fetchAnswer('/advisories', ADVISORIES, held).map(
    ({ value: advisories, headers }) => ({
      advisories,
      updatedAt: Math.min(
        currentInstant(),
        Date.parse(headers.get(UPDATED_AT_HEADER) ?? '') / 1000 || Infinity,
        ...advisories.map(({ fetchedAt }) => fetchedAt),
      ),
      partial: Number(headers.get(UNREAD_SOURCES_HEADER)) > 0,
      etag: headers.get('ETag') ?? undefined,
    }),
  );
}

/** Completes a list that an earlier release stored. */
export function wholeList(stored: AdvisoryList): AdvisoryList {
  return { ...stored, advisories: stored.advisories.map(wholeAdvisory) };
}
