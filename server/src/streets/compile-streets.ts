import type { Bounds, Point } from '@offline-transit/timetable/geo';
import {
  AREA_KINDS,
  LEVEL_COUNT,
  MAX_SNAP_M,
  STREETS_FORMAT,
  STREET_TABLES,
  UNIT_M,
  extentAround,
  gridOver,
  isOnGrid,
  tilesOver,
  unitsAt,
  unitsOf,
  type Grid,
  type StreetHeader,
} from '@offline-transit/timetable/streets';
import { partition } from 'es-toolkit';
import { sqliteBytes } from '../compile/database';
import { ExtractError } from '../osm/extract-error';
import { readPbf } from '../osm/read-pbf';
import { addArea } from './area-tiles';
import { areaOf, floods } from './areas';
import { StopReach, isWithin, mapBounds, networkBounds } from './coverage';
import { cutLine } from './cut-line';
import { isSmall } from './features';
import { splitAtBarriers } from './foot-networks';
import { Nodes } from './nodes';
import { readExtract, type Extract, type Way } from './read-extract';
import { runsOf } from './runs';
import { seaOf } from './sea';
import { TileStore } from './tile-store';
import { addDrawnWays, addWalkedWays } from './way-tiles';

/** Most tiles are under a kilobyte, and small pages waste least around them. */
const PAGE_SIZE = 512;

/** Enough streets to tell a flood by. */
const SAMPLED_WAYS = 500;

export interface StreetsReport {
  /** The streets, paths and rivers kept. */
  ways: number;
  /** Stops with no street around them. */
  stopsOffMap: number;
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

function keptWays(
  { ways, barriers }: Extract,
  nodes: Nodes,
  grid: Grid,
  reach: StopReach,
): Way[] {
  return ways.flatMap((way) => {
    const keeps = (node: number): boolean =>
      isSmall(way.use)
        ? reach.keepsSmallWaysAt(nodes.at(node))
        : isOnGrid(grid, nodes.at(node));
    return runsOf(way.nodes, (from, to) => keeps(from) || keeps(to)).flatMap(
      (run) => splitAtBarriers({ use: way.use, nodes: run }, barriers, nodes),
    );
  });
}

function addDistricts(store: TileStore, level: number, extract: Extract): void {
  const scale = unitsAt(level);
  for (const { name, rank, ...point } of extract.districts) {
    const { x, y } = unitsOf(store.grid, point);
    if (rank + level > LEVEL_COUNT - 1 || !isOnGrid(store.grid, { x, y })) {
      continue;
    }
    const [piece] = cutLine([{ x: x / scale, y: y / scale }]);
    store.addDistrict(level, rank, name, piece!);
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
    readExtract(pass, network),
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
  const nodes = new Nodes(extract, grid);
  const stopPlaces = stops.map((stop) => unitsOf(grid, stop));
  const reach = new StopReach(stopPlaces);
  const ways = keptWays(extract, nodes, grid, reach);

  const every = Math.ceil(ways.length / SAMPLED_WAYS);
  const sample = ways
    .filter(({ use }, at) => at % every === 0 && use.kind !== 'river')
    .map((way) => nodes.at(way.nodes[0]!));
  const [flooding, areas] = partition(
    [
      seaOf(extract.coasts, nodes, grid),
      ...extract.outlines.map((outline) => areaOf(outline, nodes)),
    ],
    (area) => floods(area, sample),
  );
  const store = new TileStore(grid, reach);
  addWalkedWays(store, ways, nodes);
  for (let level = 0; level < LEVEL_COUNT; level++) {
    if (level > 0) addDrawnWays(store, level, ways, nodes);
    for (const kind of AREA_KINDS) {
      for (const area of areas) {
        if (area.kind === kind) addArea(store, level, area);
      }
    }
    addDistricts(store, level, extract);
  }

  const stopsOffMap = stopPlaces.filter(
    (stop) =>
      !tilesOver(grid, 0, extentAround(stop, MAX_SNAP_M / UNIT_M)).some(
        (tile) => store.hasWaysIn(tile),
      ),
  ).length;
  if (stopsOffMap === stops.length) elsewhere();
  const warnings = [
    stopsOffMap > 0 &&
      `${stopsOffMap} of ${stops.length} stops lie outside the street extract.`,
    flooding.length > 0 &&
      'Some water is left out, as the street extract lacks too much of its shore.',
  ].filter((warning) => warning !== false);

  const header: StreetHeader = { format: STREETS_FORMAT, bounds, grid };
  const bytes = sqliteBytes(
    { version: STREETS_FORMAT, pageSize: PAGE_SIZE, tables: STREET_TABLES },
    { street_header: [{ json: JSON.stringify(header) }], ...store.rows() },
  );
  return { bytes, report: { ways: ways.length, stopsOffMap, warnings } };
}
