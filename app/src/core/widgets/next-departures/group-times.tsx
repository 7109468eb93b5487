import type {
  HeadsignGroup,
  StopSchedule,
} from '@offline-transit/timetable/queries';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useColors, useTextScale } from '@/core/theme';
import { useTimeFormatter } from '@/core/time';
import { GroupLabel } from '../group-label';
import { Inline } from '../layout';
import { Tag } from '../tag';
import { Text } from '../text';
import { WaitText } from '../wait-text';
import { groupWords, type TimeWords } from './group-words';
import type { NextOfGroup } from './soonest-groups';

export function TooSoonSign(): ReactNode {
  return <TimerOff size={14 * useTextScale()} color={useColors().secondary} />;
}

export function Time({ text, wait, tooSoon }: TimeWords): ReactNode {
  if (tooSoon) {
    return (
      <View style={styles.missed}>
        <TooSoonSign />
        <Text variant="secondary" tabular>
          {text}
        </Text>
      </View>
    );
  }
  if (wait !== undefined) return <WaitText minutes={wait}>{text}</WaitText>;
  return (
    <Text variant="label" tabular>
      {text}
    </Text>
  );
}

/** Without its town, unless another of the stop's has a place of that name. */
export function shortened(
  group: HeadsignGroup,
  { groups }: StopSchedule,
): HeadsignGroup {
  const needed = groups.some(
    (other) =>
      other.group.place === group.place && other.group.town !== group.town,
  );
  return needed ? group : { ...group, town: null };
}

export interface GroupTimesProps {
  schedule: StopSchedule;
  next: NextOfGroup;
}

/** One line and destination, with the waits for its next departures. */
export function GroupTimes({ schedule, next }: GroupTimesProps): ReactNode {
  const format = useTimeFormatter();
  const textScale = useTextScale();
  const { times, lastLeft, remarks, sentence } = groupWords(
    format,
    schedule,
    next,
  );
  return (
    <View
      testID="next-group"
      accessible
      role="group"
      aria-label={sentence}
      style={styles.group}
    >
      <Inline gap={space.xs} style={styles.line}>
        <View style={[styles.name, { flexBasis: 180 * textScale }]}>
          <GroupLabel group={shortened(next.group, schedule)} />
        </View>
        <Inline gap={space.xs * textScale} style={styles.line}>
          {times.map((time, index) => (
            <Time key={index} {...time} />
          ))}
        </Inline>
      </Inline>
      {(!!lastLeft || remarks[0]) && (
        <Inline gap={space.xs} style={styles.line}>
          {!!lastLeft && (
            <Text variant="caption" tabular>
              {lastLeft}
            </Text>
          )}
          {remarks.map((remark, index) => (
            <Tag key={index} {...remark} />
          ))}
        </Inline>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2 },
  line: { justifyContent: 'flex-end', maxWidth: '100%' },
  name: { flexGrow: 1, flexShrink: 1 },
  missed: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
