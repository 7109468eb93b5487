import { unpackPath } from '../format/paths';
import type { ShapeRow } from '../format/rows';
import type { Point } from '../geo/distance';
import type { Leg } from '../journeys/plan';
import type { Timetable } from '../timetable';
import { metresFrom, projector } from './plane';
import type { Pixel } from './plane';
import { distanceToSegment, shareAlong } from './segment';

/**
 * The segment of the path that each stop lies on. All are matched at once and
 * in order, since a loop passes near some stops twice.
 */
function matchSegments(path: Pixel[], stops: Pixel[]): number[] {
  let costs = path.slice(1).map(() => 0);
  const cameFrom = stops.map((stop) => {
    let best = 0;
    const previous = costs;
    const origins: number[] = [];
    costs = previous.map((cost, segment) => {
      if (cost < previous[best]!) best = segment;
      origins.push(best);
      const metres = distanceToSegment(
        stop,
        path[segment]!,
        path[segment + 1]!,
      );
      return previous[best]! + metres;
    });
    return origins;
  });
  const segments = [costs.indexOf(costs.reduce((a, b) => Math.min(a, b)))];
  for (let stop = stops.length - 1; stop > 0; stop--) {
    segments.unshift(cameFrom[stop]![segments[0]!]!);
  }
  return segments;
}

/** The part of its trip's shape that a leg rides along. */
export async function legPath(
  timetable: Timetable,
  { trip, calls }: Leg,
): Promise<Point[]> {
  const [shape] = await timetable.sql.all<ShapeRow>(
    'SELECT * FROM shape WHERE id = ?',
    [trip.shapeRow],
  );
  const points = unpackPath(shape!);
  if (points.length < 2) return calls.map((call) => call.stop);

  const project = projector(metresFrom(points[0]!));
  const path = points.map(project);
  const stops = trip.calls.map((call) => project(call.stop));
  const segments = matchSegments(path, stops);
  const onPath = (stop: number): Point => {
    const at = segments[stop]!;
    const share = shareAlong(stops[stop]!, path[at]!, path[at + 1]!);
    const [a, b] = [points[at]!, points[at + 1]!];
    return {
      lat: a.lat + share * (b.lat - a.lat),
      lon: a.lon + share * (b.lon - a.lon),
    };
  };
  const first = trip.boardingIndex;
  const last = first + calls.length - 1;
  return [
    onPath(first),
    ...points.slice(segments[first]! + 1, segments[last]! + 1),
    onPath(last),
  ];
}
