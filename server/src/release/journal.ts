/*
 * Several files cannot be renamed at once, and links would not survive a copy
 * to a static host. So a release becomes current by one rename, into a journal
 * folder, and its files then move to their places. Readers look in the journal
 * first, and the next build finishes a move that was cut short.
 */
import {
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  rmdirSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';

export const EDITION_INDEX = '.editions/index.json';

/** In the order that they move: each `meta` after the files it describes. */
const PUBLISHED_PATHS = [
  'streets/latest.sqlite',
  'streets/latest.sqlite.gz',
  'streets/meta',
  'maps/rail.png',
  'maps/bus.png',
  'maps/meta',
  EDITION_INDEX,
  'db/latest.sqlite',
  'db/latest.sqlite.gz',
  'db/meta',
] as const;

export type PublishedPath = (typeof PUBLISHED_PATHS)[number];

/** As a file's content, this takes the file away. */
export const REMOVED = Buffer.alloc(0);

const JOURNAL = '.offline-transit-journal';

const entryName = (path: PublishedPath): string => path.replace('/', '-');

const placesOf = (dir: string, path: PublishedPath): string[] => [
  join(dir, JOURNAL, entryName(path)),
  join(dir, path),
];

/** A file of the current release, or undefined if it has none. */
export function readPublished(
  dir: string,
  path: PublishedPath,
): Buffer | undefined {
  for (const file of placesOf(dir, path)) {
    const bytes = tolerating(['ENOENT'], () => readFileSync(file));
    if (bytes) return bytes.equals(REMOVED) ? undefined : bytes;
  }
  return undefined;
}

/** A text that changes whenever a published file does. */
export function publishedStamp(dir: string): string {
  return PUBLISHED_PATHS.flatMap((path) => placesOf(dir, path))
    .map((file) => statSync(file, { throwIfNoEntry: false }))
    .map((stats) => stats && `${stats.ino} ${stats.size} ${stats.ctimeMs}`)
    .join();
}

/**
 * Makes these files current, all or none. Unchanged files are left alone, so a
 * static host keeps their ETags. So is one given as undefined. `scratch` is a
 * folder inside `dir`.
 */
export function commitFiles(
  dir: string,
  scratch: string,
  files: ReadonlyMap<PublishedPath, Buffer | undefined>,
): void {
  const staged = join(scratch, 'release');
  mkdirSync(staged);
  for (const [path, bytes] of files) {
    if (!bytes || readPublished(dir, path)?.equals(bytes)) continue;
    mkdirSync(dirname(join(dir, path)), { recursive: true });
    writeFileSync(join(staged, entryName(path)), bytes, { flush: true });
  }
  finishCommit(dir);
  renameSync(staged, join(dir, JOURNAL));
  finishCommit(dir);
}

/** Moves what is in the journal into place. Another build may be doing so too. */
export function finishCommit(dir: string): void {
  for (const path of PUBLISHED_PATHS) {
    const [entry, target] = placesOf(dir, path) as [string, string];
    tolerating(['ENOENT'], () => {
      if (statSync(entry).size > 0) return renameSync(entry, target);
      rmSync(target, { force: true });
      rmSync(entry);
    });
  }
  tolerating(['ENOENT', 'ENOTEMPTY'], () => rmdirSync(join(dir, JOURNAL)));
}

function tolerating<T>(codes: string[], action: () => T): T | undefined {
  try {
    return action();
  } catch (error) {
    if (codes.includes((error as NodeJS.ErrnoException).code ?? '')) return;
    throw error;
  }
}
