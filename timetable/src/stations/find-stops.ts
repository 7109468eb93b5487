import { DERIVED_STATION, idsOn, qualifiedId } from '../format/ids';
import type { Station, StationStops } from '../network/station';
import { stopNamed, type NamedStop } from '../tables/stop-ids';
import { stopsOf } from '../tables/stops';
import type { Timetable } from '../tables/timetable';
import type { IsoDate } from '../time/dates';

async function lookUp(
  timetable: Timetable,
  id: string,
  date: IsoDate | undefined,
): Promise<[named: NamedStop, asId: string] | undefined> {
  const { feeds } = timetable.header;
  const derived = id.startsWith(DERIVED_STATION);
  for (const own of derived ? [id, id.slice(DERIVED_STATION.length)] : [id]) {
    for (const feed of feeds.keys()) {
      const prefix = qualifiedId(feeds, feed, '');
      if (!own.startsWith(prefix)) continue;
      for (const each of idsOn(feeds, own, date)) {
        const named = await stopNamed(
          timetable,
          feed,
          each.slice(prefix.length),
        );
        if (named) return [named, own === id ? each : id];
      }
    }
  }
  return undefined;
}

/**
 * The station that a station's, a parent's or a stop's id is in, in any edition.
 *
 * @param date Its edition decides where two mean different stops by the id.
 */
export async function findStation(
  timetable: Timetable,
  id: string,
  date?: IsoDate,
): Promise<Station | undefined> {
  return (await lookUp(timetable, id, date))?.[0].station;
}

/** A stop's id gives that stop, and a station's all of its stops. */
export async function findStops(
  timetable: Timetable,
  id: string,
  date?: IsoDate,
): Promise<StationStops | undefined> {
  const found = await lookUp(timetable, id, date);
  if (!found) return undefined;
  const [{ station, stopRow }, asId] = found;
  const stops = await stopsOf(timetable, station);
  const asked = stops.filter((s) => s.id === asId || s.row === stopRow);
  return { station, stops: asked.length > 0 ? asked : stops };
}
