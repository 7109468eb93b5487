import {
  RADIANS,
  bearingBetween,
  onlyPlaced,
  type Placeable,
} from '@offline-transit/timetable/geo';
import { memoize, sortBy, sumBy, windowed } from 'es-toolkit';

/** Each sequence is compared with this many of the longest settled ones. */
const MOST_REFERENCES = 50;

/** Steps between shared stations that put a sequence's direction beyond doubt. */
const CLEAR_AGREEMENT = 3;

type Direction = 0 | 1;

/** Trips of one line that pass the same stations. */
export interface StationSequence {
  /** The same station is the same object. */
  stations: Placeable[];
  /** The feed's `direction_id`. */
  direction: Direction | null;
  trips: readonly unknown[];
}

interface Reference {
  sequence: StationSequence;
  direction: Direction;
  positions: Map<Placeable, number>;
}

/**
 * The direction of each of a line's sequences. The feed's own are kept where it
 * tells two apart, unless the stops plainly contradict one; the rest follow
 * from the order of shared stations.
 */
export function directionsOf<T extends StationSequence>(
  sequences: T[],
): Map<T, Direction> {
  const busiest = sortBy(sequences, [
    ({ trips, stations }) => -trips.length * stations.length,
  ]);
  const mains = ([0, 1] as const).flatMap((direction) => {
    const main = busiest.find((each) => each.direction === direction);
    return main ? referenceTo(main, direction) : [];
  });
  const directions = new Map<T, Direction>();
  const references: Reference[] = [];
  const reach = memoize(({ stations }: T) => new Set(stations).size);
  const ordered = sortBy(sequences, [
    (s) => s.direction === null,
    (s) => -reach(s),
  ]);
  for (const sequence of ordered) {
    const direction =
      (mains.length === 2 ? checked(sequence, mains) : null) ??
      (references[0] ? infer(sequence, references) : (sequence.direction ?? 0));
    directions.set(sequence, direction);
    if (references.length < MOST_REFERENCES) {
      references.push(referenceTo(sequence, direction));
    }
  }
  return directions;
}

function referenceTo(
  sequence: StationSequence,
  direction: Direction,
): Reference {
  const positions = sequence.stations.map((s, i): [Placeable, number] => [
    s,
    i,
  ]);
  return { sequence, direction, positions: new Map(positions.reverse()) };
}

/** Some publishers give every depot run or short working the same id. */
function checked(
  sequence: StationSequence,
  mains: Reference[],
): Direction | null {
  if (sequence.direction === null) return null;
  const [own, other] = [
    mains[sequence.direction]!,
    mains[1 - sequence.direction]!,
  ];
  const contradicted =
    ![sequence, own.sequence, other.sequence].some(isLoop) &&
    agreement(sequence, own) <= -CLEAR_AGREEMENT &&
    agreement(sequence, other) >= CLEAR_AGREEMENT;
  return contradicted ? other.direction : sequence.direction;
}

function infer(sequence: StationSequence, references: Reference[]): Direction {
  let best = references[0]!;
  let score = 0;
  for (const reference of references) {
    const own = agreement(sequence, reference);
    if (Math.abs(own) > Math.abs(score)) [best, score] = [reference, own];
  }
  const same = (score || alignment(sequence, best.sequence)) >= 0;
  return same ? best.direction : best.direction === 0 ? 1 : 0;
}

/** Steps between shared stations taken in the same order, less the others. */
function agreement(
  { stations }: StationSequence,
  { positions }: Reference,
): number {
  const shared = stations.flatMap((station) => positions.get(station) ?? []);
  return sumBy(windowed(shared, 2), ([a, b]) => Math.sign(b! - a!));
}

/** Negative where two sequences head for opposite sides of the map. */
function alignment(a: StationSequence, b: StationSequence): number {
  const [own, other] = [bearingOf(a), bearingOf(b)];
  if (own === undefined || other === undefined) return 0;
  return Math.cos((own - other) * RADIANS);
}

function isLoop({ stations }: StationSequence): boolean {
  return stations[0] === stations.at(-1);
}

/** Undefined where it ends at the place where it starts. */
function bearingOf({ stations }: StationSequence): number | undefined {
  const placed = onlyPlaced(stations);
  const [first, last] = [placed[0], placed.at(-1)];
  return first === last ? undefined : bearingBetween(first!, last!);
}
