import { metresFrom, projector } from '../drawing/plane';
import { matchStops, type ShapeMatch } from '../drawing/shape-matching';
import type { Point } from '../geo/distance';
import { onlyPlaced } from '../geo/placed';
import { shapeOf } from '../tables/shapes';
import type { Timetable } from '../tables/timetable';
import type { StopTime, Trip } from './trip';

/** The part of its trip's shape that a leg rides along, between placed stops. */
export async function legPath(
  timetable: Timetable,
  { trip, stopTimes }: { trip: Trip; stopTimes: StopTime[] },
): Promise<Point[]> {
  const ridden = placedStops(stopTimes);
  const points = await shapeOf(timetable, trip.pattern);
  if (points.length < 2 || ridden.length < 2) return ridden;

  const project = projector(metresFrom(points[0]!));
  const matches = matchStops(
    points.map(project),
    placedStops(trip.stopTimes).map(project),
  );
  const onShape = ({ segment, share }: ShapeMatch): Point => {
    const [a, b] = [points[segment]!, points[segment + 1]!];
    return {
      lat: a.lat + share * (b.lat - a.lat),
      lon: a.lon + share * (b.lon - a.lon),
    };
  };
  const passed = placedStops(trip.stopTimes.slice(0, trip.boardingIndex));
  const first = matches[passed.length]!;
  const last = matches[passed.length + ridden.length - 1]!;
  const between = points.slice(first.segment + 1, last.segment + 1);
  return [onShape(first), ...between, onShape(last)];
}

function placedStops(stopTimes: StopTime[]): Point[] {
  return onlyPlaced(stopTimes.map(({ stop }) => stop));
}
