import { createHash } from 'node:crypto';
import { qualifiedId } from '@offline-transit/timetable';
import { getOrAdd, groupBy } from './collections';
import type { Call } from './courses';
import { directionsOf } from './directions';
import type { FeedTrips, Trip, TripGroup } from './feed-trips';
import { headsignReader } from './headsigns';
import type { Headsigns } from './headsigns';
import type { Lines } from './lines';
import { sortedBy } from './order';
import type { Stations } from './stations';

const KEY_LENGTH = 10;

/** The trips of one line that make the same calls under the same headsigns. */
export interface Pattern {
  key: string;
  feed: number;
  line: number;
  direction: 0 | 1;
  calls: Call[];
  headsigns: Headsigns;
  /** The shapes that its trips name, the most used first. */
  shapeIds: string[];
  trips: Trip[];
}

/** In order of line and direction, the busiest first. */
export function joinPatterns(
  feeds: FeedTrips[],
  { lines, lineOf }: Lines,
  { stations, stationOf }: Stations,
): Pattern[] {
  const ways = feeds.flatMap((feed, index) => {
    const headsignsOf = headsignReader(feed);
    return feed.groups.map((group) => {
      const passed = group.calls.map((c) => stations[stationOf.get(c.stop)!]!);
      return {
        feed: index,
        group,
        line: lineOf.get(group.route)!,
        stations: passed,
        given: group.direction,
        trips: group.trips.length,
        headsigns: headsignsOf(group, passed.at(-1)!.name),
      };
    });
  });

  const joined = new Map<
    string,
    Omit<Pattern, 'key' | 'shapeIds' | 'trips'> & { groups: TripGroup[] }
  >();
  for (const own of groupBy(ways, ({ line }) => line).values()) {
    for (const [way, direction] of directionsOf(own)) {
      const { feed, line, headsigns, group } = way;
      const { calls } = group;
      if (direction !== (way.given ?? direction)) {
        const example = `route ${group.route.id}`;
        feeds[feed]!.notes.add('wrongDirection', example, way.trips);
      }
      const hash = hashOf([
        qualifiedId(feeds, feed, ''),
        lines[line]!.id,
        direction,
        headsigns,
        calls.map((c) => [c.stop.id, c.pickup, c.dropOff, c.approximate]),
      ]);
      getOrAdd(joined, hash, () => {
        return { feed, line, direction, calls, headsigns, groups: [] };
      }).groups.push(group);
    }
  }

  const keys = new Set<string>();
  const patterns = Array.from(joined, ([hash, { groups, ...pattern }]) => {
    const short = hash.slice(0, KEY_LENGTH);
    const key = keys.has(short) ? hash : short;
    keys.add(key);
    const trips = groups.flatMap((group) => group.trips);
    return { ...pattern, key, trips, shapeIds: shapeIdsOf(groups) };
  });
  return sortedBy(patterns, (p) => [
    p.line,
    p.direction,
    -p.trips.length,
    p.key,
  ]);
}

function hashOf(content: unknown): string {
  return createHash('sha256').update(JSON.stringify(content)).digest('hex');
}

function shapeIdsOf(groups: TripGroup[]): string[] {
  const named = groups.filter(({ shapeId }) => shapeId);
  const ranked = sortedBy(named, (group) => [-group.trips.length]);
  return [...new Set(ranked.map(({ shapeId }) => shapeId))];
}
