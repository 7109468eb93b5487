import { placeLabels, textWidth } from '@offline-transit/timetable';
import type {
  Box,
  LabelRequest,
  Pixel,
  PlacedLabel,
} from '@offline-transit/timetable';

const CELL = 64;

/** Raised or lowered by these ems, a label may clear a level line. */
const SHIFTS = [0, -0.2, 0.2, -0.85, 0.85];

export interface Label<T> extends PlacedLabel<T> {
  /** It found no room clear of the lines. */
  overTrack: boolean;
}

/** Boxes by the cells that they touch, since a city has tens of thousands. */
class BoxGrid {
  private readonly cells = new Map<number, Box[]>();

  add(box: Box): void {
    for (const key of cellsOf(box)) {
      if (!this.cells.get(key)?.push(box)) this.cells.set(key, [box]);
    }
  }

  around(box: Box): Box[] {
    return cellsOf(box).flatMap((key) => this.cells.get(key) ?? []);
  }
}

function cellsOf({ x, y, width, height }: Box): number[] {
  const keys = [];
  for (let row = Math.floor(y / CELL); row * CELL <= y + height; row++) {
    for (let col = Math.floor(x / CELL); col * CELL <= x + width; col++) {
      keys.push(row * 1000 + col);
    }
  }
  return keys;
}

function boxAround({ x, y }: Pixel, across: number, down = across): Box {
  return { x: x - across, y: y - down, width: 2 * across, height: 2 * down };
}

/** Too far off, a name would seem to be another station's. */
function distanceTo({ x, y, width, height }: Box, at: Pixel): number {
  return Math.hypot(
    Math.max(x - at.x, at.x - x - width, 0),
    Math.max(y - at.y, at.y - y - height, 0),
  );
}

/** Places labels one by one: never on a marker or each other, seldom on a line. */
export class LabelLayout {
  private readonly taken = new BoxGrid();
  private readonly track = new BoxGrid();
  private readonly tracked = new Set<number>();

  constructor(
    private readonly frame: Box,
    private readonly size: number,
  ) {}

  addMarker(at: Pixel, radius: number): void {
    this.taken.add(boxAround(at, radius));
  }

  addTrack(path: readonly Pixel[]): void {
    const step = this.size / 2;
    const { width, height } = this.frame;
    // A shape may stray far outside the picture.
    const shown = path.filter(
      ({ x, y }) => x >= 0 && y >= 0 && x <= width && y <= height,
    );
    shown.forEach((to, i) => {
      const from = shown[i - 1] ?? to;
      const steps = Math.hypot(to.x - from.x, to.y - from.y) / step;
      for (let n = 0; n < steps; n++) {
        const x = from.x + ((to.x - from.x) * n) / steps;
        const y = from.y + ((to.y - from.y) * n) / steps;
        const key = Math.round(y / step) * 10_000 + Math.round(x / step);
        if (!this.tracked.has(key)) this.track.add(boxAround({ x, y }, 2));
        this.tracked.add(key);
      }
    });
  }

  /** Undefined where there is no room. */
  place<T>(request: LabelRequest<T>): Label<T> | undefined {
    const { frame, size } = this;
    const { at, gap, text } = request;
    const reach = boxAround(at, gap + textWidth(text, size), gap + 2.2 * size);
    const taken = this.taken.around(reach);
    const clear = [...taken, ...this.track.around(reach)];
    for (const obstacles of [clear, taken]) {
      for (const shift of SHIFTS) {
        const shifted = { ...request, at: { x: at.x, y: at.y + shift * size } };
        const [label] = placeLabels([shifted], size, frame, obstacles);
        if (!label || distanceTo(label, at) > gap + size / 4) continue;
        this.taken.add(label);
        return { ...label, overTrack: obstacles === taken };
      }
    }
    return undefined;
  }
}
