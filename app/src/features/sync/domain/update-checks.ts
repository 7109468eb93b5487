import { ANY_DB_META, type DbMeta } from '@offline-transit/timetable/contract';
import { FORMAT_VERSION } from '@offline-transit/timetable/format';
import type { Result } from 'neverthrow';
import { fetchJson, type Failure, type StateHolder } from '@/core/domain';
import { readableMeta } from './schedule-file';

const HOUR_MS = 3_600_000;

/** What the backend last said. */
export interface Published {
  checkedAt: number | null;
  /** What it last offered that this app can read. */
  meta: DbMeta | null;
  /** Set when it last offered a newer format: the one that this app reads. */
  outgrownFormat: number | null;
}

let latestRequest = 0;

/** Asks the backend what it publishes, and remembers the answer. */
export async function askBackend(
  state: StateHolder<Published>,
): Promise<Result<DbMeta, Failure>> {
  const request = ++latestRequest;
  const reply = await fetchJson('/db/meta', ANY_DB_META).andThen(readableMeta);
  if (request !== latestRequest) return reply;
  const checkedAt = Date.now();
  if (reply.isOk()) {
    state.setState({ checkedAt, meta: reply.value, outgrownFormat: null });
  } else if (reply.error.kind === 'appTooOld') {
    state.setState({ checkedAt, meta: null, outgrownFormat: FORMAT_VERSION });
  } else if (reply.error.kind !== 'offline') {
    state.setState({ checkedAt });
  }
  return reply;
}

/** Asks quietly, at most hourly. A clock that was set back makes it due. */
export async function checkIfDue(state: StateHolder<Published>): Promise<void> {
  const age = Date.now() - (state.getState().checkedAt ?? -Infinity);
  if (age < 0 || age >= HOUR_MS) await askBackend(state);
}
