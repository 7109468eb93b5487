import { err, ok, ResultAsync, type Result } from 'neverthrow';
import type { ZodMiniType } from 'zod/mini';
import type { Failure } from '../failures/failure';
import { request } from './request';

const TIMEOUT_MS = 10_000;

const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

async function readJson<T>(
  path: string,
  schema: ZodMiniType<T>,
): Promise<Result<T, Failure>> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
  try {
    const response = await request(path, abort.signal);
    if (!response.ok) return err({ kind: 'server', status: response.status });
    const text = await response.text();
    // Android answers an abort with the text so far.
    if (abort.signal.aborted) return err({ kind: 'timeout' });
    const reply = schema.safeParse(parseJson(text));
    return reply.success ? ok(reply.data) : err({ kind: 'unexpectedReply' });
  } catch {
    return err({ kind: abort.signal.aborted ? 'timeout' : 'offline' });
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
