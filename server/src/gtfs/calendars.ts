import { dayOf, type Day } from '@offline-transit/timetable/time';
import type { Cell } from './cell';
import { FeedError, type Place } from './feed-error';
import type { Notes } from './notes';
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

/** A service, and the first row that names it. */
export interface GtfsCalendar extends Calendar {
  place: Place;
}

/** By service id. */
export async function readCalendars(
  reading: Reading,
): Promise<Map<string, GtfsCalendar>> {
  const calendars = new Map<string, GtfsCalendar>();

  function calendarOf(service: Cell): Calendar {
    const id = service.id();
    if (!calendars.has(id)) {
      const [added, removed] = [new Set<Day>(), new Set<Day>()];
      calendars.set(id, { ranges: [], added, removed, place: service.place() });
    }
    return calendars.get(id)!;
  }

  await readTable(
    reading,
    {
      file: 'calendar.txt',
      required: ['service_id', ...WEEKDAYS, 'start_date', 'end_date'],
      optional: [],
    },
    (row) => {
      const { ranges } = calendarOf(row.service_id);
      const weekdays = WEEKDAYS.reduce(
        (bits, name, bit) => bits | (row[name].integer(1) << bit),
        0,
      );
      const [start, end] = [row.start_date.day(), row.end_date.day()];
      if (end < start) row.end_date.note('backwardCalendar');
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
      const { added, removed } = calendarOf(row.service_id);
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
      reading.notes.explain(
        'calendar.txt and calendar_dates.txt are both missing or empty',
      ),
    );
  }
  return calendars;
}

/** A mistyped id would otherwise lose a holiday, or its trips, in silence. */
export function noteUnusedCalendars(
  notes: Notes,
  calendars: Map<string, GtfsCalendar>,
  used: Set<Calendar | undefined>,
): void {
  for (const [id, calendar] of calendars) {
    const { ranges, added, removed, place } = calendar;
    const hasDates = added.size > 0 || ranges.some(({ weekdays }) => weekdays);
    if (ranges.length + added.size === 0 && removed.size > 0) {
      notes.at('strayRemoval', place, `service ${id}`, removed.size);
    } else if (hasDates && !used.has(calendar)) {
      notes.at('unusedService', place, `service ${id}`);
    }
  }
}
