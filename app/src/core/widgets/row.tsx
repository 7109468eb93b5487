import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, space, themedStyles, useColors } from '@/core/theme';
import type { Icon } from './icon';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

export interface RowProps extends Omit<TapProps, 'children'> {
  leading?: ReactNode;
  /** An element is drawn as given. */
  title: string | ReactElement;
  subtitle?: string;
  /** More lines under the title. */
  children?: ReactNode;
  /** Takes the chevron's place. It must not be pressable if the row is. */
  trailing?: ReactNode;
}

/** A row of a list. Give `aria-label` its spoken sentence. */
export function Row({
  leading,
  title,
  subtitle,
  children,
  trailing,
  style,
  ...props
}: RowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        {typeof title === 'string' ? (
          <Text variant="heading">{title}</Text>
        ) : (
          title
        )}
        {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
        {children}
      </View>
      {trailing ?? (props.onPress && <Chevron />)}
    </>
  );
  return props.onPress ? (
    <Tap {...props} style={[styles.row, style]}>
      {content}
    </Tap>
  ) : (
    <View testID={props.testID} style={[styles.row, style]}>
      {content}
    </View>
  );
}

export function Chevron(): ReactNode {
  return <ChevronRight size={20} color={useColors().text} />;
}

export function RoundIcon({
  icon: Glyph,
  fill,
  color,
  size = TOUCH_TARGET,
}: {
  icon: Icon;
  fill?: string;
  color?: string;
  size?: number;
}): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        useStyles().round,
        { width: size, height: size, borderRadius: size / 2 },
        { backgroundColor: fill ?? colors.accentTint },
      ]}
    >
      <Glyph size={size / 2} color={color ?? colors.accent} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: TOUCH_TARGET,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  words: { flex: 1, gap: 3 },
  round: { alignItems: 'center', justifyContent: 'center' },
}));
