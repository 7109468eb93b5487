import { serviceDaysTouching } from '../calendar/service-days';
import type { Line } from '../network/line';
import { canBoard, type Call } from '../network/pattern';
import type { Station } from '../network/station';
import type { TripTimes } from '../network/trip-times';
import { callsAtStation } from '../tables/patterns';
import { stopsByRow } from '../tables/stops';
import type { Timetable } from '../tables/timetable';
import { MINUTE, startOfMinute, type Instant } from '../time/dates';
import type { Leg } from '../trips/leg';
import { stopTimeOf, tripHead } from '../trips/trip';

export interface LegSearch {
  line: Line;
  from: Station;
  to: Station;
  leavingAt: Instant;
  /** Settles between rides that leave equally near `leavingAt`. */
  arrival: Instant;
  /** Seconds by which the ride may leave earlier or later; none by default. */
  within?: number;
}

interface Ride {
  times: TripTimes;
  board: Call;
  alight: Call;
}

/** A trip that calls twice at a station gives a ride for each call. */
async function ridesNear(
  timetable: Timetable,
  { line, from, to, leavingAt, within = 0 }: LegSearch,
): Promise<Ride[]> {
  const first = startOfMinute(leavingAt) - within;
  const end = startOfMinute(leavingAt) + within + MINUTE;
  const days = [...serviceDaysTouching(timetable, first, end)];
  const callsAt = async (station: Station): Promise<Call[]> =>
    (await callsAtStation(timetable, station)).filter(
      ({ pattern }) => pattern.line === line,
    );
  const boardings = (await callsAt(from)).filter(canBoard);
  const exits = (await callsAt(to)).filter((call) => call.dropOff !== 'none');
  return boardings.flatMap((board) => {
    const trips = days
      .flatMap((day) => board.pattern.trips.runningOn(day))
      .filter((t) => t.departure(board) >= first && t.departure(board) < end);
    return exits
      .filter(({ pattern }) => pattern.id === board.pattern.id)
      .filter(({ position }) => position > board.position)
      .flatMap((alight) => trips.map((times) => ({ times, board, alight })));
  });
}

async function legOf(
  timetable: Timetable,
  { times, board, alight }: Ride,
): Promise<Leg> {
  const stops = await stopsByRow(timetable, [board.stopRow, alight.stopRow]);
  return {
    trip: tripHead(times, board),
    from: stopTimeOf(times, board, stops.get(board.stopRow)!),
    to: stopTimeOf(times, alight, stops.get(alight.stopRow)!),
    alightIndex: alight.position,
    departure: times.departure(board),
    arrival: times.arrival(alight),
  };
}

/** The line's ride between two stations that leaves nearest that minute. */
export async function findLeg(
  timetable: Timetable,
  search: LegSearch,
): Promise<Leg | undefined> {
  const { leavingAt, arrival } = search;
  const shift = ({ times, board }: Ride): number =>
    Math.abs(startOfMinute(times.departure(board)) - startOfMinute(leavingAt));
  // By its length, a moved ride still ends at the same call of a loop.
  const stretch = ({ times, board, alight }: Ride): number =>
    Math.abs(
      times.arrival(alight) - times.departure(board) - (arrival - leavingAt),
    );
  const [ride] = (await ridesNear(timetable, search)).sort(
    (a, b) => shift(a) - shift(b) || stretch(a) - stretch(b),
  );
  return ride && legOf(timetable, ride);
}
