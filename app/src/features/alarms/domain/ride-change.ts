import {
  MINUTE,
  findLeg,
  rematchLine,
  rematchStation,
  startOfMinute,
  type Leg,
  type Timetable,
} from '@offline-transit/timetable';
import type { AlarmRide } from './alarm';

/** Trip ids do not outlive a change of times, so the closest trip stands in. */
const FURTHEST_MOVE = 30 * MINUTE;

export type RideChange = { kind: 'moved'; leg: Leg } | { kind: 'gone' };

/** How the schedule differs from the one that an alarm was set by, if at all. */
export async function rideChange(
  timetable: Timetable,
  ride: AlarmRide,
): Promise<RideChange | undefined> {
  const line = rematchLine(timetable, ride.line);
  const from = await rematchStation(timetable, ride.from, ride.line.mode);
  const to = await rematchStation(timetable, ride.to, ride.line.mode);
  if (!line || !from || !to) return { kind: 'gone' };
  const leg = await findLeg(timetable, {
    line,
    from,
    to,
    leavingAt: ride.departureAt,
    arrival: ride.arrivalAt,
    within: FURTHEST_MOVE,
  });
  if (!leg) return { kind: 'gone' };
  const same =
    startOfMinute(leg.departure) === startOfMinute(ride.departureAt) &&
    startOfMinute(leg.arrival) === startOfMinute(ride.arrivalAt);
  return same ? undefined : { kind: 'moved', leg };
}
