import type { Stop, Trip } from '@offline-transit/timetable/queries';
import { t } from '@/core/strings';
import { accessText, requestText } from '@/core/wording';

/** What limits getting on or off at a stop, beyond being an end of the trip. */
export function restrictionText(
  { stopTimes }: Trip,
  index: number,
): string | false {
  const { pickup, dropOff } = stopTimes[index]!;
  const request = requestText(pickup) || requestText(dropOff);
  if (request) return request;
  if (index === 0 || index === stopTimes.length - 1) return false;
  if (pickup !== 'none') return dropOff === 'none' && t('trip.pickupOnly');
  return t(dropOff === 'none' ? 'trip.noStop' : 'trip.dropOffOnly');
}

interface StopAccess {
  /** False where the feed does not say. */
  text: string | false;
  /** How many of the trip's stops have the same. */
  count: number;
  /** Most have, so it is said once for the trip and not on each row. */
  usual: boolean;
}

export function stopAccess(
  { stopTimes }: Trip,
  { wheelchair }: Stop,
): StopAccess {
  const alike = stopTimes.filter(({ stop }) => stop.wheelchair === wheelchair);
  return {
    text: accessText(wheelchair),
    count: alike.length,
    usual: alike.length > stopTimes.length / 2,
  };
}

/** "Wheelchair access at 28 of 30 stops", where most of them are alike. */
export function usualAccessText(trip: Trip): string | undefined {
  const all = trip.stopTimes.length;
  for (const { stop } of trip.stopTimes) {
    const { text: access, count, usual } = stopAccess(trip, stop);
    if (!access || !usual) continue;
    const key = count === all ? 'trip.atEveryStop' : 'trip.atStops';
    return t(key, { access, count, all });
  }
  return undefined;
}
