import { metresFrom, projector } from '../drawing/plane';
import { matchStops, type ShapeMatch } from '../drawing/shape-matching';
import type { Point } from '../geo/distance';
import { onlyPlaced, type Placeable } from '../geo/placed';
import type { Pattern } from '../network/pattern';
import { shapeOf } from '../tables/shapes';
import type { Timetable } from '../tables/timetable';
import type { WholeLeg } from './leg';

/**
 * A pattern's shape between the placed stops of some of its calls.
 * @param stops Where each of its calls is.
 * @param end The position after the last of those calls.
 */
export async function patternPath(
  timetable: Timetable,
  pattern: Pattern,
  stops: readonly Placeable[],
  start = 0,
  end = stops.length,
): Promise<Point[]> {
  const ridden = onlyPlaced(stops.slice(start, end));
  const points = await shapeOf(timetable, pattern);
  if (points.length < 2 || ridden.length < 2) return ridden;

  const project = projector(metresFrom(points[0]!));
  const matches = matchStops(
    points.map(project),
    onlyPlaced(stops).map(project),
  );
  const onShape = ({ segment, share }: ShapeMatch): Point => {
    const [a, b] = [points[segment]!, points[segment + 1]!];
    return {
      lat: a.lat + share * (b.lat - a.lat),
      lon: a.lon + share * (b.lon - a.lon),
    };
  };
  const passed = onlyPlaced(stops.slice(0, start));
  const first = matches[passed.length]!;
  const last = matches[passed.length + ridden.length - 1]!;
  const between = points.slice(first.segment + 1, last.segment + 1);
  return [onShape(first), ...between, onShape(last)];
}

/** The part of a trip's shape along some of its stop times, such as a leg's. */
export function legPath(
  timetable: Timetable,
  { trip, stopTimes }: Pick<WholeLeg, 'trip' | 'stopTimes'>,
): Promise<Point[]> {
  const stops = trip.stopTimes.map(({ stop }) => stop);
  const start = trip.stopTimes.indexOf(stopTimes[0]!);
  const end = start + stopTimes.length;
  return patternPath(timetable, trip.pattern, stops, start, end);
}
