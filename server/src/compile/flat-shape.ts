import {
  apart,
  matchStops,
  metresFrom,
  passesNear,
  pointAt,
  projector,
  type Pixel,
  type Viewport,
} from '@offline-transit/timetable/drawing';
import { RADIANS, type Point } from '@offline-transit/timetable/geo';
import simplify from 'simplify-js';
import { between } from '../lanes/vectors';

const TOLERANCE_M = 5;

/** How far from its shape a stop may stand and still give a heading. */
const BESIDE_M = 60;

/** A shape is a trip's own if most of the trip's stops lie this near. */
const NEAR_M = 250;
const NEAR_SHARE = 0.75;

/** A shape that runs on this far past its last stop is going to a depot. */
const OVERRUN_M = 150;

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

  /** This shape, turned round if need be; undefined if it misses the stops. */
  along(stops: Point[]): FlatShape | undefined {
    const places = stops.map(projector(this.view));
    const near = places.filter((place) => passesNear(this.path, place, NEAR_M));
    if (near.length < places.length * NEAR_SHARE) return undefined;
    const [first, last] = [places[0]!, places.at(-1)!];
    const [start, end] = [this.path[0]!, this.path.at(-1)!];
    const forwards = apart(first, start) + apart(last, end);
    const backwards = apart(first, end) + apart(last, start);
    return backwards * 2 + NEAR_M < forwards
      ? new FlatShape(this.view, this.path.toReversed())
      : this;
  }

  /** From the first stop to the last; undefined unless it runs on far past them. */
  servedPart(stops: Point[]): Point[] | undefined {
    const { path, view } = this;
    if (path.length < 2) return undefined;
    const matches = matchStops(path, stops.map(projector(view)));
    const [first, last] = [matches[0]!, matches.at(-1)!];
    const [start, end] = [first, last].map(({ segment, share }) =>
      between(path[segment]!, path[segment + 1]!, share),
    );
    const overrun = Math.max(
      apart(start!, path[0]!),
      apart(end!, path.at(-1)!),
    );
    if (overrun < OVERRUN_M) return undefined;
    const inner = path.slice(first.segment + 1, last.segment + 1);
    return new FlatShape(view, [start!, ...inner, end!]).points();
  }

  /** Degrees from north at each stop; undefined where it is off the shape. */
  headings(stops: Point[]): (number | undefined)[] {
    const { path } = this;
    const matches = matchStops(path, stops.map(projector(this.view)));
    return matches.map(({ segment, share, distance }) => {
      // At a corner, what counts is how vehicles leave it.
      const from = Math.min(segment + Math.floor(share), path.length - 2);
      const [a, b] = [path[from]!, path[from + 1]!];
      if (distance > BESIDE_M || apart(a, b) === 0) return undefined;
      return Math.atan2(b.x - a.x, a.y - b.y) / RADIANS;
    });
  }
}
