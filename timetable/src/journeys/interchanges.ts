import type { CallRow, StopRow } from '../format/rows';
import { metresBetween, walkMinutes } from '../geo/distance';
import { callTimes } from '../network/pattern-trips';
import { MINUTE } from '../time/dates';
import type { Timetable } from '../timetable';
import type { Way, WayCall } from './ways';

const MINIMUM_CHANGE_MINUTES = 2;

type Platform = Pick<StopRow, 'station' | 'feed' | 'parentId' | 'lat' | 'lon'>;

/** A call at a station where a rider could change. */
export interface Interchange extends WayCall {
  way: Way;
  stop: number;
  platform: Platform;
}

export function changeSeconds(from: Platform, to: Platform): number {
  const sameParent =
    from.parentId !== null &&
    from.parentId === to.parentId &&
    from.feed === to.feed;
  const walk = sameParent ? 0 : walkMinutes(metresBetween(from, to));
  return Math.max(MINIMUM_CHANGE_MINUTES, walk) * MINUTE;
}

type InterchangeRow = Platform &
  Pick<CallRow, 'id' | 'stop' | 'pickup' | 'dropOff' | 'departures' | 'dwells'>;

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

  const idOf = ({ way, position }: Candidate): number =>
    way.firstCall + position;
  const rows = await timetable.sql.all<InterchangeRow>(
    `SELECT call.id, call.stop, pickup, dropOff, departures, dwells, station,
       feed, parentId, lat, lon
     FROM call JOIN stop ON stop.id = call.stop
     WHERE call.id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify([...off, ...on].map(idOf))],
  );
  const byId = new Map(rows.map((row) => [row.id, row]));
  const allowed = (
    list: Candidate[],
    end: 'pickup' | 'dropOff',
  ): Interchange[] =>
    list.flatMap((candidate) => {
      const row = byId.get(idOf(candidate))!;
      const { way, position } = candidate;
      const times = callTimes(row);
      return row[end] === 1
        ? []
        : { way, position, times, stop: row.stop, platform: row };
    });
  return { off: allowed(off, 'dropOff'), on: allowed(on, 'pickup') };
}
