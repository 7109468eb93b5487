// Stands in for `fetch`, and serves a published folder as the backend does.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
// Node's `Response` does not read Expo's polyfill of this class.
import { ReadableStream } from 'node:stream/web';
import { publishedFolder, SAMPLE, type Metro } from '../metro';
import { device } from './device';

export interface Asked {
  path: string;
  query: string;
  range: string | null;
  ifNoneMatch: string | null;
  /** Whether the phone's HTTP cache may answer. `cache` has no effect on it. */
  cacheable: boolean;
  signal: AbortSignal;
}

type Handler = (asked: Asked) => Response | Promise<Response>;

/** What goes wrong with a file's body. */
export interface BodyFault {
  cutAfter?: number;
  stallAfter?: number;
  flipAt?: number;
  /** As on iOS after an early cut: not even an abort ends the read. */
  hangs?: boolean;
}

const CHUNK_BYTES = 8192;

/** Never settles, unless the request is aborted. */
export const silence = ({ signal }: Asked) =>
  new Promise<never>((_, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );

export const json = (value: unknown) =>
  new Response(JSON.stringify(value), {
    headers: { 'content-type': 'application/json' },
  });

function streamOf(bytes: Uint8Array, asked: Asked, fault: BodyFault) {
  const { cutAfter, stallAfter, flipAt, hangs } = fault;
  if (flipAt !== undefined) bytes[flipAt]! ^= 1;
  const end = cutAfter ?? stallAfter ?? bytes.length;
  let sent = 0;
  const pull = async (stream: {
    enqueue(chunk: Uint8Array): void;
    close(): void;
  }) => {
    device.call('receive');
    if (hangs) await new Promise(() => {});
    if (sent < end) {
      const chunk = bytes.slice(sent, Math.min(end, sent + CHUNK_BYTES));
      sent += chunk.length;
      return stream.enqueue(chunk);
    }
    if (stallAfter !== undefined) await silence(asked);
    if (cutAfter !== undefined) throw new Error('The connection was lost');
    stream.close();
  };
  return new ReadableStream({ pull }, { highWaterMark: 0 }) as BodyInit;
}

class Backend {
  metro: Metro = SAMPLE;
  online = true;
  requests: Asked[] = [];
  /** Answers by path, in place of the published files. */
  routes: Record<string, Handler> = {
    '/advisories': () => json([]),
    '/places': () => json([]),
  };

  /** Answers the next request for `path` in another way. */
  once(path: string, handler: Handler) {
    const usual = this.routes[path];
    this.routes[path] = (asked) => {
      if (usual) this.routes[path] = usual;
      else delete this.routes[path];
      return handler(asked);
    };
  }

  /** A published file, or the range of it that was asked for. */
  file(asked: Asked, fault: BodyFault = {}) {
    const path = join(publishedFolder(this.metro), asked.path);
    if (!existsSync(path)) return new Response(null, { status: 404 });
    const bytes = new Uint8Array(readFileSync(path));
    const start = Number(asked.range?.match(/^bytes=(\d+)-$/)?.[1] ?? 0);
    if (start >= bytes.length) return new Response(null, { status: 416 });
    const range = `bytes ${start}-${bytes.length - 1}/${bytes.length}`;
    return new Response(streamOf(bytes.subarray(start), asked, fault), {
      status: asked.range ? 206 : 200,
      headers: {
        etag: `"${createHash('sha256').update(readFileSync(path)).digest('hex')}"`,
        ...(asked.range && { 'content-range': range }),
      },
    });
  }

  async fetch(url: string, { headers, signal }: RequestInit = {}) {
    const { pathname: path, search: query } = new URL(url);
    device.call(`fetch ${path}`);
    if (!this.online) throw new Error('Network request failed');
    const sent = new Headers(headers);
    const range = sent.get('range');
    const cacheable = !/no-cache/.test(sent.get('cache-control') ?? '');
    const ifNoneMatch = sent.get('if-none-match');
    const asked = {
      path,
      query,
      range,
      ifNoneMatch,
      cacheable,
      signal: signal!,
    };
    this.requests.push(asked);
    return (await this.routes[path]?.(asked)) ?? this.file(asked);
  }
}

export let backend = new Backend();

export function replaceBackend() {
  backend = new Backend();
}
