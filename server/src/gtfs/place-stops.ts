import {
  closestTo,
  metresBetween,
  onlyPlaced,
  type Point,
} from '@offline-transit/timetable/geo';
import { compact, sortBy } from 'es-toolkit';
import { FeedError } from './feed-error';
import { SWAPPED } from './locations';
import type { StopTimes } from './stop-time-rows';
import type { CalledStop, GtfsStop } from './stops';
import type { Reading } from './table';
import { isRunning, type GtfsTrip } from './trip';

/** A stop is far from others beyond this. */
const FAR_M = 10_000;

/** Swapping a stop's coordinates back must bring it this many times nearer. */
const NEARER = 10;

/**
 * Settles which stops have a position, and gives each of the rest a neighbour's.
 *
 * @throws FeedError where none has one.
 */
export function placeStops(
  { feed, notes }: Reading,
  called: CalledStop[],
  trips: GtfsTrip[],
  stopTimes: StopTimes,
): void {
  const stops = called.map(({ stop }) => stop);
  const middle = medianOf(onlyPlaced(stops));
  const out = (point: Point): number => metresBetween(middle!, point);
  const doubted = stops.filter(
    (stop) =>
      !stop.placed || (out(stop) > FAR_M && out(stop) > 2 * out(swap(stop))),
  );
  const mates = matesOf(doubted, trips, stopTimes);

  // From the middle outwards, so that a line's stops vouch for each other.
  const unsound = new Set(doubted);
  for (const stop of sortBy(onlyPlaced(doubted), [out])) {
    const sound = [...mates.get(stop)!].filter((mate) => !unsound.has(mate));
    if (!isSwapped(stop, sound)) unsound.delete(stop);
  }

  for (const { stop, positions, line, unplaced } of called) {
    if (unsound.has(stop)) {
      const own = stop.placed && positions.find((at) => isSwapped(stop, [at]));
      const mate = [...mates.get(stop)!].find((each) => !unsound.has(each));
      const { lat, lon } = own || mate || middle || stop;
      Object.assign(stop, { lat, lon, placed: !!own });
    } else if (!unplaced) continue;
    const { column, cause } = unplaced ?? SWAPPED;
    const place = { feed, file: 'stops.txt', line, column };
    if (!middle)
      throw new FeedError(place, `${cause}, and no stop has a position`);
    const kind = stop.placed ? 'borrowedPosition' : 'unplacedStop';
    notes.at(kind, place, `${cause}, at stop ${stop.id}`);
  }
}

function swap({ lat, lon }: Point): Point {
  return { lat: lon, lon: lat };
}

function isSwapped(stop: Point, others: Point[]): boolean {
  if (others.length === 0) return false;
  const gap = (from: Point): number =>
    metresBetween(from, closestTo(from, others)!);
  return gap(stop) > Math.max(FAR_M, NEARER * gap(swap(stop)));
}

/** Unlike a mean, it is not moved by a few stops that are far off. */
function medianOf(points: Point[]): Point | undefined {
  const along = (axis: keyof Point): number =>
    Float64Array.from(points, (point) => point[axis]).sort()[
      points.length >> 1
    ]!;
  return points[0] && { lat: along('lat'), lon: along('lon') };
}

/** The stops of each one's trips, its neighbours on the first trip first. */
function matesOf(
  stops: GtfsStop[],
  trips: GtfsTrip[],
  stopTimes: StopTimes,
): Map<GtfsStop, Set<GtfsStop>> {
  const mates = new Map(stops.map((stop) => [stop, new Set<GtfsStop>()]));
  if (stops.length === 0) return mates;
  const seen = new Set<string>();
  for (const trip of sortBy(trips.filter(isRunning), ['id'])) {
    const calls = sortBy(stopTimes(trip), ['sequence']).map(({ call }) => call);
    const key = calls.map(({ index }) => index).join();
    if (seen.has(key)) continue;
    seen.add(key);
    const passed = compact(calls.map(({ stop }) => stop));
    passed.forEach((stop, at) => {
      const own = mates.get(stop);
      if (!own) return;
      for (const mate of passed.slice(0, at).reverse()) own.add(mate);
      for (const mate of passed.slice(at + 1)) own.add(mate);
    });
  }
  return mates;
}
