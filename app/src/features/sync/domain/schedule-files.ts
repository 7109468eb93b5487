import { DB_META, type DbMeta } from '@offline-transit/timetable/contract';
import {
  FIRST_FORMAT,
  FORMAT_VERSION,
} from '@offline-transit/timetable/format';
import { ResultAsync, err, ok, type Result } from 'neverthrow';
import { adapterSlot, type Failure, type OpenSchedule } from '@/core/domain';

export interface ScheduleFiles {
  /** What the backend publishes, in whichever format. */
  fetchMeta(): ResultAsync<{ format: number }, Failure>;
  /** The record of what is installed; null before the first download. */
  readRecord(): ResultAsync<string | null, Failure>;
  /** One atomic write. */
  writeRecord(text: string): ResultAsync<void, Failure>;
  download(
    meta: DbMeta,
    onProgress: (receivedBytes: number) => void,
  ): ResultAsync<unknown, Failure>;
  /** Null where the file is missing or damaged. */
  open(meta: DbMeta): ResultAsync<OpenSchedule | null, Failure>;
  /** Deletes every file but that of `inUse` and, if asked, a partial one. */
  tidy(inUse: DbMeta | undefined, partial: 'keep' | 'drop'): Promise<unknown>;
}

export const scheduleFiles = adapterSlot<ScheduleFiles>('schedule files');

/**
 * Takes the formats of this release and of every earlier one. Fails with
 * `appTooOld`, `backendTooOld` or `unexpectedReply`.
 */
export function readableMeta(meta: {
  format: number;
}): Result<DbMeta, Failure> {
  if (meta.format > FORMAT_VERSION) return err({ kind: 'appTooOld' });
  if (meta.format < FIRST_FORMAT) return err({ kind: 'backendTooOld' });
  const parsed = DB_META.safeParse(meta);
  return parsed.success ? ok(parsed.data) : err({ kind: 'unexpectedReply' });
}
