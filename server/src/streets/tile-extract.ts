import type { Point } from '@offline-transit/timetable/geo';
import {
  AREA_KINDS,
  LEVEL_COUNT,
  MAX_SNAP_M,
  UNIT_M,
  extentAround,
  isOnGrid,
  tilesOver,
  unitsAt,
  unitsOf,
  type Grid,
} from '@offline-transit/timetable/streets';
import { partition } from 'es-toolkit';
import { addArea } from './area-tiles';
import { areaOf, floods } from './areas';
import { StopReach } from './coverage';
import { cutLine } from './cut-line';
import type { Extract, Way } from './extract';
import { isSmall } from './features';
import { splitAtBarriers } from './foot-networks';
import { Nodes } from './nodes';
import { runsOf } from './runs';
import { seaOf } from './sea';
import { TileStore } from './tile-store';
import { addDrawnWays, addWalkedWays } from './way-tiles';

/** Enough streets to tell a flood by. */
const SAMPLED_WAYS = 500;

export interface Tiled {
  store: TileStore;
  /** The streets, paths and rivers kept. */
  ways: number;
  /** Stops with no street around them. */
  stopsOffMap: number;
  /** Whether some water was left out because it would cover a town. */
  lacksWater: boolean;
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

/** Cuts what was read into the tiles of every level. */
export function tileExtract(
  extract: Extract,
  stops: readonly Point[],
  grid: Grid,
): Tiled {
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
      seaOf(extract.coasts, nodes, grid, sample),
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
  return {
    store,
    ways: ways.length,
    stopsOffMap,
    lacksWater: flooding.length > 0,
  };
}
