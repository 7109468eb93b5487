import { FeedError } from './feed-error';
import { LINE_LIMITS, overLimit, type TableName } from './limits';
import type { Source } from './source';

const LINE_FEED = 10;

/** Tables of shorter lines are small, and are refused as they are parsed. */
const SHORT_LINE_BYTES = 16;

/**
 * Counts the lines of very large tables before any is parsed, which takes a
 * small part of the time and no memory.
 *
 * @throws FeedError where one is past its limit.
 */
export async function refuseLongTables(
  feed: string,
  source: Source,
): Promise<void> {
  for (const file of Object.keys(LINE_LIMITS) as TableName[]) {
    const limit = LINE_LIMITS[file];
    if ((source.size(file) ?? 0) <= limit * SHORT_LINE_BYTES) continue;
    let lines = 0;
    for await (const chunk of source.bytes(file)) {
      lines += lineFeedsIn(chunk);
      if (lines > limit) {
        throw new FeedError({ feed, file }, overLimit(limit, 'lines'));
      }
    }
  }
}

function lineFeedsIn(bytes: Buffer): number {
  let count = 0;
  for (let at = 0; at < bytes.length; at++) {
    if (bytes[at] === LINE_FEED) count++;
  }
  return count;
}
