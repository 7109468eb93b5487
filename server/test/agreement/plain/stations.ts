import type { PlainPattern } from './feed';
import { haversine } from './geo';
import { keysOf, sharedForms } from './station-names';
import type { PlainStop } from './stops';
import { groupBy, pairsOf, stepsOf } from './lists';

export interface PlainStation {
  /** See `stationKey`. */
  key: string;
  stops: PlainStop[];
  /** The rules do not choose between spellings, such as of a corner. */
  names: string[];
}

/** A parent station with its stops, or a stop that has no parent. */
interface Member {
  place: PlainStop;
  isParent: boolean;
  stops: PlainStop[];
  nameKeys: string[];
}

const MOST_MEMBERS = 100;

/** A station is known by the stops that it holds. */
export const stationKey = (stops: { id: string }[]) =>
  stops
    .map(({ id }) => id)
    .sort()
    .join(' + ');

const placeOf = (stop: PlainStop) => stop.parent ?? stop;
const metresApart = (a: Member, b: Member) => haversine(a.place, b.place);

/** Tells whether a link joins two places, from either end. */
function linkedBy(links: PlainStop[][]) {
  const from = groupBy(links, ([start]) => placeOf(start));
  const leads = (a: Member, b: Member) =>
    from.get(a.place)?.some(([, end]) => placeOf(end) === b.place);
  return (a: Member, b: Member) => leads(a, b) || leads(b, a);
}

function membersOf(patterns: PlainPattern[]) {
  const inUse = new Set(patterns.flatMap(({ stops }) => stops));
  return [...groupBy(inUse, placeOf)].map(([place, stops]): Member => ({
    place,
    isParent: place !== stops[0],
    stops,
    nameKeys: keysOf(place.name),
  }));
}

function namesakesNearestFirst(members: Member[]) {
  const byName = groupBy(
    members.flatMap((member) =>
      member.nameKeys.map((key) => ({ key, member })),
    ),
    ({ key }) => key,
  );
  return [...byName.values()]
    .flatMap((namesakes) => pairsOf(namesakes.map(({ member }) => member)))
    .sort(([a, b], [c, d]) => metresApart(a, b) - metresApart(c, d));
}

function stationOf(members: Member[]): PlainStation {
  const stops = members.flatMap((member) => member.stops);
  const parents = members.filter(({ isParent }) => isParent);
  const namesOf = (some: Member[]) => some.map(({ place }) => place.name);
  const namers = parents.length > 0 ? parents : members;
  return {
    key: stationKey(stops),
    stops,
    names: sharedForms(namesOf(members), namesOf(namers)),
  };
}

/** @param transfers The two ends of each change that the feeds allow. */
export function findStations(
  patterns: PlainPattern[],
  transfers: PlainStop[][],
) {
  const hasTransfer = linkedBy(transfers);
  const steps = patterns.flatMap(({ stops }) => stepsOf(stops));
  const calledInARow = linkedBy(steps);
  const sameName = (a: Member, b: Member) =>
    a.nameKeys.some((key) => b.nameKeys.includes(key));
  const linked = (a: Member, b: Member) =>
    a.isParent && b.isParent && hasTransfer(a, b);

  /** Whether a trip leaves `from` for a place from which one comes to `to`. */
  function leadsBack(from: Member, to: Member) {
    const next = steps
      .filter(([start]) => placeOf(start) === from.place)
      .map(([, end]) => placeOf(end).name);
    return steps.some(
      ([start, end]) =>
        placeOf(end) === to.place && next.includes(placeOf(start).name),
    );
  }
  const twoSides = (a: Member, b: Member) =>
    (leadsBack(a, b) || leadsBack(b, a)) &&
    [a, b].every((each) => !leadsBack(each, each));

  function areClose(a: Member, b: Member) {
    const limit = calledInARow(a, b) ? 150 : 300;
    const twoParents = a.isParent && b.isParent;
    return (
      a.stops.every((x) => b.stops.every((y) => haversine(x, y) <= limit)) &&
      (!twoParents || metresApart(a, b) <= 150 || twoSides(a, b))
    );
  }

  const members = membersOf(patterns);
  const placed = members.filter(({ stops }) => stops.some((s) => s.placed));
  const joinedWith = new Map(members.map((member) => [member, [member]]));
  const namesakes = namesakesNearestFirst(placed);
  for (const [a, b] of namesakes.filter(([x, y]) => linked(x, y))) {
    const all = [...new Set([...joinedWith.get(a)!, ...joinedWith.get(b)!])];
    for (const member of all) joinedWith.set(member, all);
  }
  for (const [a, b] of namesakes) {
    const [these, those] = [joinedWith.get(a)!, joinedWith.get(b)!];
    const all = [...these, ...those];
    if (these === those || all.length > MOST_MEMBERS) continue;
    if (
      these.every((x) => those.every((y) => sameName(x, y) && areClose(x, y)))
    ) {
      for (const member of all) joinedWith.set(member, all);
    }
  }
  return [...new Set(joinedWith.values())].map(stationOf);
}
