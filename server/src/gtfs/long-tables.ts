import { FeedError } from './feed-error';
import { LINE_LIMITS, TABLE_NAMES, overLimit, type TableName } from './limits';
import type { Source } from './source';

/*
 * Counting a table's lines takes a small part of the time to parse it, and no
 * memory. It is still a pass of its own, so only suspect tables are counted.
 */

const LINE_FEED = 10;
const CARRIAGE_RETURN = 13;

/** A table is very large if lines this long would put it past its limit. */
const SHORT_LINE_BYTES = 16;

/** Enough of a chunk to tell how long its lines are. */
const SAMPLE_BYTES = 1024;

/** @throws FeedError where a very large table is past its limit. */
export async function refuseLongTables(
  feed: string,
  source: Source,
): Promise<void> {
  for (const file of TABLE_NAMES) {
    // Too many translations are only ignored.
    if (file === 'translations.txt') continue;
    if ((source.size(file) ?? 0) > LINE_LIMITS[file] * SHORT_LINE_BYTES) {
      await countLines(feed, source, file);
    }
  }
}

/**
 * The bytes of a table. A smaller one is counted once its lines turn so short
 * that a whole table of them would come near the limit.
 *
 * @throws FeedError where it is then found to be past its limit.
 */
export async function* watchedBytes(
  feed: string,
  source: Source,
  file: TableName,
): AsyncIterable<Buffer> {
  const [size, limit] = [source.size(file) ?? 0, LINE_LIMITS[file]];
  let watching = size > limit && size <= limit * SHORT_LINE_BYTES;
  for await (const chunk of source.bytes(file)) {
    const sample = chunk.subarray(-SAMPLE_BYTES);
    if (watching && (breaksIn(sample, 0) / sample.length) * size > limit / 2) {
      watching = false;
      await countLines(feed, source, file);
    }
    yield chunk;
  }
}

async function countLines(
  feed: string,
  source: Source,
  file: TableName,
): Promise<void> {
  const limit = LINE_LIMITS[file];
  let lines = 0;
  let previous = 0;
  for await (const chunk of source.bytes(file)) {
    lines += breaksIn(chunk, previous);
    previous = chunk.at(-1) ?? previous;
    if (lines > limit) {
      throw new FeedError({ feed, file }, overLimit(limit, 'lines'));
    }
  }
}

/** @param previous The byte before these. */
function breaksIn(bytes: Buffer, previous: number): number {
  let count = 0;
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at]!;
    if (byte > CARRIAGE_RETURN) continue;
    const paired = (at > 0 ? bytes[at - 1] : previous) === CARRIAGE_RETURN;
    if (byte === CARRIAGE_RETURN || (byte === LINE_FEED && !paired)) count++;
  }
  return count;
}
