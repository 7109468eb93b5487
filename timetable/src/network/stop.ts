import { qualifiedId } from '../format/ids';
import type { Mode } from '../format/modes';
import type { StopRow } from '../format/rows';
import type { Point } from '../geo/distance';
import type { Timetable } from '../timetable';
import { modesOf, wheelchairOf } from './station';
import type { Station } from './station';

/** A platform or a pole: one of the feed's stops. */
export interface Stop extends Point {
  /** Its place in this file alone. Never store it. */
  row: number;
  id: string;
  station: Station;
  /** The feed's own parent station. */
  parentId: string | null;
  name: string;
  code: string | null;
  platform: string | null;
  /** Degrees from north in which vehicles leave, where they agree. */
  heading: number | null;
  modes: Mode[];
  wheelchair: boolean | null;
}

export type PointRow = Omit<StopRow, 'x' | 'y' | 'z'>;

export const POINT_COLUMNS = `stop.id, stop.station, stop.modes, stop.feed,
  stop.sourceId, stop.parentId, stop.name, stop.code, stop.platform,
  stop.heading, stop.lat, stop.lon, stop.wheelchair`;

export function toStop(
  { header: { feeds } }: Timetable,
  row: PointRow,
  station: Station,
): Stop {
  return {
    row: row.id,
    id: qualifiedId(feeds, row.feed, row.sourceId),
    station,
    parentId:
      row.parentId === null ? null : qualifiedId(feeds, row.feed, row.parentId),
    name: row.name ?? station.name,
    code: row.code,
    platform: row.platform,
    heading: row.heading,
    lat: row.lat,
    lon: row.lon,
    modes: modesOf(row.modes),
    wheelchair: wheelchairOf(row.wheelchair),
  };
}

/** Every boarding point of a station, in every mode. */
export async function stopsOf(
  timetable: Timetable,
  station: Station,
): Promise<Stop[]> {
  const rows = await timetable.sql.all<PointRow>(
    `SELECT ${POINT_COLUMNS} FROM stop WHERE station = ?`,
    [station.row],
  );
  return rows.map((row) => toStop(timetable, row, station));
}
