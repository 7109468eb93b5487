import type { TripTimes } from '../network/trip-times';
import type { Nodes } from './nodes';
import type { StopIndex } from './stop-index';
import type { Sign } from './time';
import { changeOnFoot, type TransferRules } from './transfer-rules';

/** By metres. Nearly every change is a plain walk, so each is timed once. */
const ON_FOOT: number[] = [];

/** A change from a trip goes by the transfers of that trip's edition. */
export type ChangesAfter = (trip: TripTimes) => Changes;

/** RAPTOR's footpaths: the changes from each node, worked out on first use. */
export class Changes {
  private readonly known: (number[] | undefined)[];

  constructor(
    private readonly stops: StopIndex,
    private readonly nodes: Nodes,
    readonly rules: TransferRules,
    private readonly sign: Sign,
    private readonly maxWalk: number,
  ) {
    this.known = new Array(nodes.count);
  }

  /** A node and the seconds to it, in turn. */
  from(node: number): number[] {
    return (this.known[node] ??= this.find(node));
  }

  /** Seconds; Infinity where there is no such change. */
  between(from: number, to: number): number {
    const edges = this.from(from);
    const at = edges.findIndex((node, i) => i % 2 === 0 && node === to);
    return at < 0 ? Infinity : edges[at + 1]!;
  }

  private find(node: number): number[] {
    const { stops, nodes, rules, sign } = this;
    const changes: number[] = [];
    const add = (other: number): void => {
      const seconds =
        sign > 0 ? rules.seconds(node, other) : rules.seconds(other, node);
      if (seconds < Infinity) changes.push(other, seconds);
    };
    const addStop = (other: number, usual: number): void => {
      if (nodes.isRuled[other]) nodes.at(other).forEach(add);
      else changes.push(other, usual);
    };
    const stop = nodes.stopOf(node);
    const inside = rules.interchangeOf(stop);
    inside.forEach((station) =>
      stops
        .ofStation(station)
        .forEach((other) => addStop(other, rules.withoutMinimum(stop, other))),
    );
    const { station } = stops.columns;
    stops.within(stop, this.maxWalk, (other, metres) => {
      if (inside.has(station[other]!)) return;
      addStop(other, (ON_FOOT[metres] ??= changeOnFoot(metres)));
    });
    return changes;
  }
}
