import type { ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  WIDE_WINDOW,
  radius,
  space,
  themedStyles,
  useCramped,
} from '@/core/theme';
import { CoveredFoot } from './covered-foot';

const COLUMN_WIDTH = 400;
const CRAMPED_SHARE = 0.65;

export interface MapLayoutProps {
  header?: ReactNode;
  map: ReactNode;
  children: ReactNode;
  /** Of the height below the header. On phones, 0 hides the map. */
  mapShare?: number;
}

/** A header, a map and a panel; in a wide window the map lies beside both. */
export function MapLayout({
  header,
  map,
  children,
  mapShare = 0.4,
}: MapLayoutProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const wide = useWindowDimensions().width >= WIDE_WINDOW;
  const share = mapShare * (useCramped() ? CRAMPED_SHARE : 1);
  const stacked = !wide && share > 0;
  return (
    <View
      role="main"
      style={[
        styles.ground,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={wide ? styles.column : styles.fill}>
        {header && <View style={styles.header}>{header}</View>}
        {stacked && (
          <View style={{ flex: share }}>
            <CoveredFoot value={radius.panel}>{map}</CoveredFoot>
          </View>
        )}
        <View
          style={stacked ? [styles.panel, { flex: 1 - share }] : styles.fill}
        >
          {children}
        </View>
      </View>
      {wide && <View style={styles.fill}>{map}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  fill: { flex: 1 },
  column: { width: COLUMN_WIDTH },
  header: { padding: space.m, paddingBottom: space.s, gap: space.s },
  panel: {
    marginTop: -radius.panel,
    paddingTop: space.s,
    overflow: 'hidden',
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.ground,
    boxShadow: '0 -2px 10px rgba(0, 0, 0, 0.1)',
  },
}));
