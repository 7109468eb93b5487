import { legTo, type Trip } from '@offline-transit/timetable/queries';
import type { Instant } from '@offline-transit/timetable/time';
import type { ReactElement, ReactNode } from 'react';
import { t } from '@/core/strings';
import { minutesBetween, useTimeFormatter } from '@/core/time';
import { List, TimedStop } from '@/core/widgets';
import { platformText } from '@/core/wording';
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
  const { stopTimes, boardingIndex, line } = trip;
  const timeAt = (at: number): Instant =>
    at === stopTimes.length - 1
      ? stopTimes[at]!.arrival
      : stopTimes[at]!.departure;
  const { stop, arrival, approximate, dropOff } = stopTimes[index]!;
  const at = timeAt(index);
  const access = stopAccess(trip, stop);
  return (
    <TimedStop
      testID="trip-stop"
      {...{ stop, at, approximate }}
      mode={line.mode}
      since={timeAt(boardingIndex)}
      nextAt={stopTimes[index + 1] && timeAt(index + 1)}
      before={index < boardingIndex}
      facts={[
        minutesBetween(arrival, at) > 1 &&
          t('trip.arrives', { time: format.time(arrival) }),
        index === boardingIndex && t('trip.yourStop'),
        platformText(stop),
        restrictionText(trip, index),
        !access.usual && access.text,
      ]}
      unseen={access.usual && access.text}
      highlighted={index === boardingIndex}
      action={
        index > boardingIndex &&
        dropOff !== 'none' && <AlarmButton leg={legTo(trip, index)} />
      }
    />
  );
}
