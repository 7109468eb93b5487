import { createReadStream } from 'node:fs';
import { mapValues } from 'es-toolkit';
import { parseUrl, request, type RequestHeaders } from './request';
import { withVariables } from './variables';

export interface SourceEntry {
  /** The path of a file, or an http(s) URL. */
  source: string;
  /** Sent to a URL. Their values, like the URL, may hold `${NAME}`. */
  headers?: RequestHeaders;
}

export type Source = string | SourceEntry;

export function addressOf(source: Source): string {
  return typeof source === 'string' ? source : source.source;
}

/** A mistyped URL counts as one, so that no message repeats it as a path. */
export function isUrl(source: Source): boolean {
  return /:\/\/|^\s*https?(:|\/\/)/i.test(addressOf(source));
}

/** A source as messages name it: all of a URL but its host may hold a key. */
export function sourceLabel(source: Source): string {
  const address = addressOf(source);
  if (!isUrl(address)) return address;
  return parseUrl(address)?.host ?? 'a malformed URL';
}

/** What a URL is asked with, keys and all. @throws As `withVariables` does. */
export function requestOf(source: Source): {
  url: string;
  secrets: RequestHeaders;
} {
  const headers = typeof source === 'string' ? {} : (source.headers ?? {});
  return {
    url: withVariables(addressOf(source)),
    secrets: mapValues(headers, withVariables),
  };
}

/** @throws Error naming the first variable that one of these needs and lacks. */
export function checkVariables(sources: readonly Source[]): void {
  for (const source of sources.filter(isUrl)) {
    try {
      requestOf(source);
    } catch (error) {
      throw unreadable(source, causeOf(error as Error));
    }
  }
}

export interface SourceLimits {
  megabytes: number;
  seconds: number;
}

/** Lets a host answer 304, with no bytes. */
export interface Conditions {
  headers: RequestHeaders;
  onAnswer(response: Response): void;
}

/** @throws Error naming the source and the cause, also past either limit. */
export async function* readSource(
  source: Source,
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
    throw unreadable(
      source,
      signal.aborted
        ? `it took more than ${seconds} s`
        : causeOf(error as Error),
    );
  }
}

async function open(
  source: Source,
  signal: AbortSignal,
  conditions: Conditions | undefined,
): Promise<AsyncIterable<Uint8Array> | never[]> {
  if (!isUrl(source)) return createReadStream(addressOf(source), { signal });
  const { url, secrets } = requestOf(source);
  const asked = conditions?.headers ?? {};
  const isConditional = Object.keys(asked).length > 0;
  // Without this, `fetch` sends no-cache, and some hosts then never answer 304.
  const headers = conditions ? { 'cache-control': 'max-age=0', ...asked } : {};
  const response = await request(url, { signal, headers, secrets });
  if (!response.ok && !isConditional) {
    throw new Error(`the server answered ${response.status}`);
  }
  conditions?.onAnswer(response);
  return response.body ?? [];
}

function unreadable(source: Source, cause: string): Error {
  return new Error(`Cannot read ${sourceLabel(source)}: ${cause}`);
}

/** `fetch` says only "fetch failed", and keeps the reason in `cause`. */
function causeOf(error: NodeJS.ErrnoException): string {
  if (error.cause) return causeOf(error.cause as Error);
  if (error.code === 'ENOENT') return 'there is no such file';
  return error.message || String(error.code);
}
