import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useCramped, useTextScale } from '@/core/theme';
import { useBack } from '@/core/use-back';
import { useStateFor } from '@/core/use-state-for';
import { Ground, useWide } from '@/core/widgets';
import { Covered, Lowered } from './covered';
import { Panel, PanelHead } from './panel';
import { restTops, type Rest } from './rests';
import { useSize } from './use-size';

const COLUMN_WIDTH = 400;
const CRAMPED_SHARE = 0.65;
/** What the low rest leaves in view of the panel's list. */
const LEAST_LIST = 110;
/** What a long list leaves of the map: enough for five pins. */
const LEAST_MAP = 150;
const NOTHING = { width: 0, height: 0 };

export interface MapLayoutProps {
  /** Floats over the top of the map. */
  header?: ReactNode;
  map: ReactNode;
  /** A row of small buttons, either side of the panel's handle. */
  buttons?: ReactNode;
  /** The top of the panel, which does not scroll. Where cramped, put it in the list. */
  title?: ReactNode;
  children: ReactNode;
  /** Of the height below the header, on opening. On phones, 0 hides the map. */
  mapShare?: number;
  /** Where given, the panel opens just far enough to show this much list. */
  listHeight?: number;
  /** A new value returns the panel to its opening rest. */
  opening?: number;
  /** What Android's Back closes, once a raised panel has come down. */
  onBack?(): void;
}

/** A map behind a panel that moves; in a wide window, beside a column. */
export function MapLayout({
  header,
  map,
  buttons,
  title,
  children,
  mapShare = 0.4,
  listHeight,
  opening,
  onBack,
}: MapLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const cramped = useCramped();
  const [{ height }, onLayout] = useSize(useWindowDimensions());
  const [{ height: headerHeight }, onHeaderLayout] = useSize(NOTHING);
  const [{ height: headHeight }, onHeadLayout] = useSize(NOTHING);
  const [rest, setRest] = useStateFor<Rest>(opening, 'half');
  const wide = useWide();
  const stacked = !wide && mapShare > 0;
  useBack(stacked && rest === 'high' ? () => setRest('half') : onBack);
  const tops = restTops({
    height,
    clear: header ? 0 : space.s,
    least: headHeight + LEAST_LIST * useTextScale() + insets.bottom,
    mapShare: listHeight
      ? Math.max(LEAST_MAP, height - headHeight - listHeight) / height
      : mapShare * (cramped ? CRAMPED_SHARE : 1),
  });
  const top = insets.top + (stacked ? headerHeight : 0);
  const lowered = stacked && rest === 'low';
  // The high rest hides the map, which stays as it was framed.
  const bottom = stacked ? height - tops[lowered ? 2 : 1]! : 0;
  const covered = useMemo(() => ({ top, bottom }), [top, bottom]);
  const shownMap = (
    <Covered value={covered}>
      <Lowered value={lowered}>{map}</Lowered>
    </Covered>
  );
  // The header and the panel keep their place in the tree, and so their focus.
  return (
    <Ground style={styles.ground}>
      <View
        style={[
          wide ? styles.column : styles.fill,
          { paddingTop: insets.top + (wide && !header ? space.m : 0) },
        ]}
      >
        {stacked && <View style={StyleSheet.absoluteFill}>{shownMap}</View>}
        {header && (
          <View onLayout={onHeaderLayout} style={styles.header}>
            {header}
          </View>
        )}
        <View onLayout={onLayout} style={styles.room}>
          <Panel
            tops={stacked ? tops : undefined}
            rest={rest}
            onRest={setRest}
            buttons={buttons}
            head={title && <PanelHead>{title}</PanelHead>}
            onHeadLayout={onHeadLayout}
          >
            {children}
          </Panel>
        </View>
      </View>
      {wide && <View style={styles.fill}>{shownMap}</View>}
    </Ground>
  );
}

const styles = StyleSheet.create({
  ground: { flexDirection: 'row', paddingTop: 0 },
  fill: { flex: 1 },
  column: { width: COLUMN_WIDTH },
  header: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    gap: space.s,
    pointerEvents: 'box-none',
  },
  room: { flex: 1, pointerEvents: 'box-none' },
});
