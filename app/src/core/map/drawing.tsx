import {
  boxAround,
  type Box,
  type Viewport,
} from '@offline-transit/timetable/drawing';
import type { Stroke } from '@offline-transit/timetable/queries';
import type { StreetTile } from '@offline-transit/timetable/streets';
import { partition } from 'es-toolkit/array/partition';
import type { ReactNode } from 'react';
import Svg, { G } from 'react-native-svg';
import { useStreets } from '@/core/database';
import type { Fix } from '@/core/location';
import { useColors } from '@/core/theme';
import type { DrawnMapProps } from './map-props';
import type { MarkLabel } from './mark-labels';
import { Label, Pin, StationDots, Stem } from './mark-shapes';
import type { Mark } from './marks';
import { RiderDot, WalkPath } from './rider-shapes';
import { MapEdge } from './streets/map-edge';
import { StreetGround } from './streets/street-ground';
import { StreetLabels } from './streets/street-labels';
import { Strokes } from './strokes';
import { OVERSCAN } from './views';

export interface DrawingProps extends Pick<
  DrawnMapProps,
  'mode' | 'paths' | 'footpaths' | 'walk'
> {
  view: Viewport;
  /** Where names may go, and what lies over it. */
  open: Box;
  overlays: readonly Box[];
  tiles: readonly StreetTile[];
  strokes: readonly Stroke[];
  marks: readonly Mark[];
  labels: readonly MarkLabel[];
  rider: Fix | null;
}

export function Drawing(props: DrawingProps): ReactNode {
  const { view, mode, tiles, strokes, marks, labels, rider, walk } = props;
  const { paths = [], footpaths = [] } = props;
  const colors = useColors();
  const streets = useStreets()?.streets;
  const [pins, stations] = partition(marks, (mark) => !!mark.pin);
  // The network steps back from what the map is about.
  const opacity = paths.length > 0 ? 0.22 : pins.length > 0 ? 0.7 : 1;
  return (
    <Svg
      width={view.width + 2 * OVERSCAN}
      height={view.height + 2 * OVERSCAN}
      style={{ position: 'absolute', left: -OVERSCAN, top: -OVERSCAN }}
    >
      <G transform={`translate(${OVERSCAN} ${OVERSCAN})`}>
        <StreetGround tiles={tiles} view={view} />
        {streets && <MapEdge bounds={streets.bounds} view={view} />}
        <G testID="map-lines" opacity={opacity}>
          <Strokes
            view={view}
            strokes={strokes}
            width={mode === 'rail' ? 4 : 2.5}
          />
        </G>
        {tiles.length > 0 && (
          <StreetLabels
            tiles={tiles}
            view={view}
            frame={props.open}
            boxes={[
              ...props.overlays,
              ...labels,
              ...marks.map((mark) => boxAround(mark, mark.radius)),
            ]}
            // Names may cross a network that has stepped back.
            lines={(opacity < 1 ? paths : strokes).map(({ points }) => points)}
          />
        )}
        <Strokes view={view} strokes={paths} width={10} color={colors.ground} />
        <Strokes view={view} strokes={paths} width={6} />
        <StationDots marks={stations} />
        {footpaths.map((path, index) => (
          <WalkPath key={index} view={view} walk={{ path, straight: true }} />
        ))}
        {walk && <WalkPath view={view} walk={walk} />}
        {pins.map((mark) => (
          <Stem key={mark.key} mark={mark} />
        ))}
        {pins.reverse().map((mark) => (
          <Pin key={mark.key} mark={mark} />
        ))}
        {labels.map((label) => (
          <Label key={label.item.key} label={label} />
        ))}
        {rider && <RiderDot view={view} rider={rider} />}
      </G>
    </Svg>
  );
}
