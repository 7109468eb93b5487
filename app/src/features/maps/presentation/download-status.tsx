import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { t } from '@/core/strings';
import { DownloadProgress, FailureBanner } from '@/core/widgets';
import type { MapState } from './map-state';

/** A download's progress, or why it failed. */
export function DownloadStatus({
  state: { id, busy, progress, failure },
}: {
  state: MapState;
}): ReactNode {
  if (progress)
    return <DownloadProgress label={t(`maps.name.${id}`)} {...progress} />;
  if (busy) return <ActivityIndicator aria-label={t('common.loading')} />;
  return failure && <FailureBanner failure={failure} />;
}
