import { createWriteStream } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { CompileOptions } from '../compile/compile-options';
import type { FeedSource } from '../config/config';
import { isUrl, readSource, sourceLabel } from '../config/source';

const DOWNLOAD_LIMITS = { megabytes: 1000, seconds: 900 };

/**
 * Each feed's id: its own, else its base name made unique.
 * @throws Error where two feeds are given one id.
 */
export function feedIds(feeds: readonly FeedSource[]): string[] {
  const given = feeds.flatMap(({ id }) => id ?? []);
  const repeated = given.find((id, i) => given.indexOf(id) !== i);
  if (repeated) throw new Error(`Two feeds have the id "${repeated}"`);

  const taken = new Set(given);
  return feeds.map(({ id, source }) => {
    if (id) return id;
    const name = basename(isUrl(source) ? sourceLabel(source) : resolve(source))
      .replace(/\.zip$/i, '')
      .replaceAll(':', '-');
    let unique = name;
    for (let n = 2; taken.has(unique); n++) unique = `${name}-${n}`;
    taken.add(unique);
    return unique;
  });
}

/** The feeds as local paths, with those at URLs downloaded into `folder`. */
export async function gatherFeeds(
  feeds: readonly FeedSource[],
  folder: string,
  log: (message: string) => void,
): Promise<CompileOptions['feeds']> {
  const gathered = [];
  for (const [i, id] of feedIds(feeds).entries()) {
    const { source } = feeds[i]!;
    const path = isUrl(source) ? join(folder, `download-${i}.zip`) : source;
    if (isUrl(source)) {
      log(`Downloading ${sourceLabel(source)}`);
      await pipeline(
        readSource(source, DOWNLOAD_LIMITS),
        createWriteStream(path),
      );
    }
    gathered.push({ id, path });
  }
  return gathered;
}
