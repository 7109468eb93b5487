import * as fc from 'fast-check';
import { runsOn } from '../src/format/service';
import {
  addDays,
  clockText,
  dateOf,
  dayOf,
  isIsoDate,
  parseClock,
  weekdayOf,
} from '../src/time/dates';

test('days, dates and weekdays agree with the built-in calendar', () => {
  fc.assert(
    fc.property(fc.integer({ min: -30_000, max: 2_900_000 }), (day) => {
      const date = new Date(day * 86_400_000);
      expect(dateOf(day)).toBe(date.toISOString().slice(0, 10));
      expect(dayOf(dateOf(day))).toBe(day);
      expect(weekdayOf(day)).toBe((date.getUTCDay() + 6) % 7);
    }),
    { seed: 3, numRuns: 2000 },
  );
});

test('stepping a day crosses leap days and years', () => {
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
});

test.each(['2027-02-29', '2026-13-01', '2026-1-5', '20260105', ''])(
  '"%s" is no date',
  (text) => expect(isIsoDate(text)).toBe(false),
);

test('every minute of the day reads back from its text', () => {
  for (let minutes = 0; minutes < 1440; minutes++) {
    expect(parseClock(clockText(minutes))).toBe(minutes);
  }
});

test.each(['24:00', '12:60', '12', '12:5', 'noon'])(
  '"%s" is no time of day',
  (text) => expect(parseClock(text)).toBeUndefined(),
);

describe('a service on Mondays', () => {
  const service = {
    weekdays: 0b1,
    firstDay: dayOf('2026-01-05'),
    lastDay: dayOf('2026-01-26'),
    added: ['2026-01-10', '2026-01-17', '2026-03-01'].map(dayOf),
    removed: ['2026-01-12', '2026-01-17'].map(dayOf),
  };

  test.each([
    ['runs on its first date', '2026-01-05', true],
    ['runs on its last date', '2026-01-26', true],
    ['does not run after it', '2026-02-02', false],
    ['does not run on a Tuesday', '2026-01-06', false],
    ['runs on an added date', '2026-01-10', true],
    ['runs on a date added beyond its end', '2026-03-01', true],
    ['does not run on a removed date', '2026-01-12', false],
    ['does not run on a date both added and removed', '2026-01-17', false],
  ])('%s', (_, date, runs) => expect(runsOn(service, dayOf(date))).toBe(runs));
});
