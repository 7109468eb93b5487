import type { Leg } from '@offline-transit/timetable';
import type { Href } from 'expo-router';

/** Alarm Setup for the end of a leg. */
export function alarmLink({ trip, from, to, departure, arrival }: Leg): Href {
  return {
    pathname: '/alarm',
    params: {
      line: trip.line.id,
      from: from.point.station.id,
      to: to.point.station.id,
      departure,
      arrival,
    },
  };
}
