import type { DayView, Departure } from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { about } from '@/core/wording';
import { links } from '@/core/links';
import { dotted, t } from '@/core/strings';
import { TOUCH_TARGET, radius, themedStyles } from '@/core/theme';
import { useTimeFormatter, type TimeFormatter } from '@/core/time';
import { Inline, Tap, Text } from '@/core/widgets';

interface End {
  label: string;
  time: string;
  departure: Departure;
}

/** The running night's last, if it is still to come; then the day's ends. */
export function endsOf(
  format: TimeFormatter,
  view: DayView,
  date: IsoDate,
): End[] {
  const ends = [
    [
      t('schedule.lastTonight'),
      view.ends.overnight ? view.ends.last : undefined,
    ],
    [t('schedule.first'), view.serviceDay[0]],
    [t('schedule.last'), view.serviceDay.at(-1)],
  ] as const;
  return ends.flatMap(([label, departure]) => {
    if (!departure) return [];
    const clock = about(
      departure.approximate,
      format.timeFrom(date, departure.at),
    );
    return {
      label,
      departure,
      time: dotted(clock, format.repetition(departure.at)),
    };
  });
}

export function DayEnds({
  view,
  date,
}: {
  view: DayView;
  date: IsoDate;
}): ReactNode {
  const styles = useStyles();
  const ends = endsOf(useTimeFormatter(), view, date);
  if (ends.length === 0) return null;
  return (
    <Inline gap={6} testID="day-ends">
      {ends.map(({ label, time, departure }) => (
        <Tap
          key={label}
          aria-label={`${label} ${time}`}
          onPress={() => router.push(links.trip(departure))}
          style={styles.end}
        >
          <Text variant="secondary" tone="green">
            {label}
          </Text>
          <Text variant="heading" tabular>
            {time}
          </Text>
        </Tap>
      ))}
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  end: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 6,
    paddingHorizontal: 10,
    borderRadius: radius.button,
    backgroundColor: colors.greenTint,
  },
}));
