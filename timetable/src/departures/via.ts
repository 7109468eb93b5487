import { unpack } from '../format/packed';
import type { PatternRow } from '../format/rows';
import type { Line } from '../network/line';
import type { PatternTrips } from '../network/pattern-trips';
import { stationsByRow } from '../network/station';
import type { Timetable } from '../timetable';

/** A line, a direction and a headsign at one stop. */
export interface HeadsignGroup {
  /** Unique on its board, and ascending with the order of the lines. */
  order: number;
  line: Line;
  direction: 0 | 1;
  headsign: string;
  /** A station on the way, where another group would read the same. */
  via: string | null;
  /** The agency or long name, where another line would still read the same. */
  aside: string | null;
}

export interface GroupCall {
  group: HeadsignGroup;
  pattern: number;
  position: number;
  trips: PatternTrips;
}

/** The names of the stations that each call goes on to. */
type Onward = Map<GroupCall, string[]>;

/** The calls of groups that read the same, in sets, the busiest first. */
function lookalikes(calls: readonly GroupCall[]): GroupCall[][] {
  const byReading = new Map<string, GroupCall[]>();
  for (const call of calls) {
    const reading = `${call.group.line.label}\n${call.group.headsign}`;
    if (!byReading.has(reading)) byReading.set(reading, []);
    byReading.get(reading)!.push(call);
  }
  return [...byReading.values()]
    .filter((same) => same.some((call) => call.group !== same[0]!.group))
    .map((same) => same.sort((a, b) => b.trips.count - a.trips.count));
}

async function loadOnward(
  timetable: Timetable,
  calls: readonly GroupCall[],
): Promise<Onward> {
  const rows = await timetable.sql.all<Pick<PatternRow, 'id' | 'stations'>>(
    `SELECT id, stations FROM pattern
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(calls.map((call) => call.pattern))],
  );
  const patterns = new Map(rows.map((row) => [row.id, unpack(row.stations)]));
  const ways = calls.map(({ pattern, position }) =>
    patterns.get(pattern)!.slice(position),
  );
  const stations = await stationsByRow(timetable, new Set(ways.flat()));
  return new Map(
    ways.map((way, index) => {
      const names = way.map((row) => stations.get(row)!.name);
      const leaving = names.findIndex((name) => name !== names[0]);
      return [
        calls[index]!,
        leaving < 0 ? names.slice(1) : names.slice(leaving),
      ];
    }),
  );
}

/**
 * Moves calls into their line's busier group where they never part from it,
 * as on a line that doubles back. Gives each remaining group's way.
 */
function joinSameWays(
  same: GroupCall[],
  onward: Onward,
): Map<HeadsignGroup, string[]> {
  const ways = new Map<HeadsignGroup, string[]>();
  for (const call of same) {
    const own = onward.get(call)!;
    const [twin] =
      [...ways].find(
        ([{ line }, way]) =>
          line === call.group.line &&
          way.every((name, at) => name === (own[at] ?? name)),
      ) ?? [];
    if (twin) call.group = twin;
    else if (!ways.has(call.group)) ways.set(call.group, own);
  }
  return ways;
}

/** The next station or, where others share that, the first at which they part. */
function viaOf(way: string[], ways: Iterable<string[]>): string | null {
  const others = [...ways].filter((other) => other.join() !== way.join());
  if (others.length === 0) return null;
  const parting = way.find((name, at) =>
    others.every((other) => other[at] !== name),
  );
  return parting ?? way[0] ?? null;
}

/** Two agencies may run one line together, each under its own route. */
function asideOf(
  { line, via }: HeadsignGroup,
  groups: Iterable<HeadsignGroup>,
): string | null {
  const twins = [...groups].filter((g) => g.via === via && g.line !== line);
  if (twins.length === 0) return null;
  const sharesAgency = twins.some((twin) => twin.line.agency === line.agency);
  return sharesAgency ? line.longName || null : line.agency.name;
}

/** Gives `via` or `aside` to groups that would read the same. */
export async function tellApart(
  timetable: Timetable,
  calls: readonly GroupCall[],
): Promise<void> {
  const sets = lookalikes(calls);
  if (sets.length === 0) return;
  const onward = await loadOnward(timetable, sets.flat());
  for (const same of sets) {
    const ways = joinSameWays(same, onward);
    for (const [group, way] of ways) group.via = viaOf(way, ways.values());
    for (const group of ways.keys()) group.aside = asideOf(group, ways.keys());
  }
}
