import { reloadAppAsync } from 'expo';
import { router, type ErrorBoundaryProps, type Href } from 'expo-router';
import AppWindow from 'lucide-react-native/icons/app-window';
import Signpost from 'lucide-react-native/icons/signpost';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { logCause, type Failure } from '@/core/domain';
import { copyDetails, failureMessage } from '@/core/failures';
import { links } from '@/core/links';
import { t } from '@/core/strings';
import { EmptyState, ScrollScreen } from '@/core/widgets';

function DeadEnd(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <ScrollScreen>
      <EmptyState {...props} />
    </ScrollScreen>
  );
}

const reload = (): { label: string; onPress(): void } => ({
  label: t('common.retry'),
  onPress: () => void reloadAppAsync(),
});

export function OtherTabScreen(): ReactNode {
  return (
    <DeadEnd
      icon={AppWindow}
      title={t('sync.launch.otherTab')}
      text={t('sync.launch.otherTabHelp')}
    />
  );
}

export function LaunchFailedScreen({
  failure,
}: {
  failure: Failure;
}): ReactNode {
  return (
    <DeadEnd
      icon={TriangleAlert}
      title={t('sync.launch.failed')}
      text={failureMessage(failure)}
      // In a browser, SQLite cannot start twice in one page.
      actions={[reload(), copyDetails(failure.cause)]}
    />
  );
}

/** The connection was lost on a first visit, or a new release took its place. */
export function NotLoadedScreen(): ReactNode {
  return (
    <DeadEnd
      icon={TriangleAlert}
      title={t('sync.launch.notLoaded')}
      text={t('sync.launch.notLoadedHelp')}
      actions={[reload()]}
    />
  );
}

/** Settings is on offer in case it is the schedule that needs replacing. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => logCause(error, 'screen'), [error]);
  const leaveFor = (href: Href) => () => {
    router.replace(href);
    void retry();
  };
  return (
    <DeadEnd
      icon={TriangleAlert}
      title={t('sync.launch.crashed')}
      text={t('sync.launch.crashedHelp')}
      actions={[
        { label: t('sync.launch.toLines'), onPress: leaveFor('/lines') },
        { label: t('common.settings'), onPress: leaveFor(links.settings) },
        copyDetails(error),
      ]}
    />
  );
}

export function NotFoundScreen(): ReactNode {
  return (
    <DeadEnd
      icon={Signpost}
      title={t('sync.launch.notFound')}
      actions={[
        {
          label: t('sync.launch.toLines'),
          onPress: () => router.dismissTo('/lines'),
        },
      ]}
    />
  );
}
