import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WIDE_WINDOW, space, useCramped, useTextScale } from '@/core/theme';
import { Ground, ScreenHead } from '@/core/widgets';
import { Covered } from './covered';
import { Panel, PanelHead } from './panel';
import { restTops, type Rest } from './rests';
import { useSize } from './use-size';

const COLUMN_WIDTH = 400;
const CRAMPED_SHARE = 0.65;
/** What the low rest leaves in view of the panel's list. */
const LEAST_LIST = 110;

export interface MapLayoutProps {
  /** Above the map. Without one, the map reaches under the status bar. */
  header?: ReactNode;
  map: ReactNode;
  /** The top of the panel, which does not scroll. Where cramped, put it in the list. */
  title?: ReactNode;
  children: ReactNode;
  /** Of the height below the header, on opening. On phones, 0 hides the map. */
  mapShare?: number;
}

/** A map behind a panel that moves; in a wide window, beside a column. */
export function MapLayout({
  header,
  map,
  title,
  children,
  mapShare = 0.4,
}: MapLayoutProps): ReactNode {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [{ height }, onLayout] = useSize(window);
  const [headHeight, setHeadHeight] = useState(0);
  const [rest, setRest] = useState<Rest>('half');
  const wide = window.width >= WIDE_WINDOW;
  const stacked = !wide && mapShare > 0;
  const bare = stacked && !header;
  const top = bare ? insets.top : 0;
  const tops = restTops({
    height,
    clear: top + space.s,
    least: headHeight + LEAST_LIST * useTextScale() + insets.bottom,
    mapShare: mapShare * (useCramped() ? CRAMPED_SHARE : 1),
  });
  // The high rest hides the map, which stays as it was framed.
  const bottom = height - tops[rest === 'low' ? 2 : 1]!;
  const covered = useMemo(() => ({ top, bottom }), [top, bottom]);
  return (
    <Ground style={[styles.ground, bare && styles.bare]}>
      <View
        style={wide ? [styles.column, !header && styles.inset] : styles.fill}
      >
        {header && <ScreenHead>{header}</ScreenHead>}
        <View style={styles.fill} onLayout={onLayout}>
          {stacked && (
            <View style={StyleSheet.absoluteFill}>
              <Covered value={covered}>{map}</Covered>
            </View>
          )}
          <Panel
            tops={stacked ? tops : undefined}
            rest={rest}
            onRest={setRest}
            head={title && <PanelHead>{title}</PanelHead>}
            onHeadLayout={({ nativeEvent }) =>
              setHeadHeight(nativeEvent.layout.height)
            }
          >
            {children}
          </Panel>
        </View>
      </View>
      {wide && <View style={styles.fill}>{map}</View>}
    </Ground>
  );
}

const styles = StyleSheet.create({
  ground: { flexDirection: 'row' },
  bare: { paddingTop: 0 },
  fill: { flex: 1 },
  column: { width: COLUMN_WIDTH },
  inset: { paddingTop: space.m },
});
