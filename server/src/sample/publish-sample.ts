import { join } from 'node:path';
import {
  DAY,
  HOUR,
  dayOf,
  type IsoDate,
} from '@offline-transit/timetable/time';
import { publish, type Outcome, type PublishOptions } from '../publish/publish';
import { withScratch } from '../publish/scratch';
import { SAMPLE_ZONE } from './calendar';
import {
  SAMPLE_NAME,
  SAMPLE_WEBSITE,
  writeSampleFeed,
  type SampleOptions,
} from './write-sample-feed';

/** Midday or so in the sample's zone. */
const MIDDAY_UTC = 20 * HOUR;

/** Publishes the fictional metro as any other feed is published. */
export function publishSample({
  today = sampleToday(),
  revised,
  ...options
}: Omit<PublishOptions, 'feeds' | 'now'> &
  Partial<SampleOptions>): Promise<Outcome> {
  return withScratch(options.out, async (scratch) => {
    const source = join(scratch, 'sample');
    await writeSampleFeed(source, { today, revised });
    return publish({
      name: SAMPLE_NAME,
      website: SAMPLE_WEBSITE,
      ...options,
      feeds: [{ source }],
      sample: true,
      now: dayOf(today) * DAY + MIDDAY_UTC,
    });
  });
}

function sampleToday(): IsoDate {
  // Swedish dates are ISO 8601.
  return new Date().toLocaleDateString('sv', { timeZone: SAMPLE_ZONE });
}
