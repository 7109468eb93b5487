import { promisify } from 'node:util';
import { gzip as gzipLater } from 'node:zlib';
import type { AnnouncedFile } from '@offline-transit/timetable/contract';
import { assetOf, jsonBytes, type Asset } from './asset';
import {
  REMOVED,
  publishedStamp,
  readPublished,
  type PublishedPath,
} from './journal';

/** The folders that hold a database. */
export type Part = 'db' | 'streets';

/** A database, with the `meta` file that announces it. */
export interface Described<Meta> extends Asset {
  meta: Meta;
  /** The copy that riders download, where it has been made or read. */
  gzip?: Asset;
}

/** A new database, ready to publish. It is packed on another thread. */
export async function described<Facts>(
  bytes: Buffer,
  facts: Facts,
): Promise<Described<Facts & AnnouncedFile>> {
  // In one chunk, so that it never waits for this thread.
  const packed = await promisify(gzipLater)(bytes, { chunkSize: bytes.length });
  const [file, gzip] = [assetOf(bytes), assetOf(packed)];
  const meta = { ...facts, ...announced(file), gzip: announced(gzip) };
  return { ...file, meta, gzip };
}

function announced({ bytes, sha256 }: Asset): AnnouncedFile {
  return { sizeBytes: bytes.length, sha256 };
}

/** What to commit for a database, or for null to withdraw it. */
export function filesOf(
  part: Part,
  file: Described<unknown> | null,
): [PublishedPath, Buffer | undefined][] {
  return [
    [`${part}/latest.sqlite`, file ? file.bytes : REMOVED],
    [`${part}/latest.sqlite.gz`, file ? file.gzip?.bytes : REMOVED],
    [`${part}/meta`, file ? jsonBytes(file.meta) : REMOVED],
  ];
}

/**
 * The database in one of a published folder's parts, also half-way through a
 * build. Null where none is announced.
 *
 * @throws Error where it is not the one announced.
 */
export function readDescribed<Meta extends AnnouncedFile>(
  dir: string,
  part: Part,
): Described<Meta> | null {
  const stamp = publishedStamp(dir);
  const text = readPublished(dir, `${part}/meta`);
  if (!text) return null;
  const bytes = readPublished(dir, `${part}/latest.sqlite`);
  try {
    const meta = JSON.parse(text.toString()) as Meta;
    const asset = bytes && assetOf(bytes);
    if (asset && asset.sha256 === meta.sha256) return { ...asset, meta };
    throw new Error(`${part}/latest.sqlite does not match ${part}/meta`);
  } catch (error) {
    // A build may have finished between the two reads.
    if (publishedStamp(dir) !== stamp) return readDescribed(dir, part);
    const cause = (error as Error).message;
    throw new Error(`${dir} is damaged (${cause}). Build it again.`, {
      cause: error,
    });
  }
}

/**
 * Adds the gzipped copy, if the folder has the one announced. A folder without
 * it is not damaged: the app then takes the plain file.
 */
export function withGzip<File extends Described<AnnouncedFile>>(
  dir: string,
  part: Part,
  file: File,
): File {
  const bytes = readPublished(dir, `${part}/latest.sqlite.gz`);
  const gzip = bytes && assetOf(bytes);
  return gzip?.sha256 === file.meta.gzip?.sha256 ? { ...file, gzip } : file;
}
