import type { NearbyPlace } from '@offline-transit/timetable/contract';
import {
  METRES_PER_DEGREE,
  RADIANS,
  metresBetween,
  type Point,
} from '@offline-transit/timetable/geo';
import RBush, { type BBox } from 'rbush';

export type Place = Omit<NearbyPlace, 'distanceM'> & Point;

/** They end at ten minutes on foot. In a dense centre a short one is enough. */
const RADII_M = [3, 6, 12, 25, 50, 100, 150, 200, 300, 400, 500, 650, 800];
const MOST = 20;
/** Map data often holds one place twice, as a building and as a point. */
const SAME_PLACE_M = 40;

class PlaceTree extends RBush<Place> {
  override toBBox({ lat, lon }: Place): BBox {
    return { minX: lon, minY: lat, maxX: lon, maxY: lat };
  }

  override compareMinX(a: Place, b: Place): number {
    return a.lon - b.lon;
  }

  override compareMinY(a: Place, b: Place): number {
    return a.lat - b.lat;
  }
}

export class PlaceIndex {
  private readonly tree = new PlaceTree();

  constructor(places: readonly Place[]) {
    this.tree.load(places);
  }

  /** The places within a walk, nearest first. */
  near(from: Point): NearbyPlace[] {
    let listed: NearbyPlace[] = [];
    for (const radius of RADII_M) {
      const boxed = boxesAround(from, radius).flatMap((box) =>
        this.tree.search(box),
      );
      listed = nearestOf(boxed, from, radius);
      if (listed.length === MOST) break;
    }
    return listed;
  }
}

/** Boxes that hold the circle: two where it lies across the 180th meridian. */
function boxesAround({ lat, lon }: Point, radius: number): BBox[] {
  const height = radius / METRES_PER_DEGREE;
  const poleward = Math.min(90, Math.abs(lat) + height);
  const width = Math.min(180, height / Math.cos(poleward * RADIANS));
  const crosses = Math.abs(lon) + width >= 180;
  return (crosses ? [lon, lon - Math.sign(lon) * 360] : [lon]).map((x) => ({
    minX: x - width,
    minY: lat - height,
    maxX: x + width,
    maxY: lat + height,
  }));
}

function nearestOf(
  places: readonly Place[],
  from: Point,
  radius: number,
): NearbyPlace[] {
  const within = places
    .map((place) => ({ place, metres: metresBetween(from, place) }))
    .filter(({ metres }) => metres <= radius)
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
