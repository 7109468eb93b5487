import type { Mode } from '@offline-transit/timetable/queries';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { DownloadProgress } from '@/core/download';
import { failureMessage } from '@/core/failures';
import { t } from '@/core/strings';
import { Banner } from '@/core/widgets';
import type { MapState } from './map-state';

/** A download's progress, or why it failed. */
export function DownloadStatus({
  mode,
  state: { busy, progress, failure },
}: {
  mode: Mode;
  state: MapState;
}): ReactNode {
  if (progress)
    return <DownloadProgress label={t(`maps.name.${mode}`)} {...progress} />;
  if (busy) return <ActivityIndicator aria-label={t('common.loading')} />;
  return failure && <Banner kind="failure" text={failureMessage(failure)} />;
}
