import { DB_META, type DbMeta } from '@offline-transit/timetable/contract';
import {
  FIRST_FORMAT,
  FORMAT_VERSION,
} from '@offline-transit/timetable/format';
import { err, ok, type Result } from 'neverthrow';
import {
  adapterSlot,
  type Attempt,
  type Failure,
  type OpenSchedule,
} from '@/core/domain';
import {
  isPartial,
  openVerified,
  removeStored,
  storedName,
  type Bytes,
  type RemoteFile,
} from '@/core/download';

export interface ScheduleDevice {
  /** The record of what is installed; null before the first download. */
  readRecord(): Promise<string | null>;
  /** One atomic write. */
  writeRecord(text: string): Promise<void>;
  /** Opens a downloaded file, whose verified `bytes` are at hand. */
  connect(name: string, bytes: Bytes): Promise<Omit<OpenSchedule, 'meta'>>;
}

export const scheduleDevice = adapterSlot<ScheduleDevice>('schedule');

const FAMILY = 'schedule';

export const scheduleFile = (meta: DbMeta): RemoteFile => ({
  ...meta,
  family: FAMILY,
  path: '/db/latest.sqlite',
});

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

/**
 * Null where the file is missing or damaged. The checksum is taken every time:
 * SQLite would not notice a flipped digit, and the rider would get a wrong time.
 */
export function openSchedule(meta: DbMeta): Attempt<OpenSchedule | null> {
  const { connect } = scheduleDevice.get();
  return openVerified(scheduleFile(meta), connect, 'unreadableSchedule').map(
    (opened) => opened && { meta, ...opened },
  );
}

/**
 * Deletes every file but that of `inUse` and, if asked, a download to go on
 * with. What it fails to delete goes at the next launch.
 */
export function tidyFiles(
  inUse: DbMeta | undefined,
  partial: 'keep' | 'drop',
): Attempt {
  const kept = inUse && storedName(scheduleFile(inUse));
  return removeStored(
    FAMILY,
    (name) => name === kept || (partial === 'keep' && isPartial(name)),
  );
}
