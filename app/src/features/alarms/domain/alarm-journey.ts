import { metresBetween } from '@offline-transit/timetable/geo';
import {
  SAME_PLACE_M,
  legRef,
  type LegRef,
} from '@offline-transit/timetable/queries';
import {
  startOfMinute,
  type Instant,
  type IsoDate,
} from '@offline-transit/timetable/time';
import type { Alighting } from '@/core/domain';

/**
 * The leg that an alarm is for, with the rest of its journey, in terms that
 * outlive a sync. A walk between two legs follows from their stops.
 */
export interface AlarmJourney extends LegRef {
  serviceDate: IsoDate;
  before: LegRef[];
  after: LegRef[];
}

export function alarmJourney({ legs, leg }: Alighting): AlarmJourney {
  const refs = legs.map(legRef);
  return {
    ...refs[leg]!,
    serviceDate: legs[leg]!.trip.serviceDate,
    before: refs.slice(0, leg),
    after: refs.slice(leg + 1),
  };
}

export function legsOf(journey: AlarmJourney): LegRef[] {
  return [...journey.before, journey, ...journey.after];
}

export function isForChange({ after: [next] }: AlarmJourney): boolean {
  return !!next && !next.stayAboard;
}

/** The leg on which the rider boards the vehicle that they get off. */
export function boardingLeg({ legs, leg }: Alighting): Alighting['legs'][0] {
  return legs[leg]!.stayAboard && leg > 0
    ? boardingLeg({ legs, leg: leg - 1 })
    : legs[leg]!;
}

/** As riders read them. */
export const sameMinute = (a: Instant, b: Instant): boolean =>
  startOfMinute(a) === startOfMinute(b);

/**
 * One line at one station in one minute, wherever the rider boarded. A sync may
 * have changed an id or a name, so either will do.
 */
export function sameArrival(a: LegRef, b: LegRef): boolean {
  return (
    sameMinute(a.arrivalAt, b.arrivalAt) &&
    a.line.mode === b.line.mode &&
    (a.line.id === b.line.id || a.line.label === b.line.label) &&
    (a.to.id === b.to.id || a.to.name === b.to.name) &&
    metresBetween(a.to, b.to) <= SAME_PLACE_M
  );
}

/** True where `held` is for the same arrival, and has every leg of `journey`. */
export function covers(held: AlarmJourney, journey: AlarmJourney): boolean {
  const isHeld = (leg: LegRef): boolean =>
    legsOf(held).some(
      (own) =>
        sameArrival(own, leg) && sameMinute(own.departureAt, leg.departureAt),
    );
  return sameArrival(held, journey) && legsOf(journey).every(isHeld);
}
