import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { IsoDate } from '@offline-transit/timetable/time';
import { SAMPLE_ZONE, sampleCalendar } from './calendar';
import { LINES, TRAM, type SampleLine } from './lines';
import { toCsv, type Row } from './tables';
import { TRANSFERS } from './transfers';
import { TripTables } from './trips';

export const SAMPLE_NAME = 'Alder Bay Transit';
export const SAMPLE_WEBSITE = 'https://example.org/';

export interface SampleOptions {
  today: IsoDate;
  /**
   * A later edition: the Blue Line runs three minutes later, and Quarry Gate
   * is no longer served.
   */
  revised?: boolean;
}

const WEEK = 'monday tuesday wednesday thursday friday saturday sunday';
const SERVICE_DAYS = {
  weekday: '1111100',
  saturday: '0000010',
  sunday: '0000001',
};
const AGENCIES = { rail: 'Alder Bay Rail', bus: 'Tidewater Bus & Ferry' };

/** Writes the fictional metro into a folder as GTFS text files. */
export async function writeSampleFeed(
  dir: string,
  { today, revised = false }: SampleOptions,
): Promise<void> {
  const lines = revised ? LINES.map(revise) : LINES;
  const running = new TripTables(lines);
  const tables: Record<string, Row[]> = {
    ...calendarTables(today),
    agency: Object.entries(AGENCIES).map(([id, name]) => ({
      agency_id: id,
      agency_name: name,
      agency_url: SAMPLE_WEBSITE,
      agency_timezone: SAMPLE_ZONE,
    })),
    routes: lines.map((line, order) => ({
      route_id: line.id,
      agency_id: line.type === TRAM ? 'rail' : 'bus',
      route_short_name: line.shortName,
      route_long_name: line.longName,
      route_type: line.type,
      route_color: line.color,
      route_sort_order: order,
    })),
    stops: running.stops.rows,
    trips: running.trips,
    stop_times: running.stopTimes,
    frequencies: running.frequencies,
    transfers: TRANSFERS,
    shapes: [...running.shapes.values()].flat(),
  };
  await mkdir(dir, { recursive: true });
  for (const [name, rows] of Object.entries(tables)) {
    await writeFile(join(dir, `${name}.txt`), toCsv(rows));
  }
}

function revise(line: SampleLine): SampleLine {
  const delay = line.id === 'blue' ? 3 / 60 : 0;
  return {
    ...line,
    hours: [line.hours[0] + delay, line.hours[1] + delay],
    paths: line.paths.map((path) => path.filter((id) => id !== 'quarry')),
  };
}

function calendarTables(today: IsoDate): Record<string, Row[]> {
  const { firstDate, lastDate, holiday } = sampleCalendar(today);
  const compact = (date: IsoDate): string => date.replaceAll('-', '');
  return {
    feed_info: [
      {
        feed_publisher_name: `${SAMPLE_NAME} (fictional)`,
        feed_publisher_url: SAMPLE_WEBSITE,
        feed_lang: 'en',
        feed_start_date: compact(firstDate),
        feed_end_date: compact(lastDate),
      },
    ],
    calendar: Object.entries(SERVICE_DAYS).map(([id, days]) => ({
      service_id: id,
      ...Object.fromEntries(WEEK.split(' ').map((day, i) => [day, days[i]!])),
      start_date: compact(firstDate),
      end_date: compact(lastDate),
    })),
    calendar_dates: [
      { service_id: 'weekday', date: compact(holiday), exception_type: 2 },
      { service_id: 'sunday', date: compact(holiday), exception_type: 1 },
    ],
  };
}
