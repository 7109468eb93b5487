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
import { useTimeFormatter } from '@/core/time';
import { Button, Inline, LineChip, Tap, Text } from '@/core/widgets';
import { spokenGroup, withVia } from '@/core/wording';
import type { GroupItem } from '../domain/schedule-items';
import { GroupEnds } from './group-ends';
import { GroupTime } from './group-time';
import { RemarkList } from './remark-list';
import { groupRemarks } from './schedule-words';
import { Wait } from './wait';

/** A line and destination: its wait, its next times and its last. */
export function GroupRow({
  item,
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
  const { schedule, shown, unfolded } = item;
  const { group, departures } = schedule;
  const { shared, own } = groupRemarks(format, group, shown, date, !!unfolded);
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
          style={
            shown[0] && !unfolded
              ? [styles.beside, { flexBasis: 72 * scale }]
              : styles.below
          }
        >
          <GroupEnds item={item} date={date} />
        </Text>
      </Inline>
    </View>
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
  beside: { flexGrow: 1, paddingVertical: 5, textAlign: 'right' },
  below: { width: '100%', paddingBottom: space.s },
}));
