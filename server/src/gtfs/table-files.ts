import { createHash } from 'node:crypto';
import { posix } from 'node:path';
import { FeedError } from './feed-error';
import { LIMITS, TABLE_NAMES, overLimit, type TableName } from './limits';

export interface StoredFile {
  /** Inside the zip or folder, with forward slashes. */
  path: string;
  size: number;
  bytes(): AsyncIterable<Buffer>;
}

/** What macOS adds to a zip, and other hidden files. */
export function isClutter(path: string): boolean {
  return path.includes('__MACOSX/') || posix.basename(path).startsWith('.');
}

export function tableAt(path: string): TableName | undefined {
  const name = posix
    .basename(path)
    .toLowerCase()
    .replace(/\.csv$/, '.txt');
  return isClutter(path) ? undefined : TABLE_NAMES.find((t) => t === name);
}

/** A file's name without its endings, vowels, plural, or marks of a copy. */
function skeletonOf(path: string): string {
  return posix
    .basename(path)
    .toLowerCase()
    .replace(/\..*|copy|gtfs|[^a-z]/g, '')
    .replace(/s$|[aeiouy]|(.)(?=\1)/g, '');
}

/** A file that was likely meant as this table. */
export function nearMissOf(
  table: TableName,
  files: StoredFile[],
): string | undefined {
  return files
    .map(({ path }) => path)
    .filter((path) => skeletonOf(path) === skeletonOf(table))
    .sort()[0];
}

/** @throws FeedError where the files are no feed, or not just one. */
export async function chooseTables(
  feed: string,
  files: StoredFile[],
): Promise<Map<TableName, StoredFile>> {
  const known = files.filter(({ path }) => tableAt(path));
  const folders = new Set(known.map(({ path }) => posix.dirname(path)));
  const folder = folders.has('.') ? '.' : onlyFeed(feed, [...folders]);
  const tables = new Map<TableName, StoredFile>();
  let bytes = 0;
  for (const stored of known) {
    if (posix.dirname(stored.path) !== folder) continue;
    const file = tableAt(stored.path)!;
    const twin = tables.get(file);
    if (twin) {
      if (await areEqual(twin, stored)) continue;
      const names = [twin.path, stored.path].sort().join(' and ');
      const cause = `the feed holds this table twice, and ${names} differ`;
      throw new FeedError({ feed, file }, cause);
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

/** @throws FeedError unless there is just one path that may hold a feed. */
export function onlyFeed(feed: string, paths: string[]): string {
  if (paths.length === 1) return paths[0]!;
  throw new FeedError(
    { feed },
    paths.length === 0
      ? 'it holds no GTFS files, such as stops.txt'
      : `it holds several feeds, in ${paths.toSorted().join(', ')}`,
  );
}

async function areEqual(a: StoredFile, b: StoredFile): Promise<boolean> {
  return a.size === b.size && (await hashOf(a)) === (await hashOf(b));
}

async function hashOf(file: StoredFile): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of file.bytes()) hash.update(chunk);
  return hash.digest('hex');
}
