import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { radius, space, themedStyles, useColors } from '@/core/theme';
import type { Icon } from './icon';
import { Chevron, RoundIcon } from './row';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

const MARKER = 32;

export interface DottedStopProps extends TapProps {
  marker: { icon: Icon; fill: string; color: string };
  /** Whether dots lead on to the next stop. */
  joined: boolean;
  /** Stands beside the dots, such as "+ 4 min". */
  between?: string | false;
  /** Stands there too, and is spoken: a ride, a change or a walk. */
  step?: ReactNode;
  highlighted?: boolean;
  /** A button beside it. Give false on a row that has none, for no chevron. */
  action?: ReactNode;
}

/** One stop of a dotted list. */
export function DottedStop({
  marker,
  joined,
  between,
  step,
  highlighted,
  action,
  children,
  ...props
}: DottedStopProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.stop}>
      <View style={[styles.row, highlighted && styles.highlighted]}>
        <Tap {...props} style={styles.target}>
          <View style={styles.marker}>
            <RoundIcon {...marker} size={MARKER} />
          </View>
          <View style={styles.words}>{children}</View>
          {action === undefined && <Chevron />}
        </Tap>
        {action}
      </View>
      <View aria-hidden={!step} style={[styles.gap, !!step && styles.step]}>
        {!!between && (
          <Text variant="caption" tabular>
            {between}
          </Text>
        )}
        {step}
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
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: 6,
  },
  highlighted: { backgroundColor: colors.card },
  marker: { alignSelf: 'flex-start' },
  words: { flex: 1, gap: 2 },
  gap: { minHeight: space.s + 2, paddingLeft: 6 + MARKER + space.m },
  step: { gap: space.xs, paddingVertical: space.xs, paddingRight: 6 },
  dots: {
    position: 'absolute',
    left: 6,
    top: 6 + MARKER + space.xs,
    bottom: -2,
    pointerEvents: 'none',
  },
}));
