import { onlyLine, stopSchedule } from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/core/strings';
import { space, useCramped } from '@/core/theme';
import { useMoment } from '@/core/time';
import { useLinkParams } from '@/core/use-link-params';
import { MomentPicker, Screen, ScreenHead, Segments } from '@/core/widgets';
import {
  DayEnds,
  LineFilter,
  ScheduleList,
  ScheduleNotes,
  type LinkedStop,
} from '@/features/schedule';
import { StationTitle, StopScreen } from '@/screens/parts/stop-screen';

const VIEWS = [
  { value: 'next', label: t('schedule.next') },
  { value: 'day', label: t('schedule.wholeDay') },
];

export function StopScheduleScreen(): ReactNode {
  return <StopScreen title={t('stations.schedule')} Content={StopSchedule} />;
}

function StopSchedule({ stopCalls, mode }: LinkedStop): ReactNode {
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
      <StationTitle stopCalls={stopCalls} mode={mode} />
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
