import { apart, type Pixel } from '@offline-transit/timetable/drawing';
import { legsOf, samplesOf, type Sample } from './legs';
import { dot } from './vectors';

/** A path joins a track within its reach, and stays on it up to this many. */
const STAY = 1.6;
const PARALLEL = Math.cos((35 * Math.PI) / 180);
/** In reaches: a path that is beside a track for less only crosses it. */
const LEAST_SHARED = 4;
/** A path that strays for no more links than this keeps to the track. */
const MOST_LINKS = 8;

export interface Knot extends Sample {
  links: Knot[];
}

const squared = (a: Pixel, b: Pixel): number =>
  (a.x - b.x) ** 2 + (a.y - b.y) ** 2;

/** The tracks that paths run on. Those that run within `reach` share one. */
export class TrackGraph {
  private readonly cells = new Map<number, Knot[]>();

  constructor(private readonly reach: number) {}

  /** The knots that the path passes, each linked to the next. */
  lay(path: readonly Pixel[]): Knot[] {
    const walk: Knot[] = [];
    for (const leg of legsOf(samplesOf(path, this.reach))) {
      const start = walk.length;
      const follow = (knot: Knot): void => {
        // Within a leg, a step back is only a wrong guess at a fork.
        if (walk.length > start && walk.at(-2) === knot) walk.pop();
        else walk.push(knot);
      };
      const matches = this.matches(leg, walk.at(-1));
      leg.forEach((sample, index) => {
        const [last, match] = [walk.at(-1), matches[index]];
        // Leaving out the sample beside a junction eases the way in or out.
        const beside = matches[index - 1] ?? matches[index + 1];
        if (!match && beside && last && index < leg.length - 1) return;
        const knot = match ?? this.add(sample);
        if (!last) return follow(knot);
        ((match && routeOf(last, knot)) ?? link(last, knot)).forEach(follow);
      });
    }
    return walk;
  }

  /** For each sample, the knot of a track that it shares. */
  private matches(leg: Sample[], from?: Knot): (Knot | undefined)[] {
    let last = from;
    const found = leg.map((sample) => (last = this.nearest(sample, last)));
    const matches: (Knot | undefined)[] = [];
    let close: number[] = [];
    for (let index = 0; index <= leg.length; index++) {
      const knot = found[index];
      if (knot && squared(knot, leg[index]!) <= this.reach ** 2) {
        close.push(index);
      }
      if (knot || close.length === 0) continue;
      const [first, end] = [close[0]!, close.at(-1)!];
      const atAnEnd = first === 0 || end === leg.length - 1;
      const shared = apart(leg[first]!, leg[end]!) / this.reach;
      if (atAnEnd || shared >= LEAST_SHARED) {
        for (let each = first; each <= end; each++) matches[each] = found[each];
      }
      close = [];
    }
    return matches;
  }

  /** Prefers the track that `last` is on, so as not to hop between two. */
  private nearest(sample: Sample, last?: Knot): Knot | undefined {
    let best: Knot | undefined;
    let least = (STAY * this.reach) ** 2;
    const consider = (knot: Knot): void => {
      const distance = squared(knot, sample);
      if (distance >= least) return;
      if (Math.abs(dot(knot.heading, sample.heading)) < PARALLEL) return;
      best = knot;
      least = distance;
    };
    for (const near of last?.links ?? []) {
      consider(near);
      near.links.forEach(consider);
    }
    if (least <= this.reach ** 2) return best;
    for (const x of [-0.5, 0.5]) {
      for (const y of [-0.5, 0.5]) {
        this.cells.get(this.cellOf(sample, x, y))?.forEach(consider);
      }
    }
    return best;
  }

  private add({ x, y, heading }: Sample): Knot {
    const knot: Knot = { x, y, heading, links: [] };
    const cell = this.cellOf(knot);
    if (!this.cells.get(cell)?.push(knot)) this.cells.set(cell, [knot]);
    return knot;
  }

  /** Far cells may share a number, which costs only a look. */
  private cellOf({ x, y }: Pixel, across = 0, down = 0): number {
    const side = 2 * STAY * this.reach;
    return Math.floor(x / side + across) * 0x4000 + Math.floor(y / side + down);
  }
}

function link(from: Knot, to: Knot): Knot[] {
  from.links.push(to);
  to.links.push(from);
  return [to];
}

/** The knots after `from` on a short way to `to`. */
function routeOf(from: Knot, to: Knot): Knot[] | undefined {
  if (from === to) return [];
  if (from.links.includes(to)) return [to];
  const routes = new Map<Knot, Knot[]>([[from, []]]);
  for (const [knot, route] of routes) {
    if (route.length === MOST_LINKS) break;
    for (const next of knot.links) {
      if (next === to) return [...route, to];
      if (!routes.has(next)) routes.set(next, [...route, next]);
    }
  }
  return undefined;
}
