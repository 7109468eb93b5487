import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import type { ReactNode } from 'react';
import { t } from '@/core/strings';
import {
  ScrollScreen,
  ZoneNote,
  TitleCard,
  Unanswered,
  goBack,
} from '@/core/widgets';
import { AlarmForm } from '@/features/alarms';
import { MovedNote } from '../parts/moved-note';
import { useAlighting } from './use-alighting';

export function AlarmSetupScreen(): ReactNode {
  const query = useAlighting();
  if (!query.data) {
    return (
      <Unanswered
        title={t('alarms.title')}
        query={query}
        missing={{
          icon: AlarmClockOff,
          title: t('alarms.noTrip'),
          text: t('alarms.noTripHelp'),
        }}
      />
    );
  }
  const { legs, leg } = query.data;
  return (
    <ScrollScreen>
      <TitleCard
        title={t(legs[leg + 1] ? 'alarms.changeTitle' : 'alarms.title')}
      />
      <MovedNote at={legs[leg]!.arrival} />
      <ZoneNote />
      <AlarmForm alighting={query.data} onDone={goBack} />
    </ScrollScreen>
  );
}
