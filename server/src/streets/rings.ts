import type { Pixel } from '@offline-transit/timetable/drawing';
import type { AreaKind } from '@offline-transit/timetable/streets';
import type { Point as Pair } from 'lineclip';

/** Its last point leads back to its first. */
export type Ring = Pixel[];

/** Outer rings run clockwise, with the area on their right, and holes against. */
export interface Area {
  kind: AreaKind;
  rings: Ring[];
  /** Whether some of its edge was missing from the extract. */
  guessed: boolean;
}

export const pairOf = ({ x, y }: Pixel): Pair => [x, y];
export const pixelOf = ([x, y]: Pair): Pixel => ({ x, y });

/** Above 0 where the ring runs clockwise, with y going south. */
export function signedArea(ring: Ring): number {
  let twice = 0;
  ring.forEach((to, at) => {
    const from = ring.at(at - 1)!;
    twice += (from.x - to.x) * (from.y + to.y);
  });
  return twice / 2;
}

export const wound = (ring: Ring, clockwise: boolean): Ring =>
  signedArea(ring) > 0 === clockwise ? ring : [...ring].reverse();

/** By the even-odd rule. */
export function covers(rings: readonly Ring[], { x, y }: Pixel): boolean {
  let inside = false;
  for (const ring of rings) {
    let a = ring.at(-1)!;
    for (const b of ring) {
      const spans = a.y > y !== b.y > y;
      if (spans && x < a.x + ((y - a.y) * (b.x - a.x)) / (b.y - a.y)) {
        inside = !inside;
      }
      a = b;
    }
  }
  return inside;
}
