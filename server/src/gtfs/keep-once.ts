import { isDeepStrictEqual } from 'node:util';
import type { Cell } from './cell';

/**
 * Keeps a record under the id in `key`.
 *
 * @throws FeedError where an earlier row gave that id another meaning.
 */
export function keepOnce<T>(
  records: Map<string, T>,
  key: Cell,
  record: T,
): void {
  const earlier = records.get(key.text());
  if (earlier === undefined) records.set(key.text(), record);
  else if (isDeepStrictEqual(earlier, record)) key.note('repeatedRow');
  else throw key.error(`an earlier, different row has the id ${key.shown()}`);
}
