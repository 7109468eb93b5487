import { copyFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { sourcesOf, type FeedSource } from '../config/config';
import { isUrl, type SourceEntry } from '../config/source';
import { readEdition, type Edition } from '../editions/edition';
import type { Delivery } from '../editions/feed-editions';
import { FeedError } from '../gtfs/feed-error';
import { download, forgetDownload } from './download';
import { feedIds } from './feed-ids';
import type { Workplace } from './scratch';

/**
 * What each feed's sources give. Hosts are asked side by side, so that a slow
 * one delays no other. Feeds are read in turn, so that only one's stop times are
 * ever in memory.
 */
export async function takeDeliveries(
  workplace: Workplace,
  feeds: readonly FeedSource[],
): Promise<Delivery[]> {
  const ids = feedIds(feeds);
  const sources = feeds.map(sourcesOf);
  const fetched = await Promise.all(
    sources.map((own, feed) =>
      Promise.allSettled(
        own.map((source, at) => localPath(workplace, source, `${feed}-${at}`)),
      ),
    ),
  );

  const deliveries: Delivery[] = [];
  for (const [feed, paths] of fetched.entries()) {
    const id = ids[feed]!;
    try {
      const editions: Edition[] = [];
      for (const [at, path] of paths.entries()) {
        if (path.status === 'rejected') throw path.reason;
        const label = paths.length > 1 ? `${id} (source ${at + 1})` : id;
        workplace.log(`Reading ${label}`);
        editions.push(await readEdition(label, path.value));
      }
      deliveries.push({ id, editions });
    } catch (error) {
      deliveries.push({ id, editions: [], error: error as Error });
      if (!(error instanceof FeedError)) continue;
      for (const url of sources[feed]!) await forgetDownload(workplace, url);
    }
  }
  return deliveries;
}

/** A zip is copied first, since what is stored has to be what was read. */
async function localPath(
  workplace: Workplace,
  entry: SourceEntry,
  name: string,
): Promise<string> {
  const { source } = entry;
  const path = join(workplace.scratch, `${name}.zip`);
  if (isUrl(source)) await download(workplace, entry, path);
  else {
    const info = await stat(source).catch(() => undefined);
    if (!info?.isFile() || info.size === 0) return source;
    await copyFile(source, path);
  }
  return path;
}
