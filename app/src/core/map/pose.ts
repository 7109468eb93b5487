import type { Pixel } from '@offline-transit/timetable/drawing';

/** A picture scaled about its middle, then shifted by `x` and `y`. */
export interface Pose extends Pixel {
  scale: number;
}

export interface PoseLimits {
  minScale: number;
  maxScale: number;
  /** How far the picture may shift at a scale of 1, less `slack` at any scale. */
  reach?: Pixel;
  slack?: Pixel;
}

export const AT_REST: Pose = { x: 0, y: 0, scale: 1 };

function within(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

export function shifted(
  pose: Pose,
  by: Pixel,
  { reach, slack }: PoseLimits,
): Pose {
  'worklet';
  const mostX = Math.max(
    0,
    (reach?.x ?? Infinity) * pose.scale - (slack?.x ?? 0),
  );
  const mostY = Math.max(
    0,
    (reach?.y ?? Infinity) * pose.scale - (slack?.y ?? 0),
  );
  return {
    x: within(pose.x + by.x, -mostX, mostX),
    y: within(pose.y + by.y, -mostY, mostY),
    scale: pose.scale,
  };
}

/** Keeps in place what is under `focus`, which counts from the middle. */
export function zoomed(
  pose: Pose,
  factor: number,
  focus: Pixel,
  limits: PoseLimits,
): Pose {
  'worklet';
  const scale = within(pose.scale * factor, limits.minScale, limits.maxScale);
  const growth = scale / pose.scale - 1;
  const by = { x: (pose.x - focus.x) * growth, y: (pose.y - focus.y) * growth };
  return shifted({ x: pose.x, y: pose.y, scale }, by, limits);
}
