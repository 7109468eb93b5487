import {
  groupsLeaving,
  type StopCalls,
  type StopSchedule,
} from '@offline-transit/timetable/queries';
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
import { ScrollView, View } from 'react-native';
import { TOUCH_TARGET, space, themedStyles, useCramped } from '@/core/theme';
import { useNow, useTimeFormatter } from '@/core/time';
import { GroupLabel, Text, useListFoot } from '@/core/widgets';
import { firstScreenful, posterHours } from '../domain/poster';
import { PosterRow } from './poster-row';
import { posterSigns } from './poster-signs';

/** A line and direction's whole day, like the poster at the stop. */
export function PosterList({
  stopCalls,
  schedule,
  head,
}: {
  stopCalls: StopCalls;
  schedule: StopSchedule;
  head: ReactElement;
}): ReactNode {
  const styles = useStyles();
  const { zone } = useTimeFormatter();
  const cramped = useCramped();
  const now = useNow();
  const foot = useListFoot();
  const scroller = useRef<ScrollView>(null);
  const { date, from } = schedule;
  const groups = useMemo(() => groupsLeaving(stopCalls), [stopCalls]);
  const hours = useMemo(() => posterHours(zone, schedule), [zone, schedule]);
  const signs = useMemo(
    () =>
      posterSigns(
        groups,
        hours.flatMap((hour) => hour.departures),
      ),
    [groups, hours],
  );
  // A picked time opens the poster afresh; the passing of time does not.
  const poster = [groups[0]?.order, date, from === now || from].join();
  // In a gap of the night, what has just left is as telling as what comes.
  const opening = hours.filter(({ start }) => start <= from).at(-1) ?? hours[0];
  const [openingY, setOpeningY] = useState(0);
  const [titleHeight, setTitleHeight] = useState(0);
  // Where the head scrolls away, the title stays over the hours.
  const y = openingY - (cramped ? titleHeight : TOUCH_TARGET);
  useEffect(() => {
    scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
  }, [y, poster]);
  // The hours in view are drawn first, and the rest a moment later.
  const whole = useDeferredValue(poster, '') === poster;
  const drawn = whole ? hours : firstScreenful(hours, opening);

  const title = hours[0] && (
    <View
      testID="poster-title"
      onLayout={({ nativeEvent }) => setTitleHeight(nativeEvent.layout.height)}
      style={styles.title}
    >
      <GroupLabel group={groups[0]!} />
    </View>
  );
  const key = !!signs.key && (
    <Text testID="poster-key" variant="caption" style={styles.key}>
      {signs.key}
    </Text>
  );
  return (
    <>
      {!cramped && head}
      {!cramped && title}
      {!cramped && key}
      <ScrollView
        ref={scroller}
        key={poster}
        testID="poster"
        stickyHeaderIndices={[1]}
        contentContainerStyle={foot}
      >
        <View>{cramped && head}</View>
        <View>{cramped && title}</View>
        {cramped && key}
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
              signs={signs}
              current={from >= hour.start && from < hour.start + HOUR}
              draft={!drawn.includes(hour)}
            />
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  gutter: { marginHorizontal: space.m },
  title: {
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    backgroundColor: colors.ground,
  },
  key: { paddingHorizontal: space.m, paddingBottom: space.xs, flexShrink: 0 },
}));
