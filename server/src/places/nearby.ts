import type { NearbyPlace } from '@offline-transit/timetable/contract';
import { metresBetween, type Point } from '@offline-transit/timetable/geo';

export type Place = Omit<NearbyPlace, 'distanceM'> & Point;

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
