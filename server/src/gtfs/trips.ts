import { isDeepStrictEqual } from 'node:util';
import { DAY } from '@offline-transit/timetable/time';
import type { Calendar } from './calendars';
import { LIMITS, overLimit } from './limits';
import type { GtfsRoute } from './routes';
import { readTable, type Reading } from './table';

/** One row of trips.txt. */
export interface GtfsTripRow {
  route: GtfsRoute;
  headsign: string;
  direction: 0 | 1 | null;
  shapeId: string;
}

export interface Frequency {
  start: number;
  headway: number;
  count: number;
  exact: boolean;
}

export interface GtfsTrip {
  id: string;
  /** Its position among the feed's trips. */
  index: number;
  /** By service. Empty where the trip is dropped. */
  tripRows: Map<Calendar, GtfsTripRow>;
  /** The route of each of its other rows, by the row's content. */
  lostRows: Map<string, GtfsRoute | undefined> | null;
  /** Null for a trip that runs once, at its own times. */
  frequencies: Frequency[] | null;
}

/** By id. */
export async function readTrips(
  reading: Reading,
  routes: Map<string, GtfsRoute>,
  calendars: Map<string, Calendar>,
): Promise<Map<string, GtfsTrip>> {
  const { notes } = reading;
  const trips = new Map<string, GtfsTrip>();
  await readTable(
    reading,
    {
      file: 'trips.txt',
      essential: true,
      required: ['trip_id', 'route_id', 'service_id'],
      optional: ['trip_headsign', 'direction_id', 'shape_id'],
    },
    (row) => {
      const id = row.trip_id.id();
      const trip: GtfsTrip = trips.get(id) ?? {
        id,
        index: trips.size,
        tripRows: new Map(),
        lostRows: null,
        frequencies: null,
      };
      trips.set(id, trip);
      const route = routes.get(row.route_id.text());
      const calendar = calendars.get(row.service_id.text());
      if (!route || !calendar) {
        const key = JSON.stringify([
          row.route_id.text(),
          row.service_id.text(),
        ]);
        (trip.lostRows ??= new Map()).set(key, route);
      }
      if (!route) return notes.add('unknownRoute', row.route_id.shown());
      if (!calendar) return notes.add('unknownService', row.service_id.shown());

      const tripRow: GtfsTripRow = {
        route,
        headsign: row.trip_headsign.name(),
        direction: row.direction_id.optionalCode(1) as GtfsTripRow['direction'],
        shapeId: row.shape_id.text(),
      };
      const earlier = trip.tripRows.get(calendar);
      if (!earlier) {
        if (trip.tripRows.size === 1) notes.add('severalServices', id);
        trip.tripRows.set(calendar, tripRow);
      } else if (isDeepStrictEqual(earlier, tripRow)) {
        notes.add('repeatedRow', id);
      } else {
        throw row.trip_id.error(
          `an earlier, different row has the id ${row.trip_id.shown()} and the same service`,
        );
      }
    },
  );
  await readFrequencies(reading, trips);
  return trips;
}

async function readFrequencies(
  reading: Reading,
  trips: Map<string, GtfsTrip>,
): Promise<void> {
  const { notes } = reading;
  let expanded = 0;
  await readTable(
    reading,
    {
      file: 'frequencies.txt',
      required: ['trip_id', 'start_time', 'end_time', 'headway_secs'],
      optional: ['exact_times'],
    },
    (row) => {
      const trip = trips.get(row.trip_id.text());
      if (!trip) return notes.add('unknownTrip', row.trip_id.shown());
      const start = row.start_time.time();
      let end = row.end_time.time();
      if (restartsAtMidnight(start, end)) {
        notes.add('pastMidnight', `trip ${trip.id}`);
        end += DAY;
      }
      if (end < start) row.end_time.refuse('a time after start_time');
      if (end === start) notes.add('emptyFrequency', `trip ${trip.id}`);
      const headway = row.headway_secs.optionalInteger(7 * DAY);
      if (!headway) row.headway_secs.refuse('whole seconds, from 1 to a week');

      const count = Math.ceil((end - start) / headway);
      expanded += count * trip.tripRows.size;
      if (expanded > LIMITS.trips) {
        const limit = overLimit(LIMITS.trips, 'trips');
        throw row.headway_secs.error(`frequencies expand to ${limit}`);
      }
      const exact = row.exact_times.optionalCode(1) === 1;
      (trip.frequencies ??= []).push({ start, headway, count, exact });
    },
  );
}

/** True for 23:58 then 00:03, from a publisher who never writes 24:03. */
export function restartsAtMidnight(earlier: number, later: number): boolean {
  return earlier - later > DAY / 2 && later + DAY >= earlier;
}
