import type { DayView, StopSchedule } from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import { Fragment, type ReactNode } from 'react';
import { t } from '@/core/strings';
import { useTimeFormatter, type TimeFormatter } from '@/core/time';
import { Text, TimedText, type TextProps } from '@/core/widgets';
import { endWords, nightWords, type EndWords } from '@/core/wording';

/** The date's own first and last, whatever the moment. */
export function dayWords(
  format: TimeFormatter,
  { serviceDay }: DayView,
  date: IsoDate,
  marked?: boolean,
): EndWords[] {
  return [
    ...endWords(format, 'firstAt', serviceDay[0], date, marked),
    ...endWords(format, 'lastAt', serviceDay.at(-1), date, marked),
  ];
}

/** Tonight's last and the coming first, and by day the date's own last too. */
export function tonightWords(
  format: TimeFormatter,
  view: DayView,
  date: IsoDate,
  marked?: boolean,
): EndWords[] {
  const night = nightWords(format, view.ends, date, marked);
  if (!night[0] || !view.ends.byDay) return night;
  return [...night, ...dayWords(format, view, date, marked).slice(1)];
}

/** Ends in a row, each grey once it has passed. It goes inside a `Text`. */
export function EndList({
  words,
  joint,
  ...props
}: Pick<TextProps, 'variant' | 'tone'> & {
  words: EndWords[];
  joint: string;
}): ReactNode {
  return words.map(({ at, text }, index) => (
    <Fragment key={index}>
      {index > 0 && joint}
      <TimedText at={at} {...props}>
        {text}
      </TimedText>
    </Fragment>
  ));
}

const unbroken = ({ at, text }: EndWords): EndWords => ({
  at,
  text: text.replaceAll(' ', '\u00a0'),
});

/** The first and last of all that the screen lists. */
export function DayEnds({ schedule }: { schedule: StopSchedule }): ReactNode {
  const format = useTimeFormatter();
  const { ends, date, stopsAtNight } = schedule;
  const night = tonightWords(format, schedule, date);
  const words = night[0] ? night : dayWords(format, schedule, date);
  if (!words[0] && !ends.allNight) return null;
  const variant = ends.allNight ? 'caption' : 'label';
  return (
    <Text testID="day-ends" variant={variant} tone="secondary">
      {ends.allNight && (
        <Text variant="label">
          {t(stopsAtNight ? 'schedule.someAllNight' : 'schedule.allNight')}
          {'\n'}
        </Text>
      )}
      <EndList
        words={words.map(unbroken)}
        joint={night[0] ? '. ' : ' · '}
        variant={variant}
      />
    </Text>
  );
}
