import { basename, posix, resolve } from 'node:path';
import type { FeedSource } from '../config/config';
import { parseUrl } from '../config/request';
import { isUrl } from '../config/source';

const FILE_NAME = /^(?:[\w.+~()-]|%[\da-f]{2})+\.zip$/i;
/** Names switch from digits to letters once or twice, and keys all the time. */
const KEY_LIKE = /(?:\d[a-z].*){3}|[a-z\d]{32}/i;

/**
 * Each feed's id: its own, else its last source's name made unique.
 * @throws Error where two feeds are given one id.
 */
export function feedIds(feeds: readonly FeedSource[]): string[] {
  const given = feeds.flatMap(({ id }) => id ?? []);
  const repeated = given.find((id, i) => given.indexOf(id) !== i);
  if (repeated) throw new Error(`Two feeds have the id "${repeated}"`);

  const taken = new Set(given);
  return feeds.map(({ id, source }) => {
    if (id) return id;
    const name = nameOf([source].flat().at(-1)!).replaceAll(':', '-');
    let unique = name;
    for (let n = 2; taken.has(unique); n++) unique = `${name}-${n}`;
    taken.add(unique);
    return unique;
  });
}

/** An id is public, and any part of a URL's path but a plain file name may be a key. */
function nameOf(source: string): string {
  const stem = (name: string): string => name.replace(/\.zip$/i, '');
  if (!isUrl(source)) return stem(basename(resolve(source)));
  const { hostname = 'feed', pathname = '' } = parseUrl(source) ?? {};
  const file = posix.basename(pathname);
  const isPlain =
    FILE_NAME.test(file) && !KEY_LIKE.test(file.replace(/%../g, ' '));
  return isPlain ? stem(file) : hostname;
}
