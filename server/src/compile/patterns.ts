import { createHash } from 'node:crypto';
import { qualifiedId } from '@offline-transit/timetable/format';
import { getOrAdd, groupBy } from './collections';
import type { Call } from './deduplicator';
import { directionsOf } from './directions';
import type { FeedTrips, RoutePattern, Trip } from './feed-trips';
import { headsignReader, type Headsigns } from './headsigns';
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
  const sequences = feeds.flatMap((feed, index) => {
    const headsignsOf = headsignReader(feed);
    return feed.routePatterns.map((routePattern) => {
      const passed = routePattern.calls.map(
        (c) => stations[stationOf.get(c.stop)!]!,
      );
      return {
        feed: index,
        routePattern,
        line: lineOf.get(routePattern.route)!,
        stations: passed,
        given: routePattern.direction,
        trips: routePattern.trips.length,
        headsigns: headsignsOf(routePattern, passed.at(-1)!.name),
      };
    });
  });

  const joined = new Map<
    string,
    Omit<Pattern, 'key' | 'shapeIds' | 'trips'> & {
      routePatterns: RoutePattern[];
    }
  >();
  for (const own of groupBy(sequences, ({ line }) => line).values()) {
    for (const [sequence, direction] of directionsOf(own)) {
      const { feed, line, headsigns, routePattern } = sequence;
      const { calls } = routePattern;
      if (direction !== (sequence.given ?? direction)) {
        const example = `route ${routePattern.route.id}`;
        feeds[feed]!.notes.add('wrongDirection', example, sequence.trips);
      }
      const hash = hashOf([
        qualifiedId(feeds, feed, ''),
        lines[line]!.id,
        direction,
        headsigns,
        calls.map((c) => [c.stop.id, c.pickup, c.dropOff, c.approximate]),
      ]);
      getOrAdd(joined, hash, () => {
        return { feed, line, direction, calls, headsigns, routePatterns: [] };
      }).routePatterns.push(routePattern);
    }
  }

  const keys = new Set<string>();
  const patterns = Array.from(
    joined,
    ([hash, { routePatterns, ...pattern }]) => {
      const short = hash.slice(0, KEY_LENGTH);
      const key = keys.has(short) ? hash : short;
      keys.add(key);
      const trips = routePatterns.flatMap((routePattern) => routePattern.trips);
      return { ...pattern, key, trips, shapeIds: shapeIdsOf(routePatterns) };
    },
  );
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

function shapeIdsOf(routePatterns: RoutePattern[]): string[] {
  const named = routePatterns.filter(({ shapeId }) => shapeId);
  const ranked = sortedBy(named, (routePattern) => [
    -routePattern.trips.length,
  ]);
  return [...new Set(ranked.map(({ shapeId }) => shapeId))];
}
