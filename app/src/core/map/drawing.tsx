import {
  projector,
  svgPath,
  type PlacedLabel,
  type Viewport,
} from '@offline-transit/timetable/drawing';
import type { Stroke } from '@offline-transit/timetable/queries';
import { useMemo, type ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from '@/core/theme';
import type { DrawnMapProps } from './map-props';
import { Disc, Label, Stem } from './mark-shapes';
import { RIDER_RADIUS, type Mark } from './marks';

/** Drawn beyond each edge, so that a drag does not uncover bare ground. */
export const OVERSCAN = 140;

interface StrokesProps {
  view: Viewport;
  strokes: readonly Stroke[];
  width: number;
  color?: string;
}

/** One path for each colour, since a city's buses have thousands of strokes. */
function Strokes({ view, strokes, width, color }: StrokesProps): ReactNode {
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
    for (const { line, points } of strokes) {
      if (points.length < 2) continue;
      const fill = color ?? line.color;
      byColor.set(
        fill,
        (byColor.get(fill) ?? '') + svgPath(points, project, shown),
      );
    }
    return [...byColor];
  }, [strokes, color, lat, lon, metresPerPixel, across, height, width]);
  return outlines.map(([stroke, d]) => (
    <Path
      key={stroke}
      d={d}
      fill="none"
      stroke={stroke}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ));
}

export interface DrawingProps extends Pick<
  DrawnMapProps,
  'mode' | 'paths' | 'rider'
> {
  view: Viewport;
  strokes: readonly Stroke[];
  marks: readonly Mark[];
  labels: readonly PlacedLabel<Mark>[];
}

export function Drawing({
  view,
  mode,
  strokes,
  paths = [],
  marks,
  labels,
  rider,
}: DrawingProps): ReactNode {
  const colors = useColors();
  const here = rider && projector(view)(rider);
  return (
    <Svg
      width={view.width + 2 * OVERSCAN}
      height={view.height + 2 * OVERSCAN}
      style={{ position: 'absolute', left: -OVERSCAN, top: -OVERSCAN }}
    >
      <G transform={`translate(${OVERSCAN} ${OVERSCAN})`}>
        <G opacity={paths.length > 0 ? 0.22 : 1}>
          <Strokes
            view={view}
            strokes={strokes}
            width={mode === 'rail' ? 4 : 2.5}
          />
        </G>
        <Strokes view={view} strokes={paths} width={10} color={colors.ground} />
        <Strokes view={view} strokes={paths} width={6} />
        {here && !!rider.accuracyM && (
          <Circle
            cx={here.x}
            cy={here.y}
            r={rider.accuracyM / view.metresPerPixel}
            fill={colors.link}
            opacity={0.14}
          />
        )}
        {marks.map((mark) => (
          <Stem key={mark.key} mark={mark} />
        ))}
        {[...marks].reverse().map((mark) => (
          <Disc key={mark.key} mark={mark} />
        ))}
        {labels.map((label) => (
          <Label key={label.item.key} label={label} />
        ))}
        {here && (
          <Circle
            cx={here.x}
            cy={here.y}
            r={RIDER_RADIUS}
            fill={colors.link}
            stroke={colors.ground}
            strokeWidth={3}
          />
        )}
      </G>
    </Svg>
  );
}
