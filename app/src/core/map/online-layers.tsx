import { pointAt, type Viewport } from '@offline-transit/timetable/drawing';
import type { Point } from '@offline-transit/timetable/geo';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Marker, Polyline, type LatLng } from 'react-native-maps';
import { themedStyles, useColors } from '@/core/theme';
import { Text } from '@/core/widgets';
import type { MapPin, MapProps } from './map-props';
import { pinMarks } from './marks';
import { thinned } from './thinned';
import { useAppended } from './use-appended';
import type { Network } from './use-network';

const MOST_STROKES = 400;
const SPACING = 36;
const MIDDLE = { x: 0.5, y: 0.5 };

const latLng = ({ lat, lon }: Point): LatLng => ({
  latitude: lat,
  longitude: lon,
});

function PinMarker({
  pin,
  radius,
  at,
}: {
  pin: MapPin;
  radius: number;
  at: Point;
}): ReactNode {
  const side = 2 * radius + 2;
  const styles = useStyles();
  const colors = useColors();
  return (
    <Marker
      coordinate={latLng(at)}
      anchor={MIDDLE}
      title={pin.label}
      zIndex={1}
      onPress={() => pin.onPress?.()}
    >
      <View
        style={[
          styles.pin,
          !!pin.text && styles.numbered,
          {
            width: side,
            height: side,
            backgroundColor: pin.fill ?? colors.fill,
          },
        ]}
      >
        {!!pin.text && (
          <Text variant="tag" tone="onFill" allowFontScaling={false}>
            {pin.text}
          </Text>
        )}
      </View>
    </Marker>
  );
}

export interface OnlineLayersProps extends MapProps {
  network: Network;
  /** Its scale is the map's; its centre need only be near. */
  view: Viewport;
  degreesPerPixel: number;
}

/** The lines, stations and pins that lie on the phone's own map. */
export function OnlineLayers(props: OnlineLayersProps): ReactNode {
  const { network, view, degreesPerPixel, paths = [], onStationPress } = props;
  const styles = useStyles();
  const colors = useColors();
  const routed = paths.length > 0;
  const stations = useMemo(
    () => (routed ? [] : thinned(network.stations, SPACING * degreesPerPixel)),
    [routed, network.stations, degreesPerPixel],
  );
  const strokes = routed ? paths : network.strokes.slice(-MOST_STROKES);
  const pins = pinMarks(view, props);

  return useAppended([
    ...strokes.map(({ line, points }, index) => (
      <Polyline
        key={`line ${line.id} ${index}`}
        coordinates={points.map(latLng)}
        strokeColor={line.color}
        strokeWidth={routed ? 6 : 3}
      />
    )),
    ...stations.map((station) => (
      <Marker
        key={`station ${station.id}`}
        coordinate={latLng(station)}
        anchor={MIDDLE}
        accessibilityLabel={station.name}
        onPress={() => onStationPress?.(station)}
      >
        <View style={styles.station} />
      </Marker>
    )),
    ...pins
      .filter(({ spot }) => spot)
      .map((mark) => (
        <Polyline
          key={`stem of ${mark.key}`}
          coordinates={[mark.pin, pointAt(view, mark)].map(latLng)}
          strokeColor={colors.text}
          strokeWidth={1.5}
        />
      )),
    ...pins.map((mark) => (
      <PinMarker
        key={mark.key}
        pin={mark.pin}
        radius={mark.radius}
        at={mark.spot ? pointAt(view, mark) : mark.pin}
      />
    )),
  ]);
}

const useStyles = themedStyles((colors) => ({
  station: {
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.ground,
  },
  pin: { borderRadius: 14, borderWidth: 1, borderColor: colors.text },
  numbered: {
    borderWidth: 2,
    borderColor: colors.ground,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
