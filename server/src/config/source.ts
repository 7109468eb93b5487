import { createReadStream } from 'node:fs';

/**
 * A source is the path of a file, or an http(s) URL. A mistyped URL counts as
 * one, so that no message repeats it as a path.
 */
export function isUrl(source: string): boolean {
  return /:\/\/|^\s*https?(:|\/\/)/i.test(source);
}

/** Undefined where it is no well-formed http(s) URL. */
export function parseUrl(source: string): URL | undefined {
  const isSound = /^\s*https?:\/\/[^/]/i.test(source) && URL.canParse(source);
  return isSound ? new URL(source) : undefined;
}

/** A source as messages name it: all of a URL but its host may hold a key. */
export function sourceLabel(source: string): string {
  return isUrl(source) ? (parseUrl(source)?.host ?? 'a malformed URL') : source;
}

export interface SourceLimits {
  megabytes: number;
  seconds: number;
}

/** Lets a host answer 304, with no bytes. */
export interface Conditions {
  headers: Record<string, string>;
  onAnswer(response: Response): void;
}

/** @throws Error naming the source and the cause, also past either limit. */
export async function* readSource(
  source: string,
  { megabytes, seconds }: SourceLimits,
  conditions?: Conditions,
): AsyncGenerator<Uint8Array> {
  const signal = AbortSignal.timeout(seconds * 1000);
  try {
    let bytes = 0;
    for await (const chunk of await open(source, signal, conditions)) {
      bytes += chunk.length;
      if (bytes > megabytes * 1e6) {
        throw new Error(`it is over the limit of ${megabytes} MB`);
      }
      yield chunk;
    }
  } catch (error) {
    const cause = signal.aborted
      ? `it took more than ${seconds} s`
      : causeOf(error as Error);
    throw new Error(`Cannot read ${sourceLabel(source)}: ${cause}`);
  }
}

async function open(
  source: string,
  signal: AbortSignal,
  conditions: Conditions | undefined,
): Promise<AsyncIterable<Uint8Array> | never[]> {
  if (!isUrl(source)) return createReadStream(source, { signal });
  // `fetch` refuses these too, but repeats the whole URL.
  const url = parseUrl(source);
  if (!url) throw new Error('expected an address such as https://host/path');
  if (url.username || url.password) {
    throw new Error('a URL cannot hold a user name or a password');
  }
  // Without this, `fetch` sends no-cache, and some hosts then never answer 304.
  const headers = { 'cache-control': 'max-age=0', ...conditions?.headers };
  const response = await fetch(url, { signal, headers: conditions && headers });
  conditions?.onAnswer(response);
  const asked = Object.keys(conditions?.headers ?? {}).length > 0;
  if (response.ok || (asked && response.status === 304)) {
    return response.body ?? [];
  }
  await response.body?.cancel();
  throw new Error(`the server answered ${response.status}`);
}

/** `fetch` says only "fetch failed", and keeps the reason in `cause`. */
function causeOf(error: NodeJS.ErrnoException): string {
  if (error.cause) return causeOf(error.cause as Error);
  if (error.code === 'ENOENT') return 'there is no such file';
  return error.message || String(error.code);
}
