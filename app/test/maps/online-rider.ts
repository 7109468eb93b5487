// What a rider does and sees on the phone's own map, in a window of some size.
import type { Size } from '@offline-transit/timetable/drawing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Dimensions } from 'react-native';
import { Marker, Polyline, type LatLng } from 'react-native-maps';
import { SafeAreaListener } from 'react-native-safe-area-context';
import { Panel } from '@/core/map/panel';
import { RESTS } from '@/core/map/rests';
import type { NativeMap } from '../support/fakes/native-map';
import { advance } from '../support/render-app';

/** The status bar, and the home bar. */
export const UNSAFE = { top: 59, bottom: 34, left: 0, right: 0 };

export function holdPhone(width: number, height: number) {
  Constants.expoConfig!.extra = { hasMapsKey: true };
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });
}

export const nativeMap = (): NativeMap =>
  screen.UNSAFE_getByType('RNMapsMapView' as never).props.map;

export const settle = async () => {
  await advance(200);
  await advance(1000);
};

/** Lays the map out, as the system does before it is ready. */
export async function layOut(size: Size = Dimensions.get('window')) {
  const land = await screen.findByTestId('online-map');
  const [window] = screen.UNSAFE_getAllByType('RNCSafeAreaProvider' as never);
  fireEvent(window!, 'insetsChange', { nativeEvent: { insets: UNSAFE } });
  const room = { ...size, height: size.height - UNSAFE.top };
  const panel = screen.queryByTestId('panel');
  if (panel) fireEvent(panel, 'layout', { nativeEvent: { layout: room } });
  Object.assign(nativeMap(), { size, unsafe: UNSAFE });
  fireEvent(land, 'layout', { nativeEvent: { layout: size } });
  const listener = screen.UNSAFE_getByType(SafeAreaListener);
  fireEvent(listener, 'change', { insets: UNSAFE });
}

export async function loadMap(size?: Size) {
  await layOut(size);
  act(() => nativeMap().load());
  await settle();
}

export function panelTop(): number {
  const { tops, rest } = screen.UNSAFE_getByType(Panel).props;
  return UNSAFE.top + tops[RESTS.indexOf(rest)];
}

export const lines = () =>
  screen.UNSAFE_queryAllByType(Polyline).map(({ props }) => props);

export const markers = () =>
  screen.UNSAFE_queryAllByType(Marker).map(({ props }) => props);

/** The box around all that the app has put on the map. */
export function drawnBox() {
  const pixels = [
    ...lines().flatMap(({ coordinates }) => coordinates as LatLng[]),
    ...markers().map(({ coordinate }) => coordinate as LatLng),
  ].map((place) => nativeMap().project(place));
  const [xs, ys] = [pixels.map(({ x }) => x), pixels.map(({ y }) => y)];
  return {
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  };
}
