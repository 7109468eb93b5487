import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { copyDetails } from '@/core/failures';
import type { Action } from '@/core/notice';
import { t } from '@/core/strings';
import { space, useColors } from '@/core/theme';
import { Button } from './button';
import type { Icon } from './icon';
import { Inline } from './layout';
import { RoundIcon } from './row';
import { Text } from './text';

export interface EmptyStateProps {
  icon: Icon;
  title: string;
  text?: string;
  /** The first is the main one. */
  actions?: readonly (Action | false | undefined)[];
}

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({
  icon,
  title,
  text,
  actions = [],
}: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <View role="status" style={styles.state}>
      <RoundIcon
        icon={icon}
        size={56}
        fill={colors.card}
        color={colors.secondary}
      />
      <Text variant="heading" style={styles.centered}>
        {title}
      </Text>
      {!!text && (
        <Text variant="secondary" style={styles.centered}>
          {text}
        </Text>
      )}
      <Inline style={styles.actions}>
        {actions
          .filter((action) => !!action)
          .map((action, index) => (
            <Button
              key={action.label}
              small
              kind={index === 0 ? 'primary' : 'secondary'}
              {...action}
            />
          ))}
      </Inline>
    </View>
  );
}

/** For a query that the open schedule failed to answer. */
export function ReadFailed({ error }: { error: Error }): ReactNode {
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('common.readFailed')}
      text={t('common.readFailedHelp')}
      actions={[copyDetails(error)]}
    />
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.s, padding: space.l },
  centered: { textAlign: 'center' },
  actions: { justifyContent: 'center', paddingTop: space.s, maxWidth: '100%' },
});
