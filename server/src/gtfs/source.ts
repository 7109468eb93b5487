import { createReadStream } from 'node:fs';
import { open, readdir, stat, type FileHandle } from 'node:fs/promises';
import { join, posix } from 'node:path';
import { FeedError } from './feed-error';
import type { TableName } from './limits';
import {
  chooseTables,
  isClutter,
  nearMissOf,
  onlyFeed,
  tableAt,
  type StoredFile,
} from './table-files';
import { listInnerZip, listZip } from './zip';

/** The tables of a zip or a folder. Nothing is ever unpacked to disk. */
export interface Source {
  /** In unpacked bytes; undefined for an absent table. */
  size(file: TableName): number | undefined;
  /** Empty for an absent table. @throws FeedError where it is damaged. */
  bytes(file: TableName): AsyncIterable<Buffer>;
  /** The path of a file that was likely meant as this absent table. */
  nearMiss(file: TableName): string | undefined;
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
  let zip: FileHandle | undefined;
  try {
    if (!info.isDirectory()) zip = await open(path);
    const outer = zip ? await listZip(feed, zip) : await listFolder(path);
    const files = await unwrapped(feed, outer);
    const tables = await chooseTables(feed, files);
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
      nearMiss: (file) => nearMissOf(file, files),
      close: () => void zip?.close(),
    };
  } catch (error) {
    await zip?.close();
    if (error instanceof FeedError) throw error;
    const what = info.isDirectory()
      ? 'the folder cannot be read'
      : 'not a zip file, or one that is cut off or damaged';
    throw new FeedError({ feed }, `${what} (${(error as Error).message})`);
  }
}

function isZip(path: string): boolean {
  return /\.zip$/i.test(path) && !isClutter(path);
}

/** These files or, where none is a table, those of the one zip among them. */
async function unwrapped(
  feed: string,
  files: StoredFile[],
): Promise<StoredFile[]> {
  const paths = files.map(({ path }) => path);
  if (paths.some(tableAt)) return files;
  const inner = onlyFeed(feed, paths.filter(isZip));
  return listInnerZip(feed, files[paths.indexOf(inner)]!);
}

/** Looks one folder deep. Of files that are never read, it takes only names. */
async function listFolder(root: string, inner = ''): Promise<StoredFile[]> {
  const files: StoredFile[] = [];
  for (const item of await readdir(join(root, inner), {
    withFileTypes: true,
  })) {
    const path = posix.join(inner, item.name);
    const bytes = (): AsyncIterable<Buffer> =>
      createReadStream(join(root, path));
    if (item.isDirectory()) {
      if (!inner) files.push(...(await listFolder(root, path)));
    } else if (tableAt(path) || isZip(path)) {
      const info = await stat(join(root, path));
      if (info.isFile()) files.push({ path, size: info.size, bytes });
    } else files.push({ path, size: 0, bytes });
  }
  return files;
}
