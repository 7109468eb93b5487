import type { Departure } from '@offline-transit/timetable/queries';
import { lineKey } from './pair';
import { everyOutcome } from './plain/choices';
import { groupsAmong, type Boarding, type PlainGroup } from './plain/groups';
import { groupBy, stepsOf } from './plain/lists';
import type { PlainNetwork } from './plain/network';
import type { PlainDeparture } from './plain/schedule';

type Listed = ReturnType<typeof fromProduct>;

const fromProduct = (each: Departure) => ({
  at: each.at,
  stopId: each.stop.id,
  line: lineKey(each.group.line),
  headsign: each.group.headsign,
  direction: each.group.direction as number,
  label: each.group.line.label,
  serviceDate: each.serviceDate,
  approximate: each.approximate,
  first: each.first,
  last: each.last,
  lastOfLine: each.lastOfLine,
});

const identity = (row: Listed) =>
  `${row.at} ${row.stopId} ${row.line} ${row.headsign} ${row.direction}`;
const dayAndDirection = (row: Listed) => `${row.serviceDate} ${row.direction}`;
const dayAndGroup = (row: Listed) => `${dayAndDirection(row)} ${row.headsign}`;
const text = (row: Listed) =>
  `${identity(row)} ${row.label} ${row.serviceDate} approximate=${row.approximate} first=${row.first} last=${row.last} lastOfLine=${row.lastOfLine}`;

const fromPlain = (each: PlainDeparture, group: PlainGroup): Listed => ({
  at: each.at,
  stopId: each.stopId,
  line: each.trip.line.key,
  headsign: group.headsign,
  direction: group.direction,
  label: each.trip.line.label,
  serviceDate: each.serviceDate,
  approximate: each.approximate,
  first: false,
  last: false,
  lastOfLine: false,
});

/** Marks the ends of each service day, among the rows of one line. */
function markFirstAndLast(rows: Listed[]) {
  const inOrder = rows.toSorted((a, b) => a.at - b.at);
  for (const group of groupBy(inOrder, dayAndGroup).values()) {
    for (const row of group) {
      row.first = row.at === group[0].at;
      row.last = row.at === group.at(-1)!.at;
    }
  }
  for (const direction of groupBy(inOrder, dayAndDirection).values()) {
    for (const row of direction)
      row.lastOfLine = row.at === direction.at(-1)!.at;
  }
}

/** Each departure must show once, as any one of the trips that repeat it. */
function differences(actual: Listed[], expected: Listed[]) {
  const wanted = groupBy(expected, identity);
  const faults: string[] = [];
  for (const row of actual) {
    const choices = wanted.get(identity(row))?.map(text) ?? [];
    wanted.delete(identity(row));
    if (!choices.includes(text(row))) {
      faults.push(`listed ${text(row)}; wanted ${choices[0] ?? 'nothing'}`);
    }
  }
  for (const [row] of wanted.values()) faults.push(`missing ${text(row)}`);
  return faults;
}

/** One of the product's answers, and which departures belong on it. */
export interface DepartureList {
  actual: readonly Departure[];
  holds: (departure: { at: number; serviceDate: string }) => boolean;
}

/** What the plain reading has at a stop or station. */
export interface PlainCalls {
  network: PlainNetwork;
  /** Of any date, since groups do not change from day to day. */
  boardings: Boarding[];
  /** Whole service days. */
  departures: PlainDeparture[];
}

/** None if one reading that the rules allow fits all lists, else the closest's. */
function faultsOfLine(lists: DepartureList[], calls: PlainCalls) {
  const { network, boardings, departures } = calls;
  const actual = lists.map((list) => list.actual.map(fromProduct));
  const shown = new Set(actual.flat().map(identity));
  const outcomes = everyOutcome((choose) => {
    const groupOf = groupsAmong(boardings, network, choose);
    const rows: Listed[] = [];
    for (const each of departures) {
      const row = fromPlain(each, groupOf(each.boarding));
      // Giving up here spares every combination of the choices still to come.
      if (lists.some(({ holds }) => holds(row)) && !shown.has(identity(row))) {
        return { reached: rows.length, faults: [`missing ${identity(row)}`] };
      }
      rows.push(row);
    }
    markFirstAndLast(rows);
    const faults = lists.flatMap(({ holds }, i) =>
      differences(actual[i], rows.filter(holds)),
    );
    return { reached: rows.length, faults };
  });

  let closest = { reached: -1, faults: [] as string[] };
  for (const outcome of outcomes) {
    if (outcome.faults.length === 0) return [];
    if (outcome.reached > closest.reached) closest = outcome;
  }
  return closest.faults;
}

/** How the product's lists differ from the plain reading, line by line. */
export function faultsOfLists(lists: DepartureList[], calls: PlainCalls) {
  const isListed = (each: PlainDeparture) =>
    lists.some(({ holds }) => holds(each));
  // The listed ones come first, as they rule out wrong choices soonest.
  const departures = groupBy(
    calls.departures.toSorted((a, b) => +isListed(b) - +isListed(a)),
    ({ trip }) => trip.line.key,
  );
  const boardings = groupBy(calls.boardings, ({ pattern }) => pattern.line.key);
  const actual = lists.map((list) =>
    groupBy(list.actual, ({ group }) => lineKey(group.line)),
  );
  const lines = new Set(
    [departures, ...actual].flatMap((byLine) => [...byLine.keys()]),
  );
  const outOfOrder = lists.filter((list) =>
    stepsOf([...list.actual]).some(([a, b]) => a.at > b.at),
  );
  return [
    ...outOfOrder.map(() => 'out of order'),
    ...[...lines].flatMap((line) =>
      faultsOfLine(
        lists.map(({ holds }, i) => ({
          holds,
          actual: actual[i].get(line) ?? [],
        })),
        {
          network: calls.network,
          boardings: boardings.get(line) ?? [],
          departures: departures.get(line) ?? [],
        },
      ),
    ),
  ];
}
