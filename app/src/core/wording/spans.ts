import type { Leg } from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import { spoken, t } from '@/core/strings';
import { dayText, type TimeFormatter } from '@/core/time';

/**
 * "23:50 – 00:20 (Sun)". One that does not leave on `date` starts with its own:
 * "Sun 25 Jan, 05:03 – 05:48".
 */
export function spanText(
  format: TimeFormatter,
  { departure, arrival }: Pick<Leg, 'departure' | 'arrival'>,
  date?: IsoDate,
): string {
  const own = format.zone.wallTime(departure).date;
  return spoken(
    date && date !== own && dayText(own),
    t('journeys.span', {
      departure: format.time(departure),
      arrival: format.timeFrom(own, arrival),
    }),
  );
}
