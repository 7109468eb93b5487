import {
  boundsOf,
  boxAround,
  projector,
  type Viewport,
} from '@offline-transit/timetable/drawing';
import type { Bounds } from '@offline-transit/timetable/geo';
import { use, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useRider } from '@/core/location';
import { t } from '@/core/strings';
import { useStateFor } from '@/core/use-state-for';
import { Covered } from './covered';
import { Drawing } from './drawing';
import { Land } from './land';
import { buttonsIn } from './map-buttons';
import { MapKey } from './map-key';
import type { DrawnMapProps } from './map-props';
import { labelsOf, markAt } from './mark-labels';
import { marksOf } from './marks';
import { NoStops } from './no-stops';
import { PanZoom } from './pan-zoom';
import { AT_REST, type Pose } from './pose';
import { RIDER_RADIUS, walkBoxes } from './rider-shapes';
import { useStreetTiles } from './streets/use-street-tiles';
import { useFrame } from './use-frame';
import { useNetwork } from './use-network';
import { useSize } from './use-size';
import { OVERSCAN, clearPart, fitted, openPart, pivotOf, posed } from './views';

const MOST_STATIONS = 300;
const STATION_SPACING = 18;
const METRES_PER_PIXEL = { closest: 0.25, farthest: 600 };

interface Move {
  from: Viewport;
  pose: Pose;
}

const drawnBounds = (view: Viewport): Bounds =>
  boundsOf({
    ...view,
    width: view.width + 2 * OVERSCAN,
    height: view.height + 2 * OVERSCAN,
  });

/** The network over the downloaded streets, if any. It needs no connection. */
export function DrawnMap(props: DrawnMapProps): ReactNode {
  const { mode, frame, framing, paths = [], interactive = true, style } = props;
  const { walk } = props;
  const covered = use(Covered);
  const rider = useRider();
  const [size, onLayout] = useSize();
  const [moved, setMoved] = useStateFor<Move | undefined>(framing, undefined);
  const points = useFrame(mode, frame);
  const origin = moved
    ? { ...moved.from, ...size }
    : fitted(points, size, covered, interactive);
  const pose = moved?.pose ?? AT_REST;
  const view = origin && posed(origin, pose);
  const bounds = view && drawnBounds(view);
  const { strokes, stations } = useNetwork(
    mode,
    bounds,
    paths.length > 0 ? 0 : MOST_STATIONS,
    view?.metresPerPixel,
  );
  const tiles = useStreetTiles(bounds, view?.metresPerPixel);
  if (points?.length === 0) return <NoStops mode={mode} style={style} />;
  if (!origin || !view) return <Land onLayout={onLayout} style={style} />;

  const open = openPart(size, covered);
  const dots = rider
    ? [{ ...projector(view)(rider), radius: RIDER_RADIUS }]
    : [];
  const overlays = [
    ...dots.map((dot) => boxAround(dot, dot.radius)),
    ...(walk ? walkBoxes(view, walk) : []),
    ...(interactive ? [buttonsIn(open, !!moved)] : []),
  ];
  const marks = marksOf(view, stations, props, {
    stations: STATION_SPACING,
    obstacles: dots,
    frame: clearPart(open, interactive),
  });
  const labels = labelsOf(marks, open, overlays);
  const drawing = (
    <Drawing
      {...props}
      {...{ view, open, overlays, tiles, strokes, marks, labels, rider }}
    />
  );
  // The drawing already shows the settled pose, so this takes it out again.
  const undone = [
    { scale: 1 / pose.scale },
    { translateX: -pose.x },
    { translateY: -pose.y },
  ];

  return (
    <Land testID="drawn-map" onLayout={onLayout} style={style}>
      <View style={StyleSheet.absoluteFill}>
        {interactive ? (
          <PanZoom
            label={t('common.map.label')}
            size={size}
            limits={{
              minScale: Math.min(
                1,
                origin.metresPerPixel / METRES_PER_PIXEL.farthest,
              ),
              maxScale: origin.metresPerPixel / METRES_PER_PIXEL.closest,
            }}
            framing={framing}
            pivot={pivotOf(view, open, walk?.path)}
            onSettle={(next) => setMoved(next && { from: origin, pose: next })}
            onTap={(at) => markAt(marks, labels, at)?.onPress?.()}
          >
            <View style={[styles.fill, styles.kept, { transform: undone }]}>
              {drawing}
            </View>
          </PanZoom>
        ) : (
          <View
            accessible
            role="img"
            aria-label={t('common.map.label')}
            style={styles.fill}
          >
            {drawing}
          </View>
        )}
      </View>
      <MapKey metresPerPixel={view.metresPerPixel} credit={tiles.length > 0} />
    </Land>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A browser then keeps the picture through a drag, as phones do.
  kept: Platform.OS === 'web' ? ({ willChange: 'transform' } as ViewStyle) : {},
});
