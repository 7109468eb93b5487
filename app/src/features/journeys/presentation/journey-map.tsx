import {
  legPath,
  type Journey,
  type Mode,
} from '@offline-transit/timetable/queries';
import type { ReactNode } from 'react';
import { PathMap, type PathStop } from '@/core/map';

/** The ridden part of each line, with its stops marked and its ends named. */
export function JourneyMap({
  journey: { legs },
  mode,
}: {
  journey: Journey;
  mode: Mode;
}): ReactNode {
  const ridden = legs.map(({ trip, stopTimes }) => [
    trip.id,
    trip.pattern.shape,
    stopTimes.length,
  ]);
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
