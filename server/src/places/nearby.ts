import { metresBetween } from '@offline-transit/timetable';
import type { Point } from '@offline-transit/timetable';

export interface Place extends Point {
  name: string;
  category: string;
  /** Out of 5. */
  rating: number | null;
  /** What the data's licence asks to be shown with it. */
  credit?: string;
}

export interface NearbyPlace extends Omit<Place, keyof Point> {
  distanceM: number;
}

/** Ten minutes on foot. */
const RADIUS_M = 800;
const RADIUS_DEGREES_OF_LATITUDE = RADIUS_M / 111_000;
const MOST = 20;
/** Map data often holds one place twice, as a building and as a point. */
const SAME_PLACE_M = 40;

/** The places within a walk, nearest first. */
export function placesNear(
  places: readonly Place[],
  from: Point,
): NearbyPlace[] {
  const within = places
    .filter(({ lat }) => Math.abs(lat - from.lat) <= RADIUS_DEGREES_OF_LATITUDE)
    .map((place) => ({ place, metres: metresBetween(from, place) }))
    .filter(({ metres }) => metres <= RADIUS_M)
    .sort((a, b) => a.metres - b.metres);

  const listed: typeof within = [];
  for (const next of within) {
    const repeats = listed.some(
      ({ place }) =>
        place.name === next.place.name &&
        metresBetween(place, next.place) <= SAME_PLACE_M,
    );
    if (!repeats && listed.push(next) === MOST) break;
  }
  return listed.map(
    ({ place: { name, category, rating, credit }, metres }) => ({
      name,
      category,
      rating,
      distanceM: Math.round(metres),
      credit,
    }),
  );
}
