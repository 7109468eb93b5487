import {
  MINUTE,
  dayOf,
  isIsoDate,
  parseClock,
  type Instant,
  type Zone,
} from '@offline-transit/timetable/time';

const MOMENT =
  /^(2[\d-]+)(?:[T ] *(\d+:\d+)(?::([0-5]\d)(?:\.\d+)?)? *(Z|[+-]\d\d:?\d\d)?)?$/;

/**
 * A date and a time, on the zone's clocks unless it has an offset. A date alone
 * is that whole day, so `edge` chooses between its midnights. Undefined for any
 * other text.
 */
export function typedInstant(
  text: string,
  zone: Zone,
  edge: 'start' | 'end',
): Instant | undefined {
  const [, date = '', clock, seconds = 0, offset] = MOMENT.exec(text) ?? [];
  if (!isIsoDate(date)) return undefined;
  if (!clock) return zone.midnight(dayOf(date) + Number(edge === 'end'));
  const minutes = parseClock(clock);
  if (minutes === undefined) return undefined;
  const minute = offset
    ? Date.parse(`${date}T00:00${offset}`) / 1000 + minutes * MINUTE
    : zone.instantOf({ date, minutes });
  return Number.isNaN(minute) ? undefined : minute + Number(seconds);
}
