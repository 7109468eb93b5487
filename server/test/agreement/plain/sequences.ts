import type { PlainPattern } from './feed';
import { stepsOf, withoutRepeatsInARow } from './lists';
import type { PlainStation } from './stations';

/** The patterns of a line that pass the same stations under one direction id. */
export interface Sequence {
  patterns: PlainPattern[];
  directionId: string;
  stations: PlainStation[];
  tripCount: number;
}

/** Of `a`'s steps between shared stations, how many `b` makes, and reverses. */
export function compare(a: Sequence, b: Sequence) {
  const shared = a.stations.filter((station) => b.stations.includes(station));
  const steps = stepsOf(withoutRepeatsInARow(shared));
  const leads = (from: PlainStation, to: PlainStation) =>
    b.stations.indexOf(from) < b.stations.lastIndexOf(to);
  return {
    along: steps.filter(([from, to]) => leads(from, to)).length,
    against: steps.filter(([from, to]) => leads(to, from)).length,
  };
}
