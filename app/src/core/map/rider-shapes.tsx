import {
  boxAround,
  projector,
  svgPath,
  type Box,
  type Viewport,
} from '@offline-transit/timetable/drawing';
import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { Fix } from '@/core/location';
import { useColors } from '@/core/theme';
import type { MapWalk } from './map-props';
import { courseOf } from './streets/courses';

export const RIDER_RADIUS = 7;
export const STRAIGHT_DASHES = [5, 6];
const WALK_WIDTH = 9;
const WALK_REACH = 3;

export function RiderDot({
  view,
  rider,
}: {
  view: Viewport;
  rider: Fix;
}): ReactNode {
  const colors = useColors();
  const { x, y } = projector(view)(rider);
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={(rider.accuracyM ?? 0) / view.metresPerPixel}
        fill={colors.link}
        fillOpacity={0.12}
      />
      <Circle
        testID="map-rider"
        cx={x}
        cy={y}
        r={RIDER_RADIUS}
        fill={colors.link}
        stroke={colors.ground}
        strokeWidth={3}
      />
    </>
  );
}

/** What names must keep clear of. */
export const walkBoxes = (view: Viewport, { path }: MapWalk): Box[] =>
  courseOf(path.map(projector(view))).map((at) => boxAround(at, WALK_REACH));

/** Dots along the streets. A straight line is thin dashes, as nobody can follow it. */
export function WalkPath({
  view,
  walk: { path, straight },
}: {
  view: Viewport;
  walk: MapWalk;
}): ReactNode {
  const colors = useColors();
  const d = svgPath(path, projector(view));
  return (
    <G
      testID="map-walk"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {!straight && (
        <Path d={d} stroke={colors.ground} strokeWidth={WALK_WIDTH} />
      )}
      <Path
        d={d}
        stroke={colors.link}
        strokeWidth={straight ? 2 : 5}
        strokeDasharray={straight ? STRAIGHT_DASHES : [0.1, 7.5]}
      />
    </G>
  );
}
