import type { DbMeta } from '@offline-transit/timetable/contract';
import { openTimetable } from '@offline-transit/timetable/queries';
import { ResultAsync, okAsync } from 'neverthrow';
import type { OpenSchedule } from '@/core/database';
import { sqlite } from '@/core/database/sqlite';
import { readVerified, storedName } from '@/core/download';
import type { Bytes } from '@/core/download/file-store';
import { onDevice, type Failure } from '@/core/failures';
import { scheduleFile } from '../domain/db-meta';

export interface Connection extends OpenSchedule {
  /** Never fails. */
  close(): Promise<void>;
}

async function connect(
  meta: DbMeta,
  name: string,
  bytes: Bytes,
): Promise<Connection> {
  const database = await sqlite.get().openDownload(name, bytes);
  const close = (): Promise<void> => database.closeAsync().catch(() => {});
  try {
    const timetable = await openTimetable({
      all: (query, params = []) => database.getAllAsync(query, [...params]),
      exec: (script) => database.execAsync(script),
    });
    return { meta, timetable, close };
  } catch (error) {
    await close();
    throw error;
  }
}

/**
 * Opens the stored file of `meta`, or gives null if it is missing or damaged.
 * The checksum is taken every time: SQLite would not notice a flipped digit,
 * and the rider would get a wrong time. Fails with `storage` or
 * `unreadableSchedule`.
 */
export function openSchedule(
  meta: DbMeta,
): ResultAsync<Connection | null, Failure> {
  const file = scheduleFile(meta);
  const name = storedName(file);
  return onDevice(() => readVerified(name, file)).andThen((bytes) =>
    bytes
      ? ResultAsync.fromPromise(connect(meta, name, bytes), (): Failure => ({
          kind: 'unreadableSchedule',
        }))
      : okAsync(null),
  );
}
