import {
  findLeg,
  findLine,
  findStation,
  type Leg,
} from '@offline-transit/timetable/queries';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import { useCallback, type ReactNode } from 'react';
import { useTimetable } from '@/core/database';
import { t } from '@/core/strings';
import { useAnswer, valueOf } from '@/core/use-answer';
import { useLinkParams } from '@/core/use-link-params';
import {
  OutdatedBanner,
  ScrollScreen,
  TitleCard,
  Unanswered,
  ZoneNote,
  goBack,
} from '@/core/widgets';
import { AlarmForm } from '@/features/alarms';

/** An instant in seconds, short enough to be a real date. */
const INSTANT = /^\d{1,10}$/;

export function AlarmSetupScreen(): ReactNode {
  const timetable = useTimetable();
  const {
    line: lineId = '',
    from: fromId = '',
    to: toId = '',
    departure = '',
    arrival = '',
  } = useLinkParams();
  const answer = useAnswer(
    useCallback(async (): Promise<Leg | undefined> => {
      if (!INSTANT.test(departure) || !INSTANT.test(arrival)) return undefined;
      const line = findLine(timetable, lineId);
      const from = await findStation(timetable, fromId);
      const to = await findStation(timetable, toId);
      if (!line || !from || !to) return undefined;
      return findLeg(timetable, {
        line,
        from,
        to,
        leavingAt: Number(departure),
        arrival: Number(arrival),
      });
    }, [timetable, lineId, fromId, toId, departure, arrival]),
  );
  const leg = valueOf(answer);
  if (!leg) {
    return (
      <Unanswered
        title={t('alarms.title')}
        answer={answer}
        missing={{
          icon: AlarmClockOff,
          title: t('alarms.noTrip'),
          text: t('alarms.noTripHelp'),
        }}
      />
    );
  }
  return (
    <ScrollScreen>
      <TitleCard title={t('alarms.title')} />
      <OutdatedBanner />
      <ZoneNote />
      <AlarmForm leg={leg} onSet={goBack} />
    </ScrollScreen>
  );
}
