import {
  closestTo,
  metresBetween,
  onlyPlaced,
  wrapDegrees,
  type Placeable,
} from '@offline-transit/timetable/geo';
import { memoize, pick, sortBy, sumBy, uniq, windowed } from 'es-toolkit';
import type { GtfsStop, ParentStation } from '../gtfs/stops';
import type { JoinedFeed } from './joined-feed';
import { joinedBy } from './order';
import { spellingsOf, type Spelling } from './station-names';

/** How far apart two stops may be that only a name joins. */
export const WIDEST_M = 300;

/** The stops that trips call at just before a place, and just after. */
type Neighbours = Record<'before' | 'after', Set<GtfsStop>>;

/** A parent station with its stops, or a stop on its own. */
export interface StopCluster extends Placeable, Neighbours {
  parent: ParentStation | null;
  stops: GtfsStop[];
  spellings: Spelling[];
  transfers: Set<ParentStation> | undefined;
}

export function clustersOf({
  routePatterns,
  linkedParents,
}: JoinedFeed): StopCluster[] {
  const neighbours = new Map<GtfsStop, Neighbours>();
  const around = memoize<(stop: GtfsStop) => Neighbours>(
    () => ({ before: new Set(), after: new Set() }),
    { cache: neighbours },
  );
  for (const calls of uniq(routePatterns.map((each) => each.calls))) {
    around(calls[0]!.stop);
    for (const [from, to] of windowed(calls, 2)) {
      around(from!.stop).after.add(to!.stop);
      around(to!.stop).before.add(from!.stop);
    }
  }
  const used = sortBy([...neighbours.keys()], ['id']);
  return joinedBy(used, (stop) => (stop.parent ?? stop).id).map((stops) => {
    const { parent, name } = stops[0]!;
    return {
      parent,
      stops,
      ...middleOf(parent, stops),
      spellings: spellingsOf(parent?.name || name),
      before: new Set(stops.flatMap((stop) => [...around(stop).before])),
      after: new Set(stops.flatMap((stop) => [...around(stop).after])),
      transfers: parent ? linkedParents.get(parent) : undefined,
    };
  });
}

/** The parent's own position, unless it lies far from all of the stops. */
export function middleOf(
  parent: ParentStation | null,
  all: GtfsStop[],
): Placeable {
  const stops = onlyPlaced(all);
  const [first] = stops;
  if (!first) return pick(all[0]!, ['lat', 'lon', 'placed']);
  const own = parent?.position;
  if (own && metresBetween(own, closestTo(own, stops)!) <= WIDEST_M) {
    return { ...own, placed: true };
  }
  const north = sumBy(stops, ({ lat }) => lat - first.lat);
  const east = sumBy(stops, ({ lon }) => wrapDegrees(lon - first.lon));
  return {
    lat: first.lat + north / stops.length,
    lon: wrapDegrees(first.lon + east / stops.length),
    placed: true,
  };
}
