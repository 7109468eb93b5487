import { compare, type Sequence } from './sequences';
import type { PlainPattern } from './feed';
import { inferDirections } from './inferred-directions';
import { groupBy } from './lists';
import type { PlainStation } from './stations';

/**
 * Patterns whose directions are settled against one another, as each numbering
 * that the rules allow: the feed's own, or else two that mirror each other.
 */
export type Numberings = Map<PlainPattern, number>[];

/** A shorter run against the main trips is only a turn near a terminus. */
const FEWEST_STEPS_AGAINST = 3;

/** The busiest by trips and by calls, since "main" may mean either. */
function mainsOf(sequences: Sequence[]) {
  const busiest = (weigh: (sequence: Sequence) => number) =>
    sequences.filter((a) => sequences.every((b) => weigh(a) >= weigh(b)));
  return [
    ...busiest(({ tripCount }) => tripCount),
    ...busiest(({ tripCount, stations }) => tripCount * stations.length),
  ];
}

const isLoop = ({ stations }: Sequence) => stations[0] === stations.at(-1);

/** The feed's id, the other where the stops contradict it, or both if unclear. */
function checkedIds(sequence: Sequence, mainsById: Sequence[][]) {
  const id = +sequence.directionId;
  const verdicts = mainsById[id].flatMap((ownMain) =>
    mainsById[1 - id].flatMap((otherMain) => {
      const [own, other] = [
        compare(sequence, ownMain),
        compare(sequence, otherMain),
      ];
      const steps = Math.min(
        own.against - own.along,
        other.along - other.against,
      );
      if (steps < FEWEST_STEPS_AGAINST) return id;
      const clear =
        own.along + other.against === 0 &&
        ![sequence, ownMain, otherMain].some(isLoop);
      return clear ? 1 - id : [id, 1 - id];
    }),
  );
  return [...new Set(verdicts)];
}

const byPattern = (numbers: [Sequence, number][]) =>
  new Map(
    numbers.flatMap(([{ patterns }, number]) =>
      patterns.map((pattern) => [pattern, number]),
    ),
  );

/** The directions of one line's patterns. */
export function findDirections(
  patterns: PlainPattern[],
  stationsOf: (pattern: PlainPattern) => PlainStation[],
): Numberings[] {
  const sequences = [
    ...groupBy(patterns, (pattern) =>
      [
        pattern.directionId,
        ...stationsOf(pattern).map(({ key }) => key),
      ].join(),
    ).values(),
  ].map((same): Sequence => ({
    patterns: same,
    directionId: same[0].directionId,
    stations: stationsOf(same[0]),
    tripCount: same.reduce((sum, { tripCount }) => sum + tripCount, 0),
  }));
  const byId = ['0', '1'].map((id) =>
    sequences.filter(({ directionId }) => directionId === id),
  );
  const given = byId.every((some) => some.length > 0) ? byId.flat() : [];
  const lacking = sequences.filter((sequence) => !given.includes(sequence));
  const mainsById = byId.map(mainsOf);
  return [
    ...given.map((sequence) =>
      checkedIds(sequence, mainsById).map((id) => byPattern([[sequence, id]])),
    ),
    ...inferDirections(lacking).map((numbers) => [
      byPattern([...numbers]),
      byPattern(
        [...numbers].map(([sequence, number]) => [sequence, 1 - number]),
      ),
    ]),
  ];
}
