import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { t } from '@/core/strings';
import { useColors } from '@/core/theme';

const HEIGHT = 3;

/** Most answers come sooner, and the animation would only hold them up. */
const QUIET_MS = 400;

/** A thin shimmering bar, for work of unknown length. */
export function WorkBar(): ReactNode {
  const colors = useColors();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), QUIET_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={{ height: HEIGHT }}>
      {slow && (
        <ProgressBar
          indeterminate
          aria-label={t('common.loading')}
          color={colors.fill}
          style={{ height: HEIGHT, backgroundColor: 'transparent' }}
        />
      )}
    </View>
  );
}
