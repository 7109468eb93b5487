import type { Call } from '../network/pattern';
import type { Ride } from '../raptor/rides';
import type { Search } from '../raptor/search';

/** The seconds to spare that a rider gives up to save one of walking. */
const WALK_RELUCTANCE = 2;

/**
 * Where two vehicles meet more than once, moves each change to the place with
 * the most time to spare, unless that takes a walk to another station.
 */
export function withEasiestChanges(
  search: Search,
  found: readonly Ride[],
): Ride[] {
  const { network } = search;
  const { nodes, patterns } = network;
  const changesAfter = network.changesAfter(1, search.maxWalk);
  const { station } = network.stops.columns;
  const isBetween = ({ stopRow }: Call): boolean =>
    station[stopRow] !== search.from && station[stopRow] !== search.to;
  const rides = found.map((ride) => ({ ...ride }));
  rides.forEach((next, i) => {
    const ride = rides[i - 1];
    if (!ride || next.stayAboard) return;
    const entries = patterns
      .callsOf(next.board.pattern.id)
      .slice(0, next.alight.position)
      .filter((call) => call.pickup !== 'none' && isBetween(call));
    const exits = patterns
      .callsOf(ride.board.pattern.id)
      .slice(ride.board.position + 1)
      .filter((call) => call.dropOff !== 'none' && isBetween(call));
    // Of a loop's calls at one node, the last leaves the most time.
    const entryAt = new Map(
      entries.map((call) => [nodes.of(call, next.times.index), call]),
    );
    const changes = changesAfter(ride.times);
    let easiest = -Infinity;
    for (const exit of exits) {
      const arrival = ride.times.arrival(exit);
      const edges = changes.from(nodes.of(exit, ride.times.index));
      for (let at = 0; at < edges.length; at += 2) {
        const entry = entryAt.get(edges[at]!);
        if (!entry) continue;
        const seconds = edges[at + 1]!;
        const spare = next.times.departure(entry) - arrival - seconds;
        const walked = station[exit.stopRow] !== station[entry.stopRow];
        const ease = spare - (walked ? WALK_RELUCTANCE * seconds : 0);
        if (spare < 0 || ease <= easiest) continue;
        easiest = ease;
        [ride.alight, next.board] = [exit, entry];
      }
    }
  });
  return rides;
}
