import type { Coverage } from '../calendar/coverage';
import { serviceDaysTouching } from '../calendar/service-days';
import type { TimesOn } from '../calendar/tonight';
import { canBoard } from '../network/pattern';
import { dayOf, type Day, type Instant } from '../time/dates';
import type { Departure } from './service-day';
import type { StopCalls } from './stop-calls';

/** How far ahead to look for the next departure of a seasonal line. */
const NEXT_DEPARTURE_DAYS = 370;

export type EmptyReason =
  'not-covered' | 'arrivals-only' | 'no-service' | 'no-more';

export interface EmptyList {
  reason: EmptyReason;
  next: Departure | undefined;
}

/** Why nothing leaves a stop on a date from a moment on, and what does next. */
export function emptyList(
  stopCalls: StopCalls,
  departuresOn: TimesOn<Departure>,
  { day, from, coverage }: { day: Day; from: Instant; coverage: Coverage },
): EmptyList {
  if (!coverage.covered) return { reason: 'not-covered', next: undefined };
  const { timetable } = stopCalls;
  const lastDay = Math.min(dayOf(coverage.until), day + NEXT_DEPARTURE_DAYS);
  const until = timetable.zone.serviceDayStart(lastDay);
  let next: Departure | undefined;
  for (const each of serviceDaysTouching(timetable, from, until)) {
    if (next && each.start > next.at) break;
    const first = departuresOn(each.day).find(({ at }) => at >= from);
    if (first && (!next || first.at < next.at)) next = first;
  }
  const reason = departuresOn(day)[0] ? 'no-more' : idleReason(stopCalls, day);
  return { reason, next };
}

function idleReason({ calls }: StopCalls, day: Day): EmptyReason {
  const arrives = calls.some(
    (call) => call.pattern.trips.servicesOn(day).length,
  );
  return arrives || !calls.some(canBoard) ? 'arrivals-only' : 'no-service';
}
