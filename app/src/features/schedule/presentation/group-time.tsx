import type { ListedDeparture } from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { links } from '@/core/links';
import { TOUCH_TARGET, space } from '@/core/theme';
import { hasLeft, useNow, useTimeFormatter, weekdayText } from '@/core/time';
import { Tap, Text, TimedText } from '@/core/widgets';
import type { Remark } from '@/core/wording';
import { RemarkList } from './remark-list';
import { endRemarks, serviceText, spokenDeparture } from './schedule-words';

/** One of a group's times, over what sets it apart from the others. */
export function GroupTime({
  departure,
  date,
  remarks,
}: {
  departure: ListedDeparture;
  date: IsoDate;
  remarks: Remark[];
}): ReactNode {
  const format = useTimeFormatter();
  const now = useNow();
  const { at } = departure;
  const own = format.zone.wallTime(at).date;
  // AM and PM are small, to leave room for the last beside three times.
  const [clock, half] = format.time(at).split('\u00a0');
  const ends = endRemarks(departure);
  const notes = [
    ...(own === date ? [] : [{ text: weekdayText(own, 'short') }]),
    ...ends,
    // "Last" already ties it to its night, in half the room.
    ...remarks.filter(
      (each) => !ends[0] || each.text !== serviceText(departure),
    ),
  ].map((note) => (hasLeft(at, now) ? { ...note, kind: undefined } : note));
  return (
    <Tap
      testID="departure"
      aria-label={spokenDeparture(format, departure, date, now)}
      onPress={() => router.push(links.trip(departure))}
      style={styles.time}
    >
      <TimedText at={at} variant="label">
        {clock}
        {half && (
          <TimedText
            at={at}
            variant="caption"
            tone="text"
          >{`\u00a0${half}`}</TimedText>
        )}
      </TimedText>
      {notes[0] && (
        <Text variant="caption">
          <RemarkList brief remarks={notes} />
        </Text>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  time: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingTop: space.xs,
    paddingRight: 12,
  },
});
