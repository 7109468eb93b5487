import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join, posix } from 'node:path';
import { crc32 } from 'node:zlib';
import { openPromise, type Entry, type ZipFile } from 'yauzl';
import { FeedError } from './feed-error';
import { LIMITS, LINE_LIMITS, overLimit, type TableName } from './limits';

interface StoredFile {
  /** Inside the zip or folder, with forward slashes. */
  path: string;
  size: number;
  bytes(): AsyncIterable<Buffer>;
}

/** The tables of a zip or a folder. Nothing is ever unpacked to disk. */
export interface Source {
  /** In unpacked bytes; undefined for an absent table. */
  size(file: TableName): number | undefined;
  /** Empty for an absent table. @throws FeedError where it is damaged. */
  bytes(file: TableName): AsyncIterable<Buffer>;
  close(): void;
}

/** @throws FeedError where the path holds no readable feed, or several. */
export async function openSource(feed: string, path: string): Promise<Source> {
  const info = await stat(path).catch(() => {
    throw new FeedError({ feed }, `there is no file or folder at ${path}`);
  });
  if (!info.isDirectory() && info.size === 0) {
    throw new FeedError({ feed }, `${path} is empty`);
  }
  let zip: ZipFile | undefined;
  try {
    if (!info.isDirectory())
      zip = await openPromise(path, { autoClose: false });
    const files = zip ? await listZip(zip) : await listFolder(path);
    const tables = chooseTables(feed, files);
    return {
      size: (file) => tables.get(file)?.size,
      async *bytes(file) {
        try {
          yield* tables.get(file)?.bytes() ?? [];
        } catch (error) {
          const cause = `the file is damaged: ${(error as Error).message}`;
          throw new FeedError({ feed, file }, cause);
        }
      },
      close: () => zip?.close(),
    };
  } catch (error) {
    zip?.close();
    if (error instanceof FeedError) throw error;
    const what = info.isDirectory()
      ? 'the folder cannot be read'
      : 'not a zip file, or one that is cut off or damaged';
    throw new FeedError({ feed }, `${what} (${(error as Error).message})`);
  }
}

async function listZip(zip: ZipFile): Promise<StoredFile[]> {
  if (zip.entryCount > LIMITS.zipEntries) {
    throw new Error(overLimit(LIMITS.zipEntries, 'entries'));
  }
  const files: StoredFile[] = [];
  for await (const entry of zip.eachEntry()) {
    // No checksum covers a name, and a damaged one would hide its table.
    const { fileName } = await zip.readLocalFileHeaderPromise(entry);
    if (tableAt(fileName.toString()) && !tableAt(entry.fileName)) {
      throw new Error(`${fileName} is listed under another name`);
    }
    files.push({
      path: entry.fileName,
      size: entry.uncompressedSize,
      bytes: () => checkedBytes(zip, entry),
    });
  }
  return files;
}

/** yauzl checks an entry's size, but not its checksum. */
async function* checkedBytes(
  zip: ZipFile,
  entry: Entry,
): AsyncIterable<Buffer> {
  let checksum = 0;
  for await (const chunk of await zip.openReadStreamPromise(entry)) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) throw new Error('its checksum does not match');
}

/** Looks one folder deep. */
async function listFolder(root: string, inner = ''): Promise<StoredFile[]> {
  const files: StoredFile[] = [];
  for (const item of await readdir(join(root, inner), {
    withFileTypes: true,
  })) {
    const path = posix.join(inner, item.name);
    if (item.isDirectory()) {
      if (!inner) files.push(...(await listFolder(root, path)));
    } else if (tableAt(path)) {
      const info = await stat(join(root, path));
      const bytes = (): AsyncIterable<Buffer> =>
        createReadStream(join(root, path));
      if (info.isFile()) files.push({ path, size: info.size, bytes });
    }
  }
  return files;
}

function tableAt(path: string): TableName | undefined {
  const name = posix.basename(path).toLowerCase();
  return Object.hasOwn(LINE_LIMITS, name) && !path.includes('__MACOSX/')
    ? (name as TableName)
    : undefined;
}

function chooseTables(
  feed: string,
  files: StoredFile[],
): Map<TableName, StoredFile> {
  const known = files.filter(({ path }) => tableAt(path));
  const folders = new Set(known.map(({ path }) => posix.dirname(path)));
  if (folders.size === 0) {
    throw new FeedError({ feed }, 'it holds no GTFS files, such as stops.txt');
  }
  if (folders.size > 1 && !folders.has('.')) {
    const names = [...folders].sort().join(', ');
    throw new FeedError({ feed }, `it holds several feeds, in ${names}`);
  }
  const tables = new Map<TableName, StoredFile>();
  let bytes = 0;
  for (const stored of known) {
    if (folders.has('.') && posix.dirname(stored.path) !== '.') continue;
    const file = tableAt(stored.path)!;
    if (tables.has(file)) {
      throw new FeedError({ feed, file }, 'the feed holds this file twice');
    }
    tables.set(file, stored);
    bytes += stored.size;
    if (bytes > LIMITS.unpackedBytes) {
      const cause = overLimit(LIMITS.unpackedBytes, 'unpacked bytes');
      throw new FeedError({ feed, file }, cause);
    }
  }
  return tables;
}
