import { readCalendar, type Calendar } from './calendar';
import { callsOf, type PlainCall } from './calls';
import { secondsOf } from './clock';
import { readLines, type PlainLine } from './lines';
import { haltsOf, passingPointsOf } from './passing-points';
import { readStopTimes } from './stop-times';
import { accessOf, readStops, type PlainStop } from './stops';
import { groupBy } from './lists';
import { readRows, type Row } from './tables';
import { readTransfers } from './transfers';

/** The trips of a line that call at the same stops under one direction id. */
export interface PlainPattern {
  line: PlainLine;
  /** Empty where the feed gives none. */
  directionId: string;
  stops: PlainStop[];
  /** Those at which any of its trips picks up. */
  pickupIds: Set<string>;
  tripCount: number;
}

export interface PlainTrip {
  /** With the feed's prefix, as `routeId` and `blockId` are. */
  id: string;
  routeId: string;
  blockId: string | undefined;
  line: PlainLine;
  calendar: Calendar;
  serviceIds: string[];
  pattern: PlainPattern;
  headsign: string;
  name: string | null;
  wheelchair: boolean | null;
  calls: PlainCall[];
  /** Each time that the trip is made, as seconds to add to its calls. */
  runs: { shift: number; inexact: boolean }[];
  byFrequency: boolean;
  /** Every date that it runs on. */
  dates: () => Set<string>;
  /** Undefined where the feed's own first or last row is no call. */
  firstStop: PlainStop | undefined;
  lastStop: PlainStop | undefined;
}

export interface FeedSource {
  path: string;
  /** Goes before each id, where several feeds are read together. */
  prefix: string;
  /** Reads the times of only the trips that call at these stops. */
  through?: Set<string>;
  /** In place of its own, where editions share their stops. */
  stops?: Map<string, PlainStop>;
}

function runsOf(firstDeparture: number, frequencies: Row[] | undefined) {
  if (!frequencies) return [{ shift: 0, inexact: false }];
  const runs: PlainTrip['runs'] = [];
  for (const row of frequencies) {
    const end = secondsOf(row.end_time)!;
    for (let at = secondsOf(row.start_time)!; at < end; at += +row.headway_secs)
      runs.push({
        shift: at - firstDeparture,
        inexact: row.exact_times !== '1',
      });
  }
  return runs;
}

function dropHeadsignsThatNameTheNextStop(trips: PlainTrip[]) {
  let signed = 0;
  let namingNext = 0;
  for (const { calls } of trips) {
    calls.slice(0, -1).forEach(({ headsign }, i) => {
      if (headsign) signed++;
      if (headsign === calls[i + 1].stop.name) namingNext++;
    });
  }
  if (signed === 0 || namingNext < signed * 0.9) return;
  for (const { calls } of trips) for (const call of calls) call.headsign = '';
}

export function readFeed({ path, prefix, through, stops }: FeedSource) {
  const calendar = readCalendar(path);
  const lines = readLines(path);
  stops ??= readStops(path, prefix);
  const byTrip = (rows: Row[]) => groupBy(rows, (row) => row.trip_id);
  const frequencies = byTrip(readRows(path, 'frequencies.txt'));
  const stopTimes = readStopTimes(path, through);

  const listed = byTrip(
    readRows(path, 'trips.txt').filter(
      (row) =>
        lines.has(row.route_id) &&
        calendar.serviceIds.has(row.service_id) &&
        stopTimes.has(row.trip_id),
    ),
  );
  const passed = passingPointsOf(
    [...listed.keys()].map((id) => stopTimes.get(id)!),
    stops,
  );

  const patterns = new Map<string, PlainPattern>();
  const trips: PlainTrip[] = [];
  for (const [id, listings] of listed) {
    const own = stopTimes.get(id)!;
    const halts = haltsOf(own, stops, passed);
    if (halts.every(({ ends }) => ends)) continue;

    const called = halts.map(({ stopId }) => stops.get(stopId)!);
    const line = lines.get(listings[0].route_id)!;
    const directionId = listings[0].direction_id ?? '';
    const ids = own.stopIds.filter((stopId) => !passed.has(stopId));
    const key = [line.key, directionId, ...ids].join('\n');
    if (!patterns.has(key)) {
      patterns.set(key, {
        line,
        directionId,
        stops: called,
        pickupIds: new Set(),
        tripCount: 0,
      });
    }
    const pattern = patterns.get(key)!;
    halts.forEach(({ canBoard }, i) => {
      if (canBoard) pattern.pickupIds.add(called[i].id);
    });
    const { calls, start = 0 } = own.rows
      ? callsOf(own.rows, halts, stops)
      : {};
    const runs = runsOf(start, frequencies.get(id));
    pattern.tripCount += runs.length * listings.length;
    if (!calls) continue;
    const { route_id, block_id } = listings[0];
    const serviceIds = listings.map((row) => row.service_id);
    const [firstStop, lastStop] = [0, -1].map((end) =>
      halts.at(end)!.stopId === own.stopIds.at(end)
        ? called.at(end)
        : undefined,
    );
    trips.push({
      id: prefix + id,
      routeId: prefix + route_id,
      blockId: block_id ? prefix + block_id : undefined,
      byFrequency: frequencies.has(id),
      line,
      pattern,
      calendar,
      serviceIds,
      dates: () => calendar.datesOf(serviceIds.join('\n')),
      firstStop,
      lastStop,
      headsign: listings[0].trip_headsign ?? '',
      name: listings[0].trip_short_name || null,
      wheelchair: accessOf(listings[0].wheelchair_accessible),
      calls,
      runs,
    });
  }
  dropHeadsignsThatNameTheNextStop(trips);

  return {
    timezone: readRows(path, 'agency.txt')[0].agency_timezone,
    trips,
    patterns: [...patterns.values()],
    transfers: readTransfers(path, prefix, {
      stops,
      routes: lines,
      trips: listed,
    }),
  };
}

export const runsOn = (trip: PlainTrip, date: string) =>
  trip.serviceIds.some((id) => trip.calendar.activeOn(date).has(id));
