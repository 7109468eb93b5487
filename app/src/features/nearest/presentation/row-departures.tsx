import {
  stopSchedule,
  type StopCalls,
  type StopSchedule,
} from '@offline-transit/timetable/queries';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { about } from '@/core/wording';
import { t } from '@/core/strings';
import { useNow, useTimeFormatter, type TimeFormatter } from '@/core/time';
import { CoverageNotes, Inline, Text } from '@/core/widgets';
import { nextByGroup } from '../domain/next-departures';
import { GroupTimes, TooSoonSign } from './group-times';

/** Enough for both directions of two lines. */
const GROUPS_SHOWN = 4;

function silenceText(
  format: TimeFormatter,
  { empty, date }: StopSchedule,
): string {
  if (empty?.reason === 'not-covered') return t('schedule.notCovered');
  if (empty?.next) {
    const { approximate, at } = empty.next;
    const when = about(approximate, format.dayAndTime(date, at));
    return t('nearest.resumes', { when });
  }
  return empty?.reason === 'arrivals-only'
    ? t('schedule.arrivalsOnly')
    : t('nearest.noDepartures');
}

/** What leaves a station next, for a rider who is `walkMin` away. */
export function RowDepartures({
  stopCalls,
  walkMin,
}: {
  stopCalls: StopCalls;
  walkMin: number;
}): ReactNode {
  const format = useTimeFormatter();
  const now = useNow();
  const schedule = useMemo(
    () => stopSchedule(stopCalls, now),
    [stopCalls, now],
  );
  const groups = nextByGroup(schedule, walkMin);
  const shown = groups.slice(0, GROUPS_SHOWN);
  const more = groups.length - shown.length;
  const anyTooSoon = shown.some(([next]) => next!.tooSoon);
  return (
    <View style={styles.list}>
      {shown.map((times) => (
        <GroupTimes
          key={times[0]!.departure.group.order}
          schedule={schedule}
          times={times}
        />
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
      {schedule.empty && (
        <Text variant="secondary">{silenceText(format, schedule)}</Text>
      )}
      <CoverageNotes coverage={schedule.coverage} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  foot: { justifyContent: 'space-between' },
  key: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
});
