import {
  distanceToSegment,
  metresFrom,
  pointAt,
  projector,
  type Pixel,
  type Viewport,
} from '@offline-transit/timetable/drawing';
import { RADIANS, type Point } from '@offline-transit/timetable/geo';
import simplify from 'simplify-js';

const TOLERANCE_M = 5;

/** How far from its track a stop may stand and still give a heading. */
const BESIDE_M = 60;

/** A track is a trip's own if most of the trip's stops lie this near. */
const NEAR_M = 250;
const NEAR_SHARE = 0.75;

/** A path laid flat, in metres east and south of its first point. */
export class FlatShape {
  private constructor(
    private readonly view: Viewport,
    private readonly path: Pixel[],
  ) {}

  /** Simplified to within five metres of the points. */
  static through(points: Point[]): FlatShape {
    const view = metresFrom(points[0]!);
    const path = points.map(projector(view));
    return new FlatShape(view, simplify(path, TOLERANCE_M, true));
  }

  /** Longitudes run on past ±180, so that no step leaps around the world. */
  points(): Point[] {
    return this.path.map((pixel) => pointAt(this.view, pixel));
  }

  /** This track, turned round if need be; undefined if it misses the stops. */
  along(stops: Point[]): FlatShape | undefined {
    const places = stops.map(projector(this.view));
    let misses = 0;
    for (const place of places) {
      if (this.approach(place, 0, NEAR_M) >= 0) continue;
      if (++misses > places.length * (1 - NEAR_SHARE)) return undefined;
    }
    const [first, last] = [places[0]!, places.at(-1)!];
    const [start, end] = [this.path[0]!, this.path.at(-1)!];
    const forwards = between(first, start) + between(last, end);
    const backwards = between(first, end) + between(last, start);
    return backwards * 2 + NEAR_M < forwards
      ? new FlatShape(this.view, this.path.toReversed())
      : this;
  }

  /** Degrees from north at each stop; undefined where it is off the track. */
  headings(stops: Point[]): (number | undefined)[] {
    let from = 0;
    return stops.map(projector(this.view)).map((place) => {
      const segment = this.approach(place, from, BESIDE_M);
      if (segment < 0) return undefined;
      from = segment;
      const [a, b] = [this.path[segment]!, this.path[segment + 1]!];
      if (between(a, b) === 0) return undefined;
      return Math.atan2(b.x - a.x, a.y - b.y) / RADIANS;
    });
  }

  /** The nearest segment on the first pass within `reach`, or -1. */
  private approach(place: Pixel, from: number, reach: number): number {
    const { path } = this;
    let nearest = -1;
    let least = reach;
    for (let segment = from; segment < path.length - 1; segment++) {
      const metres = distanceToSegment(
        place,
        path[segment]!,
        path[segment + 1]!,
      );
      if (metres <= least) [nearest, least] = [segment, metres];
      else if (nearest >= 0) break;
    }
    return nearest;
  }
}

function between(a: Pixel, b: Pixel): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}
