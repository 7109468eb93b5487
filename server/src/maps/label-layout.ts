import {
  Obstacles,
  boxAround,
  labelBoxes,
  type Box,
  type LabelRequest,
  type Pixel,
  type PlacedLabel,
} from '@offline-transit/timetable/drawing';

/** Raised or lowered by these ems, a label may clear a level line. */
const SHIFTS = [0, -0.2, 0.2, -0.85, 0.85];

export interface Label<T> extends PlacedLabel<T> {
  /** It found no room clear of the lines. */
  overTrack: boolean;
}

/** Too far off, a name would seem to be another station's. */
function distanceTo({ x, y, width, height }: Box, at: Pixel): number {
  return Math.hypot(
    Math.max(x - at.x, at.x - x - width, 0),
    Math.max(y - at.y, at.y - y - height, 0),
  );
}

/** Small boxes along the paths, a step apart, and one where paths meet. */
function boxesAlong(paths: Pixel[][], frame: Box, step: number): Box[] {
  const boxes = new Map<number, Box>();
  for (const path of paths) {
    // A shape may stray far outside the picture.
    const shown = path.filter(
      ({ x, y }) => x >= 0 && y >= 0 && x <= frame.width && y <= frame.height,
    );
    shown.forEach((to, i) => {
      const from = shown[i - 1] ?? to;
      const steps = Math.hypot(to.x - from.x, to.y - from.y) / step;
      for (let n = 0; n < steps; n++) {
        const x = from.x + ((to.x - from.x) * n) / steps;
        const y = from.y + ((to.y - from.y) * n) / steps;
        const key = Math.round(y / step) * 10_000 + Math.round(x / step);
        if (!boxes.has(key)) boxes.set(key, boxAround({ x, y }, 2));
      }
    });
  }
  return [...boxes.values()];
}

/**
 * Places labels one by one: never on a marker or each other, and seldom on a
 * line. The function gives an empty list where there is no room.
 */
export function labelPlacer(
  frame: Box,
  size: number,
  markers: Box[],
  paths: Pixel[][],
): <T>(request: LabelRequest<T>) => Label<T> | [] {
  const taken = new Obstacles(markers);
  const track = new Obstacles(boxesAlong(paths, frame, size / 2));
  return (request) => {
    const { item, text, at, gap } = request;
    for (const overTrack of [false, true]) {
      for (const shift of SHIFTS) {
        const shifted = { ...request, at: { x: at.x, y: at.y + shift * size } };
        const box = labelBoxes(shifted, size, frame).find(
          (each) => !taken.hit(each) && (overTrack || !track.hit(each)),
        );
        if (!box || distanceTo(box, at) > gap + size / 4) continue;
        taken.add(box);
        return { ...box, item, text, overTrack };
      }
    }
    return [];
  };
}
