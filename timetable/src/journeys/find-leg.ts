import type { Line } from '../network/line';
import type { Timetable } from '../tables/timetable';
import { MINUTE, startOfMinute, type Instant } from '../time/dates';
import { toLeg, type JourneySearch, type Leg } from './plan';
import { loadWays, type Ride, type Way } from './ways';

export interface LegSearch extends Omit<JourneySearch, 'mode'> {
  line: Line;
  /** Settles between rides that leave equally near `leavingAt`. */
  arrival: Instant;
  /** Seconds by which the ride may leave earlier or later; none by default. */
  within?: number;
}

/** A trip that calls twice at a station gives a ride for each call. */
function everyRide(way: Way, reaching: readonly Way[]): Ride[] {
  const ends = reaching.find(
    ({ pattern }) => pattern.id === way.pattern.id,
  )?.calls;
  return way.calls.flatMap((call) =>
    (ends ?? [])
      .filter((end) => end.position > call.position)
      .flatMap((end) =>
        way.runs.map((run) => ({
          way,
          run,
          board: call.position,
          alight: end.position,
          departure: run.departure(call),
          arrival: run.arrival(end),
        })),
      ),
  );
}

/** The line's ride between two stations that leaves nearest that minute. */
export async function findLeg(
  timetable: Timetable,
  { line, from, to, leavingAt, arrival, within = 0 }: LegSearch,
): Promise<Leg | undefined> {
  const minute = startOfMinute(leavingAt);
  const span = {
    mode: line.mode,
    from: minute - within,
    until: minute + within + MINUTE,
  };
  const [leaving, reaching] = await Promise.all([
    loadWays(timetable, { ...span, station: from, end: 'pickup' }),
    loadWays(timetable, { ...span, station: to, end: 'dropOff' }),
  ]);
  const shift = ({ departure }: Ride): number =>
    Math.abs(startOfMinute(departure) - minute);
  // By its length, a moved ride still ends at the same call of a loop.
  const stretch = (ride: Ride): number =>
    Math.abs(ride.arrival - ride.departure - (arrival - leavingAt));
  const [ride] = leaving
    .filter(({ pattern }) => pattern.line === line)
    .flatMap((way) => everyRide(way, reaching))
    .filter((each) => shift(each) <= within)
    .sort((a, b) => shift(a) - shift(b) || stretch(a) - stretch(b));
  return ride && toLeg(timetable, ride);
}
