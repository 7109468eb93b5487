import {
  projector,
  type PlacedLabel,
  type Viewport,
} from '@offline-transit/timetable/drawing';
import type { Stroke } from '@offline-transit/timetable/queries';
import type { ReactNode } from 'react';
import Svg, { Circle, G } from 'react-native-svg';
import { useColors } from '@/core/theme';
import type { DrawnMapProps } from './map-props';
import { Disc, Label, Stem } from './mark-shapes';
import { RIDER_RADIUS, type Mark } from './marks';
import { Strokes } from './strokes';
import { OVERSCAN } from './views';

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
