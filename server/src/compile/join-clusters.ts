import {
  METRES_PER_DEGREE,
  metresBetween,
  onlyPlaced,
} from '@offline-transit/timetable/geo';
import { sortBy } from 'es-toolkit';
import type { GtfsStop } from '../gtfs/stops';
import type { JoinedFeed } from './joined-feed';
import { joinedBy } from './order';
import { namesMatch } from './station-names';
import { WIDEST_M, clustersOf, type StopCluster } from './stop-clusters';

const CLOSE_M = 150;

/** Bounds the work where a feed gives thousands of stops one name. */
const MOST_NEIGHBOURS = 100;

type Pair = [StopCluster, StopCluster];

/** Joins clusters into stations: linked parents first, then the nearest pairs. */
export function joinClusters(feeds: JoinedFeed[]): StopCluster[][] {
  const clusters = feeds.flatMap(clustersOf);
  const stationOf = new Map(clusters.map((cluster) => [cluster, [cluster]]));
  const placed = onlyPlaced(clusters);
  for (const [a, b] of [...linked(placed), ...namesakes(placed)]) {
    const [kept, joined] = [stationOf.get(a)!, stationOf.get(b)!];
    if (kept === joined || !canJoin(kept, joined)) continue;
    for (const cluster of joined) {
      kept.push(cluster);
      stationOf.set(cluster, kept);
    }
  }
  return [...new Set(stationOf.values())];
}

/** Pairs of parents that a transfer links, the nearest first. */
function linked(clusters: StopCluster[]): Pair[] {
  const ofParent = new Map(clusters.map((each) => [each.parent, each]));
  const pairs = clusters.flatMap((a) =>
    sortBy([...(a.transfers ?? [])], ['id']).flatMap((parent): Pair[] => {
      const b = ofParent.get(parent);
      return b && namesMatch(a.spellings, b.spellings) ? [[a, b]] : [];
    }),
  );
  return sortBy(pairs, [(pair) => metresBetween(...pair)]);
}

/** Pairs of clusters that might be one station, the nearest first. */
function namesakes(clusters: StopCluster[]): [...Pair, metres: number][] {
  const spelt = sortBy(clusters, ['lat', 'lon']).flatMap((cluster) =>
    cluster.spellings.map(({ key }) => ({ key, cluster })),
  );
  // A parent's position may itself lie that far from its stops.
  const reach = 3 * WIDEST_M;
  const reachDegrees = reach / METRES_PER_DEGREE;
  const pairs: [...Pair, number][] = [];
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
    these.every((a) => {
      const reached = byTransfers(a, all);
      return those.every(
        (b) =>
          namesMatch(a.spellings, b.spellings) &&
          (reached.has(b) || areClose(a, b)),
      );
    })
  );
}

/** Those of `all` that transfers lead to, also by way of each other. */
function byTransfers(from: StopCluster, all: StopCluster[]): Set<StopCluster> {
  const reached = new Set([from]);
  for (const { transfers } of reached) {
    for (const cluster of all) {
      if (cluster.parent && transfers?.has(cluster.parent))
        reached.add(cluster);
    }
  }
  return reached;
}

function areClose(a: StopCluster, b: StopCluster): boolean {
  const apart = a.parent && b.parent && metresBetween(a, b) > CLOSE_M;
  if (apart && !areTwoSides(a, b)) return false;
  const own = onlyPlaced(a.stops);
  return onlyPlaced(b.stops).every((stop) => {
    const limit = a.before.has(stop) || a.after.has(stop) ? CLOSE_M : WIDEST_M;
    return own.every((each) => metresBetween(each, stop) <= limit);
  });
}

/** Some feeds give each side of a road a parent: one leads back, neither itself. */
function areTwoSides(a: StopCluster, b: StopCluster): boolean {
  const nameOf = ({ parent, name }: GtfsStop): string => parent?.name || name;
  const leadsBack = (to: StopCluster, from: StopCluster): boolean => {
    const origins = new Set(Array.from(to.before, nameOf));
    return [...from.after].some((stop) => origins.has(nameOf(stop)));
  };
  return (
    (leadsBack(a, b) || leadsBack(b, a)) && !leadsBack(a, a) && !leadsBack(b, b)
  );
}
