import { metresBetween, walkMinutes } from '../geo/distance';
import type { Call } from '../network/pattern';
import type { Stop } from '../network/station';
import { callsByRow } from '../tables/patterns';
import { stopsByRow } from '../tables/stops';
import type { Timetable } from '../tables/timetable';
import { MINUTE } from '../time/dates';
import type { Way } from './ways';

const MINIMUM_CHANGE_MINUTES = 2;

/** A call at a station where a rider could change. */
export interface Interchange extends Call {
  way: Way;
  stop: Stop;
}

export function changeSeconds(from: Stop, to: Stop): number {
  const sameParent = from.parentId !== null && from.parentId === to.parentId;
  const walk = sameParent ? 0 : walkMinutes(metresBetween(from, to));
  return Math.max(MINIMUM_CHANGE_MINUTES, walk) * MINUTE;
}

interface Candidate {
  way: Way;
  position: number;
  station: number;
}

function candidates(
  ways: readonly Way[],
  usable: (way: Way, position: number) => boolean,
): Candidate[] {
  return ways.flatMap((way) =>
    way.stations
      .map((station, position) => ({ way, position, station }))
      .filter(({ position }) => usable(way, position)),
  );
}

/**
 * Where riders can get off a way from the origin, and on a way to the
 * destination, at the stations that both kinds share, bar those two.
 */
export async function loadInterchanges(
  timetable: Timetable,
  leaving: readonly Way[],
  reaching: readonly Way[],
  endStations: readonly number[],
): Promise<{ off: Interchange[]; on: Interchange[] }> {
  const after = candidates(leaving, (way, at) => at > way.calls[0]!.position);
  const before = candidates(
    reaching,
    (way, at) => at < way.calls.at(-1)!.position,
  );
  const sharedWith = (own: Candidate[], other: Candidate[]): Candidate[] => {
    const stations = new Set(other.map(({ station }) => station));
    for (const station of endStations) stations.delete(station);
    return own.filter(({ station }) => stations.has(station));
  };
  const off = sharedWith(after, before);
  const on = sharedWith(before, after);
  if (off.length === 0) return { off: [], on: [] };

  const rowOf = ({ way, position }: Candidate): number =>
    way.pattern.firstCall + position;
  const byRow = await callsByRow(timetable, [...off, ...on].map(rowOf));
  const stopRows = Array.from(byRow.values(), (call) => call.stopRow);
  const stops = await stopsByRow(timetable, stopRows);
  const allowed = (
    list: Candidate[],
    end: 'pickup' | 'dropOff',
  ): Interchange[] =>
    list.flatMap((candidate) => {
      const call = byRow.get(rowOf(candidate))!;
      const stop = stops.get(call.stopRow)!;
      return call[end] === 'none' ? [] : { ...call, way: candidate.way, stop };
    });
  return { off: allowed(off, 'dropOff'), on: allowed(on, 'pickup') };
}
