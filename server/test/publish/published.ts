import { createHash } from 'node:crypto';
import { readFileSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { publish, type PublishOptions } from '../../src/publish/publish';
import { writeFeed, type FeedSpec } from '../support/feed';

export const TRAM_AND_BUS: FeedSpec = {
  trips: [{ calls: 'A 08:00 > B 08:10', route_id: 'T' }, 'B 08:15 > C 08:30'],
  routes: { T: { route_type: 0 } },
};

export const BUS_ONLY: FeedSpec = { trips: ['A 09:00 > B 09:10'] };

export const sha256 = (bytes: Uint8Array) =>
  createHash('sha256').update(bytes).digest('hex');

export const instant = (iso: string) => Date.parse(iso) / 1000;

/** Publishes on 28 January 2026, and gives the messages too. */
export async function publishFeeds(
  out: string,
  specs: FeedSpec | FeedSpec[],
  options: Partial<PublishOptions> = {},
) {
  const messages: string[] = [];
  const outcome = await publish({
    feeds: [specs]
      .flat()
      .map((spec) => ({ id: spec.id ?? 'feed', source: writeFeed(spec) })),
    out,
    now: instant('2026-01-28T12:00:00-08:00'),
    log: (message) => messages.push(message),
    ...options,
  });
  return { ...outcome, messages: messages.join('\n') };
}

/** Each file's hash by its path. */
export function contentsOf(dir: string) {
  const paths = readdirSync(dir, { recursive: true, encoding: 'utf8' });
  return Object.fromEntries(
    paths
      .sort()
      .filter((path) => statSync(join(dir, path)).isFile())
      .map((path) => [path, sha256(readFileSync(join(dir, path)))]),
  );
}
