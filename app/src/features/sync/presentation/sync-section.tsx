import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useInstalledMeta } from '@/core/database';
import { dotted, sizeText, t } from '@/core/strings';
import { dateText } from '@/core/time';
import {
  Banner,
  Button,
  DownloadProgress,
  FailureBanner,
  Inline,
  Section,
  WorkBar,
} from '@/core/widgets';
import { ScheduleCard } from './schedule-card';
import {
  checkForUpdate,
  forgetOutcome,
  syncSchedule,
  useAppTooOld,
  useNewerSchedule,
  useSyncState,
} from './sync-state';

function SyncStatus(): ReactNode {
  const state = useSyncState();
  const newer = useNewerSchedule();
  const appTooOld = useAppTooOld();

  if (state.status === 'checking') return <WorkBar />;
  if (state.status === 'downloading') {
    return <DownloadProgress label={t('sync.downloading')} {...state} />;
  }
  if (appTooOld) {
    return (
      <Banner
        kind="warning"
        title={t('sync.newer')}
        text={t('failures.appTooOld')}
      />
    );
  }
  if (state.status === 'failed') {
    const title = t(`sync.${state.action}Failed`);
    return <FailureBanner title={title} failure={state.failure} />;
  }
  if (newer) {
    const published = t('sync.published', {
      date: dateText(newer.publishedAt),
    });
    return (
      <Banner
        kind="good"
        icon={Download}
        title={t('sync.newer')}
        text={dotted(published, sizeText(newer.sizeBytes))}
      />
    );
  }
  if (state.status === 'idle') return null;
  const title = t(state.status === 'synced' ? 'sync.synced' : 'sync.upToDate');
  return <Banner kind="good" icon={CircleCheck} title={title} />;
}

/** The installed schedule, and the way to a newer one. */
export function SyncSection(): ReactNode {
  const meta = useInstalledMeta();
  const downloading = useSyncState(({ status }) => status === 'downloading');
  const newer = useNewerSchedule();
  useEffect(() => forgetOutcome, []);
  return (
    <Section title={t('sync.title')}>
      <ScheduleCard
        meta={meta}
        facts={[
          t('sync.version', { version: meta.version }),
          t('sync.published', { date: dateText(meta.publishedAt) }),
        ]}
      />
      <SyncStatus />
      {!downloading && (
        <Inline>
          <Button
            small
            label={t('sync.check')}
            icon={RefreshCw}
            onPress={() => void checkForUpdate()}
            style={styles.action}
          />
          <Button
            small
            kind={newer ? 'primary' : 'secondary'}
            label={t('sync.sync')}
            icon={Download}
            onPress={() => void syncSchedule()}
            style={styles.action}
          />
        </Inline>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
