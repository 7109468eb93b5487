import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { Zone, dayOf, type Instant } from '@offline-transit/timetable/time';
import { assetOf, jsonBytes, type Asset } from '../release/asset';
import { openScheduleFile } from '../release/open-schedule';
import type { Schedule } from '../release/release';
import { advisoriesAt, isoText } from './advisories';
import type { Readings } from './alert';

/** The answer to `/advisories`, ready to send. */
export interface PreparedAdvisories extends Asset {
  gzipped: Buffer;
  /** The oldest source's last good reading. Undefined without sources. */
  updatedAt: string | undefined;
  unread: number;
}

type Prepare = (
  readings: Readings,
  schedule: Schedule,
  now: Instant,
) => Promise<PreparedAdvisories>;

interface Kept {
  readings: Readings;
  schedule: Schedule;
  from: Instant;
  until: Instant;
  answer: Promise<PreparedAdvisories>;
}

/** Requests share one answer until a poll, a release or the clock changes it. */
export function advisoryPreparer(): Prepare {
  let kept: Kept | undefined;
  return (readings, schedule, now) => {
    if (
      kept?.readings !== readings ||
      kept.schedule !== schedule ||
      now < kept.from ||
      now >= kept.until
    ) {
      const until = nextChange(readings, schedule, now);
      const answer = prepare(readings, schedule, now);
      kept = { readings, schedule, from: now, until, answer };
    }
    return kept.answer;
  };
}

/** When a period next begins or ends, or midnight may bring another edition. */
function nextChange(
  { batches }: Readings,
  { header }: Schedule,
  now: Instant,
): Instant {
  const zone = new Zone(header.timezone, header.offsets);
  return batches
    .flatMap(({ alerts }) => alerts.flatMap(({ periods }) => periods))
    .flatMap(({ start, end }) => [start ?? 0, end ?? 0])
    .reduce(
      (first, at) => (at > now ? Math.min(first, at) : first),
      zone.midnight(dayOf(zone.wallTime(now).date) + 1),
    );
}

const prepare: Prepare = async ({ batches, unread }, schedule, now) => {
  const { timetable, close } = await openScheduleFile(schedule.bytes);
  const advisories = await advisoriesAt(batches, timetable, now).finally(close);
  const asset = assetOf(jsonBytes(advisories));
  const times = batches.map(({ fetchedAt }) => fetchedAt);
  return {
    ...asset,
    gzipped: await promisify(gzip)(asset.bytes),
    updatedAt: times.length > 0 ? isoText(Math.min(...times)) : undefined,
    unread,
  };
};
