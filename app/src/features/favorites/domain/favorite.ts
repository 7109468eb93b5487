import {
  lineRef,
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

type Subject<S, L> =
  | {
      kind: 'station';
      station: S;
      mode: Mode;
      /** Stop Schedule's filter. */
      line?: L;
    }
  | { kind: 'line'; line: L }
  | { kind: 'route'; from: S; to: S; mode: Mode };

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
      const from = await rematchStation(timetable, ref.from, ref.mode);
      const to = await rematchStation(timetable, ref.to, ref.mode);
      return from && to && { ...ref, from, to };
    }
  }
}

function identity(target: FavoriteTarget): string {
  if (target.kind === 'station') return target.station.id;
  if (target.kind === 'line') return target.line.id;
  return JSON.stringify([target.from.id, target.to.id]);
}

/** The same kind and stops. A to B differs from B to A. */
export function isSame(
  a: FavoriteTarget,
  b: FavoriteTarget | undefined,
): boolean {
  return a.kind === b?.kind && identity(a) === identity(b);
}
