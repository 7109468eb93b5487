import { readRows } from './tables';

export interface PlainStop {
  id: string;
  name: string;
  code?: string;
  parent?: PlainStop;
  lat: number;
  lon: number;
  placed: boolean;
  wheelchair: boolean | null;
}

export const accessOf = (code?: string) =>
  code === '1' ? true : code === '2' ? false : null;

/** Each row of `stops.txt`, by the feed's own id. */
export function readStops(feed: string, prefix: string) {
  const rows = readRows(feed, 'stops.txt');
  const stops = new Map(
    rows.map((row): [string, PlainStop] => [
      row.stop_id,
      {
        id: prefix + row.stop_id,
        name: row.stop_name,
        code: row.stop_code,
        wheelchair: accessOf(row.wheelchair_boarding),
        lat: +row.stop_lat,
        lon: +row.stop_lon,
        placed:
          Math.abs(+row.stop_lat) <= 90 && !!(+row.stop_lat || +row.stop_lon),
      },
    ]),
  );
  const parentIds = new Set(
    rows.filter((row) => row.location_type === '1').map((row) => row.stop_id),
  );
  for (const row of rows.filter((row) => parentIds.has(row.parent_station))) {
    const stop = stops.get(row.stop_id)!;
    stop.parent = stops.get(row.parent_station)!;
    stop.wheelchair ??= stop.parent.wheelchair;
    const { lat, lon, placed } = stop.placed ? stop : stop.parent;
    Object.assign(stop, { lat, lon, placed });
  }
  return stops;
}
