import {
  findLeg,
  findLine,
  findStation,
  legRef,
  rematchLeg,
  type Leg,
  type Timetable,
} from '@offline-transit/timetable/queries';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import type { ReactNode } from 'react';
import { legParams } from '@/core/links';
import { t } from '@/core/strings';
import { useLinkParams } from '@/core/use-link-params';
import { useLinkedQuery } from '@/core/use-linked-query';
import {
  ScrollScreen,
  ZoneNote,
  TitleCard,
  Unanswered,
  goBack,
} from '@/core/widgets';
import { AlarmForm } from '@/features/alarms';
import { MovedNote } from '../parts/moved-note';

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
  const { line, from, to, departure, arrival } = useLinkParams();
  const ids = { line, from, to, departure, arrival };
  const query = useLinkedQuery<Leg>(['leg'], {
    ids,
    find: (timetable) => linkedLeg(timetable, ids),
    rematch: (timetable, earlier) => rematchLeg(timetable, legRef(earlier)),
    idsOf: legParams,
  });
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
      <MovedNote at={leg.arrival} />
      <ZoneNote />
      <AlarmForm leg={leg} onSet={goBack} />
    </ScrollScreen>
  );
}
