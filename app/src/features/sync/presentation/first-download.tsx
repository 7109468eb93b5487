import Download from 'lucide-react-native/icons/download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactNode } from 'react';
import type { Failure } from '@/core/domain';
import { downloadBytes } from '@/core/download';
import { sizeText, t } from '@/core/strings';
import { useTapPause } from '@/core/use-tap-pause';
import {
  Banner,
  Button,
  DownloadProgress,
  FailureBanner,
  WorkBar,
} from '@/core/widgets';
import { ScheduleCard } from './schedule-card';
import {
  checkForUpdate,
  syncSchedule,
  tryAgain,
  useOffer,
  useSyncState,
} from './sync-state';

function Trouble({ failure }: { failure: Failure }): ReactNode {
  return failure.kind === 'offline' || failure.kind === 'timeout' ? (
    <Banner kind="warning" icon={WifiOff} title={t('sync.firstRun.connect')} />
  ) : (
    <FailureBanner title={t('sync.firstRun.failed')} failure={failure} />
  );
}

function NextStep(): ReactNode {
  const state = useSyncState();
  const [paused, pause] = useTapPause();
  switch (state.status) {
    case 'checked':
      if (paused) return <WorkBar />;
      return (
        <Button
          kind="primary"
          icon={Download}
          label={t('sync.firstRun.download')}
          onPress={() => void syncSchedule()}
        />
      );
    case 'downloading':
      return <DownloadProgress label={t('sync.downloading')} {...state} />;
    case 'failed': {
      const { label, onPress } = tryAgain(state.action);
      return (
        <>
          <Trouble failure={state.failure} />
          <Button
            kind="primary"
            label={label}
            onPress={() => {
              pause();
              onPress();
            }}
          />
        </>
      );
    }
    default:
      return <WorkBar />;
  }
}

/** Asks the backend what it publishes, and offers to download it with `children`. */
export function FirstDownload({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const meta = useOffer()?.meta;
  useEffect(() => void checkForUpdate(), []);
  return (
    <>
      {meta && (
        <ScheduleCard
          meta={meta}
          facts={[
            t('sync.firstRun.size', { size: sizeText(downloadBytes(meta)) }),
          ]}
        />
      )}
      {children}
      <NextStep />
    </>
  );
}
