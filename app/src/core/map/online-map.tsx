import { boundsOf } from '@offline-transit/timetable/drawing';
import type { Bounds } from '@offline-transit/timetable/geo';
import { useIsFocused } from 'expo-router';
import { use, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { default as MapView, Region } from 'react-native-maps';
import { SafeAreaListener } from 'react-native-safe-area-context';
import { useRider } from '@/core/location';
import { t } from '@/core/strings';
import { Covered, NO_EDGES } from './covered';
import { Land } from './land';
import { MapButtons } from './map-buttons';
import type { MapProps } from './map-props';
import { NoStops } from './no-stops';
import { OnlineLayers } from './online-layers';
import { PaddedMap } from './padded-map';
import { useFrame } from './use-frame';
import { useNetwork } from './use-network';
import { useSize } from './use-size';
import { fitted, openPart } from './views';

const MOST_STATIONS = 1500;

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
export function OnlineMap(props: MapProps): ReactNode {
  const { mode, frame, paths = [], interactive = true, style } = props;
  const rider = useRider();
  // Android's map misses every change that is made while its screen is away.
  const mounted = useIsFocused() || Platform.OS !== 'android';
  const map = useRef<MapView>(null);
  const [whole, onLayout] = useSize();
  const [unsafe, setUnsafe] = useState(NO_EDGES);
  const { top, bottom } = use(Covered);
  const padding = { top: unsafe.top, bottom: Math.max(bottom, unsafe.bottom) };
  // Regions count inside the padding, and so do all pixels from here on.
  const height = Math.max(1, whole.height - padding.top - padding.bottom);
  const size = { width: whole.width, height };
  const covered = { top: Math.max(0, top - padding.top), bottom: 0 };
  const [moved, setMoved] = useState(false);
  const [seen, setSeen] = useState<Region>();
  const points = useFrame(mode, frame);
  const view = fitted(points, size, covered, interactive);
  const home = view && regionOf(boundsOf(view));
  const region = seen ?? home;
  // Over streets, a path shows without the network.
  const bounds = region && paths.length === 0 ? edgesOf(region) : undefined;
  const zoomedOut =
    home && region ? region.longitudeDelta / home.longitudeDelta : 1;
  const metresPerPixel = (view?.metresPerPixel ?? 0) * zoomedOut;
  const network = useNetwork(mode, bounds, MOST_STATIONS, metresPerPixel);

  if (points?.length === 0) return <NoStops mode={mode} style={style} />;
  if (!view || !home || !region || !mounted) {
    return <Land onLayout={onLayout} style={style} />;
  }

  const zoom = (factor: number): void => {
    setMoved(true);
    map.current?.animateToRegion({
      ...region,
      latitudeDelta: Math.min(90, region.latitudeDelta / factor),
      longitudeDelta: Math.min(180, region.longitudeDelta / factor),
    });
  };
  const recenter = (): void => {
    setMoved(false);
    map.current?.animateToRegion(home);
  };
  const center = { lat: region.latitude, lon: region.longitude };

  return (
    <Land testID="online-map" onLayout={onLayout} style={style}>
      {/* A map that is fixed scrolls with its page, past the system's bars. */}
      {interactive && (
        <SafeAreaListener
          style={StyleSheet.absoluteFill}
          onChange={({ insets }) => setUnsafe(insets)}
        />
      )}
      <PaddedMap
        ref={map}
        accessibilityLabel={t('common.map.label')}
        padding={padding}
        unsafe={unsafe}
        target={moved ? undefined : home}
        initialRegion={moved ? region : home}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        showsUserLocation={!!rider}
        showsMyLocationButton={false}
        moveOnMarkerPress={false}
        onPanDrag={() => setMoved(interactive)}
        onRegionChangeComplete={(next, { isGesture }) => {
          setSeen(next);
          if (isGesture) setMoved(true);
        }}
      >
        <OnlineLayers
          {...props}
          network={network}
          view={{ ...view, center, metresPerPixel }}
          open={openPart(size, covered)}
        />
      </PaddedMap>
      {interactive && <MapButtons onZoom={zoom} onRecenter={recenter} />}
    </Land>
  );
}
