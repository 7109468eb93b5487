import {
  boundsOf,
  boxAround,
  type Viewport,
} from '@offline-transit/timetable/drawing';
import { WORLD, type Bounds } from '@offline-transit/timetable/geo';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/core/strings';
import { Covered } from './covered';
import { Drawing } from './drawing';
import { Land } from './land';
import { BUTTONS } from './map-buttons';
import type { DrawnMapProps } from './map-props';
import { labelsOf, markAt, marksOf, riderDiscs } from './marks';
import { PanZoom } from './pan-zoom';
import { AT_REST, type Pose } from './pose';
import { SCALE_HEIGHT, ScaleBar } from './scale-bar';
import { useFrame, useNetwork } from './use-network';
import { useSize } from './use-size';
import { OVERSCAN, fitted, posed } from './views';

const MOST_STATIONS = 300;
const METRES_PER_PIXEL = { closest: 0.4, farthest: 600 };

const drawnBounds = (view: Viewport): Bounds =>
  boundsOf({
    ...view,
    width: view.width + 2 * OVERSCAN,
    height: view.height + 2 * OVERSCAN,
  });

/** The network drawn from the schedule alone, so it needs no connection. */
export function DrawnMap(props: DrawnMapProps): ReactNode {
  const { mode, frame, paths = [], interactive = true, style } = props;
  const covered = use(Covered);
  const { top, bottom } = covered;
  const [size, onLayout] = useSize();
  const [moved, setMoved] = useState<{ from: Viewport; pose: Pose }>();
  const points = useFrame(mode, frame);
  const origin = moved
    ? { ...moved.from, ...size }
    : fitted(points, size, covered, interactive);
  const pose = moved?.pose ?? AT_REST;
  const view = origin && posed(origin, pose);
  const { strokes, stations } = useNetwork(
    mode,
    // The whole network can be read while its view is still being fitted.
    moved || frame?.length ? view && drawnBounds(view) : WORLD,
    paths.length > 0 ? 0 : MOST_STATIONS,
  );
  if (!origin || !view) return <Land onLayout={onLayout} style={style} />;

  const marks = marksOf(view, stations, props);
  const foot = size.height - bottom;
  const buttons = {
    ...BUTTONS,
    x: size.width - BUTTONS.width,
    y: foot - BUTTONS.height,
  };
  const labels = labelsOf(
    marks,
    { x: 0, y: top, width: size.width, height: foot - top - SCALE_HEIGHT },
    [
      ...riderDiscs(view, props).map((disc) => boxAround(disc, disc.radius)),
      ...(interactive ? [buttons] : []),
    ],
  );
  const drawing = (
    <Drawing
      {...props}
      view={view}
      strokes={strokes}
      marks={marks}
      labels={labels}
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
            bottomInset={bottom}
            onSettle={(next) =>
              setMoved(
                next === AT_REST ? undefined : { from: origin, pose: next },
              )
            }
            onTap={(at) => markAt(marks, at)?.onPress?.()}
          >
            <View style={[styles.fill, { transform: undone }]}>{drawing}</View>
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
      <ScaleBar metresPerPixel={view.metresPerPixel} bottom={bottom} />
    </Land>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
