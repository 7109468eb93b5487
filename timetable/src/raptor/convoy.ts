import type { Column } from '../format/packed';
import type { Call } from '../network/pattern';
import type { TripTimes } from '../network/trip-times';
import { MINUTE } from '../time/dates';
import type { Sign } from './time';

/** Seconds from a trip's start, by position. */
export interface Timing {
  leaves: number[];
  arrives: number[];
}

/** One trip, by its position in a convoy. */
export interface Seat {
  convoy: Convoy;
  trip: number;
}

/**
 * What the RAPTOR paper calls a route: trips of one pattern that never
 * overtake each other, and change by the same rules. So the first that a rider
 * can catch is the best.
 */
export interface Convoy {
  /** By position, in the search's direction. */
  calls: readonly Call[];
  /** The node at each position, or `Nodes.count` where riders may not. */
  boardAt: number[];
  alightAt: number[];
  /** In order, with their starts in the window's seconds and their timings. */
  trips: TripTimes[];
  starts: number[];
  timings: Timing[];
  /** By trip, what it goes on as. Unset until `TripWindow.link`. */
  onward: (Seat[] | undefined)[] | undefined;
}

/** A feed's times may fall a little along a trip, so its last need not be its latest. */
const FALL = 10 * MINUTE;

/** A pattern's calls and running times, in one direction of time. */
export class Course {
  readonly calls: readonly Call[];
  /** No trip of it takes more seconds. */
  readonly longest: number;
  private readonly timings: (Timing | undefined)[] = [];
  private readonly dwells: boolean;

  constructor(
    calls: readonly Call[],
    private readonly sign: Sign,
  ) {
    this.calls = sign > 0 ? calls : calls.slice().reverse();
    this.longest = largest(calls.at(-1)!.departures) + FALL;
    this.dwells = calls.some((call) => call.dwells);
  }

  timingOf({ timing }: TripTimes): Timing {
    return (this.timings[timing] ??= this.decode(timing));
  }

  private decode(timing: number): Timing {
    const { calls, sign } = this;
    // `| 0` keeps out -0, which would make a slow list of floats.
    const departures = calls.map((c) => (sign * c.departures.get(timing)) | 0);
    const arrivals = this.dwells
      ? calls.map(
          (c, at) =>
            (departures[at]! - sign * (c.dwells?.get(timing) ?? 0)) | 0,
        )
      : departures;
    return sign > 0
      ? { leaves: departures, arrives: arrivals }
      : { leaves: arrivals, arrives: departures };
  }
}

function largest(column: Column): number {
  let most = 0;
  for (let i = 0; i < column.length; i++) most = Math.max(most, column.get(i));
  return most;
}

/** True where a trip that starts after a convoy's last never gets ahead of it. */
export function staysBehind(
  { starts, timings }: Convoy,
  start: number,
  own: Timing,
): boolean {
  const gap = start - starts[starts.length - 1]!;
  const ahead = timings[timings.length - 1]!;
  return (
    ahead === own ||
    (neverLater(ahead.leaves, own.leaves, gap) &&
      (own.arrives === own.leaves ||
        neverLater(ahead.arrives, own.arrives, gap)))
  );
}

function neverLater(first: number[], second: number[], gap: number): boolean {
  for (let at = first.length - 1; at >= 0; at--) {
    if (first[at]! - second[at]! > gap) return false;
  }
  return true;
}
