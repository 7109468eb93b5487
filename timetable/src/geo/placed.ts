import type { Point } from './distance';

/** A stop or a station, to which its feed may give no position. */
export interface Placeable extends Point {
  /** If false, `lat` and `lon` are a neighbour's, and no rider may see them. */
  placed: boolean;
}

export function onlyPlaced<T extends Placeable>(items: readonly T[]): T[] {
  return items.filter(({ placed }) => placed);
}
