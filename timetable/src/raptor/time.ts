/**
 * 1 searches on from a departure, and -1 back from an arrival. Going back is
 * the same search on a mirrored network: instants are negated, calls reversed,
 * and getting off is boarding. Words such as "earliest" and "leaves" in this
 * folder are meant in the search's own direction.
 */
export type Sign = 1 | -1;

export const opposite = (sign: Sign): Sign => (sign > 0 ? -1 : 1);

/** Later than any time in a window, and still a small integer to an engine. */
export const NEVER = 2 ** 29;
