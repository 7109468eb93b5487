import type { StopTime, Trip } from '@offline-transit/timetable/queries';
import { clockText } from '@offline-transit/timetable/time';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { about, platformText, requestText } from '@/core/wording';
import { links } from '@/core/links';
import { dotted, spoken, t } from '@/core/strings';
import { TIME_FILLS, timeStep, useColors } from '@/core/theme';
import { durationText, minutesBetween, useTimeFormatter } from '@/core/time';
import { DottedStop, List, Text } from '@/core/widgets';

/** A vehicle's stops and times, opened at the rider's. */
export function TripStops({
  trip,
  head,
}: {
  trip: Trip;
  head?: ReactElement;
}): ReactNode {
  return (
    <List
      data={trip.stopTimes}
      initialScrollIndex={
        trip.boardingIndex > 1 ? trip.boardingIndex - 1 : undefined
      }
      ListHeaderComponent={head}
      renderItem={({ index }) => <TripStop trip={trip} index={index} />}
    />
  );
}

function restriction(
  { pickup, dropOff }: StopTime,
  first: boolean,
  last: boolean,
): string | false {
  const request = requestText(pickup) || requestText(dropOff);
  if (request) return request;
  if (first || last) return false;
  if (pickup !== 'none')
    return dropOff === 'none' && t('schedule.trip.pickupOnly');
  return t(
    dropOff === 'none' ? 'schedule.trip.noStop' : 'schedule.trip.dropOffOnly',
  );
}

function TripStop({ trip, index }: { trip: Trip; index: number }): ReactNode {
  const format = useTimeFormatter();
  const colors = useColors();
  const { stopTimes, boardingIndex, line } = trip;
  const timeAt = (at: number): number =>
    at === stopTimes.length - 1
      ? stopTimes[at]!.arrival
      : stopTimes[at]!.departure;
  const stopTime = stopTimes[index]!;
  const last = index === stopTimes.length - 1;
  const { date } = format.zone.wallTime(timeAt(boardingIndex));
  const at = timeAt(index);
  const wall = format.zone.wallTime(at);
  const facts = [
    about(stopTime.approximate, format.timeFrom(date, at)),
    format.repetition(at),
    minutesBetween(stopTime.arrival, at) > 1 &&
      t('schedule.trip.arrives', { time: format.time(stopTime.arrival) }),
    index === boardingIndex && t('schedule.trip.yourStop'),
    platformText(stopTime.stop),
    restriction(stopTime, index === 0, last),
  ];
  const ridden = minutesBetween(timeAt(boardingIndex), at);
  const marker =
    index < boardingIndex
      ? { fill: colors.control, color: colors.secondary }
      : {
          fill: TIME_FILLS[timeStep('wait', ridden / 2)],
          color: colors.onFill,
        };
  const gap = last ? 0 : minutesBetween(at, timeAt(index + 1));
  return (
    <DottedStop
      testID="trip-stop"
      aria-label={spoken(stopTime.stop.station.name, ...facts)}
      marker={{ icon: MapPin, ...marker }}
      joined={!last}
      between={
        gap > 0
          ? t('schedule.trip.gap', { duration: durationText(gap) })
          : undefined
      }
      highlighted={index === boardingIndex}
      onPress={() =>
        router.push(
          links.schedule(stopTime.stop.station.id, {
            mode: line.mode,
            date: wall.date,
            time: clockText(wall.minutes),
          }),
        )
      }
    >
      <Text variant="heading">{stopTime.stop.station.name}</Text>
      <Text variant="plain" tabular>
        {dotted(...facts)}
      </Text>
    </DottedStop>
  );
}
