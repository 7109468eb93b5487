import {
  findLeg,
  findLine,
  findStation,
  type Leg,
  type Timetable,
} from '@offline-transit/timetable/queries';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import type { ReactNode } from 'react';
import { useTimetableQuery } from '@/core/database';
import { t } from '@/core/strings';
import { useLinkParams } from '@/core/use-link-params';
import {
  ScrollScreen,
  ZoneNote,
  TitleCard,
  Unanswered,
  goBack,
} from '@/core/widgets';
import { AlarmForm } from '@/features/alarms';

/** An instant in seconds, short enough to be a real date. */
const INSTANT = /^\d{1,10}$/;

async function linkedLeg(
  timetable: Timetable,
  { departure = '', arrival = '', ...ids }: Partial<Record<string, string>>,
): Promise<Leg | undefined> {
  if (!INSTANT.test(departure) || !INSTANT.test(arrival)) return undefined;
  const line = findLine(timetable, ids.line ?? '');
  const from = await findStation(timetable, ids.from ?? '');
  const to = await findStation(timetable, ids.to ?? '');
  if (!line || !from || !to) return undefined;
  const times = { leavingAt: Number(departure), arrival: Number(arrival) };
  return findLeg(timetable, { line, from, to, ...times });
}

export function AlarmSetupScreen(): ReactNode {
  const params = useLinkParams();
  const query = useTimetableQuery(['leg', params], (timetable) =>
    linkedLeg(timetable, params),
  );
  const leg = query.data;
  if (!leg) {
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
  return (
    <ScrollScreen>
      <TitleCard title={t('alarms.title')} />
      <ZoneNote />
      <AlarmForm leg={leg} onSet={goBack} />
    </ScrollScreen>
  );
}
