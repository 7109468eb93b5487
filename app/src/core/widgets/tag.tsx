import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/core/theme';
import type { Remark } from '@/core/wording';
import { Text } from './text';

const KINDS = {
  plain: ['card', 'secondary'],
  good: ['goodTint', 'good'],
  warning: ['warningTint', 'warning'],
  danger: ['dangerTint', 'danger'],
} as const;

export function Tag({ text, kind = 'plain' }: Remark): ReactNode {
  const [ground, tone] = KINDS[kind];
  const backgroundColor = useColors()[ground];
  return (
    <View
      style={{
        backgroundColor,
        borderRadius: 6,
        paddingHorizontal: 6,
        paddingVertical: 1,
        maxWidth: '100%',
      }}
    >
      <Text variant="tag" tone={tone}>
        {text}
      </Text>
    </View>
  );
}
