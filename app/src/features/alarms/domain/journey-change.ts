import {
  rematchLegs,
  type JourneyLeg,
  type LegRef,
  type Timetable,
} from '@offline-transit/timetable/queries';
import type { Instant } from '@offline-transit/timetable/time';
import type { Alighting } from '@/core/domain';
import { isShown, type Alarm } from './alarm';
import { legsOf, sameMinute, type AlarmJourney } from './alarm-journey';

/** How the schedule differs from the one that an alarm was set by. */
export interface JourneyChange {
  /** The alarm's legs that still matter. */
  was: LegRef[];
  /** The position among them of one that can no longer be changed to. */
  missed?: number;
  /** The closest legs that connect. Absent where there are none. */
  now?: Alighting;
}

/**
 * Leaves out each leg that is over in both schedules. While the rider waits for
 * the next it stays, since that change has yet to be made.
 */
async function legsAhead(
  timetable: Timetable,
  journey: AlarmJourney,
  at: Instant,
): Promise<LegRef[]> {
  const refs = legsOf(journey);
  for (const ref of journey.before) {
    if (ref.arrivalAt > at) break;
    const leg = (await rematchLegs(timetable, [ref])).legs?.[0];
    if (leg && Math.max(leg.arrival, refs[1]!.departureAt) > at) break;
    refs.shift();
  }
  return refs;
}

/** A time that has passed in both schedules is of no use to the rider. */
function hasMoved(ref: LegRef, leg: JourneyLeg, at: Instant): boolean {
  const differ = (was: Instant, is: Instant): boolean =>
    !sameMinute(was, is) && Math.max(was, is) > at;
  return (
    differ(ref.departureAt, leg.departure) ||
    differ(ref.arrivalAt, leg.arrival) ||
    !!ref.stayAboard !== leg.stayAboard
  );
}

/** Undefined where all that is left of the journey at `at` still holds. */
export async function journeyChange(
  timetable: Timetable,
  journey: AlarmJourney,
  at: Instant,
): Promise<JourneyChange | undefined> {
  const was = await legsAhead(timetable, journey, at);
  const { legs, missed } = await rematchLegs(timetable, was);
  if (legs?.every((leg, i) => !hasMoved(was[i]!, leg, at))) return undefined;
  const now = legs && { legs, leg: was.indexOf(journey) };
  return { was, missed, now };
}

/**
 * The change to each alarm that shows, by its id. One with a warning is judged
 * as it was then: the hour of a cancelled leg going by mends nothing.
 */
export async function journeyChanges(
  timetable: Timetable,
  alarms: readonly Alarm[],
  now: Instant,
): Promise<Map<string, JourneyChange | undefined>> {
  const changes = new Map<string, JourneyChange | undefined>();
  for (const alarm of alarms.filter((each) => isShown(each, now))) {
    const at = alarm.warnedAt ?? now;
    changes.set(alarm.id, await journeyChange(timetable, alarm, at));
  }
  return changes;
}
