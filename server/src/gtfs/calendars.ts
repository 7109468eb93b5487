import { dayOf, type Day } from '@offline-transit/timetable/time';
import { memoize } from 'es-toolkit';
import { FeedError } from './feed-error';
import { readTable, type Reading } from './table';

/** Publishers write years such as 0001 and 9999 for "always". */
const EARLIEST_DAY = dayOf('1970-01-01');
const LATEST_DAY = dayOf('2099-12-31');

const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

export interface DateRange {
  /** Bit 0 is Monday. */
  weekdays: number;
  firstDay: Day;
  lastDay: Day;
}

/** A service as its feed declares it. */
export interface Calendar {
  /** Several where calendar.txt repeats the id. */
  ranges: DateRange[];
  added: Set<Day>;
  removed: Set<Day>;
}

/** By service id. */
export async function readCalendars(
  reading: Reading,
): Promise<Map<string, Calendar>> {
  const calendars = new Map<string, Calendar>();

  const calendarOf = memoize<(id: string) => Calendar>(
    () => ({ ranges: [], added: new Set(), removed: new Set() }),
    { cache: calendars },
  );

  await readTable(
    reading,
    {
      file: 'calendar.txt',
      required: ['service_id', ...WEEKDAYS, 'start_date', 'end_date'],
      optional: [],
    },
    (row) => {
      const id = row.service_id.id();
      const { ranges } = calendarOf(id);
      const weekdays = WEEKDAYS.reduce(
        (bits, name, bit) => bits | (row[name].integer(1) << bit),
        0,
      );
      const [start, end] = [row.start_date.day(), row.end_date.day()];
      if (end < start) reading.notes.add('backwardCalendar', `service ${id}`);
      const firstDay = Math.max(start, EARLIEST_DAY);
      const lastDay = Math.min(end, LATEST_DAY);
      if (firstDay <= lastDay) ranges.push({ weekdays, firstDay, lastDay });
    },
  );
  await readTable(
    reading,
    {
      file: 'calendar_dates.txt',
      required: ['service_id', 'date', 'exception_type'],
      optional: [],
    },
    (row) => {
      const { added, removed } = calendarOf(row.service_id.id());
      const day = row.date.day();
      const type = row.exception_type.optionalNumber();
      if (type !== 1 && type !== 2) {
        row.exception_type.refuse('1 (added) or 2 (removed)');
      }
      if (day < EARLIEST_DAY || day > LATEST_DAY) return;
      (type === 1 ? added : removed).add(day);
    },
  );
  if (calendars.size === 0) {
    throw new FeedError(
      { feed: reading.feed },
      'calendar.txt and calendar_dates.txt are both missing or empty',
    );
  }
  // A mistyped id would otherwise leave a holiday's trips running in silence.
  for (const [id, { ranges, added, removed }] of calendars) {
    if (ranges.length + added.size === 0 && removed.size > 0) {
      reading.notes.add('strayRemoval', `service ${id}`, removed.size);
    }
  }
  return calendars;
}
