import type { ResultAsync } from 'neverthrow';
import * as z from 'zod/mini';
import { fetchJson } from '@/core/backend';
import { ANNOUNCED_FILE } from '@/core/download/announced-file';
import type { Failure } from '@/core/failures';

const count = z.int().check(z.positive());

const picture = z.object({
  ...ANNOUNCED_FILE,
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
