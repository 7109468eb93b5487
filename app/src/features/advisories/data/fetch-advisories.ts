import type { ResultAsync } from 'neverthrow';
import * as z from 'zod/mini';
import { fetchJson } from '@/core/backend';
import type { Failure } from '@/core/failures';
import { currentInstant } from '@/core/time';
import type { AdvisoryList } from '../domain/advisory';

const INSTANT = z.pipe(
  z.pipe(
    z.string(),
    z.transform((text) => Math.floor(Date.parse(text) / 1000)),
  ),
  z.number(),
);

const ADVISORIES = z.array(
  z.object({
    id: z.string(),
    title: z.string(),
    body: z.string(),
    routeIds: z.array(z.string()),
    activeFrom: z.nullable(INSTANT),
    activeTo: z.nullable(INSTANT),
    fetchedAt: INSTANT,
  }),
);

/** The list is as old as its oldest part: the backend outlives failed polls. */
export function fetchAdvisories(): ResultAsync<AdvisoryList, Failure> {
  return fetchJson('/advisories', ADVISORIES).map((advisories) => ({
    advisories,
    updatedAt: advisories.reduce(
      (oldest, { fetchedAt }) => Math.min(oldest, fetchedAt),
      currentInstant(),
    ),
  }));
}
