import type { TripTimes } from '../network/trip-times';
import type { Timetable } from '../tables/timetable';
import type { Instant } from '../time/dates';
import {
  changeSeconds,
  loadInterchanges,
  type Interchange,
} from './interchanges';
import type { Ride, Way } from './ways';

export interface ChangeSearch {
  leaving: readonly Way[];
  reaching: readonly Way[];
  /** The origin's and the destination's row numbers. */
  endStations: readonly number[];
  /** Both vehicles leave within this span. */
  from: Instant;
  until: Instant;
}

/** A second ride, and the latest arrival at one stop that still makes it. */
interface Connection {
  ride: Ride;
  latestArrival: Instant;
}

function withRuns(
  ways: readonly Way[],
  keep: (way: Way, run: TripTimes) => boolean,
): Way[] {
  return ways
    .map((way) => ({ ...way, runs: way.runs.filter((run) => keep(way, run)) }))
    .filter((way) => way.runs.length > 0);
}

function ridesToDestination(call: Interchange, until: Instant): Ride[] {
  const { way, position } = call;
  const end = way.calls.find((each) => each.position > position)!;
  const rides: Ride[] = [];
  for (const run of way.runs) {
    const departure = run.departure(call);
    if (departure > until) continue;
    const arrival = run.arrival(end);
    const alight = end.position;
    rides.push({ way, run, board: position, alight, departure, arrival });
  }
  return rides;
}

/** What a rider can change to from each stop, earliest arrival first. */
function connectionFinder(
  on: readonly Interchange[],
  until: Instant,
): (off: Interchange) => Connection[] {
  const byStop = new Map<number, Connection[]>();
  return ({ stop }) => {
    let connections = byStop.get(stop.row);
    if (!connections) {
      connections = on
        .filter((call) => call.stop.station === stop.station)
        .flatMap((call) => {
          const change = changeSeconds(stop, call.stop);
          return ridesToDestination(call, until).map((ride) => ({
            ride,
            latestArrival: ride.departure - change,
          }));
        })
        .sort(
          (a, b) =>
            a.ride.arrival - b.ride.arrival ||
            b.latestArrival - a.latestArrival,
        );
      byStop.set(stop.row, connections);
    }
    return connections;
  };
}

function sameVehicle(way: Way, run: TripTimes, other: Ride): boolean {
  return (
    other.way.pattern.id === way.pattern.id &&
    other.run.index === run.index &&
    other.run.serviceDay.day === run.serviceDay.day
  );
}

/**
 * For each departure from the origin, the change that arrives first and, of
 * those, the one with the most time to spare.
 */
export async function ridesWithAChange(
  timetable: Timetable,
  { endStations, from, until, ...search }: ChangeSearch,
): Promise<[Ride, Ride][]> {
  const inSpan = (at: Instant): boolean => at >= from && at <= until;
  const leaving = withRuns(search.leaving, (way, run) =>
    way.calls.some((call) => inSpan(run.departure(call))),
  );
  const reaching = withRuns(
    search.reaching,
    (way, run) => run.arrival(way.calls.at(-1)!) >= from && run.start <= until,
  );
  const { off, on } = await loadInterchanges(
    timetable,
    leaving,
    reaching,
    endStations,
  );
  const connectionsFrom = connectionFinder(on, until);

  const pairs: [Ride, Ride][] = [];
  for (const way of leaving) {
    const exits = off.filter((call) => call.way === way);
    for (const run of way.runs) {
      for (const call of way.calls) {
        const departure = run.departure(call);
        if (!inSpan(departure)) continue;
        let best: { pair: [Ride, Ride]; spare: number } | undefined;
        for (const exit of exits) {
          if (exit.position <= call.position) continue;
          const arrival = run.arrival(exit);
          const next = connectionsFrom(exit).find(
            ({ ride, latestArrival }) =>
              latestArrival >= arrival && !sameVehicle(way, run, ride),
          );
          if (!next) continue;
          const spare = next.latestArrival - arrival;
          const gain = best ? best.pair[1].arrival - next.ride.arrival : 1;
          if (gain < 0 || (best && gain === 0 && spare <= best.spare)) continue;
          const [board, alight] = [call.position, exit.position];
          const first = { way, run, board, alight, departure, arrival };
          best = { pair: [first, next.ride], spare };
        }
        if (best) pairs.push(best.pair);
      }
    }
  }
  return pairs;
}
