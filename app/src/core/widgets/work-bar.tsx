import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { t } from '@/core/strings';
import { useColors } from '@/core/theme';

const HEIGHT = 3;

/** A thin shimmering bar, for work of unknown length. */
export function WorkBar(): ReactNode {
  const colors = useColors();
  return (
    <View style={{ height: HEIGHT }}>
      <ProgressBar
        indeterminate
        aria-label={t('common.loading')}
        color={colors.fill}
        style={{ height: HEIGHT, backgroundColor: 'transparent' }}
      />
    </View>
  );
}
