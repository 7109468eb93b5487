import {
  rematchLeg,
  type Leg,
  type Timetable,
} from '@offline-transit/timetable/queries';
import { startOfMinute, type Instant } from '@offline-transit/timetable/time';
import { isShown, type Alarm, type AlarmLeg } from './alarm';

export type LegChange = { kind: 'moved'; leg: Leg } | { kind: 'gone' };

/** How the schedule differs from the one that an alarm was set by, if at all. */
export async function legChange(
  timetable: Timetable,
  saved: AlarmLeg,
): Promise<LegChange | undefined> {
  const leg = await rematchLeg(timetable, saved);
  if (!leg) return { kind: 'gone' };
  const same =
    startOfMinute(leg.departure) === startOfMinute(saved.departureAt) &&
    startOfMinute(leg.arrival) === startOfMinute(saved.arrivalAt);
  return same ? undefined : { kind: 'moved', leg };
}

/** The change to each alarm that shows, by its id. */
export async function legChanges(
  timetable: Timetable,
  alarms: readonly Alarm[],
  now: Instant,
): Promise<Map<string, LegChange | undefined>> {
  const changes = new Map<string, LegChange | undefined>();
  for (const alarm of alarms.filter((each) => isShown(each, now))) {
    changes.set(alarm.id, await legChange(timetable, alarm));
  }
  return changes;
}
