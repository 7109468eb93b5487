import {
  wholeLeg,
  type Journey,
  type WholeLeg,
} from '@offline-transit/timetable/queries';
import { useTimetableQuery } from '@/core/database';
import { journeyKey } from '../domain/journey-parts';

/** The journey's legs with the stops between their ends, once those are read. */
export function useWholeLegs(journey: Journey): WholeLeg[] | undefined {
  const { data } = useTimetableQuery(
    ['whole legs', journeyKey(journey)],
    (timetable) =>
      Promise.all(journey.legs.map((leg) => wholeLeg(timetable, leg))),
  );
  return data ?? undefined;
}
