import { SPHERE_UNITS_PER_METRE } from '../geo/distance';
import type { StopColumns } from '../tables/routing';
import { append } from './lookups';

const CELL_M = 401;
const CELL = CELL_M * SPHERE_UNITS_PER_METRE;
/** More than the cells across the Earth. */
const GRID_WIDTH = 2 ** 15;

/** Whole metres, from a chord's square. Over a walk, a chord is as long as its arc. */
const metresOf = (squared: number): number =>
  Math.round(Math.sqrt(squared) / SPHERE_UNITS_PER_METRE);

interface Grid {
  cellOf: number[];
  cells: Map<number, number[]>;
}

/** Which stops share a station, and which lie near each other. All by row. */
export class StopIndex {
  readonly count: number;
  private readonly byStation: number[][] = [];
  private grid: Grid | undefined;

  constructor(readonly columns: StopColumns) {
    const { station } = columns;
    this.count = station.length;
    for (let stop = 0; stop < this.count; stop++) {
      (this.byStation[station[stop]!] ??= []).push(stop);
    }
  }

  ofStation(station: number): readonly number[] {
    return this.byStation[station]!;
  }

  isPlaced(stop: number): boolean {
    const { x, y, z } = this.columns;
    return x[stop] !== 0 || y[stop] !== 0 || z[stop] !== 0;
  }

  /** Between two placed stops. */
  metresBetween(a: number, b: number): number {
    const { x, y, z } = this.columns;
    return metresOf(
      (x[a]! - x[b]!) ** 2 + (y[a]! - y[b]!) ** 2 + (z[a]! - z[b]!) ** 2,
    );
  }

  /** Visits the placed stops within some whole metres of a stop; none for 0. */
  within(
    stop: number,
    metres: number,
    visit: (other: number, metres: number) => void,
  ): void {
    if (metres === 0 || !this.isPlaced(stop)) return;
    const { cellOf, cells } = (this.grid ??= this.laidOut());
    const { x, y, z } = this.columns;
    const x0 = x[stop]!;
    const y0 = y[stop]!;
    const z0 = z[stop]!;
    const limit = ((metres + 0.5) * SPHERE_UNITS_PER_METRE) ** 2;
    const rings = Math.ceil((metres + 0.5) / CELL_M);
    for (let row = -rings; row <= rings; row++) {
      for (let column = -rings; column <= rings; column++) {
        const cell = cells.get(cellOf[stop]! + row * GRID_WIDTH + column) ?? [];
        for (let i = 0; i < cell.length; i++) {
          const other = cell[i]!;
          const dx = x[other]! - x0;
          const dy = y[other]! - y0;
          const dz = z[other]! - z0;
          const squared = dx * dx + dy * dy + dz * dz;
          if (squared < limit) visit(other, metresOf(squared));
        }
      }
    }
  }

  /** On the plane that touches the Earth at the first stop, where no distance grows. */
  private laidOut(): Grid {
    const { x, y, z } = this.columns;
    const at = x.findIndex((_, stop) => this.isPlaced(stop));
    const lon = Math.atan2(y[at]!, x[at]!);
    const lat = Math.atan2(z[at]!, Math.hypot(x[at]!, y[at]!));
    const [sinLon, cosLon] = [Math.sin(lon), Math.cos(lon)];
    const [sinLat, cosLat] = [Math.sin(lat), Math.cos(lat)];
    const grid: Grid = { cellOf: [], cells: new Map() };
    for (let stop = 0; stop < this.count; stop++) {
      const east = y[stop]! * cosLon - x[stop]! * sinLon;
      const out = x[stop]! * cosLon + y[stop]! * sinLon;
      const north = z[stop]! * cosLat - out * sinLat;
      // With the first stop on a corner, an engine's last bit would pick its cell.
      const cell =
        Math.round(north / CELL) * GRID_WIDTH + Math.round(east / CELL);
      grid.cellOf.push(cell);
      if (this.isPlaced(stop)) append(grid.cells, cell, stop);
    }
    return grid;
  }
}
