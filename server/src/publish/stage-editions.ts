import { createWriteStream, existsSync } from 'node:fs';
import { copyFile, mkdtemp, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable, Writable } from 'node:stream';
import { ZipWriter } from '@zip.js/zip.js';
import { pick } from 'es-toolkit';
import type { FeedEditions } from '../editions/feed-editions';
import { LINE_LIMITS, type TableName } from '../gtfs/limits';
import { openSource } from '../gtfs/source';
import { storeIn, type StagedEditions } from '../release/edition-store';
import type { Workplace } from './scratch';

/** Gathers the editions that are not stored yet, ready to be moved in. */
export async function stageEditions(
  { out, scratch }: Workplace,
  feeds: FeedEditions[],
): Promise<StagedEditions> {
  const folder = await mkdtemp(join(scratch, 'editions-'));
  for (const { path, digest } of feeds.flatMap(({ editions }) => editions)) {
    if (existsSync(join(storeIn(out), digest))) continue;
    const copy = (await stat(path)).isDirectory() ? zipTables : copyFile;
    await copy(path, join(folder, digest));
  }
  return {
    folder,
    feeds: feeds.map(({ id, editions, delivered }) => ({
      id,
      editions: editions.map((each) => pick(each, ['digest', 'recoveredFeed'])),
      delivered,
    })),
  };
}

/** A zip has checksums, and a feed's folder may hold much besides its tables. */
async function zipTables(from: string, to: string): Promise<void> {
  const source = await openSource(from, from);
  try {
    const zip = new ZipWriter(Writable.toWeb(createWriteStream(to)), {
      level: 0,
      lastModDate: new Date(0),
      extendedTimestamp: false,
    });
    for (const file of Object.keys(LINE_LIMITS) as TableName[]) {
      if (source.size(file) === undefined) continue;
      const bytes = Readable.toWeb(Readable.from(source.bytes(file)));
      await zip.add(file, bytes as ReadableStream);
    }
    await zip.close();
  } finally {
    source.close();
  }
}
