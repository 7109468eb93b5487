import type {
  Translations,
  WheelchairCode,
} from '@offline-transit/timetable/format';
import type { Point } from '@offline-transit/timetable/geo';
import type { Cell } from './cell';
import { keepOnce } from './keep-once';
import { readTable } from './table';
import type { Translating } from './translator';

export const STOP = 0;
export const STATION = 1;
export const ENTRANCE = 2;
export const BOARDING_AREA = 4;

/** A row of stops.txt. */
export interface Location {
  id: string;
  name: string;
  translations: Translations;
  code: string;
  platform: string;
  type: number;
  parentId: string;
  position: Point | null;
  wheelchair: WheelchairCode;
}

/** Where a location is listed, and why it has no position, if it has none. */
export interface Listing {
  line: number;
  unplaced: { column: string; cause: string } | null;
}

export const SWAPPED = {
  column: 'stop_lat',
  cause: 'latitude and longitude look swapped',
};

/** Both by id. */
export async function readLocations(reading: Translating): Promise<{
  locations: Map<string, Location>;
  listings: Map<string, Listing>;
}> {
  const locations = new Map<string, Location>();
  const listings = new Map<string, Listing>();
  await readTable(
    reading,
    {
      file: 'stops.txt',
      essential: true,
      required: ['stop_id', 'stop_lat', 'stop_lon'],
      optional: [
        'stop_name',
        'stop_code',
        'platform_code',
        'location_type',
        'parent_station',
        'wheelchair_boarding',
      ],
    },
    (row, line) => {
      const id = row.stop_id.id();
      const position = positionOf(row.stop_lat, row.stop_lon);
      const unplaced = position
        ? null
        : whyUnplaced(row.stop_lat, row.stop_lon);
      listings.set(id, { line, unplaced });
      const name = row.stop_name.name();
      keepOnce(locations, row.stop_id, {
        id,
        name,
        translations: reading.translator.of('stop_name', name, id),
        code: row.stop_code.name(),
        platform: row.platform_code.name(),
        type: row.location_type.optionalCode(BOARDING_AREA) ?? STOP,
        parentId: row.parent_station.text(),
        position,
        wheelchair: row.wheelchair_boarding.wheelchair(),
      });
    },
  );
  return { locations, listings };
}

/** Null where a cell is blank, no number or out of range, and for 0,0. */
export function positionOf(latCell: Cell, lonCell: Cell): Point | null {
  const lat = latCell.optionalNumber();
  const lon = lonCell.optionalNumber();
  const inRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return inRange && (lat || lon) ? { lat, lon } : null;
}

function whyUnplaced(lat: Cell, lon: Cell): Listing['unplaced'] {
  if (positionOf(lon, lat)) return SWAPPED;
  for (const [column, cell, most] of [
    ['stop_lat', lat, 90],
    ['stop_lon', lon, 180],
  ] as const) {
    if (Math.abs(cell.optionalNumber()) <= most) continue;
    return { column, cause: cell.mismatch(`degrees from -${most} to ${most}`) };
  }
  return { column: 'stop_lat', cause: 'the position is 0,0' };
}
