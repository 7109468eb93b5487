import {
  onlyLine,
  stopSchedule,
  type Mode,
  type StopCalls,
} from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { codeText } from '@/core/wording';
import { dotted, t } from '@/core/strings';
import { space, useCramped } from '@/core/theme';
import { useMoment } from '@/core/time';
import { useLinkParams } from '@/core/use-link-params';
import {
  MomentPicker,
  Screen,
  ScreenHead,
  Segments,
  TitleCard,
  Unanswered,
} from '@/core/widgets';
import { FavoriteStar } from '@/features/favorites';
import {
  DayEnds,
  LineFilter,
  ScheduleList,
  ScheduleNotes,
  useStopCalls,
} from '@/features/schedule';
import { MISSING_STOP } from '@/features/stations';

const VIEWS = [
  { value: 'next', label: t('schedule.next') },
  { value: 'day', label: t('schedule.wholeDay') },
];

export function StopScheduleScreen(): ReactNode {
  const query = useStopCalls(useLinkParams().id ?? '');
  if (query.data) return <StopSchedule {...query.data} />;
  return (
    <Unanswered
      title={t('stations.schedule')}
      query={query}
      missing={MISSING_STOP}
    />
  );
}

function StopSchedule({
  stopCalls,
  mode,
}: {
  stopCalls: StopCalls;
  mode: Mode;
}): ReactNode {
  const { station } = stopCalls;
  const moment = useMoment();
  const cramped = useCramped();
  const [view, setView] = useState('next');
  const { line: lineId = '' } = useLinkParams();
  const line = stopCalls.lines.find(({ routeIds }) =>
    routeIds.includes(lineId),
  );
  const filtered = useMemo(
    () => (line ? onlyLine(stopCalls, line) : stopCalls),
    [stopCalls, line],
  );
  const schedule = useMemo(
    () => stopSchedule(filtered, moment.at),
    [filtered, moment.at],
  );

  const top = (
    <ScreenHead>
      <TitleCard
        title={station.name}
        subtitle={dotted(t(`common.mode.${mode}`), codeText(station))}
        action={<FavoriteStar target={{ kind: 'station', station, mode }} />}
      />
      <MomentPicker moment={moment} />
      <DayEnds view={schedule} date={schedule.date} />
    </ScreenHead>
  );
  return (
    <Screen>
      {!cramped && top}
      <ScheduleList
        schedule={schedule}
        wholeDay={view === 'day'}
        head={
          <>
            {cramped && top}
            <View style={{ paddingHorizontal: space.m, gap: space.s }}>
              <Segments
                label={t('schedule.view')}
                options={VIEWS}
                value={view}
                onChange={setView}
              />
              <LineFilter
                lines={stopCalls.lines}
                chosen={line}
                onChoose={(next) => router.setParams({ line: next?.id })}
              />
              <ScheduleNotes
                stopCalls={filtered}
                schedule={schedule}
                moment={moment}
              />
            </View>
          </>
        }
      />
    </Screen>
  );
}
