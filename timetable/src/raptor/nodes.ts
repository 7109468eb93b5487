import { chunk } from 'es-toolkit/array/chunk';
import { unpack, type Packed } from '../format/packed';
import type { Call } from '../network/pattern';
import { kept } from './lookups';

/**
 * RAPTOR keeps one best time for each place, which is sound only where every
 * trip there changes by the same rules. So a line or a trip that a transfer
 * names has a node of its own at that stop. Any other node is a stop's row.
 */
export class Nodes {
  /** By stop row, 1 where it is an end of some transfer. */
  readonly isRuled: Uint8Array;
  private readonly ids = new Map<string, number>();
  /** For each of those nodes, in order. */
  private readonly named: { stop: number; line: number }[] = [];
  private readonly byStop = new Map<number, number[]>();
  private readonly trips = new Map<number, Set<number>>();

  constructor(
    private readonly stopCount: number,
    private readonly lineOfPattern: readonly number[],
  ) {
    this.isRuled = new Uint8Array(stopCount);
  }

  get count(): number {
    return this.stopCount + this.named.length;
  }

  /** The nodes of one end of a `TransferRow`. */
  add(stops: number[], line: number | null, trips: Packed | null): number[] {
    stops.forEach((stop) => (this.isRuled[stop] = 1));
    if (trips === null) {
      return stops.map((stop) =>
        line === null ? stop : this.name(`${stop} ${line}`, stop, line),
      );
    }
    return chunk(unpack(trips), 2).flatMap(([pattern, trip]) => {
      kept(this.trips, pattern!, () => new Set()).add(trip!);
      const own = this.lineOfPattern[pattern!]!;
      return stops.map((s) => this.name(`${s} ${pattern} ${trip}`, s, own));
    });
  }

  stopOf(node: number): number {
    return node < this.stopCount
      ? node
      : this.named[node - this.stopCount]!.stop;
  }

  at(stop: number): readonly number[] {
    return this.byStop.get(stop) ?? [stop];
  }

  /** The positions of a pattern's trips that some transfer names. */
  namedTrips(pattern: number): ReadonlySet<number> | undefined {
    return this.trips.get(pattern);
  }

  /** @param trip Its position among the call's pattern's trips. */
  of(
    { stopRow: stop, pattern }: Pick<Call, 'stopRow' | 'pattern'>,
    trip: number,
  ): number {
    if (!this.isRuled[stop]) return stop;
    return (
      this.ids.get(`${stop} ${pattern.id} ${trip}`) ??
      this.ids.get(`${stop} ${pattern.line.row}`) ??
      stop
    );
  }

  /** A node, and those whose transfers hold for it too: its line's and its stop's. */
  withWider(node: number): number[] {
    if (node < this.stopCount) return [node];
    const { stop, line } = this.named[node - this.stopCount]!;
    return [node, this.ids.get(`${stop} ${line}`) ?? stop, stop];
  }

  private name(key: string, stop: number, line: number): number {
    return kept(this.ids, key, () => {
      const node = this.count;
      this.named.push({ stop, line });
      kept(this.byStop, stop, () => [stop]).push(node);
      return node;
    });
  }
}
