import type { Journey } from '@offline-transit/timetable/queries';
import { requestText } from '@/core/wording';
import { t } from '@/core/strings';
import { durationText, minutesBetween } from '@/core/time';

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
export function cautions(journey: Journey): string[] {
  const { legs } = journey;
  const wait = changeMinutes(journey);
  const notes = [
    wait >= LONG_WAIT_MINUTES &&
      t('journeys.longWait', { duration: durationText(wait) }),
    legs.some(({ from, to }) => from.approximate || to.approximate) &&
      t('journeys.approximate'),
    ...legs
      .flatMap(({ from, to }) => [from.pickup, to.dropOff])
      .map(requestText),
  ];
  return [...new Set(notes)].filter((note) => note !== false);
}
