import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '@/core/notice';
import { radius, space, useColors } from '@/core/theme';
import { Button } from './button';
import type { Icon } from './icon';
import { Inline } from './layout';
import { Text } from './text';

const KINDS = {
  info: { ground: 'card', tone: 'secondary', icon: Info },
  good: { ground: 'goodTint', tone: 'good', icon: Info },
  warning: { ground: 'warningTint', tone: 'warning', icon: TriangleAlert },
  failure: { ground: 'dangerTint', tone: 'danger', icon: TriangleAlert },
} as const;

export interface BannerProps {
  kind?: keyof typeof KINDS;
  icon?: Icon;
  title?: string;
  text?: string;
  action?: Action;
}

/** A fact that stays on the screen, with its next step. */
export function Banner({
  kind = 'info',
  icon,
  title,
  text,
  action,
}: BannerProps): ReactNode {
  const colors = useColors();
  const { ground, tone, icon: usual } = KINDS[kind];
  const Glyph = icon ?? usual;
  return (
    <Inline
      role={kind === 'failure' ? 'alert' : 'status'}
      gap={0}
      style={[styles.banner, { backgroundColor: colors[ground] }]}
    >
      <View style={styles.message}>
        <Glyph size={18} color={colors[tone]} />
        <View style={styles.words}>
          {!!title && (
            <Text variant="label" tone={kind === 'info' ? 'text' : tone}>
              {title}
            </Text>
          )}
          {!!text && (
            <Text variant="caption" tone={tone}>
              {text}
            </Text>
          )}
        </View>
      </View>
      {action && <Button small kind="link" {...action} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: radius.card,
    paddingLeft: 12,
    paddingRight: space.s,
    justifyContent: 'flex-end',
  },
  message: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: space.s,
  },
  words: { flex: 1 },
});
