import { legPath, type Trip } from '@offline-transit/timetable/queries';
import type { ReactNode } from 'react';
import { PathMap, type PathStop } from '@/core/map';
import { t } from '@/core/strings';

/** The whole of a trip's path, with the rider's stop marked. */
export function TripMap({ trip }: { trip: Trip }): ReactNode {
  const { line, stopTimes, boardingIndex } = trip;
  const stops = stopTimes.map(({ stop }, index): PathStop => {
    const end = index === 0 || index === stopTimes.length - 1;
    const role = index === boardingIndex ? 'rider' : end ? 'end' : 'passing';
    const name = role === 'rider' ? t('trip.yourStop') : stop.station.name;
    return { place: stop, name, line, role };
  });
  return (
    <PathMap
      mode={line.mode}
      queryKey={['trip path', trip.id, trip.pattern.shape]}
      read={async (timetable) => [
        { line, points: await legPath(timetable, { trip, stopTimes }) },
      ]}
      stops={stops}
    />
  );
}
