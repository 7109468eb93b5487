import type { DbMeta } from '@offline-transit/timetable/contract';
import { err, ok, type Result } from 'neverthrow';
import { create } from 'zustand';
import { useScheduleStore } from '@/core/database';
import {
  downloadFile,
  isPartial,
  removeStored,
  storedName,
} from '@/core/download';
import type { Failure } from '@/core/failures';
import { SCHEDULE_FAMILY, scheduleFile } from '../domain/db-meta';
import { readInstalled, writeInstalled } from './installed-record';
import { openSchedule, type Connection } from './open-schedule';

const connections = create<{ current?: Connection; previous?: Connection }>(
  () => ({}),
);

/**
 * The replaced connection stays open until the swap after this one, so a screen
 * half-way through its queries finishes them. An open file outlives its name.
 */
function makeCurrent(connection: Connection): void {
  const { current, previous } = connections.getState();
  void previous?.close();
  connections.setState({ current: connection, previous: current });
  useScheduleStore.setState({ schedule: connection });
}

/**
 * Deletes every schedule file but the current one and, if asked, a download to
 * go on with. What it fails to delete goes at the next launch.
 */
export async function tidyScheduleFiles(
  partial: 'keep' | 'drop',
): Promise<void> {
  const { current } = connections.getState();
  const inUse = current && storedName(scheduleFile(current.meta));
  await removeStored(
    SCHEDULE_FAMILY,
    (name) => name === inUse || (partial === 'keep' && isPartial(name)),
  );
}

export type Restored = 'opened' | 'none' | 'lost';

/**
 * Opens the installed schedule at launch: `lost` if it is no longer whole.
 * Fails with `storage` or `unreadableSchedule`, and then deletes nothing.
 */
export async function restoreSchedule(): Promise<Result<Restored, Failure>> {
  const record = await readInstalled();
  if (record.isErr()) return err(record.error);
  const installed = record.value;
  const opened =
    typeof installed === 'string' ? ok(null) : await openSchedule(installed);
  if (opened.isErr()) return err(opened.error);
  if (opened.value) makeCurrent(opened.value);
  await tidyScheduleFiles('keep');
  if (opened.value) return ok('opened');
  return ok(installed === 'none' ? 'none' : 'lost');
}

/**
 * Downloads, verifies and opens `meta`'s file, and only then makes it current.
 * On any failure, the schedule in use stays as it was.
 */
export async function installSchedule(
  meta: DbMeta,
  onProgress: (receivedBytes: number) => void,
): Promise<Result<void, Failure>> {
  const installed = await downloadFile(scheduleFile(meta), onProgress)
    .andThen(() => openSchedule(meta))
    .andThen((connection) =>
      connection ? ok(connection) : err<never, Failure>({ kind: 'storage' }),
    )
    .andThrough((connection) =>
      writeInstalled(meta).orTee(() => connection.close()),
    )
    .map(makeCurrent);
  await tidyScheduleFiles(installed.isOk() ? 'drop' : 'keep');
  return installed;
}
