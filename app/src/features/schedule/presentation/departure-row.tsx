import type { ListedDeparture } from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { links } from '@/core/links';
import { TOUCH_TARGET, space, themedStyles } from '@/core/theme';
import { useNow, useTimeFormatter } from '@/core/time';
import { Chevron, ClockTime, GroupLabel, Tap, Text } from '@/core/widgets';
import { RemarkList } from './remark-list';
import { endRemarks, remarksOf, spokenDeparture } from './schedule-words';
import { Wait } from './wait';

/** One departure of a list that mixes lines and destinations. */
export function DepartureRow({
  departure,
  date,
}: {
  departure: ListedDeparture;
  date: IsoDate;
}): ReactNode {
  const styles = useStyles();
  const format = useTimeFormatter();
  const { at, group } = departure;
  const remarks = remarksOf(format, departure, date, false);
  return (
    <Tap
      testID="departure"
      aria-label={spokenDeparture(format, departure, date, useNow())}
      onPress={() => router.push(links.trip(departure))}
      style={styles.row}
    >
      <View style={styles.words}>
        <GroupLabel group={group} />
        <Text variant="caption">
          <ClockTime at={at} date={date} variant="label" />
          <RemarkList joined remarks={endRemarks(departure)} />
          <RemarkList joined brief remarks={remarks} />
        </Text>
      </View>
      <Wait at={at} />
      <Chevron />
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  words: { flex: 1, gap: 2 },
}));
