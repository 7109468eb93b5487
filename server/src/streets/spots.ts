import type { Pixel } from '@offline-transit/timetable/drawing';
import { TILE_UNITS } from '@offline-transit/timetable/streets';
import { clamp } from 'es-toolkit';

/** More than any grid has. */
const MAX_COLUMNS = 2 ** 20;

/** The most that a point is moved. Past it, a heap of nodes shares one spot. */
const MAX_MOVE = 32;

/**
 * The walk joins ways wherever they share a point. So each node, and each cut
 * at a tile's edge, takes a spot that no other has: its own, or one close by.
 */
export class Spots {
  private readonly taken = new Map<number, Set<number>>();

  /** Off the tile's edges, which are for cuts. */
  forNode(point: Pixel): Pixel {
    return this.take(point, true, true);
  }

  /** @param point On a tile's edge. So is its spot, though not on a corner. */
  forCut(point: Pixel, edgeRunsEast: boolean): Pixel {
    return this.take(point, edgeRunsEast, !edgeRunsEast);
  }

  private take(point: Pixel, movesX: boolean, movesY: boolean): Pixel {
    const column = Math.floor(point.x / TILE_UNITS);
    const row = Math.floor(point.y / TILE_UNITS);
    const [left, top] = [column * TILE_UNITS, row * TILE_UNITS];
    const tile = row * MAX_COLUMNS + column;
    const taken = this.taken.get(tile) ?? new Set();
    this.taken.set(tile, taken);
    const inside = (units: number): number => clamp(units, 1, TILE_UNITS - 1);
    for (let move = 0; ; move++) {
      for (let dy = -move; dy <= move; dy++) {
        for (let dx = -move; dx <= move; dx++) {
          const x = movesX ? inside(point.x - left + dx) : 0;
          const y = movesY ? inside(point.y - top + dy) : 0;
          const spot = y * TILE_UNITS + x;
          if (taken.has(spot) && move < MAX_MOVE) continue;
          taken.add(spot);
          return { x: left + x, y: top + y };
        }
      }
    }
  }
}
