import type { Line } from '../network/line';
import type { Timetable } from '../tables/timetable';
import { startOfMinute, type Instant } from '../time/dates';
import { loadEnds, toLeg, type JourneySearch, type Leg } from './plan';
import type { Ride } from './ways';

export interface LegSearch extends Omit<JourneySearch, 'mode'> {
  line: Line;
  /** Settles between rides that leave equally near `leavingAt`. */
  arrival: Instant;
  /** Seconds by which the ride may leave earlier or later; none by default. */
  within?: number;
}

/** The line's ride between two stations that leaves nearest that minute. */
export async function findLeg(
  timetable: Timetable,
  { line, arrival, within = 0, ...search }: LegSearch,
): Promise<Leg | undefined> {
  const minute = startOfMinute(search.leavingAt);
  const { direct } = await loadEnds(timetable, {
    ...search,
    mode: line.mode,
    leavingAt: minute - within,
  });
  const shift = ({ departure }: Ride): number =>
    Math.abs(startOfMinute(departure) - minute);
  const [ride] = direct
    .filter((each) => each.way.pattern.line === line && shift(each) <= within)
    .sort(
      (a, b) =>
        shift(a) - shift(b) ||
        Math.abs(a.arrival - arrival) - Math.abs(b.arrival - arrival),
    );
  return ride && toLeg(timetable, ride);
}
