import { unpack } from '../format/packed';
import { LEAST_CHANGE, LINK_RANK, type TransferRow } from '../format/transfers';
import { walkMinutes } from '../geo/distance';
import { MINUTE } from '../time/dates';
import type { Nodes } from './nodes';
import { append, kept } from './lookups';
import type { StopIndex } from './stop-index';

/** The seconds to change outside a parent station, where the feed sets none. */
export function changeOnFoot(metres: number): number {
  return Math.max(LEAST_CHANGE, walkMinutes(metres) * MINUTE);
}

/** A `TransferRow`, between nodes. */
export interface Transfer {
  row: TransferRow;
  from: number[];
  to: Set<number>;
  stations: [from: number, to: number];
}

export function transferOf(
  row: TransferRow,
  { columns: { station } }: StopIndex,
  nodes: Nodes,
): Transfer {
  const [from, to] = [unpack(row.fromStops), unpack(row.toStops)];
  const decides = row.rank !== LINK_RANK;
  return {
    row,
    from: decides ? nodes.add(from, row.fromLine, row.fromTrips) : [],
    to: new Set(decides ? nodes.add(to, row.toLine, row.toTrips) : []),
    stations: [station[from[0]!]!, station[to[0]!]!],
  };
}

/** Where a rider may change on some date, and how long each change takes. */
export class TransferRules {
  private readonly byOrigin = new Map<number, Transfer[]>();
  private readonly links = new Map<number, Set<number>>();

  constructor(
    private readonly stops: StopIndex,
    private readonly nodes: Nodes,
    transfers: readonly Transfer[],
  ) {
    const link = (a: number, b: number): unknown =>
      kept(this.links, a, () => new Set([a])).add(b);
    for (const transfer of transfers) {
      for (const node of transfer.from) append(this.byOrigin, node, transfer);
      if (transfer.row.forbidden) continue;
      const [from, to] = transfer.stations;
      link(from, to);
      link(to, from);
    }
  }

  /** The stations that count as one with a stop's for a change, its own too. */
  interchangeOf(stop: number): ReadonlySet<number> {
    const station = this.stops.columns.station[stop]!;
    return kept(this.links, station, () => new Set([station]));
  }

  /** False where a change between two stops is a walk. */
  isInside(from: number, to: number): boolean {
    return this.interchangeOf(from).has(this.stops.columns.station[to]!);
  }

  /** Between two nodes, however far apart. Infinity where it is forbidden. */
  seconds(from: number, to: number): number {
    const { nodes, byOrigin } = this;
    const a = nodes.stopOf(from);
    const usual = this.withoutMinimum(a, nodes.stopOf(to));
    if (a === from && !byOrigin.has(from)) return usual;

    const ends = nodes.withWider(to);
    let [rank, seconds] = [-Infinity, usual];
    for (const origin of nodes.withWider(from)) {
      for (const { row, to: named } of byOrigin.get(origin) ?? []) {
        if (row.rank < rank || !ends.some((end) => named.has(end))) continue;
        const own = row.forbidden
          ? Infinity
          : Math.max(LEAST_CHANGE, row.minimum ?? usual);
        // Rows that disagree at one rank are the feed's fault; a rider is safe with the longer.
        seconds = row.rank > rank ? own : Math.max(own, seconds);
        rank = row.rank;
      }
    }
    return seconds;
  }

  /** Between two stops, where no transfer gives the time. */
  withoutMinimum(a: number, b: number): number {
    const { stops } = this;
    const { parent } = stops.columns;
    const together = parent[a] !== null && parent[a] === parent[b];
    if (together || !stops.isPlaced(a) || !stops.isPlaced(b)) {
      return LEAST_CHANGE;
    }
    return changeOnFoot(stops.metresBetween(a, b));
  }
}
