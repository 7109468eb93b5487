import RBush from 'rbush';
import { between } from '../../lanes/vectors';
import type { Spot } from '../sites';
import { segmentsOf, type Outline, type Segment } from './outlines';

export interface Street {
  name?: string;
  /** As OpenStreetMap tags it. */
  highway: string;
  line: Outline;
  /** Keeps its ends, even where they meet nothing. */
  whole?: boolean;
}

/** How far along each of two segments they cross, if they do. */
function crossing(a: Segment, b: Segment): [number, number] | undefined {
  const [ax, ay] = [a.to.x - a.from.x, a.to.y - a.from.y];
  const [bx, by] = [b.to.x - b.from.x, b.to.y - b.from.y];
  const [dx, dy] = [b.from.x - a.from.x, b.from.y - a.from.y];
  const turn = ax * by - ay * bx;
  const shares: [number, number] = [
    (dx * by - dy * bx) / turn,
    (dx * ay - dy * ax) / turn,
  ];
  return shares.every((share) => Math.abs(share - 0.5) <= 0.500001)
    ? shares
    : undefined;
}

/** Gives streets a spot in common wherever they cross, cuts off their loose
 * ends, and leaves out those that lead to no whole one. */
export function joinStreets(streets: Street[]): Street[] {
  const pieces = streets.map(({ line }, street) =>
    segmentsOf(line, 1e-6).map((segment) => ({
      ...segment,
      street,
      cuts: [] as { share: number; spot: Spot }[],
    })),
  );
  const tree = new RBush<(typeof pieces)[number][number]>().load(pieces.flat());
  const junctions = new Set<Spot>();
  const met = streets.map((): number[] => []);
  for (const piece of pieces.flat()) {
    for (const other of tree.search(piece)) {
      const shares = other.street > piece.street && crossing(piece, other);
      if (!shares) continue;
      const spot = between(piece.from, piece.to, shares[0]);
      junctions.add(spot);
      met[piece.street]!.push(other.street);
      met[other.street]!.push(piece.street);
      piece.cuts.push({ share: shares[0], spot });
      other.cuts.push({ share: shares[1], spot });
    }
  }
  const reached = new Set(
    streets.flatMap(({ whole }, index) => (whole ? index : [])),
  );
  for (const index of reached)
    for (const other of met[index]!) reached.add(other);

  return streets.flatMap((street, index) => {
    if (!reached.has(index)) return [];
    const line = pieces[index]!.flatMap(({ from, cuts }) => [
      from,
      ...cuts.sort((a, b) => a.share - b.share).map(({ spot }) => spot),
    ]).concat(street.line.at(-1)!);
    if (street.whole || street.line[0] === street.line.at(-1))
      return { ...street, line };
    const first = line.findIndex((spot) => junctions.has(spot));
    const last = line.findLastIndex((spot) => junctions.has(spot));
    return first < last ? { ...street, line: line.slice(first, last + 1) } : [];
  });
}
