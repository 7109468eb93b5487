import * as fc from 'fast-check';

/** Repeatable choices, for tests that sample real data. */
export function seededRandom(seed: number) {
  const values = fc.sample(fc.infiniteStream(fc.noBias(fc.nat(2 ** 30 - 1))), {
    seed,
    numRuns: 1,
  })[0]!;
  const fraction = () => values.next().value! / 2 ** 30;
  const below = (limit: number) => Math.floor(fraction() * limit);
  const pick = <T>(items: readonly T[]) => items[below(items.length)];
  return { fraction, below, pick };
}

export type Random = ReturnType<typeof seededRandom>;
