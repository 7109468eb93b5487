import type { Day } from '@offline-transit/timetable/time';
import { keepOnce } from './keep-once';
import { readTable, type Reading } from './table';

export interface GtfsAgency {
  id: string;
  name: string;
  url: string | null;
  timezone: string;
}

export interface FeedInfo {
  publisher: string;
  startDay: Day | undefined;
}

/** By id, of which there is at least one. */
export async function readAgencies(
  reading: Reading,
): Promise<Map<string, GtfsAgency>> {
  const agencies = new Map<string, GtfsAgency>();
  await readTable(
    reading,
    {
      file: 'agency.txt',
      essential: true,
      required: ['agency_name', 'agency_timezone'],
      optional: ['agency_id', 'agency_url'],
    },
    (row) => {
      const id = row.agency_id.text();
      keepOnce(agencies, row.agency_id, {
        id,
        name: row.agency_name.name() || id || reading.feed,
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
  let startDay: Day | undefined;
  await readTable(
    reading,
    {
      file: 'feed_info.txt',
      required: [],
      optional: ['feed_publisher_name', 'feed_start_date'],
    },
    (row) => {
      publishers.add(row.feed_publisher_name.name());
      const day = row.feed_start_date.optionalDay();
      if (day !== undefined) startDay = Math.max(day, startDay ?? day);
    },
  );
  publishers.delete('');
  return { publisher: [...publishers].sort().join(', '), startDay };
}
