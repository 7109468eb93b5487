import { projector, type Viewport } from '@offline-transit/timetable/drawing';
import type { Bounds } from '@offline-transit/timetable/geo';
import { useId, type ReactNode } from 'react';
import { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '@/core/theme';
import { OVERSCAN } from '../views';

const FADE_M = 1200;
const MOST_FADE = 60;

/** Fades the street map out at its bounds, where its sea would end in a line. */
export function MapEdge({
  bounds: { north, west, south, east },
  view,
}: {
  bounds: Bounds;
  view: Viewport;
}): ReactNode {
  const { land } = useColors();
  const id = useId();
  const project = projector(view);
  const from = project({ lat: north, lon: west });
  const to = project({ lat: south, lon: east });
  const fade = Math.min(MOST_FADE, FADE_M / view.metresPerPixel);
  const [width, height] = [view.width + OVERSCAN, view.height + OVERSCAN];
  // Each runs from outside the map into it.
  const sides = [
    from.x + fade > -OVERSCAN && {
      x1: from.x,
      x2: from.x + fade,
      y1: 0,
      y2: 0,
    },
    from.y + fade > -OVERSCAN && {
      y1: from.y,
      y2: from.y + fade,
      x1: 0,
      x2: 0,
    },
    to.x - fade < width && { x1: to.x, x2: to.x - fade, y1: 0, y2: 0 },
    to.y - fade < height && { y1: to.y, y2: to.y - fade, x1: 0, x2: 0 },
  ];
  return sides.map(
    (side, index) =>
      side && (
        <G key={index}>
          <Defs>
            <LinearGradient
              id={`${id}${index}`}
              gradientUnits="userSpaceOnUse"
              {...side}
            >
              <Stop offset={0} stopColor={land} />
              <Stop offset={1} stopColor={land} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect
            x={-OVERSCAN}
            y={-OVERSCAN}
            width={width + OVERSCAN}
            height={height + OVERSCAN}
            fill={`url(#${id}${index})`}
          />
        </G>
      ),
  );
}
