import type {
  HeadsignGroup,
  ListedDeparture,
} from '@offline-transit/timetable/queries';
import type { Instant, IsoDate } from '@offline-transit/timetable/time';
import {
  endRemark,
  headwayText,
  platformText,
  requestRemark,
  sideText,
  spokenGroup,
  vehicleRemarks,
  type Remark,
} from '@/core/wording';
import { spoken, t } from '@/core/strings';
import {
  hasLeft,
  spokenDuration,
  waitText,
  weekdayText,
  type TimeFormatter,
} from '@/core/time';
import { waitFor } from './wait';

type Maybe = Remark | string | false | null | undefined;

const present = (...all: Maybe[]): Remark[] =>
  all.flatMap((each) =>
    typeof each === 'string' ? { text: each } : each || [],
  );

export function endRemarks(departure: ListedDeparture): Remark[] {
  return present(endRemark('first', departure), endRemark('last', departure));
}

/** "Friday’s service". */
export function serviceText({ serviceDate }: ListedDeparture): string {
  return t('schedule.serviceOf', { weekday: weekdayText(serviceDate) });
}

/**
 * What a rider should know of a departure, beyond its time and the day's ends.
 *
 * @param inFull With the side of the street, where there is no platform.
 */
export function remarksOf(
  format: TimeFormatter,
  departure: ListedDeparture,
  date: IsoDate,
  inFull: boolean,
): Remark[] {
  const { at, approximate, headway, serviceDate, stop } = departure;
  const repetition = format.repetition(at);
  return present(
    !!repetition && { kind: 'warning', text: repetition },
    serviceDate !== date && {
      text: serviceText(departure),
      brief: t('schedule.briefServiceOf', {
        weekday: weekdayText(serviceDate, 'short'),
      }),
    },
    headwayText(headway) ||
      (approximate && {
        text: t('schedule.approximate'),
        brief: t('schedule.briefApproximate'),
      }),
    requestRemark(departure),
    ...vehicleRemarks(departure, departure.group.line),
    inFull ? sideText(stop) : platformText(stop),
  );
}

/** What holds for all of a group's times is said once, and the rest by each. */
export function groupRemarks(
  format: TimeFormatter,
  group: HeadsignGroup,
  departures: readonly ListedDeparture[],
  date: IsoDate,
  inFull: boolean,
): { shared: Remark[]; own: Remark[][] } {
  const all = departures.map((each) => remarksOf(format, each, date, inFull));
  const isShared = ({ text }: Remark): boolean =>
    all.every((others) => others.some((other) => other.text === text));
  return {
    shared: present(
      group.town,
      group.aside,
      ...(all[0] ?? []).filter(isShared),
    ),
    own: all.map((remarks) => remarks.filter((each) => !isShared(each))),
  };
}

/** "Line 1 to Mosson, 14:32, in 4 minutes, Last of the day". */
export function spokenDeparture(
  format: TimeFormatter,
  departure: ListedDeparture,
  date: IsoDate,
  now: Instant,
): string {
  const { group, at } = departure;
  const wait = waitFor(at, now);
  const remarks = remarksOf(format, departure, date, false);
  return spoken(
    spokenGroup(group),
    format.dayTime(date, at),
    hasLeft(at, now) && t('time.left'),
    wait !== undefined && waitText(wait, spokenDuration),
    ...[...endRemarks(departure), ...remarks].map(({ text }) => text),
  );
}
