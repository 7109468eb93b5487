import { createHash } from 'node:crypto';
import type { DbMeta } from '@offline-transit/timetable/contract';
import type { Header } from '@offline-transit/timetable/format';
import type { CompileOptions, Compiled } from './compile-options';
import { continuationRows } from './continuation-rows';
import { databaseOf } from './database';
import { drawPatterns } from './geometry';
import { headerOf, languagesIn } from './header';
import { withLeads } from './headsign-leads';
import type { JoinedFeed } from './joined-feed';
import { joinLines } from './lines';
import { patternRows } from './pattern-rows';
import { joinPatterns } from './patterns';
import { stationRows } from './station-rows';
import { joinStations } from './stations';
import { transferRows } from './transfer-rows';
import { unusedModes } from './unused-modes';

const VERSION_HASH_LENGTH = 8;

/**
 * Compiles feeds into a schedule file. The same input gives the same bytes.
 *
 * @throws FeedError where two agencies' clocks differ.
 */
export function compileSchedule(
  feeds: JoinedFeed[],
  options: CompileOptions,
): Compiled {
  options.onProgress?.('Joining lines and stations');
  const joined = joinLines(feeds, options.modes ?? {});
  const stations = joinStations(feeds);
  const patterns = joinPatterns(feeds, joined, stations);
  const lines = {
    ...joined,
    lines: withLeads(joined.lines, patterns, stations),
  };
  const geometry = drawPatterns(
    feeds,
    patterns,
    lines.lines,
    stations.stationOf,
  );

  options.onProgress?.('Writing the database');
  const stops = stationRows(
    feeds,
    stations.stations,
    patterns,
    lines.lines,
    geometry,
  );
  const trips = patternRows(patterns, { ...stations, ...stops, ...geometry });
  const { transfer, services } = transferRows(feeds, {
    ...lines,
    ...stations,
    ...stops,
    ...trips,
  });
  const languages = languagesIn(lines, stations, patterns);
  const header = headerOf(
    options,
    feeds,
    lines,
    { ...trips, services },
    languages,
  );
  const bytes = databaseOf({
    header: [{ json: JSON.stringify(header) }],
    ...stops,
    ...trips,
    transfer,
    continuation: continuationRows(feeds, patterns, stations, trips),
    shape: geometry.shapes,
    stroke: geometry.strokes,
    lane: geometry.lanes,
  });

  return {
    bytes,
    meta: metaOf(header, bytes),
    report: {
      counts: {
        lines: lines.lines.length,
        stations: stops.station.length,
        stops: stops.stop.length,
        trips: trips.trips,
        stopTimes: trips.stopTimes,
        patterns: patterns.length,
      },
      notes: [
        ...feeds.flatMap(({ notes }) => notes.sentences()),
        ...unusedModes(feeds, options.modes ?? {}),
      ],
    },
  };
}

function metaOf(header: Header, bytes: Buffer): DbMeta {
  const { format, name, sample, publishedAt, validFrom, validUntil } = header;
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return {
    format,
    version: `${publishedAt}-${sha256.slice(0, VERSION_HASH_LENGTH)}`,
    name,
    sample,
    publishedAt,
    validFrom,
    validUntil,
    sizeBytes: bytes.length,
    sha256,
  };
}
