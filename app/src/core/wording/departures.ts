import type {
  Departure,
  HeadsignGroup,
  Line,
  ListedDeparture,
} from '@offline-transit/timetable/queries';
import { MINUTE } from '@offline-transit/timetable/time';
import { accessText, destinationText, lineName } from './places';
import { t } from '@/core/strings';

/** A word or two that marks a row, such as "Last". */
export interface Remark {
  text: string;
  /** The same, where there is room for a word. */
  brief?: string;
  kind?: 'plain' | 'good' | 'warning' | 'danger';
}

/** "Line 1 to Mosson". */
export function spokenGroup(group: HeadsignGroup): string {
  const to = t('common.to', { headsign: destinationText(group) });
  return `${lineName(group.line)} ${to}`;
}

export function about(approximate: boolean, time: string): string {
  return approximate ? t('time.about', { time }) : time;
}

/** "about every 10 min", where the feed gives only a frequency. */
export function headwayText(seconds: number): string | false {
  const count = Math.max(1, Math.round(seconds / MINUTE));
  return seconds > 0 && t('time.every', { count });
}

/** "Phone ahead", where a vehicle stops only on request. */
export function requestText(pickDrop: Departure['pickup']): string | false {
  return (
    (pickDrop === 'phone' || pickDrop === 'driver') &&
    t(`common.pickup.${pickDrop}`)
  );
}

export function requestRemark({ pickup }: Departure): Remark | false {
  const text = requestText(pickup);
  return !!text && { kind: 'warning', text };
}

/** A train's number, and whether the vehicle takes a wheelchair, where known. */
export function vehicleRemarks(
  { tripName, wheelchair }: Pick<Departure, 'tripName' | 'wheelchair'>,
  { mode }: Line,
): Remark[] {
  const remarks: Remark[] = [];
  if (tripName) {
    const text = t(`schedule.tripName.${mode}`, { name: tripName });
    remarks.push({ text });
  }
  const access = accessText(wheelchair);
  if (access) {
    remarks.push({
      text: access,
      brief: t(wheelchair ? 'schedule.accessible' : 'schedule.notAccessible'),
    });
  }
  return remarks;
}

/**
 * A short working is only the first or last to its own destination. A line
 * that runs on until morning has no last to warn of.
 */
export function endRemark(
  end: 'first' | 'last',
  departure: ListedDeparture,
): Remark | false {
  return (
    departure[end] &&
    !(end === 'last' && departure.runsOn) && {
      kind: end === 'first' ? 'good' : 'danger',
      brief: t(`schedule.${end}`),
      text: departure[`${end}OfLine`]
        ? t(`schedule.${end}OfDay`)
        : t(`schedule.${end}To`, { headsign: departure.group.place }),
    }
  );
}
