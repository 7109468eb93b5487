import type { StopSchedule } from '@offline-transit/timetable/queries';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/core/strings';
import { space } from '@/core/theme';
import { useNow } from '@/core/time';
import { Button, List, Section, Text } from '@/core/widgets';
import { scheduleItems, type ScheduleItem } from '../domain/schedule-items';
import { DepartureRow } from './departure-row';
import { GroupHeading, sidesOf } from './group-heading';
import { PosterList } from './poster-list';

interface ScheduleListProps {
  schedule: StopSchedule;
  wholeDay: boolean;
  /** What stands above the times. */
  head: ReactElement;
}

export function ScheduleList({
  wholeDay,
  ...props
}: ScheduleListProps): ReactNode {
  return wholeDay && props.schedule.groups.length > 0 ? (
    <PosterList {...props} />
  ) : (
    <NextList {...props} />
  );
}

function NextList({
  schedule,
  head,
}: Omit<ScheduleListProps, 'wholeDay'>): ReactNode {
  const now = useNow();
  const { date, departures, groups } = schedule;
  const [taps, setTaps] = useState<Record<number, number>>({});
  const items = useMemo(() => scheduleItems(schedule, taps), [schedule, taps]);
  const scattered = useMemo(
    () =>
      new Set(
        groups
          .filter((each) => sidesOf(each).length > 1)
          .map(({ group }) => group),
      ),
    [groups],
  );

  const draw = (item: ScheduleItem): ReactNode => {
    switch (item.kind) {
      case 'section':
        return <Section title={t(`schedule.${item.title}`)} />;
      case 'group':
        return <GroupHeading schedule={item.schedule} date={date} />;
      case 'departure':
        return (
          <DepartureRow
            departure={item.departure}
            named={item.named}
            showSide={item.named || scattered.has(item.departure.group)}
            date={date}
            now={now}
          />
        );
      case 'later':
        return (
          <Button
            small
            kind="link"
            label={t('schedule.later')}
            aria-label={
              item.headsign &&
              t('schedule.laterTo', { headsign: item.headsign })
            }
            onPress={() =>
              setTaps({ ...taps, [item.list]: (taps[item.list] ?? 0) + 1 })
            }
            style={styles.later}
          />
        );
    }
  };
  const summary = t('schedule.summary', {
    departures: t('schedule.departures', { count: departures.length }),
    groups: t('schedule.groups', {
      count: groups.filter((each) => each.departures.length > 0).length,
    }),
  });
  return (
    <List
      data={items}
      getItemType={(item) => item.kind}
      renderItem={({ item }) => <View style={styles.gutter}>{draw(item)}</View>}
      ListHeaderComponent={head}
      ListFooterComponent={
        departures.length > 0 ? (
          <Text variant="caption" style={styles.summary}>
            {summary}
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: space.m },
  later: { alignSelf: 'flex-start', marginLeft: -space.s },
  summary: { padding: space.m, textAlign: 'center' },
});
