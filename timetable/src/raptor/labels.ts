import { LEAST_CHANGE } from '../format/transfers';
import type { ChangesAfter } from './changes';
import type { Convoy } from './convoy';
import type { Alighting, Boarding } from './rides';
import { NEVER } from './time';

/**
 * A search's best times by node, and RAPTOR's two inner loops over them. They
 * run with no JIT on a phone, so they keep to local variables and plain loops.
 */
export class Labels {
  /** When a rider can board there, after a change. */
  readonly ready: Int32Array;
  /** Only what arrives before this can still improve the journey. */
  bound: number;
  /** When a ride arrives there. A change starts from this, so walks never chain. */
  private readonly arrival: Int32Array;
  /** As `ready`, where the last round improved it. */
  private readonly marked: Int32Array;
  private readonly cameBy: (Alighting | undefined)[];
  /** This round's rides, to the nodes in `reached`. */
  private readonly rideTo: (Alighting | undefined)[];
  private reached: number[] = [];
  private improved: number[] = [];

  /**
   * @param count Of nodes. The one after the last is never boarded or reached.
   * @param returning The `ready` of a search in the opposite direction. A ride
   * is of use only where that one can be in time for it.
   */
  constructor(count: number, bound: number, returning?: Int32Array) {
    const never = (): Int32Array => new Int32Array(count + 1).fill(NEVER);
    this.ready = never();
    this.marked = never();
    this.arrival = returning?.map((time) => 1 - time) ?? never();
    this.barAlighting(count);
    this.cameBy = new Array(count);
    this.rideTo = new Array(count);
    this.bound = bound;
  }

  /** Ends the journey some seconds from a node, if this round's ride there beats the bound. */
  finishAt(node: number, seconds: number): Alighting | undefined {
    const by = this.rideTo[node];
    const time = this.arrival[node]! + seconds;
    if (!by || time >= this.bound) return undefined;
    this.bound = time;
    return by;
  }

  /** Starts the journey at a node. */
  start(node: number, time: number): void {
    this.ready[node] = this.marked[node] = time;
    this.improved.push(node);
  }

  barAlighting(node: number): void {
    this.arrival[node] = -NEVER;
  }

  barBoarding(node: number): void {
    this.ready[node] = -NEVER;
  }

  /** The nodes at which boarding in this round can still be of use. */
  takeImproved(): number[] {
    const { marked, bound } = this;
    return this.improved.splice(0).filter((node) => marked[node]! < bound);
  }

  /** Ends a round's riding, and gives the nodes to change from. */
  takeReached(): number[] {
    this.marked.fill(NEVER);
    return this.reached.splice(0);
  }

  /**
   * Rides along a convoy, moving to an earlier trip wherever one can be caught.
   *
   * @param boarding Where the rider is aboard already.
   * @returns The boarding of the earliest trip.
   */
  ride(
    convoy: Convoy,
    first: number,
    boarding?: Boarding,
  ): Boarding | undefined {
    const { boardAt, alightAt, starts, timings } = convoy;
    const { arrival, marked, rideTo, bound } = this;
    let trip = boarding ? boarding.trip : starts.length;
    let start = boarding ? starts[trip]! : NEVER;
    let arrives = timings[boarding ? trip : 0]!.arrives;
    for (let at = first, end = boardAt.length; at < end; at++) {
      const time = start + arrives[at]!;
      if (time < bound && time < arrival[alightAt[at]!]!) {
        const node = alightAt[at]!;
        arrival[node] = time;
        if (!rideTo[node]) this.reached.push(node);
        rideTo[node] = { boarding: boarding!, position: at };
      }
      const ready = marked[boardAt[at]!]!;
      if (ready >= bound || trip === 0) continue;
      if (starts[trip - 1]! + timings[trip - 1]!.leaves[at]! < ready) continue;

      let low = 0;
      for (trip--; low < trip;) {
        const middle = (low + trip) >> 1;
        if (starts[middle]! + timings[middle]!.leaves[at]! < ready)
          low = middle + 1;
        else trip = middle;
      }
      start = starts[trip]!;
      arrives = timings[trip]!.arrives;
      const after = this.cameBy[boardAt[at]!];
      boarding = { convoy, trip, position: at, after, stayAboard: false };
    }
    return boarding;
  }

  /** Makes every change from some of the nodes that this round reached. */
  change(nodes: readonly number[], changesAfter: ChangesAfter): void {
    const { arrival, ready, marked, cameBy, rideTo, improved, bound } = this;
    for (let i = 0; i < nodes.length; i++) {
      const node = nodes[i]!;
      const arrived = arrival[node]!;
      const by = rideTo[node]!;
      rideTo[node] = undefined;
      if (arrived + LEAST_CHANGE >= bound) continue;
      const { convoy, trip } = by.boarding;
      const edges = changesAfter(convoy.trips[trip]!).from(node);
      for (let at = 0, end = edges.length; at < end; at += 2) {
        const time = arrived + edges[at + 1]!;
        if (time >= ready[edges[at]!]! || time >= bound) continue;
        const to = edges[at]!;
        if (marked[to] === NEVER) improved.push(to);
        ready[to] = marked[to] = time;
        cameBy[to] = by;
      }
    }
  }
}
