import { memoize, sumBy, windowed } from 'es-toolkit';
import type { RoutePattern } from '../compile/feed-trips';
import type { GtfsRoute } from '../gtfs/routes';

/**
 * An earlier edition's patterns, with a route's `direction_id` turned round where
 * the later editions use it the other way, or one direction would run both ways.
 */
export function alignedDirections(
  own: RoutePattern[],
  later: RoutePattern[],
): RoutePattern[] {
  if (later.length === 0) return own;
  const [ownSteps, laterSteps] = [stepsOf(own), stepsOf(later)];
  const isSwapped = memoize(
    (route: GtfsRoute) =>
      sumBy([...ownSteps(route)], ([step, leaning]) =>
        Math.sign(leaning * (laterSteps(route).get(step) ?? 0)),
      ) < 0,
  );
  return own.map((each) =>
    each.direction !== null && isSwapped(each.route)
      ? { ...each, direction: each.direction ? 0 : 1 }
      : each,
  );
}

/** A route's steps from stop to stop: above 0 where more trips make one in direction 1. */
function stepsOf(
  patterns: RoutePattern[],
): (route: GtfsRoute) => Map<string, number> {
  const byRoute = memoize<(route: GtfsRoute) => Map<string, number>>(
    () => new Map(),
  );
  for (const { route, direction, calls, trips } of patterns) {
    if (direction === null) continue;
    const steps = byRoute(route);
    for (const pair of windowed(calls, 2)) {
      const step = JSON.stringify(pair.map(({ stop }) => stop.id));
      const leaning = direction ? trips.length : -trips.length;
      steps.set(step, (steps.get(step) ?? 0) + leaning);
    }
  }
  return byRoute;
}
