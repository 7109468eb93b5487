import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  DAY,
  HOUR,
  dayOf,
  type IsoDate,
} from '@offline-transit/timetable/time';
import { writePbf } from '../osm/write-pbf';
import { publish, type Outcome, type PublishOptions } from '../publish/publish';
import { withScratch } from '../publish/scratch';
import { SAMPLE_ZONE } from './calendar';
import { townElements } from './town/town';
import {
  SAMPLE_NAME,
  SAMPLE_WEBSITE,
  writeSampleFeed,
  type SampleOptions,
} from './write-sample-feed';

/** Midday or so in the sample's zone. */
const MIDDAY_UTC = 20 * HOUR;

/** Publishes the fictional metro as any other feed and extract are published. */
export function publishSample({
  today = sampleToday(),
  revised,
  ...options
}: Omit<PublishOptions, 'feeds' | 'streets' | 'now'> &
  Partial<SampleOptions>): Promise<Outcome> {
  return withScratch(options.out, async (scratch) => {
    const source = join(scratch, 'sample');
    await writeSampleFeed(source, { today, revised });
    const streets = join(scratch, 'sample.osm.pbf');
    await writeFile(streets, writePbf(townElements()));
    return publish({
      name: SAMPLE_NAME,
      website: SAMPLE_WEBSITE,
      ...options,
      feeds: [{ source }],
      streets,
      sample: true,
      now: dayOf(today) * DAY + MIDDAY_UTC,
    });
  });
}

function sampleToday(): IsoDate {
  // Swedish dates are ISO 8601.
  return new Date().toLocaleDateString('sv', { timeZone: SAMPLE_ZONE });
}
