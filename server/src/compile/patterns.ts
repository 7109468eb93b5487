import { createHash } from 'node:crypto';
import {
  qualifiedId,
  type HeadsignTranslations,
} from '@offline-transit/timetable/format';
import { groupBy, sortBy, uniq } from 'es-toolkit';
import type { Call } from './deduplicator';
import { directionsOf } from './directions';
import type { Trip } from './feed-trips';
import { headsignTranslator } from './headsign-translations';
import { headsignsOf, type Headsigns } from './headsigns';
import type { JoinedFeed } from './joined-feed';
import type { Lines } from './lines';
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
  headsignTranslations: HeadsignTranslations;
  /** The shapes that its trips name, the most used first. */
  shapeIds: string[];
  trips: Trip[];
}

/** In order of line and direction, the busiest first. */
export function joinPatterns(
  feeds: JoinedFeed[],
  { lines, lineOf }: Lines,
  { stations, stationOf }: Stations,
): Pattern[] {
  const sequences = feeds.flatMap(({ routePatterns }, feed) =>
    routePatterns.map((each) => {
      const passed = each.calls.map((c) => stations[stationOf.get(c.stop)!]!);
      const headsigns = headsignsOf(each, passed.at(-1)!.name);
      const line = lineOf.get(each.route)!;
      return { ...each, feed, line, stations: passed, headsigns };
    }),
  );

  const directed = Object.values(groupBy(sequences, ({ line }) => line))
    .flatMap((own) => [...directionsOf(own)])
    .map(([each, direction]) => {
      if (direction !== (each.direction ?? direction)) {
        const { notes } = feeds[each.feed]!;
        notes.at(
          'wrongDirection',
          { file: 'trips.txt', column: 'direction_id' },
          `route ${each.route.id}`,
          each.trips.length,
        );
      }
      return { ...each, direction };
    });
  const byHash = groupBy(directed, (each) =>
    hashOf([
      qualifiedId(feeds, each.feed, ''),
      lines[each.line]!.id,
      each.direction,
      each.headsigns,
      each.calls.map((c) => [c.stop.id, c.pickup, c.dropOff, c.approximate]),
    ]),
  );

  const translate = headsignTranslator(stations);
  const keys = new Set<string>();
  const patterns = Object.entries(byHash).map(([hash, joined]): Pattern => {
    const short = hash.slice(0, KEY_LENGTH);
    const key = keys.has(short) ? hash : short;
    keys.add(key);
    const trips = joined.flatMap((each) => each.trips);
    const ranked = sortBy(joined, [(each) => -each.trips.length]);
    const shapeIds = uniq(ranked.flatMap(({ shapeId }) => shapeId || []));
    const headsignTranslations = translate(joined);
    return { ...joined[0]!, key, trips, shapeIds, headsignTranslations };
  });
  return sortBy(patterns, ['line', 'direction', (p) => -p.trips.length, 'key']);
}

function hashOf(content: unknown): string {
  return createHash('sha256').update(JSON.stringify(content)).digest('hex');
}
