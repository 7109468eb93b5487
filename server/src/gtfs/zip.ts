import type { FileHandle } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { crc32, createInflateRaw } from 'node:zlib';
import {
  Reader,
  Uint8ArrayReader,
  ZipReader,
  type FileEntry,
  type ZipReaderConstructorOptions,
} from '@zip.js/zip.js';
import { noop } from 'es-toolkit';
import { FeedError } from './feed-error';
import { LIMITS, overLimit } from './limits';
import { tableAt, type StoredFile } from './table-files';

const OPTIONS: ZipReaderConstructorOptions = {
  // Some servers send a web page, of any length, after the zip's end.
  strictness: 'tolerant',
  filenameValidation: 'balanced',
  normalizeFilename: (name) => name.replaceAll('\\', '/'),
  useWebWorkers: false,
};

const DEFLATE = 8;
const INFLATED_CHUNK_BYTES = 262_144;

class HandleReader extends Reader<FileHandle> {
  constructor(private readonly handle: FileHandle) {
    super(handle);
  }

  override async init(): Promise<void> {
    await super.init();
    this.size = (await this.handle.stat()).size;
  }

  override async readUint8Array(
    offset: number,
    length: number,
  ): Promise<Uint8Array> {
    const left = Math.max(0, this.size - offset);
    const bytes = new Uint8Array(Math.min(length, left));
    const read = await this.handle.read(bytes, 0, bytes.length, offset);
    return bytes.subarray(0, read.bytesRead);
  }
}

export function listZip(
  feed: string,
  handle: FileHandle,
): Promise<StoredFile[]> {
  return listEntries(feed, new HandleReader(handle));
}

/** A zip is read from its end, so one inside another is held in memory. */
export async function listInnerZip(
  feed: string,
  inner: StoredFile,
): Promise<StoredFile[]> {
  if (inner.size > LIMITS.innerZipBytes) {
    const cause = overLimit(LIMITS.innerZipBytes, 'bytes of an inner zip');
    throw new FeedError({ feed, file: inner.path }, cause);
  }
  const bytes = new Uint8Array(inner.size);
  let filled = 0;
  for await (const chunk of inner.bytes()) filled += chunk.copy(bytes, filled);
  return listEntries(feed, new Uint8ArrayReader(bytes));
}

async function listEntries(
  feed: string,
  reader: Reader<unknown>,
): Promise<StoredFile[]> {
  const files: StoredFile[] = [];
  const zip = new ZipReader(reader, OPTIONS);
  let entries = 0;
  for await (const entry of zip.getEntriesGenerator()) {
    if (++entries > LIMITS.zipEntries) {
      throw new FeedError({ feed }, overLimit(LIMITS.zipEntries, 'entries'));
    }
    if (entry.directory) continue;
    if (!tableAt(entry.filename)) await checkName(entry);
    files.push({
      path: entry.filename,
      size: entry.uncompressedSize,
      bytes: () => checkedBytes(entry),
    });
  }
  return files;
}

/** No checksum covers a name, and a damaged one would hide its table. */
async function checkName(entry: FileEntry): Promise<void> {
  // This reads the entry's own header alone. Its content does not matter.
  const headerOnly = {
    checkOverlappingEntryOnly: true,
    checkLocalFilename: true,
  };
  await entry.getData(new WritableStream(), headerOnly).catch(noop);
  const name = new TextDecoder().decode(entry.localDirectory?.rawFilename);
  if (tableAt(name)) throw new Error(`${name} is listed under another name`);
}

/** Node's checksum is faster than the one in zip.js. */
async function* checkedBytes(entry: FileEntry): AsyncIterable<Buffer> {
  let [checksum, size] = [0, 0];
  for await (const chunk of contentOf(entry)) {
    size += chunk.length;
    if (size > entry.uncompressedSize) break;
    checksum = crc32(chunk, checksum);
    yield Buffer.from(chunk.buffer, chunk.byteOffset, chunk.length);
  }
  if (size !== entry.uncompressedSize) {
    throw new Error('its size does not match');
  }
  if (checksum !== entry.crc32) throw new Error('its checksum does not match');
}

/** zlib inflates the next chunk on another thread, while this one is parsed. */
function contentOf(entry: FileEntry): AsyncIterable<Uint8Array> {
  if (entry.compressionMethod !== DEFLATE || entry.encrypted) {
    return entry.createReadable();
  }
  const inflate = createInflateRaw({ chunkSize: INFLATED_CHUNK_BYTES });
  // A failure reaches whoever reads the stream.
  return pipeline(entry.createReadable({ passThrough: true }), inflate, noop);
}
