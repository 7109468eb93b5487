import { join } from 'node:path';
import { compileSchedule } from '../../src/compile/compile-schedule';
import { writeFeed, type FeedSpec } from './feed';
import { scratchFolder } from './scratch';

/** A feed to write, or one that is saved already. */
export type FeedInput = FeedSpec | { id: string; path: string };

export type CompileOptions = Partial<Parameters<typeof compileSchedule>[0]>;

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
  const result = await compileSchedule({ feeds, outFile: file, ...options });
  return { ...result, feeds, file };
}
