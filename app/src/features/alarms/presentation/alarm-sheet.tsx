import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useState, type ReactNode } from 'react';
import { t } from '@/core/strings';
import { useTapPause } from '@/core/use-tap-pause';
import { Sheet, Text } from '@/core/widgets';
import { AlarmCard } from './alarm-card';
import { byUrgency, type AlarmStatus } from './alarm-status';

/**
 * Every alarm, with the ways to cancel it or put it right. One that is cancelled
 * here keeps its place, so no other slides under a second tap.
 */
export function AlarmSheet({
  statuses,
  onClose,
}: {
  statuses: readonly AlarmStatus[];
  onClose(): void;
}): ReactNode {
  const [paused, pause] = useTapPause();
  const [cancelled, setCancelled] = useState<AlarmStatus[]>([]);
  const cards = byUrgency(
    uniqBy([...statuses, ...cancelled], ({ alarm }) => alarm.id),
  );
  return (
    <Sheet title={t('alarms.list')} onClose={onClose}>
      {cards.map((status) => (
        <AlarmCard
          key={status.alarm.id}
          status={status}
          cancelled={!statuses.includes(status)}
          paused={paused}
          onTap={pause}
          onKeep={(keep) =>
            setCancelled((all) => [
              ...all.filter(({ alarm }) => alarm.id !== status.alarm.id),
              ...(keep ? [status] : []),
            ])
          }
        />
      ))}
      {cards.length === 0 && (
        <Text variant="secondary">{t('alarms.none')}</Text>
      )}
    </Sheet>
  );
}
