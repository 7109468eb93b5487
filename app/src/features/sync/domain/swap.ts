import { ANY_DB_META, type DbMeta } from '@offline-transit/timetable/contract';
import { ResultAsync, err, ok, safeTry, Result } from 'neverthrow';
import {
  logCause,
  type Failure,
  type OpenSchedule,
  type Schedules,
  type StateHolder,
} from '@/core/domain';
import { readableMeta, scheduleFiles } from './schedule-files';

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
): ResultAsync<Restored, Failure> {
  const files = scheduleFiles.get();
  return safeTry(async function* () {
    const record = yield* files.readRecord();
    const meta =
      record && parseRecord(record).andThen(readableMeta).unwrapOr(null);
    const opened = meta ? yield* files.open(meta) : null;
    if (opened) makeCurrent(state, opened);
    await files.tidy(opened?.meta, 'keep');
    return ok<Restored>(opened ? 'opened' : record === null ? 'none' : 'lost');
  });
}

/**
 * Downloads, verifies and opens `meta`'s file, and only then makes it current.
 * On any failure, the schedule in use stays as it was. A file that cannot be
 * deleted goes at the next launch.
 */
export async function installSchedule(
  state: StateHolder<Schedules>,
  meta: DbMeta,
  onProgress: (receivedBytes: number) => void,
): Promise<Result<void, Failure>> {
  const files = scheduleFiles.get();
  const installed = await safeTry(async function* () {
    yield* files.download(meta, onProgress);
    const opened = yield* files.open(meta);
    if (!opened) return err<never, Failure>({ kind: 'storage' });
    yield* files.writeRecord(JSON.stringify(meta)).orTee(() => opened.close());
    return ok(makeCurrent(state, opened));
  });
  const inUse = state.getState().schedule?.meta;
  await files.tidy(inUse, installed.isOk() ? 'drop' : 'keep');
  return installed;
}
