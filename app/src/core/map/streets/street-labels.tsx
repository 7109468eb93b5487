import {
  projector,
  type Box,
  type Viewport,
} from '@offline-transit/timetable/drawing';
import type { Point } from '@offline-transit/timetable/geo';
import type { StreetTile } from '@offline-transit/timetable/streets';
import { useId, type ReactNode } from 'react';
import { Defs, G, Path, TextPath } from 'react-native-svg';
import { fonts, useColors } from '@/core/theme';
import { Lettering } from '../lettering';
import { beside } from './courses';
import { Room } from './room';
import { DISTRICT_SPACING, NAME_SIZE, streetNames } from './street-names';

const LINE_REACH = 2;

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
  const id = useId();
  const project = projector(view);
  const room = new Room(frame, NAME_SIZE / 2);
  for (const box of boxes) room.takeBox(box);
  for (const line of lines) room.takeLine(line.map(project), LINE_REACH);
  const names = streetNames(tiles, view, room).map((name, index) => {
    const baseline = beside(name.course, NAME_SIZE * 0.35)
      .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
      .join(' ');
    const isDistrict = name.kind === 'district';
    return (
      // Phones lay text along a path once, so a name that has moved is a new one.
      <G key={`${name.text} ${baseline}`}>
        <Defs>
          <Path id={`${id}${index}`} d={`M${baseline}`} />
        </Defs>
        <Lettering
          textAnchor="middle"
          fontSize={NAME_SIZE}
          fontFamily={isDistrict ? fonts.semibold : fonts.regular}
          letterSpacing={isDistrict ? DISTRICT_SPACING : 0}
          fill={name.kind === 'river' ? map.waterName : map.name}
        >
          <TextPath href={`#${id}${index}`} startOffset="50%">
            {name.text}
          </TextPath>
        </Lettering>
      </G>
    );
  });
  return <G testID="map-street-names">{names}</G>;
}
