import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { space, themedStyles, useColors } from '@/core/theme';
import type { Icon } from './icon';
import { Chevron, RoundIcon } from './row';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

const MARKER = 36;

export interface DottedStopProps extends TapProps {
  marker: { icon: Icon; fill: string; color: string };
  /** Whether dots lead on to the next stop. */
  joined: boolean;
  /** Stands beside the dots, such as "+ 4 min". */
  between?: string;
  highlighted?: boolean;
}

/** One stop of a dotted list. */
export function DottedStop({
  marker,
  joined,
  between,
  highlighted,
  children,
  ...props
}: DottedStopProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.stop}>
      <Tap
        {...props}
        style={[styles.target, highlighted && styles.highlighted]}
      >
        <View style={styles.marker}>
          <RoundIcon {...marker} size={MARKER} />
        </View>
        <View style={styles.words}>{children}</View>
        <Chevron />
      </Tap>
      <View aria-hidden style={styles.gap}>
        {!!between && (
          <Text variant="caption" tabular>
            {between}
          </Text>
        )}
      </View>
      {joined && (
        <View aria-hidden style={styles.dots}>
          <Svg width={MARKER} height="100%">
            <Line
              x1={MARKER / 2}
              x2={MARKER / 2}
              y1={3}
              y2="100%"
              stroke={colors.secondary}
              strokeOpacity={0.35}
              strokeWidth={5}
              strokeLinecap="round"
              strokeDasharray="1 10"
            />
          </Svg>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stop: { marginHorizontal: space.s },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: 6,
    borderRadius: 12,
  },
  highlighted: { backgroundColor: colors.card },
  marker: { alignSelf: 'flex-start' },
  words: { flex: 1, gap: 2 },
  gap: { minHeight: space.m, paddingLeft: 6 + MARKER + space.m },
  dots: {
    position: 'absolute',
    left: 6,
    top: 6 + MARKER + space.xs,
    bottom: -2,
    pointerEvents: 'none',
  },
}));
