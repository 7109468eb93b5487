import type { Journey } from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import type { ReactNode } from 'react';
import { links } from '@/core/links';
import { t } from '@/core/strings';
import { useNow, useTimeFormatter } from '@/core/time';
import { Banner, Button } from '@/core/widgets';
import { canRingFor, ringsAt } from '../domain/alarm';
import { alarmJourney } from '../domain/alarm-journey';
import { useStandingAlarm } from './use-standing-alarm';

/** The alarm for getting off one of a journey's legs, or the way to set it. */
export function JourneyAlarm({
  journey: { legs },
  leg,
}: {
  journey: Journey;
  leg: number;
}): ReactNode {
  const format = useTimeFormatter();
  const now = useNow();
  const wanted = alarmJourney({ legs, leg });
  const standing = useStandingAlarm(wanted);
  const [next] = wanted.after;
  if (next?.stayAboard) return null;

  const station = wanted.to.name;
  const onPress = (): void => router.navigate(links.alarm({ legs, leg }));
  if (standing?.same) {
    const { alarm, kind } = standing;
    const time = format.time(ringsAt(alarm));
    const edit = {
      label: t('alarms.edit'),
      'aria-label': t('alarms.editFor', { station }),
      onPress,
    };
    return (
      <Banner
        kind={kind}
        icon={kind === 'failure' ? undefined : AlarmClockCheck}
        title={t('alarms.isSet', { time })}
        action={edit}
      />
    );
  }
  if (!canRingFor(wanted.arrivalAt, now)) return null;
  return (
    <Button
      kind={next ? 'link' : 'primary'}
      small={!!next}
      icon={AlarmClock}
      label={t(next ? 'alarms.setForChange' : 'alarms.set')}
      aria-label={next && t('alarms.setForChangeAt', { station })}
      onPress={onPress}
    />
  );
}
