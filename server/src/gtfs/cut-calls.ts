import { beginsAnother, cutIn } from './cut-cells';
import type { Fault } from './notes';
import { BLANK, type StopTime, type StopTimes } from './stop-time-rows';
import type { Stops } from './stops';
import type { Row } from './table';
import { isRunning, type GtfsTrip } from './trip';

/** The columns in which a cut would move a call to another time or place. */
type CallColumn =
  'trip_id' | 'stop_id' | 'stop_sequence' | 'arrival_time' | 'departure_time';

interface Evidence {
  trips: Map<string, GtfsTrip>;
  stops: Stops;
  /** With the row that is judged. */
  stopTimes: StopTimes;
}

/** Judges the last row of stop_times.txt, where no line break ends it. */
export function doubtedCall(
  row: Row<CallColumn>,
  trip: GtfsTrip,
  evidence: Evidence,
): Fault | null {
  const others = evidence.stopTimes(trip);
  const own = others.pop()!;
  const surplus =
    row.arrival_time.text().length - row.departure_time.text().length;
  const doubts: Record<CallColumn, () => boolean> = {
    trip_id: () => isTripDoubted(trip, own, evidence),
    stop_id: () => isLastStopDoubted(trip, evidence),
    stop_sequence: () => others.some((other) => isOutOfTurn(own, other)),
    arrival_time: () => surplus < 0,
    departure_time: () => surplus > 0,
  };
  const column = (Object.keys(doubts) as CallColumn[]).find(
    (name) => row[name].endsFile() && doubts[name](),
  );
  return column ? cutIn(row[column]) : null;
}

/** True where a trip with a longer id lacks its rows, or had the row before. */
function isTripDoubted(
  trip: GtfsTrip,
  { line }: StopTime,
  { trips, stopTimes }: Evidence,
): boolean {
  return [...trips.values()]
    .filter((other) => isRunning(other) && beginsAnother(trip.id, [other.id]))
    .map((other) => stopTimes(other).at(-1))
    .some((last) => !last || last.line === line - 1);
}

/** Goes by the route's other trips or, where none comes this way, by missing rows. */
function isLastStopDoubted(
  trip: GtfsTrip,
  { trips, stops, stopTimes }: Evidence,
): boolean {
  const stopIdsOf = (each: GtfsTrip): string[] =>
    stopTimes(each).map(({ call }) => call.stopId);
  const routeOf = ({ tripRows }: GtfsTrip): unknown =>
    [...tripRows.values()][0]?.course.route;
  const before = stopIdsOf(trip);
  const last = before.pop()!;
  if (!beginsAnother(last, stops.locations.keys())) return false;
  const next = [...trips.values()]
    .filter((other) => other !== trip && routeOf(other) === routeOf(trip))
    .map(stopIdsOf)
    .filter((ids) => before.every((id, index) => id === ids[index]))
    .flatMap((ids) => ids[before.length] ?? []);
  if (beginsAnother(last, next)) return true;
  const lacksRows = (each: GtfsTrip): boolean =>
    isRunning(each) && stopTimes(each).length === 0;
  return !next.includes(last) && [...trips.values()].some(lacksRows);
}

/** True where `own` is numbered no later than a call that it may follow. */
function isOutOfTurn(own: StopTime, other: StopTime): boolean {
  return (
    own.sequence <= other.sequence &&
    own.call !== other.call &&
    (own.departure === BLANK ||
      (other.departure !== BLANK && other.departure < own.departure))
  );
}
