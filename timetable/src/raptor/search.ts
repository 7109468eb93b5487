import type { Pattern } from '../network/pattern';
import type { Day } from '../time/dates';
import { endsOf, type End } from './ends';
import type { Network } from './network';
import type { Pause } from './steps';
import type { Sign } from './time';

/** Its times are signed instants; see `Sign`. */
export interface Query {
  sign: Sign;
  /** A journey leaves from `start` to `lastLeaving`, and arrives by `end`. */
  start: number;
  lastLeaving: number;
  end: number;
  /** The date asked about. */
  day: Day;
  /** The one service day whose trips count. */
  only?: Day;
  /** Station rows, forwards in time. */
  from: number;
  to: number;
  /** `MODE_BITS`. */
  modes: number;
  maxWalk: number;
  pause: Pause | undefined;
}

/** A query, laid on a network. */
export interface Search extends Query {
  network: Network;
  /** By stop row, forwards in time. */
  origin: ReadonlyMap<number, End>;
  destination: ReadonlyMap<number, End>;
}

export function searchOn(network: Network, query: Query): Search {
  const { from, to, maxWalk } = query;
  const origin = endsOf(network.stops, from, maxWalk, to);
  const destination = endsOf(network.stops, to, maxWalk, from);
  return { ...query, network, origin, destination };
}

/** The patterns of a search's modes that call at some of its ends. */
export async function patternsAtEnds(
  { network: { patterns }, modes, pause }: Search,
  ends: ReadonlyMap<number, End>,
): Promise<Pattern[]> {
  const stops = [...ends.keys()];
  await patterns.reach(stops, modes, pause);
  return patterns
    .firstPositions(stops, 1)
    .ids.filter((id) => patterns.isIn(modes, id))
    .map((id) => patterns.callsOf(id)[0]!.pattern);
}
