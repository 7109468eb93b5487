import { join } from 'node:path';
import type { DbMeta } from '@offline-transit/timetable/contract';
import {
  MODES,
  type Header,
  type Mode,
} from '@offline-transit/timetable/format';
import { HEADER_QUERY, headerFrom } from '@offline-transit/timetable/queries';
import Database from 'better-sqlite3';
import {
  mapImageOf,
  mapsMeta,
  type MapImage,
  type MapImages,
} from './map-image';
import { assetOf, jsonBytes, type Asset } from './asset';
import {
  storeEditions,
  sweepEditions,
  type StagedEditions,
} from './edition-store';
import {
  EDITION_INDEX,
  REMOVED,
  commitFiles,
  publishedStamp,
  readPublished,
  type PublishedPath,
} from './journal';

export interface Schedule extends Asset {
  meta: DbMeta;
  header: Header;
}

/** One whole version of all that `build` publishes. */
export interface Release {
  schedule: Schedule;
  maps: MapImages;
}

export function scheduleOf(bytes: Buffer, meta: DbMeta): Schedule {
  const asset = assetOf(bytes);
  if (asset.sha256 !== meta.sha256) {
    throw new Error('db/latest.sqlite does not match db/meta');
  }
  const database = new Database(bytes);
  try {
    const rows = database.prepare<[], { json: string }>(HEADER_QUERY).all();
    return { ...asset, meta, header: headerFrom(rows) };
  } finally {
    database.close();
  }
}

/**
 * The folder's schedule, of whichever release, also half-way through a build.
 * @throws Error where it holds none, or a damaged one.
 */
export function readSchedule(dir: string): Schedule {
  const stamp = publishedStamp(dir);
  const meta = readPublished(dir, 'db/meta');
  const bytes = readPublished(dir, 'db/latest.sqlite');
  if (!meta || !bytes) {
    throw new Error(`${dir} holds no schedule. Make one with "build --out".`);
  }
  try {
    return scheduleOf(bytes, JSON.parse(meta.toString()) as DbMeta);
  } catch (error) {
    // A build may have finished between the two reads.
    if (publishedStamp(dir) !== stamp) return readSchedule(dir);
    const cause = (error as Error).message;
    throw new Error(`${dir} is damaged (${cause}). Build it again.`, {
      cause: error,
    });
  }
}

/** @throws Error as `readSchedule` does, or for a damaged map image. */
export function readRelease(dir: string): Release {
  const map = (mode: Mode): MapImage | null => {
    const path = `maps/${mode}.png` as const;
    const bytes = readPublished(dir, path);
    return bytes ? mapImageOf(bytes, join(dir, path)) : null;
  };
  return {
    schedule: readSchedule(dir),
    maps: { rail: map('rail'), bus: map('bus') },
  };
}

export function commitRelease(
  dir: string,
  scratch: string,
  { schedule, maps }: Release,
  { feeds, folder }: StagedEditions,
): void {
  const files = new Map<PublishedPath, Buffer>([
    ['db/latest.sqlite', schedule.bytes],
    ['db/meta', jsonBytes(schedule.meta)],
    [EDITION_INDEX, jsonBytes({ sha256: schedule.sha256, feeds })],
    ['maps/meta', jsonBytes(mapsMeta(maps))],
  ]);
  for (const mode of MODES) {
    const path = `maps/${mode}.png` as const;
    if (maps[mode]) files.set(path, maps[mode].bytes);
    else if (isOwnImage(dir, path)) files.set(path, REMOVED);
  }
  storeEditions(dir, folder);
  commitFiles(dir, scratch, files);
  sweepEditions(dir);
}

/** True for an image that an earlier build put there and listed. */
function isOwnImage(dir: string, path: PublishedPath): boolean {
  const bytes = readPublished(dir, path);
  const listed = readPublished(dir, 'maps/meta');
  return !!bytes && !!listed?.includes(assetOf(bytes).sha256);
}
