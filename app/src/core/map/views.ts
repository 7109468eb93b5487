import {
  pointAt,
  viewportAround,
  type Point,
  type Viewport,
} from '@offline-transit/timetable';
import type { MapProps } from './map-props';
import type { Pose } from './pose';
import type { Size } from './use-size';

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

/** The view that holds the points clear of the insets; none without points. */
export function fitted(
  points: readonly Point[],
  size: Size,
  { top = 0, bottom = 0 }: MapProps['insets'] = {},
): Viewport | undefined {
  if (points.length === 0) return undefined;
  const clear = { width: size.width, height: size.height - top - bottom };
  const padding = Math.min(PADDING, clear.height / 4);
  const view = viewportAround(
    points,
    clear,
    padding,
    CLOSEST_FIT_METRES_PER_PIXEL,
  );
  return posed({ ...view, ...size }, { x: 0, y: (top - bottom) / 2, scale: 1 });
}
