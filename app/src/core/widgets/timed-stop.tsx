import { lineColors, textOn } from '@offline-transit/timetable/drawing';
import type { Line, Mode, Stop } from '@offline-transit/timetable/queries';
import { clockText, type Instant } from '@offline-transit/timetable/time';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { links } from '@/core/links';
import { dotted, spoken, t } from '@/core/strings';
import { TIME_FILLS, timeStep, useColors } from '@/core/theme';
import {
  durationText,
  hasLeft,
  minutesBetween,
  useNow,
  useTimeFormatter,
} from '@/core/time';
import { about } from '@/core/wording';
import { ClockTime } from './clock-time';
import { DottedStop, type DottedStopProps } from './dotted-stop';
import { VEHICLE_ICONS } from './line-chip';
import { Text } from './text';

type Fact = Parameters<typeof dotted>[number];

export interface TimedStopProps extends Pick<
  DottedStopProps,
  'testID' | 'highlighted' | 'action' | 'step'
> {
  stop: Stop;
  mode: Mode;
  at: Instant;
  approximate?: boolean;
  /** When the rider sets out. The marker's colour counts from it. */
  since: Instant;
  /** The time at the stop that follows, for the minutes between them. */
  nextAt?: Instant;
  /** The vehicle comes here before the rider's stop. */
  before?: boolean;
  /** One that is boarded here, whose vehicle and colour the marker takes. */
  line?: Line;
  facts?: Fact[];
  /** A fact that is spoken and not shown. */
  unseen?: Fact;
}

/** A stop of a trip or a journey, which opens its schedule at that time. */
export function TimedStop({
  stop: { station },
  mode,
  at,
  approximate = false,
  since,
  nextAt,
  before,
  line,
  facts = [],
  unseen,
  ...props
}: TimedStopProps): ReactNode {
  const format = useTimeFormatter();
  const colors = useColors();
  const passed = hasLeft(at, useNow());
  const { date } = format.zone.wallTime(since);
  const wall = format.zone.wallTime(at);
  const said = [format.repetition(at), ...facts];
  const details = dotted(...said);
  const gap = minutesBetween(at, nextAt ?? at);
  const timed = TIME_FILLS[timeStep('wait', minutesBetween(since, at) / 2)];
  const { fill, text } =
    passed || before
      ? { fill: colors.control, text: passed ? colors.secondary : colors.text }
      : line
        ? lineColors(line)
        : { fill: timed, text: textOn(timed) };
  const icon = line ? VEHICLE_ICONS[line.vehicle] : MapPin;
  return (
    <DottedStop
      {...props}
      aria-label={spoken(
        station.name,
        about(approximate, format.timeFrom(date, at)),
        passed && t('time.left'),
        ...said,
        unseen,
      )}
      marker={{ icon, fill, color: text }}
      joined={nextAt !== undefined || !!props.step}
      between={gap > 0 && t('trip.gap', { duration: durationText(gap) })}
      onPress={() =>
        router.push(
          links.schedule(station.id, {
            mode,
            date: wall.date,
            time: clockText(wall.minutes),
          }),
        )
      }
    >
      <Text variant="heading" tone={passed ? 'secondary' : 'text'}>
        {station.name}
      </Text>
      <Text variant="secondary" tabular>
        <ClockTime {...{ at, date, approximate }} variant="label" />
        {!!details && ` · ${details}`}
      </Text>
    </DottedStop>
  );
}
