import type {
  JourneyPlan,
  StopCalls,
} from '@offline-transit/timetable/queries';
import { HOUR, type Instant } from '@offline-transit/timetable/time';
import { useState } from 'react';
import {
  useTimetable,
  useTimetableQuery,
  type TimetableQuery,
} from '@/core/database';
import { hasLeft } from '@/core/time';
import type { Favorite } from '../domain/favorite';
import { favoriteCalls, favoritePlan } from '../domain/favorite-times';

export function useFavoriteCalls({ ref }: Favorite): TimetableQuery<StopCalls> {
  return useTimetableQuery(['favorite calls', ref], (timetable) =>
    favoriteCalls(timetable, ref),
  );
}

/**
 * Plans again only once its first journey has left, the date has changed or,
 * with no journey, after an hour, since a plan looks one day ahead.
 */
export function useFavoritePlan(
  { ref }: Favorite,
  now: Instant,
): TimetableQuery<JourneyPlan> {
  const { zone } = useTimetable();
  const [asked, setAsked] = useState(now);
  const query = useTimetableQuery(['favorite plan', ref, asked], (timetable) =>
    favoritePlan(timetable, ref, asked),
  );
  if (query.data && !query.isPlaceholderData) {
    const holdsUntil = query.data.journeys[0]?.departure ?? asked + HOUR;
    const sameDate = zone.wallTime(now).date === zone.wallTime(asked).date;
    if (hasLeft(holdsUntil, now) || now < asked || !sameDate) setAsked(now);
  }
  return query;
}
