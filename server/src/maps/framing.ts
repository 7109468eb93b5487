import { metresBetween, type Point } from '@offline-transit/timetable/geo';

const MOST_STATIONS = 0.95;
/** How much farther out than most a station has to be for it to be cut. */
const OUTLYING = 1.25;
/** A smaller network stays legible at any scale. */
const FEWEST_TO_CUT = 200;

function quantile<T>(
  items: T[],
  share: number,
  of: (item: T) => number,
): number {
  return items.map(of).sort((a, b) => a - b)[Math.floor(items.length * share)]!;
}

/** The stations to frame, so that one intercity coach does not shrink the city. */
export function withoutOutliers<T extends Point>(stations: T[]): T[] {
  if (stations.length < FEWEST_TO_CUT) return stations;
  const middle = {
    lat: quantile(stations, 0.5, ({ lat }) => lat),
    lon: quantile(stations, 0.5, ({ lon }) => lon),
  };
  const metres = (station: Point): number => metresBetween(middle, station);
  const reach = OUTLYING * quantile(stations, MOST_STATIONS, metres);
  const framed = stations.filter((station) => metres(station) <= reach);
  // Cutting is worth it only where the scale gains much by it.
  return stations.some((station) => metres(station) > 2 * reach)
    ? framed
    : stations;
}
