import { compare, type Sequence } from './sequences';
import { pairsOf } from './lists';

/** A spur or a one-way block leaves the order clear, up to one step in so many. */
const STEPS_PER_EXCEPTION = 5;

/** Two branches may share one step, into a terminus, and nothing else. */
const shareEnough = (ends: Sequence[], steps: number) =>
  steps > 1 || ends.some(({ stations }) => new Set(stations).size === 2);

/**
 * The pairs whose shared stations have a clear order. A trip out and back has
 * none, and a trip with as much in common with such a one may follow it instead.
 */
function linksOf(sequences: Sequence[]) {
  const pairs = pairsOf(sequences).map((ends) => {
    const { along, against } = compare(ends[0], ends[1]);
    return {
      ends,
      clear: Math.min(along, against) * STEPS_PER_EXCEPTION < along + against,
      opposite: against > along,
      steps: Math.max(along, against),
    };
  });
  const unclear = pairs.filter(({ clear }) => !clear);
  const hasRival = (end: Sequence, steps: number) =>
    unclear.some((rival) => rival.ends.includes(end) && rival.steps >= steps);
  return pairs.filter(
    ({ ends, clear, steps }) =>
      clear &&
      shareEnough(ends, steps) &&
      !ends.some((end) => hasRival(end, steps)),
  );
}

type Link = ReturnType<typeof linksOf>[number];

/** Numbers all that the links lead to from a sequence, which is 0. */
function numberFrom(start: Sequence, links: Link[]) {
  const numbers = new Map([[start, 0]]);
  for (const [sequence, number] of numbers) {
    for (const { ends, opposite } of links) {
      const next = ends.find((end) => !numbers.has(end));
      if (next && ends.includes(sequence)) {
        numbers.set(next, opposite ? 1 - number : number);
      }
    }
  }
  return numbers;
}

/** Where links contradict each other, as on a triangle, the weakest give in. */
function infer(sequences: Sequence[], links: Link[]): Map<Sequence, number>[] {
  if (sequences.length === 0) return [];
  const numbers = numberFrom(sequences[0], links);
  const used = links.filter(({ ends }) => numbers.has(ends[0]));
  const holds = ({ ends: [a, b], opposite }: Link) =>
    opposite === (numbers.get(a) !== numbers.get(b));
  if (used.every(holds)) {
    const rest = sequences.filter((sequence) => !numbers.has(sequence));
    return [numbers, ...infer(rest, links)];
  }
  const fewest = Math.min(...used.map(({ steps }) => steps));
  return infer(
    sequences,
    links.filter((link) => !used.includes(link) || link.steps > fewest),
  );
}

/** Each set of linked sequences, numbered 0 and 1 against one another. */
export const inferDirections = (sequences: Sequence[]) =>
  infer(sequences, linksOf(sequences));
