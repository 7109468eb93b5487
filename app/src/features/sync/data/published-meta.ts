import type { DbMeta } from '@offline-transit/timetable/contract';
import type { ResultAsync } from 'neverthrow';
import { fetchJson } from '@/core/backend';
import type { Failure } from '@/core/failures';
import { anyFormatMeta, readableMeta } from '../domain/db-meta';

/** Fails as `fetchJson` does, or because this app cannot read the format. */
export function fetchPublishedMeta(): ResultAsync<DbMeta, Failure> {
  return fetchJson('/db/meta', anyFormatMeta).andThen(readableMeta);
}
