import {
  inLane,
  projector,
  svgPath,
  visibleOn,
  type Viewport,
} from '@offline-transit/timetable/drawing';
import type { Stroke } from '@offline-transit/timetable/queries';
import { useMemo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useColors } from '@/core/theme';
import { OVERSCAN } from './views';

interface StrokesProps {
  view: Viewport;
  strokes: readonly Stroke[];
  /** Also how far apart lines lie that share a track. */
  width: number;
  color?: string;
}

/** One path for each colour, since a city's buses have thousands of strokes. */
export function Strokes({
  view,
  strokes,
  width,
  color,
}: StrokesProps): ReactNode {
  const { land } = useColors();
  const { lat, lon } = view.center;
  const { metresPerPixel, width: across, height } = view;
  const outlines = useMemo(() => {
    const project = projector({
      center: { lat, lon },
      metresPerPixel,
      width: across,
      height,
    });
    const edge = OVERSCAN + width;
    const shown = {
      x: -edge,
      y: -edge,
      width: across + 2 * edge,
      height: height + 2 * edge,
    };
    const byColor = new Map<string, string>();
    for (const { line, points, shifts } of strokes) {
      if (points.length < 2) continue;
      const fill = color ?? line.color;
      const path = svgPath(points, inLane(project, width, shifts), shown);
      byColor.set(fill, (byColor.get(fill) ?? '') + path);
    }
    return [...byColor];
  }, [strokes, color, lat, lon, metresPerPixel, across, height, width]);
  return outlines.map(([stroke, d]) => (
    <Path
      key={stroke}
      d={d}
      fill="none"
      stroke={color ?? visibleOn(land, stroke)}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ));
}
