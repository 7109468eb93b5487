import type { Box, Size } from '@offline-transit/timetable/drawing';
import { shifted, type Pose, type PoseLimits } from './pose';

/** In points for each of the picture's pixels. */
const [CLOSEST_AT_FIRST, CLOSEST] = [0.8, 1.5];

export interface Picture extends Size {
  /** The part to open on; without it, the middle. */
  focus?: Box;
}

export interface PictureFraming {
  /** Points for each pixel at a scale of 1, where the picture shows whole. */
  fit: number;
  limits: PoseLimits;
  /** It fills the view, with the focus in the middle of what is not covered. */
  home: Pose;
}

/** @param top How much of the view a header covers. */
export function pictureFraming(
  picture: Picture,
  view: Size,
  top: number,
): PictureFraming {
  const { width, height, focus = { x: 0, y: 0, ...picture } } = picture;
  const clear = Math.max(view.height / 2, view.height - 2 * top);
  const fit = Math.min(view.width / width, clear / height);
  const reach = { x: (width * fit) / 2, y: (height * fit) / 2 };
  const half = { x: view.width / 2, y: view.height / 2 };

  const opening = Math.max(
    view.width / width,
    view.height / height,
    Math.min(view.width / focus.width, clear / focus.height, CLOSEST_AT_FIRST),
  );
  const limits = {
    minScale: 1,
    maxScale: Math.max(4 * opening, CLOSEST) / fit,
    reach,
  };
  const home = shifted(
    { x: 0, y: 0, scale: opening / fit },
    {
      x: (width / 2 - focus.x - focus.width / 2) * opening,
      y: (height / 2 - focus.y - focus.height / 2) * opening + top / 2,
    },
    { ...limits, slack: half },
  );
  // The top edge can be pulled out from under the header.
  return {
    fit,
    home,
    limits: { ...limits, slack: { x: half.x, y: clear / 2 } },
  };
}
