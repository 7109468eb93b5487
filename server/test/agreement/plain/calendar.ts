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
  const byDate = new Map<string, Set<string>>();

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

  return {
    serviceIds: new Set(
      [...weekly, ...exceptions].map((row) => row.service_id),
    ),
    /** Every date that the two files name, ascending. */
    namedDates: [
      ...weekly.flatMap((row) => [row.start_date, row.end_date]),
      ...exceptions.map((row) => row.date),
    ]
      .map((date) => date.replace(/(....)(..)(..)/, '$1-$2-$3'))
      .sort(),
    activeOn(date: string) {
      if (!byDate.has(date)) byDate.set(date, findActive(date));
      return byDate.get(date)!;
    },
  };
}

export type Calendar = ReturnType<typeof readCalendar>;
