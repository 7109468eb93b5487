import {
  gapAround,
  type ListedCoverage,
  type Timetable,
} from '@offline-transit/timetable/queries';
import type { Streets } from '@offline-transit/timetable/streets';
import { clockText, type Instant } from '@offline-transit/timetable/time';
import { openScheduleFile, openStreetsFile } from '../release/open-schedule';
import { readSchedule, readStreetFile } from '../release/release';
import { log, type OutputOptions } from './output';

export interface QueryOptions extends OutputOptions {
  data: string;
}

/** The timetable in a folder made by `build`, open until the process ends. */
export async function openData(dir: string): Promise<Timetable> {
  return (await openScheduleFile(readSchedule(dir).bytes)).timetable;
}

/** The same folder's street map, or null where it has none. */
export async function openStreetsData(dir: string): Promise<Streets | null> {
  const file = readStreetFile(dir);
  return file && (await openStreetsFile(file.bytes)).streets;
}

export function noSuchStop(
  { header: { feeds } }: Timetable,
  id: string,
): never {
  const prefixes = feeds.map((feed) => `"${feed.id}:"`).join(', ');
  const hint = feeds.length > 1 ? ` Ids start with one of ${prefixes}.` : '';
  throw new Error(`No served stop or station has the id "${id}".${hint}`);
}

/** An instant on the agency's clocks, as `2026-01-24 05:03`. */
export function wallText({ zone }: Timetable, at: Instant): string {
  const { date, minutes } = zone.wallTime(at);
  return `${date} ${clockText(minutes)}`;
}

/** Says which timetable a date has, and what the feeds have not published. */
export function logCoverage(coverage: ListedCoverage): void {
  const { date, from, until, lastNight, editionStart } = coverage;
  if (!coverage.covered && !lastNight) {
    const gap = gapAround(coverage, date);
    const runs = gap
      ? `stops after ${gap.last} and resumes on ${gap.next}`
      : `runs ${from} to ${until}`;
    return log(`${date} is not covered: the schedule ${runs}.`);
  }
  if (editionStart) log(`New timetable from ${editionStart}.`);
  for (const feed of coverage.missing) {
    log(
      lastNight?.feeds.includes(feed)
        ? `No times for ${feed.name} are known after the service of ${lastNight.serviceDate}.`
        : `The schedule of ${feed.name} does not cover ${date}.`,
    );
  }
  for (const { name } of coverage.thin) {
    log(`${name} publishes little or no service for ${date}.`);
  }
}
