import { createReadStream } from 'node:fs';

/** A source is the path of a file, or an http(s) URL. */
export function isUrl(source: string): boolean {
  return /^https?:\/\//i.test(source);
}

/** A source as messages name it: a URL's query often holds an API key. */
export function sourceLabel(source: string): string {
  return isUrl(source)
    ? source.replace(/[?#].*/s, '').replace(/\/\/[^/]*@/, '//')
    : source;
}

export interface SourceLimits {
  megabytes: number;
  seconds: number;
}

/** @throws Error naming the source and the cause, also past either limit. */
export async function* readSource(
  source: string,
  { megabytes, seconds }: SourceLimits,
): AsyncGenerator<Uint8Array> {
  const signal = AbortSignal.timeout(seconds * 1000);
  try {
    let bytes = 0;
    for await (const chunk of await open(source, signal)) {
      bytes += chunk.length;
      if (bytes > megabytes * 1e6) {
        throw new Error(`it is over the limit of ${megabytes} MB`);
      }
      yield chunk;
    }
  } catch (error) {
    const label = sourceLabel(source);
    const cause = signal.aborted
      ? `it took more than ${seconds} s`
      : causeOf(error as Error).replaceAll(source, label);
    throw new Error(`Cannot read ${label}: ${cause}`);
  }
}

async function open(
  source: string,
  signal: AbortSignal,
): Promise<AsyncIterable<Uint8Array> | never[]> {
  if (!isUrl(source)) return createReadStream(source, { signal });
  const response = await fetch(source, { signal });
  if (response.ok) return response.body ?? [];
  await response.body?.cancel();
  throw new Error(`the server answered ${response.status}`);
}

/** `fetch` says only "fetch failed", and keeps the reason in `cause`. */
function causeOf(error: NodeJS.ErrnoException): string {
  if (error.cause) return causeOf(error.cause as Error);
  if (error.code === 'ENOENT') return 'there is no such file';
  return error.message || String(error.code);
}
