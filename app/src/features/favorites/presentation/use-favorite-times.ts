import type { StopCalls, Timetable } from '@offline-transit/timetable/queries';
import { HOUR, type Instant } from '@offline-transit/timetable/time';
import { Mutex } from 'es-toolkit/promise/mutex';
import { useState } from 'react';
import {
  useTimetable,
  useTimetableQuery,
  useTimetableSearch,
  type TimetableQuery,
} from '@/core/database';
import { hasLeft } from '@/core/time';
import type { Favorite } from '../domain/favorite';
import {
  favoriteCalls,
  favoritePlan,
  type FavoritePlan,
} from '../domain/favorite-times';

export function useFavoriteCalls({ ref }: Favorite): TimetableQuery<StopCalls> {
  return useTimetableQuery(['favorite calls', ref], (timetable) =>
    favoriteCalls(timetable, ref),
  );
}

const searching = new WeakMap<Timetable, Mutex>();

/** Side by side, many saved routes would each take a slice of every frame. */
async function inTurn<T>(
  timetable: Timetable,
  search: () => Promise<T>,
): Promise<T> {
  const mutex = searching.get(timetable) ?? new Mutex();
  searching.set(timetable, mutex);
  await mutex.acquire();
  return search().finally(() => mutex.release());
}

/**
 * Plans again only once one of its journeys has left, the date has changed or,
 * with no journey, after an hour, since a plan looks one day ahead.
 */
export function useFavoritePlan(
  { ref }: Favorite,
  now: Instant,
): TimetableQuery<FavoritePlan> {
  const { zone } = useTimetable();
  const [asked, setAsked] = useState(now);
  const query = useTimetableSearch(
    ['favorite plan', ref, asked],
    (timetable, pause) =>
      inTurn(timetable, () => favoritePlan(timetable, ref, asked, pause)),
  );
  if (query.data && !query.isPlaceholderData) {
    const { journeys, others } = query.data;
    const departures = [...journeys, ...others].map(
      ({ departure }) => departure,
    );
    const holdsUntil =
      departures.length > 0 ? Math.min(...departures) : asked + HOUR;
    const sameDate = zone.wallTime(now).date === zone.wallTime(asked).date;
    if (hasLeft(holdsUntil, now) || now < asked || !sameDate) setAsked(now);
  }
  return query;
}
