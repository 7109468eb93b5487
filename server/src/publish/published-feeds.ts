import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readEdition, type Edition } from '../editions/edition';
import type { Delivery, FeedEditions } from '../editions/feed-editions';
import { recoverEdition } from '../editions/recover-edition';
import {
  readEditionIndex,
  storeIn,
  type StoredEdition,
} from '../release/edition-store';
import type { Schedule } from '../release/release';
import type { Workplace } from './scratch';

/**
 * The feeds that a folder has published, with their editions. What is not stored
 * whole is read back from the schedule.
 *
 * @param schedule Undefined where the folder has none that is whole.
 * @param deliveries Their editions need not be read again.
 */
export async function publishedFeeds(
  { out, scratch, log }: Workplace,
  schedule: Schedule | undefined,
  deliveries: Delivery[],
): Promise<FeedEditions[]> {
  if (schedule?.meta.sample) return [];
  const index = readEditionIndex(out);
  const isCurrent = !schedule || schedule.sha256 === index?.sha256;
  const stored = (isCurrent && index?.feeds) || [];
  const atHand = deliveries.flatMap(({ editions }) => editions);

  async function read(
    id: string,
    { digest, recoveredFeed }: StoredEdition,
  ): Promise<Edition> {
    const path = join(storeIn(out), digest);
    if (recoveredFeed) return recoverEdition(recoveredFeed, path, digest);
    const known = atHand.find((edition) => edition.digest === digest);
    return known ?? { ...(await readEdition(id, path)), digest };
  }

  const feeds = new Map<string, FeedEditions>();
  for (const { id, editions: own, delivered } of stored) {
    try {
      const editions: Edition[] = [];
      for (const edition of own) editions.push(await read(id, edition));
      feeds.set(id, { id, editions, delivered });
    } catch (error) {
      log(`Warning: a stored edition is lost. ${(error as Error).message}`);
    }
  }
  const lost = schedule?.header.feeds.filter(({ id }) => !feeds.has(id)) ?? [];
  if (schedule && lost.length > 0) {
    const path = join(scratch, 'published.sqlite');
    await writeFile(path, schedule.bytes);
    for (const { id } of lost) {
      const editions = [await recoverEdition(id, path, schedule.sha256)];
      feeds.set(id, { id, editions, delivered: [] });
    }
  }
  return [...feeds.values()];
}
