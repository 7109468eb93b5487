import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import type { Progress } from '@/core/download';
import { dotted, sizeText, t } from '@/core/strings';
import { space, useColors } from '@/core/theme';
import { Text } from './text';

export interface DownloadProgressProps extends Progress {
  /** What is being downloaded, for screen readers. */
  label: string;
}

export function DownloadProgress({
  label,
  receivedBytes,
  totalBytes,
}: DownloadProgressProps): ReactNode {
  const colors = useColors();
  const percent = Math.floor((100 * receivedBytes) / totalBytes);
  const amount = t('sync.progress', {
    received: sizeText(receivedBytes),
    total: sizeText(totalBytes),
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Bar
        progress={percent / 100}
        width={null}
        height={8}
        borderWidth={0}
        color={colors.fill}
        unfilledColor={colors.control}
      />
      <Text variant="caption" tabular>
        {dotted(`${percent}%`, amount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.s, paddingVertical: space.s },
});
