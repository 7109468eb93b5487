import { ANY_DB_META, type DbMeta } from '@offline-transit/timetable/contract';
import type { Header } from '@offline-transit/timetable/format';
import { Result, err, ok, safeTry } from 'neverthrow';
import {
  logCause,
  onDevice,
  type Attempt,
  type Failure,
  type OpenSchedule,
  type Schedules,
  type StateHolder,
} from '@/core/domain';
import { downloadFile, type OnProgress } from '@/core/download';
import {
  openSchedule,
  readableMeta,
  scheduleDevice,
  scheduleFile,
  tidyFiles,
} from './schedule-file';

/** An open file outlives its name, so the replaced one may be deleted. */
function makeCurrent(state: StateHolder<Schedules>, next: OpenSchedule): void {
  const { schedule, replaced } = state.getState();
  void replaced?.close();
  state.setState({ schedule: next, replaced: schedule });
}

type Restored = 'opened' | 'none' | 'lost';

const parseRecord = Result.fromThrowable(
  (text: string) => ANY_DB_META.parse(JSON.parse(text)),
  (cause) => logCause(cause, 'record'),
);

/**
 * Opens the installed schedule at launch, whichever release stored it. It is
 * `lost` if it is no longer whole. Fails with `storage` or
 * `unreadableSchedule`, and then deletes nothing.
 */
export function restoreSchedule(
  state: StateHolder<Schedules>,
): Attempt<Restored> {
  return safeTry(async function* () {
    const record = yield* onDevice(scheduleDevice.get().readRecord);
    const meta =
      record && parseRecord(record).andThen(readableMeta).unwrapOr(null);
    const opened = meta ? yield* openSchedule(meta) : null;
    if (opened) makeCurrent(state, opened);
    await tidyFiles(opened?.meta, 'keep');
    return ok<Restored>(opened ? 'opened' : record === null ? 'none' : 'lost');
  });
}

/**
 * Downloads, verifies and opens `meta`'s file, and only then makes it current,
 * if `accepts` its header. Otherwise the outcome is false. Then, as on any
 * failure, the schedule in use stays as it was.
 */
export async function installSchedule(
  state: StateHolder<Schedules>,
  meta: DbMeta,
  onProgress: OnProgress,
  accepts: (header: Header) => boolean,
): Promise<Result<boolean, Failure>> {
  const installed = await safeTry(async function* () {
    yield* downloadFile(scheduleFile(meta), onProgress);
    const opened = yield* openSchedule(meta);
    if (!opened) return err<never, Failure>({ kind: 'storage' });
    if (!accepts(opened.timetable.header)) {
      await opened.close();
      return ok(false);
    }
    const { writeRecord } = scheduleDevice.get();
    yield* onDevice(() => writeRecord(JSON.stringify(meta))).orTee(
      opened.close,
    );
    makeCurrent(state, opened);
    return ok(true);
  });
  const inUse = state.getState().schedule?.meta;
  await tidyFiles(inUse, installed.isOk() ? 'drop' : 'keep');
  return installed;
}
