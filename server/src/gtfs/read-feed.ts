import { createHash } from 'node:crypto';
import {
  languageOf,
  readAgencies,
  readFeedInfo,
  type FeedInfo,
  type GtfsAgency,
} from './agencies';
import { readCalendars } from './calendars';
import { readFrequencies } from './frequencies';
import { refuseLongTables } from './long-tables';
import { Notes } from './notes';
import { placeStops } from './place-stops';
import { readRoutes } from './routes';
import { readShapes, type Shapes } from './shapes';
import { openSource } from './source';
import type { StopTimes } from './stop-time-rows';
import { readStopTimes } from './stop-times';
import { readStops, type Stops } from './stops';
import { readTransfers, type GtfsTransfers } from './transfers';
import { readTranslationRows } from './translation-rows';
import { Translator } from './translator';
import type { GtfsTrip } from './trip';
import { readTrips } from './trips';

/** Routes and services are reached through the trips that use them. */
export interface GtfsFeed extends GtfsTransfers {
  id: string;
  /** Hex SHA-256 of the tables' names and bytes, however they were packed. */
  digest: string;
  info: FeedInfo;
  agencies: GtfsAgency[];
  trips: GtfsTrip[];
  stopTimes: StopTimes;
  /** How many trips stop_times.txt has and trips.txt lacks. */
  unlistedTrips: number;
  shapes: Shapes;
  stops: Stops;
  notes: Notes;
}

/**
 * Reads the zip or folder at `path`.
 *
 * @throws FeedError where it cannot be read without guessing.
 */
export async function readFeed(id: string, path: string): Promise<GtfsFeed> {
  const source = await openSource(id, path);
  const hash = createHash('sha256');
  const plain = { feed: id, source, notes: new Notes(id), hash };
  try {
    await refuseLongTables(id, source);
    const translator = new Translator(await readTranslationRows(plain));
    const reading = { ...plain, translator };
    const agencies = await readAgencies(reading);
    const routes = await readRoutes(reading, agencies);
    const stops = await readStops(reading);
    const calendars = await readCalendars(reading);
    const { byId, doubtLast } = await readTrips(reading, routes, calendars);
    await readFrequencies(reading, byId);
    const info = await readFeedInfo(reading);
    const transfers = await readTransfers(reading, {
      stops,
      routes,
      trips: byId,
    });
    const { stopTimes, unlistedIds } = await readStopTimes(
      reading,
      byId,
      stops,
    );
    doubtLast(unlistedIds);
    const trips = [...byId.values()];
    placeStops(reading, stops.called, trips, stopTimes);
    const shapes = await readShapes(reading, trips);
    translator.finish(languageOf(info, agencies), reading.notes);
    return {
      id,
      digest: hash.digest('hex'),
      info,
      agencies: [...agencies.values()],
      trips,
      stopTimes,
      unlistedTrips: unlistedIds.size,
      shapes,
      stops,
      ...transfers,
      notes: reading.notes,
    };
  } finally {
    source.close();
  }
}
