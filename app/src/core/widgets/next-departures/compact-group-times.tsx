import type { Instant } from '@offline-transit/timetable/time';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LARGE_TEXT_SCALE, space, useTextScale } from '@/core/theme';
import { minutesBetween, useTimeFormatter } from '@/core/time';
import { destinationText } from '@/core/wording';
import { Inline } from '../layout';
import { LineChip } from '../line-chip';
import { Tag } from '../tag';
import { Text } from '../text';
import { Time, shortened, type GroupTimesProps } from './group-times';
import { groupWords } from './group-words';
import { COUNTDOWN_MINUTES, type NextOfGroup } from './soonest-groups';

/** With less room than this, a destination sends its times to the next line. */
const LEAST_NAME_WIDTH = 80;

/** Without a second time that is far off, where the first can be caught. */
function shortlisted(next: NextOfGroup, from: Instant): NextOfGroup {
  const [first, then] = next.times;
  if (!first || !then || first.tooSoon) return next;
  const near = minutesBetween(from, then.departure.at) < COUNTDOWN_MINUTES;
  return near ? next : { ...next, times: [first] };
}

/** `GroupTimes` on one line. A long destination is cut, unless text is large. */
export function CompactGroupTimes({
  schedule,
  next,
}: GroupTimesProps): ReactNode {
  const format = useTimeFormatter();
  const textScale = useTextScale();
  const { times, lastLeft, lastLeftBriefly, every, sentence } = groupWords(
    format,
    schedule,
    shortlisted(next, schedule.from),
  );
  return (
    <View
      testID="next-group"
      accessible
      role="group"
      aria-label={sentence}
      style={styles.group}
    >
      <LineChip line={next.group.line} small />
      <Text
        variant="plain"
        numberOfLines={textScale > LARGE_TEXT_SCALE ? undefined : 1}
        style={{ flexGrow: 1, flexBasis: LEAST_NAME_WIDTH * textScale }}
      >
        {destinationText(shortened(next.group, schedule))}
      </Text>
      <Inline gap={space.xs * textScale} style={styles.times}>
        {!!lastLeft && (
          <Text variant="caption" tabular>
            {lastLeftBriefly ?? lastLeft}
          </Text>
        )}
        {!!every && <Text variant="caption">{every}</Text>}
        {times.map((time, index) => (
          <Fragment key={index}>
            {time.marks?.map((mark) => (
              <Tag key={mark.text} {...mark} />
            ))}
            <Time {...time} />
          </Fragment>
        ))}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.s,
  },
  times: { justifyContent: 'flex-end', maxWidth: '100%' },
});
