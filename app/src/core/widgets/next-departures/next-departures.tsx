import {
  stopSchedule,
  type StopCalls,
} from '@offline-transit/timetable/queries';
import type { Instant } from '@offline-transit/timetable/time';
import { Fragment, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/core/strings';
import { space, themedStyles } from '@/core/theme';
import { useTimeFormatter } from '@/core/time';
import { emptyText } from '@/core/wording';
import { Inline } from '../layout';
import { CoverageNotes } from '../schedule-notes';
import { TapArea } from '../tap-area';
import { Text } from '../text';
import { CompactGroupTimes } from './compact-group-times';
import { GroupTimes, TooSoonSign } from './group-times';
import { soonestGroups } from './soonest-groups';

/** Enough for both directions of three lines. */
const MOST_GROUPS = 6;

export interface NextDeparturesProps {
  stopCalls: StopCalls;
  now: Instant;
  most?: number;
  /** Marks what leaves before a rider this far away would arrive. */
  walkMin?: number;
  /** One line of text for each group. */
  compact?: boolean;
  /** For a finger. Offer it to screen readers by a button nearby. */
  onPress(): void;
}

/** What leaves a station next, for each line and destination, or why nothing. */
export function NextDepartures({
  stopCalls,
  now,
  most = MOST_GROUPS,
  walkMin,
  compact,
  onPress,
}: NextDeparturesProps): ReactNode {
  const styles = useStyles();
  const format = useTimeFormatter();
  const schedule = useMemo(
    () => stopSchedule(stopCalls, now),
    [stopCalls, now],
  );
  const { shown, more } = soonestGroups(schedule, { most, walkMin, compact });
  const anyTooSoon = shown.some(
    ({ times, closed }) => !closed && times[0]?.tooSoon,
  );
  const Group = compact ? CompactGroupTimes : GroupTimes;
  return (
    <View style={styles.list}>
      <TapArea onPress={onPress} style={compact ? styles.compact : styles.list}>
        {shown.map((next, index) => (
          <Fragment key={next.group.order}>
            {index > 0 && !compact && <View style={styles.divider} />}
            <Group schedule={schedule} next={next} />
          </Fragment>
        ))}
        {(more > 0 || anyTooSoon) && (
          <Inline gap={0} style={styles.foot}>
            <Text variant="caption">
              {more > 0 ? t('nearest.more', { count: more }) : ''}
            </Text>
            {anyTooSoon && (
              <View aria-hidden style={styles.key}>
                <TooSoonSign />
                <Text variant="caption">{t('nearest.tooSoon')}</Text>
              </View>
            )}
          </Inline>
        )}
        {!shown.some(({ times }) => times[0]) && (
          <Text variant="secondary">
            {emptyText(format, schedule, schedule.date)}
          </Text>
        )}
      </TapArea>
      <CoverageNotes coverage={schedule.coverage} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: space.xs },
  compact: { gap: 2 },
  divider: {
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.hairline,
  },
  foot: { justifyContent: 'space-between' },
  key: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
}));
