import { minBy, range } from 'es-toolkit';
import type { Pass, Stretch } from './stretches';
import type { Knot } from './track-graph';
import { headingOf } from './vectors';

/** Lines that must cross do so where they meet or part, not in between. */
const SWAP_COST = 4;
/** So many knots along a pass tell its way better than the first does. */
const LOOK_AHEAD = 3;
/** In radians: it orders the lanes of one pass, and never two passes. */
const LANE_ANGLE = 1e-6;

/** A colour's way through a junction, by the two passes that leave it. */
interface Turn {
  color: string;
  ends: [Pass, Pass];
}

interface Choice {
  cost: number;
  /** Among the stretch's lanes: 1 is the second, and 0.5 before it. */
  place: number;
  before?: Choice;
}

/**
 * Gives each colour a lane on its stretches. A new colour goes where it
 * crosses the fewest, and never changes the order of those before it.
 */
export class LaneOrder {
  /** From left to right, going forward. Each lane's first colour shows. */
  private readonly lanes = new Map<Stretch, string[][]>();
  private readonly turns = new Map<Knot, Turn[]>();

  /** @param mostLanes Where a stretch has so many, later colours share them. */
  constructor(private readonly mostLanes: number) {}

  /** Lanes to the right of the track's middle, as the pass runs. */
  offsetOf({ stretch, forward }: Pass, color: string): number {
    const middle = (this.lanesOf(stretch).length - 1) / 2;
    return (this.placeOf(stretch, color) - middle) * (forward ? 1 : -1);
  }

  shows({ stretch }: Pass, color: string): boolean {
    return this.lanesOf(stretch).some((lane) => lane[0] === color);
  }

  add(color: string, run: readonly Pass[]): void {
    let choices: Choice[] = [];
    run.forEach((pass, index) => {
      const costOf = index > 0 && this.crossings(run[index - 1]!, pass, color);
      choices = this.placesFor(pass.stretch, color).map((place) => {
        if (!costOf) return { cost: 0, place };
        const ways = choices.map((before) => {
          const cost = before.cost + costOf(before.place, place);
          return { cost, place, before };
        });
        return minBy(ways, ({ cost }) => cost)!;
      });
    });

    let choice = minBy(choices, ({ cost }) => cost);
    for (let index = run.length - 1; choice; index--, choice = choice.before) {
      this.take(run[index]!.stretch, color, choice.place);
      if (index > 0) this.remember(run[index - 1]!, run[index]!, color);
    }
  }

  private lanesOf(stretch: Stretch): string[][] {
    return this.lanes.get(stretch) ?? [];
  }

  private placeOf(stretch: Stretch, color: string): number {
    return this.lanesOf(stretch).findIndex((lane) => lane.includes(color));
  }

  private placesFor(stretch: Stretch, color: string): number[] {
    const own = this.placeOf(stretch, color);
    const count = this.lanesOf(stretch).length;
    if (own >= 0) return [own];
    if (count === this.mostLanes) return range(count);
    return range(count + 1).map((place) => place - 0.5);
  }

  private take(stretch: Stretch, color: string, place: number): void {
    if (this.placeOf(stretch, color) >= 0) return;
    const lanes = this.lanesOf(stretch);
    if (Number.isInteger(place)) lanes[place]!.push(color);
    else this.lanes.set(stretch, lanes.toSpliced(place + 0.5, 0, [color]));
  }

  private remember(from: Pass, to: Pass, color: string): void {
    const turns = this.turns.get(to.knots[0]!) ?? [];
    const known = turns.some(
      (turn) => turn.color === color && joins(turn, from, to),
    );
    if (known || !(this.shows(from, color) || this.shows(to, color))) return;
    const turn: Turn = { color, ends: [from.reverse, to] };
    this.turns.set(to.knots[0]!, [...turns, turn]);
  }

  /** Two turns cross where their ends alternate around the junction. */
  private crossings(
    from: Pass,
    to: Pass,
    color: string,
  ): (fromPlace: number, toPlace: number) => number {
    const others = (this.turns.get(to.knots[0]!) ?? [])
      .filter((turn) => turn.color !== color)
      .map((turn) => ({
        cost: joins(turn, from, to) ? SWAP_COST : 1,
        angles: turn.ends.map((end) =>
          angleOf(end, this.placeOf(end.stretch, turn.color)),
        ),
      }));
    return (fromPlace, toPlace) => {
      const [a, b] = [angleOf(from.reverse, fromPlace), angleOf(to, toPlace)];
      const inside = (angle: number): boolean => angle > a !== angle > b;
      let sum = 0;
      for (const { cost, angles } of others) {
        if (inside(angles[0]!) !== inside(angles[1]!)) sum += cost;
      }
      return sum;
    };
  }
}

const joins = ({ ends }: Turn, from: Pass, to: Pass): boolean =>
  ends.includes(from.reverse) && ends.includes(to);

/** Where a lane leaves the pass's first junction, clockwise around it. */
function angleOf({ knots, forward }: Pass, place: number): number {
  const { x, y } = headingOf(knots[0]!, knots[LOOK_AHEAD] ?? knots.at(-1)!);
  return Math.atan2(y, x) + place * (forward ? LANE_ANGLE : -LANE_ANGLE);
}
