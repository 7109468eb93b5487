/** One row of the merged list. A station that a loop passes twice has two. */
export interface Slot {
  station: number;
}

export interface MergedSequences {
  slots: Slot[];
  /** For each sequence given, the slot of each of its stations. */
  paths: Slot[][];
}

/** `lengths[i][j]`: the longest common subsequence from those positions on. */
function commonLengths(
  slots: readonly Slot[],
  stations: readonly number[],
): Uint16Array[] {
  const lengths = [...slots, null].map(
    () => new Uint16Array(stations.length + 1),
  );
  for (let i = slots.length - 1; i >= 0; i--) {
    const row = lengths[i]!;
    const below = lengths[i + 1]!;
    for (let j = stations.length - 1; j >= 0; j--) {
      row[j] =
        slots[i]!.station === stations[j]
          ? below[j + 1]! + 1
          : Math.max(below[j]!, row[j + 1]!);
    }
  }
  return lengths;
}

/**
 * One list that holds every sequence in its own order. Each branch stays in
 * one piece, after those that came before it in `sequences`.
 */
export function mergeSequences(
  sequences: readonly (readonly number[])[],
): MergedSequences {
  let slots: Slot[] = [];
  const known = new Map<string, Slot[]>();
  const paths = sequences.map((stations) => {
    const key = stations.join();
    const knownPath = known.get(key);
    if (knownPath) return knownPath;

    const lengths = commonLengths(slots, stations);
    const merged: Slot[] = [];
    const path: Slot[] = [];
    let i = 0;
    for (const [j, station] of stations.entries()) {
      while (
        i < slots.length &&
        slots[i]!.station !== station &&
        lengths[i + 1]![j]! >= lengths[i]![j + 1]!
      ) {
        merged.push(slots[i++]!);
      }
      const slot = slots[i]?.station === station ? slots[i++]! : { station };
      merged.push(slot);
      path.push(slot);
    }
    slots = [...merged, ...slots.slice(i)];
    known.set(key, path);
    return path;
  });
  return withoutNeedlessRepeats({ slots, paths });
}

/** For each slot, those that some path comes to it from. */
function predecessors(paths: readonly Slot[][]): Map<Slot, Set<Slot>> {
  const before = new Map<Slot, Set<Slot>>();
  for (const path of paths) {
    for (const [at, slot] of path.slice(1).entries()) {
      before.set(slot, (before.get(slot) ?? new Set<Slot>()).add(path[at]!));
    }
  }
  return before;
}

/** These slots in their order, but each after all that lead to it. */
function afterPredecessors(
  slots: readonly Slot[],
  before: Map<Slot, Set<Slot>>,
): Set<Slot> {
  const placed = new Set<Slot>();
  const place = (slot: Slot): void => {
    if (placed.has(slot)) return;
    before.get(slot)?.forEach(place);
    placed.add(slot);
  };
  slots.forEach(place);
  return placed;
}

/**
 * Stops that different trips skip are first placed by a guess, and listed
 * again when a later sequence shows another order. Two slots of a station
 * become one wherever no path leads from one to the other.
 */
function withoutNeedlessRepeats(merged: MergedSequences): MergedSequences {
  let { paths } = merged;
  let before = predecessors(paths);
  const leadsTo = (from: Slot, to: Slot): boolean =>
    afterPredecessors([to], before).has(from);
  const kept: Slot[] = [];
  for (const slot of merged.slots) {
    const twin = kept.find(
      (other) =>
        other.station === slot.station &&
        !leadsTo(other, slot) &&
        !leadsTo(slot, other),
    );
    if (twin) {
      paths = paths.map((path) => path.map((s) => (s === slot ? twin : s)));
      before = predecessors(paths);
    } else {
      kept.push(slot);
    }
  }
  return { slots: [...afterPredecessors(kept, before)], paths };
}
