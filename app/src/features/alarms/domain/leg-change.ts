import {
  findLeg,
  rematchLine,
  rematchStation,
  type Leg,
  type Timetable,
} from '@offline-transit/timetable/queries';
import {
  MINUTE,
  startOfMinute,
  type Instant,
} from '@offline-transit/timetable/time';
import { isShown, type Alarm, type AlarmLeg } from './alarm';

/** Trip ids do not outlive a change of times, so the closest trip stands in. */
const FURTHEST_MOVE = 30 * MINUTE;

export type LegChange = { kind: 'moved'; leg: Leg } | { kind: 'gone' };

/** How the schedule differs from the one that an alarm was set by, if at all. */
export async function legChange(
  timetable: Timetable,
  saved: AlarmLeg,
): Promise<LegChange | undefined> {
  const line = rematchLine(timetable, saved.line);
  const from = await rematchStation(timetable, saved.from, saved.line.mode);
  const to = await rematchStation(timetable, saved.to, saved.line.mode);
  if (!line || !from || !to) return { kind: 'gone' };
  const leg = await findLeg(timetable, {
    line,
    from,
    to,
    leavingAt: saved.departureAt,
    arrival: saved.arrivalAt,
    within: FURTHEST_MOVE,
  });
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
