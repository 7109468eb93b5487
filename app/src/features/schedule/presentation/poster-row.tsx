import type { ListedDeparture } from '@offline-transit/timetable/queries';
import { MINUTE, type IsoDate } from '@offline-transit/timetable/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { links } from '@/core/links';
import { dotted, t } from '@/core/strings';
import {
  TOUCH_TARGET,
  radius,
  space,
  themedStyles,
  useTextScale,
} from '@/core/theme';
import { hasLeft, useNow, useTimeFormatter, weekdayText } from '@/core/time';
import { Inline, Tap, Text, type TextProps } from '@/core/widgets';
import type { PosterHour } from '../domain/poster';
import { minuteWords, type PosterSigns } from './poster-signs';
import { spokenDeparture } from './schedule-words';

/** Times to come are bold, so those that have passed differ in more than tone. */
function lookOf(
  { firstOfLine, lastOfLine, runsOn }: ListedDeparture,
  passed: boolean,
): Pick<TextProps, 'variant' | 'tone'> {
  if (passed) return { variant: 'body', tone: 'secondary' };
  if (lastOfLine && !runsOn) return { variant: 'heading', tone: 'danger' };
  return { variant: 'heading', tone: firstOfLine ? 'good' : 'text' };
}

function dayNote(
  { date: own, departures }: PosterHour,
  date: IsoDate,
): string | false {
  const { serviceDate } = departures[0]!;
  if (departures.every((each) => each.serviceDate < date)) {
    return t('schedule.briefServiceOf', {
      weekday: weekdayText(serviceDate, 'short'),
    });
  }
  return own !== date && weekdayText(own, 'short');
}

/** One hour of the poster: its minutes, each of which opens its trip. */
export function PosterRow({
  hour,
  date,
  signs,
  current,
  draft,
}: {
  hour: PosterHour;
  date: IsoDate;
  signs: PosterSigns;
  current: boolean;
  /** Only holds the room of its minutes, which is far quicker to draw. */
  draft: boolean;
}): ReactNode {
  const styles = useStyles();
  const format = useTimeFormatter();
  const now = useNow();
  const width = 24 + 48 * useTextScale();
  const note = dotted(
    dayNote(hour, date),
    format.repetition(hour.departures[0]!.at),
  );
  return (
    <View
      testID={current ? 'current-hour' : 'poster-hour'}
      style={[styles.row, current && styles.current]}
    >
      <View style={[styles.hour, { width }]}>
        <Text variant="heading" tabular>
          {format.hour(hour.hour)}
        </Text>
        {!!note && <Text variant="caption">{note}</Text>}
      </View>
      <Inline gap={0} style={styles.minutes}>
        {hour.departures.map((departure) => {
          const { at } = departure;
          const passed = hasLeft(at, now);
          const key = departure.serviceDate + departure.tripId;
          const minute = (
            <Text
              key={key}
              tabular
              {...lookOf(departure, passed)}
              style={draft && [styles.minute, styles.draft]}
            >
              {minuteWords(
                departure,
                Math.floor((at - hour.start) / MINUTE),
                signs,
                passed,
              )}
            </Text>
          );
          if (draft) return minute;
          return (
            <Tap
              key={key}
              aria-label={spokenDeparture(format, departure, date, now)}
              onPress={() => router.push(links.trip(departure))}
              style={styles.minute}
            >
              {minute}
            </Tap>
          );
        })}
      </Inline>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  current: { backgroundColor: colors.accentTint, borderRadius: radius.card },
  hour: {
    minHeight: TOUCH_TARGET,
    paddingLeft: space.s,
    justifyContent: 'center',
    alignSelf: 'flex-start',
  },
  minutes: {
    flex: 1,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  draft: { opacity: 0 },
  minute: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
