import {
  onlyLine,
  stopSchedule,
  type Line,
} from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/core/strings';
import { space, useCramped } from '@/core/theme';
import { useMoment } from '@/core/time';
import {
  MomentPicker,
  Screen,
  ScreenHead,
  Segments,
  Unanswered,
} from '@/core/widgets';
import {
  DayEnds,
  LineFilter,
  ScheduleList,
  ScheduleNotes,
  useLineFilter,
  useStopCalls,
  type LinkedStop,
} from '@/features/schedule';
import { MISSING_STOP, StationTitle } from '@/screens/parts/stop-screen';

const VIEWS = [
  { value: 'next', label: t('schedule.next') },
  { value: 'day', label: t('schedule.wholeDay') },
];

export function StopScheduleScreen(): ReactNode {
  const query = useStopCalls();
  const line = useLineFilter(query.data?.stopCalls);
  if (query.data) return <StopSchedule {...query.data} line={line} />;
  const title = t('stations.schedule');
  return <Unanswered title={title} query={query} missing={MISSING_STOP} />;
}

// The filter's query settles after the first render, most often on the same line.
const StopSchedule = memo(function StopSchedule({
  stopCalls,
  mode,
  line,
}: LinkedStop & { line: Line | undefined }): ReactNode {
  const moment = useMoment();
  const cramped = useCramped();
  const [view, setView] = useState('next');
  const filtered = useMemo(
    () => (line ? onlyLine(stopCalls, line) : stopCalls),
    [stopCalls, line],
  );
  const schedule = useMemo(
    () => stopSchedule(filtered, moment.when),
    [filtered, moment.when],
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
});
