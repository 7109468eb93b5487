import type { StopSchedule } from '@offline-transit/timetable/queries';
import { HOUR } from '@offline-transit/timetable/time';
import {
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { t } from '@/core/strings';
import { TOUCH_TARGET, space, useCramped } from '@/core/theme';
import { useNow, useTimeFormatter } from '@/core/time';
import { Text, useListFoot } from '@/core/widgets';
import { spokenGroup } from '@/core/wording';
import { firstScreenful, posterHours } from '../domain/poster-hours';
import { GroupChooser } from './group-chooser';
import { PosterRow } from './poster-row';

/** One group's whole day, like the poster at the stop, opened at the hour. */
export function PosterList({
  schedule,
  head,
}: {
  schedule: StopSchedule;
  head: ReactElement;
}): ReactNode {
  const { zone } = useTimeFormatter();
  const cramped = useCramped();
  const now = useNow();
  const foot = useListFoot();
  const scroller = useRef<ScrollView>(null);
  const { date, from } = schedule;
  const [wanted, setWanted] = useState(schedule.groups[0]!.group);
  const groups = useMemo(
    () => [...schedule.groups].sort((a, b) => a.group.order - b.group.order),
    [schedule],
  );
  // A sync makes every group anew.
  const shown =
    groups.find(({ group }) => group === wanted) ??
    groups.find(({ group }) => spokenGroup(group) === spokenGroup(wanted)) ??
    groups[0]!;
  const hours = useMemo(
    () => posterHours(zone, date, shown),
    [zone, date, shown],
  );
  const opening = hours.find(({ start }) => start + HOUR > from);
  const [openingY, setOpeningY] = useState(0);
  const [chooserHeight, setChooserHeight] = useState(0);
  // Where the head scrolls away, the chooser stays over the hours.
  const y = openingY - (cramped ? chooserHeight : TOUCH_TARGET);
  // A picked time opens the poster afresh; the passing of time does not.
  const poster = [shown.group.order, date, from === now || from].join();
  useEffect(() => {
    scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
  }, [y, poster]);
  // The hours in view are drawn first, and the rest a moment later.
  const whole = useDeferredValue(poster, '') === poster;
  const drawn = whole ? hours : firstScreenful(hours, opening);

  const chooser = (
    <View
      onLayout={({ nativeEvent }) =>
        setChooserHeight(nativeEvent.layout.height)
      }
    >
      <GroupChooser
        groups={groups}
        shown={shown}
        date={date}
        onChoose={setWanted}
      />
    </View>
  );
  return (
    <>
      {!cramped && head}
      {!cramped && chooser}
      <ScrollView
        ref={scroller}
        key={poster}
        stickyHeaderIndices={[1]}
        contentContainerStyle={foot}
      >
        <View>{cramped && head}</View>
        <View>{cramped && chooser}</View>
        {hours.map((hour) => (
          <View
            key={hour.start}
            onLayout={
              hour === opening
                ? ({ nativeEvent }) => setOpeningY(nativeEvent.layout.y)
                : undefined
            }
            style={styles.gutter}
          >
            <PosterRow
              hour={hour}
              date={date}
              from={from}
              draft={!drawn.includes(hour)}
            />
          </View>
        ))}
        <Text variant="caption" style={styles.key}>
          {[
            shown.serviceDay.some((each) => each.approximate) &&
              t('schedule.approximateKey'),
            shown.serviceDay.some((each) => each.pickup !== 'regular') &&
              t('schedule.onRequestKey'),
          ]
            .filter(Boolean)
            .join(' ')}
        </Text>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  gutter: { marginHorizontal: space.m },
  key: { padding: space.m },
});
