// The native view of react-native-maps, with a camera in Web Mercator.
import {
  createElement,
  useImperativeHandle,
  useLayoutEffect,
  useState,
  type Ref,
} from 'react';
import { Platform } from 'react-native';
import type { EdgePadding, LatLng, Region } from 'react-native-maps';

interface Props {
  ref: Ref<NativeMap>;
  initialRegion: Region;
  mapPadding?: EdgePadding;
  onMapReady(event: object): void;
  onRegionChangeComplete(event: object): void;
}

const android = Platform.OS === 'android';
const RADIANS = Math.PI / 180;
const FRAME_MS = 16;

const southward = (latitude: number) =>
  -Math.asinh(Math.tan(latitude * RADIANS)) / RADIANS;
const latitudeAt = (y: number) => Math.atan(Math.sinh(-y * RADIANS)) / RADIANS;

export class NativeMap {
  /** React Native takes this as a native view. */
  _nativeTag = 1;
  /** Null until the system's map is ready. */
  private camera: { x: number; y: number; scale: number } | null = null;
  private padding = { top: 0, bottom: 0 };
  private paddedAt = -Infinity;
  private move?: ReturnType<typeof setTimeout>;
  private props!: Props;
  size = { width: 0, height: 0 };
  /** How far the view lies under the system's bars. */
  unsafe = { top: 0, bottom: 0 };

  /** The part that regions count in. The legal credit is at its foot. */
  get inner() {
    // UIKit adds the safe area to a view's margins.
    const edge = (side: 'top' | 'bottom') =>
      this.padding[side] + (android ? 0 : this.unsafe[side]);
    return { top: edge('top'), bottom: this.size.height - edge('bottom') };
  }

  update(props: Props) {
    this.props = props;
    const { top = 0, bottom = 0 } = props.mapPadding ?? {};
    if (android && props.mapPadding && !this.camera) {
      throw new Error('GoogleMap.setPadding on a null object reference');
    }
    if (top === this.padding.top && bottom === this.padding.bottom) return;
    this.padding = { top, bottom };
    this.paddedAt = Date.now();
    // Android puts the camera back on its target, which ends any move.
    if (android) clearTimeout(this.move);
    if (this.camera) setTimeout(() => this.report(false));
  }

  load() {
    this.fit(this.props.initialRegion);
    this.props.onMapReady({ nativeEvent: {} });
  }

  animateTo(region: Region, ms: number) {
    // Android runs a frame's commands before its props.
    if (android && Date.now() - this.paddedAt < FRAME_MS) return;
    if (!this.camera) return;
    clearTimeout(this.move);
    this.move = setTimeout(() => {
      this.fit(region);
      this.report(false);
    }, ms);
  }

  drag(points: number) {
    this.camera!.x -= points / this.camera!.scale;
    (this.props as { onPanDrag?(): void }).onPanDrag?.();
    this.report(true);
  }

  /** Where a place shows, in points from the view's top left. */
  project({ latitude, longitude }: LatLng) {
    const { x, y, scale } = this.camera!;
    const { top, bottom } = this.inner;
    return {
      x: this.size.width / 2 + (longitude - x) * scale,
      y: (top + bottom) / 2 + (southward(latitude) - y) * scale,
    };
  }

  private fit({ latitude, longitude, latitudeDelta, longitudeDelta }: Region) {
    const north = southward(latitude + latitudeDelta / 2);
    const south = southward(latitude - latitudeDelta / 2);
    const scale = Math.min(
      this.size.width / longitudeDelta,
      (this.inner.bottom - this.inner.top) / (south - north),
    );
    this.camera = { x: longitude, y: (north + south) / 2, scale };
  }

  private report(byRider: boolean) {
    const { x, y, scale } = this.camera!;
    const reach = (this.inner.bottom - this.inner.top) / 2 / scale;
    const [north, south] = [latitudeAt(y - reach), latitudeAt(y + reach)];
    const region = {
      latitude: (north + south) / 2,
      longitude: x,
      latitudeDelta: north - south,
      longitudeDelta: this.size.width / scale,
    };
    // Apple's map does not tell a gesture from an animation.
    const isGesture = android && byRider;
    this.props.onRegionChangeComplete({ nativeEvent: { region, isGesture } });
  }
}

export default function NativeMapView({ ref, ...props }: Props) {
  const [map] = useState(() => new NativeMap());
  useImperativeHandle(ref, () => map);
  useLayoutEffect(() => map.update({ ref, ...props }));
  return createElement('RNMapsMapView', { ...props, map });
}

export const commands = {
  animateToRegion: (map: NativeMap, region: string, ms: number) =>
    map.animateTo(JSON.parse(region), ms),
};
