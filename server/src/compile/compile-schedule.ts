import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import type { DbMeta } from '@offline-transit/timetable/contract';
import type { Header } from '@offline-transit/timetable/format';
import { FeedError } from '../gtfs/feed-error';
import { readFeed } from '../gtfs/read-feed';
import type { CompileOptions, Compiled } from './compile-options';
import { databaseOf } from './database';
import { feedTripsOf, type FeedTrips } from './feed-trips';
import { drawPatterns } from './geometry';
import { headerOf } from './header';
import { joinLines } from './lines';
import { patternRows } from './pattern-rows';
import { joinPatterns } from './patterns';
import { sharedServices } from './services';
import { stationRows } from './station-rows';
import { joinStations } from './stations';
import { unusedModes } from './unused-modes';

const VERSION_HASH_LENGTH = 8;

/**
 * Compiles GTFS feeds into a schedule file. The same input gives the same
 * bytes, and a failure writes nothing.
 *
 * @throws FeedError where a feed cannot be read without guessing.
 */
export async function compileSchedule(
  options: CompileOptions,
): Promise<Compiled> {
  const feeds = await readFeeds(options);

  options.onProgress?.('Joining lines and stations');
  const lines = joinLines(feeds, options.modes ?? {});
  const stations = joinStations(feeds);
  const patterns = joinPatterns(feeds, lines, stations);
  const geometry = drawPatterns(feeds, patterns, stations.stationOf);

  options.onProgress?.('Writing the database');
  const stops = stationRows(stations.stations, patterns, lines.lines, geometry);
  const trips = patternRows(patterns, { ...stations, ...stops, ...geometry });
  const header = headerOf(options, feeds, lines, trips);
  const bytes = databaseOf({
    header: [{ json: JSON.stringify(header) }],
    ...stops,
    ...trips,
    stop_alias: [],
    shape: geometry.shapes,
    stroke: geometry.strokes,
  });
  await writeFile(options.outFile, bytes);

  return {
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

/** One at a time, so that only one feed's stop times are ever in memory. */
async function readFeeds(options: CompileOptions): Promise<FeedTrips[]> {
  if (options.feeds.length === 0) throw new Error('There is no feed to build');
  const services = sharedServices();
  const feeds: FeedTrips[] = [];
  for (const { id, path } of options.feeds) {
    if (feeds.some((feed) => feed.id === id)) {
      throw new FeedError({ feed: id }, 'another feed has the same id');
    }
    options.onProgress?.(`Reading ${id}`);
    feeds.push(feedTripsOf(await readFeed(id, path, feeds.length), services));
  }
  return feeds;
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
