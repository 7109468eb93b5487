import { qualifiedId } from '../format/ids';
import { MODE_BITS, type Mode } from '../format/modes';
import { wheelchairOf, type EntranceRow, type StopRow } from '../format/rows';
import { METRES_PER_DEGREE, spherePoint, type Point } from '../geo/distance';
import type { Station, Stop } from '../network/station';
import type { Instant } from '../time/dates';
import { boardingSql } from './boarding';
import { joined, oneOf, where, type Condition } from './sql';
import { inLanguageSql, modesOf, stationsByRow } from './stations';
import type { Timetable } from './timetable';

type SelectedStop = StopRow & { shown: string | null; boardingModes: number };

/** @param known Their station, where the caller has it. */
async function selectStops(
  timetable: Timetable,
  { sql, params }: Condition,
  known?: Station,
): Promise<Stop[]> {
  const { feeds } = timetable.header;
  const rows = await timetable.sql.all<SelectedStop>(
    `SELECT id, station, modes, feed, sourceId, parentId, name, code, platform,
       heading, lat, lon, wheelchair, placed, servedFrom, servedUntil,
       ${boardingSql(timetable).bits} AS boardingModes,
       ${inLanguageSql(timetable, 'stopTranslations', 'name')} AS shown
     FROM stop WHERE ${sql}`,
    params,
  );
  const stationRows = rows.map((row) => row.station);
  const stations = known ? null : await stationsByRow(timetable, stationRows);
  return rows.map((row) => {
    const station = known ?? stations!.get(row.station)!;
    return {
      row: row.id,
      id: qualifiedId(feeds, row.feed, row.sourceId),
      station,
      parentId: row.parentId && qualifiedId(feeds, row.feed, row.parentId),
      name: row.shown ?? station.name,
      signedName: row.name ?? station.signedName,
      code: row.code,
      platform: row.platform,
      heading: row.heading,
      lat: row.lat,
      lon: row.lon,
      placed: row.placed === 1,
      servedFrom: row.servedFrom ?? -Infinity,
      servedUntil: row.servedUntil ?? Infinity,
      modes: modesOf(row.modes),
      boardingModes: modesOf(row.boardingModes),
      wheelchair: wheelchairOf(row.wheelchair),
    };
  });
}

/** Leaves out the stops that only another time's edition has. */
const servedAt = (at: Instant | undefined): Condition =>
  at === undefined
    ? where('1')
    : where(
        '? BETWEEN ifnull(servedFrom, ?) AND ifnull(servedUntil, ?)',
        at,
        at,
        at,
      );

/** Every stop of a station, in every mode. */
export function stopsOf(
  timetable: Timetable,
  station: Station,
): Promise<Stop[]> {
  return selectStops(timetable, where('station = ?', station.row), station);
}

export async function stopsByRow(
  timetable: Timetable,
  rows: readonly number[],
): Promise<Map<number, Stop>> {
  const stops = await selectStops(timetable, oneOf('id', rows));
  return new Map(stops.map((stop) => [stop.row, stop]));
}

export interface StopsNear {
  from: Point;
  mode: Mode;
  count: number;
  /** How far north and south to look. */
  metres: number;
  /** How many of the nearest stops to look among; -1 for all. */
  among: number;
  at?: Instant;
  /** Measures to stops without departures too. */
  arrivals?: boolean;
}

/**
 * A mode's stops at the `count` stations that have the nearest stops with
 * departures. SQLite ranks them to within millimetres.
 */
export function stopsNear(
  timetable: Timetable,
  { from, mode, count, metres, among, at, arrivals }: StopsNear,
): Promise<Stop[]> {
  const degrees = metres / METRES_PER_DEGREE;
  const band = [from.lat - degrees, from.lat + degrees];
  const { x, y, z } = spherePoint(from);
  const usable = joined('AND', [
    where('placed AND modes & ?', MODE_BITS[mode]),
    servedAt(at),
  ]);
  // The `+ 0.0` keeps the squares from overflowing as integers. The inner LIMIT
  // keeps the ranking apart, so calls are read only until there are enough.
  const sql = `${usable.sql} AND station IN (
       SELECT DISTINCT station FROM (
         SELECT id, station, modes FROM stop
         WHERE lat BETWEEN ? AND ? AND ${usable.sql}
         ORDER BY (x - ? + 0.0) * (x - ?) + (y - ? + 0.0) * (y - ?)
           + (z - ? + 0.0) * (z - ?), station
         LIMIT ?) AS stop
       WHERE ${arrivals ? 1 : boardingSql(timetable)[mode]} LIMIT ?)`;
  const ranking = [x, x, y, y, z, z, among, count];
  const params = [...usable.params, ...band, ...usable.params, ...ranking];
  return selectStops(timetable, { sql, params });
}

/** The entrances of a stop's parent station. */
export function entrancesOf(
  { sql }: Timetable,
  stop: Stop,
): Promise<EntranceRow[]> {
  return sql.all(
    `SELECT entrance.* FROM stop JOIN entrance USING (parentId, feed)
     WHERE stop.id = ?`,
    [stop.row],
  );
}
