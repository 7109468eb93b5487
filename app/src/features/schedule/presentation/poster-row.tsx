import type { Departure } from '@offline-transit/timetable/queries';
import {
  HOUR,
  MINUTE,
  twoDigits,
  type Instant,
  type IsoDate,
} from '@offline-transit/timetable/time';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { links } from '@/core/links';
import { dotted } from '@/core/strings';
import {
  TOUCH_TARGET,
  radius,
  space,
  themedStyles,
  useTextScale,
} from '@/core/theme';
import { useTimeFormatter, weekdayText } from '@/core/time';
import { Inline, Tap, Text, type Tone } from '@/core/widgets';
import type { PosterHour } from '../domain/poster-hours';
import { spokenDeparture } from './schedule-words';

function minuteText(
  { at, approximate, pickup }: Departure,
  { start }: PosterHour,
): string {
  const minute = twoDigits(Math.floor((at - start) / MINUTE));
  return `${approximate ? '~' : ''}${minute}${pickup === 'regular' ? '' : '*'}`;
}

function toneOf({ at, first, last }: Departure, from: Instant): Tone {
  if (last) return 'danger';
  if (first) return 'green';
  return at < from ? 'secondary' : 'text';
}

/** One hour of the poster: its minutes, each of which opens its trip. */
export const PosterRow = memo(function PosterRow({
  hour,
  date,
  from,
  draft,
}: {
  hour: PosterHour;
  date: IsoDate;
  from: Instant;
  /** Only holds the room of its minutes, which is far quicker to draw. */
  draft: boolean;
}): ReactNode {
  const styles = useStyles();
  const format = useTimeFormatter();
  const width = (format.is24Hour ? 52 : 68) * useTextScale();
  const current = from >= hour.start && from < hour.start + HOUR;
  const note = dotted(
    hour.date !== date && weekdayText(hour.date, 'short'),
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
          const key = departure.serviceDate + departure.tripId;
          const minute = (
            <Text
              key={key}
              tabular
              variant={departure.first || departure.last ? 'heading' : 'body'}
              tone={toneOf(departure, from)}
              style={draft && [styles.minute, styles.draft]}
            >
              {minuteText(departure, hour)}
            </Text>
          );
          if (draft) return minute;
          return (
            <Tap
              key={key}
              aria-label={spokenDeparture(format, departure, date)}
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
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  current: { backgroundColor: colors.greenTint, borderRadius: radius.card },
  hour: {
    minHeight: TOUCH_TARGET,
    paddingLeft: space.s,
    justifyContent: 'center',
    alignSelf: 'flex-start',
  },
  minutes: { flex: 1 },
  draft: { opacity: 0 },
  minute: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
