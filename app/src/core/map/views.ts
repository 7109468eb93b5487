import {
  pointAt,
  viewportAround,
  type Size,
  type Viewport,
} from '@offline-transit/timetable/drawing';
import type { Point } from '@offline-transit/timetable/geo';
import type { Edges } from './covered';
import { BUTTONS } from './map-buttons';
import type { Pose } from './pose';
import { SCALE_HEIGHT } from './scale-bar';
import { NUMBERED_RADIUS } from './spread';

/** Drawn beyond each edge, so that a drag does not uncover bare ground. */
export const OVERSCAN = 140;

const PADDING = 44;
const CLOSEST_FIT_METRES_PER_PIXEL = 1.5;

/** What a view shows once its picture has taken the pose. */
export function posed(view: Viewport, { x, y, scale }: Pose): Viewport {
  const middle = {
    x: view.width / 2 - x / scale,
    y: view.height / 2 - y / scale,
  };
  return {
    ...view,
    center: pointAt(view, middle),
    metresPerPixel: view.metresPerPixel / scale,
  };
}

/** The view that holds the points clear of all that lies over the map. */
export function fitted(
  points: readonly Point[],
  size: Size,
  { top, bottom }: Edges,
  hasButtons: boolean,
): Viewport | undefined {
  if (points.length === 0) return undefined;
  const padding = Math.min(PADDING, (size.height - top - bottom) / 7);
  // The scale bar is lower, so leave room too for a pin that is pushed down.
  const overlay = hasButtons ? BUTTONS.height : SCALE_HEIGHT + NUMBERED_RADIUS;
  const foot = bottom + Math.max(0, overlay + NUMBERED_RADIUS - padding);
  const clear = { width: size.width, height: size.height - top - foot };
  const view = viewportAround(
    points,
    clear,
    padding,
    CLOSEST_FIT_METRES_PER_PIXEL,
  );
  return posed({ ...view, ...size }, { x: 0, y: (top - foot) / 2, scale: 1 });
}
