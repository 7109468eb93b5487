import type { Bounds, Point } from '@offline-transit/timetable/geo';
import {
  STREETS_FORMAT,
  STREET_TABLES,
  gridOver,
  type StreetHeader,
} from '@offline-transit/timetable/streets';
import { sqliteBytes } from '../compile/database';
import { ExtractError } from '../osm/extract-error';
import { readPbf } from '../osm/read-pbf';
import { isWithin, mapBounds, networkBounds } from './coverage';
import type { Extract } from './extract';
import { readExtract } from './read-extract';
import { tileExtract, type Tiled } from './tile-extract';

/** Most tiles are under a kilobyte, and small pages waste least around them. */
const PAGE_SIZE = 512;

export interface StreetsReport extends Pick<Tiled, 'ways' | 'stopsOffMap'> {
  warnings: string[];
}

function* streetPoints(extract: Extract, bounds: Bounds): Generator<Point> {
  for (const { use, nodes } of extract.ways) {
    for (const node of use.kind === 'river' ? [] : nodes) {
      const point = { lat: extract.lats[node]!, lon: extract.lons[node]! };
      if (isWithin(bounds, point)) yield point;
    }
  }
}

const placeText = ({ lat, lon }: Point): string =>
  `${lat.toFixed(2)}, ${lon.toFixed(2)}`;

/**
 * Turns an OpenStreetMap extract into the street file for these stops. The
 * same input gives the same bytes.
 * @param name What errors call the extract, where that is not its path.
 * @throws ExtractError
 */
export async function compileStreets(
  path: string,
  stops: readonly Point[],
  { name = path }: { name?: string } = {},
): Promise<{ bytes: Buffer; report: StreetsReport }> {
  if (!stops[0]) throw new ExtractError(name, 'has no stop to be cut around.');
  const network = networkBounds(stops);
  const extract = await readPbf(path, name, (pass) =>
    readExtract(pass, stops, network),
  );
  const elsewhere = (): never => {
    const { somewhere } = extract;
    throw new ExtractError(
      name,
      somewhere && !isWithin(network, somewhere)
        ? `lies elsewhere: around ${placeText(somewhere)}, and the stops around ${placeText(stops[0]!)}.`
        : 'has no street near any stop. It may be cut off, or of the next town.',
    );
  };
  const bounds =
    mapBounds(network, streetPoints(extract, network)) ?? elsewhere();
  const grid = gridOver(bounds);
  const { store, ways, stopsOffMap, lacksWater } = tileExtract(
    extract,
    stops,
    grid,
  );
  if (stopsOffMap === stops.length) elsewhere();
  const warnings = [
    stopsOffMap > 0 &&
      `${stopsOffMap} of ${stops.length} stops lie outside the street extract.`,
    lacksWater &&
      'Some water is left out, as the street extract lacks too much of its shore.',
  ].filter((warning) => warning !== false);

  const header: StreetHeader = { format: STREETS_FORMAT, bounds, grid };
  const bytes = sqliteBytes(
    { version: STREETS_FORMAT, pageSize: PAGE_SIZE, tables: STREET_TABLES },
    { street_header: [{ json: JSON.stringify(header) }], ...store.rows() },
  );
  return { bytes, report: { ways, stopsOffMap, warnings } };
}
