import {
  projector,
  type Box,
  type Viewport,
} from '@offline-transit/timetable/drawing';
import type { Point } from '@offline-transit/timetable/geo';
import type { StreetTile } from '@offline-transit/timetable/streets';
import type { ReactNode } from 'react';
import { G } from 'react-native-svg';
import { fonts, useColors } from '@/core/theme';
import { Lettering } from '../lettering';
import { Room } from './room';
import { DISTRICT_SPACING, NAME_SIZE, streetNames } from './street-names';

const LINE_WIDTH = 4;

export interface StreetLabelsProps {
  tiles: readonly StreetTile[];
  view: Viewport;
  frame: Box;
  /** What is drawn over the streets, and would hide a name. */
  boxes: readonly Box[];
  lines: readonly (readonly Point[])[];
}

export function StreetLabels({
  tiles,
  view,
  frame,
  boxes,
  lines,
}: StreetLabelsProps): ReactNode {
  const { map } = useColors();
  const project = projector(view);
  const room = new Room(frame);
  for (const box of boxes) room.takeBox(box);
  for (const line of lines) room.takeLine(line.map(project), LINE_WIDTH);
  return (
    <G testID="map-street-names">
      {streetNames(tiles, view, room).map(({ text, kind, x, y, degrees }) => (
        <Lettering
          key={text}
          transform={`translate(${x} ${y}) rotate(${degrees})`}
          y={NAME_SIZE * 0.35}
          textAnchor="middle"
          fontSize={NAME_SIZE}
          fontFamily={kind === 'district' ? fonts.semibold : fonts.regular}
          letterSpacing={kind === 'district' ? DISTRICT_SPACING : 0}
          fill={kind === 'river' ? map.waterName : map.name}
        >
          {text}
        </Lettering>
      ))}
    </G>
  );
}
