import {
  boundsOf,
  lineColors,
  type Bounds,
  type Point,
} from '@offline-transit/timetable';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  Marker,
  Polyline,
  type LatLng,
  type Region,
} from 'react-native-maps';
import { t } from '@/core/strings';
import { themedStyles, useColors } from '@/core/theme';
import { Text } from '@/core/widgets';
import { useInsets } from './covered-foot';
import { MapButtons } from './map-buttons';
import type { MapProps } from './map-props';
import { thinned } from './thinned';
import { useFrame, useNetwork } from './use-network';
import { useSize } from './use-size';
import { fitted } from './views';

const MOST_STATIONS = 1500;
const MOST_STROKES = 400;
const MIDDLE = { x: 0.5, y: 0.5 };

const latLng = ({ lat, lon }: Point): LatLng => ({
  latitude: lat,
  longitude: lon,
});

const regionOf = ({ south, west, north, east }: Bounds): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

const edgesOf = (region: Region): Bounds => ({
  south: region.latitude - region.latitudeDelta / 2,
  north: region.latitude + region.latitudeDelta / 2,
  west: region.longitude - region.longitudeDelta / 2,
  east: region.longitude + region.longitudeDelta / 2,
});

/** The phone's own map, with stops and lines from the schedule. */
export function StreetMap({
  mode,
  frame,
  pins = [],
  routes = [],
  rider,
  insets: givenInsets,
  interactive = true,
  onStationPress,
  style,
}: MapProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const insets = useInsets(givenInsets);
  const map = useRef<MapView>(null);
  const [size, onLayout] = useSize();
  const [ready, setReady] = useState(false);
  const [moved, setMoved] = useState(false);
  const [seen, setSeen] = useState<Region>();
  const view = fitted(useFrame(mode, frame), size, insets, interactive);
  const home = view && regionOf(boundsOf(view));
  const region = seen ?? home;
  const { strokes, stations } = useNetwork(
    mode,
    region && edgesOf(region),
    MOST_STATIONS,
  );
  const degreesPerPixel = (region?.longitudeDelta ?? 360) / size.width;
  const shown = useMemo(
    () => thinned(stations, degreesPerPixel),
    [stations, degreesPerPixel],
  );

  // As text, an equal region does not move the map again.
  const target = ready && !moved && home ? JSON.stringify(home) : null;
  useEffect(() => {
    if (target) map.current?.animateToRegion(JSON.parse(target) as Region);
  }, [target]);

  const zoom = (factor: number): void => {
    if (!region) return;
    setMoved(true);
    map.current?.animateToRegion({
      ...region,
      latitudeDelta: Math.min(90, region.latitudeDelta / factor),
      longitudeDelta: Math.min(180, region.longitudeDelta / factor),
    });
  };
  const routed = routes.length > 0;

  return (
    <View testID="street-map" onLayout={onLayout} style={[styles.land, style]}>
      {home && (
        <MapView
          ref={map}
          accessibilityLabel={t('common.map.label')}
          style={StyleSheet.absoluteFill}
          initialRegion={home}
          scrollEnabled={interactive}
          zoomEnabled={interactive}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          onMapReady={() => setReady(true)}
          onPanDrag={() => setMoved(interactive)}
          onRegionChangeComplete={(next, { isGesture }) => {
            setSeen(next);
            if (isGesture) setMoved(true);
          }}
        >
          {(routed ? routes : strokes.slice(-MOST_STROKES)).map(
            ({ line, points }, index) => (
              <Polyline
                key={`${line.id} ${index}`}
                coordinates={points.map(latLng)}
                strokeColor={lineColors(line).fill}
                strokeWidth={routed ? 6 : 3}
              />
            ),
          )}
          {!routed &&
            shown.map((station) => (
              <Marker
                key={station.id}
                coordinate={latLng(station)}
                anchor={MIDDLE}
                accessibilityLabel={station.name}
                onPress={() => onStationPress?.(station)}
              >
                <View style={styles.station} />
              </Marker>
            ))}
          {pins.map((pin) => (
            <Marker
              key={pin.key}
              coordinate={latLng(pin)}
              anchor={MIDDLE}
              title={pin.label}
              zIndex={1}
              onPress={() => pin.onPress?.()}
            >
              <View
                style={[
                  styles.pin,
                  { backgroundColor: pin.fill ?? colors.fill },
                ]}
              >
                {!!pin.text && (
                  <Text variant="tag" tone="onFill" style={styles.pinText}>
                    {pin.text}
                  </Text>
                )}
              </View>
            </Marker>
          ))}
          {rider && !!rider.accuracyM && (
            <Circle
              center={latLng(rider)}
              radius={rider.accuracyM}
              fillColor={`${colors.link}24`}
              strokeColor="transparent"
            />
          )}
          {rider && (
            <Marker coordinate={latLng(rider)} anchor={MIDDLE} zIndex={2}>
              <View style={[styles.pin, { backgroundColor: colors.link }]} />
            </Marker>
          )}
        </MapView>
      )}
      {interactive && home && (
        <MapButtons
          bottom={insets.bottom}
          onZoom={zoom}
          onRecenter={() => {
            setMoved(false);
            map.current?.animateToRegion(home);
          }}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => {
  const disc = {
    minWidth: 16,
    minHeight: 16,
    borderRadius: 14,
    borderWidth: 2,
  };
  return {
    land: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.land },
    station: {
      ...disc,
      borderColor: colors.text,
      backgroundColor: colors.ground,
    },
    pin: { ...disc, borderColor: colors.ground },
    pinText: { minWidth: 22, paddingVertical: 2, textAlign: 'center' },
  };
});
