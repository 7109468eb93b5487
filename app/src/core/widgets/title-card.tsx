import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { t } from '@/core/strings';
import { space, typeScale, useTextScale } from '@/core/theme';
import { IconButton } from './button';
import { Card } from './layout';
import { Text } from './text';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/lines');
}

/** A long name takes a smaller size, so that it stays within two lines. */
const LONG_TITLE = 14;
const SMALLER = 0.76;

export interface TitleCardProps {
  title: string;
  subtitle?: ReactNode;
  onBack?(): void;
  /** A round button at the end, such as the star. */
  action?: ReactNode;
}

export function TitleCard({
  title,
  subtitle,
  onBack = goBack,
  action,
}: TitleCardProps): ReactNode {
  // With large text, words would break if they shared a row with the buttons.
  const stacked = useWindowDimensions().width / useTextScale() < 280;
  const size = title.length > LONG_TITLE || stacked ? SMALLER : 1;
  const words = (
    <View style={stacked ? styles.below : styles.between}>
      <Text
        variant="title"
        role="heading"
        aria-level={1}
        style={{
          fontSize: typeScale.title.fontSize! * size,
          lineHeight: typeScale.title.lineHeight! * size,
        }}
      >
        {title}
      </Text>
      {typeof subtitle === 'string' ? (
        <Text variant="secondary">{subtitle}</Text>
      ) : (
        subtitle
      )}
    </View>
  );
  return (
    <Card style={[styles.card, stacked && styles.wrapped]}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={onBack}
      />
      {!stacked && words}
      {action}
      {stacked && words}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 10,
    padding: space.s,
  },
  wrapped: { flexWrap: 'wrap' },
  between: { flex: 1, gap: 2 },
  below: { width: '100%', gap: 2 },
});
