import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { compileSchedule } from '../../src/compile/compile-schedule';
import { readEdition } from '../../src/editions/edition';
import { joinEditions } from '../../src/editions/join-editions';
import { writeFeed, type FeedSpec } from './feed';
import { scratchFolder } from './scratch';

/** A feed to write, or one that is saved already. */
export type FeedInput = FeedSpec | { id: string; path: string };

export type CompileOptions = Parameters<typeof compileSchedule>[1];

/** Compiles into a scratch file. Feeds without an id are `f1`, `f2`… */
export async function compileFeeds(
  input: FeedInput | FeedInput[],
  options: CompileOptions = {},
) {
  const feeds = [input].flat().map((feed, index) => ({
    id: feed.id ?? `f${index + 1}`,
    path: 'path' in feed ? feed.path : writeFeed(feed),
  }));
  const file = join(scratchFolder(), 'schedule.sqlite');
  const read = [];
  for (const { id, path } of feeds) {
    read.push({ id, editions: [await readEdition(id, path)] });
  }
  const { bytes, ...result } = compileSchedule(joinEditions(read), options);
  result.report.notes.unshift(
    ...read.flatMap(({ editions }) => editions[0].notes.sentences()),
  );
  writeFileSync(file, bytes);
  return { ...result, feeds, file };
}
