import type { TripTimes } from '../network/trip-times';
import type { Instant } from '../time/dates';
import type { ServiceDay } from '../time/zone';
import type { Continuations } from './continuations';
import { staysBehind, type Convoy, type Course, type Seat } from './convoy';
import type { Nodes } from './nodes';
import type { PatternIndex } from './pattern-index';
import { append, kept } from './lookups';
import type { Pause } from './steps';
import type { Sign } from './time';

export interface WindowSpan {
  from: Instant;
  until: Instant;
  days: readonly ServiceDay[];
}

/** What the windows of one direction share. */
export interface Directed {
  sign: Sign;
  nodes: Nodes;
  patterns: PatternIndex;
  continuations: Continuations;
  courseOf(pattern: number): Course;
}

/** Stands for the trips that no transfer names. */
const ANY_TRIP = -1;

/**
 * The trips that run during a span, of whichever service day, as convoys. Most
 * journeys lie within a few hours, and the rest of the day stays packed.
 */
export class TripWindow {
  /** Its seconds count from this signed instant, which keeps them small. */
  readonly zero: number;
  private readonly convoys = new Map<number, Convoy[]>();

  constructor(
    readonly directed: Directed,
    private readonly span: WindowSpan,
  ) {
    this.zero = directed.sign * span.from;
  }

  /** Of a pattern that has been read. */
  convoysOf(pattern: number): Convoy[] {
    return kept(this.convoys, pattern, () => this.marshal(pattern));
  }

  /** Finds what each of a convoy's trips goes on as. */
  async link(convoy: Convoy, pause?: Pause): Promise<(Seat[] | undefined)[]> {
    const { sign, continuations, patterns } = this.directed;
    const after = continuations.after(convoy.calls[0]!.pattern.id);
    const nexts = convoy.trips.map(({ index }) => after.get(index));
    const needed = nexts.flatMap((all) => all?.map((n) => n.pattern) ?? []);
    await patterns.read([...new Set(needed)], pause);
    return (convoy.onward = nexts.map((all, trip) => {
      const { day } = convoy.trips[trip]!.serviceDay;
      const end = convoy.starts[trip]! + convoy.timings[trip]!.arrives.at(-1)!;
      return all
        ?.flatMap((n) => this.seatOf(n.pattern, n.trip, day + sign * n.days))
        .filter(({ convoy: { starts, timings }, trip: next }) => {
          // A clock change can move the next day's trip before this one's end.
          return starts[next]! + timings[next]!.leaves[0]! >= end;
        });
    }));
  }

  private seatOf(pattern: number, index: number, day: number): Seat[] {
    return this.convoysOf(pattern).flatMap((convoy) => {
      const trip = convoy.trips.findIndex(
        (each) => each.index === index && each.serviceDay.day === day,
      );
      return trip < 0 ? [] : [{ convoy, trip }];
    });
  }

  private marshal(pattern: number): Convoy[] {
    const { sign, nodes } = this.directed;
    const course = this.directed.courseOf(pattern);
    const named = nodes.namedTrips(pattern);
    const byKind = new Map<number, Convoy[]>();
    this.tripsOf(course).forEach((trip) => {
      const start = (sign * trip.start - this.zero) | 0;
      const timing = course.timingOf(trip);
      const kind = named?.has(trip.index) ? trip.index : ANY_TRIP;
      let convoy = byKind.get(kind)?.find((c) => staysBehind(c, start, timing));
      if (!convoy) append(byKind, kind, (convoy = this.empty(course, kind)));
      convoy.trips.push(trip);
      convoy.starts.push(start);
      convoy.timings.push(timing);
    });
    return [...byKind.values()].flat();
  }

  private tripsOf({ calls, longest }: Course): TripTimes[] {
    const { from, until, days } = this.span;
    const { sign } = this.directed;
    const { trips } = calls[0]!.pattern;
    return days
      .flatMap((day) => trips.runningOn(day, from - longest, until))
      .sort((a, b) => sign * (a.start - b.start));
  }

  private empty({ calls }: Course, kind: number): Convoy {
    const { sign, nodes, continuations } = this.directed;
    const nowhere = nodes.count;
    const nodesFor = (end: 'pickup' | 'dropOff'): number[] =>
      calls.map((call) =>
        call[end] === 'none' ? nowhere : nodes.of(call, kind),
      );
    const boardAt = nodesFor(sign > 0 ? 'pickup' : 'dropOff');
    const alightAt = nodesFor(sign > 0 ? 'dropOff' : 'pickup');
    // A trip whose last stop the feed lacks still picks up at its last call.
    boardAt[calls.length - 1] = alightAt[0] = nowhere;
    const goesOn = continuations.after(calls[0]!.pattern.id).size > 0;
    return {
      calls,
      boardAt,
      alightAt,
      trips: [],
      starts: [],
      timings: [],
      onward: goesOn ? undefined : [],
    };
  }
}
