import {
  inLane,
  pointAt,
  projector,
  visibleOn,
  type Box,
  type Viewport,
} from '@offline-transit/timetable/drawing';
import type { Point } from '@offline-transit/timetable/geo';
import type { ReactNode } from 'react';
import { Polyline } from 'react-native-maps';
import { useColors } from '@/core/theme';
import type { MapProps } from './map-props';
import { labelsOf } from './mark-labels';
import { marksOf } from './marks';
import { NameMarker, PlaceMarker, latLng } from './online-markers';
import { STRAIGHT_DASHES } from './rider-shapes';
import { useAppended } from './use-appended';
import type { Network } from './use-network';

const MOST_STROKES = 400;
/** Wider than on the drawn map, since each station is a native view. */
const STATION_SPACING = 36;

export interface OnlineLayersProps extends MapProps {
  network: Network;
  view: Viewport;
  /** Where names may go. */
  open: Box;
}

/** The lines, stations, pins and names that lie on the phone's own map. */
export function OnlineLayers(props: OnlineLayersProps): ReactNode {
  const { network, view, open, paths = [], footpaths = [] } = props;
  const colors = useColors();
  const routed = paths.length > 0;
  const strokes = routed ? paths : network.strokes.slice(-MOST_STROKES);
  const width = routed ? 6 : 3;
  const marks = marksOf(view, network.stations, props, {
    stations: STATION_SPACING,
  });
  const placeOf = (mark: (typeof marks)[number]): Point =>
    mark.spot ? pointAt(view, mark) : mark.place;

  return useAppended([
    ...strokes.map(({ line, points, shifts }, index) => (
      <Polyline
        key={`line ${line.id} ${index}`}
        coordinates={points
          .map(inLane(projector(view), width, shifts))
          .map((at) => latLng(pointAt(view, at)))}
        strokeColor={visibleOn(colors.land, line.color)}
        strokeWidth={width}
      />
    )),
    ...footpaths.map((path, index) => (
      <Polyline
        key={`walk ${index}`}
        coordinates={path.map(latLng)}
        strokeColor={colors.link}
        strokeWidth={2}
        lineDashPattern={STRAIGHT_DASHES}
      />
    )),
    ...marks
      .filter(({ spot }) => spot)
      .map((mark) => (
        <Polyline
          key={`stem of ${mark.key}`}
          coordinates={[mark.place, placeOf(mark)].map(latLng)}
          strokeColor={colors.text}
          strokeWidth={1.5}
        />
      )),
    ...labelsOf(marks, open).map((label) => (
      <NameMarker
        // Android keeps a marker's first picture, so another side is another marker.
        key={`name of ${label.item.key} ${label.anchor}`}
        label={label}
        view={view}
      />
    )),
    ...marks.map((mark) => (
      <PlaceMarker key={mark.key} mark={mark} at={placeOf(mark)} />
    )),
  ]);
}
