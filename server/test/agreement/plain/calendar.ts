import { shiftDate } from './clock';
import { remembered } from './lists';
import { readRows } from './tables';

const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
];

export function readCalendar(feed: string) {
  const weekly = readRows(feed, 'calendar.txt');
  const exceptions = readRows(feed, 'calendar_dates.txt');

  function findActive(isoDate: string) {
    const date = isoDate.replaceAll('-', '');
    const weekday = WEEKDAYS[new Date(isoDate).getUTCDay()];
    const today = exceptions.filter((row) => row.date === date);
    const active = new Set(
      [
        ...weekly.filter(
          (row) =>
            row.start_date <= date &&
            date <= row.end_date &&
            row[weekday] === '1',
        ),
        ...today.filter((row) => row.exception_type === '1'),
      ].map((row) => row.service_id),
    );
    for (const row of today) {
      if (row.exception_type === '2') active.delete(row.service_id);
    }
    return active;
  }

  const activeOn = remembered(findActive);
  const namedDates = [
    ...weekly.flatMap((row) => [row.start_date, row.end_date]),
    ...exceptions.map((row) => row.date),
  ]
    .map((date) => date.replace(/(....)(..)(..)/, '$1-$2-$3'))
    .sort();

  function findDates(ids: string) {
    const dates = new Set<string>();
    const last = namedDates.at(-1)!;
    for (let date = namedDates[0]; date <= last; date = shiftDate(date, 1)) {
      if (ids.split('\n').some((id) => activeOn(date).has(id))) dates.add(date);
    }
    return dates;
  }

  return {
    serviceIds: new Set(
      [...weekly, ...exceptions].map((row) => row.service_id),
    ),
    /** Every date that the two files name, ascending. */
    namedDates,
    activeOn,
    /** The dates of any of some services, whose ids are given one to a line. */
    datesOf: remembered(findDates),
  };
}

export type Calendar = ReturnType<typeof readCalendar>;
