import type { Pixel } from '@offline-transit/timetable/drawing';
import { unitsOf, type Grid } from '@offline-transit/timetable/streets';
import type { Extract } from './extract';

/** Where an extract's nodes lie on the grid, in whole units of level 0. */
export class Nodes {
  private readonly xs: number[] = [];
  private readonly ys: number[] = [];

  constructor({ lats, lons }: Extract, grid: Grid) {
    lats.forEach((lat, node) => {
      const { x, y } = unitsOf(grid, { lat, lon: lons[node]! });
      this.add({ x: Math.round(x) | 0, y: Math.round(y) | 0 });
    });
  }

  get count(): number {
    return this.xs.length;
  }

  readonly at = (node: number): Pixel => ({
    x: this.xs[node]!,
    y: this.ys[node]!,
  });

  add({ x, y }: Pixel): number {
    this.xs.push(x);
    return this.ys.push(y) - 1;
  }

  move(node: number, { x, y }: Pixel): void {
    this.xs[node] = x;
    this.ys[node] = y;
  }
}
