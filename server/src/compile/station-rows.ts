import {
  MODE_BITS,
  pack,
  searchCodes,
  searchTerms,
  type EntranceRow,
  type LineRecord,
  type StationRow,
  type StopAliasRow,
  type StopRow,
} from '@offline-transit/timetable/format';
import { metresBetween, spherePoint } from '@offline-transit/timetable/geo';
import { memoize, sortBy, sumBy, uniq, uniqBy } from 'es-toolkit';
import type { GtfsStop } from '../gtfs/stops';
import type { Geometry } from './geometry';
import type { JoinedFeed, StopAlias } from './joined-feed';
import type { Pattern } from './patterns';
import type { Station } from './stations';
import { jsonOf, merged, ranksOf } from './translations';
import { weeklyCalls } from './weekly-calls';

/** Far from every rider, for apps that know nothing of `placed`. */
const EARTH_CENTRE = { x: 0, y: 0, z: 0 };

/** An entrance that lies further from its station has a false position. */
const FURTHEST_ENTRANCE_M = 2000;

export interface StationRows {
  station: StationRow[];
  stop: StopRow[];
  stop_alias: StopAliasRow[];
  entrance: EntranceRow[];
  stopIds: Map<GtfsStop, number>;
}

export function stationRows(
  feeds: JoinedFeed[],
  stations: Station[],
  patterns: Pattern[],
  lines: LineRecord[],
  { headingOf }: Geometry,
): StationRows {
  const linesAt = memoize<(stop: GtfsStop) => Set<number>>(() => new Set());
  for (const { calls, line } of patterns) {
    for (const { stop } of calls) linesAt(stop).add(line);
  }
  const callsAt = weeklyCalls(feeds, patterns);
  const ranks = ranksOf(stations);
  const modesOf = (served: Iterable<number>): number =>
    [...served].reduce((bits, line) => bits | MODE_BITS[lines[line]!.mode], 0);
  const stopIds = new Map(
    stations.flatMap((s) => s.stops).map((stop, id) => [stop, id]),
  );
  const aliasesOf = (stop: GtfsStop): StopAlias[] =>
    feeds[stop.feed]!.stopAliases.get(stop)!;

  return {
    stopIds,
    station: stations.map((station, id) => {
      const served = new Set(station.stops.flatMap((s) => [...linesAt(s)]));
      return {
        ...describe(station, station.stops.flatMap(aliasesOf)),
        id,
        modes: modesOf(served),
        lines: pack([...served].sort((a, b) => a - b)),
        calls: Math.round(sumBy(station.stops, (s) => callsAt.get(s)!)),
        nameRanks: jsonOf(ranks[id]),
      };
    }),
    stop: stations.flatMap(({ stops, name }, station) =>
      stops.map((stop): StopRow => ({
        id: stopIds.get(stop)!,
        station,
        modes: modesOf(linesAt(stop)),
        ...(stop.placed ? spherePoint(stop) : EARTH_CENTRE),
        feed: stop.feed,
        sourceId: stop.id,
        parentId: stop.parent?.id ?? null,
        name: stop.name === name ? null : stop.name,
        stopTranslations:
          stop.name === name ? null : jsonOf(merged([stop.translations])),
        code: stop.code || null,
        platform: stop.platform || null,
        heading: headingOf(stop),
        lat: stop.lat,
        lon: stop.lon,
        wheelchair: stop.wheelchair,
        placed: stop.placed ? 1 : 0,
        servedFrom: aliasesOf(stop).at(-1)!.servedFrom,
        servedUntil: aliasesOf(stop)[0]!.servedUntil,
      })),
    ),
    stop_alias: [...stopIds].flatMap(([stop, row]) =>
      aliasRows(stop, row, aliasesOf(stop)),
    ),
    entrance: stations.flatMap(entranceRows),
  };
}

function aliasRows(
  stop: GtfsStop,
  row: number,
  aliases: StopAlias[],
): StopAliasRow[] {
  // The first is the stop's own.
  return uniqBy(aliases, ({ id, parentId }) => JSON.stringify([id, parentId]))
    .slice(1)
    .map(({ id, parentId }) => ({
      stop: row,
      feed: stop.feed,
      sourceId: id,
      parentId,
    }));
}

function entranceRows(station: Station): EntranceRow[] {
  return station.parents.flatMap(({ feed, id: parentId, entrances }) =>
    sortBy(entrances, ['lat', 'lon'])
      .filter((at) => metresBetween(at, station) <= FURTHEST_ENTRANCE_M)
      .map((at) => ({ feed, parentId, ...at })),
  );
}

function describe(
  station: Station,
  aliases: StopAlias[],
): Omit<StationRow, 'id' | 'modes' | 'lines' | 'calls' | 'nameRanks'> {
  const { publicId, name, translations, lat, lon, parents, stops } = station;
  const all = [...parents, ...aliases];
  const translated = [
    translations ?? {},
    ...all.map((each) => each.translations),
  ].flatMap(Object.values<string>);
  return {
    publicId,
    terms: searchTerms(
      uniq([name, ...all.map((each) => each.name), ...translated.sort()]),
    ),
    codes: searchCodes(all.map(({ code }) => code)),
    name,
    nameTranslations: jsonOf(translations),
    code:
      parents.find(({ code }) => code)?.code ||
      unanimous(stops.map(({ code }) => code)) ||
      null,
    lat,
    lon,
    placed: station.placed ? 1 : 0,
    wheelchair: unanimous(stops.map(({ wheelchair }) => wheelchair)) ?? 0,
  };
}

function unanimous<T>(values: T[]): T | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}
