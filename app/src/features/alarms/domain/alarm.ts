import {
  legRef,
  type Leg,
  type LegRef,
} from '@offline-transit/timetable/queries';
import {
  MINUTE,
  type Instant,
  type IsoDate,
} from '@offline-transit/timetable/time';

export const LEAD_MINUTES = { least: 1, most: 30, usual: 5 } as const;
export const MAX_ACTIVE_ALARMS = 10;

/** The leg that an alarm is for, in terms that outlive a sync. */
export interface AlarmLeg extends LegRef {
  tripId: string;
  serviceDate: IsoDate;
}

export interface Alarm extends AlarmLeg {
  /** Its notification's id too. */
  id: string;
  leadMin: number;
  state: 'scheduled' | 'fired' | 'cancelled';
  /** Its time came while the device could not ring. */
  missed?: boolean;
  message: { title: string; body: string };
}

/** An alarm as the rider asks for it. */
export type WantedAlarm = Omit<Alarm, 'id' | 'state' | 'missed'>;

/** What keeps the device from ringing. */
export type Obstacle =
  'notificationsOff' | 'exactAlarmsOff' | 'siteBlocked' | 'unsupported';

/** Why an alarm was not set. */
export type Refusal = Obstacle | 'lead' | 'past' | 'tooMany' | 'failed';

type Timing = Pick<Alarm, 'arrivalAt' | 'leadMin'>;

export function alarmLegOf(leg: Leg): AlarmLeg {
  return {
    tripId: leg.trip.id,
    serviceDate: leg.trip.serviceDate,
    ...legRef(leg),
  };
}

export function ringsAt({ arrivalAt, leadMin }: Timing): Instant {
  return arrivalAt - leadMin * MINUTE;
}

/** True while even the shortest lead is still to come. */
export function canRingFor(arrivalAt: Instant, now: Instant): boolean {
  return ringsAt({ arrivalAt, leadMin: LEAD_MINUTES.least }) > now;
}

export function isActive(alarm: Alarm, now: Instant): boolean {
  return alarm.state === 'scheduled' && ringsAt(alarm) > now;
}

/** A fired alarm still shows until its arrival. */
export function isShown({ state, arrivalAt }: Alarm, now: Instant): boolean {
  return state === 'scheduled' || (state === 'fired' && arrivalAt > now);
}

/** The rule that a new alarm would break, if any. */
export function brokenRule(
  wanted: Timing,
  others: readonly Alarm[],
  now: Instant,
): Refusal | undefined {
  const { leadMin } = wanted;
  if (!(leadMin >= LEAD_MINUTES.least && leadMin <= LEAD_MINUTES.most))
    return 'lead';
  if (ringsAt(wanted) <= now) return 'past';
  const active = others.filter((alarm) => isActive(alarm, now));
  return active.length >= MAX_ACTIVE_ALARMS ? 'tooMany' : undefined;
}
