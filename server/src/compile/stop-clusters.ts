import {
  METRES_PER_DEGREE,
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
import { namesMatch, spellingsOf, type Spelling } from './station-names';

const WIDEST_M = 300;
const CLOSE_M = 150;

/** Bounds the work where a feed gives thousands of stops one name. */
const MOST_NEIGHBOURS = 100;

/** A parent station with its stops, or a stop on its own. */
export interface StopCluster extends Placeable {
  parent: ParentStation | null;
  stops: GtfsStop[];
  spellings: Spelling[];
  /** Stops that a trip calls at just before or after one of these. */
  adjacent: Set<GtfsStop>;
  transfers: Set<ParentStation> | undefined;
}

/** Joins clusters into stations, the nearest pairs first. */
export function joinClusters(feeds: JoinedFeed[]): StopCluster[][] {
  const clusters = feeds.flatMap(clustersOf);
  const stationOf = new Map(clusters.map((cluster) => [cluster, [cluster]]));
  for (const [a, b] of namesakes(onlyPlaced(clusters))) {
    const [kept, joined] = [stationOf.get(a)!, stationOf.get(b)!];
    if (kept === joined || !canJoin(kept, joined)) continue;
    for (const cluster of joined) {
      kept.push(cluster);
      stationOf.set(cluster, kept);
    }
  }
  return [...new Set(stationOf.values())];
}

function clustersOf({ routePatterns, transfers }: JoinedFeed): StopCluster[] {
  const adjacent = new Map<GtfsStop, Set<GtfsStop>>();
  const around = memoize<(stop: GtfsStop) => Set<GtfsStop>>(() => new Set(), {
    cache: adjacent,
  });
  for (const calls of uniq(routePatterns.map((each) => each.calls))) {
    around(calls[0]!.stop);
    for (const [from, to] of windowed(calls, 2)) {
      around(from!.stop).add(to!.stop);
      around(to!.stop).add(from!.stop);
    }
  }
  const used = sortBy([...adjacent.keys()], ['id']);
  return joinedBy(used, (stop) => (stop.parent ?? stop).id).map((stops) => {
    const { parent, name } = stops[0]!;
    return {
      parent,
      stops,
      ...middleOf(parent, stops),
      spellings: spellingsOf(parent?.name || name),
      adjacent: new Set(stops.flatMap((stop) => [...around(stop)])),
      transfers: parent ? transfers.get(parent) : undefined,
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

/** Pairs of clusters that might be one station, the nearest first. */
function namesakes(
  clusters: StopCluster[],
): [StopCluster, StopCluster, number][] {
  const spelt = sortBy(clusters, ['lat', 'lon']).flatMap((cluster) =>
    cluster.spellings.map(({ key }) => ({ key, cluster })),
  );
  // A parent's position may itself lie that far from its stops.
  const reach = 3 * WIDEST_M;
  const reachDegrees = reach / METRES_PER_DEGREE;
  const pairs: [StopCluster, StopCluster, number][] = [];
  for (const same of joinedBy(spelt, ({ key }) => key)) {
    const named = same.map(({ cluster }) => cluster);
    named.forEach((a, index) => {
      for (const b of named.slice(index + 1, index + 1 + MOST_NEIGHBOURS)) {
        if (b.lat - a.lat > reachDegrees) break;
        const metres = metresBetween(a, b);
        if (metres <= reach) pairs.push([a, b, metres]);
      }
    });
  }
  return pairs.sort((a, b) => a[2] - b[2]);
}

function canJoin(these: StopCluster[], those: StopCluster[]): boolean {
  const all = [...these, ...those];
  return (
    all.length <= MOST_NEIGHBOURS &&
    these.every((a) => those.every((b) => canShare(a, b, all)))
  );
}

function canShare(a: StopCluster, b: StopCluster, all: StopCluster[]): boolean {
  if (!namesMatch(a.spellings, b.spellings)) return false;
  const apart = a.parent && b.parent && metresBetween(a, b) > CLOSE_M;
  if (apart && !byTransfers(a, b, all)) return false;
  const own = onlyPlaced(a.stops);
  return onlyPlaced(b.stops).every((stop) => {
    const limit = a.adjacent.has(stop) ? CLOSE_M : WIDEST_M;
    return own.every((each) => metresBetween(each, stop) <= limit);
  });
}

/** True where transfers lead from one to the other within `all`. */
function byTransfers(
  from: StopCluster,
  to: StopCluster,
  all: StopCluster[],
): boolean {
  const reached = new Set([from]);
  for (const { transfers } of reached) {
    for (const cluster of all) {
      if (cluster.parent && transfers?.has(cluster.parent))
        reached.add(cluster);
    }
  }
  return reached.has(to);
}
