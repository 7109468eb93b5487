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
  return fetchAnswer(path, shape).map(({ value }) => value);
}

interface Answer<T> {
  value: T;
  headers: Headers;
}

/** The same with its headers. What the app has `held` is not sent again. */
export function fetchAnswer<T>(
  path: string,
  shape: ZodMiniType<T>,
  held?: { value: T; etag: string },
): Attempt<Answer<T>> {
  const abort = new AbortController();
  const { signal } = abort;
  const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
  let kind: 'offline' | 'unexpectedReply' = 'offline';
  async function read(): Promise<Result<Answer<T>, Failure>> {
    const condition = held && { 'If-None-Match': held.etag };
    const response = await backend.get().request(path, signal, condition);
    const { status, headers } = response;
    if (held && status === 304) return ok({ value: held.value, headers });
    if (!response.ok) return err({ kind: 'server', status });
    const text = await response.text();
    // Android answers an abort with the text so far.
    if (signal.aborted) return err({ kind: 'timeout' });
    kind = 'unexpectedReply';
    return ok({ value: shape.parse(JSON.parse(text)), headers });
  }
  const reply = read().finally(() => clearTimeout(timer));
  return ResultAsync.fromPromise(reply, (cause): Failure => {
    logCause(cause, kind);
    return { kind: signal.aborted ? 'timeout' : kind };
  }).andThen((result) => result);
}
