import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  TOUCH_TARGET,
  radius,
  space,
  themedStyles,
  useColors,
} from '@/core/theme';
import type { Icon } from './icon';
import { Tap } from './tap';
import { Text } from './text';

export interface SegmentsProps<Value> {
  /** What the choice is spoken as. */
  label: string;
  options: readonly { value: Value; label: string; icon?: Icon }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  style?: StyleProp<ViewStyle>;
}

/** A choice of one among a few. */
export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentsProps<Value>): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(({ icon: Glyph, ...option }) => {
        const chosen = option.value === value;
        const tone = chosen ? 'text' : 'secondary';
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              {Glyph && <Glyph size={18} color={colors[tone]} />}
              <Text variant="label" tone={tone} style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  target: { flex: 1, minHeight: TOUCH_TARGET, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.button - 3,
  },
  chosen: {
    backgroundColor: colors.raised,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.18)',
  },
  label: { textAlign: 'center' },
}));
