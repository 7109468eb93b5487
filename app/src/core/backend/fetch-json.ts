import { ResultAsync, err, ok, type Result } from 'neverthrow';
import type { ZodMiniType } from 'zod/mini';
import { logCause } from '@/core/domain';
import type { Failure } from '../domain/failure';
import { request } from './request';

const TIMEOUT_MS = 10_000;

async function readJson<T>(
  path: string,
  schema: ZodMiniType<T>,
): Promise<Result<T, Failure>> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
  let failure: Failure = { kind: 'offline' };
  try {
    const response = await request(path, abort.signal);
    if (!response.ok) return err({ kind: 'server', status: response.status });
    const text = await response.text();
    // Android answers an abort with the text so far.
    if (abort.signal.aborted) return err({ kind: 'timeout' });
    failure = { kind: 'unexpectedReply' };
    return ok(schema.parse(JSON.parse(text)));
  } catch (cause) {
    logCause(cause, failure.kind);
    return err(abort.signal.aborted ? { kind: 'timeout' } : failure);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * The backend's answer at `path`, checked against `schema`. Fails with
 * `offline`, `timeout` (after 10 s), `server` or `unexpectedReply`.
 */
export function fetchJson<T>(
  path: string,
  schema: ZodMiniType<T>,
): ResultAsync<T, Failure> {
  return new ResultAsync(readJson(path, schema));
}
