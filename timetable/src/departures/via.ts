import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { unpack } from '../format/packed';
import type { Destination } from '../network/destination';
import type { Line } from '../network/line';
import type { Call } from '../network/pattern';
import { stationsByRow } from '../tables/stations';
import type { Timetable } from '../tables/timetable';

/** A line, a direction and a headsign at one stop. */
export interface HeadsignGroup extends Destination {
  /** Unique at its stop, and ascending with the order of the lines. */
  order: number;
  line: Line;
  direction: 0 | 1;
  /** A station on the way, where another group would read the same. */
  via: string | null;
  /** The agency or long name, where another line would still read the same. */
  aside: string | null;
}

export interface GroupCall extends Call {
  group: HeadsignGroup;
}

/** The names of the stations that each call goes on to. */
type Onward = Map<GroupCall, string[]>;
type ByGroup = Map<HeadsignGroup, string[]>;

/** The calls of groups that read the same, in sets, the busiest first. */
function lookalikes(calls: readonly GroupCall[]): GroupCall[][] {
  const readings = groupBy(
    calls,
    ({ group }) => `${group.line.label}\n${group.place}\n${group.town}`,
  );
  return Object.values(readings)
    .filter((same) => same.some((call) => call.group !== same[0]!.group))
    .map((same) => sortBy(same, [(call) => -call.pattern.trips.count]));
}

async function loadOnward(
  timetable: Timetable,
  calls: readonly GroupCall[],
): Promise<Onward> {
  const rows = calls.map(({ pattern, position }) =>
    unpack(pattern.stations).slice(position),
  );
  const stations = await stationsByRow(timetable, rows.flat());
  return new Map(
    rows.map((own, index) => {
      const names = own.map((row) => stations.get(row)!.name);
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
 * as on a line that doubles back. Gives each remaining group's stations.
 */
function joinAlike(same: GroupCall[], onward: Onward): ByGroup {
  const byGroup: ByGroup = new Map();
  for (const call of same) {
    const own = onward.get(call)!;
    const [twin] =
      [...byGroup].find(
        ([{ line }, names]) =>
          line === call.group.line &&
          names.every((name, at) => name === (own[at] ?? name)),
      ) ?? [];
    if (twin) call.group = twin;
    else if (!byGroup.has(call.group)) byGroup.set(call.group, own);
  }
  return byGroup;
}

/** The next station or, where others share that, the first at which they part. */
function viaOf(group: HeadsignGroup, all: ByGroup): string | null {
  const names = all.get(group)!;
  const others = [...all.values()].filter((o) => o.join() !== names.join());
  if (others.length === 0) return null;
  const parting = names.find((name, at) =>
    others.every((other) => other[at] !== name),
  );
  return parting ?? names[0] ?? null;
}

/** Two agencies may run one line together, each under its own route. */
function asideOf(
  { line, via }: HeadsignGroup,
  groups: HeadsignGroup[],
): string | null {
  const twins = groups.filter((g) => g.via === via && g.line !== line);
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
    const byGroup = joinAlike(same, onward);
    const groups = [...byGroup.keys()];
    for (const each of groups) each.via = viaOf(each, byGroup);
    for (const each of groups) each.aside = asideOf(each, groups);
  }
}
