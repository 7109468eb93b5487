import { MINUTE, type Instant } from '@offline-transit/timetable/time';
import { clamp } from 'es-toolkit/math/clamp';
import type { AlarmJourney } from './alarm-journey';

export const LEAD_MINUTES = { least: 1, most: 30, usual: 5 } as const;
export const MAX_ACTIVE_ALARMS = 10;

export interface Message {
  title: string;
  body: string;
}

export interface Alarm extends AlarmJourney {
  /** Its notification's id too. */
  id: string;
  leadMin: number;
  state: 'scheduled' | 'fired' | 'cancelled';
  /** Its time came while the device could not ring. */
  missed?: boolean;
  message: Message;
  /** Rings in place of `message` while the schedule differs from its journey. */
  warning?: Message;
  /** When it was given a warning. */
  warnedAt?: Instant;
}

/** An alarm as the rider asks for it. */
export type WantedAlarm = AlarmJourney & Pick<Alarm, 'leadMin' | 'message'>;

/** What keeps the device from ringing. */
export type Obstacle =
  'notificationsOff' | 'exactAlarmsOff' | 'siteBlocked' | 'unsupported';

/** Why an alarm was not set. */
export type Refusal = Obstacle | 'lead' | 'past' | 'tooMany' | 'failed';

type Timing = Pick<Alarm, 'arrivalAt' | 'leadMin'>;

export function ringsAt({ arrivalAt, leadMin }: Timing): Instant {
  return arrivalAt - leadMin * MINUTE;
}

/** The longest lead that can still be set all through the minute from `now`. */
function longestLead(arrivalAt: Instant, now: Instant): number {
  return Math.floor((arrivalAt - now) / MINUTE) - 1;
}

export function canRingFor(arrivalAt: Instant, now: Instant): boolean {
  return longestLead(arrivalAt, now) >= LEAD_MINUTES.least;
}

/** The usual lead, or less where that one would be refused. */
export function offeredLead(arrivalAt: Instant, now: Instant): number {
  const { least, usual } = LEAD_MINUTES;
  return clamp(longestLead(arrivalAt, now), least, usual);
}

export function isActive(alarm: Alarm, now: Instant): boolean {
  return alarm.state === 'scheduled' && ringsAt(alarm) > now;
}

/** A fired alarm still shows until its arrival. */
export function isShown({ state, arrivalAt }: Alarm, now: Instant): boolean {
  return state === 'scheduled' || (state === 'fired' && arrivalAt > now);
}

export function isFull(alarms: readonly Alarm[], now: Instant): boolean {
  return (
    alarms.filter((each) => isActive(each, now)).length >= MAX_ACTIVE_ALARMS
  );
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
  return isFull(others, now) ? 'tooMany' : undefined;
}
