import type { DbMeta } from '@offline-transit/timetable/contract';
import type { Instant } from '@offline-transit/timetable/time';
import { attempt } from 'es-toolkit';
import type { BuildReport } from '../compile/compile-options';
import { compileSchedule } from '../compile/compile-schedule';
import { buildSources, type Config, type FeedSource } from '../config/config';
import { checkVariables, isUrl } from '../config/source';
import type { Delivery } from '../editions/feed-editions';
import { joinEditions } from '../editions/join-editions';
import { updateFeeds, type Hold } from '../editions/update-feeds';
import { makeMaps } from '../maps/make-maps';
import { described } from '../release/described-file';
import { finishCommit, publishedStamp } from '../release/journal';
import { commitRelease, readSchedule, scheduleOf } from '../release/release';
import { takeDeliveries } from './deliveries';
import { sweepDownloads } from './download';
import { deliveryNotes, warningsOf } from './messages';
import { publishedFeeds } from './published-feeds';
import { withScratch, type Workplace } from './scratch';
import { stageEditions } from './stage-editions';
import { updateStreets, type StreetsOutcome } from './update-streets';

export interface PublishOptions extends Config {
  feeds: FeedSource[];
  out: string;
  sample?: boolean;
  /** Publishes what would be held, and the sample over a real metro. */
  force?: boolean;
  now?: Instant;
  /** Hears of progress and warnings. */
  log?: (message: string) => void;
}

export interface Outcome {
  /** `kept`: an update was held, and there was no other. */
  status: 'published' | 'unchanged' | 'kept';
  held: Hold[];
  /** The schedule that the folder now holds. */
  meta: DbMeta;
  report: BuildReport;
  /** Null where the folder now holds no street map. */
  streets: StreetsOutcome | null;
}

/**
 * Publishes the feeds' next editions into a folder that may be being served.
 *
 * @throws FeedError or Error. A feed that fails keeps what it has published, and
 * keeps no other waiting. So does an extract at a URL; a bad local one stops all.
 */
export async function publish(options: PublishOptions): Promise<Outcome> {
  const { out, feeds, log = () => {} } = options;
  const sources = buildSources(options);
  checkVariables(sources);
  return withScratch(out, async (scratch) => {
    const workplace = { out, scratch, log };
    const deliveries = await takeDeliveries(workplace, feeds);
    await sweepDownloads(out, sources);
    const errors: Error[] = [];
    const putOff = (error: Error): void => {
      if (errors.push(error) > 1) log(`error: ${error.message}`);
    };
    for (const { error } of deliveries) if (error) putOff(error);
    const outcome =
      errors.length < deliveries.length &&
      (await publishDeliveries(workplace, deliveries, options, putOff));
    if (errors[0] || !outcome) throw errors[0];
    return outcome;
  });
}

/**
 * Undefined where a feed has failed that was never published.
 * @param putOff Takes an error that is to fail the build once it has published.
 */
async function publishDeliveries(
  workplace: Workplace,
  deliveries: Delivery[],
  options: PublishOptions,
  putOff: (error: Error) => void,
): Promise<Outcome | undefined> {
  const { out, scratch, log } = workplace;
  const { now = Date.now() / 1000, sample, force } = options;
  finishCommit(out);
  const stamp = publishedStamp(out);
  const earlier = attempt(() => readSchedule(out))[1] ?? undefined;
  const published = await publishedFeeds(workplace, earlier, deliveries);
  const isNew = ({ id }: Delivery): boolean =>
    published.every((feed) => feed.id !== id);
  if (deliveries.some((each) => each.error && isNew(each))) return undefined;
  if (sample && published.length > 0 && !force) {
    throw new Error(
      `${out} holds a real metro, which the sample would replace. Choose another folder, or add --force.`,
    );
  }

  const update = updateFeeds(sample ? [] : published, deliveries, now, force);
  const { feeds, held } = update;
  const { bytes, meta, report } = compileSchedule(joinEditions(feeds), {
    ...options,
    onProgress: log,
  });
  report.notes.unshift(...deliveryNotes(deliveries, update));
  for (const note of report.notes) log(`Note: ${note}`);
  const kept = held.length > 0 && !update.changed;
  let schedule =
    (kept && earlier) || scheduleOf({ bytes, sha256: meta.sha256, meta });
  for (const text of warningsOf(held, schedule, now)) log(`Warning: ${text}`);

  // A host's fault must not keep new times from riders.
  const onError = earlier && isUrl(options.streets || '') ? putOff : undefined;
  const streets = await updateStreets(workplace, schedule, options, onError);

  if (schedule !== earlier || streets.changed) {
    log('Making the map images');
    const isKept = schedule === earlier;
    const [file, maps] = await Promise.all([
      isKept ? schedule : described(bytes, meta),
      makeMaps(schedule.bytes, options.maps),
    ]);
    schedule = { ...schedule, ...file };
    const editions = isKept
      ? undefined
      : await stageEditions(workplace, sample ? [] : feeds);
    // Another build has published meanwhile, and its editions must not be lost.
    if (publishedStamp(out) !== stamp) {
      return publishDeliveries(workplace, deliveries, options, putOff);
    }
    const release = { schedule, maps, streets: streets.file };
    commitRelease(out, scratch, release, editions);
  }
  const same = earlier?.sha256 === meta.sha256;
  const status = kept ? 'kept' : same ? 'unchanged' : 'published';
  return {
    status,
    held,
    meta: schedule.meta,
    report,
    streets: streets.outcome,
  };
}
