import type { GroupSchedule } from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spoken, t } from '@/core/strings';
import {
  TOUCH_TARGET,
  space,
  themedStyles,
  useColors,
  useTextScale,
} from '@/core/theme';
import { useTimeFormatter, weekdayText } from '@/core/time';
import { Button, Inline, LineChip, Tap, Text, TimedText } from '@/core/widgets';
import { nightWords, spokenGroup, withVia } from '@/core/wording';
import type { GroupItem } from '../domain/schedule-items';
import { EndList, dayWords } from './day-ends';
import { GroupTime } from './group-time';
import { RemarkList } from './remark-list';
import { groupRemarks } from './schedule-words';
import { Wait } from './wait';

/** A line and destination: its wait, its next times and its last. */
export function GroupRow({
  item: { schedule, shown, unfolded },
  date,
  onUnfold,
}: {
  item: GroupItem;
  date: IsoDate;
  onUnfold(unfolded: number): void;
}): ReactNode {
  const styles = useStyles();
  const format = useTimeFormatter();
  const scale = useTextScale();
  const { group, departures } = schedule;
  const { shared, own } = groupRemarks(format, group, shown, date, !!unfolded);
  const day = unfolded ? dayWords(format, schedule, date) : [];
  const Fold = unfolded ? ChevronUp : ChevronDown;
  return (
    <View testID="group" style={styles.group}>
      <Tap
        aria-label={spoken(t('schedule.allTimes'), spokenGroup(group))}
        aria-expanded={!!unfolded}
        onPress={() => onUnfold(unfolded ? 0 : 1)}
        style={styles.head}
      >
        <LineChip line={group.line} />
        <View style={[styles.name, { flexBasis: 130 * scale }]}>
          <Text variant="heading">{withVia(group.place, group.via)}</Text>
          {shared[0] && (
            <Text variant="caption">
              <RemarkList remarks={shared} />
            </Text>
          )}
        </View>
        <View style={styles.wait}>
          {shown[0] && <Wait at={shown[0].at} />}
          <Fold size={20} color={useColors().secondary} />
        </View>
      </Tap>
      <Inline gap={0} style={[styles.times, scale < 1.5 && styles.indented]}>
        {shown.map((departure, index) => (
          <GroupTime
            key={departure.serviceDate + departure.tripId}
            departure={departure}
            date={date}
            remarks={own[index]!}
          />
        ))}
        {unfolded > 0 && departures.length > shown.length && (
          <Button
            small
            kind="link"
            label={t('schedule.later')}
            aria-label={t('schedule.laterTo', { headsign: group.place })}
            onPress={() => onUnfold(unfolded + 1)}
            style={styles.later}
          />
        )}
        <Text
          testID="group-last"
          variant="caption"
          style={[
            styles.last,
            shown[0] && !unfolded ? styles.beside : styles.below,
            !!shown[0] && !unfolded && { flexBasis: 90 * scale },
          ]}
        >
          <GroupLast schedule={schedule} date={date} unfolded={!!unfolded} />
          {day[0] && `${weekdayText(date)}: `}
          <EndList words={day} joint=" · " variant="caption" tone="text" />
        </Text>
      </Inline>
    </View>
  );
}

/** Tonight's last, in the fewest words that cannot mislead. */
function GroupLast({
  schedule: { ends, departures },
  date,
  unfolded,
}: {
  schedule: GroupSchedule;
  date: IsoDate;
  unfolded: boolean;
}): ReactNode {
  const format = useTimeFormatter();
  const night = nightWords(format, ends, date);
  const { last, allNight } = ends;
  if (!allNight && !night[0]) {
    return (
      last &&
      !unfolded && (
        <TimedText at={last.at} variant="caption" tone="text">
          {t('schedule.groupLast', { time: format.time(last.at) })}
        </TimedText>
      )
    );
  }
  return (
    <>
      {allNight && t('schedule.allNight')}
      <EndList words={night} joint=". " variant="caption" tone="text" />
      {unfolded && departures[0] && '\n'}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  group: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  head: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.s,
    paddingTop: 6,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  wait: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginLeft: 'auto',
  },
  times: { alignItems: 'flex-start' },
  indented: { paddingLeft: 32 + space.s },
  later: { paddingHorizontal: 0, alignItems: 'flex-start' },
  last: { paddingTop: 5, paddingBottom: space.xs },
  beside: { flexGrow: 1, textAlign: 'right' },
  below: { width: '100%', paddingTop: 0, paddingBottom: space.s },
}));
