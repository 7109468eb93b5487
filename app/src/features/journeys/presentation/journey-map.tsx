import {
  legPath,
  wholeLeg,
  type Journey,
  type Mode,
} from '@offline-transit/timetable/queries';
import type { ReactNode } from 'react';
import { useTimetableQuery } from '@/core/database';
import { PathMap, type PathStop } from '@/core/map';

/** The ridden part of each line, with its stops marked and its ends named. */
export function JourneyMap({
  journey,
  mode,
}: {
  journey: Journey;
  mode: Mode;
}): ReactNode {
  const ridden = journey.legs.map(({ trip, alightIndex }) => [
    trip.id,
    trip.serviceDate,
    alightIndex,
  ]);
  const { data: legs } = useTimetableQuery(['legs', ridden], (timetable) =>
    Promise.all(journey.legs.map((leg) => wholeLeg(timetable, leg))),
  );
  if (!legs) return null;
  const stops = legs.flatMap(({ trip: { line }, stopTimes, from, to }) =>
    stopTimes.map((stopTime): PathStop => ({
      place: stopTime.stop,
      name: stopTime.stop.station.name,
      line,
      role: stopTime === from || stopTime === to ? 'end' : 'passing',
    })),
  );
  return (
    <PathMap
      mode={mode}
      queryKey={['leg paths', ridden]}
      read={(timetable) =>
        Promise.all(
          legs.map(async (leg) => ({
            line: leg.trip.line,
            points: await legPath(timetable, leg),
          })),
        )
      }
      stops={stops}
    />
  );
}
