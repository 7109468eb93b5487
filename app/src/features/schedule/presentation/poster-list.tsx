import {
  HOUR,
  type Group,
  type StopSchedule,
} from '@offline-transit/timetable';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';
import { destinationText } from '@/core/place-words';
import { t } from '@/core/strings';
import {
  TOUCH_TARGET,
  space,
  themedStyles,
  useColors,
  useCramped,
} from '@/core/theme';
import { useClockFace, useNow } from '@/core/time';
import { LineChip, Row, Sheet, Tap, Text, useListFoot } from '@/core/widgets';
import { posterHours } from '../domain/poster-hours';
import { GroupHeading } from './group-heading';
import { PosterRow } from './poster-row';

/** One group's whole day, like the poster at the stop, opened at the hour. */
export function PosterList({
  schedule,
  head,
}: {
  schedule: StopSchedule;
  head: ReactElement;
}): ReactNode {
  const { zone } = useClockFace();
  const styles = useStyles();
  const colors = useColors();
  const cramped = useCramped();
  const now = useNow();
  const foot = useListFoot();
  const scroller = useRef<ScrollView>(null);
  const { date, from } = schedule;
  const [wanted, setWanted] = useState<Group | undefined>(
    schedule.groups[0]?.group,
  );
  const [choosing, setChoosing] = useState(false);
  const groups = [...schedule.groups].sort(
    (a, b) => a.group.order - b.group.order,
  );
  const shown = groups.find(({ group }) => group === wanted) ?? groups[0]!;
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

  const chooser = (
    <View
      onLayout={({ nativeEvent }) =>
        setChooserHeight(nativeEvent.layout.height)
      }
    >
      <Tap onPress={() => setChoosing(true)} style={styles.chooser}>
        <View style={styles.fill}>
          <GroupHeading schedule={shown} date={date} />
        </View>
        <ChevronDown size={22} color={colors.text} />
      </Tap>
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
            <PosterRow hour={hour} date={date} from={from} />
          </View>
        ))}
        <Text variant="caption" tone="secondary" style={styles.key}>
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
      {choosing && (
        <Sheet
          title={t('schedule.wholeDay')}
          onClose={() => setChoosing(false)}
        >
          <ScrollView>
            {groups.map(({ group }) => (
              <Row
                key={group.order}
                leading={<LineChip line={group.line} />}
                title={destinationText(group)}
                onPress={() => {
                  setWanted(group);
                  setChoosing(false);
                }}
              />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  chooser: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.m,
    backgroundColor: colors.ground,
  },
  fill: { flex: 1 },
  gutter: { marginHorizontal: space.m },
  key: { padding: space.m },
}));
