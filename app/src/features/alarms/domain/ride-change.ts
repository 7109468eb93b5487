import {
  findLeg,
  rematchLine,
  rematchStation,
  startOfMinute,
  type Instant,
  type Timetable,
} from '@offline-transit/timetable';
import type { AlarmRide } from './alarm';

export type RideChange =
  { kind: 'moved'; arrivalAt: Instant } | { kind: 'gone' };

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
  });
  if (!leg) return { kind: 'gone' };
  return startOfMinute(leg.arrival) === startOfMinute(ride.arrivalAt)
    ? undefined
    : { kind: 'moved', arrivalAt: leg.arrival };
}
