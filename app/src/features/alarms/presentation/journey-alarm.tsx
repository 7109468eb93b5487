import type { Journey } from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { links } from '@/core/links';
import { t } from '@/core/strings';
import { Button } from '@/core/widgets';

/** The alarm for getting off one of a journey's legs. */
export function JourneyAlarm({
  journey: { legs },
  leg,
}: {
  journey: Journey;
  leg: number;
}): ReactNode {
  const next = legs[leg + 1];
  if (next?.stayAboard) return null;
  const station = legs[leg]!.to.stop.station.name;
  return (
    <Button
      kind={next ? 'link' : 'primary'}
      small={!!next}
      icon={AlarmClock}
      label={next ? t('alarms.setForChange', { station }) : t('alarms.set')}
      onPress={() => router.push(links.alarm(legs[leg]!))}
    />
  );
}
