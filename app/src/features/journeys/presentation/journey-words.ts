import type { Journey } from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import { lineName, requestText, type Remark } from '@/core/wording';
import { spoken, t } from '@/core/strings';
import { durationText, minutesBetween, type TimeFormatter } from '@/core/time';

/** The last vehicle of the night can connect with the first of the morning. */
const LONG_WAIT_MINUTES = 45;

/** "Direct", or where to change. */
export function changeText({ legs: [, second] }: Journey): string {
  return second
    ? t('journeys.change', { station: second.from.stop.station.name })
    : t('journeys.direct');
}

/** The minutes between the two vehicles; 0 on a direct journey. */
export function changeMinutes({ legs: [first, second] }: Journey): number {
  return first && second ? minutesBetween(first.arrival, second.departure) : 0;
}

/** What the rider should know before relying on the journey. */
export function cautions(journey: Journey): Remark[] {
  const { legs } = journey;
  const wait = changeMinutes(journey);
  const warnings = new Set([
    wait >= LONG_WAIT_MINUTES &&
      t('journeys.longWait', { duration: durationText(wait) }),
    ...legs
      .flatMap(({ from, to }) => [from.pickup, to.dropOff])
      .map(requestText),
  ]);
  const remarks = [...warnings]
    .filter((text) => text !== false)
    .map((text): Remark => ({ text, kind: 'warning' }));
  // Most bus times are estimates, so that is no warning.
  return legs.some(({ from, to }) => from.approximate || to.approximate)
    ? [...remarks, { text: t('schedule.approximate') }]
    : remarks;
}

/** @param length How long it takes, or how long until it leaves. */
export function spokenJourney(
  format: TimeFormatter,
  journey: Journey,
  date: IsoDate,
  length: string,
): string {
  return spoken(
    t('journeys.spokenSpan', {
      departure: format.spokenFrom(date, journey.departure),
      arrival: format.spokenFrom(date, journey.arrival),
    }),
    length,
    ...journey.legs.map(({ trip }) => lineName(trip.line)),
    changeText(journey),
    ...cautions(journey).map(({ text }) => text),
  );
}
