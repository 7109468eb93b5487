// Each reads from the stored form, so a sync never mixes two schedules.
import {
  loadStopCalls,
  onlyLine,
  planJourneys,
  stopsOf,
  walkInstead,
  type Footpath,
  type JourneyPlan,
  type JourneySearch,
  type Pause,
  type StopCalls,
  type Timetable,
} from '@offline-transit/timetable/queries';
import type { Instant } from '@offline-transit/timetable/time';
import { rematch, type FavoriteRef } from './favorite';

/** What calls at a saved station, in its mode and on its line if it has one. */
export async function favoriteCalls(
  timetable: Timetable,
  ref: FavoriteRef,
): Promise<StopCalls | undefined> {
  const target = await rematch(timetable, ref);
  if (target?.kind !== 'station') return undefined;
  const { station, mode, line } = target;
  const stops = await stopsOf(timetable, station);
  const calls = await loadStopCalls(timetable, { station, stops }, mode);
  return line ? onlyLine(calls, line) : calls;
}

export interface FavoritePlan extends JourneyPlan {
  search: JourneySearch;
  /** Where the two stations are so close that no other way is sought. */
  walk: Footpath | undefined;
}

/** Route's list for a saved route. */
export async function favoritePlan(
  timetable: Timetable,
  ref: FavoriteRef,
  leavingAt: Instant,
  pause: Pause,
): Promise<FavoritePlan | undefined> {
  const target = await rematch(timetable, ref);
  if (target?.kind !== 'route') return undefined;
  const search = { ...target, leavingAt };
  const plan = await planJourneys(timetable, { ...search, pause });
  const walk = await walkInstead(timetable, target.from, target.to);
  return { ...plan, search, walk };
}
