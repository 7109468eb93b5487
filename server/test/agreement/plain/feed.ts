import { readCalendar, type Calendar } from './calendar';
import { secondsOf } from './clock';
import { haversine } from './geo';
import { readLines, type PlainLine } from './lines';
import { groupBy, readRows, readStopTimesThrough, type Row } from './tables';

export interface PlainStop {
  id: string;
  name: string;
  parentId: string | undefined;
  lat: number;
  lon: number;
}

export interface PlainCall {
  stop: PlainStop;
  arrival: number;
  departure: number;
  interpolated: boolean;
  canBoard: boolean;
  canAlight: boolean;
  headsign: string;
}

export interface PlainTrip {
  line: PlainLine;
  routeId: string;
  calendar: Calendar;
  serviceIds: string[];
  /** Empty where the feed gives none. */
  direction: string;
  headsign: string;
  calls: PlainCall[];
  /** Each time that the trip is made, as seconds to add to its calls. */
  runs: { shift: number; inexact: boolean }[];
}

export interface FeedSource {
  path: string;
  /** Goes before each id, where several feeds are read together. */
  prefix: string;
  /** Reads only the trips that call at these stops. */
  through?: Set<string>;
}

/** How far along the trip each call is: as the feed says, if that is sound. */
function distancesAlong(rows: Row[], calls: PlainCall[]) {
  const given = rows.map((row) => parseFloat(row.shape_dist_traveled));
  const sound =
    given.every((value, i) => value >= (given[i - 1] ?? 0)) &&
    given.at(-1)! > given[0];
  if (sound) return given;
  let metres = 0;
  return calls.map(
    ({ stop }, i) => (metres += i && haversine(calls[i - 1].stop, stop)),
  );
}

function fillBlankTimes(rows: Row[], calls: PlainCall[]) {
  const along = distancesAlong(rows, calls);
  calls.forEach((call, i) => {
    if (!call.interpolated) return;
    const from = calls.findLastIndex((c, at) => at < i && !c.interpolated);
    const to = calls.findIndex((c, at) => at > i && !c.interpolated);
    const share =
      along[to] > along[from]
        ? (along[i] - along[from]) / (along[to] - along[from])
        : (i - from) / (to - from);
    const { departure } = calls[from];
    call.arrival = call.departure =
      departure + Math.round(share * (calls[to].arrival - departure));
  });
}

function callsOf(stopTimes: Row[], stops: Map<string, PlainStop>) {
  const rows = stopTimes
    .filter((row) => stops.has(row.stop_id))
    .sort((a, b) => +a.stop_sequence - +b.stop_sequence);
  const calls = rows.map((row, i): PlainCall => {
    const arrival = secondsOf(row.arrival_time || row.departure_time);
    return {
      stop: stops.get(row.stop_id)!,
      arrival: arrival!,
      departure: secondsOf(row.departure_time) ?? arrival!,
      interpolated: arrival === undefined,
      canBoard: i < rows.length - 1 && row.pickup_type !== '1',
      canAlight: i > 0 && row.drop_off_type !== '1',
      headsign: row.stop_headsign ?? '',
    };
  });
  if (calls.some((call) => call.interpolated)) fillBlankTimes(rows, calls);
  return calls;
}

function runsOf(calls: PlainCall[], frequencies: Row[] | undefined) {
  if (!frequencies) return [{ shift: 0, inexact: false }];
  const runs: PlainTrip['runs'] = [];
  for (const row of frequencies) {
    const end = secondsOf(row.end_time)!;
    for (let at = secondsOf(row.start_time)!; at < end; at += +row.headway_secs)
      runs.push({
        shift: at - calls[0].departure,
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
  if (namingNext < signed * 0.9) return;
  for (const { calls } of trips) for (const call of calls) call.headsign = '';
}

export function readFeed({ path, prefix, through }: FeedSource) {
  const calendar = readCalendar(path);
  const lines = readLines(path);
  const stopRows = readRows(path, 'stops.txt');
  const parents = new Set(
    stopRows.filter((r) => r.location_type === '1').map((r) => r.stop_id),
  );
  const stops = new Map(
    stopRows.map((row): [string, PlainStop] => [
      row.stop_id,
      {
        id: prefix + row.stop_id,
        name: row.stop_name,
        parentId: parents.has(row.parent_station)
          ? prefix + row.parent_station
          : undefined,
        lat: +row.stop_lat,
        lon: +row.stop_lon,
      },
    ]),
  );
  const byTrip = (rows: Row[]) => groupBy(rows, (row) => row.trip_id);
  const frequencies = byTrip(readRows(path, 'frequencies.txt'));
  const stopTimes = byTrip(
    through
      ? readStopTimesThrough(path, through)
      : readRows(path, 'stop_times.txt'),
  );

  const trips: PlainTrip[] = [];
  for (const [id, listings] of byTrip(readRows(path, 'trips.txt'))) {
    const rows = listings.filter(
      (row) =>
        lines.has(row.route_id) && calendar.serviceIds.has(row.service_id),
    );
    const calls = callsOf(stopTimes.get(id) ?? [], stops);
    if (rows.length === 0 || calls.length < 2) continue;
    trips.push({
      line: lines.get(rows[0].route_id)!,
      routeId: prefix + rows[0].route_id,
      calendar,
      serviceIds: rows.map((row) => row.service_id),
      direction: rows[0].direction_id ?? '',
      headsign: rows[0].trip_headsign ?? '',
      calls,
      runs: runsOf(calls, frequencies.get(id)),
    });
  }
  dropHeadsignsThatNameTheNextStop(trips);

  const timezone = readRows(path, 'agency.txt')[0].agency_timezone;
  return { timezone, calendar, trips };
}

export const runsOn = (trip: PlainTrip, date: string) =>
  trip.serviceIds.some((id) => trip.calendar.activeOn(date).has(id));
