import {
  holds,
  pointAt,
  projector,
  viewportAround,
  type Box,
  type Pixel,
  type Size,
  type Viewport,
} from '@offline-transit/timetable/drawing';
import type { Point } from '@offline-transit/timetable/geo';
import { clamp } from 'es-toolkit/math/clamp';
import type { Edges } from './covered';
import { buttonsIn } from './map-buttons';
import { KEY_HEIGHT } from './map-key';
import type { Pose } from './pose';

/** Drawn beyond each edge, so that a drag does not uncover bare ground. */
export const OVERSCAN = 140;

/** The least has room for the chosen pin. */
const PADDING = { least: 17, most: 30 };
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

/** The part of a map that nothing lies over, bar its buttons. */
export function openPart({ width, height }: Size, { top, bottom }: Edges): Box {
  return { x: 0, y: top, width, height: height - top - bottom - KEY_HEIGHT };
}

/** Of the open part: above the buttons in a tall map, and beside them in a wide one. */
export function clearPart(open: Box, hasButtons: boolean): Box {
  if (!hasButtons) return open;
  const buttons = buttonsIn(open, false);
  return open.height - buttons.height > open.width
    ? { ...open, height: open.height - buttons.height }
    : { ...open, width: open.width - buttons.width };
}

/** The middle of the open part, or of a walk that is in it, which then stays in view. */
export function pivotOf(
  view: Viewport,
  open: Box,
  walk: readonly Point[] = [],
): Pixel {
  const middle =
    walk[0] && projector(view)(viewportAround(walk, open, 0).center);
  return middle && holds(open, middle)
    ? middle
    : { x: open.x + open.width / 2, y: open.y + open.height / 2 };
}

/** The view that holds the points clear of all that lies over the map. */
export function fitted(
  points: readonly Point[] | undefined,
  size: Size,
  covered: Edges,
  hasButtons: boolean,
): Viewport | undefined {
  if (!points?.length) return undefined;
  const open = clearPart(openPart(size, covered), hasButtons);
  const padding = clamp(open.height / 9, PADDING.least, PADDING.most);
  const view = viewportAround(
    points,
    open,
    padding,
    CLOSEST_FIT_METRES_PER_PIXEL,
  );
  return posed(
    { ...view, ...size },
    {
      x: (open.width - size.width) / 2,
      y: open.y + (open.height - size.height) / 2,
      scale: 1,
    },
  );
}
