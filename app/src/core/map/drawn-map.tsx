import { boundsOf, type Viewport } from '@offline-transit/timetable';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/core/strings';
import { themedStyles } from '@/core/theme';
import { useInsets } from './covered-foot';
import { Drawing, OVERSCAN } from './drawing';
import { BUTTONS } from './map-buttons';
import type { MapProps } from './map-props';
import { labelsOf, markAt, marksOf } from './marks';
import { PanZoom } from './pan-zoom';
import { AT_REST, type Pose } from './pose';
import { ScaleBar } from './scale-bar';
import { useFrame, useNetwork } from './use-network';
import { useSize } from './use-size';
import { fitted, posed } from './views';

const MOST_STATIONS = 300;
const METRES_PER_PIXEL = { closest: 0.4, farthest: 600 };
const SCALE_HEIGHT = 28;

/** The network drawn from the schedule alone, so it needs no connection. */
export function DrawnMap(props: MapProps): ReactNode {
  const { mode, frame, interactive = true, style } = props;
  const insets = useInsets(props.insets);
  const { top, bottom } = insets;
  const styles = useStyles();
  const [size, onLayout] = useSize();
  const [moved, setMoved] = useState<{ from: Viewport; pose: Pose }>();
  const points = useFrame(mode, frame);
  const origin = moved
    ? { ...moved.from, ...size }
    : fitted(points, size, insets, interactive);
  const pose = moved?.pose ?? AT_REST;
  const view = origin && posed(origin, pose);
  const { strokes, stations } = useNetwork(
    mode,
    view &&
      boundsOf({
        ...view,
        width: size.width + 2 * OVERSCAN,
        height: size.height + 2 * OVERSCAN,
      }),
    MOST_STATIONS,
  );
  if (!origin || !view)
    return <View onLayout={onLayout} style={[styles.land, style]} />;

  const marks = marksOf(view, stations, props);
  const foot = size.height - bottom;
  const labels = labelsOf(
    marks,
    { x: 0, y: top, width: size.width, height: foot - top - SCALE_HEIGHT },
    interactive
      ? [
          {
            ...BUTTONS,
            x: size.width - BUTTONS.width,
            y: foot - BUTTONS.height,
          },
        ]
      : [],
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
    <View testID="drawn-map" onLayout={onLayout} style={[styles.land, style]}>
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
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  land: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.land },
  fill: { flex: 1 },
}));
