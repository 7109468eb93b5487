import { apart, type Pixel } from '@offline-transit/timetable/drawing';
import simplify from 'simplify-js';
import { dot, headingOf, plus } from './vectors';

/** Keeps the outer lane of a hairpin from running out to a spike. */
const LONGEST_MITRE = 1.6;
/** How much of a step the inside of a bend may lose. */
const MOST_SHRINK = 0.8;
const EASINGS = 4;

/** A point on the middle of a track, and a lane's distance to its right. */
export interface Offset extends Pixel {
  offset: number;
}

/**
 * The way from each point to its lane, in lanes.
 * @param widest Up to this width of a lane, none loops on the inside of a bend.
 */
export function shiftsOf(path: readonly Offset[], widest: number): Pixel[] {
  const headings = path.slice(1).map((to, i) => headingOf(path[i]!, to));
  const shifts = path.map(({ offset }, index) => {
    const after = headings[index] ?? headings[index - 1]!;
    const mean = headingOf(
      { x: 0, y: 0 },
      plus(headings[index - 1] ?? after, after),
    );
    const length = offset / Math.max(1 / LONGEST_MITRE, dot(mean, after));
    return { x: -mean.y * length, y: mean.x * length };
  });
  for (let round = 0; round < EASINGS; round++) {
    headings.forEach((heading, index) => {
      const [from, to] = [shifts[index]!, shifts[index + 1]!];
      const room =
        (MOST_SHRINK * apart(path[index]!, path[index + 1]!)) / widest;
      const excess = dot(from, heading) - dot(to, heading) - room;
      if (excess <= 0) return;
      shifts[index] = plus(from, heading, -excess / 2);
      shifts[index + 1] = plus(to, heading, excess / 2);
    });
  }
  return shifts;
}

/** Less the points at which a lane neither bends nor moves over. */
export function withoutNeedless(path: Offset[], tolerance: number): Offset[] {
  const kept: Offset[] = [];
  let start = 0;
  for (let end = 1; end <= path.length; end++) {
    if (path[end]?.offset === path[start]!.offset) continue;
    for (const at of simplify(path.slice(start, end), tolerance, true)) {
      kept.push(at as Offset);
    }
    start = end;
  }
  return kept;
}
