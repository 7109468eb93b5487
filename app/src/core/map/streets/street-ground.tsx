import type { Viewport } from '@offline-transit/timetable/drawing';
import type { StreetTile } from '@offline-transit/timetable/streets';
import { clamp } from 'es-toolkit/math/clamp';
import { useMemo, type ReactNode } from 'react';
import { G, Path, type PathProps } from 'react-native-svg';
import { useColors } from '@/core/theme';
import { joinedOutlines, type Layer } from './outlines';
import { placementOf } from './placement';

/** Metres on the ground, then the least and the most pixels. */
const WIDTHS = {
  river: [12, 1.2, 14],
  tunnel: [4, 0.5, 5],
  path: [1.6, 0.5, 2],
  steps: [3, 0.5, 5],
  service: [4.5, 0.3, 7],
  street: [9, 0.4, 13],
  secondary: [14, 0.8, 16],
  major: [19, 1.2, 19],
  motorway: [22, 1.6, 20],
} satisfies Partial<Record<Layer, [number, number, number]>>;

type Way = keyof typeof WIDTHS;

/** From the bottom up. */
const ROADS = ['service', 'street', 'secondary', 'major', 'motorway'] as const;
const KERB = 0.6;
/** A narrower road is its kerb alone. */
const LEAST_SURFACE = 1;
const TREAD = 1.5;

/** Water, parks and streets. A new view moves and scales the same paths. */
export function StreetGround({
  tiles,
  view,
}: {
  tiles: readonly StreetTile[];
  view: Viewport;
}): ReactNode {
  const { map } = useColors();
  const outlines = useMemo(() => joinedOutlines(tiles), [tiles]);
  if (!tiles[0]) return null;
  const { x, y, scale } = placementOf(tiles[0], view);
  const widthOf = (way: Way): number => {
    const [metres, least, most] = WIDTHS[way];
    return clamp(metres / view.metresPerPixel, least, most);
  };
  const path = (layer: Layer, props: PathProps): ReactNode =>
    outlines.has(layer) && (
      <Path key={layer} d={outlines.get(layer)} {...props} />
    );
  const line = (way: Way, stroke: string, more = 0): PathProps => ({
    stroke,
    strokeWidth: (widthOf(way) + more) / scale.y,
  });
  return (
    <G
      testID="map-streets"
      transform={`matrix(${scale.x} 0 0 ${scale.y} ${x} ${y})`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {path('park', { fill: map.park })}
      {path('water', { fill: map.water })}
      {path('river', line('river', map.water))}
      {path('tunnel', { ...line('tunnel', map.kerb), strokeOpacity: 0.5 })}
      {path('path', line('path', map.path))}
      {path('steps', {
        ...line('steps', map.path),
        strokeLinecap: 'butt',
        strokeDasharray: [TREAD / scale.y, TREAD / scale.y],
      })}
      {ROADS.map((road) => path(road, line(road, map.kerb, 2 * KERB)))}
      {ROADS.filter((road) => widthOf(road) >= LEAST_SURFACE).map((road) =>
        path(road, line(road, road === 'motorway' ? map.motorway : map.road)),
      )}
    </G>
  );
}
