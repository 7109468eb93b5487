import { sumBy } from 'es-toolkit';
import RBush, { type BBox } from 'rbush';
import type { Caption } from './captions';
import type { Marker } from './markers';
import type { Judge, Judged } from './name-judge';
import { placesApart, placesBeside } from './name-places';
import { Ranking } from './ranking';
import type { Style } from './styles';

/** A name that has a place at no more than this asks no other to move. */
const GOOD_ENOUGH = 2;
/** How many names may move for one, and at how many of its places it asks. */
const [MOST_MOVED, MOST_ASKED] = [2, 24];

/** A name that is not needed may cross a line, but not lie along one. */
const MOST_FOR_MINOR = 11;

export interface Request {
  marker: Marker;
  captions: Caption[];
  /** It is worth a leader, or a poor place, rather than being left out. */
  isNeeded: boolean;
}

interface Name {
  isNeeded: boolean;
  places: Ranking;
  place: Judged | undefined;
  /** Where the board lists it. */
  taken: Taken | undefined;
}

type Taken = BBox & { name: Name };

/**
 * A place for each name in turn, where there is one. An earlier name moves to
 * make room for a later one, but is never given up for it.
 */
export function placeNames(
  requests: readonly Request[],
  judge: Judge,
  style: Style,
): (Judged | undefined)[] {
  const board = new Board();
  const names = requests.map(({ marker, captions, isNeeded }): Name => {
    const places = new Ranking(
      placesBeside(marker, captions, style.size).concat(
        isNeeded ? placesApart(marker, captions, style) : [],
      ),
      (place, cost) => judge(marker, place, cost),
      isNeeded ? Infinity : MOST_FOR_MINOR,
    );
    return { isNeeded, places, place: undefined, taken: undefined };
  });
  for (const name of names) board.settle(name);
  // A name that moved, or came late, may by now have a better place.
  for (const name of names) {
    if (costOf(name) > GOOD_ENOUGH) board.settle(name);
  }
  return names.map(({ place }) => place);
}

const costOf = ({ place }: Name): number => place?.cost ?? Infinity;

const meet = (a: BBox, b: BBox): boolean =>
  a.minX <= b.maxX && b.minX <= a.maxX && a.minY <= b.maxY && b.minY <= a.maxY;

const clash = (a: Judged, b: Judged): boolean =>
  a.takes.some((p) => b.takes.some((q) => meet(p, q)));

class Board {
  private readonly tree = new RBush<Taken>();

  settle(name: Name): void {
    this.putBest(name);
    const cost = costOf(name);
    if (cost <= GOOD_ENOUGH) return;
    let asked = 0;
    name.places.find((place) => {
      if (place.cost >= cost) return true;
      const others = this.inTheWayOf(name, place);
      if (others.length > MOST_MOVED) return false;
      return this.makesRoom(name, place, others) || ++asked === MOST_ASKED;
    });
  }

  /** Moves the others out of the place, if all then fare better together. */
  private makesRoom(name: Name, place: Judged, others: Name[]): boolean {
    const all = [name, ...others];
    const [before, cost] = [all.map((each) => each.place), sumBy(all, costOf)];
    for (const other of others) this.put(other, undefined);
    this.put(name, place);
    for (const other of others) this.putBest(other);
    const isFair =
      name.isNeeded || all.every((n) => costOf(n) <= MOST_FOR_MINOR);
    if (isFair && sumBy(all, costOf) < cost) return true;
    all.forEach((each, index) => this.put(each, before[index]));
    return false;
  }

  private inTheWayOf(name: Name, place: Judged): Name[] {
    return this.tree
      .search(place.extent)
      .map((taken) => taken.name)
      .filter((other) => other !== name && clash(place, other.place!));
  }

  private putBest(name: Name): void {
    const isFree = (place: Judged): boolean => !this.inTheWayOf(name, place)[0];
    this.put(name, name.places.find(isFree));
  }

  private put(name: Name, place: Judged | undefined): void {
    if (place === name.place) return;
    if (name.taken) this.tree.remove(name.taken);
    name.place = place;
    name.taken = place && { name, ...place.extent };
    if (name.taken) this.tree.insert(name.taken);
  }
}
