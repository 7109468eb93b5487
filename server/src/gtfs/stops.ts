import type { Placeable, Point } from '@offline-transit/timetable/geo';
import { compact, memoize, uniq } from 'es-toolkit';
import {
  BOARDING_AREA,
  ENTRANCE,
  STATION,
  STOP,
  readLocations,
  type Listing,
  type Location,
} from './locations';
import type { NoteKind } from './notes';
import type { Translating } from './translator';

export interface ParentStation extends Omit<
  Location,
  'type' | 'parentId' | 'platform'
> {
  feed: number;
  entrances: Point[];
}

/** A stop that trips call at, with what it inherits from its parent. */
export interface GtfsStop
  extends Placeable, Omit<Location, 'type' | 'parentId' | 'position'> {
  /** Its feed's index among those built together, once they are joined. */
  feed: number;
  parent: ParentStation | null;
}

/** A stop before its position is settled; see `placeStops`. */
export interface CalledStop extends Listing {
  stop: GtfsStop;
  /** Its own, its platform's and its parent's, as far as they have one. */
  positions: Point[];
}

export interface Stops {
  /**
   * The stop for a call, or undefined for an unknown id. Faults in the rest of
   * the table then cost nothing.
   */
  calledAt(id: string): GtfsStop | undefined;
  /** All that `calledAt` has given. */
  called: CalledStop[];
  parentOf(id: string): ParentStation | null;
  /** The stops among `called` that an id stands for: itself, and those inside it. */
  within(id: string): GtfsStop[];
  /** By id. */
  locations: Map<string, Location>;
}

export async function readStops(reading: Translating): Promise<Stops> {
  const { notes } = reading;
  const { locations, listings } = await readLocations(reading);
  const called: CalledStop[] = [];
  const within = memoize<Stops['within']>(() => []);
  const parents = new Map<string, ParentStation>();
  for (const location of locations.values()) {
    if (location.type !== STATION) continue;
    parents.set(location.id, { ...location, feed: 0, entrances: [] });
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
    const listing = listings.get(id)!;
    const note = (kind: NoteKind, column: string): void =>
      notes.at(
        kind,
        { file: 'stops.txt', line: listing.line, column },
        `stop ${id}`,
      );
    if (!parent && (platform ?? own).parentId)
      note('badParent', 'parent_station');
    if (!own.name) note('namelessStop', 'stop_name');
    const positions = compact([own, platform, parent].map((l) => l?.position));
    const namer = [own, platform, parent].find((each) => each?.name) ?? own;
    const stop: GtfsStop = {
      id,
      feed: 0,
      name: namer.name || own.code || id,
      translations: namer.translations,
      code: own.code,
      platform: own.platform || platform?.platform || '',
      wheelchair:
        own.wheelchair || platform?.wheelchair || parent?.wheelchair || 0,
      parent,
      lat: positions[0]?.lat ?? 0,
      lon: positions[0]?.lon ?? 0,
      placed: positions.length > 0,
    };
    called.push({ stop, positions, ...listing });
    const outer = compact([own, platform, parent]).map((each) => each.id);
    for (const each of uniq(outer)) within(each).push(stop);
    return stop;
  }

  return { calledAt, called, parentOf, within, locations };
}
