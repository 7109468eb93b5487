// Each reads from the stored form, so a sync never mixes two schedules.
import {
  loadStopCalls,
  onlyLine,
  otherWays,
  planJourneys,
  stopsOf,
  type JourneyPlan,
  type JourneySearch,
  type StopCalls,
  type Timetable,
} from '@offline-transit/timetable/queries';
import { MINUTE, type Instant } from '@offline-transit/timetable/time';
import { rematch, type FavoriteRef } from './favorite';

/** From this much time saved, another way is worth its changes and walks. */
const FAR_SOONER = 15 * MINUTE;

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

export type FavoritePlan = Pick<JourneyPlan, 'journeys' | 'coverage'>;

/** Route's list for a saved route, or its other ways where they are far sooner. */
export async function favoritePlan(
  timetable: Timetable,
  ref: FavoriteRef,
  leavingAt: Instant,
  pause: JourneySearch['pause'],
): Promise<FavoritePlan | undefined> {
  const target = await rematch(timetable, ref);
  if (target?.kind !== 'route') return undefined;
  const search = { ...target, leavingAt, pause };
  const { journeys, coverage } = await planJourneys(timetable, search);
  const others = await otherWays(timetable, search, journeys);
  const listed = journeys[0]?.arrival ?? Infinity;
  const sooner = others.journeys.filter(
    ({ arrival }) => listed - arrival >= FAR_SOONER,
  );
  return { journeys: sooner[0] ? sooner : journeys, coverage };
}
