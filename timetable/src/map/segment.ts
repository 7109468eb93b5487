import type { Pixel } from './plane';

/** Where the segment comes nearest to `at`: 0 at `a`, and 1 at `b`. */
export function shareAlong(at: Pixel, a: Pixel, b: Pixel): number {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const along = ((at.x - a.x) * dx + (at.y - a.y) * dy) / (dx * dx + dy * dy);
  return Math.max(0, Math.min(1, along || 0));
}

export function distanceToSegment(at: Pixel, a: Pixel, b: Pixel): number {
  const share = shareAlong(at, a, b);
  return Math.sqrt(
    (a.x + share * (b.x - a.x) - at.x) ** 2 +
      (a.y + share * (b.y - a.y) - at.y) ** 2,
  );
}
