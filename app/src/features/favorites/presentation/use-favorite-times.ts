import {
  otherWays,
  type Journey,
  type JourneyList,
  type StopCalls,
  type Timetable,
} from '@offline-transit/timetable/queries';
import { HOUR, type Instant } from '@offline-transit/timetable/time';
import { useQueryClient } from '@tanstack/react-query';
import { Mutex } from 'es-toolkit/promise/mutex';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import {
  useTimetable,
  useTimetableQuery,
  useTimetableSearch,
  type TimetableQuery,
} from '@/core/database';
import { hasLeft } from '@/core/time';
import type { Favorite } from '../domain/favorite';
import { favoritePlan, type FavoritePlan } from '../domain/favorite-times';
import { callsRead } from './favorite-reads';

export function useFavoriteCalls(
  favorite: Favorite,
): TimetableQuery<StopCalls> {
  return useTimetableQuery(...callsRead(favorite));
}

const WAYS = 'favorite ways';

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

/** Leaving the tab ends this long search, which would hold up the next screen. */
function useOtherWays(
  key: unknown[],
  plan: FavoritePlan | undefined,
): TimetableQuery<JourneyList> {
  const client = useQueryClient();
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) void client.cancelQueries({ queryKey: [WAYS] });
  }, [client, focused]);
  return useTimetableSearch(
    [WAYS, ...key],
    plan && focused
      ? (timetable, pause) =>
          inTurn(timetable, () =>
            otherWays(timetable, { ...plan.search, pause }, plan.journeys),
          )
      : undefined,
  );
}

export interface FavoriteJourneys {
  /** Each is absent until it is first ready. The list never waits for the others. */
  plan: FavoritePlan | null | undefined;
  others: Journey[] | undefined;
  error: Error | null;
}

/**
 * Plans again only once one of its journeys has left, the date has changed or,
 * with no journey, after an hour, since a plan looks one day ahead.
 */
export function useFavoriteJourneys(
  { ref }: Favorite,
  now: Instant,
): FavoriteJourneys {
  const { zone } = useTimetable();
  const [asked, setAsked] = useState(now);
  const list = useTimetableSearch(
    ['favorite plan', ref, asked],
    (timetable, pause) =>
      inTurn(timetable, () => favoritePlan(timetable, ref, asked, pause)),
  );
  const plan = list.isPlaceholderData ? undefined : (list.data ?? undefined);
  const ways = useOtherWays([ref, asked], plan);
  const others = ways.data?.journeys;
  if (plan) {
    const found = [
      ...plan.journeys,
      ...(ways.isPlaceholderData ? [] : (others ?? [])),
    ];
    const departures = found.map(({ departure }) => departure);
    const holdsUntil =
      departures.length > 0 ? Math.min(...departures) : asked + HOUR;
    const sameDate = zone.wallTime(now).date === zone.wallTime(asked).date;
    if (hasLeft(holdsUntil, now) || now < asked || !sameDate) setAsked(now);
  }
  return { plan: list.data, others, error: list.error ?? ways.error };
}
