import { DERIVED_STATION, qualifiedId } from '../format/ids';
import { stopsOf } from '../network/stop';
import type { Stop } from '../network/stop';
import { selectStations } from '../network/station';
import type { Station } from '../network/station';
import type { Timetable } from '../timetable';

/** A station, or just one of its boarding points. */
export interface StationStops {
  station: Station;
  stops: Stop[];
}

export async function wholeStation(
  timetable: Timetable,
  station: Station,
): Promise<StationStops> {
  return { station, stops: await stopsOf(timetable, station) };
}

/** The station that a station's, a parent's or a boarding point's id is in. */
export async function findStation(
  timetable: Timetable,
  id: string,
): Promise<Station | undefined> {
  const station = await stationHolding(timetable, id);
  if (station || !id.startsWith(DERIVED_STATION)) return station;
  return stationHolding(timetable, id.slice(DERIVED_STATION.length));
}

/** A boarding point's id gives that point, and a station's all of its points. */
export async function findStops(
  timetable: Timetable,
  id: string,
): Promise<StationStops | undefined> {
  const station = await findStation(timetable, id);
  if (!station) return undefined;
  const stops = await stopsOf(timetable, station);
  const asked = stops.filter((stop) => stop.id === id);
  return { station, stops: asked.length > 0 ? asked : stops };
}

async function stationHolding(
  timetable: Timetable,
  id: string,
): Promise<Station | undefined> {
  const { feeds } = timetable.header;
  for (const index of feeds.keys()) {
    const prefix = qualifiedId(feeds, index, '');
    if (!id.startsWith(prefix)) continue;
    const sourceId = id.slice(prefix.length);
    const [station] = await selectStations(
      timetable,
      `WHERE id = (SELECT station FROM stop
         WHERE feed = ? AND (sourceId = ? OR parentId = ?))`,
      [index, sourceId, sourceId],
    );
    if (station) return station;
  }
  return undefined;
}
