import {
  apart,
  boxAround,
  extentOf,
  nearestOnSegment,
  type Pixel,
} from '@offline-transit/timetable/drawing';
import { maxBy, minBy, sortBy } from 'es-toolkit';
import RBush, { type BBox } from 'rbush';
import simplify from 'simplify-js';
import type { Track } from '../lanes/lanes';
import { between, middleOf } from '../lanes/vectors';

/** Each round draws a marker's spots closer to where their lines meet. */
const ROUNDS = 3;
/** Any more, and a marker would slide far along lines that draw together. */
const PULL = 0.7;

/** A station's mark: a round-ended bar through a spot on each of its lanes. */
export interface Marker {
  spots: Pixel[];
  radius: number;
}

interface Segment extends BBox {
  color: string;
  from: Pixel;
  to: Pixel;
}

/**
 * Finds a station's spots, in order along its marker. A colour that has no
 * lane within `reach` runs beneath another, and gets no spot of its own.
 * Spots within `pitch` of a straight bar do not bend it.
 */
export function spotFinder(
  lanes: readonly Track[],
  reach: number,
  pitch: number,
): (station: Pixel, colors: readonly string[]) => Pixel[] {
  const segments = new RBush<Segment>().load(
    lanes.flatMap(({ color, path }) =>
      path.slice(1).map((to, index) => {
        const from = path[index]!;
        const [minX, maxX] = [Math.min(from.x, to.x), Math.max(from.x, to.x)];
        const [minY, maxY] = [Math.min(from.y, to.y), Math.max(from.y, to.y)];
        return { color, from, to, minX, maxX, minY, maxY };
      }),
    ),
  );

  return (station, colors) => {
    const near = segments.search(extentOf(boxAround(station, reach)));
    const reaches = (lane: Segment[]): boolean =>
      lane.length > 0 && apart(nearestOn(lane, station), station) <= reach;
    const own = colors
      .map((color) => near.filter((segment) => segment.color === color))
      .filter(reaches);
    if (own.length === 0) {
      return [reaches(near) ? nearestOn(near, station) : station];
    }
    let spots = [station];
    for (let round = 0; round < Math.min(ROUNDS, own.length + 1); round++) {
      const middle = between(station, middleOf(spots), PULL);
      spots = own.map((lane) => nearestOn(lane, middle));
    }
    const end = maxBy(spots, (spot) => apart(spot, middleOf(spots)))!;
    const ordered = sortBy(spots, [(spot) => apart(spot, end)]);
    return simplify(ordered, pitch, true);
  };
}

function nearestOn(segments: readonly Segment[], at: Pixel): Pixel {
  const spots = segments.map(({ from, to }) => nearestOnSegment(at, from, to));
  return minBy(spots, (spot) => apart(spot, at))!;
}
