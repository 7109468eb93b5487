// How the journeys of several searches stand to each other.
import type { Journey } from '@offline-transit/timetable/queries';
import {
  MINUTE,
  startOfMinute,
  type Instant,
} from '@offline-transit/timetable/time';
import { maxBy } from 'es-toolkit/array/maxBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { Aim } from './question';

/** From this gain, the list alone would mislead. */
const FAR_BETTER_MINUTES = 15;

/** Higher for an earlier arrival or, where that is given, a later departure. */
const merit = (aim: Aim, { departure, arrival }: Journey): number =>
  (aim === 'leave' ? -startOfMinute(arrival) : startOfMinute(departure)) /
  MINUTE;

export function bestOf(
  aim: Aim,
  journeys: readonly Journey[],
): Journey | undefined {
  return maxBy(journeys, (journey) => merit(aim, journey));
}

/** The best of `others` and the minutes that it gains, where those are many. */
export function farBetter(
  aim: Aim,
  listed: readonly Journey[],
  others: readonly Journey[],
): { journey: Journey; minutes: number } | undefined {
  const [usual, journey] = [bestOf(aim, listed), bestOf(aim, others)];
  if (!usual || !journey) return undefined;
  const minutes = merit(aim, journey) - merit(aim, usual);
  return minutes >= FAR_BETTER_MINUTES ? { journey, minutes } : undefined;
}

/** Wherever they are boarded: a later page can walk on to catch the same ones. */
const vehiclesOf = ({ legs }: Journey): string =>
  legs.map(({ trip, arrival }) => [trip.pattern.id, arrival]).join();

/** A list with those of its later pages that still leave from `start` on. */
export function withLater(
  listed: readonly Journey[],
  later: readonly Journey[],
  start: Instant,
): Journey[] {
  const coming = later.filter((each) => each.departure >= startOfMinute(start));
  return sortBy(uniqBy([...listed, ...coming], vehiclesOf), ['arrival']);
}
