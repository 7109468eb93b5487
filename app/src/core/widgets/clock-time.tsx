import type { Instant, IsoDate } from '@offline-transit/timetable/time';
import type { ReactNode } from 'react';
import { hasLeft, useNow, useTimeFormatter } from '@/core/time';
import { Text, type TextProps } from './text';

export interface TimedTextProps extends TextProps {
  at: Instant;
}

/** Words about a time, which turn grey and light once it has passed. */
export function TimedText({
  at,
  variant = 'heading',
  ...props
}: TimedTextProps): ReactNode {
  const passed = hasLeft(at, useNow()) && {
    variant: LIGHTER[variant] ?? variant,
    tone: 'secondary' as const,
  };
  return <Text tabular variant={variant} {...props} {...passed} />;
}

type Variant = NonNullable<TextProps['variant']>;

const LIGHTER: Partial<Record<Variant, Variant>> = {
  heading: 'body',
  label: 'plain',
  tag: 'caption',
};

/** A time, with its weekday where that is not `date`'s. */
export function ClockTime({
  date,
  approximate,
  ...props
}: Omit<TimedTextProps, 'children'> & {
  date: IsoDate;
  approximate?: boolean;
}): ReactNode {
  const time = useTimeFormatter().timeFrom(date, props.at);
  return <TimedText {...props}>{approximate ? `~${time}` : time}</TimedText>;
}
