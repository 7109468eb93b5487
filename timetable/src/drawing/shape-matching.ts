import type { Pixel } from './plane';

/** Where the segment comes nearest to `at`: 0 at `a`, and 1 at `b`. */
function shareAlong(at: Pixel, a: Pixel, b: Pixel): number {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const along = ((at.x - a.x) * dx + (at.y - a.y) * dy) / (dx * dx + dy * dy);
  return Math.max(0, Math.min(1, along || 0));
}

export function nearestOnSegment(at: Pixel, a: Pixel, b: Pixel): Pixel {
  const share = shareAlong(at, a, b);
  return { x: a.x + share * (b.x - a.x), y: a.y + share * (b.y - a.y) };
}

function distanceToSegment(at: Pixel, a: Pixel, b: Pixel): number {
  const share = shareAlong(at, a, b);
  return Math.sqrt(
    (a.x + share * (b.x - a.x) - at.x) ** 2 +
      (a.y + share * (b.y - a.y) - at.y) ** 2,
  );
}

export function passesNear(shape: Pixel[], at: Pixel, reach: number): boolean {
  return shape.some(
    (b, i) => i > 0 && distanceToSegment(at, shape[i - 1]!, b) <= reach,
  );
}

/** Where on a shape a stop lies. */
export interface ShapeMatch {
  segment: number;
  share: number;
  distance: number;
}

/**
 * Matches a trip's stops to a shape of two points or more. All are matched at
 * once and in order, since a loop passes near some stops twice.
 */
export function matchStops(shape: Pixel[], stops: Pixel[]): ShapeMatch[] {
  const count = shape.length - 1;
  // The least sum of distances so far, with the last stop up to each segment.
  const costs = new Float64Array(count);
  const bestUpTo = new Int32Array(stops.length * count);
  stops.forEach((stop, index) => {
    let [best, least] = [0, Infinity];
    for (let at = 0; at < count; at++) {
      const cost =
        costs[at]! + distanceToSegment(stop, shape[at]!, shape[at + 1]!);
      if (cost < least) {
        best = at;
        least = cost;
      }
      costs[at] = least;
      bestUpTo[index * count + at] = best;
    }
  });
  const matches: ShapeMatch[] = [];
  for (let index = stops.length - 1; index >= 0; index--) {
    const segment =
      bestUpTo[index * count + (matches[0]?.segment ?? count - 1)]!;
    const ends = [stops[index]!, shape[segment]!, shape[segment + 1]!] as const;
    const distance = distanceToSegment(...ends);
    matches.unshift({ segment, share: shareAlong(...ends), distance });
  }
  return matches;
}
