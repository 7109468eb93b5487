import type { GroupSchedule } from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { destinationText, sideText } from '@/core/wording';
import { dotted, t } from '@/core/strings';
import { space } from '@/core/theme';
import { useTimeFormatter } from '@/core/time';
import { Inline, LineChip, Text } from '@/core/widgets';
import { endsOf } from './day-ends';

/** The platforms or sides of the street that a group leaves from. */
export function sidesOf({ departures, serviceDay }: GroupSchedule): string[] {
  const stops = new Set([...departures, ...serviceDay].map(({ stop }) => stop));
  return [...new Set([...stops].flatMap((stop) => sideText(stop) ?? []))];
}

export function GroupHeading({
  schedule,
  date,
}: {
  schedule: GroupSchedule;
  date: IsoDate;
}): ReactNode {
  const { group, departures } = schedule;
  const ends = endsOf(useTimeFormatter(), schedule, date);
  const sides = sidesOf(schedule);
  return (
    <View testID="group" style={styles.heading}>
      <Inline role="heading" aria-level={2}>
        <LineChip line={group.line} />
        <Text variant="heading" style={styles.destination}>
          {t('common.to', { headsign: destinationText(group) })}
        </Text>
      </Inline>
      <Text variant="caption" tabular>
        {dotted(
          ...ends.map(({ label, time }) => `${label} ${time}`),
          sides.length === 1 && sides[0],
          departures.length === 0 && t('schedule.groupEnded'),
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.m, paddingBottom: space.xs, gap: space.xs },
  destination: { flexGrow: 1, flexBasis: 160 },
});
