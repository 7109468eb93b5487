import { join } from 'node:path';
import type {
  DbMeta,
  MapMeta,
  MapsMeta,
  StreetsMeta,
} from '@offline-transit/timetable/contract';
import {
  MODES,
  type Header,
  type Mode,
} from '@offline-transit/timetable/format';
import { HEADER_QUERY, headerFrom } from '@offline-transit/timetable/queries';
import Database from 'better-sqlite3';
import { attempt } from 'es-toolkit';
import {
  mapImageOf,
  mapsMeta,
  type MapImage,
  type MapImages,
} from './map-image';
import { assetOf, jsonBytes, type Asset } from './asset';
import {
  filesOf,
  readDescribed,
  withGzip,
  type Described,
} from './described-file';
import {
  storeEditions,
  sweepEditions,
  type StagedEditions,
} from './edition-store';
import {
  EDITION_INDEX,
  REMOVED,
  commitFiles,
  readPublished,
  type PublishedPath,
} from './journal';

export interface Schedule extends Described<DbMeta> {
  header: Header;
}

export type StreetFile = Described<
  StreetsMeta & {
    sample: boolean;
    /** A digest of all that went into the file. */
    madeFrom: string;
  }
>;

/** One whole version of all that `build` publishes. */
export interface Release {
  schedule: Schedule;
  maps: MapImages;
  streets: StreetFile | null;
}

export function scheduleOf(file: Described<DbMeta>): Schedule {
  const database = new Database(file.bytes);
  try {
    const rows = database.prepare<[], { json: string }>(HEADER_QUERY).all();
    return { ...file, header: headerFrom(rows) };
  } finally {
    database.close();
  }
}

/**
 * The folder's schedule, of whichever release, also half-way through a build.
 * @throws Error where it holds none, or a damaged one.
 */
export function readSchedule(dir: string): Schedule {
  const file = readDescribed<DbMeta>(dir, 'db');
  if (file) return scheduleOf(file);
  throw new Error(`${dir} holds no schedule. Make one with "build --out".`);
}

/** @throws Error for a damaged street map. A folder need not have one. */
export const readStreetFile = (dir: string): StreetFile | null =>
  readDescribed(dir, 'streets');

/** What `/maps/meta` says: the app learns of every map from it. */
export function mapIndex({ schedule, maps, streets }: Release): MapsMeta {
  return {
    ...mapsMeta(maps),
    ...(schedule.meta.sample && { sample: true }),
    ...(streets && { streets: true }),
  };
}

/** @throws Error as `readSchedule` does, or for a damaged map. */
export function readRelease(dir: string): Release {
  const map = (mode: Mode): MapImage | null => {
    const path = `maps/${mode}.png` as const;
    const bytes = readPublished(dir, path);
    if (!bytes) return null;
    const image = mapImageOf(bytes, join(dir, path));
    return { ...image, focus: listedMap(dir, mode, image)?.focus };
  };
  const schedule = withGzip(dir, 'db', readSchedule(dir));
  const streets = readStreetFile(dir);
  return {
    schedule,
    maps: { rail: map('rail'), bus: map('bus') },
    streets: streets && withGzip(dir, 'streets', streets),
  };
}

/** @param editions Absent where the schedule is the one already published. */
export function commitRelease(
  dir: string,
  scratch: string,
  release: Release,
  editions: StagedEditions | undefined,
): void {
  const { schedule, maps, streets } = release;
  const hasStreets = streets || readPublished(dir, 'streets/meta');
  const files = new Map<PublishedPath, Buffer | undefined>([
    ...filesOf('db', schedule),
    ...(hasStreets ? filesOf('streets', streets) : []),
    ['maps/meta', jsonBytes(mapIndex(release))],
  ]);
  for (const mode of MODES) {
    const path = `maps/${mode}.png` as const;
    if (maps[mode]) files.set(path, maps[mode].bytes);
    else if (isOwnImage(dir, mode)) files.set(path, REMOVED);
  }
  if (!editions) return commitFiles(dir, scratch, files);

  const { feeds, folder } = editions;
  files.set(EDITION_INDEX, jsonBytes({ sha256: schedule.sha256, feeds }));
  storeEditions(dir, folder);
  commitFiles(dir, scratch, files);
  sweepEditions(dir);
}

/** What `maps/meta` says of this very image, which an operator may have replaced. */
function listedMap(dir: string, mode: Mode, image: Asset): MapMeta | undefined {
  const text = String(readPublished(dir, 'maps/meta'));
  const [, listed] = attempt(() => (JSON.parse(text) as MapsMeta)[mode]);
  return listed?.sha256 === image.sha256 ? listed : undefined;
}

/** True for an image that an earlier build put there and listed. */
function isOwnImage(dir: string, mode: Mode): boolean {
  const bytes = readPublished(dir, `maps/${mode}.png`);
  return !!bytes && !!listedMap(dir, mode, assetOf(bytes));
}
