import { DERIVED_STATION, qualifiedId } from '../format/ids';
import type { Station, StationStops } from '../network/station';
import { stationHolding } from '../tables/stations';
import { stopsOf } from '../tables/stops';
import type { Timetable } from '../tables/timetable';

/** The station that a station's, a parent's or a stop's id is in. */
export async function findStation(
  timetable: Timetable,
  id: string,
): Promise<Station | undefined> {
  const { feeds } = timetable.header;
  const derived = id.startsWith(DERIVED_STATION);
  for (const each of derived ? [id, id.slice(DERIVED_STATION.length)] : [id]) {
    for (const feed of feeds.keys()) {
      const prefix = qualifiedId(feeds, feed, '');
      if (!each.startsWith(prefix)) continue;
      const sourceId = each.slice(prefix.length);
      const station = await stationHolding(timetable, feed, sourceId);
      if (station) return station;
    }
  }
  return undefined;
}

/** A stop's id gives that stop, and a station's all of its stops. */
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
