import type { Departure } from '@offline-transit/timetable/queries';
import type { Instant, IsoDate } from '@offline-transit/timetable/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { about, sideText } from '@/core/wording';
import { links } from '@/core/links';
import { spoken } from '@/core/strings';
import {
  TOUCH_TARGET,
  space,
  themedStyles,
  timeStep,
  useColors,
} from '@/core/theme';
import { minutesBetween, useTimeFormatter, waitText } from '@/core/time';
import { Chevron, GroupLabel, Inline, Tag, Tap, Text } from '@/core/widgets';
import { remarksOf, spokenDeparture } from './schedule-words';

/** Further off than this, the clock time says more than a countdown. */
const COUNTDOWN_MINUTES = 180;

interface DepartureRowProps {
  departure: Departure;
  date: IsoDate;
  now: Instant;
  /** In a mixed list: with its line and destination. */
  named?: boolean;
  /** Where its group leaves from more than one place. */
  showSide?: boolean;
}

export function DepartureRow({
  departure,
  date,
  now,
  named,
  showSide,
}: DepartureRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const format = useTimeFormatter();
  const { at, group } = departure;
  const minutes = minutesBetween(now, at);
  const wait =
    minutes >= 0 && minutes <= COUNTDOWN_MINUTES ? minutes : undefined;
  const side = showSide && sideText(departure.stop);
  const repetition = format.repetition(at);
  return (
    <Tap
      testID="departure"
      aria-label={spoken(spokenDeparture(format, departure, date, wait), side)}
      onPress={() => router.push(links.trip(departure))}
      style={styles.row}
    >
      <View style={styles.words}>
        {named && <GroupLabel group={group} />}
        <Inline style={styles.facts}>
          <Text variant="heading" tabular>
            {about(departure.approximate, format.timeFrom(date, at))}
          </Text>
          {wait !== undefined && (
            <Text style={{ color: colors.timeScale[timeStep('wait', wait)] }}>
              {waitText(wait)}
            </Text>
          )}
          {repetition && <Tag kind="warning" text={repetition} />}
          {remarksOf(departure, date).map((remark) => (
            <Tag key={remark.text} {...remark} />
          ))}
          {!!side && <Text variant="caption">{side}</Text>}
        </Inline>
      </View>
      <Chevron />
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  words: { flex: 1, gap: space.xs },
  facts: { rowGap: 2 },
}));
