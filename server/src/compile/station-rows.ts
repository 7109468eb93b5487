import {
  MODE_BITS,
  pack,
  searchCodes,
  searchTerms,
  type EntranceRow,
  type LineRecord,
  type StationRow,
  type StopRow,
} from '@offline-transit/timetable/format';
import { spherePoint } from '@offline-transit/timetable/geo';
import { memoize, sortBy } from 'es-toolkit';
import type { GtfsStop } from '../gtfs/stops';
import type { Geometry } from './geometry';
import type { Pattern } from './patterns';
import type { Station } from './stations';

export interface StationRows {
  station: StationRow[];
  stop: StopRow[];
  entrance: EntranceRow[];
  stopIds: Map<GtfsStop, number>;
}

export function stationRows(
  stations: Station[],
  patterns: Pattern[],
  lines: LineRecord[],
  { headingOf }: Geometry,
): StationRows {
  const linesAt = memoize<(stop: GtfsStop) => Set<number>>(() => new Set());
  for (const { calls, line } of patterns) {
    for (const { stop } of calls) linesAt(stop).add(line);
  }
  const modesOf = (served: Iterable<number>): number =>
    [...served].reduce((bits, line) => bits | MODE_BITS[lines[line]!.mode], 0);
  const stopIds = new Map(
    stations.flatMap((s) => s.stops).map((stop, id) => [stop, id]),
  );

  return {
    stopIds,
    station: stations.map((station, id) => {
      const served = new Set(station.stops.flatMap((s) => [...linesAt(s)]));
      return {
        ...describe(station),
        id,
        modes: modesOf(served),
        lines: pack([...served].sort((a, b) => a - b)),
      };
    }),
    stop: stations.flatMap(({ stops, name }, station) =>
      stops.map((stop) => ({
        id: stopIds.get(stop)!,
        station,
        modes: modesOf(linesAt(stop)),
        ...spherePoint(stop),
        feed: stop.feed,
        sourceId: stop.id,
        parentId: stop.parent?.id ?? null,
        name: stop.name === name ? null : stop.name,
        code: stop.code || null,
        platform: stop.platform || null,
        heading: headingOf(stop),
        lat: stop.lat,
        lon: stop.lon,
        wheelchair: stop.wheelchair,
      })),
    ),
    entrance: stations
      .flatMap(({ parents }) => parents)
      .flatMap(({ feed, id: parentId, entrances }) =>
        sortBy(entrances, ['lat', 'lon']).map((at) => ({
          feed,
          parentId,
          ...at,
        })),
      ),
  };
}

function describe(
  station: Station,
): Omit<StationRow, 'id' | 'modes' | 'lines'> {
  const { publicId, name, lat, lon, parents, stops } = station;
  const all = [...parents, ...stops];
  return {
    publicId,
    terms: searchTerms([...new Set([name, ...all.map((each) => each.name)])]),
    codes: searchCodes(all.map(({ code }) => code)),
    name,
    code:
      parents.find(({ code }) => code)?.code ||
      unanimous(stops.map(({ code }) => code)) ||
      null,
    lat,
    lon,
    wheelchair: unanimous(stops.map(({ wheelchair }) => wheelchair)) ?? 0,
  };
}

function unanimous<T>(values: T[]): T | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}
