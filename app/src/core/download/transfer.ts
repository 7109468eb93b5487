import { err, ok, type Result } from 'neverthrow';
import { backend, logCause, type Failure } from '@/core/domain';
import { fileStore, type Bytes } from './file-store';
import { bodyStart } from './read-reply';
import { partialName, type RemoteFile } from './stored-files';

/** How long the connection may stay silent. */
const STALL_MS = 20_000;

/**
 * A file is written in about this many pieces, and a kill loses one at most.
 * More would be slow in a browser, where each append copies the whole file.
 */
const PIECES = 20;

export interface Progress {
  receivedBytes: number;
  totalBytes: number;
}

export type OnProgress = (progress: Progress) => void;

/** Gives up on a wait for the network with null, whatever the cause. */
type Patiently = <T>(wait: Promise<T>) => Promise<T | null>;

function join(chunks: Bytes[], length: number): Bytes {
  const piece = new Uint8Array(length);
  let position = 0;
  for (const chunk of chunks) {
    piece.set(chunk, position);
    position += chunk.length;
  }
  return piece;
}

async function saveBody(
  body: ReadableStream<Bytes>,
  file: RemoteFile,
  start: number,
  patiently: Patiently,
  onProgress: OnProgress,
): Promise<Result<void, Failure>> {
  const reader = body.getReader();
  let chunks: Bytes[] = [];
  let written = start;
  let received = start;
  const write = async (): Promise<void> => {
    if (received === written) return;
    const piece = join(chunks, received - written);
    await fileStore.get().append(partialName(file), piece);
    chunks = [];
    written = received;
  };

  while (received < file.sizeBytes) {
    const chunk = (await patiently(reader.read()))?.value;
    if (!chunk) break;
    chunks.push(chunk);
    received += chunk.length;
    if (received > file.sizeBytes) return err({ kind: 'damagedDownload' });
    if (received - written >= file.sizeBytes / PIECES) await write();
    onProgress({ receivedBytes: received, totalBytes: file.sizeBytes });
  }
  await write();
  return received === file.sizeBytes ? ok() : err({ kind: 'interrupted' });
}

/**
 * Fetches `file` from `offset` on into its partial file. Network failures come
 * back as results; the file store's are thrown.
 */
export async function transfer(
  file: RemoteFile,
  offset: number,
  onProgress: OnProgress,
): Promise<Result<void, Failure>> {
  onProgress({ receivedBytes: offset, totalBytes: file.sizeBytes });
  const abort = new AbortController();
  // The abort alone is not enough: on iOS, a body that was cut before its
  // first read never settles, and no longer hears of an abort.
  const patiently: Patiently = (wait) =>
    new Promise((resolve) => {
      const timer = setTimeout(() => {
        abort.abort();
        resolve(null);
      }, STALL_MS);
      void wait
        .catch((cause) => logCause(cause, 'download'))
        .then((value) => resolve(value ?? null))
        .finally(() => clearTimeout(timer));
    });
  try {
    const response = await patiently(
      backend.get().request(
        file.path,
        abort.signal,
        // Offsets count the file's own bytes, not compressed ones.
        offset
          ? { Range: `bytes=${offset}-`, 'Accept-Encoding': 'identity' }
          : {},
      ),
    );
    if (!response) {
      return err({ kind: abort.signal.aborted ? 'timeout' : 'offline' });
    }
    const start = bodyStart(response, file, offset);
    if (start.isErr()) return err(start.error);
    if (!response.body) return err({ kind: 'unexpectedReply' });
    if (start.value < offset) await fileStore.get().remove(partialName(file));
    return await saveBody(
      response.body,
      file,
      start.value,
      patiently,
      onProgress,
    );
  } finally {
    abort.abort();
  }
}
