import { createWriteStream, existsSync } from 'node:fs';
import {
  copyFile,
  mkdir,
  readFile,
  readdir,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import { dirname, join, parse } from 'node:path';
import { pipeline } from 'node:stream/promises';
import {
  isUrl,
  readSource,
  requestOf,
  sourceLabel,
  type Source,
  type SourceLimits,
} from '../config/source';
import { assetOf } from '../release/asset';
import { storeIn } from '../release/edition-store';
import type { Workplace } from './scratch';

const FEED_LIMITS = { megabytes: 1000, seconds: 900 };

/** Each header of an answer that lets the next request ask for changes only. */
const CONDITIONS = {
  etag: 'if-none-match',
  'last-modified': 'if-modified-since',
};

const downloadsIn = (out: string): string => join(storeIn(out), 'downloads');

/** The URL itself may hold a key. */
const nameOf = (url: Source): string =>
  assetOf(Buffer.from(requestOf(url).url)).sha256;

/**
 * Puts a URL's content at `path`. The last download is kept, so the host need
 * only answer that nothing has changed.
 *
 * @throws Error as `readSource` does.
 */
export async function download(
  { out, log }: Workplace,
  url: Source,
  path: string,
  limits: SourceLimits = FEED_LIMITS,
): Promise<void> {
  const kept = join(downloadsIn(out), nameOf(url));
  const headers = await readFile(`${kept}.json`, 'utf8')
    .then((text) => (existsSync(kept) ? JSON.parse(text) : {}))
    .catch(() => ({}));
  let answer!: Response;
  log(`Downloading from ${sourceLabel(url)}`);
  await pipeline(
    readSource(url, limits, { headers, onAnswer: (own) => (answer = own) }),
    createWriteStream(path),
  );
  if (answer.status === 304) return copyFile(kept, path);

  const conditions = Object.entries(CONDITIONS)
    .map(([given, asked]) => [asked, answer.headers.get(given)])
    .filter(([, value]) => value);
  await rm(`${kept}.json`, { force: true });
  if (conditions.length === 0) return;
  await mkdir(dirname(kept), { recursive: true });
  await copyFile(path, `${path}.kept`);
  await rename(`${path}.kept`, kept);
  await writeFile(
    `${kept}.json`,
    JSON.stringify(Object.fromEntries(conditions)),
  );
}

/** For a download that arrived damaged, which its host would go on vouching for. */
export async function forgetDownload(
  { out }: Workplace,
  url: Source,
): Promise<void> {
  if (!isUrl(url)) return;
  const kept = join(downloadsIn(out), nameOf(url));
  for (const file of [`${kept}.json`, kept]) await rm(file, { force: true });
}

/** Removes what was kept of any other URL. */
export async function sweepDownloads(
  out: string,
  sources: Source[],
): Promise<void> {
  const names = sources.filter(isUrl).map(nameOf);
  for (const file of await readdir(downloadsIn(out)).catch(() => [])) {
    if (names.includes(parse(file).name)) continue;
    await rm(join(downloadsIn(out), file), { force: true });
  }
}
