import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { locateRider } from '@/core/location';
import { t } from '@/core/strings';
import { EmptyState } from '@/core/widgets';

/** Stands in for the nearest stations until the rider's position is found. */
export function NoFix({ timedOut }: { timedOut: boolean }): ReactNode {
  return timedOut ? (
    <EmptyState
      icon={LocateOff}
      title={t('nearest.fix.timedOut')}
      text={t('nearest.fix.timedOutHelp')}
      actions={[{ label: t('common.retry'), onPress: locateRider }]}
    />
  ) : (
    <EmptyState
      icon={Locate}
      title={t('nearest.fix.searching')}
      text={t('nearest.fix.searchingHelp')}
    />
  );
}
