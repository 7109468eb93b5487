import {
  TILE_UNITS,
  extentOf,
  unitsAt,
  type TilePlace,
} from '@offline-transit/timetable/streets';
import { clamp, sumBy } from 'es-toolkit';
import { clipPolygon, type BoundingBox } from 'lineclip';
import simplify from 'simplify-js';
import { pairOf, pixelOf, signedArea, type Area, type Ring } from './rings';
import { TOLERANCE, type TileStore } from './tile-store';

/** Areas reach this far past their tile, so that no seam shows. */
const OVERLAP = 4;

/** In square units of its level. A smaller ring is a speck. */
const LEAST_RING = 80;

/** Adds an area to every tile of a level that it touches. */
export function addArea(store: TileStore, level: number, area: Area): void {
  const scale = unitsAt(level);
  const [width, height] = [store.grid.width / scale, store.grid.height / scale];

  // Halving the span keeps a long shore from being clipped once for each tile.
  const add = (rings: Ring[], first: TilePlace, last: TilePlace): void => {
    if (!store.keeps(first, last)) return;
    const box: BoundingBox = [
      Math.max(0, first.column * TILE_UNITS - OVERLAP),
      Math.max(0, first.row * TILE_UNITS - OVERLAP),
      Math.min(width, (last.column + 1) * TILE_UNITS + OVERLAP),
      Math.min(height, (last.row + 1) * TILE_UNITS + OVERLAP),
    ];
    const inside = rings
      .map((ring) => clipPolygon(ring.map(pairOf), box).map(pixelOf))
      .filter((ring) => Math.abs(signedArea(ring)) >= 1);
    // A hole over the whole span cancels the ring around it.
    if (sumBy(inside, signedArea) < 1) return;
    const [columns, rows] = [last.column - first.column, last.row - first.row];
    if (columns === 0 && rows === 0) {
      const pieces = inside.map((points) => ({ ...first, points }));
      return store.addArea(level, area.kind, pieces);
    }
    const axis = columns > rows ? 'column' : 'row';
    const middle = Math.floor((first[axis] + last[axis]) / 2);
    add(inside, first, { ...last, [axis]: middle });
    add(inside, { ...first, [axis]: middle + 1 }, last);
  };

  const rings = area.rings
    .filter((ring) => Math.abs(signedArea(ring)) >= LEAST_RING * scale ** 2)
    .map((ring) =>
      simplify(ring, TOLERANCE * scale, true).map(({ x, y }) => ({
        x: x / scale,
        y: y / scale,
      })),
    );
  if (rings.length === 0) return;
  const { minX, minY, maxX, maxY } = extentOf(rings.flat());
  const placeOf = (x: number, y: number): TilePlace => ({
    level,
    column: Math.floor(clamp(x, 0, width) / TILE_UNITS),
    row: Math.floor(clamp(y, 0, height) / TILE_UNITS),
  });
  add(rings, placeOf(minX, minY), placeOf(maxX, maxY));
}
