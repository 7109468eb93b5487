import { apart, type Pixel } from '@offline-transit/timetable/drawing';

/** A line as pixels that lie `STEP` apart, for a name to follow. */
export type Course = Pixel[];

const STEP = 8;
/** Radians that a name may bend at one step, and in all. */
const MOST_KINK = 0.3;
const MOST_BEND = 1.1;

export function courseOf(line: readonly Pixel[]): Course {
  const course = [line[0]!];
  let ahead = STEP;
  for (let at = 1; at < line.length; at++) {
    const [from, to] = [line[at - 1]!, line[at]!];
    const length = apart(from, to);
    for (; ahead <= length; ahead += STEP) {
      course.push({
        x: from.x + ((to.x - from.x) * ahead) / length,
        y: from.y + ((to.y - from.y) * ahead) / length,
      });
    }
    ahead -= length;
  }
  return course;
}

/** So far to the right of its direction. */
export const beside = (course: Course, by: number): Course =>
  course.map(({ x, y }, at) => {
    const from = course[at - 1] ?? course[at]!;
    const to = course[at + 1] ?? course[at]!;
    const share = by / (apart(from, to) || 1);
    return { x: x + (from.y - to.y) * share, y: y + (to.x - from.x) * share };
  });

function isSmooth(part: Course): boolean {
  let bend = 0;
  for (let at = 2; at < part.length; at++) {
    const [a, b, c] = [part[at - 2]!, part[at - 1]!, part[at]!];
    const [ux, uy, vx, vy] = [b.x - a.x, b.y - a.y, c.x - b.x, c.y - b.y];
    const kink = Math.abs(Math.atan2(ux * vy - uy * vx, ux * vx + uy * vy));
    bend += kink;
    if (kink > MOST_KINK || bend > MOST_BEND) return false;
  }
  return true;
}

/**
 * A smooth and free part of the course that is so long, from left to right.
 * It is the one nearest to the course's middle, so a drag mostly leaves it be.
 */
export function partFor(
  course: Course,
  length: number,
  isFree: (at: Pixel) => boolean,
): Course | undefined {
  const count = Math.ceil(length / STEP) + 1;
  const starts: number[] = [];
  let run = 0;
  course.forEach((pixel, at) => {
    run = isFree(pixel) ? run + 1 : 0;
    if (run >= count) starts.push(at + 1 - count);
  });
  const middle = (course.length - count) / 2;
  starts.sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle));
  for (const start of starts) {
    const part = course.slice(start, start + count);
    if (isSmooth(part))
      return part[0]!.x <= part.at(-1)!.x ? part : part.reverse();
  }
  return undefined;
}
