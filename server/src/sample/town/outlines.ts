import { apart, nearestOnSegment } from '@offline-transit/timetable/drawing';
import { range } from 'es-toolkit';
import RBush, { type BBox } from 'rbush';
import { curveThrough, headingAt } from '../curve';
import type { Spot } from '../sites';

/** A closed one ends with the very spot that it starts with. */
export type Outline = Spot[];

export const closed = (spots: Spot[]): Outline => [...spots, spots[0]!];

/** A curve through spots, given as x and y in turn. */
export const curveOf = (...xy: number[]): Outline =>
  curveThrough(
    range(0, xy.length, 2).map((i) => ({ x: xy[i]!, y: xy[i + 1]! })),
  );

/** From 0 up to 1, and always the same for the same numbers. */
export function chance(...numbers: number[]): number {
  const mix = (hash: number, n: number): number =>
    Math.imul(hash ^ (hash >>> 15) ^ Math.round(n * 1000), 0x2c1b3c6d);
  return (mix(numbers.reduce(mix, 1), 0) >>> 0) / 2 ** 32;
}

/** An uneven oval, anticlockwise. */
export function blob(
  x: number,
  y: number,
  wide: number,
  high: number,
): Outline {
  const phase = 7 * chance(x, y);
  return closed(
    range(32).map((step) => {
      const angle = (step * Math.PI) / 16;
      const swell =
        1 +
        0.12 * Math.sin(2 * angle + phase) +
        0.08 * Math.sin(3 * angle - phase);
      return {
        x: x + wide * swell * Math.cos(angle),
        y: y + high * swell * Math.sin(angle),
      };
    }),
  );
}

/** The line that runs `km` to the left of another. */
export function leftOf(line: Outline, km: number): Outline {
  const beside = line.map(({ x, y }, index) => {
    const heading = headingAt(line, index);
    return { x: x - heading.y * km, y: y + heading.x * km };
  });
  return line[0] === line.at(-1) ? closed(beside.slice(0, -1)) : beside;
}

export function encloses(outline: Outline, { x, y }: Spot): boolean {
  let inside = false;
  for (let i = 1; i < outline.length; i++) {
    const a = outline[i - 1]!;
    const b = outline[i]!;
    if (a.y > y === b.y > y) continue;
    if (x < a.x + ((y - a.y) * (b.x - a.x)) / (b.y - a.y)) inside = !inside;
  }
  return inside;
}

export const boxOf = (spots: Spot[], margin = 0): BBox => ({
  minX: Math.min(...spots.map(({ x }) => x)) - margin,
  minY: Math.min(...spots.map(({ y }) => y)) - margin,
  maxX: Math.max(...spots.map(({ x }) => x)) + margin,
  maxY: Math.max(...spots.map(({ y }) => y)) + margin,
});

export const boxAt = ({ x, y }: Spot): BBox => ({
  minX: x,
  minY: y,
  maxX: x,
  maxY: y,
});

export interface Segment extends BBox {
  from: Spot;
  to: Spot;
}

export const segmentsOf = (line: Outline, margin = 0): Segment[] =>
  line
    .slice(1)
    .map((to, i) => ({ from: line[i]!, to, ...boxOf([line[i]!, to], margin) }));

/** Finds the segments of some lines that pass within `km` of a spot. */
export function segmentsNear(
  lines: Outline[],
  km: number,
): (spot: Spot) => Segment[] {
  const tree = new RBush<Segment>().load(
    lines.flatMap((line) => segmentsOf(line, km)),
  );
  return (spot) =>
    tree
      .search(boxAt(spot))
      .filter(
        ({ from, to }) => apart(spot, nearestOnSegment(spot, from, to)) < km,
      );
}
