import { apart } from '@offline-transit/timetable/drawing';
import { SITES, type Spot } from './sites';

const STEPS_PER_LEG = 12;

/** Both branches pass their junction in line with the trunk. */
const { willow: JUNCTION, southgate: TRUNK } = SITES;

/** The unit vector along a path at one of its spots. */
export function headingAt(path: readonly Spot[], index: number): Spot {
  const closed = path[0] === path.at(-1);
  const [before, after] = [
    path[index - 1] ?? path.at(closed ? -2 : 0)!,
    path[index + 1] ?? path.at(closed ? 1 : -1)!,
  ].map((spot) =>
    path[index] === JUNCTION && spot !== TRUNK ? JUNCTION : spot,
  ) as [Spot, Spot];
  const km = apart(before, after);
  return { x: (after.x - before.x) / km, y: (after.y - before.y) / km };
}

/** A smooth curve through every spot: a cubic Hermite spline. */
export function curveThrough(path: readonly Spot[]): Spot[] {
  const curve = [path[0]!];
  for (let i = 1; i < path.length; i++) {
    const [from, to] = [path[i - 1]!, path[i]!];
    const [leaving, arriving] = [headingAt(path, i - 1), headingAt(path, i)];
    const km = apart(from, to);
    for (let step = 1; step <= STEPS_PER_LEG; step++) {
      const t = step / STEPS_PER_LEG;
      const along = (axis: keyof Spot): number =>
        from[axis] +
        (to[axis] - from[axis]) * t * t * (3 - 2 * t) +
        km * t * (1 - t) * (leaving[axis] * (1 - t) - arriving[axis] * t);
      curve.push({ x: along('x'), y: along('y') });
    }
  }
  return curve;
}
