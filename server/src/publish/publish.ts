import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { DbMeta } from '@offline-transit/timetable/contract';
import { dateOf, type Instant } from '@offline-transit/timetable/time';
import { compileSchedule } from '../compile/compile-schedule';
import type { BuildReport } from '../compile/compile-options';
import type { Config, FeedSource } from '../config/config';
import { makeMaps } from '../maps/make-maps';
import { gatherFeeds } from './feed-sources';
import { finishCommit } from '../release/journal';
import {
  commitRelease,
  readSchedule,
  scheduleOf,
  type Schedule,
} from '../release/release';
import { withScratch } from './scratch';
import { dateAt, feedLosingToday } from './succession';

export interface PublishOptions extends Config {
  feeds: FeedSource[];
  out: string;
  sample?: boolean;
  now?: Instant;
  /** Hears of progress and warnings. */
  log?: (message: string) => void;
}

export interface Outcome {
  /** `kept`: the new schedule would have taken today away. */
  status: 'published' | 'unchanged' | 'kept';
  /** The schedule that the folder now holds. */
  meta: DbMeta;
  report: BuildReport;
}

/**
 * Compiles the feeds and publishes them into a folder that may be being served.
 * @throws FeedError or Error, and then what was published is untouched.
 */
export function publish(options: PublishOptions): Promise<Outcome> {
  const { out, now = Date.now() / 1000, log = () => {} } = options;
  return withScratch(out, async (scratch) => {
    finishCommit(out);
    const outFile = join(scratch, 'schedule.sqlite');
    const { meta, report } = await compileSchedule({
      feeds: await gatherFeeds(options.feeds, scratch, log),
      outFile,
      name: options.name,
      website: options.website,
      sample: options.sample,
      modes: options.modes,
      onProgress: log,
    });
    report.notes.forEach((note) => log(`Note: ${note}`));
    const schedule = scheduleOf(await readFile(outFile), meta);
    const today = dateAt(schedule.header, now);

    const earlier = worthKeeping(out, meta);
    const losing =
      earlier && feedLosingToday(earlier.header, schedule.header, now);
    if (losing) {
      log(
        `Warning: keeping the published schedule, which covers today (${today}). ` +
          `The new feed ${losing.id} does not: its calendar runs from ` +
          `${dateOf(losing.firstDay)} to ${dateOf(losing.lastDay)}.`,
      );
      return { status: 'kept', meta: earlier.meta, report };
    }
    if (meta.validUntil < today) {
      log(`Warning: this schedule expired on ${meta.validUntil}.`);
    } else if (meta.validFrom > today) {
      log(`Warning: this schedule does not start until ${meta.validFrom}.`);
    }

    log('Making the map images');
    const maps = await makeMaps(outFile, options.maps);
    commitRelease(out, scratch, { schedule, maps });
    const same = earlier?.sha256 === meta.sha256;
    return { status: same ? 'unchanged' : 'published', meta, report };
  });
}

/** The published schedule, unless it is damaged, unreadable or a mere sample. */
function worthKeeping(out: string, next: DbMeta): Schedule | undefined {
  try {
    const schedule = readSchedule(out);
    return next.sample || !schedule.meta.sample ? schedule : undefined;
  } catch {
    return undefined;
  }
}
