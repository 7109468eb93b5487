import type { Instant } from '../time/dates';
import type { Ride, Way } from './ways';

/**
 * Each vehicle's ride between the two stations, leaving in the span. Where a
 * loop gives several, it is the earliest to arrive and then the last to leave.
 */
export function directRides(
  leaving: readonly Way[],
  reaching: readonly Way[],
  from: Instant,
  until: Instant,
): Ride[] {
  const exits = new Map(reaching.map((way) => [way.pattern.id, way.calls]));
  const rides: Ride[] = [];
  for (const way of leaving) {
    const ends = exits.get(way.pattern.id);
    if (!ends) continue;
    for (const run of way.runs) {
      let best: Ride | undefined;
      for (const call of way.calls) {
        const departure = run.departure(call);
        if (departure < from || departure > until) continue;
        const end = ends.find(({ position }) => position > call.position);
        if (!end || (best && end.position > best.alight)) break;
        best = {
          way,
          run,
          board: call.position,
          alight: end.position,
          departure,
          arrival: run.arrival(end),
        };
      }
      if (best) rides.push(best);
    }
  }
  return rides;
}
