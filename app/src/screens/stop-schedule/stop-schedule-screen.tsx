import { onlyLine, stopSchedule } from '@offline-transit/timetable/queries';
import Rows from 'lucide-react-native/icons/rows-3';
import Table from 'lucide-react-native/icons/table';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/core/strings';
import { space, useCramped, useTextScale } from '@/core/theme';
import { useMoment } from '@/core/time';
import {
  Button,
  Inline,
  MomentPicker,
  Screen,
  Unanswered,
} from '@/core/widgets';
import { AdvisoryLine } from '@/features/advisories';
import {
  DayEnds,
  LineFilter,
  PosterList,
  ScheduleList,
  ScheduleNotes,
  openingGroup,
  useLineFilter,
  useStopCalls,
  type LineChoice,
  type LinkedStop,
} from '@/features/schedule';
import { MISSING_STOP, StationTitle } from '@/screens/parts/stop-screen';
import { useView } from './use-view';

export function StopScheduleScreen(): ReactNode {
  const query = useStopCalls();
  const choice = useLineFilter(query.data?.stopCalls);
  if (query.data) return <StopSchedule {...query.data} {...choice} />;
  const title = t('stations.schedule');
  return <Unanswered title={title} query={query} missing={MISSING_STOP} />;
}

// The filter's query settles after the first render, most often on the same line.
const StopSchedule = memo(function StopSchedule({
  stopCalls,
  mode,
  ...chosen
}: LinkedStop & LineChoice): ReactNode {
  const moment = useMoment();
  const cramped = useCramped();
  const scale = useTextScale();
  const view = useView(stopCalls, chosen);
  const { line, direction, wholeDay } = view;
  const filtered = useMemo(
    () => (line ? onlyLine(stopCalls, line, direction) : stopCalls),
    [stopCalls, line, direction],
  );
  const schedule = useMemo(
    () => stopSchedule(filtered, moment.when),
    [filtered, moment.when],
  );

  const top = (
    <View style={[styles.gutter, styles.top]}>
      <StationTitle stopCalls={stopCalls} mode={mode} line={line} />
      <MomentPicker moment={moment} />
      <LineFilter
        stopCalls={stopCalls}
        choice={view}
        single={wholeDay}
        onChoose={view.choose}
      />
      <Inline gap={0}>
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: 170 * scale }}>
          <DayEnds schedule={schedule} />
        </View>
        <Button
          small
          kind="link"
          icon={wholeDay ? Rows : Table}
          label={t(wholeDay ? 'schedule.next' : 'schedule.wholeDay')}
          onPress={() => view.toggle(openingGroup(schedule))}
          style={styles.toggle}
        />
      </Inline>
    </View>
  );
  const head = (
    <>
      {cramped && top}
      <View style={styles.gutter}>
        <AdvisoryLine
          lines={filtered.lines}
          stations={[stopCalls.station]}
          date={schedule.date}
        />
        <ScheduleNotes
          stopCalls={filtered}
          schedule={schedule}
          moment={moment}
        />
      </View>
    </>
  );
  return (
    <Screen>
      {!cramped && top}
      {wholeDay ? (
        <PosterList stopCalls={filtered} schedule={schedule} head={head} />
      ) : (
        <ScheduleList
          key={`${line?.label} ${direction}`}
          schedule={schedule}
          head={head}
        />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: space.m, gap: space.xs },
  top: { paddingTop: space.s },
  toggle: { paddingRight: 0 },
});
