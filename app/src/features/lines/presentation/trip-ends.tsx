import type { LineDay, TripSummary } from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { about } from '@/core/wording';
import { links } from '@/core/links';
import { dotted, t } from '@/core/strings';
import { dayText, useTimeFormatter } from '@/core/time';
import { Banner, Row } from '@/core/widgets';

/** A direction's first and last trip, with where each starts and ends. */
export function TripEnds({
  day: { first, last },
  date,
}: {
  day: LineDay;
  date: IsoDate;
}): ReactNode {
  if (!first || !last) {
    return (
      <Banner title={t('lines.noTrips', { date: dayText(date, 'long') })} />
    );
  }
  return (
    <>
      <TripEnd label={t('lines.firstTrip')} trip={first} />
      <TripEnd label={t('lines.lastTrip')} trip={last} />
    </>
  );
}

function TripEnd({
  label,
  trip,
}: {
  label: string;
  trip: TripSummary;
}): ReactNode {
  const format = useTimeFormatter();
  const time = format.timeFrom(trip.serviceDate, trip.departure);
  return (
    <Row
      title={dotted(
        label,
        about(trip.approximate, time),
        format.repetition(trip.departure),
      )}
      subtitle={t('lines.ends', {
        from: trip.from.name,
        to: trip.to.name,
        time: format.timeFrom(trip.serviceDate, trip.arrival),
      })}
      onPress={() => router.push(links.trip(trip))}
      style={{ paddingTop: 2 }}
    />
  );
}
