import type { Choose } from './choices';
import type { PlainPattern } from './feed';
import { groupBy, pairsOf } from './lists';
import type { PlainNetwork } from './network';

/** A position of a pattern, under one headsign. */
export interface Boarding {
  pattern: PlainPattern;
  position: number;
  /** The call's or the trip's. Empty where the feed gives neither. */
  givenHeadsign: string;
}

export interface PlainGroup {
  headsign: string;
  direction: number;
}

const ONLY_A_DIRECTION =
  /^((in|out)bound|(north|south|east|west)(bound)?|nord|sud|est|ouest)$/i;

const neverPart = (a: string[], b: string[]) =>
  a.every((name, i) => i >= b.length || name === b[i]);

/**
 * Tells the group of each of one line's boardings at a stop or station. Two
 * directions under one headsign are one group where they never part from here.
 */
export function groupsAmong(
  boardings: Boarding[],
  network: PlainNetwork,
  choose: Choose,
) {
  const directionOf = ({ pattern }: Boarding) =>
    choose(network.numberingsOf(pattern)).get(pattern)!;
  /** By name, as riders could not tell "via" one namesake from another. */
  function onwardOf({ pattern, position }: Boarding) {
    const [here, ...onward] = network
      .stationsOf(pattern)
      .slice(position)
      .map(({ names }) => names[0]);
    const leaving = onward.findIndex((name) => name !== here);
    return onward.slice(Math.max(leaving, 0));
  }
  const alike = (a: Boarding, b: Boarding) =>
    neverPart(onwardOf(a), onwardOf(b));

  function headsignOf({ pattern, givenHeadsign: given }: Boarding) {
    if (given && !ONLY_A_DIRECTION.test(given)) return given;
    const terminus = choose(network.stationsOf(pattern).at(-1)!.names);
    return given ? `${given} to ${terminus}` : terminus;
  }

  /** The directions that each boarding under one headsign may be listed in. */
  function listings(same: Boarding[]): [Boarding, number[]][] {
    const mixed = (some: Boarding[]) => new Set(some.map(directionOf)).size > 1;
    if (!mixed(same)) return same.map((each) => [each, [directionOf(each)]]);
    if (pairsOf(same).every(([a, b]) => alike(a, b))) {
      const together = [0, 1];
      return same.map((each) => [each, together]);
    }
    // Where only some never part, no rule says which of them join.
    return same.map((each) => [
      each,
      mixed(same.filter((other) => alike(each, other)))
        ? [0, 1]
        : [directionOf(each)],
    ]);
  }

  const byHeadsign = groupBy(boardings, headsignOf);
  const listed = new Map<Boarding, number[]>();
  return (boarding: Boarding): PlainGroup => {
    const headsign = headsignOf(boarding);
    if (!listed.has(boarding)) {
      for (const entry of listings(byHeadsign.get(headsign)!)) {
        listed.set(...entry);
      }
    }
    return { headsign, direction: choose(listed.get(boarding)!) };
  };
}
