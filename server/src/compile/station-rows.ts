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
import type { GtfsStop } from '../gtfs/stops';
import { getOrAdd, indexesOf } from './collections';
import type { Geometry } from './geometry';
import { sortedBy } from './order';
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
  const linesAt = new Map<GtfsStop, Set<number>>();
  for (const { calls, line } of patterns) {
    for (const { stop } of calls) {
      getOrAdd(linesAt, stop, () => new Set()).add(line);
    }
  }
  const modesOf = (served: Iterable<number>): number =>
    [...served].reduce((bits, line) => bits | MODE_BITS[lines[line]!.mode], 0);
  const stopIds = indexesOf(
    stations.flatMap((s) => s.stops.map((t) => t.stop)),
  );

  return {
    stopIds,
    station: stations.map((station, id) => {
      const served = new Set(
        station.stops.flatMap(({ stop }) => [...linesAt.get(stop)!]),
      );
      return {
        ...describe(station),
        id,
        modes: modesOf(served),
        lines: pack(sortedBy(served, (line) => [line])),
      };
    }),
    stop: stations.flatMap(({ stops, name }, station) =>
      stops.map(({ feed, stop }) => ({
        id: stopIds.get(stop)!,
        station,
        modes: modesOf(linesAt.get(stop)!),
        ...spherePoint(stop),
        feed,
        sourceId: stop.id,
        parentId: stop.parent?.id ?? null,
        name: stop.name === name ? null : stop.name,
        code: stop.code || null,
        platform: stop.platform || null,
        heading: headingOf.get(stop) ?? null,
        lat: stop.lat,
        lon: stop.lon,
        wheelchair: stop.wheelchair,
      })),
    ),
    entrance: stations
      .flatMap(({ parents }) => parents)
      .flatMap(({ feed, parent }) =>
        sortedBy(parent.entrances, ({ lat, lon }) => [lat, lon]).map(
          (point) => ({ feed, parentId: parent.id, ...point }),
        ),
      ),
  };
}

function describe(
  station: Station,
): Omit<StationRow, 'id' | 'modes' | 'lines'> {
  const { publicId, name, lat, lon } = station;
  const parents = station.parents.map(({ parent }) => parent);
  const stops = station.stops.map(({ stop }) => stop);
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
