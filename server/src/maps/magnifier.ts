import type { Pixel, Size } from '@offline-transit/timetable/drawing';
import { groupBy, maxBy, minBy, sumBy } from 'es-toolkit';
import { middleOf } from '../lanes/vectors';

/** Cells along the side of the grid that carries one step's movement. */
const CELLS = 32;
/** As a share of the side: how far a push spreads. Wider bends lines less. */
const SPREAD = 0.04;
/** The most that one step enlarges any place. */
const GROWTH = 0.2;
/** How crowded one station may be, and by how much more all may be on average. */
const [BEARABLE, TOLERATED] = [0.8, 0.015];
/** Names are wide, so stations above each other need less room. */
const TALL = 1.4;
const ROW = 1024;
const AROUND = [-ROW, 0, ROW].flatMap((row) => [row - 1, row, row + 1]);

export type Warp = (at: Pixel) => Pixel;

export interface Magnified extends Size {
  /** Into a picture of this size, whose edges the outermost stations touch. */
  warp: Warp;
  isToScale: boolean;
  /** Pixels for each of the stations' units, before any magnifying. */
  scale: number;
}

export interface Magnifying {
  /** Stations closer than this crowd each other. */
  room: number;
  mostSteps: number;
}

interface Push extends Pixel {
  strength: number;
}

/**
 * Fits stations into `most`, with crowded parts enlarged at the cost of empty
 * ones. Each step is small and smooth, so the ground never folds over.
 */
export function magnified(
  stations: readonly Pixel[],
  most: Size,
  { room, mostSteps }: Magnifying,
): Magnified {
  let fit = fitting(stations, most);
  let places = stations.map(fit.warp);
  const { scale } = fit;
  const warps = [fit.warp];
  for (let step = 0; step < mostSteps; step++) {
    const pushes = crowding(places, room);
    if (sumBy(pushes, (p) => p.strength) <= TOLERATED * places.length) break;
    const push = pushing(pushes, Math.max(most.width, most.height));
    const pushed = places.map(push);
    fit = fitting(pushed, most);
    places = pushed.map(fit.warp);
    warps.push(push, fit.warp);
  }
  return {
    ...fit,
    scale,
    warp: (at) => warps.reduce((moved, warp) => warp(moved), at),
    isToScale: warps.length === 1,
  };
}

function fitting(
  places: readonly Pixel[],
  most: Size,
): Omit<Magnified, 'isToScale'> {
  const span = (axis: 'x' | 'y'): [least: number, length: number] => {
    const least = minBy(places, (at) => at[axis])![axis];
    return [least, maxBy(places, (at) => at[axis])![axis] - least];
  };
  const [[left, width], [top, height]] = [span('x'), span('y')];
  const scale = 1 / Math.max(width / most.width, height / most.height, 1e-3);
  return {
    width: width * scale,
    height: height * scale,
    scale,
    warp: ({ x, y }) => ({ x: (x - left) * scale, y: (y - top) * scale }),
  };
}

/** For each square of ground, how short of room its stations are. */
function crowding(places: readonly Pixel[], room: number): Push[] {
  const cellOf = ({ x, y }: Pixel): number =>
    Math.floor(y / room) * ROW + Math.floor(x / room);
  const cells = groupBy(places, cellOf);
  return Object.values(cells).flatMap((own) => {
    const near = AROUND.flatMap((step) => cells[cellOf(own[0]!) + step] ?? []);
    const strength = sumBy(own, (at) => {
      const closeness = sumBy(near, ({ x, y }) =>
        Math.max(
          0,
          1 - Math.sqrt((x - at.x) ** 2 + (TALL * (y - at.y)) ** 2) / room,
        ),
      );
      // It has counted itself.
      return Math.max(0, closeness - 1 - BEARABLE);
    });
    const { x, y } = middleOf(own);
    return strength > 0 ? { x, y, strength } : [];
  });
}

/**
 * Moves the ground away from the pushes. A push fades with the root of the
 * distance: faster would squash the suburbs, and slower blow up empty ground.
 */
function pushing(pushes: readonly Push[], side: number): Warp {
  const [cell, soft] = [side / CELLS, (SPREAD * side) ** 2];
  const east = new Float64Array((CELLS + 1) ** 2);
  const south = east.slice();
  let fastest = 0;
  for (let corner = 0; corner < east.length; corner++) {
    const left = (corner % (CELLS + 1)) * cell;
    const top = Math.floor(corner / (CELLS + 1)) * cell;
    let [growth, eastward, southward] = [0, 0, 0];
    for (const { x, y, strength } of pushes) {
      const across = left - x;
      const down = top - y;
      const distance = Math.sqrt(across * across + down * down + soft);
      const rate = strength / (distance * Math.sqrt(distance));
      eastward += across * rate;
      southward += down * rate;
      growth += rate;
    }
    [east[corner], south[corner]] = [eastward, southward];
    fastest = Math.max(fastest, growth);
  }
  const onGrid = (length: number): number =>
    Math.max(0, Math.min(CELLS - 1e-9, length / cell));
  return (at) => {
    const x = onGrid(at.x);
    const y = onGrid(at.y);
    return {
      x: at.x + (sampled(east, x, y) * GROWTH) / fastest,
      y: at.y + (sampled(south, x, y) * GROWTH) / fastest,
    };
  };
}

/** A grid's value between its corners. */
function sampled(grid: Float64Array, x: number, y: number): number {
  const top = Math.floor(y) * (CELLS + 1) + Math.floor(x);
  const bottom = top + CELLS + 1;
  const across = x - Math.floor(x);
  const above = grid[top]! + (grid[top + 1]! - grid[top]!) * across;
  const below = grid[bottom]! + (grid[bottom + 1]! - grid[bottom]!) * across;
  return above + (below - above) * (y - Math.floor(y));
}
