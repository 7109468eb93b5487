import type { Cell } from './cell';
import type { Fault } from './notes';

/*
 * A file that is cut in a row's last cell looks like one saved without a final
 * line break, which is far commoner. So such a cell is doubted only where a longer
 * one would make sense, and the rest of the feed speaks for it.
 */

/** The fault of a last cell that is doubted. */
export function cutIn(cell: Cell): Fault {
  const cause = `${cell.shown()} may be cut short; if it is whole, end the file with a line break`;
  return cell.fault('cutRow', cause);
}

export function beginsAnother(id: string, ids: Iterable<string>): boolean {
  return [...ids].some((other) => other !== id && other.startsWith(id));
}
