import type { LineDay } from '@offline-transit/timetable/queries';
import { groupBy } from 'es-toolkit/array/groupBy';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spoken, t } from '@/core/strings';
import { space } from '@/core/theme';
import { dayText, useTimeFormatter, weekdayText } from '@/core/time';
import {
  Banner,
  ClockTime,
  Inline,
  Note,
  Text,
  TimedText,
} from '@/core/widgets';
import { endTime, endWords, nightWords } from '@/core/wording';
import { TripCard, TripTap } from './trip-card';

const MOST_REMAINING = 3;

/** A direction's first and last trip: tonight's, and the date's own. */
export function TripEnds({ day }: { day: LineDay }): ReactNode {
  const format = useTimeFormatter();
  const { ends, coverage } = day;
  const { date, covered, lastNight } = coverage;
  if (!covered && !lastNight) return null;
  const night = nightWords(format, ends, date).map(({ at, text }) => ({
    text,
    trip: [ends.last, ends.first].find((trip) => trip?.at === at)!,
  }));
  const byDay = night.length === 0 && !ends.allNight;
  const own = (['first', 'last'] as const).flatMap((end) => {
    const trip = day[end];
    if (!trip) return [];
    const time = endTime(format, trip, date);
    return { trip, text: t(`lines.${end}Trip`, { time }) };
  });
  return (
    <>
      {(ends.last || ends.allNight) && (
        <View testID="trip-ends">
          {ends.allNight && <Note icon={Moon} text={t('schedule.allNight')} />}
          <Remaining day={day} />
          <Inline style={styles.cards}>
            {(byDay ? own : night).map((card) => (
              <TripCard key={card.text} {...card} date={date} />
            ))}
          </Inline>
          {!byDay && <OwnEnds day={day} />}
        </View>
      )}
      {covered && !day.first && (
        <Banner title={t('lines.noTrips', { date: dayText(date, 'long') })} />
      )}
    </>
  );
}

/** The night's next trips, by where they start. */
function Remaining({ day }: { day: LineDay }): ReactNode {
  const format = useTimeFormatter();
  const { date } = day.coverage;
  const key = day.ends.allNight ? 'lines.nextFrom' : 'lines.stillLeaving';
  const byStart = groupBy(day.remaining.slice(0, MOST_REMAINING), ({ from }) =>
    t(key, { name: from.name }),
  );
  return Object.entries(byStart).map(([label, trips]) => (
    <Inline key={label} testID="remaining-trips" style={styles.row}>
      <Text variant="plain">{label}</Text>
      {trips.map((trip) => (
        <TripTap
          key={trip.tripId}
          text={spoken(label, endTime(format, trip, date))}
          trip={trip}
          date={date}
        >
          <ClockTime at={trip.at} approximate={trip.approximate} date={date} />
        </TripTap>
      ))}
    </Inline>
  ));
}

/** Named by their service day, so that they are not taken for tonight's. */
function OwnEnds({ day }: { day: LineDay }): ReactNode {
  const format = useTimeFormatter();
  const { date } = day.coverage;
  if (!day.first) return null;
  const service = t('schedule.serviceOf', { weekday: weekdayText(date) });
  return (
    <Inline testID="own-ends" style={styles.row}>
      <Text variant="caption">{service}</Text>
      {(['first', 'last'] as const).map((end) =>
        endWords(format, `${end}At`, day[end], date).map(({ at, text }) => (
          <TripTap
            key={end}
            text={spoken(service, text)}
            trip={day[end]!}
            date={date}
          >
            <TimedText at={at} variant="caption" tone="text">
              {text}
            </TimedText>
          </TripTap>
        )),
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
  row: { rowGap: 0, columnGap: space.m },
});
