import type { StopSchedule } from '@offline-transit/timetable/queries';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/core/strings';
import { space } from '@/core/theme';
import { Button, List, Section, Text } from '@/core/widgets';
import {
  SOONEST,
  scheduleItems,
  type ScheduleItem,
  type Unfolded,
} from '../domain/schedule-items';
import { DepartureRow } from './departure-row';
import { GroupRow } from './group-row';

/** A stop's departures by line and destination, under `head`. */
export function ScheduleList({
  schedule,
  head,
}: {
  schedule: StopSchedule;
  head: ReactElement;
}): ReactNode {
  const { date, departures, groups } = schedule;
  const [taps, setTaps] = useState<Unfolded>({});
  const items = useMemo(() => scheduleItems(schedule, taps), [schedule, taps]);
  const unfold = (list: number, count: number): void =>
    setTaps((all) => ({ ...all, [list]: count }));

  const draw = (item: ScheduleItem): ReactNode => {
    switch (item.kind) {
      case 'section':
        return <Section title={t(`schedule.${item.title}`)} />;
      case 'group':
        return (
          <GroupRow
            item={item}
            date={date}
            onUnfold={(count) => unfold(item.schedule.group.order, count)}
          />
        );
      case 'departure':
        return <DepartureRow departure={item.departure} date={date} />;
      case 'later':
        return (
          <Button
            small
            kind="link"
            label={t('schedule.later')}
            onPress={() => unfold(SOONEST, (taps[SOONEST] ?? 0) + 1)}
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
