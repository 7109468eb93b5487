import type { ResultAsync } from 'neverthrow';
import * as z from 'zod/mini';
import { fetchJson } from '@/core/backend';
import type { Failure } from '@/core/failures';

const count = z.int().check(z.positive());

const picture = z.object({
  sizeBytes: count,
  sha256: z.string().check(z.regex(/^[0-9a-f]{64}$/)),
  width: count,
  height: count,
});

const published = z.object({
  rail: z.nullable(picture),
  bus: z.nullable(picture),
});

export type MapPicture = z.infer<typeof picture>;
export type PublishedMaps = z.infer<typeof published>;

/** Each mode's picture, or null where it has none. Fails as `fetchJson` does. */
export function fetchPublishedMaps(): ResultAsync<PublishedMaps, Failure> {
  return fetchJson('/maps/meta', published);
}
