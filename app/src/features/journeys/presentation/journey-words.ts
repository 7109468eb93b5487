import type { IsoDate, Journey } from '@offline-transit/timetable';
import { t } from '@/core/strings';
import type { ClockFace } from '@/core/time';

/** "23:50 – 00:20 (Sun)". */
export function spanText(
  face: ClockFace,
  date: IsoDate,
  { departure, arrival }: Journey,
): string {
  return t('journeys.span', {
    departure: face.timeFrom(date, departure),
    arrival: face.timeFrom(date, arrival),
  });
}

/** "Direct", or where to change. */
export function changeText({ legs: [first, second] }: Journey): string {
  if (!first || !second) return t('journeys.direct');
  const [off, on] = [first.to.point.station, second.from.point.station];
  return off.id === on.id
    ? t('journeys.change', { station: off.name })
    : t('journeys.changeWalking', { station: off.name, next: on.name });
}

/** What the rider should know before relying on the journey. */
export function cautions({ legs }: Journey): string[] {
  const approximate = legs.some(
    ({ from, to }) => from.approximate || to.approximate,
  );
  const requests = legs
    .flatMap(({ from, to }) => [from.pickup, to.dropOff])
    .filter((boarding) => boarding === 'phone' || boarding === 'driver');
  return [
    ...(approximate ? [t('journeys.approximate')] : []),
    ...[...new Set(requests)].map((request) => t(`common.pickup.${request}`)),
  ];
}
