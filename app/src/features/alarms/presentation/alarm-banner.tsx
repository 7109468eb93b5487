import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from '@/core/notice';
import { t } from '@/core/strings';
import { space, themedStyles, useCramped } from '@/core/theme';
import { Banner } from '@/core/widgets';
import { AlarmSheet } from './alarm-sheet';
import { useAlarmStatuses, type AlarmStatus } from './alarm-status';
import { cancelWithUndo } from './cancel-with-undo';

/** The most urgent alarm, above every screen. */
export function AlarmBanner(): ReactNode {
  const statuses = useAlarmStatuses();
  const [listed, setListed] = useState(false);
  // The list outlives the last alarm, whose Undo is in it.
  return (
    <>
      {statuses.length > 0 && (
        <Bar statuses={statuses} onList={() => setListed(true)} />
      )}
      {listed && (
        <AlarmSheet statuses={statuses} onClose={() => setListed(false)} />
      )}
    </>
  );
}

// Every screen loses its height, so whatever is long waits in the sheet.
function Bar({
  statuses,
  onList,
}: {
  statuses: AlarmStatus[];
  onList(): void;
}): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const cramped = useCramped();
  const { alarm, kind, title, text, help } = statuses[0]!;
  const count = statuses.length;

  const action = (): (Action & { 'aria-label'?: string }) | undefined => {
    if (help || (cramped && count === 1))
      return { label: t('alarms.review'), onPress: onList };
    if (count > 1) {
      const label = t('alarms.count', { count });
      return {
        label,
        'aria-label': t('alarms.all', { count }),
        onPress: onList,
      };
    }
    if (alarm.state === 'fired') return undefined;
    return {
      label: t('common.cancel'),
      'aria-label': t('alarms.cancel'),
      onPress: () => void cancelWithUndo(alarm),
    };
  };
  return (
    <View
      testID="alarm-banner"
      role="region"
      aria-label={t('alarms.list')}
      // Screens leave room for the status bar, which this has done already.
      style={[
        styles.bar,
        {
          paddingTop: top + space.s,
          marginBottom: -top,
          paddingLeft: left + space.m,
          paddingRight: right + space.m,
        },
      ]}
    >
      <Banner
        kind={kind}
        icon={help ? undefined : AlarmClock}
        title={title}
        text={cramped ? undefined : text}
        action={action()}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { zIndex: 1, paddingBottom: space.xs, backgroundColor: colors.ground },
}));
