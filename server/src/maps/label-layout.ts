import { once, sortBy, sumBy, uniq } from 'es-toolkit';
import RBush, { type BBox } from 'rbush';
import type { Caption } from './captions';
import type { Marker } from './markers';
import type { Judged } from './name-judge';
import {
  CHEAPEST_LEADER,
  placesApart,
  placesBeside,
  type Place,
} from './name-places';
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
  beside: Judged[];
  /** With those at the end of a leader, which are slow to list. */
  all(): Judged[];
  place?: Judged;
  taken: Taken[];
}

type Taken = BBox & { name: Name };

/**
 * A place for each name in turn, where there is one. An earlier name moves to
 * make room for a later one, but is never given up for it.
 */
export function placeNames(
  requests: readonly Request[],
  judge: (marker: Marker, place: Place) => Judged | [],
  style: Style,
): (Judged | undefined)[] {
  const board = new Board();
  const names = requests.map(({ marker, captions, isNeeded }): Name => {
    const judged = (places: Place[]): Judged[] =>
      places.flatMap((place) => judge(marker, place));
    const beside = sortBy(judged(placesBeside(marker, captions, style.size)), [
      'cost',
    ]);
    if (!isNeeded) {
      const clear = beside.filter(({ cost }) => cost <= MOST_FOR_MINOR);
      return { isNeeded, beside: clear, all: () => clear, taken: [] };
    }
    const all = once(() =>
      sortBy(
        [...beside, ...judged(placesApart(marker, captions, style))],
        ['cost'],
      ),
    );
    return { isNeeded, beside, all, taken: [] };
  });
  for (const name of names) board.settle(name);
  // A name that moved, or came late, may by now have a better place.
  for (const name of names) {
    if (costOf(name) > GOOD_ENOUGH) board.settle(name);
  }
  return names.map(({ place }) => place);
}

const costOf = ({ place }: Name): number => place?.cost ?? Infinity;

class Board {
  private readonly tree = new RBush<Taken>();

  settle(name: Name): void {
    this.putBest(name);
    if (costOf(name) <= GOOD_ENOUGH) return;
    const better = this.placesOf(name).filter(
      ({ cost }) => cost < costOf(name),
    );
    let asked = 0;
    for (const place of better) {
      const hits = place.takes.flatMap((box) => this.tree.search(box));
      const others = uniq(hits.map((hit) => hit.name)).filter(
        (n) => n !== name,
      );
      if (others.length > MOST_MOVED) continue;
      if (this.makesRoom(name, place, others) || ++asked === MOST_ASKED) return;
    }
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

  private placesOf(name: Name): Judged[] {
    return costOf(name) < CHEAPEST_LEADER ? name.beside : name.all();
  }

  private putBest(name: Name): void {
    const isFree = ({ takes }: Judged): boolean =>
      !takes.some((box) => this.tree.collides(box));
    this.put(name, undefined);
    const beside = name.beside.find(isFree);
    const isGood = beside && beside.cost < CHEAPEST_LEADER;
    this.put(name, isGood ? beside : name.all().find(isFree));
  }

  private put(name: Name, place: Judged | undefined): void {
    for (const box of name.taken) this.tree.remove(box);
    name.place = place;
    name.taken = (place?.takes ?? []).map((box) => ({ ...box, name }));
    for (const box of name.taken) this.tree.insert(box);
  }
}
