import { ResultAsync, err, ok, type Result } from 'neverthrow';
import type { ZodMiniType } from 'zod/mini';
import { adapterSlot } from './adapter-slot';
import { logCause } from './causes';
import type { Attempt, Failure } from './failure';

export interface Backend {
  /** Never answers from the device's HTTP cache. */
  request(
    path: string,
    signal: AbortSignal,
    headers?: Record<string, string>,
  ): Promise<Response>;
}

export const backend = adapterSlot<Backend>('backend');

const TIMEOUT_MS = 10_000;

/**
 * The backend's answer at `path`, checked against `shape`. Fails with
 * `offline`, `timeout` (after 10 s), `server` or `unexpectedReply`.
 */
export function fetchJson<T>(path: string, shape: ZodMiniType<T>): Attempt<T> {
  const abort = new AbortController();
  const { signal } = abort;
  const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
  let kind: 'offline' | 'unexpectedReply' = 'offline';
  async function read(): Promise<Result<T, Failure>> {
    const response = await backend.get().request(path, signal);
    if (!response.ok) return err({ kind: 'server', status: response.status });
    const text = await response.text();
    // Android answers an abort with the text so far.
    if (signal.aborted) return err({ kind: 'timeout' });
    kind = 'unexpectedReply';
    return ok(shape.parse(JSON.parse(text)));
  }
  const reply = read().finally(() => clearTimeout(timer));
  return ResultAsync.fromPromise(reply, (cause): Failure => {
    logCause(cause, kind);
    return { kind: signal.aborted ? 'timeout' : kind };
  }).andThen((result) => result);
}
