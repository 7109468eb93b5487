import { unpack } from '../format/packed';
import type { PatternRow } from '../format/rows';
import type { Line } from '../network/line';
import type { PatternTrips } from '../network/pattern-trips';
import { stationsByRow } from '../network/station';
import type { Timetable } from '../timetable';

/** A line, a direction and a headsign at one stop. */
export interface Group {
  /** Unique on its board, and ascending with the order of the lines. */
  order: number;
  line: Line;
  direction: 0 | 1;
  headsign: string;
  /** A station on the way, where another group would read the same. */
  via: string | null;
}

export interface GroupCall {
  group: Group;
  pattern: number;
  position: number;
  trips: PatternTrips;
}

/** Sets of groups that read the same, each group by its busiest call. */
function lookalikes(calls: readonly GroupCall[]): GroupCall[][] {
  const busiest = new Map<Group, GroupCall>();
  for (const call of calls) {
    const best = busiest.get(call.group);
    if (!best || call.trips.count > best.trips.count) {
      busiest.set(call.group, call);
    }
  }
  const byReading = new Map<string, GroupCall[]>();
  for (const [{ line, headsign }, call] of busiest) {
    const reading = `${line.label}\n${headsign}`;
    byReading.set(reading, [...(byReading.get(reading) ?? []), call]);
  }
  return [...byReading.values()].filter((same) => same.length > 1);
}

/**
 * Gives `via` to groups that would read the same: the next station or, where
 * they share that too, the first at which they part.
 */
export async function tellApart(
  timetable: Timetable,
  calls: readonly GroupCall[],
): Promise<void> {
  const sets = lookalikes(calls);
  if (sets.length === 0) return;
  const patterns = await timetable.sql.all<Pick<PatternRow, 'id' | 'stations'>>(
    `SELECT id, stations FROM pattern
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(sets.flat().map((call) => call.pattern))],
  );
  const onward = ({ pattern, position }: GroupCall): number[] => {
    const all = unpack(patterns.find(({ id }) => id === pattern)!.stations);
    return all.slice(position).filter((station) => station !== all[position]);
  };

  const vias = new Map<Group, number>();
  for (const same of sets) {
    const ways = same.map(onward);
    ways.forEach((way, index) => {
      const others = ways.filter((other) => other !== way);
      const station =
        way.find((each, at) => others.every((other) => other[at] !== each)) ??
        way[0];
      if (station !== undefined) vias.set(same[index]!.group, station);
    });
  }
  const stations = await stationsByRow(timetable, vias.values());
  for (const [group, row] of vias) group.via = stations.get(row)!.name;
}
