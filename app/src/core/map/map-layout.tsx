import type { ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import {
  WIDE_WINDOW,
  radius,
  space,
  themedStyles,
  useCramped,
} from '@/core/theme';
import { Ground } from '@/core/widgets';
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
  const wide = useWindowDimensions().width >= WIDE_WINDOW;
  const share = mapShare * (useCramped() ? CRAMPED_SHARE : 1);
  const stacked = !wide && share > 0;
  return (
    <Ground style={styles.ground}>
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
    </Ground>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { flexDirection: 'row' },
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
