import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useInstalledMeta } from '@/core/database';
import { t } from '@/core/strings';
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
  syncSchedule,
  useOutlook,
  useSyncState,
  type Outlook,
} from './sync-state';
import { answerWords, standingWords } from './sync-words';

function SyncStatus({ outlook }: { outlook: Outlook }): ReactNode {
  const state = useSyncState();
  const { newer, appTooOld } = outlook;
  if (state.status === 'checking') return <WorkBar />;
  if (state.status === 'downloading') {
    return <DownloadProgress label={t('sync.downloading')} {...state} />;
  }
  if (state.status === 'failed' && !appTooOld) {
    const title = t(`sync.${state.action}Failed`);
    return <FailureBanner title={title} failure={state.failure} />;
  }
  if (state.status === 'idle' && !newer && !appTooOld) return null;
  return <Banner {...answerWords(outlook, state.status === 'synced')} />;
}

/** The installed schedule, and the way to a newer one. */
export function SyncSection(): ReactNode {
  const meta = useInstalledMeta();
  const downloading = useSyncState(({ status }) => status === 'downloading');
  const outlook = useOutlook();
  const warning = standingWords(outlook.standing);
  return (
    <Section title={t('sync.title')}>
      <ScheduleCard
        meta={meta}
        facts={[
          t('sync.version', { version: meta.version }),
          t('sync.published', { date: dateText(meta.publishedAt) }),
        ]}
      />
      {warning && <Banner {...warning} />}
      <Inline>
        <Button
          small
          disabled={downloading}
          label={t('sync.check')}
          icon={RefreshCw}
          onPress={() => void checkForUpdate()}
          style={styles.action}
        />
        <Button
          small
          kind={outlook.newer ? 'primary' : 'secondary'}
          disabled={downloading}
          label={t('sync.sync')}
          icon={Download}
          onPress={() => void syncSchedule()}
          style={styles.action}
        />
      </Inline>
      {/* Below the buttons, so that none moves from beneath a finger. */}
      <SyncStatus outlook={outlook} />
    </Section>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
