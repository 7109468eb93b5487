import { sortBy } from 'es-toolkit/array/sortBy';
import { serviceDaysTouching } from '../calendar/service-days';
import type { Line } from '../network/line';
import type { Station } from '../network/station';
import { callsAtStation } from '../tables/patterns';
import { stopsByRow } from '../tables/stops';
import type { Timetable } from '../tables/timetable';
import { MINUTE, startOfMinute, type Instant } from '../time/dates';
import { legBetween, type Leg } from '../trips/leg';
import { connectionBetween } from './connection';
import type { JourneyLeg } from './journey';

/** A leg as a link or a stored record knows it. */
export interface LegSearch {
  line: Line;
  from: Station;
  to: Station;
  departureAt: Instant;
  arrivalAt: Instant;
  /** These settle between legs that are otherwise alike. */
  tripId?: string;
  /** Where it ends. */
  stopId?: string;
  /** On a first leg: the rider is aboard already. */
  stayAboard?: boolean;
}

export interface FoundLegs {
  /** Absent where one has no trip, or none that can be changed to. */
  legs?: JourneyLeg[];
  /** The position of the first whose closest trip cannot be changed to. */
  missed?: number;
}

/** Every ride within the span, so one for each call of a trip that loops. */
async function legsNear(
  timetable: Timetable,
  { line, from, to, departureAt }: LegSearch,
  within: number,
): Promise<Leg[]> {
  const first = startOfMinute(departureAt) - within;
  const end = startOfMinute(departureAt) + within + MINUTE;
  const days = [...serviceDaysTouching(timetable, first, end)];
  const boardings = await callsAtStation(timetable, from);
  const exits = await callsAtStation(timetable, to);
  const stopRows = [...boardings, ...exits].map((call) => call.stopRow);
  const stops = await stopsByRow(timetable, stopRows);
  return boardings.flatMap((board) => {
    if (board.pattern.line !== line) return [];
    const trips = days
      .flatMap((day) => board.pattern.trips.runningOn(day))
      .filter((t) => t.departure(board) >= first && t.departure(board) < end);
    return exits
      .filter(({ pattern }) => pattern.id === board.pattern.id)
      .filter(({ position }) => position > board.position)
      .flatMap((alight) =>
        trips.map((times) => legBetween(times, board, alight, stops)),
      );
  });
}

function closestFirst(legs: Leg[], search: LegSearch): Leg[] {
  const { departureAt, arrivalAt, tripId, stopId } = search;
  return sortBy(legs, [
    (leg) =>
      Math.abs(startOfMinute(leg.departure) - startOfMinute(departureAt)),
    (leg) => Number(leg.trip.id !== tripId),
    // By its length, a moved ride still ends at the same call of a loop.
    (leg) => Math.abs(leg.arrival - leg.departure - (arrivalAt - departureAt)),
    (leg) => Number(leg.to.stop.id !== stopId),
  ]);
}

/**
 * A journey's legs in this schedule. Each is its line's ride that leaves closest
 * to its minute, of those that the leg before connects with.
 *
 * @param within Seconds by which each may leave earlier or later.
 */
export async function findLegs(
  timetable: Timetable,
  searches: readonly LegSearch[],
  within = 0,
): Promise<FoundLegs> {
  const legs: JourneyLeg[] = [];
  let missed: number | undefined;
  for (const [at, search] of searches.entries()) {
    const { stayAboard = false } = search;
    const before = legs.at(-1);
    const near = (await legsNear(timetable, search, within))
      .filter((leg) => before || stayAboard || leg.from.pickup !== 'none')
      .filter((leg) => at < searches.length - 1 || leg.to.dropOff !== 'none');
    if (near.length === 0) return {};
    for (const leg of closestFirst(near, search)) {
      const connection = before
        ? await connectionBetween(timetable, before, leg)
        : { stayAboard, changeSeconds: 0 };
      if (connection) {
        legs.push({ ...leg, ...connection });
        break;
      }
      missed ??= at;
    }
    if (legs.length === at) return { missed };
  }
  return { legs, missed };
}
