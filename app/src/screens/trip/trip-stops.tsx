import { legTo, type Trip } from '@offline-transit/timetable/queries';
import { clockText, type Instant } from '@offline-transit/timetable/time';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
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
import { ClockTime, DottedStop, List, Text } from '@/core/widgets';
import { about, platformText } from '@/core/wording';
import { AlarmButton } from '@/features/alarms';
import { restrictionText, stopAccess } from './trip-words';

/** A vehicle's stops and times, opened at the rider's. */
export function TripStops({
  trip,
  head,
}: {
  trip: Trip;
  head?: ReactElement;
}): ReactNode {
  const { stopTimes, boardingIndex } = trip;
  return (
    <List
      testID="trip-stops"
      data={stopTimes}
      initialScrollIndex={boardingIndex > 1 ? boardingIndex - 1 : undefined}
      ListHeaderComponent={head}
      renderItem={({ index }) => <TripStop trip={trip} index={index} />}
    />
  );
}

function TripStop({ trip, index }: { trip: Trip; index: number }): ReactNode {
  const format = useTimeFormatter();
  const colors = useColors();
  const { stopTimes, boardingIndex, line } = trip;
  const timeAt = (at: number): Instant =>
    at === stopTimes.length - 1
      ? stopTimes[at]!.arrival
      : stopTimes[at]!.departure;
  const { stop, arrival, approximate, dropOff } = stopTimes[index]!;
  const last = index === stopTimes.length - 1;
  const { date } = format.zone.wallTime(timeAt(boardingIndex));
  const at = timeAt(index);
  const passed = hasLeft(at, useNow());
  const wall = format.zone.wallTime(at);
  const access = stopAccess(trip, stop);
  const facts = [
    format.repetition(at),
    minutesBetween(arrival, at) > 1 &&
      t('trip.arrives', { time: format.time(arrival) }),
    index === boardingIndex && t('trip.yourStop'),
    platformText(stop),
    restrictionText(trip, index),
  ];
  const details = dotted(...facts, !access.usual && access.text);
  const ridden = minutesBetween(timeAt(boardingIndex), at);
  const marker =
    passed || index < boardingIndex
      ? { fill: colors.control, color: passed ? colors.secondary : colors.text }
      : {
          fill: TIME_FILLS[timeStep('wait', ridden / 2)],
          color: colors.onFill,
        };
  const gap = last ? 0 : minutesBetween(at, timeAt(index + 1));
  return (
    <DottedStop
      testID="trip-stop"
      aria-label={spoken(
        stop.station.name,
        about(approximate, format.timeFrom(date, at)),
        passed && t('time.left'),
        ...facts,
        access.text,
      )}
      marker={{ icon: MapPin, ...marker }}
      joined={!last}
      between={gap > 0 && t('trip.gap', { duration: durationText(gap) })}
      highlighted={index === boardingIndex}
      action={
        index > boardingIndex &&
        dropOff !== 'none' && <AlarmButton leg={legTo(trip, index)} />
      }
      onPress={() =>
        router.push(
          links.schedule(stop.station.id, {
            mode: line.mode,
            date: wall.date,
            time: clockText(wall.minutes),
          }),
        )
      }
    >
      <Text variant="heading" tone={passed ? 'secondary' : 'text'}>
        {stop.station.name}
      </Text>
      <Text variant="secondary" tabular>
        <ClockTime
          at={at}
          date={date}
          approximate={approximate}
          variant="label"
        />
        {!!details && ` · ${details}`}
      </Text>
    </DottedStop>
  );
}
