import type { Translations } from '@offline-transit/timetable/format';
import type { Day } from '@offline-transit/timetable/time';
import { compact, uniq } from 'es-toolkit';
import { keepOnce } from './keep-once';
import { readTable, type Reading } from './table';
import type { Translating } from './translator';
import { parseLanguage } from './values';

export interface GtfsAgency {
  id: string;
  name: string;
  url: string | null;
  timezone: string;
  language?: string;
  translations: Translations;
}

export interface FeedInfo {
  publisher: string;
  startDay: Day | undefined;
  language?: string;
}

/** By id, of which there is at least one. */
export async function readAgencies(
  reading: Translating,
): Promise<Map<string, GtfsAgency>> {
  const agencies = new Map<string, GtfsAgency>();
  await readTable(
    reading,
    {
      file: 'agency.txt',
      essential: true,
      required: ['agency_name', 'agency_timezone'],
      optional: ['agency_id', 'agency_url', 'agency_lang'],
    },
    (row) => {
      const id = row.agency_id.text();
      const name = row.agency_name.name() || id || reading.feed;
      keepOnce(agencies, row.agency_id, {
        id,
        name,
        translations: reading.translator.of('agency_name', name, id),
        language: parseLanguage(row.agency_lang.text()),
        url: row.agency_url.optionalUrl(),
        timezone: isZone(row.agency_timezone.text())
          ? row.agency_timezone.text()
          : row.agency_timezone.refuse('a time zone such as Europe/Paris'),
      });
    },
  );
  return agencies;
}

function isZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export async function readFeedInfo(reading: Reading): Promise<FeedInfo> {
  const publishers = new Set<string>();
  const languages = new Set<string | undefined>();
  let startDay: Day | undefined;
  await readTable(
    reading,
    {
      file: 'feed_info.txt',
      required: [],
      optional: ['feed_publisher_name', 'feed_start_date', 'feed_lang'],
    },
    (row) => {
      publishers.add(row.feed_publisher_name.name());
      languages.add(parseLanguage(row.feed_lang.text()));
      const day = row.feed_start_date.optionalDay();
      if (day !== undefined) startDay = Math.max(day, startDay ?? day);
    },
  );
  publishers.delete('');
  const publisher = [...publishers].sort().join(', ');
  return { publisher, startDay, language: onlyOne(languages) };
}

/** That of its names. No device has `mul`, which stands for several. */
export function languageOf(
  info: FeedInfo,
  agencies: Map<string, GtfsAgency>,
): string | undefined {
  return (
    info.language ??
    onlyOne([...agencies.values()].map(({ language }) => language))
  );
}

function onlyOne(tags: Iterable<string | undefined>): string | undefined {
  const [first, second] = uniq(compact([...tags]));
  return second ? undefined : first;
}
