import type { ReactNode } from 'react';
import {
  ScrollView,
  View,
  useWindowDimensions,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WIDE_WINDOW, radius, space, themedStyles } from '@/core/theme';
import { Text } from './text';

const COLUMN_WIDTH = 720;

/** A phone held sideways, which has no height for a panel over a map. */
const SIDEWAYS = { leastWidth: 700, mostHeight: 480 };

/** Whether a map's panel is a column beside it. */
export function useWide(): boolean {
  const { width, height } = useWindowDimensions();
  const sideways = height <= SIDEWAYS.mostHeight;
  return width >= (sideways ? SIDEWAYS.leastWidth : WIDE_WINDOW);
}

/** A screen's ground, clear of the status bar and the notch. */
export function Ground({ style, ...props }: ViewProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View role="main" {...props} style={[useStyles().ground, insets, style]} />
  );
}

/** Keeps its content to a readable width in a wide window. */
export function Column({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().column, style]} />;
}

export function Screen({ children }: { children: ReactNode }): ReactNode {
  return (
    <Ground>
      <Column style={useStyles().fill}>{children}</Column>
    </Ground>
  );
}

/** The padding that keeps the end of a list clear of the home bar. */
export function useListFoot(): { paddingBottom: number } {
  return { paddingBottom: useSafeAreaInsets().bottom + space.l };
}

/** A screen whose parts scroll together, by default a gutter apart. */
export function ScrollScreen({
  gap = space.m,
  children,
}: {
  gap?: number;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <Screen>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { gap }, useListFoot()]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

/** The parts above a list, inside the gutter. */
export function ScreenHead({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().head}>{children}</View>;
}

/** Things side by side, which wrap when they no longer fit. */
export function Inline({
  gap = space.s,
  style,
  ...props
}: ViewProps & { gap?: number }): ReactNode {
  return <View {...props} style={[useStyles().inline, { gap }, style]} />;
}

export function Section({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View style={useStyles().section}>
      <Text variant="label" tone="secondary" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().card, style]} />;
}

const useStyles = themedStyles((colors) => ({
  ground: { flex: 1, backgroundColor: colors.ground },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  fill: { flex: 1 },
  content: { padding: space.m },
  head: { padding: space.m, paddingBottom: space.s, gap: space.s },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  section: { gap: space.s, paddingTop: space.s },
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    padding: space.m,
    gap: space.s,
  },
}));
