import { createHash } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import envPaths from 'env-paths';
import type { FeedSource } from '../config/config';
import { isUrl } from '../config/source';

const NAME_LENGTH = 16;

/** The user's own folder for this set of sources. Its name gives none of them away. */
export function lastingFolder(feeds: FeedSource[]): string {
  const sources = feeds
    .flatMap(({ source }) => source)
    .map((source) => (isUrl(source) ? source : resolve(source)));
  const hash = createHash('sha256').update(JSON.stringify(sources.sort()));
  const { data } = envPaths('offline-transit', { suffix: '' });
  return join(data, hash.digest('hex').slice(0, NAME_LENGTH));
}

/** Goes when the process exits. */
export function temporaryFolder(): string {
  const dir = mkdtempSync(join(tmpdir(), 'offline-transit-'));
  process.once('exit', () =>
    rmSync(dir, { recursive: true, force: true, maxRetries: 3 }),
  );
  return dir;
}
