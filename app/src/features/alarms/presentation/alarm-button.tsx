import type { Leg } from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import AlarmClockPlus from 'lucide-react-native/icons/alarm-clock-plus';
import type { ReactNode } from 'react';
import { links } from '@/core/links';
import { t } from '@/core/strings';
import { useNow, useTimeFormatter } from '@/core/time';
import { IconButton } from '@/core/widgets';
import { canRingFor } from '../domain/alarm';

/** Opens Alarm Setup for the end of a leg, unless it is too late to ring. */
export function AlarmButton({ leg }: { leg: Leg }): ReactNode {
  const format = useTimeFormatter();
  if (!canRingFor(leg.arrival, useNow())) return null;
  return (
    <IconButton
      icon={AlarmClockPlus}
      label={t('alarms.setFor', {
        station: leg.to.stop.station.name,
        time: format.time(leg.arrival),
      })}
      ground="none"
      onPress={() => router.push(links.alarm(leg))}
    />
  );
}
