import {
  lineRef,
  linesOf,
  rematchLine,
  rematchStation,
  stationRef,
  type Line,
  type LineRef,
  type Mode,
  type Station,
  type StationRef,
  type Timetable,
} from '@offline-transit/timetable/queries';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { rematchInAnyMode } from '@/core/domain';

type Subject<S, L> =
  | {
      kind: 'station';
      station: S;
      mode: Mode;
      /** Stop Schedule's filter. */
      line?: L;
    }
  | { kind: 'line'; line: L }
  | { kind: 'route'; from: S; to: S; mode: Mode | 'all' };

/** What a star stands for, in the open schedule. */
export type FavoriteTarget = Subject<Station, Line>;
/** The same, in a form that outlives that schedule. */
export type FavoriteRef = Subject<StationRef, LineRef>;

export interface Favorite {
  id: string;
  sortOrder: number;
  createdAt: string;
  ref: FavoriteRef;
}

export function stationsOf(target: FavoriteTarget): Station[] {
  if (target.kind === 'line') return [];
  return target.kind === 'route' ? [target.from, target.to] : [target.station];
}

export function refOf(target: FavoriteTarget): FavoriteRef {
  switch (target.kind) {
    case 'station':
      return {
        ...target,
        station: stationRef(target.station),
        line: target.line && lineRef(target.line),
      };
    case 'line':
      return { ...target, line: lineRef(target.line) };
    case 'route':
      return {
        ...target,
        from: stationRef(target.from),
        to: stationRef(target.to),
      };
  }
}

/** Undefined where the schedule no longer serves it. */
export async function rematch(
  timetable: Timetable,
  ref: FavoriteRef,
): Promise<FavoriteTarget | undefined> {
  switch (ref.kind) {
    case 'station': {
      const station = await rematchStation(timetable, ref.station, ref.mode);
      const same = ref.line && rematchLine(timetable, ref.line);
      // Where its line no longer calls, the whole station stands in.
      const line = station?.lines.find((each) => each === same);
      return station && { ...ref, station, line };
    }
    case 'line': {
      const line = rematchLine(timetable, ref.line);
      return line && { ...ref, line };
    }
    case 'route': {
      const { mode } = ref;
      const [from, to] = await Promise.all(
        [ref.from, ref.to].map((end) =>
          mode === 'all'
            ? rematchInAnyMode(timetable, end)
            : rematchStation(timetable, end, mode),
        ),
      );
      return from && to && { ...ref, from, to };
    }
  }
}

/** Equal for targets that open the same times. A to B differs from B to A. */
function identity(target: FavoriteTarget): string {
  switch (target.kind) {
    case 'station': {
      const { station, mode, line } = target;
      // A station's only line filters nothing.
      const filter = linesOf(station, mode).length > 1 ? line?.id : undefined;
      return JSON.stringify([target.kind, mode, station.id, filter]);
    }
    case 'line':
      return JSON.stringify([target.kind, target.line.id]);
    case 'route': {
      const { from, to, mode } = target;
      return JSON.stringify([target.kind, mode, from.id, to.id]);
    }
  }
}

export function isSame(
  a: FavoriteTarget,
  b: FavoriteTarget | undefined,
): boolean {
  return !!b && identity(a) === identity(b);
}

/** By a favorite's id, what it is in the open schedule, if served. */
export type Targets = Map<string, FavoriteTarget | undefined>;

/**
 * Of favorites that a schedule has made one, as by joining their stations, the
 * first stands for all. The rest stay stored, since another may part them again.
 */
export function withoutTwins(
  favorites: readonly Favorite[],
  targets: Targets | null | undefined,
): Favorite[] {
  return uniqBy(favorites, ({ id }) => {
    const target = targets?.get(id);
    return target ? identity(target) : id;
  });
}
