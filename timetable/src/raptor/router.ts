import { HOUR, type Day } from '../time/dates';
import { directRides } from './direct';
import { endsOf, type End } from './ends';
import type { Network } from './network';
import { arrivesAt, ridesTo, type Alighting, type Ride } from './rides';
import { runRounds, type Finish, type Passage } from './rounds';
import type { Pause } from './steps';
import { opposite, type Sign } from './time';

/** Most searches end in the first. */
const WIDTHS = [2 * HOUR, 8 * HOUR, Infinity];

/** Times here and below are signed instants; see `Sign`. */
export interface RouterQuery {
  sign: Sign;
  /** A journey leaves from `start` to `lastLeaving`, and arrives by `end`. */
  start: number;
  lastLeaving: number;
  end: number;
  /** The date whose transfers hold. */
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

/** A journey before its stops are read. */
export interface Itinerary {
  rides: Ride[];
  leaves: number;
  arrives: number;
  changes: number;
  /** No journey that arrives as early, with as few changes, leaves after this. */
  latestLeaving: number;
}

/** The searches between two stations. */
export class Router {
  readonly origin: ReadonlyMap<number, End>;
  readonly destination: ReadonlyMap<number, End>;

  constructor(
    readonly network: Network,
    readonly query: RouterQuery,
  ) {
    const { from, to, maxWalk } = query;
    this.origin = endsOf(network.stops, from, maxWalk, to);
    this.destination = endsOf(network.stops, to, maxWalk, from);
  }

  /**
   * The earliest arrival, after any that arrive within `slack` of it with
   * fewer changes. Each leaves as late as it can.
   */
  async earliest(
    leaving: number,
    {
      limit,
      maxChanges,
      slack,
    }: Record<'limit' | 'maxChanges' | 'slack', number>,
  ): Promise<Itinerary[]> {
    const { sign } = this.query;
    for (const width of WIDTHS) {
      const edge = this.edgeOf(width);
      if (edge < leaving) continue;
      const { finishes, ready } = await runRounds(
        await this.passage(sign, edge),
        {
          leaving,
          limit: Math.min(limit, edge),
          maxChanges,
        },
      );
      const best = finishes.at(-1);
      if (!best && edge < limit) continue;
      const found: Itinerary[] = [];
      for (const finish of finishes) {
        if (finish.arrives > best!.arrives + slack) continue;
        found.push(await this.leaveLate(finish, leaving, edge, ready));
      }
      return found;
    }
    return [];
  }

  /** The earliest arrival alone. */
  async best(
    maxChanges: number,
    limit = this.query.end,
  ): Promise<Itinerary | undefined> {
    const { start, lastLeaving, from, to } = this.query;
    if (from === to) return undefined;
    const [best] = await this.earliest(start, { limit, maxChanges, slack: 0 });
    return best && best.leaves <= lastLeaving ? best : undefined;
  }

  walksAtAnEnd({ rides }: Itinerary): boolean {
    const [on, off] = [rides[0]!.board.stopRow, rides.at(-1)!.alight.stopRow];
    return (
      this.origin.get(on)!.own !== on || this.destination.get(off)!.own !== off
    );
  }

  /** Indexes of the feeds whose lines call at either end. */
  async feeds(): Promise<number[]> {
    const { patterns } = this.network;
    const { modes, pause } = this.query;
    const stops = [...this.origin.keys(), ...this.destination.keys()];
    await patterns.reach(stops, modes, pause);
    return stops
      .flatMap((stop) => patterns.callsAt[stop] ?? [])
      .filter(({ pattern }) => patterns.isIn(modes, pattern.id))
      .map(({ pattern }) => pattern.feed);
  }

  /** Every vehicle's own ride between the two stations, which takes no walk. */
  async direct(): Promise<Itinerary[]> {
    const { sign, start, lastLeaving, end } = this.query;
    const walkless = new Router(this.network, { ...this.query, maxWalk: 0 });
    const passage = await walkless.passage(sign, this.edgeOf(Infinity));
    return (await directRides(passage, start, lastLeaving))
      .map((last) => this.itinerary(ridesTo(last, sign)))
      .filter(({ arrives }) => arrives <= end);
  }

  /** Searches back from an arrival. */
  private async leaveLate(
    { last, arrives, changes }: Finish,
    leaving: number,
    edge: number,
    returning: Int32Array,
  ): Promise<Itinerary> {
    const back = opposite(this.query.sign);
    const passage = await this.passage(back, edge);
    const { finishes } = await runRounds(passage, {
      leaving: -arrives,
      limit: -leaving,
      maxChanges: changes,
      returning,
    });
    const finish = finishes.at(-1);
    // Where a feed's times fall along a trip, there may be no way back.
    if (!finish) return this.itinerary(ridesTo(last, this.query.sign));
    const rides = ridesTo(atOwnStop(passage, finish.last, -leaving), back);
    return { ...this.itinerary(rides), latestLeaving: -finish.arrives };
  }

  private itinerary(rides: Ride[]): Itinerary {
    const [first, last] = [rides[0]!, rides.at(-1)!];
    const departure =
      first.times.departure(first.board) -
      this.origin.get(first.board.stopRow)!.seconds;
    const arrival =
      last.times.arrival(last.alight) +
      this.destination.get(last.alight.stopRow)!.seconds;
    const [leaves, arrives] =
      this.query.sign > 0 ? [departure, arrival] : [-arrival, -departure];
    const changes = rides.filter((ride) => !ride.stayAboard).length - 1;
    return { rides, leaves, arrives, changes, latestLeaving: leaves };
  }

  /** Windows lie on whole hours, so that searches minutes apart share them. */
  private edgeOf(width: number): number {
    const { start, end } = this.query;
    return Math.ceil(Math.min(start + width, end) / HOUR) * HOUR;
  }

  private async passage(sign: Sign, edge: number): Promise<Passage> {
    const { network, query, origin, destination } = this;
    const { modes, maxWalk, day, only, pause } = query;
    const first = Math.floor(query.start / HOUR) * HOUR;
    const [from, until] = query.sign > 0 ? [first, edge] : [-edge, -first];
    const window = network.window(sign, from, until, only);
    const [sources, targets] =
      sign > 0 ? [origin, destination] : [destination, origin];

    const { patterns, continuations } = window.directed;
    await patterns.reach([...sources.keys(), ...targets.keys()], modes, pause);
    const arriving = [...targets.keys()].flatMap(
      (stop) => patterns.callsAt[stop] ?? [],
    );
    const finishing = [
      ...continuations.leadingTo(arriving.map(({ pattern }) => pattern.id)),
    ].filter((id) => patterns.isIn(modes, id));
    await patterns.read(finishing, pause);
    const changes = network.changesOn(day, sign, maxWalk);
    return {
      window,
      changes,
      modes,
      sources,
      targets,
      finishing: new Set(finishing),
      pause,
    };
  }
}

/** A minute gained by walking to where the same vehicle calls next is no gain. */
function atOwnStop(
  { window, targets }: Passage,
  last: Alighting,
  limit: number,
): Alighting {
  const { boarding } = last;
  const { calls, alightAt } = boarding.convoy;
  const position = calls.findIndex(
    ({ stopRow }, at) =>
      at > boarding.position &&
      targets.get(stopRow)?.own === stopRow &&
      alightAt[at] !== window.directed.nodes.count &&
      window.zero + arrivesAt(boarding, at) <= limit,
  );
  return position < 0 ? last : { boarding, position };
}
