import { legRef, type Leg } from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import AlarmClockPlus from 'lucide-react-native/icons/alarm-clock-plus';
import type { ReactNode } from 'react';
import { links } from '@/core/links';
import { t } from '@/core/strings';
import { useColors } from '@/core/theme';
import { useNow, useTimeFormatter } from '@/core/time';
import { IconButton } from '@/core/widgets';
import { canRingFor, isShown } from '../domain/alarm';
import { sameArrival } from '../domain/alarm-journey';
import { useAlarmStore } from './alarm-store';

/** Opens Alarm Setup for the end of a leg, unless it is too late to ring. */
export function AlarmButton({ leg }: { leg: Leg }): ReactNode {
  const format = useTimeFormatter();
  const colors = useColors();
  const now = useNow();
  const set = useAlarmStore(({ alarms }) =>
    alarms.some((each) => isShown(each, now) && sameArrival(each, legRef(leg))),
  );
  if (!set && !canRingFor(leg.arrival, now)) return null;
  return (
    <IconButton
      icon={set ? AlarmClockCheck : AlarmClockPlus}
      label={t(set ? 'alarms.editFor' : 'alarms.setFor', {
        station: leg.to.stop.station.name,
        time: format.time(leg.arrival),
      })}
      ground="none"
      style={set && { backgroundColor: colors.goodTint }}
      onPress={() => router.navigate(links.alarm({ legs: [leg], leg: 0 }))}
    />
  );
}
