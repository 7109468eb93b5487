import { ANY_DB_META, type DbMeta } from '@offline-transit/timetable/contract';
import { FORMAT_VERSION, type Feed } from '@offline-transit/timetable/format';
import type { Result } from 'neverthrow';
import { fetchJson, type Failure, type StateHolder } from '@/core/domain';
import type { Offer } from './offer';
import { readableMeta } from './schedule-file';

const HOUR_MS = 3_600_000;

/** What the backend last said. */
export interface Published {
  checkedAt: number | null;
  /** What it last offered that this app can read. */
  meta: DbMeta | null;
  /** Set when it last offered a newer format: the one that this app reads. */
  outgrownFormat: number | null;
  /** The file last opened and refused, to judge again without a download. */
  refused: { sha256: string; feeds: Feed[] } | null;
}

/** What is known of the published schedule, unless it is the installed one. */
export function offerOf(
  { meta, refused }: Pick<Published, 'meta' | 'refused'>,
  installed: DbMeta | undefined,
): Offer | undefined {
  if (!meta || meta.sha256 === installed?.sha256) return undefined;
  return refused?.sha256 === meta.sha256
    ? { meta, feeds: refused.feeds }
    : { meta };
}

/** A clock that was set back counts as an hour gone. */
export function anHourSince(ms: number | null): boolean {
  const age = Date.now() - (ms ?? -Infinity);
  return age < 0 || age >= HOUR_MS;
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
