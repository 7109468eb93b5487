// Finds lines and stops by what riders call them, and failing that by id.
import {
  foldCode,
  foldWords,
  qualifiedId,
} from '@offline-transit/timetable/format';
import {
  findLine,
  findStops,
  stationsMatching,
  stopsOf,
  type Line,
  type Station,
  type StationStops,
  type Timetable,
} from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import { compact, uniq, uniqBy } from 'es-toolkit';
import type { Name } from './alert';

/** The search puts exact codes and names first. */
const MOST_NAMESAKES = 25;

interface Scope {
  timetable: Timetable;
  /** The one feed that the source is tied to, if any. */
  feed: string | undefined;
  date: IsoDate;
}

/** A station, or one of its stops. */
export interface Place extends StationStops {
  id: string;
}

/** What the ids of each feed in scope start with. */
function prefixesOf({ timetable: { header }, feed }: Scope): string[] {
  return header.feeds.flatMap(({ id }, at) =>
    !feed || id === feed ? qualifiedId(header.feeds, at, '') : [],
  );
}

/** An id may be written with its feed, as `bus:12`, or without. */
function idsOf(scope: Scope, name: Name): string[] {
  const id = typeof name === 'string' ? name : name.id;
  return ['', ...prefixesOf(scope)].map((prefix) => prefix + id);
}

export function linesOfFeed(scope: Scope): Line[] {
  const prefixes = prefixesOf(scope);
  return scope.timetable.lines.filter(({ routeIds }) =>
    routeIds.some((id) => prefixes.some((prefix) => id.startsWith(prefix))),
  );
}

/** By label, else by long name, else by id. Only case is forgiven: "M1+" is not "M1". */
export function linesCalled(scope: Scope, name: Name): Line[] {
  const key = (text: string): string => text.normalize().toLowerCase();
  const called = (by: 'label' | 'longName'): Line[] =>
    typeof name === 'string'
      ? linesOfFeed(scope).filter((line) => key(line[by]) === key(name))
      : [];
  const { timetable, date } = scope;
  const byId = idsOf(scope, name).map((id) => findLine(timetable, id, date));
  const ways = [called('label'), called('longName'), uniq(compact(byId))];
  return ways.find((lines) => lines.length > 0) ?? [];
}

/** By name or code, else by id. */
export async function stopsCalled(scope: Scope, name: Name): Promise<Place[]> {
  const signed = typeof name === 'string' ? await signedAs(scope, name) : [];
  if (signed.length > 0) return signed;
  const byId = idsOf(scope, name).map(async (id) => {
    const found = await findStops(scope.timetable, id, scope.date);
    return found ? { ...found, id } : [];
  });
  return uniqBy((await Promise.all(byId)).flat(), ({ id }) => id);
}

async function signedAs(scope: Scope, text: string): Promise<Place[]> {
  const { timetable } = scope;
  const key = (name: string): string => foldWords(name).join(' ');
  const isIt = ({ name, code }: Pick<Station, 'name' | 'code'>): boolean =>
    key(name) === key(text) || (!!code && foldCode(code) === foldCode(text));
  const search = { mode: 'all', text, limit: MOST_NAMESAKES } as const;
  const lines = new Set(linesOfFeed(scope));
  const places = (await stationsMatching(timetable, search))
    .filter((station) => station.lines.some((line) => lines.has(line)))
    .map(async (station) => {
      const all = await stopsOf(timetable, station);
      if (isIt(station)) return { id: station.id, station, stops: all };
      const stops = all.filter(isIt);
      return stops[0] ? { id: stops[0].id, station, stops } : [];
    });
  return (await Promise.all(places)).flat();
}
