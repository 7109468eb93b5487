import type { WheelchairCode } from '@offline-transit/timetable/format';
import type { Point } from '@offline-transit/timetable/geo';
import type { Cell } from './cell';
import { FeedError, type FeedPlace } from './feed-error';
import { keepOnce } from './keep-once';
import { readTable, type Reading } from './table';

const STOP = 0;
const STATION = 1;
const ENTRANCE = 2;
const BOARDING_AREA = 4;

interface Location {
  id: string;
  name: string;
  code: string;
  platform: string;
  type: number;
  parentId: string;
  position: Point | null;
  wheelchair: WheelchairCode;
}

export interface ParentStation extends Location {
  feed: number;
  entrances: Point[];
}

/** A stop that trips call at, with what it inherits from its parent. */
export interface GtfsStop
  extends Point, Omit<Location, 'type' | 'parentId' | 'position'> {
  /** Its feed's index among those built together. */
  feed: number;
  parent: ParentStation | null;
}

export interface Stops {
  /**
   * The stop for a call, or undefined for an unknown id. Faults in the rest of
   * the table then cost nothing.
   *
   * @throws FeedError where neither the stop nor its parent has a position.
   */
  calledAt(id: string): GtfsStop | undefined;
  parentOf(id: string): ParentStation | null;
  ids(): Iterable<string>;
}

export async function readStops(
  reading: Reading,
  feed: number,
): Promise<Stops> {
  const { notes } = reading;
  const { locations, unplaced } = await readLocations(reading);
  const parents = new Map<string, ParentStation>();
  for (const location of locations.values()) {
    if (location.type !== STATION) continue;
    parents.set(location.id, { ...location, feed, entrances: [] });
  }
  for (const { type, parentId, position } of locations.values()) {
    if (type !== ENTRANCE || !position) continue;
    parents.get(parentId)?.entrances.push(position);
  }

  /** A boarding area belongs to a platform, and so to that one's station. */
  function platformOf({ type, parentId }: Location): Location | undefined {
    const outer = type === BOARDING_AREA ? locations.get(parentId) : undefined;
    return outer?.type === STOP ? outer : undefined;
  }

  /** Trips may call at a station itself, which is then its own parent. */
  function parentOf(id: string): ParentStation | null {
    const location = locations.get(id);
    if (!location) return null;
    const { parentId } = platformOf(location) ?? location;
    return parents.get(id) ?? parents.get(parentId) ?? null;
  }

  function calledAt(id: string): GtfsStop | undefined {
    const own = locations.get(id);
    if (!own) return undefined;
    const platform = platformOf(own);
    const parent = parentOf(id);
    const position = own.position ?? platform?.position ?? parent?.position;
    if (!position) {
      throw new FeedError(...unplaced.get(id)!);
    }
    if (!parent && (platform ?? own).parentId) {
      notes.add('badParent', `stop ${id}`);
    }
    if (!own.position) notes.add('borrowedPosition', `stop ${id}`);
    if (!own.name) notes.add('namelessStop', id);
    return {
      id,
      feed,
      name: own.name || platform?.name || parent?.name || own.code || id,
      code: own.code,
      platform: own.platform || platform?.platform || '',
      wheelchair: own.wheelchair || parent?.wheelchair || 0,
      parent,
      ...position,
    };
  }

  return { calledAt, parentOf, ids: () => locations.keys() };
}

type Unplaced = [place: FeedPlace, reason: string];

async function readLocations(reading: Reading): Promise<{
  locations: Map<string, Location>;
  unplaced: Map<string, Unplaced>;
}> {
  const locations = new Map<string, Location>();
  const unplaced = new Map<string, Unplaced>();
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
      if (!position) {
        const [column, most] =
          Math.abs(row.stop_lat.optionalNumber()) <= 90
            ? (['stop_lon', 180] as const)
            : (['stop_lat', 90] as const);
        const reason = row[column].mismatch(`degrees from -${most} to ${most}`);
        const place = { feed: reading.feed, file: 'stops.txt', line, column };
        unplaced.set(id, [place, reason]);
      }
      keepOnce(locations, row.stop_id, {
        id,
        name: row.stop_name.name(),
        code: row.stop_code.name(),
        platform: row.platform_code.name(),
        type: row.location_type.optionalCode(BOARDING_AREA) ?? STOP,
        parentId: row.parent_station.text(),
        position,
        wheelchair: (row.wheelchair_boarding.optionalCode(2) ??
          0) as WheelchairCode,
      });
    },
  );
  return { locations, unplaced };
}

/** Null where either cell is blank, no number or out of range. */
export function positionOf(latCell: Cell, lonCell: Cell): Point | null {
  const lat = latCell.optionalNumber();
  const lon = lonCell.optionalNumber();
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}
