import { HOUR } from '../time/dates';
import type { ChangesAfter } from './changes';
import type { End } from './ends';
import { patternsAtEnds, type Search } from './search';
import type { Pause } from './steps';
import type { Sign } from './time';
import type { TripWindow } from './trip-window';

/** A search in one direction, over one window. */
export interface Passage {
  window: TripWindow;
  changesAfter: ChangesAfter;
  /** `MODE_BITS`. */
  modes: number;
  /** By stop row. */
  sources: ReadonlyMap<number, End>;
  targets: ReadonlyMap<number, End>;
  /** The patterns that reach a target with no change. All have been read. */
  finishing: ReadonlySet<number>;
  pause: Pause | undefined;
}

/**
 * The signed instant at which a window some seconds wide ends. Windows lie on
 * whole hours, so that searches minutes apart share them.
 */
export function edgeOf({ start, end }: Search, width: number): number {
  return Math.ceil(Math.min(start + width, end) / HOUR) * HOUR;
}

/** @param sign The search's own, or the opposite to go back over it. */
export async function passageOf(
  search: Search,
  sign: Sign,
  edge: number,
): Promise<Passage> {
  const { network, origin, destination, modes, pause } = search;
  const first = Math.floor(search.start / HOUR) * HOUR;
  const [from, until] = search.sign > 0 ? [first, edge] : [-edge, -first];
  const window = network.window(sign, from, until, search.only);
  const changesAfter = network.changesAfter(sign, search.maxWalk);
  const [sources, targets] =
    sign > 0 ? [origin, destination] : [destination, origin];

  const { patterns, continuations } = window.directed;
  const arriving = (await patternsAtEnds(search, targets)).map(({ id }) => id);
  const ids = continuations
    .leadingTo(arriving)
    .filter((id) => patterns.isIn(modes, id));
  await patterns.read(ids, pause);
  const finishing = new Set(ids);
  return { window, changesAfter, modes, sources, targets, finishing, pause };
}
